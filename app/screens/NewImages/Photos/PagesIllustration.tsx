import dog from '@iconify-icons/fluent-emoji-flat/dog';
import kite from '@iconify-icons/fluent-emoji-flat/kite';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, Icon, Mascot, radii, spacing } from '@/design-system';

const PAGES = [
  { emoji: kite, rotate: '-9deg' },
  { emoji: dog, rotate: '6deg' },
];
const LINE_WIDTHS = ['100%', '80%', '55%'] as const;

export function PagesIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.scene}>
      {PAGES.map(({ emoji, rotate }) => (
        <View key={rotate} style={[styles.page, { transform: [{ rotate }] }]}>
          <Icon source={emoji} size={32} />
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
      <View style={styles.sparkles}>
        <Icon source={sparkles} size={24} />
      </View>
      <Mascot size={96} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scene: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  page: {
    width: 70,
    height: 92,
    gap: 6,
    padding: 10,
    marginRight: -spacing.sm,
    borderWidth: 2,
    borderRadius: radii.small + 4,
    borderColor: colors.control,
    backgroundColor: colors.onToolbar,
  },
  line: {
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.waveformInactive,
    opacity: 0.3,
  },
  sparkles: { alignSelf: 'flex-start', marginLeft: spacing.md, marginRight: -spacing.md },
}));
