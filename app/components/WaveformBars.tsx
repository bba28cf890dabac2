import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { resamplePeaks } from '@/domain/waveform';

const BAR_WIDTH = 3.5;
const BAR_PITCH = 6;

export function countBars(width: number): number {
  return Math.floor(width / BAR_PITCH);
}

interface WaveformBarsProps {
  /** Amplitudes from 0 to 100. */
  peaks: readonly number[];
  width: number;
  height: number;
  color: string;
}

export const WaveformBars = memo(function WaveformBars({
  peaks,
  width,
  height,
  color,
}: WaveformBarsProps): ReactNode {
  const bars = resamplePeaks(peaks, countBars(width));
  const path = bars.map((peak, index) => {
    // The exponent lifts quiet sounds, such as consonants, into view.
    const length = Math.max((peak / 100) ** 0.7 * (height - BAR_WIDTH), 0.5);
    const x = ((index + 0.5) * width) / bars.length;
    return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  return (
    <Svg width={width} height={height}>
      <Path d={path.join('')} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );
});
