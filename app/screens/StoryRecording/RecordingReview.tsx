import arrowCounterclockwise from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import stop from '@iconify-icons/fluent/stop-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/api/generated';
import { MascotMessage } from '@/components/MascotMessage';
import { Button, showToast, spacing } from '@/design-system';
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

import { SceneFrame } from './SceneFrame';
import { SceneStrip } from './SceneStrip';

interface RecordingReviewProps {
  story: Story;
  step: RecordedStep;
  segments: RecordingSegment[];
  onMark: (result: MarkResult) => void;
  onRestart: () => void;
}

/** Plays the segments back as one story, each with its scene, and lets the child mark it. */
export function RecordingReview({
  story,
  step,
  segments,
  onMark,
  onRestart,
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
      if (outcome === 'failed') showToast(t('stories.recording.purged'));
      if (outcome !== 'finished') break;
    }
    setPlayingIndex(null);
  }

  function markRecording(result: MarkResult): void {
    onMark(result);
    countMark();
    if (result === 'again') return onRestart();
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
      <View style={styles.marks}>
        <Button
          label={t('stories.recording.again')}
          icon={arrowCounterclockwise}
          variant="neutral"
          onPress={() => markRecording('again')}
          style={styles.button}
        />
        <Button
          label={t('stories.recording.checked')}
          icon={checkmark}
          variant="success"
          onPress={() => markRecording('checked')}
          style={styles.button}
        />
      </View>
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

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
