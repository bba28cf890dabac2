import { useState, type ReactNode } from 'react';

import type { Story } from '@/api/generated';
import type { MarkResult } from '@/domain/progress/records';
import type { Recording, RecordingSegment } from '@/domain/recording';
import type { RecordedStep } from '@/domain/stories/steps';
import { createRecording, type TargetRecordings } from '@/hooks/useRecordings';

import { RecordingReview } from './RecordingReview';
import { SceneRecorder } from './SceneRecorder';

interface StoryAttemptProps {
  story: Story;
  step: RecordedStep;
  target: TargetRecordings;
}

/**
 * Records an attempt scene by scene, then has it marked. It is saved after each scene, and an
 * attempt without a mark is resumed, so neither leaving nor a kill loses a finished scene.
 */
export function StoryAttempt({ story, step, target }: StoryAttemptProps): ReactNode {
  const [lastRecording] = target.recordings;
  const [attempt, setAttempt] = useState(lastRecording?.result === null ? lastRecording : null);
  const segments = attempt?.segments ?? [];
  const [reviewedRecording, setReviewedRecording] = useState<Recording | null>(
    segments.length >= story.scenes.length ? attempt : null,
  );

  function saveSegments(nextSegments: RecordingSegment[]): void {
    const recording = attempt
      ? { ...attempt, segments: nextSegments }
      : createRecording(nextSegments);
    target.save(recording);
    setAttempt(recording);
  }

  function markAttempt(result: MarkResult): void {
    if (attempt) target.mark(attempt.id, result);
    setAttempt(null);
  }

  if (reviewedRecording) {
    return (
      <RecordingReview
        story={story}
        step={step}
        segments={reviewedRecording.segments}
        onMark={reviewedRecording.result ? null : markAttempt}
        onBack={() => setReviewedRecording(null)}
      />
    );
  }
  return (
    <SceneRecorder
      story={story}
      step={step}
      segments={segments}
      onSegmentsChange={saveSegments}
      onFinish={() => setReviewedRecording(attempt)}
      onOpenLastRecording={lastRecording && (() => setReviewedRecording(lastRecording))}
    />
  );
}
