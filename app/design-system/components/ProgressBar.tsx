import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../primitives/scale';
import type { ColorRole } from '../semantic/roles';
import { createStylesHook, useTheme } from '../theme';

interface ProgressProps {
  value: number;
  total: number;
  /** Read by screen readers. */
  label: string;
}

function getAccessibilityProps({ value, total, label }: ProgressProps) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': total > 0 ? Math.round(Math.min(value / total, 1) * 100) : 0,
  } as const;
}

export function ProgressBar({
  color = 'accent',
  style,
  ...progress
}: ProgressProps & { color?: ColorRole; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const accessibilityProps = getAccessibilityProps(progress);
  return (
    <View {...accessibilityProps} style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          { width: `${accessibilityProps['aria-valuenow']}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const MAX_SEGMENT_COUNT_WITH_GAPS = 24;

/** One segment per item, for the accent header of a `LessonFrame`. */
export function SegmentedProgress(progress: ProgressProps): ReactNode {
  const styles = useStyles();
  const gap = progress.total <= MAX_SEGMENT_COUNT_WITH_GAPS ? spacing.xs : 0;
  return (
    <View {...getAccessibilityProps(progress)} style={[styles.segments, { gap }]}>
      {Array.from({ length: progress.total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { borderRadius: gap },
            index < progress.value && styles.completedSegment,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: radii.full },
  segments: { flexDirection: 'row', borderRadius: radii.full, overflow: 'hidden' },
  segment: { flex: 1, height: 6, backgroundColor: colors.accentControl },
  completedSegment: { backgroundColor: colors.onAccent },
}));
