import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  color: string;
  height: number;
}

/** Fades scrolling content into `color` along one edge of the parent view. */
export function EdgeFade({
  edge,
  color,
  height,
  children,
}: PropsWithChildren<EdgeFadeProps>): ReactNode {
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View aria-hidden testID={`${edge}-fade`} style={[styles.fade, { [edge]: 0, height }]}>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={isTop ? 1 : 0} y2={isTop ? 0 : 1}>
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={0.4} stopColor={color} stopOpacity={0.8} />
            <Stop offset={0.7} stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
