import arrowCounterclockwise from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import arrowRight from '@iconify-icons/fluent/arrow-right-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Story } from '@/api/generated';
import { DiscardGuard } from '@/components/DiscardGuard';
import { MascotMessage } from '@/components/MascotMessage';
import { MicrophoneBanner } from '@/components/MicrophoneBanner';
import type { RecordingSegment } from '@/domain/recording';
import type { RecordedStep } from '@/domain/stories/steps';

import { RecorderToolbar, Toolbar, ToolbarButton, ToolbarMainButton } from '../Practice/Toolbar';
import { useIsShortScreen } from '../Practice/useIsShortScreen';
import { RecitationHint } from './RecitationHint';
import { SceneFrame } from './SceneFrame';
import { SceneStrip } from './SceneStrip';
import { useSceneSegments } from './useSceneSegments';

const POSES = { listening: 'listening', nothingHeard: 'puzzled', recorded: 'cheer' } as const;

interface SceneRecorderProps {
  story: Story;
  step: RecordedStep;
  onFinish: (segments: RecordingSegment[]) => void;
  onOpenLastRecording?: () => void;
}

export function SceneRecorder({
  story,
  step,
  onFinish,
  onOpenLastRecording,
}: SceneRecorderProps): ReactNode {
  const { t } = useTranslation();
  const { recorder, segments, wasSilent, recordScene, keepSegments } = useSceneSegments();
  const isShortScreen = useIsShortScreen();
  const [sceneIndex, setSceneIndex] = useState(0);
  const isRecording = recorder.state !== 'idle';
  const isSceneRecorded = segments.length > sceneIndex;
  const isLastScene = sceneIndex === story.scenes.length - 1;
  const record = () => void recordScene(sceneIndex);

  function renderMessage(): ReactNode {
    if (recorder.isDenied) return <MicrophoneBanner />;
    if (!isRecording && !wasSilent && !isSceneRecorded) {
      return (
        <MascotMessage
          title={t(`stories.recording.${step}.prompt`)}
          message={t(`stories.recording.${step}.promptHelp`)}
        />
      );
    }
    const outcome = wasSilent ? 'nothingHeard' : 'recorded';
    const phase = isRecording ? 'listening' : outcome;
    return (
      <MascotMessage
        pose={POSES[phase]}
        title={t(`stories.recording.${phase}`)}
        message={t(`stories.recording.${phase}Help`)}
        canSpeak={!isRecording}
      />
    );
  }

  function renderToolbar(): ReactNode {
    if (isRecording) return <RecorderToolbar recorder={recorder} />;
    if (!isSceneRecorded) {
      return (
        <Toolbar>
          <ToolbarButton
            label={t('stories.recording.lastRecording')}
            icon={play}
            isDisabled={!onOpenLastRecording || segments.length > 0}
            onPress={() => onOpenLastRecording?.()}
          />
          <ToolbarMainButton label={t('practice.myTurn')} icon={mic} onPress={record} />
        </Toolbar>
      );
    }
    return (
      <Toolbar>
        <ToolbarButton
          label={t('stories.recording.recordAgain')}
          icon={arrowCounterclockwise}
          onPress={record}
        />
        <ToolbarMainButton
          label={t(isLastScene ? 'stories.recording.finish' : 'stories.recording.nextScene')}
          icon={isLastScene ? checkmark : arrowRight}
          onPress={() => (isLastScene ? onFinish(keepSegments()) : setSceneIndex(sceneIndex + 1))}
        />
      </Toolbar>
    );
  }

  const hint = step === 'recite' && (
    <RecitationHint key={sceneIndex} sentences={story.scenes[sceneIndex]?.sentences ?? []} />
  );

  return (
    <SceneFrame story={story} step={step} sceneIndex={sceneIndex} footer={renderToolbar()}>
      {isShortScreen && hint}
      {renderMessage()}
      {!isShortScreen && hint}
      <SceneStrip scenes={story.scenes} currentIndex={sceneIndex} recordedCount={segments.length} />
      <DiscardGuard
        hasUnsavedInput={isRecording || segments.length > 0}
        texts={{
          title: t('stories.recording.discardTitle'),
          message: t('stories.recording.discardMessage'),
          confirmLabel: t('stories.recording.discard'),
        }}
      />
    </SceneFrame>
  );
}
