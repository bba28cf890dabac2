import play from '@iconify-icons/fluent/play-24-filled';
import stop from '@iconify-icons/fluent/stop-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Story } from '@/api/generated';
import { MascotMessage } from '@/components/MascotMessage';
import { Button, showToast } from '@/design-system';
import type { MarkResult } from '@/domain/progress/records';
import type { RecordingSegment } from '@/domain/recording';
import type { RecordedStep } from '@/domain/stories/steps';
import { playHaptic } from '@/hooks/haptics';
import { useAbortableTask } from '@/hooks/useAbortableTask';
import { useAudioPlayer } from '@/hooks/useAudioPlayer';
import { useProgressActions } from '@/hooks/useProgress';
import { useServices } from '@/services';
import { playClip } from '@/services/audio/playClip';
import { markStoryRecited } from '@/stores/recitedStories';

import { MarkButtons } from '../Practice/MarkButtons';
import { SceneFrame } from './SceneFrame';
import { SceneStrip } from './SceneStrip';

interface RecordingReviewProps {
  story: Story;
  step: RecordedStep;
  segments: RecordingSegment[];
  /** Null for an earlier recording that has its mark already. */
  onMark: ((result: MarkResult) => void) | null;
  /** Returns to the first scene. */
  onBack: () => void;
}

/** Plays the segments back as one story, each with its scene, and lets the child mark it. */
export function RecordingReview({
  story,
  step,
  segments,
  onMark,
  onBack,
}: RecordingReviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordingFiles } = useServices();
  const { countMark } = useProgressActions();
  const player = useAudioPlayer();
  const playback = useAbortableTask();
  const [playingIndex, setPlayingIndex] = useState<number | null>(null);
  const isPlaying = playingIndex !== null;

  async function playSegments(signal: AbortSignal): Promise<void> {
    for (const [index, { fileName }] of segments.entries()) {
      setPlayingIndex(index);
      const source = recordingFiles.getUri(fileName);
      const outcome = source === null ? 'failed' : await playClip(player, { source }, signal);
      if (outcome === 'failed') showToast(t('practice.recordingPurged'));
      if (outcome !== 'finished') break;
    }
    setPlayingIndex(null);
  }

  function markRecording(result: MarkResult): void {
    onMark?.(result);
    countMark();
    if (result === 'again') return onBack();
    if (step === 'recite') markStoryRecited(story.id);
    playHaptic('success');
    navigation.goBack();
  }

  const footer = (
    <>
      <Button
        label={t(isPlaying ? 'stories.recording.stop' : 'stories.recording.play')}
        icon={isPlaying ? stop : play}
        variant="recording"
        onPress={() => (isPlaying ? playback.abort() : playback.start(playSegments))}
      />
      <MarkButtons onMark={onMark && markRecording} onBack={onBack} />
    </>
  );

  return (
    <SceneFrame
      story={story}
      step={step}
      sceneIndex={playingIndex ?? story.scenes.length - 1}
      footer={footer}
    >
      <MascotMessage
        pose={isPlaying ? 'listening' : 'cheer'}
        title={t('stories.recording.result')}
        message={t('stories.recording.resultHelp')}
      />
      <SceneStrip
        scenes={story.scenes}
        currentIndex={playingIndex}
        recordedCount={segments.length}
      />
    </SceneFrame>
  );
}
