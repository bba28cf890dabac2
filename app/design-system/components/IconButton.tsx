import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../primitives/scale';
import { useButtonColors, type ButtonVariant } from './Button';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = sizes.touchTarget,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { fill, content } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor: fill }]}
    >
      <Icon source={icon} size={Math.round(size * 0.46)} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
