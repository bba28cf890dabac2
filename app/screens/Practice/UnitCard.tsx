import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/design-system';
import type { PracticeUnit } from '@/domain/practiceUnits';
import type { TextVisibility } from '@/domain/textVisibility';
import type { WordHighlight } from '@/hooks/useWordHighlight';

import { UnitContent } from './UnitContent';

interface UnitCardProps {
  unit: PracticeUnit;
  highlight: WordHighlight;
  visibility?: TextVisibility;
}

/** A unit without controls, for the activities that move through the cards by themselves. */
export function UnitCard({ unit, highlight, visibility = 'full' }: UnitCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <UnitContent key={unit.id} unit={unit} highlight={highlight} visibility={visibility} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
