import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../primitives/scale';
import type { TintName } from '../semantic/roles';
import { useTheme } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tint?: TintName;
  icon?: IconSource;
}

export function Badge({ label, tint, icon }: BadgeProps): ReactNode {
  const { colors, tints } = useTheme();
  const { fill, text } = tint ? tints[tint] : { fill: colors.control, text: colors.textSecondary };
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon source={icon} size={14} color={text} />}
      <Text variant="caption" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
