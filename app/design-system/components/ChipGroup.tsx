import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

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
  const scrollView = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflow = layout.x + layout.width + sizes.touchTarget - windowWidth;
    if (overflow > 0) scrollView.current?.scrollTo({ x: overflow, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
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
            onLayout={isSelected ? revealChip : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.textPrimary : fill }]}
          >
            <Text
              variant="row"
              maxFontSizeMultiplier={1.15}
              color={isSelected ? 'background' : 'textPrimary'}
            >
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
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
});
