import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Card } from '@/api/generated';
import { sizes, spacing, Text } from '@/design-system';

/** The text is given room for this many letters before the marks may share its row. */
const MAX_UNWRAPPED_LENGTH = 14;
const LETTER_WIDTH = 11;

/** A card in a list that the child marks: a play button, the text, and a `MarkToggle` as child. */
export function MarkRow({
  card,
  leading,
  children,
}: PropsWithChildren<{ card: Card; leading: ReactNode }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const textWidth = Math.min(card.text.length, MAX_UNWRAPPED_LENGTH) * LETTER_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.card, { flexBasis: sizes.touchTarget + spacing.sm + textWidth }]}>
        {leading}
        <View style={styles.text}>
          <Text variant={card.kind === 'word' ? 'heading' : 'row'} numberOfLines={3}>
            {card.text}
          </Text>
          {card.translation && (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {card.translation}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the marks wrap under the text.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
