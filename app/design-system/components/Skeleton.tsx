import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useControlLabels } from '../labels';
import { radii, sizes, spacing } from '../primitives/scale';
import { useNeutralColors } from '../surface';
import { Card } from './Card';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, width, radius = radii.card, style }: SkeletonProps): ReactNode {
  const { fill } = useNeutralColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[
        { height, width, borderRadius: radius, backgroundColor: fill },
        !isMotionReduced && styles.pulse,
        style,
      ]}
    />
  );
}

/** The loading state of a card of `ListRow`s. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const labels = useControlLabels();
  return (
    <View accessible role="progressbar" aria-label={labels.loading}>
      <Card isFlush>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.tile} />
            <View style={styles.lines}>
              <Skeleton width="70%" height={14} />
              <Skeleton width="45%" height={12} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = css.create({
  pulse: {
    animationName: css.keyframes({ from: { opacity: 0.55 }, to: { opacity: 1 } }),
    animationDuration: '1s',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
