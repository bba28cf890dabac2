import { EMPTY_PROGRESS, putRecords } from '../childProgress';
import type { DeckRef } from '../deck';
import { findNextDeck } from '../nextLesson';
import type { LessonStage } from '../records';

const LESSON_IDS = ['1', '2', '3'];

/** Takes the decks in the order in which they were opened. The id `set` is an image set. */
function findNextId(openedDecks: [string, LessonStage][], lessonIds = LESSON_IDS) {
  const records = openedDecks.map(([id, stage], index) => {
    const deck: DeckRef = { kind: id === 'set' ? 'imageSet' : 'lesson', id };
    return { type: 'lessonProgress' as const, deck, stage, openedAt: index + 1 };
  });
  return findNextDeck(putRecords(EMPTY_PROGRESS, records), lessonIds, ['set'])?.id;
}

test('a new textbook starts at its first lesson', () => {
  expect(findNextId([])).toBe('1');
});

test('the lesson last opened is next until it reaches review', () => {
  expect(
    findNextId([
      ['3', 'preview'],
      ['2', 'preview'],
    ]),
  ).toBe('2');
});

test('the following lesson is next once the last opened one reaches review', () => {
  expect(findNextId([['2', 'review']])).toBe('3');
});

test('revisiting an old lesson skips the lessons that are already in review', () => {
  expect(
    findNextId([
      ['2', 'review'],
      ['1', 'mastered'],
    ]),
  ).toBe('3');
});

test('no lesson is next after the last one', () => {
  expect(findNextId([['3', 'review']])).toBeUndefined();
});

test('an image set opened after every lesson is next', () => {
  expect(
    findNextId([
      ['1', 'preview'],
      ['set', 'preview'],
    ]),
  ).toBe('set');
});

test('the textbook resumes once the image set reaches review', () => {
  expect(
    findNextId([
      ['2', 'preview'],
      ['set', 'review'],
    ]),
  ).toBe('2');
});

test('an image set in review stays next when there is no textbook', () => {
  expect(findNextId([['set', 'review']], [])).toBe('set');
});
