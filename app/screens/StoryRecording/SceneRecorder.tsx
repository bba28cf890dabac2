import arrowCounterclockwise from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import arrowLeft from '@iconify-icons/fluent/arrow-left-24-filled';
import arrowRight from '@iconify-icons/fluent/arrow-right-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Story } from '@/api/generated';
import { MascotMessage } from '@/components/MascotMessage';
import { MicrophoneBanner } from '@/components/MicrophoneBanner';
import type { RecordingSegment } from '@/domain/recording';
import type { RecordedStep } from '@/domain/stories/steps';

import { RecorderToolbar, Toolbar, ToolbarButton, ToolbarMainButton } from '../Practice/Toolbar';
import { useIsShortScreen } from '../Practice/useIsShortScreen';
import { RecitationHint } from './RecitationHint';
import { SceneFrame } from './SceneFrame';
import { SceneStrip } from './SceneStrip';
import { useSceneRecorder } from './useSceneRecorder';

const POSES = {
  resumed: 'cheer',
  listening: 'listening',
  nothingHeard: 'puzzled',
  recorded: 'cheer',
} as const;

interface SceneRecorderProps {
  story: Story;
  step: RecordedStep;
  /** One for each scene that is recorded so far. */
  segments: readonly RecordingSegment[];
  onSegmentsChange: (segments: RecordingSegment[]) => void;
  onFinish: () => void;
  onOpenLastRecording?: () => void;
}

export function SceneRecorder({
  story,
  step,
  segments,
  onSegmentsChange,
  onFinish,
  onOpenLastRecording,
}: SceneRecorderProps): ReactNode {
  const { t } = useTranslation();
  const { recorder, sceneIndex, notice, recordScene, moveBy } = useSceneRecorder(
    segments,
    onSegmentsChange,
  );
  const isShortScreen = useIsShortScreen();
  const isRecording = recorder.state !== 'idle';
  const isSceneRecorded = segments.length > sceneIndex;
  const isLastScene = sceneIndex === story.scenes.length - 1;
  const record = () => void recordScene();

  function getPhase(): keyof typeof POSES | null {
    if (isRecording) return 'listening';
    return notice ?? (isSceneRecorded ? 'recorded' : null);
  }

  function renderMessage(): ReactNode {
    if (recorder.isDenied) return <MicrophoneBanner />;
    const phase = getPhase();
    const messageKey = phase ?? (`${step}.prompt` as const);
    return (
      <MascotMessage
        pose={phase ? POSES[phase] : 'idle'}
        title={t(`stories.recording.${messageKey}`)}
        message={t(`stories.recording.${messageKey}Help`)}
        canSpeak={!isRecording}
      />
    );
  }

  function renderToolbar(): ReactNode {
    if (isRecording) return <RecorderToolbar recorder={recorder} />;
    const previousButton = (
      <ToolbarButton
        label={t('stories.recording.previousScene')}
        icon={arrowLeft}
        isDisabled={sceneIndex === 0}
        onPress={() => moveBy(-1)}
      />
    );
    if (!isSceneRecorded) {
      return (
        <Toolbar>
          {sceneIndex === 0 && onOpenLastRecording ? (
            <ToolbarButton
              label={t('stories.recording.lastRecording')}
              icon={play}
              onPress={onOpenLastRecording}
            />
          ) : (
            previousButton
          )}
          <ToolbarMainButton label={t('practice.myTurnToTell')} icon={mic} onPress={record} />
        </Toolbar>
      );
    }
    return (
      <Toolbar>
        {previousButton}
        <ToolbarButton
          label={t('stories.recording.recordAgain')}
          icon={arrowCounterclockwise}
          onPress={record}
        />
        <ToolbarMainButton
          label={t(isLastScene ? 'stories.recording.finish' : 'stories.recording.nextScene')}
          icon={isLastScene ? checkmark : arrowRight}
          onPress={isLastScene ? onFinish : () => moveBy(1)}
        />
      </Toolbar>
    );
  }

  // A revealed text fills a short screen, and must not push a problem out of view.
  const isHintFirst = isShortScreen && notice !== 'nothingHeard' && !recorder.isDenied;
  const hint = step === 'recite' && (
    <RecitationHint key={sceneIndex} sentences={story.scenes[sceneIndex]?.sentences ?? []} />
  );

  return (
    <SceneFrame story={story} step={step} sceneIndex={sceneIndex} footer={renderToolbar()}>
      {isHintFirst && hint}
      {renderMessage()}
      {!isHintFirst && hint}
      <SceneStrip scenes={story.scenes} currentIndex={sceneIndex} recordedCount={segments.length} />
    </SceneFrame>
  );
}
