import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../primitives/scale';
import { useNeutralColors } from '../surface';
import { useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice filter that scrolls sideways, across the page gutters. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { fill } = useNeutralColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.textPrimary : fill }]}
          >
            <Text variant="row" color={isSelected ? 'background' : 'textPrimary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
});
