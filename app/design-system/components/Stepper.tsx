import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../primitives/scale';
import { useTheme } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const MARKER_SIZE = 38;

interface StepperProps {
  steps: readonly { label: string; icon: IconSource }[];
  /** Steps before this index are complete; `steps.length` completes all of them. */
  currentIndex: number;
}

export function Stepper({ steps, currentIndex }: StepperProps): ReactNode {
  const { colors } = useTheme();

  function getMarkerColors(index: number): { fill: string; content: string } {
    if (index < currentIndex) return { fill: colors.success, content: colors.onSuccess };
    if (index === currentIndex) return { fill: colors.accent, content: colors.onAccent };
    return { fill: colors.control, content: colors.textSecondary };
  }

  function getConnectorColor(endIndex: number): string {
    if (endIndex === 0 || endIndex === steps.length) return 'transparent';
    return endIndex <= currentIndex ? colors.success : colors.control;
  }

  return (
    <View role="list" style={styles.row}>
      {steps.map((step, index) => {
        const { fill, content } = getMarkerColors(index);
        return (
          <View
            key={step.label}
            accessible
            role="listitem"
            aria-label={step.label}
            aria-selected={index === currentIndex}
            style={styles.step}
          >
            <View style={styles.markerRow}>
              <View style={[styles.connector, { backgroundColor: getConnectorColor(index) }]} />
              <View style={[styles.marker, { backgroundColor: fill }]}>
                <Icon
                  source={index < currentIndex ? checkmark : step.icon}
                  size={20}
                  color={content}
                />
              </View>
              <View style={[styles.connector, { backgroundColor: getConnectorColor(index + 1) }]} />
            </View>
            <Text
              variant="caption"
              color={index === currentIndex ? 'textPrimary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1}
            >
              {step.label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  step: { flex: 1, gap: spacing.xs },
  markerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  connector: { flex: 1, height: 3 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
