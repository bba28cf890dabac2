import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/design-system';
import { hasPrompt, type PracticeUnit } from '@/domain/practiceUnits';
import { limitVisibility, type TextVisibility } from '@/domain/textVisibility';
import type { WordHighlight } from '@/hooks/useWordHighlight';

import { UnitContent } from './UnitContent';
import { UnitImage } from './UnitImage';

interface UnitCardProps {
  unit: PracticeUnit;
  highlight: WordHighlight;
  visibility?: TextVisibility;
}

/** A unit's image and text, for the activities that move through the cards by themselves. */
export function UnitCard({ unit, highlight, visibility = 'full' }: UnitCardProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <UnitImage unit={unit} size={height * 0.13} />
      <UnitContent
        key={unit.id}
        unit={unit}
        highlight={highlight}
        visibility={limitVisibility(visibility, hasPrompt(unit))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
