import chevronLeft from '@iconify-icons/fluent/chevron-left-24-filled';
import chevronRight from '@iconify-icons/fluent/chevron-right-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Token } from '@/api/generated';
import { Card, IconButton, SegmentedControl, spacing, Text } from '@/design-system';
import { PRACTICE_MODES, type PracticeUnit } from '@/domain/practiceUnits';
import type { TextVisibility } from '@/domain/textVisibility';
import type { WordHighlight } from '@/hooks/useWordHighlight';

import { UnitContent } from './UnitContent';
import { useIsShortScreen } from './useIsShortScreen';
import type { PracticeCursor } from './usePracticeCursor';

interface ReadingCardProps {
  unit: PracticeUnit;
  cursor: PracticeCursor;
  highlight: WordHighlight;
  visibility: TextVisibility;
  /** Disables the mode selector, the navigation and Spell, as during a recording. */
  isLocked: boolean;
  onSpell: (token: Token) => void;
}

/** The mode selector, the unit, and the buttons that move to the previous and the next unit. */
export function ReadingCard({
  cursor,
  isLocked,
  onSpell,
  ...contentProps
}: ReadingCardProps): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { mode, unitIndex, unitCount } = cursor;

  const navigation = {
    previous: (
      <IconButton
        icon={chevronLeft}
        label={t('practice.previous')}
        isDisabled={isLocked || !cursor.hasPrevious}
        onPress={() => cursor.moveBy(-1)}
      />
    ),
    caption: unitCount > 1 && (
      <Text variant="label" color="textSecondary">
        {t(`practice.unitCount.${mode}`, { number: unitIndex + 1, total: unitCount })}
      </Text>
    ),
    next: (
      <IconButton
        icon={chevronRight}
        label={t('practice.next')}
        isDisabled={isLocked || !cursor.hasNext}
        onPress={() => cursor.moveBy(1)}
      />
    ),
  };

  return (
    <Card style={[styles.card, isShortScreen && styles.compactCard]}>
      <SegmentedControl
        label={t('practice.mode.label')}
        options={PRACTICE_MODES.map((value) => ({
          value,
          label: t(`practice.mode.${value}`),
          isDisabled: value !== mode && (isLocked || !cursor.availableModes.includes(value)),
        }))}
        value={mode}
        onChange={(value) => value !== mode && cursor.setMode(value)}
      />
      <UnitContent
        {...contentProps}
        navigation={navigation}
        onWordPress={isLocked ? undefined : onSpell}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  compactCard: { padding: spacing.md, gap: spacing.xs },
});
