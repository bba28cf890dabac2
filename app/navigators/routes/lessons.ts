import { DownloadsScreen } from '@/screens/Downloads/DownloadsScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { LessonPracticeScreen } from '@/screens/Lesson/LessonPracticeScreen';
import { LessonScreen } from '@/screens/Lesson/LessonScreen';
import { ReviewPracticeScreen } from '@/screens/Review/ReviewPracticeScreen';
import { ReviewScreen } from '@/screens/Review/ReviewScreen';
import { TextbookScreen } from '@/screens/Textbook/TextbookScreen';

export const lessonTabs = { Preview: HomeScreen, Review: ReviewScreen };

// A swipe on a waveform must not close Practice.
const practiceOptions = { gestureEnabled: false };

export const lessonScreens = {
  Textbook: TextbookScreen,
  Lesson: LessonScreen,
  LessonPractice: { screen: LessonPracticeScreen, options: practiceOptions },
  ReviewPractice: { screen: ReviewPracticeScreen, options: practiceOptions },
  Downloads: DownloadsScreen,
};
