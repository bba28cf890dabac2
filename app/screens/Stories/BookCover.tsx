import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoryBook, StoryLevel } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { createStylesHook, radii, spacing, Text, Touchable } from '@/design-system';
import { useLanguage } from '@/hooks/useLanguage';

import { countStories } from './levels';

export const COVER_ASPECT_RATIO = 3 / 4;

const TITLE_SIZE_RATIO = 0.118;

interface BookCoverProps {
  book: StoryBook;
  width: number;
}

/** The cover image with the English title, which scales with it like printed type. */
export function BookCover({ book, width }: BookCoverProps): ReactNode {
  const styles = useStyles();
  const fontSize = width * TITLE_SIZE_RATIO;
  return (
    <View aria-hidden style={[styles.cover, { width }]}>
      <MediaImage url={book.coverUrl} contentFit="cover" style={StyleSheet.absoluteFill} />
      <Text
        variant="tabTitle"
        color="onAccent"
        numberOfLines={3}
        maxFontSizeMultiplier={1}
        style={[styles.title, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {book.title}
      </Text>
    </View>
  );
}

/** A captioned cover that opens the book, filtered by `level`. */
export function BookLink({
  book,
  width,
  level,
}: BookCoverProps & { level: StoryLevel | undefined }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isChinese = useLanguage() === 'zh';
  const countLabel = t('stories.storyCount', { count: countStories(book, level) });
  return (
    <Touchable
      aria-label={`${isChinese ? book.translation : book.title}, ${countLabel}`}
      onPress={() => navigation.navigate('StoryBook', { bookId: book.id, level })}
      style={[styles.link, { width }]}
    >
      <BookCover book={book} width={width} />
      <View>
        {isChinese && (
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.15}>
            {book.translation}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.15}>
          {countLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.accent,
  },
  title: { marginTop: '9%', marginLeft: '13%', marginRight: '5%', letterSpacing: -0.3 },
  link: { gap: spacing.sm },
}));
