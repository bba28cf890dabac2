import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useStorySummaries } from '@/api/stories';
import { Section, spacing, Text, Touchable } from '@/design-system';
import { listUnfinishedStoryIds } from '@/domain/stories/steps';
import { useAllStoryProgress } from '@/hooks/useProgress';
import { getContentId, useDownloadsStore } from '@/stores/downloads/store';
import { useRecitedStoriesStore } from '@/stores/recitedStories';

import { StoryRow } from './StoryRow';
import { StoryThumbnail } from './StoryThumbnail';
import { useOpenStory } from './useOpenStory';

const MAX_UNFINISHED_STORY_COUNT = 3;
const DOWNLOAD_TILE_WIDTH = 144;

export function ContinueReadingSection(): ReactNode {
  const { t } = useTranslation();
  const openStory = useOpenStory();
  const recitedStoryIds = useRecitedStoriesStore((state) => state.storyIds);
  const storyIds = listUnfinishedStoryIds(
    useAllStoryProgress(),
    recitedStoryIds,
    MAX_UNFINISHED_STORY_COUNT,
  );
  const stories = useStorySummaries(storyIds);
  if (stories.length === 0) return null;
  return (
    <Section title={t('stories.continueReading')}>
      <View style={styles.rows}>
        {stories.map((story) => (
          <StoryRow key={story.id} story={story} onPress={openStory} />
        ))}
      </View>
    </Section>
  );
}

/** Reads only the device, so that downloaded stories can be reached offline. */
export function DownloadedSection(): ReactNode {
  const { t } = useTranslation();
  const openStory = useOpenStory();
  const downloads = Object.values(useDownloadsStore()).filter(({ kind }) => kind === 'story');
  if (downloads.length === 0) return null;
  return (
    <Section title={t('stories.downloaded')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.tiles}
      >
        {downloads.reverse().map((download) => (
          <Touchable
            key={download.key}
            aria-label={`${t('stories.downloaded')}: ${download.title}`}
            onPress={() => openStory(getContentId(download))}
            style={styles.tile}
          >
            <StoryThumbnail url={download.imageUrl} width={DOWNLOAD_TILE_WIDTH} />
            <Text variant="label" numberOfLines={2}>
              {download.title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
  shelf: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tile: { width: DOWNLOAD_TILE_WIDTH, gap: spacing.sm },
});
