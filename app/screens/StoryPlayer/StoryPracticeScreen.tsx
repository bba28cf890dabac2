import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { createStoryCardSet } from '@/domain/stories/media';
import { useProgressActions } from '@/hooks/useProgress';
import { useStory } from '@/hooks/useStory';

import { HandsFreeSession } from '../Practice/HandsFree/HandsFreeSession';
import { PracticeSession } from '../Practice/PracticeSession';
import { StoryPlaceholder } from './StoryPlaceholder';

/** Practice takes its defaults from a lesson stage: slow sentences, or whole scenes with text. */
const PRACTICE_STAGES = { sentence: 'preview', scene: 'mastered' } as const;

type StoryPracticeProps = StaticScreenProps<{
  storyId: string;
  unit: 'sentence' | 'scene';
  isHandsFree?: boolean;
}>;

/** Steps 2 and 4: the story in Practice, sentence by sentence or scene by scene. */
export function StoryPracticeScreen({ route }: StoryPracticeProps): ReactNode {
  const { storyId, unit, isHandsFree } = route.params;
  const navigation = useNavigation();
  const { countMark, addPracticeTime } = useProgressActions();
  const { story, error, retry } = useStory(storyId);
  const items = useMemo(() => {
    const cardSet = story && createStoryCardSet(story, unit);
    return cardSet?.cards.map((card) => ({ card, cardSet })) ?? [];
  }, [story, unit]);

  if (!story) return <StoryPlaceholder error={error} onRetry={retry} />;
  const Session = isHandsFree ? HandsFreeSession : PracticeSession;
  return (
    <Session
      title={story.title}
      items={items}
      stage={PRACTICE_STAGES[unit]}
      onMark={countMark}
      onActiveTime={addPracticeTime}
      onRetryMedia={retry}
      onClose={navigation.goBack}
    />
  );
}
