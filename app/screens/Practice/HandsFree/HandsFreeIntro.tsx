import headphones from '@iconify-icons/fluent/headphones-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import pulse from '@iconify-icons/fluent/pulse-24-filled';
import microphone from '@iconify-icons/fluent-emoji-flat/studio-microphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, spacing, Text, Tile } from '@/design-system';

import { ActivityIntro } from '../ActivityIntro';

const STEPS = [
  { name: 'listen', icon: headphones, tint: 'yellow' },
  { name: 'record', icon: mic, tint: 'coral' },
  { name: 'playBack', icon: pulse, tint: 'purple' },
] as const;

export function HandsFreeIntro(): ReactNode {
  const { t } = useTranslation();
  const steps = STEPS.map((step) => ({
    ...step,
    text: t(`practice.handsFree.steps.${step.name}`),
  }));
  return (
    <ActivityIntro
      image={microphone}
      tint="green"
      title={t('practice.handsFree.intro')}
      spokenMessage={steps.map(({ text }) => text).join('. ')}
    >
      <Card>
        {steps.map(({ name, icon, tint, text }) => (
          <View key={name} style={styles.step}>
            <Tile icon={icon} tint={tint} size={40} />
            <Text variant="row" style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
    </ActivityIntro>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
