import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/api/generated';
import { spacing, Text } from '@/design-system';

/** A card in a list that the child marks: a play button, the text, and a `MarkToggle` as child. */
export function MarkRow({
  card,
  leading,
  children,
}: PropsWithChildren<{ card: Card; leading: ReactNode }>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.card}>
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
    flexBasis: 148,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
