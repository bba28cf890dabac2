import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { useStoryList } from '@/api/stories';
import { QueryState } from '@/components/QueryState';
import { radii, Skeleton, spacing, useBottomPadding } from '@/design-system';

import { NextPageState } from './NextPageState';
import { StoryRow } from './StoryRow';
import { useOpenStory } from './useOpenStory';

interface StoryListProps {
  query: ReturnType<typeof useStoryList>;
  header?: ReactElement;
  emptyState: ReactNode;
}

/** A paged, virtualized list of stories with its loading, error and offline states. */
export function StoryList({ query, header, emptyState }: StoryListProps): ReactNode {
  const openStory = useOpenStory();
  const paddingBottom = useBottomPadding();
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });

  return (
    <FlashList
      testID="story-list"
      data={query.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StoryRow story={item} onPress={openStory} />}
      onEndReached={query.hasNextPage && !query.isPlaceholderData ? loadNextPage : undefined}
      onEndReachedThreshold={2}
      // Rows change with the filter, where keeping the first visible one would skip the new top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={<StoryRowsSkeleton rowCount={5} />}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={
        <NextPageState query={query} skeleton={<StoryRowsSkeleton rowCount={1} />} />
      }
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

function StoryRowsSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width="33%" height={78} radius={radii.tile} />
          <View style={styles.skeletonLines}>
            <Skeleton width="85%" height={16} />
            <Skeleton width="45%" height={12} />
            <Skeleton width={56} height={22} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  skeletonLines: { flex: 1, gap: spacing.sm },
});
