import type { StaticScreenProps } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import type { RecordedStep } from '@/domain/stories/steps';
import { useRecordings } from '@/hooks/useRecordings';
import { useStory } from '@/hooks/useStory';

import { StoryPlaceholder } from '../StoryPlayer/StoryPlaceholder';
import { StoryAttempt } from './StoryAttempt';

type StoryRecordingProps = StaticScreenProps<{ storyId: string; step: RecordedStep }>;

/** Steps 5 and 6. Each scene is one segment, so the 60 s limit never cuts a story short. */
export function StoryRecordingScreen({ route }: StoryRecordingProps): ReactNode {
  const { storyId, step } = route.params;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { story, error, retry } = useStory(storyId);
  const target = useRecordings(`${storyId}.${step}`);

  if (!story || !target.isLoaded) return <StoryPlaceholder error={error} onRetry={retry} />;
  return <StoryAttempt story={story} step={step} target={target} />;
}
