import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MascotPose } from '../mascot';
import { spacing } from '../primitives/scale';
import { Mascot } from './Mascot';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  pose?: MascotPose;
}

/** A state with no content to show. Its children are the actions that lead on. */
export function EmptyState({
  title,
  message,
  pose,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={Math.min(148, height * 0.17)} />
      <View style={styles.text}>
        <Text variant="section" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  text: { gap: spacing.sm, maxWidth: '100%' },
  actions: { gap: spacing.sm, minWidth: 200, maxWidth: '100%' },
});
