import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Completion } from './Completion';
import { MediaState } from './MediaState';
import { PracticeFrame } from './PracticeFrame';
import type { PracticeItem, PracticeSessionProps } from './types';
import { UnitPractice } from './UnitPractice';
import { usePracticeAudio } from './usePracticeAudio';
import { usePracticeCursor } from './usePracticeCursor';
import { usePracticeOptions } from './usePracticeOptions';

/** The one Practice screen, for lesson cards, review cards, story sentences and image cards. */
export function PracticeSession<Item extends PracticeItem>(
  props: PracticeSessionProps<Item>,
): ReactNode {
  const { title, items, stage, onActiveTime, onRetryMedia, onClose } = props;
  const { t } = useTranslation();
  const audio = usePracticeAudio(onActiveTime);
  const cursor = usePracticeCursor(props);
  const { item, itemIndex, unit } = cursor;
  const options = usePracticeOptions(stage);

  if (!item && cursor.checkedCount > 0) {
    return (
      <Completion
        title={title}
        checkedCount={cursor.checkedCount}
        onRestart={() => cursor.moveToItem(0)}
        onClose={onClose}
      />
    );
  }

  const frame = {
    title,
    onClose,
    subtitle: item && t('practice.cardCount', { number: itemIndex + 1, total: items.length }),
    progress: item && { value: itemIndex + 1, total: items.length },
  };
  if (!item || !unit?.audio) {
    return (
      <PracticeFrame {...frame}>
        <MediaState status={item?.card.mediaStatus} onRetry={onRetryMedia} />
      </PracticeFrame>
    );
  }
  return (
    <UnitPractice
      key={unit.id}
      frame={frame}
      unit={unit}
      clip={unit.audio[options.voice]}
      cardSet={item.cardSet}
      audio={audio}
      cursor={cursor}
      options={options}
    />
  );
}
