import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StoryLevel } from '@/api/generated';
import { useStoryBooks } from '@/api/stories';
import { Page, radii, Skeleton, spacing, useBottomPadding } from '@/design-system';

import { useMiniPlayer } from '../Bedtime/MiniPlayer';
import { BookLink, COVER_ASPECT_RATIO } from './BookCover';
import { countStories, LevelFilter, NoStories } from './levels';
import { NextPageState } from './NextPageState';
import { useLocalizedTitle } from './useLocalizedTitle';

const COLUMN_COUNT = 2;

type StoryCollectionProps = StaticScreenProps<{ collection: string; level?: StoryLevel }>;

/** All the books of one collection, as a grid. It opens from a shelf, so some have been loaded. */
export function StoryCollectionScreen({ route: { params } }: StoryCollectionProps): ReactNode {
  const navigation = useNavigation();
  const localizeTitle = useLocalizedTitle();
  const paddingBottom = useBottomPadding();
  const coverWidth = (useWindowDimensions().width - spacing.lg) / COLUMN_COUNT - spacing.lg;
  const booksQuery = useStoryBooks();
  const [level, setLevel] = useState(params.level);
  const books = booksQuery.data?.filter((book) => book.collection === params.collection) ?? [];
  // A collection's books are adjacent, so only the last collection can continue on the next page.
  const isComplete = !booksQuery.hasNextPage || booksQuery.data?.at(-1) !== books.at(-1);

  return (
    <Page
      title={books[0] && localizeTitle(books[0].collectionTitle, books[0].collectionTranslation)}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={useMiniPlayer()}
    >
      <FlashList
        data={books.filter((book) => countStories(book, level) > 0)}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <BookLink book={item} width={coverWidth} level={level} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.cell}>
            <LevelFilter level={level} onChange={setLevel} />
          </View>
        }
        ListEmptyComponent={isComplete ? <NoStories level={level} onChange={setLevel} /> : null}
        ListFooterComponent={
          isComplete ? null : (
            <NextPageState query={booksQuery} skeleton={<CoverRowSkeleton width={coverWidth} />} />
          )
        }
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom }}
      />
    </Page>
  );
}

function CoverRowSkeleton({ width }: { width: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <Skeleton
          key={index}
          width={width}
          height={width / COVER_ASPECT_RATIO}
          radius={radii.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg, padding: spacing.sm },
});
