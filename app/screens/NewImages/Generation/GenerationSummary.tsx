import arrowRight from '@iconify-icons/fluent/arrow-right-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Mascot,
  ProgressBar,
  Skeleton,
  spacing,
  Text,
  useTheme,
} from '@/design-system';

import { useGeneration } from './useGeneration';

const APPEARANCES = {
  running: { tint: 'blue', pose: 'listening' },
  ready: { tint: 'green', pose: 'cheer' },
  failed: { tint: 'coral', pose: 'puzzled' },
} as const;

/** The state of the set being made, on the tab, with a button that reopens it. */
export function GenerationSummary(): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const navigation = useNavigation();
  const generation = useGeneration();
  if (generation.status === 'loading') return <Skeleton height={184} />;

  function getTexts() {
    if (generation.status === 'ready') {
      const detail = t('imageSets.cardCount', { count: generation.imageSet.cards.length });
      return {
        title: t('imageSets.generation.readyTitle'),
        detail,
        action: t('imageSets.generation.check'),
      };
    }
    if (generation.status === 'failed') {
      const { title, help } = t(`imageSets.failures.${generation.failure}`, {
        returnObjects: true,
      });
      return { title, detail: help, action: t('common.continue') };
    }
    return {
      title: t('imageSets.generation.title'),
      detail: null,
      action: t('imageSets.generation.open'),
    };
  }

  const { tint, pose } = APPEARANCES[generation.status];
  const { title, detail, action } = getTexts();
  const color = tints[tint].text;
  return (
    <Card tint={tint}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="section" role="heading" style={{ color }}>
            {title}
          </Text>
          {detail ? <Text style={{ color }}>{detail}</Text> : null}
          {generation.status === 'running' && (
            <ProgressBar
              value={generation.fraction}
              total={1}
              label={t('imageSets.generation.progress')}
            />
          )}
        </View>
        <Mascot pose={pose} size={84} />
      </View>
      <Button
        label={action}
        icon={arrowRight}
        variant="inverse"
        onPress={() => navigation.navigate('ImageSetDraft')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
