import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, Text, Touchable } from '@/design-system';

/** Small underlined links, such as those under a purchase button. */
export function LinkRow({ links }: { links: { label: string; onPress: () => void }[] }): ReactNode {
  return (
    <View style={styles.row}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.link}>
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});
