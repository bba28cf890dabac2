import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  createStylesHook,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type IconSource,
} from '@/design-system';

interface OptionButtonProps {
  icon: IconSource;
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An icon above its caption. */
export function OptionButton({
  icon,
  label,
  accessibilityLabel,
  isDisabled,
  onPress,
  style,
}: OptionButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, style]}
    >
      <Icon source={icon} size={22} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
}));
