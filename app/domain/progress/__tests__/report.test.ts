import { formatLocalDate, getDayStart } from '../calendar';
import { EMPTY_PROGRESS, listDeckRecords, putRecords } from '../childProgress';
import { getDeckKey } from '../deck';
import type { PracticeSession, ProgressRecord } from '../records';
import { buildProgressReport } from '../report';
import { CARDS, createReviewStageDeck, LESSON, markCards, NOW } from './fixtures';

function createSession(daysAgo: number, fields: Partial<PracticeSession> = {}): PracticeSession {
  const localDate = formatLocalDate(getDayStart(NOW, -daysAgo));
  return {
    type: 'practiceSession',
    id: localDate,
    localDate,
    durationMs: 1000,
    markCount: 1,
    ...fields,
  };
}

function buildReport(records: ProgressRecord[]) {
  const outline = { deck: LESSON, title: 'Hello', lesson: null, cards: CARDS };
  const outlines = { [getDeckKey(LESSON)]: outline };
  return buildProgressReport(putRecords(EMPTY_PROGRESS, records), outlines, NOW);
}

test.each([
  { daysAgo: [], streakDays: 0 },
  { daysAgo: [0, 1, 2], streakDays: 3 },
  { daysAgo: [1, 2], streakDays: 2 },
  { daysAgo: [0, 2, 3], streakDays: 1 },
  { daysAgo: [2, 3], streakDays: 0 },
])('marks $daysAgo days ago give a streak of $streakDays', ({ daysAgo, streakDays }) => {
  expect(buildReport(daysAgo.map((days) => createSession(days))).streakDays).toBe(streakDays);
});

test('listening without a marked recording does not extend the streak', () => {
  expect(buildReport([createSession(0, { markCount: 0 })]).streakDays).toBe(0);
});

test('the sessions of one day are summed', () => {
  const { days } = buildReport([createSession(0), createSession(0, { id: 'second-device' })]);

  expect(days.at(-1)).toEqual({ localDate: formatLocalDate(NOW), durationMs: 2000 });
});

test('checked cards, words and lessons are counted', () => {
  expect(buildReport(listDeckRecords(createReviewStageDeck()))).toMatchObject({
    checkedCardCount: 4,
    learnedWordCount: 1,
    lessonCountByStage: { review: 1, mastered: 0 },
  });
});

test('lapsed cards are listed with the most lapses first', () => {
  const lapsedCards = [...CARDS.slice(2), ...CARDS.slice(3)];
  const deck = markCards(createReviewStageDeck(), lapsedCards, { result: 'again' });

  const { lapsedEntries } = buildReport(listDeckRecords(deck));

  expect(lapsedEntries.map(({ card }) => card.id)).toEqual(['grammar', 'key-sentence']);
});
