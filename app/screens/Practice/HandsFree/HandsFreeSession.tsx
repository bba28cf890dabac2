import flag from '@iconify-icons/fluent/flag-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MicrophoneBanner } from '@/components/MicrophoneBanner';
import { Button } from '@/design-system';
import { hasPrompt } from '@/domain/practiceUnits';
import { markRecording } from '@/stores/recordings';

import { GuidedMessage } from '../GuidedMessage';
import { MediaState } from '../MediaState';
import { PauseButton } from '../PauseButton';
import { PlaybackOptions } from '../PlaybackOptions';
import { PracticeFrame } from '../PracticeFrame';
import { RecorderToolbar, Toolbar, ToolbarButton } from '../Toolbar';
import type { PracticeItem, PracticeSessionProps } from '../types';
import { UnitCard } from '../UnitCard';
import { type Attempt, useGuidedReading } from '../useGuidedReading';
import { usePracticeAudio } from '../usePracticeAudio';
import { usePracticeOptions } from '../usePracticeOptions';
import { useSequence } from '../useSequence';
import { VisibilityButton } from '../VisibilityButton';
import { HandsFreeIntro } from './HandsFreeIntro';
import { HandsFreeMarking, type Marks } from './HandsFreeMarking';
import { listHandsFreeSteps } from './handsFreeSteps';

/** Runs every card by itself: model, cue, recording, playback. The child marks them at the end. */
export function HandsFreeSession<Item extends PracticeItem>({
  title,
  items,
  stage,
  onMark,
  onActiveTime,
  onRetryMedia,
  onClose,
}: Omit<PracticeSessionProps<Item>, 'initialIndex'>): ReactNode {
  const { t } = useTranslation();
  const audio = usePracticeAudio(onActiveTime);
  const options = usePracticeOptions(stage);
  const reading = useGuidedReading(audio);
  const steps = useMemo(() => listHandsFreeSteps(items), [items]);
  /** By unit id. */
  const [attempts, setAttempts] = useState<Record<string, Attempt | undefined>>({});
  const { recorder } = audio;

  async function runStep(index: number, signal: AbortSignal) {
    const { unit, audio: clips } = steps[index]!;
    const clip = clips[options.voice];
    if (!(await reading.playModel(clip, options.rate, signal))) return false;
    const attempt = await reading.recordTurn(unit.id, clip, signal);
    if (!attempt) return false;
    setAttempts((current) => ({ ...current, [unit.id]: attempt }));
    return reading.playBack(attempt.segment, clip, signal);
  }
  const sequence = useSequence(steps.length, runStep, { status: 'ready', index: 0 });

  const getSteps = (cardId: string) =>
    steps.filter(({ itemIndex }) => items[itemIndex]?.card.id === cardId);
  const recordedItems = items.filter(
    ({ card }) => card.audio && getSteps(card.id).every(({ unit }) => attempts[unit.id]),
  );

  // Like Close, the system's back leads to the marking of what has been read.
  usePreventRemove(recordedItems.length > 0 && sequence.status !== 'finished', sequence.finish);

  async function playCard(cardId: string, signal: AbortSignal) {
    for (const { unit, audio: clips } of getSteps(cardId)) {
      if (!(await reading.playBack(attempts[unit.id]!.segment, clips[options.voice], signal)))
        return;
    }
  }

  function saveMarks(marks: Marks) {
    for (const item of recordedItems) {
      const result = marks[item.card.id];
      if (!result) continue;
      for (const { unit } of getSteps(item.card.id)) {
        void markRecording(unit.id, attempts[unit.id]!.recordingId, result);
      }
      onMark(item, result);
    }
  }

  const step = steps[sequence.index];
  const frame = { title, subtitle: t('practice.activities.handsFree'), onClose };
  if (!step) {
    return (
      <PracticeFrame {...frame}>
        <MediaState status={items[0]?.card.mediaStatus} onRetry={onRetryMedia} />
      </PracticeFrame>
    );
  }
  if (sequence.status === 'ready') {
    return (
      <PracticeFrame
        {...frame}
        footer={<Button label={t('practice.start')} icon={play} onPress={sequence.start} />}
      >
        {recorder.isDenied && <MicrophoneBanner />}
        <HandsFreeIntro />
        <PlaybackOptions options={options} />
      </PracticeFrame>
    );
  }
  if (sequence.status === 'finished') {
    const cards = recordedItems.map(({ card }) => card);
    return (
      <HandsFreeMarking
        title={title}
        cards={cards}
        playCard={playCard}
        onSave={saveMarks}
        onClose={onClose}
      />
    );
  }

  const finish = recordedItems.length > 0 ? sequence.finish : onClose;
  const isPaused = sequence.status === 'paused';
  const toolbar = (
    <Toolbar>
      <ToolbarButton label={t('practice.handsFree.finish')} icon={flag} onPress={finish} />
      <VisibilityButton options={options} hasPrompt={hasPrompt(step.unit)} />
      <PauseButton sequence={sequence} />
    </Toolbar>
  );
  return (
    <PracticeFrame
      title={title}
      subtitle={t('practice.cardCount', { number: step.itemIndex + 1, total: items.length })}
      progress={{ value: step.itemIndex + 1, total: items.length }}
      onClose={finish}
      footer={recorder.state === 'recording' ? <RecorderToolbar recorder={recorder} /> : toolbar}
    >
      <GuidedMessage audio={audio} reading={reading} isPaused={isPaused} />
      <UnitCard unit={step.unit} highlight={reading.highlight} visibility={options.visibility} />
      <PlaybackOptions options={options} />
    </PracticeFrame>
  );
}
