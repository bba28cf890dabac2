import micOff from '@iconify-icons/fluent/mic-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Banner, Button, Card, spacing, Text, useTheme } from '@/design-system';

/** Explains why the denied microphone is needed, and opens the system's settings. */
export function MicrophoneBanner({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const action = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  if (isCompact) {
    return (
      <Card tint="coral" style={styles.row}>
        <Text role="alert" variant="label" style={[styles.text, { color: tints.coral.text }]}>
          {t('practice.microphone.summary')}
        </Text>
        <Button {...action} variant="inverse" isCompact />
      </Card>
    );
  }
  return (
    <Banner
      icon={micOff}
      tint="coral"
      title={t('practice.microphone.title')}
      message={t('practice.microphone.message')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, gap: spacing.sm },
  text: { flex: 1, marginLeft: spacing.sm },
});
