import speaker from '@iconify-icons/fluent/speaker-2-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Word } from '@/api/generated';
import {
  Button,
  createStylesHook,
  durations,
  radii,
  Sheet,
  spacing,
  Text,
  Tile,
} from '@/design-system';
import { splitSpelling } from '@/domain/spelling';
import { type SpellingPosition, useSpelling } from '@/hooks/useSpelling';

import { MediaImage } from './MediaImage';

const MAX_TILE_WIDTH = 56;
const MIN_TILE_WIDTH = 30;
const TILE_GAP = 6;

interface SpellSheetProps {
  /** The word to spell; null closes the sheet. */
  word: Word | null;
  onClose: () => void;
}

export function SpellSheet({ word, onClose }: SpellSheetProps): ReactNode {
  // The last word stays visible while the sheet slides out.
  const [visibleWord, setVisibleWord] = useState(word);
  if (word && word.id !== visibleWord?.id) setVisibleWord(word);

  return (
    <Sheet isOpen={word !== null} onClose={onClose}>
      {visibleWord && <Spelling word={visibleWord} isActive={word !== null} />}
    </Sheet>
  );
}

function Spelling({ word, isActive }: { word: Word; isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { position, isSoundMissing, restart } = useSpelling(word, isActive);
  const imageSize = Math.min(132, height * 0.17);

  return (
    <>
      <View style={styles.header}>
        {word.imageUrl && (
          <Tile tint="yellow" size={imageSize}>
            <MediaImage url={word.imageUrl} size={imageSize * 0.68} />
          </Tile>
        )}
        <View style={[styles.word, position === 'word' && styles.current]}>
          <Text
            variant="tabTitle"
            role="heading"
            align="center"
            color={position === 'word' ? 'onAccent' : 'textPrimary'}
            maxFontSizeMultiplier={1}
          >
            {word.text}
          </Text>
        </View>
        {word.meaning && (
          <Text color="textSecondary" align="center">
            {word.meaning}
          </Text>
        )}
      </View>
      <LetterTiles text={word.text} position={position} />
      {isSoundMissing && (
        <Text role="alert" variant="secondary" color="textSecondary" align="center">
          {t('practice.spell.soundMissing')}
        </Text>
      )}
      <Button
        label={t('practice.spell.again')}
        icon={speaker}
        variant="neutral"
        onPress={restart}
      />
    </>
  );
}

function LetterTiles({ text, position }: { text: string; position: SpellingPosition }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const availableWidth = useWindowDimensions().width - 2 * spacing.lg + TILE_GAP;
  const characters = splitSpelling(text);
  const rowCount = Math.ceil((characters.length * (MIN_TILE_WIDTH + TILE_GAP)) / availableWidth);
  const columnCount = Math.ceil(characters.length / rowCount);
  const width = Math.min(MAX_TILE_WIDTH, Math.floor(availableWidth / columnCount) - TILE_GAP);

  return (
    <View style={[styles.tiles, { maxWidth: columnCount * (width + TILE_GAP) }]}>
      {characters.map((character, index) => {
        const isCurrent = index === position;
        const isUnread = typeof position === 'number' && index > position;
        const restingColor = isUnread || !character.letter ? 'textSecondary' : 'textPrimary';
        return (
          <Animated.View
            key={index}
            testID={isCurrent ? 'current-letter' : undefined}
            style={[
              styles.tile,
              { width, height: width * 1.25, borderRadius: width * 0.3 },
              character.letter !== null && styles.letterTile,
              isCurrent && styles.current,
              {
                transform: [{ translateY: isCurrent && !isMotionReduced ? -spacing.sm : 0 }],
                transitionProperty: 'transform',
                transitionDuration: durations.press,
              },
            ]}
          >
            <Text
              variant="tabTitle"
              color={isCurrent ? 'onAccent' : restingColor}
              maxFontSizeMultiplier={1}
              style={{ fontSize: width * 0.58, lineHeight: width * 0.8 }}
            >
              {character.text}
            </Text>
          </Animated.View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { alignItems: 'center', gap: spacing.xs },
  word: { marginTop: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  tiles: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: TILE_GAP,
    rowGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  tile: { alignItems: 'center', justifyContent: 'center' },
  letterTile: { backgroundColor: colors.surface },
  current: { backgroundColor: colors.accent },
}));
