import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { Card, ListRow, Sheet, Tile } from '@/design-system';
import { selectCurrentLesson } from '@/stores/progress/actions';

import { formatUnitLabel, groupByUnit } from './units';

interface UnitSheetProps {
  lessons: Lesson[];
  isOpen: boolean;
  onClose: () => void;
  onHidden: () => void;
}

/** Asks which unit the class is on, and makes its first lesson the next one. */
export function UnitSheet({ lessons, ...sheetProps }: UnitSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('lessons.textbook.unitQuestion')}>
      <Card isFlush>
        {groupByUnit(lessons).map(({ firstLesson }) => (
          <ListRow
            key={firstLesson.id}
            title={formatUnitLabel(firstLesson, i18n.language)}
            subtitle={firstLesson.unitTitle}
            leading={
              <Tile>
                <MediaImage url={firstLesson.imageUrl} size={36} />
              </Tile>
            }
            trailing={false}
            onPress={() => {
              selectCurrentLesson(firstLesson.id);
              sheetProps.onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
