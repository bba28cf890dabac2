import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { type ColorRole, createStylesHook, radii, spacing, Text, useTheme } from '@/design-system';
import { LEVEL_FRAME_MS, MAX_SEGMENT_DURATION_MS } from '@/domain/recording';
import { convertLevelsToPeaks } from '@/domain/waveform';
import type { LiveLevels } from '@/hooks/useRecorder';

import { countBars, WaveformBars } from './WaveformBars';

const HEIGHT = 32;
const COUNTDOWN_SECONDS = 10;

interface LevelMeterProps {
  levels: LiveLevels;
  color?: ColorRole;
}

/** The elapsed time and the scrolling live level of the recording in progress. */
export function LevelMeter({ levels, color = 'recordingAccent' }: LevelMeterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const levelsDb = useStore(levels, (state) => state.levelsDb);

  const barCount = countBars(width);
  const peaks = [...Array<number>(barCount).fill(0), ...convertLevelsToPeaks(levelsDb)];
  const seconds = Math.floor((levelsDb.length * LEVEL_FRAME_MS) / 1000);
  const remainingSeconds = MAX_SEGMENT_DURATION_MS / 1000 - seconds;

  return (
    <View accessible aria-label={t('practice.recording')} style={styles.meter}>
      <View style={styles.status}>
        <View style={styles.dot} />
        <Text variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.time}>
          {remainingSeconds <= COUNTDOWN_SECONDS
            ? t('practice.secondsLeft', { seconds: remainingSeconds })
            : `0:${String(seconds).padStart(2, '0')}`}
        </Text>
      </View>
      <View style={styles.bars} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.layer}>
          <WaveformBars
            peaks={peaks.slice(-barCount)}
            width={width}
            height={HEIGHT}
            color={colors[color]}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  meter: { flexGrow: 1, flexShrink: 1, minWidth: 0, justifyContent: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.danger },
  time: { fontVariant: ['tabular-nums'] },
  bars: { height: HEIGHT },
  layer: { position: 'absolute' },
}));
