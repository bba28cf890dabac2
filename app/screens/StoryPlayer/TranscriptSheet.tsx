import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Narration, Sentence, Token } from '@/api/generated';
import { FollowingScrollView } from '@/components/FollowingScrollView';
import { HighlightedText } from '@/components/HighlightedText';
import { IconButton, Sheet, spacing, Text } from '@/design-system';
import type { StoryLine } from '@/domain/stories/timeline';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import type { WordHighlight } from '@/hooks/useWordHighlight';
import type { VideoPlayer } from '@/services/video';

const HEIGHT_RATIO = 0.6;

interface TranscriptSheetProps {
  isOpen: boolean;
  onClose: () => void;
  source: string;
  player: VideoPlayer;
  narration: Narration | null;
  lines: StoryLine<Sentence>[];
  lineIndex: number;
  highlight: WordHighlight;
  isTranslationShown: boolean;
  onWordPress: (token: Token) => void;
}

/** The whole text. `children` is the Spell sheet, which iOS presents only from inside this one. */
export function TranscriptSheet(props: PropsWithChildren<TranscriptSheetProps>): ReactNode {
  const { player, narration, lines, lineIndex } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isPlaying = usePlaybackStatus(player, (status) => status.isPlaying);

  function playFrom(index: number): void {
    player.seekTo(narration?.sentenceSpans[index]?.startMs ?? 0);
    player.play();
  }

  return (
    <Sheet title={t('stories.player.transcript')} isOpen={props.isOpen} onClose={props.onClose}>
      <FollowingScrollView style={{ maxHeight: height * HEIGHT_RATIO }} contentStyle={styles.lines}>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('stories.player.transcriptHelp')}
        </Text>
        {lines.map(({ sentence, firstWordIndex }, index) => {
          const isCurrent = index === lineIndex;
          const canPause = isCurrent && isPlaying;
          return (
            <View key={index} style={styles.line}>
              <IconButton
                icon={canPause ? pause : play}
                label={
                  canPause
                    ? t('stories.player.pause')
                    : t('stories.player.playFrom', { text: sentence.text })
                }
                variant={isCurrent ? 'primary' : 'neutral'}
                isDisabled={!narration}
                onPress={() => (canPause ? player.pause() : playFrom(index))}
              />
              <View style={styles.text}>
                <HighlightedText
                  tokens={sentence.tokens}
                  firstWordIndex={firstWordIndex}
                  highlight={isCurrent ? props.highlight : null}
                  size="paragraph"
                  align="left"
                  onWordPress={props.onWordPress}
                />
                {props.isTranslationShown && (
                  <Text color="textSecondary" style={styles.translation}>
                    {sentence.translation}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
        <Text variant="secondary" color="textSecondary" align="center">
          {t('stories.player.source', { source: props.source })}
        </Text>
      </FollowingScrollView>
      {props.children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.lg },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
  translation: { paddingLeft: 3 },
});
