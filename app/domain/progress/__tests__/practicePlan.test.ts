import { createDeckProgress } from '../childProgress';
import { planPractice } from '../practicePlan';
import { CARDS, createConsolidateStageDeck, LESSON, markCards } from './fixtures';

test('practice resumes at the first unchecked card', () => {
  const deck = markCards(createDeckProgress(LESSON), CARDS.slice(0, 2));

  expect(planPractice(deck, CARDS).initialIndex).toBe(2);
});

test('the consolidate stage practises only its own cards', () => {
  expect(planPractice(createConsolidateStageDeck(), CARDS, 'grammar')).toEqual({
    cardIds: ['word', 'key-sentence', 'grammar'],
    initialIndex: 2,
    stage: 'consolidate',
  });
});

test('another card of a lesson in consolidate is practised with its words visible', () => {
  expect(planPractice(createConsolidateStageDeck(), CARDS, 'sentence')).toMatchObject({
    initialIndex: 1,
    stage: 'review',
  });
});
