import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FollowingScrollView } from '@/components/FollowingScrollView';
import { HighlightedText, type ReadingSize } from '@/components/HighlightedText';
import { spacing, Text } from '@/design-system';
import {
  countTokens,
  getSentenceStarts,
  groupIntoTurns,
  isLongText,
  type UnitSentence,
} from '@/domain/practiceUnits';

import { useIsShortScreen } from './useIsShortScreen';

interface ReadingTextProps extends Pick<
  ComponentProps<typeof HighlightedText>,
  'glosses' | 'highlight' | 'isMasked' | 'onWordLongPress' | 'onWordPress'
> {
  sentences: readonly UnitSentence[];
  /** Longer text scrolls, and follows the highlighted line. */
  maxHeight: number;
  /** Uses the next smaller type size. */
  isCompact?: boolean;
}

function getReadingSize(tokenCount: number, isCompact: boolean): ReadingSize {
  if (tokenCount === 1) return isCompact ? 'sentence' : 'word';
  return tokenCount > (isCompact ? 4 : 9) ? 'subtitle' : 'sentence';
}

/**
 * The text of a unit, sized to its length. A dialogue is set turn by turn under speaker names.
 * `children` scroll with the text.
 */
export function ReadingText({
  sentences,
  maxHeight,
  isCompact = false,
  children,
  ...textProps
}: PropsWithChildren<ReadingTextProps>): ReactNode {
  const isShortScreen = useIsShortScreen();
  const isLong = isLongText(sentences);
  const turns = groupIntoTurns(sentences);

  function renderTurns() {
    return turns.map(({ speaker, tokens, firstWordIndex }) => (
      <View key={firstWordIndex}>
        {turns.length > 1 && speaker && (
          <Text variant="caption" color="textSecondary" style={styles.speaker}>
            {speaker.name}
          </Text>
        )}
        <HighlightedText
          tokens={tokens}
          firstWordIndex={firstWordIndex}
          size="paragraph"
          align="left"
          {...textProps}
        />
      </View>
    ));
  }

  /** A sentence that does not fit on the rest of a line starts on the next one. */
  function renderSentences() {
    const size = getReadingSize(countTokens(sentences), isCompact || isShortScreen);
    const sentenceStarts = getSentenceStarts(sentences);
    return (
      <View style={styles.sentences}>
        {sentences.map(({ tokens }, index) => (
          <View key={index} style={styles.sentence}>
            <HighlightedText
              tokens={tokens}
              firstWordIndex={sentenceStarts[index]}
              size={size}
              {...textProps}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <FollowingScrollView style={[styles.scroll, { maxHeight }]} contentStyle={styles.turns}>
      {isLong ? renderTurns() : renderSentences()}
      {children}
    </FollowingScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.xs },
  turns: { gap: spacing.sm },
  sentences: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  sentence: { maxWidth: '100%' },
  speaker: { paddingLeft: 3 },
});
