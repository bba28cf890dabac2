import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook, sizes, useTheme } from '@/design-system';
import { isAdvancing, type PlaybackSource, type PlaybackStatus } from '@/domain/playback';

import { WaveformBars } from './WaveformBars';

const HEIGHT = sizes.touchTarget;
/** The playhead moves this far ahead of each status, so that it glides until the next one. */
const LOOKAHEAD_MS = 300;
const ACCESSIBILITY_STEP_MS = 1000;

interface WaveformProps {
  /** Names the waveform for screen readers and tests. */
  label: string;
  /** Amplitudes from 0 to 100, evenly spaced over `durationMs`. */
  peaks: readonly number[];
  durationMs: number;
  source: PlaybackSource;
  /** The colour of the part that has played. */
  color: string;
  onSeek: (positionMs: number) => void;
}

/** A waveform with a playhead that follows `source`. A tap seeks. */
export function Waveform({
  label,
  peaks,
  durationMs,
  source,
  color,
  onSeek,
}: WaveformProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    function follow(status: PlaybackStatus) {
      const toProgress = (positionMs: number) => Math.min(positionMs / Math.max(durationMs, 1), 1);
      if (isAdvancing(status)) {
        const target = toProgress(status.positionMs + LOOKAHEAD_MS * status.rate);
        progress.set(withTiming(target, { duration: LOOKAHEAD_MS, easing: Easing.linear }));
      } else {
        progress.set(status.didFinish ? 0 : toProgress(status.positionMs));
      }
    }
    follow(source.getStatus());
    return source.subscribe(follow);
  }, [source, durationMs, progress]);

  const playedStyle = useAnimatedStyle(() => ({ width: progress.get() * width }));
  const playheadStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
    transform: [{ translateX: progress.get() * width }],
  }));

  const seekWithin = (positionMs: number) =>
    onSeek(Math.round(Math.min(Math.max(positionMs, 0), durationMs)));
  const tap = Gesture.Tap()
    .withTestId(label)
    .runOnJS(true)
    // Small children press slowly; the default limit is 500 ms.
    .maxDuration(5000)
    .maxDistance(sizes.touchTarget / 2)
    .onEnd(({ x }, isSuccessful) => isSuccessful && seekWithin((x / width) * durationMs));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="slider"
        aria-label={label}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const direction = actionName === 'increment' ? 1 : -1;
          seekWithin(source.getStatus().positionMs + direction * ACCESSIBILITY_STEP_MS);
        }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.waveform}
      >
        <View style={styles.layer}>
          <WaveformBars
            peaks={peaks}
            width={width}
            height={HEIGHT}
            color={colors.waveformInactive}
          />
        </View>
        <Animated.View style={[styles.layer, playedStyle]}>
          <WaveformBars peaks={peaks} width={width} height={HEIGHT} color={color} />
        </Animated.View>
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  waveform: { flex: 1, height: HEIGHT },
  layer: { position: 'absolute', height: HEIGHT, overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    left: -1,
    width: 2.5,
    borderRadius: 2,
    backgroundColor: colors.textPrimary,
  },
}));
