import books from '@iconify-icons/fluent-emoji-flat/books';
import microphone from '@iconify-icons/fluent-emoji-flat/microphone';
import musicalNotes from '@iconify-icons/fluent-emoji-flat/musical-notes';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Icon, Mascot, radii, spacing, useTheme } from '@/design-system';

const MAX_HEIGHT = 260;

const sceneColors = {
  light: {
    sky: '#A9DCFB',
    sun: '#FFD45E',
    cloud: '#FFFFFF',
    farHill: '#A5DDB0',
    nearHill: '#7FCB7A',
    path: '#F6E2AE',
  },
  dark: {
    sky: '#8FB0E6',
    sun: '#FFF1C2',
    cloud: '#D3E0F7',
    farHill: '#74B596',
    nearHill: '#589F6B',
    path: '#C4B184',
  },
};

interface MeadowSceneProps {
  /** The scene's height as a share of the window's. */
  heightShare: number;
}

/** The mascot singing in a meadow. Children are placed in the top left corner. */
export function MeadowScene({
  heightShare,
  children,
}: PropsWithChildren<MeadowSceneProps>): ReactNode {
  const colors = sceneColors[useTheme().scheme];
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * heightShare);
  return (
    <View style={[styles.scene, { height }]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={360} height={200} fill={colors.sky} />
        <Circle cx={298} cy={46} r={32} fill={colors.sun} opacity={0.35} />
        <Circle cx={298} cy={46} r={21} fill={colors.sun} />
        <G fill={colors.cloud}>
          <Rect x={62} y={46} width={58} height={16} rx={8} />
          <Circle cx={84} cy={45} r={13} />
          <Circle cx={102} cy={48} r={9} />
        </G>
        <Path d="M0 116C50 78 96 92 150 114S270 84 360 100V200H0Z" fill={colors.farHill} />
        <Path d="M0 138C80 118 150 134 210 140S310 130 360 124V200H0Z" fill={colors.nearHill} />
        <Path d="M40 200C120 164 240 166 360 156V180C280 182 230 188 196 200Z" fill={colors.path} />
        <Ellipse cx={182} cy={184} rx={46} ry={6} fill="#000000" opacity={0.1} />
      </Svg>
      <View style={styles.figures}>
        <Icon source={books} size={height * 0.27} />
        <Mascot pose="cheer" size={height * 0.84} />
        <View style={{ gap: height * 0.18 }}>
          <Icon source={musicalNotes} size={height * 0.16} />
          <Icon source={microphone} size={height * 0.27} />
        </View>
      </View>
      <View style={styles.corner}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: radii.panel, overflow: 'hidden' },
  figures: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: spacing.sm,
  },
  corner: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
