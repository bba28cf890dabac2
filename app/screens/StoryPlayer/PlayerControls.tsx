import closedCaption from '@iconify-icons/fluent/closed-caption-24-filled';
import closedCaptionOff from '@iconify-icons/fluent/closed-caption-off-24-filled';
import next from '@iconify-icons/fluent/next-24-filled';
import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import previous from '@iconify-icons/fluent/previous-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Narration } from '@/api/generated';
import { chineseIcon } from '@/components/chineseIcon';
import {
  Icon,
  IconButton,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
  type IconSource,
} from '@/design-system';
import { getNextSentenceStart, getPreviousSentenceStart } from '@/domain/stories/timeline';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import type { VideoPlayer } from '@/services/video';

const PLAY_BUTTON_SIZE = 68;

interface ToggleState {
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

interface PlayerControlsProps {
  player: VideoPlayer;
  narration: Narration | null;
  onPlay: () => void;
  subtitles: ToggleState;
  translation: ToggleState;
}

export function PlayerControls({
  player,
  narration,
  onPlay,
  subtitles,
  translation,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const spans = narration?.sentenceSpans ?? [];
  const isPlaying = usePlaybackStatus(player, (status) => status.isPlaying);
  const hasNextSentence = usePlaybackStatus(
    player,
    ({ positionMs }) => getNextSentenceStart(spans, positionMs) !== null,
  );
  const getPositionMs = () => player.getStatus().positionMs;

  function togglePlayback(): void {
    if (isPlaying) return player.pause();
    player.play();
    onPlay();
  }

  return (
    <View style={styles.row}>
      <Toggle
        label={t('stories.player.subtitles')}
        icon={subtitles.isOn ? closedCaption : closedCaptionOff}
        {...subtitles}
      />
      <IconButton
        icon={previous}
        label={t('stories.player.previousSentence')}
        isDisabled={!narration}
        onPress={() => player.seekTo(getPreviousSentenceStart(spans, getPositionMs()))}
      />
      <IconButton
        icon={isPlaying ? pause : play}
        label={t(isPlaying ? 'stories.player.pause' : 'stories.player.play')}
        variant="primary"
        size={PLAY_BUTTON_SIZE}
        isDisabled={!narration}
        onPress={togglePlayback}
      />
      <IconButton
        icon={next}
        label={t('stories.player.nextSentence')}
        isDisabled={!hasNextSentence}
        onPress={() => player.seekTo(getNextSentenceStart(spans, getPositionMs()) ?? 0)}
      />
      <Toggle label={t('stories.player.translation')} icon={chineseIcon} {...translation} />
    </View>
  );
}

function Toggle(props: ToggleState & { label: string; icon: IconSource }): ReactNode {
  const { colors, tints } = useTheme();
  const { fill, text } = props.isOn
    ? tints.yellow
    : { fill: colors.surface, text: colors.textSecondary };
  return (
    <Touchable
      role="switch"
      aria-label={props.label}
      aria-checked={props.isOn}
      disabled={props.isDisabled}
      onPress={() => props.onChange(!props.isOn)}
      style={styles.toggle}
    >
      <View style={[styles.toggleIcon, { backgroundColor: fill }]}>
        <Icon source={props.icon} size={22} color={text} />
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  toggle: { width: sizes.button, alignItems: 'center', gap: spacing.xs },
  toggleIcon: {
    width: sizes.touchTarget,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
