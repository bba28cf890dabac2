import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, spacing, Text } from '@/design-system';

interface BreakdownProps {
  /** In order of progress; the last row is the goal. */
  rows: { label: string; description?: string; count: number }[];
  /** Shown when every count is zero. */
  empty: ReactNode;
}

/** How many items are at each stage, as bars. */
export function Breakdown({ rows, empty }: BreakdownProps): ReactNode {
  const totalCount = rows.reduce((total, { count }) => total + count, 0);
  if (totalCount === 0) return empty;
  return (
    <Card style={styles.card}>
      {rows.map(({ label, description, count }, index) => (
        <View key={label} style={styles.row}>
          <View style={styles.heading}>
            <View style={styles.label}>
              <Text variant="row">{label}</Text>
              {description ? (
                <Text variant="secondary" color="textSecondary">
                  {description}
                </Text>
              ) : null}
            </View>
            <Text variant="heading">{count}</Text>
          </View>
          <ProgressBar
            label={`${label}: ${count}`}
            value={count}
            total={totalCount}
            color={index === rows.length - 1 ? 'success' : 'accent'}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
