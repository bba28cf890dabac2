import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeakButton } from '@/components/SpeakButton';
import { Icon, type IconSource, spacing, Text, Tile, type TintName } from '@/design-system';

import { useIsShortScreen } from './useIsShortScreen';

interface ActivityIntroProps {
  image: IconSource;
  tint: TintName;
  title: string;
  message?: string;
  /** What the speak button says after the title. Defaults to `message`. */
  spokenMessage?: string;
}

/** The opening of an activity: its image, what to do, and a button that says it. */
export function ActivityIntro({
  image,
  tint,
  title,
  message,
  spokenMessage = message,
  children,
}: PropsWithChildren<ActivityIntroProps>): ReactNode {
  const size = useIsShortScreen() ? 72 : 132;
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <View>
          <Tile tint={tint} size={size}>
            <Icon source={image} size={size * 0.64} />
          </Tile>
          <View style={styles.speakButton}>
            <SpeakButton text={`${title}. ${spokenMessage ?? ''}`} />
          </View>
        </View>
        <Text variant="section" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  header: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md },
  speakButton: { position: 'absolute', right: -36, bottom: -spacing.xs },
});
