import lightbulb from '@iconify-icons/fluent/lightbulb-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Clip, Token } from '@/api/generated';
import { MascotMessage } from '@/components/MascotMessage';
import { MicrophoneBanner } from '@/components/MicrophoneBanner';
import { Banner } from '@/design-system';
import { hasPrompt, type PracticeUnit } from '@/domain/practiceUnits';
import { limitVisibility } from '@/domain/textVisibility';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useWordHighlight } from '@/hooks/useWordHighlight';

import { PlaybackErrorBanner } from './PlaybackErrorBanner';
import { PlaybackOptions } from './PlaybackOptions';
import { PracticeFrame, type PracticeFrameProps } from './PracticeFrame';
import { PracticeSteps } from './PracticeSteps';
import { ReadingCard } from './ReadingCard';
import { RecorderToolbar, Toolbar, ToolbarButton, ToolbarMainButton } from './Toolbar';
import { useIsShortScreen } from './useIsShortScreen';
import type { PracticeAudio } from './usePracticeAudio';
import type { PracticeCursor } from './usePracticeCursor';
import type { PracticeOptions } from './usePracticeOptions';
import { VisibilityButton } from './VisibilityButton';

interface ListenViewProps {
  frame: PracticeFrameProps;
  unit: PracticeUnit;
  clip: Clip;
  audio: PracticeAudio;
  cursor: PracticeCursor;
  options: PracticeOptions;
  hasListened: boolean;
  onTogglePlayback: () => void;
  onRecord: () => void;
  onSpell: (token: Token) => void;
}

/** The Listen and Speak steps of one unit. */
export function ListenView({
  frame,
  unit,
  clip,
  audio: { modelPlayer, recorder },
  cursor,
  options,
  hasListened,
  onTogglePlayback,
  onRecord,
  onSpell,
}: ListenViewProps): ReactNode {
  const { t } = useTranslation();
  const highlight = useWordHighlight(modelPlayer, clip.timings);
  const isPlaying = usePlaybackStatus(modelPlayer, (status) => status.isPlaying);
  const isLoading = usePlaybackStatus(
    modelPlayer,
    (status) => status.isPlaying && status.durationMs === 0,
  );
  const isRecording = recorder.state === 'recording';
  const isLocked = recorder.state !== 'idle';
  // On a short screen the page scrolls, so the options are pinned unless the banner needs the space.
  const isShortScreen = useIsShortScreen();
  const areOptionsPinned = isShortScreen && !recorder.isDenied;
  const explanation = unit.isTemporary ? null : cursor.item?.card.explanation;

  const visibility = limitVisibility(options.visibility, hasPrompt(unit));

  function getInstruction() {
    if (isRecording) return 'recording';
    if (visibility !== 'full') return 'recite';
    return hasListened ? 'speak' : 'listen';
  }
  const instruction = getInstruction();

  const toolbar = (
    <Toolbar>
      <ToolbarButton
        label={t(isPlaying ? 'practice.pause' : 'practice.listen')}
        icon={isPlaying ? pause : play}
        isLoading={isLoading}
        isDisabled={isLocked}
        onPress={onTogglePlayback}
      />
      <VisibilityButton options={options} hasPrompt={hasPrompt(unit)} />
      <ToolbarMainButton
        label={t('practice.myTurn')}
        icon={mic}
        isDisabled={isLocked}
        onPress={onRecord}
      />
    </Toolbar>
  );

  return (
    <PracticeFrame
      {...frame}
      footer={
        <>
          {areOptionsPinned && <PlaybackOptions options={options} />}
          {isRecording ? <RecorderToolbar recorder={recorder} /> : toolbar}
        </>
      }
    >
      {recorder.isDenied ? (
        <MicrophoneBanner isCompact={isShortScreen} />
      ) : (
        <PracticeSteps step={instruction === 'listen' ? 'listen' : 'speak'} />
      )}
      <PlaybackErrorBanner source={modelPlayer} />
      <ReadingCard
        unit={unit}
        cursor={cursor}
        highlight={highlight}
        visibility={visibility}
        isLocked={isLocked}
        onSpell={onSpell}
      />
      {explanation && visibility === 'full' ? (
        <Banner icon={lightbulb} tint="blue" message={explanation} />
      ) : null}
      {!areOptionsPinned && <PlaybackOptions options={options} />}
      <MascotMessage
        title={t(`practice.instructions.${instruction}`)}
        message={t(`practice.instructions.${instruction}Help`)}
        pose={isRecording ? 'listening' : 'idle'}
        canSpeak={!isLocked}
      />
    </PracticeFrame>
  );
}
