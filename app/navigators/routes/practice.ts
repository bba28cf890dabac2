import { LessonActivityScreen } from '@/screens/Practice/LessonActivityScreen';

export const practiceScreens = { LessonActivity: LessonActivityScreen };
