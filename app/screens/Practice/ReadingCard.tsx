import chevronLeft from '@iconify-icons/fluent/chevron-left-24-filled';
import chevronRight from '@iconify-icons/fluent/chevron-right-24-filled';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, Card, IconButton, SegmentedControl, spacing } from '@/design-system';
import { countTokens, PRACTICE_MODES, type PracticeUnit } from '@/domain/practiceUnits';

import { UnitImage } from './UnitImage';
import { useIsShortScreen } from './useIsShortScreen';
import type { PracticeCursor } from './usePracticeCursor';

interface ReadingCardProps {
  unit: PracticeUnit;
  cursor: PracticeCursor;
  /** Disables the mode selector and the navigation, as during a recording. */
  isLocked: boolean;
}

/** The mode selector, the image between the previous and next buttons, and the text as children. */
export function ReadingCard({
  unit,
  cursor,
  isLocked,
  children,
}: PropsWithChildren<ReadingCardProps>): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const { mode, unitIndex, unitCount } = cursor;
  const imageRatio = countTokens(unit.sentences) > 5 || isShortScreen ? 0.09 : 0.13;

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
      <View style={styles.body}>
        <View style={styles.navigation}>
          <IconButton
            icon={chevronLeft}
            label={t('practice.previous')}
            variant="text"
            isDisabled={isLocked || !cursor.hasPrevious}
            onPress={() => cursor.moveBy(-1)}
          />
          <View style={styles.image}>
            <UnitImage unit={unit} size={height * imageRatio} />
            {unitCount > 1 && (
              <View>
                <Badge
                  label={t(`practice.unitCount.${mode}`, {
                    number: unitIndex + 1,
                    total: unitCount,
                  })}
                />
              </View>
            )}
          </View>
          <IconButton
            icon={chevronRight}
            label={t('practice.next')}
            variant="text"
            isDisabled={isLocked || !cursor.hasNext}
            onPress={() => cursor.moveBy(1)}
          />
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  compactCard: { padding: spacing.md, gap: spacing.sm },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  navigation: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  image: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
