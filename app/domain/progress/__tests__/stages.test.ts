import fc from 'fast-check';

import { getDayStart } from '../calendar';
import { createDeckProgress, putDeckRecord } from '../childProgress';
import { hasReachedStage } from '../records';
import { advanceStage, getConsolidateCards, openDeck } from '../stages';
import {
  CARDS,
  createCardOutline,
  createConsolidateStageDeck,
  createReviewStageDeck,
  LESSON,
  markCards,
  NOW,
} from './fixtures';

const newDeck = createDeckProgress(LESSON);
const openedDeck = putDeckRecord(newDeck, openDeck(newDeck, NOW));

test('opening a lesson moves it to preview', () => {
  expect(openedDeck.lesson).toMatchObject({ stage: 'preview', openedAt: NOW });
});

test('opening a lesson keeps a later stage', () => {
  expect(openDeck(createReviewStageDeck(), NOW)).toMatchObject({ stage: 'review' });
});

test('a lesson stays in preview while a card is unchecked', () => {
  expect(markCards(openedDeck, CARDS.slice(1)).lesson.stage).toBe('preview');
});

test('marking again does not check a card', () => {
  expect(markCards(openedDeck, CARDS, { result: 'again' }).checks.preview).toEqual({});
});

test('checking every card moves the lesson to review with every card due tomorrow', () => {
  const { lesson, reviewItems } = markCards(openedDeck, CARDS);

  expect(lesson.stage).toBe('review');
  expect(Object.values(reviewItems).map((item) => item.dueAt)).toEqual(
    CARDS.map(() => getDayStart(NOW, 1)),
  );
});

test('two passes of every review item move the lesson to consolidate', () => {
  expect(createConsolidateStageDeck().lesson.stage).toBe('consolidate');
});

test('two passes on the same day count as one', () => {
  const deck = markCards(createReviewStageDeck(), [...CARDS, ...CARDS], { dayOffset: 1 });

  expect(deck.lesson.stage).toBe('review');
});

test('checking the consolidate cards from memory masters the lesson', () => {
  const deck = markCards(createConsolidateStageDeck(), getConsolidateCards(CARDS), {
    isFromMemory: true,
  });

  expect(deck.lesson.stage).toBe('mastered');
});

test('checks with the words visible do not master the lesson', () => {
  expect(markCards(createConsolidateStageDeck(), CARDS).lesson.stage).toBe('consolidate');
});

test('the consolidate cards are the word, key-sentence and grammar cards', () => {
  expect(getConsolidateCards(CARDS).map(({ id }) => id)).toEqual([
    'word',
    'key-sentence',
    'grammar',
  ]);
});

test('a deck of plain sentences consolidates all of its cards', () => {
  const cards = [createCardOutline('first'), createCardOutline('second')];

  expect(getConsolidateCards(cards)).toEqual(cards);
});

test('retiring the only unchecked card moves the lesson to review', () => {
  const currentCards = CARDS.slice(1);

  const records = advanceStage(markCards(openedDeck, currentCards), currentCards, NOW);

  expect(records).toContainEqual(expect.objectContaining({ stage: 'review' }));
});

test('a card added to a lesson in review gets a review item', () => {
  const records = advanceStage(createReviewStageDeck(), [...CARDS, createCardOutline('new')], NOW);

  expect(records).toEqual([expect.objectContaining({ type: 'reviewItem', cardId: 'new' })]);
});

test('a deck without cards does not advance', () => {
  expect(advanceStage(openedDeck, [], NOW)).toEqual([]);
});

test('no sequence of marks removes a check or lowers the stage', () => {
  const markArbitrary = fc.record({
    card: fc.constantFrom(...CARDS),
    result: fc.constantFrom('checked' as const, 'again' as const),
    isFromMemory: fc.boolean(),
    dayOffset: fc.nat(40),
  });
  const property = fc.property(fc.array(markArbitrary, { maxLength: 80, size: 'max' }), (marks) => {
    marks.reduce((before, { card, ...mark }) => {
      const after = markCards(before, [card], mark);
      expect(after.checks).toMatchObject(before.checks);
      expect(hasReachedStage(after.lesson.stage, before.lesson.stage)).toBe(true);
      return after;
    }, openedDeck);
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});
