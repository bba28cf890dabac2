import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StoryLevel } from '@/api/generated';
import { useStoryBooks } from '@/api/stories';
import { QueryState } from '@/components/QueryState';
import { Page, spacing, useBottomPadding } from '@/design-system';

import { useMiniPlayer } from '../Bedtime/MiniPlayer';
import { BookLink } from './BookCover';
import { BookShelfSkeleton } from './BookShelves';
import { countStories, LevelFilter, NoStories } from './levels';
import { useLocalizedTitle } from './useLocalizedTitle';

const COLUMN_COUNT = 2;

type StoryCollectionProps = StaticScreenProps<{ collection: string; level?: StoryLevel }>;

/** All the books of one collection, as a grid. */
export function StoryCollectionScreen({ route: { params } }: StoryCollectionProps): ReactNode {
  const navigation = useNavigation();
  const localizeTitle = useLocalizedTitle();
  const paddingBottom = useBottomPadding();
  const coverWidth = (useWindowDimensions().width - spacing.lg) / COLUMN_COUNT - spacing.lg;
  const booksQuery = useStoryBooks();
  const [level, setLevel] = useState(params.level);
  const books = booksQuery.data?.filter((book) => book.collection === params.collection) ?? [];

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
        ListEmptyComponent={
          <QueryState query={booksQuery} skeleton={<BookShelfSkeleton />}>
            {() => <NoStories level={level} onChange={setLevel} />}
          </QueryState>
        }
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ cell: { padding: spacing.sm } });
