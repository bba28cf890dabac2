import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

const STROKE_WIDTH = 3;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color: string;
}

export function ProgressRing({ fraction, size, color }: ProgressRingProps): ReactNode {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, stroke: color, strokeWidth: STROKE_WIDTH };
  return (
    <Svg width={size} height={size} aria-hidden>
      <Circle {...circle} fill="none" strokeOpacity={0.2} />
      <Circle
        {...circle}
        fill="none"
        strokeLinecap="round"
        strokeDasharray={[circumference * fraction, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
