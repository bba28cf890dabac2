import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource, radii, spacing, Text, Touchable, useTheme } from '@/design-system';
import type { MarkResult } from '@/domain/progress/records';
import { playHaptic } from '@/hooks/haptics';

const RESULTS = ['again', 'checked'] as const;

interface MarkToggleProps {
  /** Names the group for screen readers. */
  label: string;
  options: Record<MarkResult, { label: string; icon: IconSource }>;
  value: MarkResult | undefined;
  onChange: (value: MarkResult) => void;
}

/** The two marks of one row in a list of cards. */
export function MarkToggle({ label, options, value, onChange }: MarkToggleProps): ReactNode {
  const { colors } = useTheme();
  const selectedColors = {
    again: { fill: colors.accent, content: colors.onAccent },
    checked: { fill: colors.success, content: colors.onSuccess },
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {RESULTS.map((result) => {
        const { fill, content } =
          result === value
            ? selectedColors[result]
            : { fill: colors.surfaceNested, content: colors.textSecondary };
        return (
          <Touchable
            key={result}
            role="radio"
            aria-label={options[result].label}
            aria-checked={result === value}
            onPress={() => {
              playHaptic('tap');
              onChange(result);
            }}
            style={[styles.option, { backgroundColor: fill }]}
          >
            <Icon source={options[result].icon} size={20} color={content} />
            <Text variant="caption" maxFontSizeMultiplier={1} style={{ color: content }}>
              {options[result].label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.xs },
  option: {
    minWidth: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
});
