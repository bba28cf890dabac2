import checkmark from '@iconify-icons/fluent/checkmark-12-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, Icon, radii, useTheme } from '@/design-system';

export function CheckMark(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('lessons.lesson.checked')} style={styles.circle}>
      <Icon source={checkmark} size={14} color={colors.background} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: { padding: 4, borderRadius: radii.full, backgroundColor: colors.successText },
}));
