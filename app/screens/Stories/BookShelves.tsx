import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StoryBook, StoryLevel } from '@/api/generated';
import { radii, Section, sizes, Skeleton, spacing, Text, Touchable } from '@/design-system';

import { BookLink, COVER_ASPECT_RATIO } from './BookCover';
import { useLocalizedTitle } from './useLocalizedTitle';

const COVER_WIDTH = 120;
const MAX_SHELF_BOOK_COUNT = 8;
/** A shelf of more books than this extends past the edge of the narrowest phone. */
const VISIBLE_BOOK_COUNT = 2;

interface BookShelvesProps {
  books: StoryBook[];
  level: StoryLevel | undefined;
}

/** One carousel of covers per collection. */
export function BookShelves({ books, level }: BookShelvesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localizeTitle = useLocalizedTitle();
  const firstBooks = books.filter(
    (book, index) => book.collection !== books[index - 1]?.collection,
  );

  return firstBooks.map(({ collection, collectionTitle, collectionTranslation }) => {
    const title = localizeTitle(collectionTitle, collectionTranslation);
    const shelfBooks = books.filter((book) => book.collection === collection);
    const seeAllLink = (
      <Touchable
        aria-label={t('stories.seeAllOf', { title })}
        onPress={() => navigation.navigate('StoryCollection', { collection, level })}
        style={styles.seeAll}
      >
        <Text variant="label" color="textSecondary">
          {t('stories.seeAll')}
        </Text>
      </Touchable>
    );
    return (
      <Section
        key={collection}
        title={title}
        action={shelfBooks.length > VISIBLE_BOOK_COUNT && seeAllLink}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.shelf}
          contentContainerStyle={styles.covers}
        >
          {shelfBooks.slice(0, MAX_SHELF_BOOK_COUNT).map((book) => (
            <BookLink key={book.id} book={book} width={COVER_WIDTH} level={level} />
          ))}
        </ScrollView>
      </Section>
    );
  });
}

export function BookShelfSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={140} height={24} />
      <View style={styles.skeletonCovers}>
        {[0, 1, 2].map((index) => (
          <Skeleton
            key={index}
            height={COVER_WIDTH / COVER_ASPECT_RATIO}
            radius={radii.tile}
            style={styles.skeletonCover}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -spacing.lg },
  covers: { gap: spacing.md, paddingHorizontal: spacing.lg },
  seeAll: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  skeleton: { gap: spacing.md, marginTop: spacing.sm },
  skeletonCovers: { flexDirection: 'row', gap: spacing.md },
  skeletonCover: { flex: 1 },
});
