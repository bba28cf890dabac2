import arrowRepeat from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import next from '@iconify-icons/fluent/next-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import memo from '@iconify-icons/fluent-emoji-flat/memo';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { Card } from '@/api/generated';
import { Button } from '@/design-system';
import { findDictationCards, getWritingDurationMs } from '@/domain/activities';
import { waitForDuration } from '@/domain/delay';
import { playClip } from '@/services/audio/playClip';

import { ActivityIntro } from '../ActivityIntro';
import { PauseButton } from '../PauseButton';
import { PlaybackErrorBanner } from '../PlaybackErrorBanner';
import { PlaybackOptions } from '../PlaybackOptions';
import { PracticeFrame } from '../PracticeFrame';
import { Toolbar, ToolbarButton } from '../Toolbar';
import type { ActivityProps } from '../types';
import { usePracticeAudio } from '../usePracticeAudio';
import { usePracticeOptions } from '../usePracticeOptions';
import { useSequence } from '../useSequence';
import { DictationAnswers } from './DictationAnswers';
import { WritingPrompt } from './WritingPrompt';

const REPEAT_GAP_MS = 1200;

/** Says each word twice and waits while the child writes it on paper, then shows the answers. */
export function Dictation({
  title,
  cardSet,
  stage,
  onMark,
  onActiveTime,
  onClose,
}: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const { modelPlayer, resolveMediaUri } = usePracticeAudio(onActiveTime);
  const options = usePracticeOptions(stage);
  const [phase, setPhase] = useState<'listen' | 'write'>('listen');
  const cards = findDictationCards(cardSet.cards);

  async function playWord({ audio }: Card, signal?: AbortSignal): Promise<boolean> {
    if (!audio) return false;
    const request = { source: resolveMediaUri(audio[options.voice].url), rate: options.rate };
    return (await playClip(modelPlayer, request, signal)) === 'finished';
  }

  async function dictateWord(index: number, signal: AbortSignal) {
    const card = cards[index]!;
    setPhase('listen');
    if (!(await playWord(card, signal))) return false;
    await waitForDuration(REPEAT_GAP_MS, signal);
    if (!(await playWord(card, signal))) return false;
    setPhase('write');
    await waitForDuration(getWritingDurationMs(card.text), signal);
    return true;
  }
  const sequence = useSequence(cards.length, dictateWord, { status: 'ready', index: 0 });

  // Nothing plays during the writing time, so no player would notice the app being left.
  const pauseIfRunning = useEffectEvent(() => sequence.status === 'running' && sequence.pause());
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && pauseIfRunning(),
    );
    return () => subscription.remove();
  }, []);

  if (sequence.status === 'ready') {
    return (
      <PracticeFrame
        title={title}
        subtitle={t('practice.activities.dictation')}
        onClose={onClose}
        footer={<Button label={t('practice.start')} icon={play} onPress={sequence.start} />}
      >
        <ActivityIntro
          image={memo}
          tint="coral"
          title={t('practice.dictation.intro')}
          message={t('practice.dictation.introHelp', { count: cards.length })}
        />
        <PlaybackOptions options={options} />
      </PracticeFrame>
    );
  }
  if (sequence.status === 'finished') {
    return (
      <DictationAnswers
        title={title}
        cards={cards}
        onPlay={(card) => void playWord(card)}
        onWrongAnswer={(card) => onMark(card, 'again')}
        onClose={onClose}
      />
    );
  }

  const wordNumber = sequence.index + 1;
  return (
    <PracticeFrame
      title={title}
      subtitle={t('practice.unitCount.word', { number: wordNumber, total: cards.length })}
      progress={{ value: wordNumber, total: cards.length }}
      onClose={onClose}
      footer={
        <Toolbar>
          <ToolbarButton
            label={t('practice.dictation.repeat')}
            icon={arrowRepeat}
            onPress={sequence.start}
          />
          <ToolbarButton
            label={t('practice.next')}
            icon={next}
            onPress={() => sequence.start(sequence.index + 1)}
          />
          <PauseButton sequence={sequence} />
        </Toolbar>
      }
    >
      <PlaybackErrorBanner source={modelPlayer} />
      <WritingPrompt
        phase={sequence.status === 'paused' ? 'paused' : phase}
        writingDurationMs={getWritingDurationMs(cards[sequence.index]?.text ?? '')}
      />
    </PracticeFrame>
  );
}
