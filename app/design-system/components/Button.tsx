import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '../primitives/scale';
import { useNeutralColors } from '../surface';
import { useTheme } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'neutral' | 'inverse' | 'success' | 'recording' | 'danger' | 'text';

export function useButtonColors(variant: ButtonVariant): { fill: string; content: string } {
  const { colors, tints } = useTheme();
  const neutral = useNeutralColors();
  return {
    primary: { fill: colors.accent, content: colors.onAccent },
    neutral,
    inverse: { fill: colors.textPrimary, content: colors.background },
    success: { fill: colors.success, content: colors.onSuccess },
    recording: { fill: colors.recordingAccent, content: colors.onRecordingAccent },
    danger: { fill: tints.coral.fill, content: tints.coral.text },
    text: { fill: 'transparent', content: neutral.content },
  }[variant];
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { fill, content } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: fill }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={content} />
      ) : (
        icon && <Icon source={icon} size={20} color={content} />
      )}
      <Text
        variant={isCompact ? 'row' : 'button'}
        align="center"
        style={[styles.label, { color: content }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
