import { getDeckProgress, type ChildProgress } from './childProgress';
import type { DeckRef } from './deck';
import { hasReachedStage, type LessonProgress } from './records';

function findLastOpened(lessons: LessonProgress[]): LessonProgress | undefined {
  const openedAt = Math.max(...lessons.map((lesson) => lesson.openedAt));
  return lessons.find((lesson) => lesson.openedAt > 0 && lesson.openedAt === openedAt);
}

function isBeforeReview(lesson: LessonProgress): boolean {
  return !hasReachedStage(lesson.stage, 'review');
}

function listLessonProgress(progress: ChildProgress, kind: DeckRef['kind'], ids: string[]) {
  return ids.map((id) => getDeckProgress(progress, { kind, id }).lesson);
}

/**
 * Returns the textbook's next lesson: the one last opened until it reaches review, then the first
 * later one that has not. Returns null after the last lesson. `lessonIds` is in textbook order.
 */
export function findNextLesson(progress: ChildProgress, lessonIds: string[]): DeckRef | null {
  const lessons = listLessonProgress(progress, 'lesson', lessonIds);
  const lastOpened = findLastOpened(lessons);
  const startIndex = lastOpened ? lessons.indexOf(lastOpened) : 0;
  return lessons.slice(startIndex).find(isBeforeReview)?.deck ?? null;
}

/**
 * Returns the deck that Home continues with: the image set last opened, if it is more recent than
 * every lesson and has not reached review, and otherwise the textbook's next lesson.
 */
export function findNextDeck(
  progress: ChildProgress,
  lessonIds: string[],
  imageSetIds: string[],
): DeckRef | null {
  const lastOpened = findLastOpened([
    ...listLessonProgress(progress, 'lesson', lessonIds),
    ...listLessonProgress(progress, 'imageSet', imageSetIds),
  ]);
  if (lastOpened?.deck.kind !== 'imageSet') return findNextLesson(progress, lessonIds);
  if (isBeforeReview(lastOpened)) return lastOpened.deck;
  // Without a textbook there is no next lesson, so the set stays on Home through its later stages.
  return lessonIds.length > 0 ? findNextLesson(progress, lessonIds) : lastOpened.deck;
}
