import envelope from '@iconify-icons/fluent-emoji-flat/incoming-envelope';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, spacing, Text } from '@/design-system';

/** Gives an e-mail address the card's full width, because it has no spaces to wrap at. */
export function EmailCard({ label, email }: { label: string; email: string }): ReactNode {
  return (
    <Card tint="blue" style={styles.card}>
      <View style={styles.header}>
        <Icon source={envelope} size={32} />
        <Text variant="secondary">{label}</Text>
      </View>
      <Text variant="row" maxFontSizeMultiplier={1}>
        {email}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
