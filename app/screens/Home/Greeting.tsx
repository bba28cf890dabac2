import fire from '@iconify-icons/fluent-emoji-flat/fire';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, Icon, radii, spacing, Text } from '@/design-system';
import { useDayPeriod } from '@/hooks/useClock';
import { useStreakDays } from '@/hooks/useProgress';

const MAX_LARGE_NAME_LENGTH = 5;

export function Greeting({ name = '' }: { name?: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const dayPeriod = useDayPeriod();
  const count = useStreakDays();

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="secondary" color="textSecondary">
          {t(`lessons.home.${dayPeriod}`)}
        </Text>
        <Text
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'pageTitle' : 'tabTitle'}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          maxFontSizeMultiplier={1}
        >
          {name ? t('lessons.home.hello', { name }) : t('common.appName')}
        </Text>
      </View>
      {count > 0 && (
        <View
          accessible
          aria-label={t('lessons.home.streakLabel', { count })}
          style={styles.streak}
        >
          <Icon source={fire} size={22} />
          <Text variant="label" maxFontSizeMultiplier={1.15}>
            {t('lessons.home.streak', { count })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
