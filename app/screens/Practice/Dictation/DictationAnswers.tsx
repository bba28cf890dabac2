import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import dismiss from '@iconify-icons/fluent/dismiss-24-filled';
import speaker from '@iconify-icons/fluent/speaker-2-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card as CardData } from '@/api/generated';
import { MascotMessage } from '@/components/MascotMessage';
import { Button, Card, IconButton } from '@/design-system';
import type { MarkResult } from '@/domain/progress/records';

import { MarkRow } from '../MarkRow';
import { MarkToggle } from '../MarkToggle';
import { PracticeFrame } from '../PracticeFrame';
import { useSaveOnExit } from '../useSaveOnExit';

interface DictationAnswersProps {
  title: string;
  cards: CardData[];
  onPlay: (card: CardData) => void;
  /** Called for each word that is marked wrong when the child leaves. */
  onWrongAnswer: (card: CardData) => void;
  onClose: () => void;
}

/** The answers with their Chinese. Each word counts as right until it is marked wrong. */
export function DictationAnswers({
  title,
  cards,
  onPlay,
  onWrongAnswer,
  onClose,
}: DictationAnswersProps): ReactNode {
  const { t } = useTranslation();
  const [marks, setMarks] = useState<Record<string, MarkResult | undefined>>({});
  const wrongCards = cards.filter(({ id }) => marks[id] === 'again');
  const saveMarks = useSaveOnExit(() => wrongCards.forEach((card) => onWrongAnswer(card)));

  function submit() {
    saveMarks();
    onClose();
  }

  return (
    <PracticeFrame
      title={title}
      subtitle={t('practice.dictation.score', {
        count: cards.length - wrongCards.length,
        total: cards.length,
      })}
      onClose={submit}
      footer={<Button label={t('common.done')} icon={checkmark} onPress={submit} />}
    >
      <MascotMessage
        title={t('practice.dictation.answers')}
        message={t('practice.dictation.answersHelp')}
      />
      <Card isFlush>
        {cards.map((card) => (
          <MarkRow
            key={card.id}
            card={card}
            leading={
              <IconButton
                icon={speaker}
                label={t('practice.dictation.play', { text: card.text })}
                onPress={() => onPlay(card)}
              />
            }
          >
            <MarkToggle
              label={card.text}
              options={{
                again: { label: t('practice.dictation.wrong'), icon: dismiss },
                checked: { label: t('practice.dictation.right'), icon: checkmark },
              }}
              value={marks[card.id] ?? 'checked'}
              onChange={(result) => setMarks({ ...marks, [card.id]: result })}
            />
          </MarkRow>
        ))}
      </Card>
    </PracticeFrame>
  );
}
