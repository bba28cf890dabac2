import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../primitives/scale';
import type { TintName } from '../semantic/roles';
import { useTheme } from '../theme';
import { Icon, type IconSource } from './Icon';

interface TileProps {
  icon?: IconSource;
  tint?: TintName;
  size?: number;
}

/** A rounded square that holds an icon or an image, such as the leading element of a row. */
export function Tile({
  icon,
  tint,
  size = sizes.touchTarget,
  children,
}: PropsWithChildren<TileProps>): ReactNode {
  const { colors, tints } = useTheme();
  const { fill, text } = tint
    ? tints[tint]
    : { fill: colors.imageBackground, text: colors.textPrimary };
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: fill },
      ]}
    >
      {icon && <Icon source={icon} size={size / 2} color={text} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
