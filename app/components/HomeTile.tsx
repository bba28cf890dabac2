import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, useTheme, type IconSource, type TintName } from '@/design-system';

interface HomeTileProps {
  tint: TintName;
  emoji: IconSource;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** One of the two shortcuts that share a row on Home. */
export function HomeTile({ tint, emoji, title, subtitle, onPress }: HomeTileProps): ReactNode {
  const color = useTheme().tints[tint].text;
  return (
    <Card tint={tint} onPress={onPress} style={styles.tile}>
      <Icon source={emoji} size={36} />
      <View>
        <Text variant="row" style={{ color }}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2} style={{ color }}>
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
