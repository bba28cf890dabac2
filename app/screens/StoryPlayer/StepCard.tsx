import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { SpeakButton } from '@/components/SpeakButton';
import { Card, Icon, radii, sizes, spacing, Text, useTheme } from '@/design-system';
import { getStoryStep, STORY_STEPS } from '@/domain/stories/steps';

const MARKER_SIZE = 36;

interface StepCardProps {
  stepNumber: number;
  reachedStepNumber: number;
  onSelect: (stepNumber: number) => void;
}

/** The six steps and the selected one's instruction. A step already reached can be revisited. */
export function StepCard({ stepNumber, reachedStepNumber, onSelect }: StepCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const step = getStoryStep(stepNumber);
  const title = t(`stories.steps.${step}.title`);
  const help = t(`stories.steps.${step}.help`);

  function getMarkerColors(number: number): { fill: string; content: string } {
    if (number === stepNumber) return { fill: colors.accent, content: colors.onAccent };
    if (number < reachedStepNumber) return { fill: colors.success, content: colors.onSuccess };
    const content = number === reachedStepNumber ? colors.textPrimary : colors.textSecondary;
    return { fill: colors.control, content };
  }

  return (
    <Card style={styles.card}>
      <View role="tablist" style={styles.markers}>
        {STORY_STEPS.map((name, index) => {
          const number = index + 1;
          const { fill, content } = getMarkerColors(number);
          const connectorColor = number <= reachedStepNumber ? colors.success : colors.control;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={t('stories.steps.label', {
                step: number,
                title: t(`stories.steps.${name}.title`),
              })}
              aria-selected={number === stepNumber}
              disabled={number > reachedStepNumber}
              onPress={() => onSelect(number)}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
              {index > 0 && (
                <View style={[styles.connector, { backgroundColor: connectorColor }]} />
              )}
              <View style={[styles.marker, { backgroundColor: fill }]}>
                {number < reachedStepNumber && number !== stepNumber ? (
                  <Icon source={checkmark} size={20} color={content} />
                ) : (
                  <Text variant="button" maxFontSizeMultiplier={1} style={{ color: content }}>
                    {number}
                  </Text>
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
      <View style={styles.instruction}>
        <View aria-live="polite" style={styles.text}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {help}
          </Text>
        </View>
        <SpeakButton text={`${title}. ${help}`} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  markers: { flexDirection: 'row', marginHorizontal: -spacing.lg },
  target: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  connector: { position: 'absolute', left: -3, width: 6, height: 3, borderRadius: radii.full },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
