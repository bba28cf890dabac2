import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StorySummary } from '@/api/generated';
import { Badge, spacing, Text, Touchable } from '@/design-system';
import { estimateMinuteCount } from '@/domain/stories/timeline';
import { useStoryProgress } from '@/hooks/useProgress';

import { LevelBadge } from './levels';
import { StoryThumbnail } from './StoryThumbnail';

const THUMBNAIL_WIDTH_RATIO = 0.3;
const MAX_THUMBNAIL_WIDTH = 132;

interface StoryRowProps {
  story: StorySummary;
  onPress: (storyId: string) => void;
}

export function StoryRow({ story, onPress }: StoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const step = useStoryProgress(story.id)?.step;
  return (
    <Touchable testID="story-row" onPress={() => onPress(story.id)} style={styles.row}>
      <StoryThumbnail
        url={story.thumbnailUrl}
        width={Math.min(width * THUMBNAIL_WIDTH_RATIO, MAX_THUMBNAIL_WIDTH)}
      />
      <View style={styles.text}>
        <Text variant="row" numberOfLines={2}>
          {story.title}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {story.translation}
        </Text>
        <View style={styles.badges}>
          <LevelBadge level={story.level} />
          {step === undefined ? (
            <Text variant="secondary" color="textSecondary">
              {t('stories.minutes', { minutes: estimateMinuteCount(story.wordCount) })}
            </Text>
          ) : (
            <Badge label={t('stories.stepReached', { step })} tint="yellow" />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
