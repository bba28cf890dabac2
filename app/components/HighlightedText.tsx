import { memo, type ReactNode, use, useEffect, useRef } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Token } from '@/api/generated';
import { createStylesHook, spacing, Text, typography } from '@/design-system';
import { maskToken } from '@/domain/textVisibility';
import { createWordHighlight, type WordHighlight } from '@/hooks/useWordHighlight';

import { RevealContext } from './FollowingScrollView';

const TEXT_STYLES = {
  word: typography.readingWord,
  sentence: typography.readingSentence,
  subtitle: { fontSize: 24, lineHeight: 36 },
  paragraph: typography.readingParagraph,
};
/** The average width of a bold letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.62;
/** The page gutters and the padding of a card. */
const HORIZONTAL_INSET = 4 * spacing.lg;
const MAX_FONT_SCALE = 1.3;
const MAX_UNGROUPED_WORD_COUNT = 3;
const NO_HIGHLIGHT = createWordHighlight();

export type ReadingSize = keyof typeof TEXT_STYLES;

type WordHandler = (token: Token, wordIndex: number) => void;

interface HighlightedTextProps {
  tokens: readonly Token[];
  /** Null when this text is not being played. */
  highlight: WordHighlight | null;
  /** The index of `tokens[0]` in the timings that `highlight` follows. */
  firstWordIndex?: number;
  size: ReadingSize;
  align?: 'left' | 'center';
  /** Shows only the first letter of each word. */
  isMasked?: boolean;
  /** Short meanings by word id, shown under the words. */
  glosses?: ReadonlyMap<string | null, string>;
  onWordPress?: WordHandler;
  /** Defaults to `onWordPress`. */
  onWordLongPress?: WordHandler;
}

/** English text whose words subscribe to `highlight` one by one. */
export function HighlightedText({
  tokens,
  firstWordIndex = 0,
  size,
  align = 'center',
  glosses,
  ...wordProps
}: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = TEXT_STYLES[size];
  const longestLength = Math.max(1, ...tokens.map(({ text }) => text.length));
  const longestWidth =
    longestLength * LETTER_WIDTH_RATIO * fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  // A word is never broken, so the text shrinks until its longest word fits on a line.
  const scale = Math.min(1, (width - HORIZONTAL_INSET) / longestWidth);

  const words = tokens.map((token, index) => (
    <View key={index} style={styles.column}>
      <HighlightedWord
        token={token}
        wordIndex={firstWordIndex + index}
        fontSize={Math.round(fontSize * scale)}
        lineHeight={Math.round(lineHeight * scale)}
        {...wordProps}
      />
      {glosses && (
        <Text
          variant="secondary"
          color="textSecondary"
          aria-hidden={wordProps.isMasked}
          style={[styles.gloss, wordProps.isMasked && styles.invisible]}
        >
          {glosses.get(token.wordId)}
        </Text>
      )}
    </View>
  ));
  const lineStyle = [styles.text, align === 'center' ? styles.centered : styles.leading];
  // The last two words wrap together, so that the last line never holds a single word.
  const tailIndex = words.length > MAX_UNGROUPED_WORD_COUNT ? words.length - 2 : words.length;

  return (
    <View style={lineStyle}>
      {words.slice(0, tailIndex)}
      <View style={[lineStyle, styles.tail]}>{words.slice(tailIndex)}</View>
    </View>
  );
}

interface HighlightedWordProps extends Pick<
  HighlightedTextProps,
  'highlight' | 'isMasked' | 'onWordLongPress' | 'onWordPress'
> {
  token: Token;
  wordIndex: number;
  fontSize: number;
  lineHeight: number;
}

const WORD_COLORS = { read: 'textPrimary', current: 'onAccent', unread: 'textSecondary' } as const;

const HighlightedWord = memo(function HighlightedWord({
  token,
  wordIndex,
  highlight,
  fontSize,
  lineHeight,
  isMasked = false,
  onWordPress,
  onWordLongPress = onWordPress,
}: HighlightedWordProps): ReactNode {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const reveal = use(RevealContext);
  const state = useStore(highlight ?? NO_HIGHLIGHT, (current) => {
    if (current.wordIndex === wordIndex) return 'current';
    return wordIndex < current.firstUnreadIndex ? 'read' : 'unread';
  });
  const isCurrent = state === 'current';

  useEffect(() => {
    if (isCurrent && viewRef.current) reveal(viewRef.current);
  }, [isCurrent, reveal]);

  const renderText = (text: string) => (
    <Text
      variant="readingParagraph"
      color={WORD_COLORS[state]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      selectable={false}
      style={{ fontSize, lineHeight, letterSpacing: -0.012 * fontSize }}
    >
      {text}
    </Text>
  );
  const mask = isMasked ? maskToken(token.text) : null;
  const isPressable = onWordPress !== undefined && token.wordId !== null;

  return (
    <Pressable
      ref={viewRef}
      testID={isCurrent ? 'current-word' : 'word'}
      role={isPressable ? 'button' : undefined}
      aria-label={mask?.masked ? `${mask.prefix}…` : token.text}
      accessibilityLanguage="en"
      // Without a handler the touch reaches the row that contains the text.
      disabled={!isPressable}
      onPress={() => onWordPress?.(token, wordIndex)}
      onLongPress={() => onWordLongPress?.(token, wordIndex)}
      style={({ pressed }) => [
        styles.word,
        { paddingHorizontal: fontSize * 0.15, marginHorizontal: 1, borderRadius: fontSize * 0.36 },
        pressed && styles.pressedWord,
        isCurrent && styles.currentWord,
      ]}
    >
      {renderText(mask?.prefix ?? token.text)}
      {mask?.masked ? (
        <>
          {/* The invisible letters keep the width, so revealing the text moves nothing. */}
          <View aria-hidden>
            <View style={styles.invisible}>{renderText(mask.masked)}</View>
            <View style={[styles.blank, isCurrent && styles.currentBlank]} />
          </View>
          {renderText(mask.suffix)}
        </>
      ) : null}
    </Pressable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  text: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
  leading: { justifyContent: 'flex-start' },
  tail: { maxWidth: '100%' },
  column: { alignItems: 'center' },
  gloss: { paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
  word: { flexDirection: 'row' },
  pressedWord: { backgroundColor: colors.control },
  currentWord: { backgroundColor: colors.accent },
  invisible: { opacity: 0 },
  blank: {
    position: 'absolute',
    left: 2,
    right: 1,
    bottom: '21%',
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.waveformInactive,
  },
  currentBlank: { backgroundColor: colors.onAccent },
}));
