import { BedtimeScreen } from '@/screens/Bedtime/BedtimeScreen';
import { StoriesScreen } from '@/screens/Stories/StoriesScreen';
import { StoryBookScreen } from '@/screens/Stories/StoryBookScreen';
import { StoryCollectionScreen } from '@/screens/Stories/StoryCollectionScreen';
import { StorySearchScreen } from '@/screens/Stories/StorySearchScreen';
import { StoryPlayerScreen } from '@/screens/StoryPlayer/StoryPlayerScreen';
import { StoryPracticeScreen } from '@/screens/StoryPlayer/StoryPracticeScreen';
import { StoryRecordingScreen } from '@/screens/StoryRecording/StoryRecordingScreen';

export const storyTabs = { Stories: StoriesScreen };

export const storyScreens = {
  StoryCollection: StoryCollectionScreen,
  StoryBook: StoryBookScreen,
  StorySearch: StorySearchScreen,
  StoryPlayer: StoryPlayerScreen,
  StoryPractice: StoryPracticeScreen,
  StoryRecording: { screen: StoryRecordingScreen, options: { gestureEnabled: false } },
  Bedtime: { screen: BedtimeScreen, options: { animation: 'slide_from_bottom' } },
} as const;
