import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, spacing, Text } from '@/design-system';

import { StoryThumbnail } from './StoryThumbnail';
import { useOpenStory } from './useOpenStory';
import { useTodaysPick } from './useTodaysPick';

/** Home's link to the story of the day. It renders nothing if there is no pick. */
export function TodayStoryTile(): ReactNode {
  const { t } = useTranslation();
  const { story, isLoading } = useTodaysPick();
  const openStory = useOpenStory();
  if (!story) return isLoading ? <Skeleton height={96} /> : null;
  return (
    <Card
      label={`${t('stories.todaysStory')}: ${story.title}`}
      onPress={() => openStory(story.id)}
      style={styles.tile}
    >
      <StoryThumbnail url={story.thumbnailUrl} width={108} />
      <View style={styles.text}>
        <Text variant="overline" color="textSecondary">
          {t('stories.todaysStory')}
        </Text>
        <Text variant="row" numberOfLines={2}>
          {story.title}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {story.translation}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
});
