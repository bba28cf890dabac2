import chevronLeft from '@iconify-icons/fluent/chevron-left-24-filled';
import dismiss from '@iconify-icons/fluent/dismiss-24-filled';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useControlLabels } from '../labels';
import { sizes, spacing } from '../primitives/scale';
import { useNeutralColors } from '../surface';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The bar does not scroll, so larger text would take its height from the content. */
const MAX_BAR_FONT_SCALE = 1.1;

export interface TopBarProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Shows a close button in place of the back button. */
  onClose?: () => void;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, onClose, actions }: TopBarProps): ReactNode {
  const labels = useControlLabels();
  const { content: color } = useNeutralColors();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon={chevronLeft} label={labels.back} onPress={onBack} />}
      {onClose && <IconButton icon={dismiss} label={labels.close} onPress={onClose} />}
      <View style={styles.titles}>
        {title ? (
          <Text
            variant="heading"
            role="heading"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={{ color }}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={{ color }}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
});
