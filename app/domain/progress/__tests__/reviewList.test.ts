import { getDayStart } from '../calendar';
import { EMPTY_PROGRESS, putRecords } from '../childProgress';
import { getDeckKey } from '../deck';
import { getDueEntries, groupByDueDay, listReviewEntries } from '../reviewList';
import { createReviewItem } from '../reviewSchedule';
import { CARDS, LESSON, NOW } from './fixtures';

const outlines = {
  [getDeckKey(LESSON)]: { deck: LESSON, title: 'Hello', lesson: null, cards: CARDS },
};

function buildReviewDays(dayOffsetByCardId: Record<string, number>) {
  const items = Object.entries(dayOffsetByCardId).map(([cardId, dayOffset]) => ({
    ...createReviewItem(LESSON, cardId, NOW),
    dueAt: getDayStart(NOW, dayOffset),
  }));
  return groupByDueDay(listReviewEntries(putRecords(EMPTY_PROGRESS, items).decks, outlines), NOW);
}

test('overdue cards come before the cards due today', () => {
  const days = buildReviewDays({ word: 0, sentence: 1, grammar: -3 });

  expect(getDueEntries(days).map(({ card }) => card.id)).toEqual(['grammar', 'word']);
});

test('cards are grouped by due day in ascending order', () => {
  const days = buildReviewDays({ word: 7, sentence: 1, grammar: 7 });

  expect(days.map((day) => [day.daysUntilDue, day.entries.length])).toEqual([
    [1, 1],
    [7, 2],
  ]);
});

test('nothing is due when the first due day is tomorrow', () => {
  expect(getDueEntries(buildReviewDays({ word: 1 }))).toEqual([]);
});

test('a retired card is not listed', () => {
  expect(buildReviewDays({ retired: 0 })).toEqual([]);
});
