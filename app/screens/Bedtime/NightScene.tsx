import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { drawMascot, radii } from '@/design-system';

const STARS = [
  [64, -24, 1.8],
  [176, -38, 1.3],
  [292, -12, 2],
  [322, 56, 1.5],
  [30, 40, 1.4],
  [88, 74, 2],
  [142, 26, 2.2],
  [204, 64, 1.5],
  [52, 128, 1.8],
  [116, 132, 1.3],
  [186, 122, 2.2],
  [334, 142, 1.8],
  [246, 20, 1.3],
  [18, 180, 1.2],
  [300, 176, 1.3],
];

const drawTree = (x: number, y: number, scale: number) => `
<g transform="translate(${x} ${y}) scale(${scale})">
<rect x="-6" y="-14" width="12" height="16" rx="3" fill="#4B3A3A"/>
<path d="M0-84 20-54H11L28-30H17L33-12H-33L-17-30H-28L-11-54H-20Z" fill="#2A7A62" stroke="#2A7A62" stroke-width="7" stroke-linejoin="round"/>
</g>`;

/** The mascot and the moon lie within the central third, which is all that a short screen shows. */
const NIGHT_SCENE = `
<svg viewBox="0 -70 360 500" preserveAspectRatio="xMidYMid slice">
<rect y="-70" width="360" height="500" fill="#16264D"/>
${STARS.map(([x, y, r]) => `<circle cx="${x}" cy="${y}" r="${r}" fill="#EADFB4"/>`).join('')}
<circle cx="290" cy="128" r="36" fill="#fff" opacity=".07"/>
<path d="M295 106a22.5 22.5 0 1 1-26 31a19 19 0 0 0 26-31Z" fill="#FFD45E"/>
<path d="M0 214Q70 180 160 214T360 196V430H0Z" fill="#21506A"/>
${drawTree(44, 250, 0.85)}${drawTree(322, 254, 0.68)}
<path d="M0 262Q170 222 360 266V430H0Z" fill="#2C6E76"/>
<path d="M0 338Q110 296 220 330T360 318V430H0Z" fill="#27636C"/>
<ellipse cx="184" cy="261" rx="46" ry="7" fill="#000" opacity=".18"/>
<g transform="translate(104 112) scale(.76)">${drawMascot('sleep')}</g>
<path d="M226 128h8l-8 9h8M239 108h11l-11 13h11" fill="none" stroke="#A9CDF5" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

/** The sleeping mascot under the moon. It takes the height that the controls leave. */
export const NightScene = memo(function NightScene(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <SvgXml xml={NIGHT_SCENE} width="100%" height="100%" style={StyleSheet.absoluteFill} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 120, overflow: 'hidden', borderRadius: radii.panel },
});
