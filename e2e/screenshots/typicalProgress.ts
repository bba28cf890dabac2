import {
  createCheck,
  createLessonProgress,
  createReviewItem,
  createStudiedLesson,
  getDayStart,
} from '../lessons/helpers';

const MINUTES_BY_DAYS_AGO = [9, 6, 13, 8, 11, 0, 7];

/** A child who has mastered one lesson, is reviewing the next and is halfway through the third. */
export async function createTypicalProgress(fetchLessonCards) {
  const [first, second, third] = await Promise.all(['1a', '1b', '2a'].map(fetchLessonCards));
  const sessions = MINUTES_BY_DAYS_AGO.map((minutes, daysAgo) => ({
    type: 'practiceSession',
    id: crypto.randomUUID(),
    localDate: getDayStart(-daysAgo).toLocaleDateString('en-CA', { timeZone: 'Asia/Shanghai' }),
    durationMs: minutes * 60_000,
    markCount: minutes,
  }));
  const dueCards = [first[0], first[6], second[2], second[5], first[3], second[1]];
  return [
    ...createStudiedLesson(first, 'mastered', { dayOffset: 4, passCount: 2 }),
    ...createStudiedLesson(second, 'review', { dayOffset: 1 }),
    ...dueCards.map((card, index) => createReviewItem(card, { lapses: index === 0 ? 1 : 0 })),
    ...[0, 1, 2, 4, 6].map((index) => createCheck(third[index])),
    createLessonProgress(third[0].lessonId, 'preview', getDayStart(1)),
    ...sessions,
  ];
}
