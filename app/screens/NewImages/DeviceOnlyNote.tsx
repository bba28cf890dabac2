import phone from '@iconify-icons/fluent/phone-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, spacing, Text, useTheme } from '@/design-system';

export function DeviceOnlyNote(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <Icon source={phone} size={16} color={colors.textSecondary} />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {t('imageSets.saved.deviceOnly')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
