import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Mascot, type MascotPose, spacing, Text } from '@/design-system';

import { SpeakButton } from './SpeakButton';

interface MascotMessageProps {
  title: string;
  message?: string;
  pose?: MascotPose;
  /** Pass false while recording, which speech would interrupt. */
  canSpeak?: boolean;
}

/** An instruction or a hint in the mascot's speech bubble, with a button that speaks it. */
export function MascotMessage({
  title,
  message,
  pose,
  canSpeak = true,
}: MascotMessageProps): ReactNode {
  return (
    <View style={styles.row}>
      <Mascot pose={pose} size={60} />
      <Card style={styles.bubble}>
        <View aria-live="polite" style={styles.text}>
          <Text variant="row">{title}</Text>
          {message ? (
            <Text variant="secondary" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </View>
        {canSpeak && <SpeakButton text={message ? `${title} ${message}` : title} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bubble: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
    borderBottomLeftRadius: spacing.xs,
  },
  text: { flex: 1 },
});
