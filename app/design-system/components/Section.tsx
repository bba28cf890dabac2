import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../primitives/scale';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
}

export function Section({ title, action, children }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
