import arrowCounterclockwise from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import checkmarkCircle from '@iconify-icons/fluent/checkmark-circle-24-filled';
import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card as CardData } from '@/api/generated';
import { DiscardGuard } from '@/components/DiscardGuard';
import { MascotMessage } from '@/components/MascotMessage';
import { Button, Card, IconButton } from '@/design-system';
import type { MarkResult } from '@/domain/progress/records';
import { useAbortableTask } from '@/hooks/useAbortableTask';

import { ButtonRow } from '../ButtonRow';
import { MarkRow } from '../MarkRow';
import { MarkToggle } from '../MarkToggle';
import { PracticeFrame } from '../PracticeFrame';
import { useSaveOnExit } from '../useSaveOnExit';

/** Marks by card id. */
export type Marks = Record<string, MarkResult | undefined>;

interface HandsFreeMarkingProps {
  title: string;
  cards: CardData[];
  playCard: (cardId: string, signal: AbortSignal) => Promise<void>;
  onSave: (marks: Marks) => void;
  onClose: () => void;
}

/** Lists the cards that were read hands-free, for the child to hear again and mark. */
export function HandsFreeMarking({
  title,
  cards,
  playCard,
  onSave,
  onClose,
}: HandsFreeMarkingProps): ReactNode {
  const { t } = useTranslation();
  const task = useAbortableTask();
  const [marks, setMarks] = useState<Marks>({});
  const [playingId, setPlayingId] = useState<string | null>(null);
  const hasMarks = Object.keys(marks).length > 0;
  const saveMarks = useSaveOnExit(() => onSave(marks));

  function submit() {
    saveMarks();
    onClose();
  }

  function togglePlayback(cardId: string) {
    setPlayingId(cardId === playingId ? null : cardId);
    if (cardId === playingId) return task.abort();
    task.start(async (signal) => {
      await playCard(cardId, signal);
      if (!signal.aborted) setPlayingId(null);
    });
  }

  const checkRemaining = () =>
    setMarks(Object.fromEntries(cards.map(({ id }) => [id, marks[id] ?? 'checked'])));

  return (
    <PracticeFrame
      title={title}
      subtitle={t('practice.activities.handsFree')}
      onClose={hasMarks ? submit : onClose}
      footer={
        <ButtonRow>
          <Button
            label={t('practice.handsFree.markAll')}
            icon={checkmarkCircle}
            variant="neutral"
            onPress={checkRemaining}
          />
          <Button
            label={t('common.done')}
            icon={checkmark}
            isDisabled={!hasMarks}
            onPress={submit}
          />
        </ButtonRow>
      }
    >
      <MascotMessage
        title={t('practice.handsFree.mark')}
        message={t('practice.handsFree.markHelp')}
        pose="cheer"
      />
      <Card isFlush>
        {cards.map((card) => (
          <MarkRow
            key={card.id}
            card={card}
            leading={
              <IconButton
                icon={card.id === playingId ? pause : play}
                label={t('practice.handsFree.play', { text: card.text })}
                variant="recording"
                onPress={() => togglePlayback(card.id)}
              />
            }
          >
            <MarkToggle
              label={card.text}
              options={{
                again: { label: t('practice.again'), icon: arrowCounterclockwise },
                checked: { label: t('practice.checked'), icon: checkmark },
              }}
              value={marks[card.id]}
              onChange={(result) => setMarks({ ...marks, [card.id]: result })}
            />
          </MarkRow>
        ))}
      </Card>
      <DiscardGuard
        hasUnsavedInput={!hasMarks}
        texts={{
          title: t('practice.handsFree.leaveTitle'),
          message: t('practice.handsFree.leaveMessage'),
          confirmLabel: t('practice.handsFree.leave'),
        }}
      />
    </PracticeFrame>
  );
}
