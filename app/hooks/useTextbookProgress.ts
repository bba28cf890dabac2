import type { Lesson } from '@/api/generated';
import { getDeckProgress } from '@/domain/progress/childProgress';
import { findNextLesson } from '@/domain/progress/nextLesson';
import { useProgressStore } from '@/stores/progress/store';

/** Summarizes the child's progress through `lessons`, which are in textbook order. */
export function useTextbookProgress(lessons: Lesson[]) {
  const progress = useProgressStore((state) => state.progress);
  const getStage = ({ id }: Lesson) =>
    getDeckProgress(progress, { kind: 'lesson', id }).lesson.stage;
  return {
    getStage,
    masteredCount: lessons.filter((lesson) => getStage(lesson) === 'mastered').length,
    nextLessonId: findNextLesson(
      progress,
      lessons.map(({ id }) => id),
    )?.id,
  };
}
