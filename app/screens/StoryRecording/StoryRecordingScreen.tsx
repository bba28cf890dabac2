import type { StaticScreenProps } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';

import type { Recording } from '@/domain/recording';
import type { RecordedStep } from '@/domain/stories/steps';
import { useRecordings } from '@/hooks/useRecordings';
import { useStory } from '@/hooks/useStory';

import { StoryPlaceholder } from '../StoryPlayer/StoryPlaceholder';
import { RecordingReview } from './RecordingReview';
import { SceneRecorder } from './SceneRecorder';

type StoryRecordingProps = StaticScreenProps<{ storyId: string; step: RecordedStep }>;

/** Steps 5 and 6. Each scene is one segment, so the 60 s limit never cuts a story short. */
export function StoryRecordingScreen({ route }: StoryRecordingProps): ReactNode {
  const { storyId, step } = route.params;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { story, error, retry } = useStory(storyId);
  const { recordings, add, mark } = useRecordings(`${storyId}.${step}`);
  const [reviewedRecording, setReviewedRecording] = useState<Recording | null>(null);
  const [lastRecording] = recordings;

  if (!story) return <StoryPlaceholder error={error} onRetry={retry} />;
  if (reviewedRecording) {
    return (
      <RecordingReview
        story={story}
        step={step}
        segments={reviewedRecording.segments}
        onMark={(result) => mark(reviewedRecording.id, result)}
        onRestart={() => setReviewedRecording(null)}
      />
    );
  }
  return (
    <SceneRecorder
      story={story}
      step={step}
      onFinish={(segments) => setReviewedRecording(add(segments))}
      onOpenLastRecording={lastRecording && (() => setReviewedRecording(lastRecording))}
    />
  );
}
