import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sentence, Token } from '@/api/generated';
import { HighlightedText } from '@/components/HighlightedText';
import { Text } from '@/design-system';
import type { StoryLine } from '@/domain/stories/timeline';
import type { WordHighlight } from '@/hooks/useWordHighlight';

interface SubtitlesProps {
  lines: StoryLine<Sentence>[];
  lineIndex: number;
  highlight: WordHighlight;
  isTranslationShown: boolean;
  /** Shown in place of the subtitles. */
  message: string | null;
  onWordPress: (token: Token) => void;
}

/** The current sentence. It is as tall as the longest one, so the controls below never move. */
export function Subtitles({ lines, lineIndex, message, ...props }: SubtitlesProps): ReactNode {
  const line = lines[lineIndex];
  const longestLine = lines.reduce((longest, other) =>
    other.sentence.text.length > longest.sentence.text.length ? other : longest,
  );
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.layer, styles.spacer]}>
        <Subtitle line={longestLine} isTranslationShown={props.isTranslationShown} />
      </View>
      <View testID="subtitles" style={styles.layer}>
        {message === null ? (
          line && <Subtitle line={line} {...props} />
        ) : (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

interface SubtitleProps extends Partial<Pick<SubtitlesProps, 'highlight' | 'onWordPress'>> {
  line: StoryLine<Sentence>;
  isTranslationShown: boolean;
}

function Subtitle({ line, highlight, isTranslationShown, onWordPress }: SubtitleProps): ReactNode {
  return (
    <>
      <HighlightedText
        tokens={line.sentence.tokens}
        firstWordIndex={line.firstWordIndex}
        highlight={highlight ?? null}
        size="subtitle"
        onWordPress={onWordPress}
      />
      {isTranslationShown && (
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {line.sentence.translation}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  layer: { width: '100%', justifyContent: 'center' },
  spacer: { marginRight: '-100%', opacity: 0, pointerEvents: 'none' },
});
