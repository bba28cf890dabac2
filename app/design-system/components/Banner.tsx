import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../primitives/scale';
import type { TintName } from '../semantic/roles';
import { useTheme } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconSource;
  message: string;
  title?: string;
  tint?: TintName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, title, tint = 'yellow', action }: BannerProps): ReactNode {
  const color = useTheme().tints[tint].text;
  return (
    <Card tint={tint}>
      <View role="alert" style={styles.row}>
        <Icon source={icon} size={26} color={color} />
        <View style={styles.text}>
          {title ? (
            <Text variant="row" style={{ color }}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" style={{ color }}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} variant="inverse" isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
