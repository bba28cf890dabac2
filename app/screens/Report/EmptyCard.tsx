import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, spacing, Text, type IconSource } from '@/design-system';

export function EmptyCard({ image, message }: { image: IconSource; message: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <Icon source={image} size={40} />
      <Text variant="secondary" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  message: { flex: 1 },
});
