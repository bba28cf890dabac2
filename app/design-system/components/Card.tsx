import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../primitives/scale';
import type { TintName } from '../semantic/roles';
import { SurfaceContext } from '../surface';
import { useTheme } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  tint?: TintName;
  /** Removes the padding and the gap, for rows and images that reach the card's edges. */
  isFlush?: boolean;
  onPress?: () => void;
  /** Read by screen readers in place of the content of a pressable card. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  tint,
  isFlush = false,
  onPress,
  label,
  style,
  children,
}: PropsWithChildren<CardProps>): ReactNode {
  const { colors, tints } = useTheme();
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    { backgroundColor: tint ? tints[tint].fill : colors.surface },
    style,
  ];
  return (
    <SurfaceContext value="card">
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={cardStyle}>{children}</View>
      )}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
