import play from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StorySummary } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import {
  Card,
  createStylesHook,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import { estimateMinuteCount } from '@/domain/stories/timeline';
import { useLanguage } from '@/hooks/useLanguage';

import { LevelBadge } from './levels';
import { useOpenStory } from './useOpenStory';

export function TodaysPickCard({ story }: { story: StorySummary }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const openStory = useOpenStory();
  const minutes = t('stories.minutes', { minutes: estimateMinuteCount(story.wordCount) });
  const isChinese = useLanguage() === 'zh';
  return (
    <Card
      isFlush
      label={`${t('stories.todaysPick')}: ${story.title}`}
      onPress={() => openStory(story.id)}
    >
      <MediaImage url={story.imageUrl} contentFit="cover" style={styles.image} />
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="overline" color="textSecondary">
            {t('stories.todaysPick')}
          </Text>
          <Text variant="heading">{story.title}</Text>
          {isChinese && (
            <Text variant="secondary" color="textSecondary">
              {story.translation}
            </Text>
          )}
          <View style={styles.details}>
            <LevelBadge level={story.level} />
            <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.text}>
              {isChinese ? minutes : `${minutes} · ${story.bookTitle}`}
            </Text>
          </View>
        </View>
        <View style={styles.playIcon}>
          <Icon source={play} size={26} color={colors.onAccent} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  image: { width: '100%', aspectRatio: 16 / 9, backgroundColor: colors.control },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  playIcon: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
