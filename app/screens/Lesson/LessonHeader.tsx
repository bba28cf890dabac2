import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { createStylesHook, Icon, radii, spacing, Text } from '@/design-system';
import { useLanguage } from '@/hooks/useLanguage';
import type { Deck } from '@/stores/decks';

const MAX_LARGE_TITLE_LENGTH = 14;
const MIN_LARGE_WINDOW_WIDTH = 380;

export function LessonHeader({ deck: { title, imageUrl, lesson } }: { deck: Deck }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= MIN_LARGE_WINDOW_WIDTH;
  const isShortTitle = title.length <= MAX_LARGE_TITLE_LENGTH;
  const titleVariants = isWide
    ? (['tabTitle', 'pageTitle'] as const)
    : (['pageTitle', 'section'] as const);
  const isChinese = useLanguage() === 'zh';
  const lessonOverline =
    isChinese && lesson ? `${lesson.unitLabel} · ${lesson.translation}` : lesson?.unitLabel;
  const imageSize = isWide ? 52 : 36;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="overline" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {lessonOverline ?? t('lessons.lesson.imageSet')}
        </Text>
        <Text
          variant={titleVariants[isShortTitle ? 0 : 1]}
          color="onAccent"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1}
        >
          {title}
        </Text>
      </View>
      <View style={styles.image}>
        {imageUrl ? (
          <MediaImage url={imageUrl} size={imageSize} />
        ) : (
          <Icon source={framedPicture} size={imageSize} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  image: { padding: 10, borderRadius: radii.card, backgroundColor: colors.onToolbar },
}));
