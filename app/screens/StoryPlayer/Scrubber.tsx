import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, Text, useTheme } from '@/design-system';
import { formatPosition } from '@/domain/stories/timeline';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import type { VideoPlayer } from '@/services/video';

/** The thumb moves in steps of this size, which bounds the re-renders. */
const STEP_MS = 250;

interface ScrubberProps {
  player: VideoPlayer;
  /** 0 until the narration is ready. */
  durationMs: number;
}

export function Scrubber({ player, durationMs }: ScrubberProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const positionMs = usePlaybackStatus(player, (status) =>
    Math.min(Math.round(status.positionMs / STEP_MS) * STEP_MS, durationMs),
  );
  // The slider's value is frozen during a drag, or playback would pull the thumb back.
  const [drag, setDrag] = useState<{ startMs: number; currentMs: number } | null>(null);

  function handleChange(currentMs: number): void {
    // A screen reader changes the value without a drag.
    if (drag === null) player.seekTo(Math.round(currentMs));
    else setDrag({ ...drag, currentMs });
  }

  function handleRelease(targetMs: number): void {
    player.seekTo(Math.round(targetMs));
    setDrag(null);
  }

  return (
    <View style={styles.row}>
      <Text variant="secondary" color="textSecondary" style={styles.time}>
        {formatPosition(drag?.currentMs ?? positionMs)}
      </Text>
      <Slider
        aria-label={t('stories.player.position')}
        value={drag?.startMs ?? positionMs}
        maximumValue={Math.max(durationMs, 1)}
        disabled={durationMs === 0}
        tapToSeek
        thumbSize={20}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.control}
        onSlidingStart={() => setDrag({ startMs: positionMs, currentMs: positionMs })}
        onValueChange={handleChange}
        onSlidingComplete={handleRelease}
        style={styles.slider}
      />
      <Text variant="secondary" color="textSecondary" style={styles.time}>
        {formatPosition(durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
  time: { fontVariant: ['tabular-nums'] },
});
