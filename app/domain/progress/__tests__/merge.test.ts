import fc from 'fast-check';

import { mergeRecords } from '../merge';
import { LESSON_STAGES, type ProgressRecord } from '../records';
import { createReviewItem, scheduleReview } from '../reviewSchedule';
import { LESSON, NOW } from './fixtures';

// A narrow range makes ties frequent.
const smallInteger = fc.nat(3);
const deck = fc.constant(LESSON);
const id = fc.constant('id');

const recordArbitraries: Record<ProgressRecord['type'], fc.Arbitrary<ProgressRecord>> = {
  cardCheck: fc.record({
    type: fc.constant('cardCheck'),
    deck,
    cardId: id,
    stage: fc.constant('preview'),
    checkedAt: smallInteger,
  }),
  lessonProgress: fc.record({
    type: fc.constant('lessonProgress'),
    deck,
    stage: fc.constantFrom(...LESSON_STAGES),
    openedAt: smallInteger,
  }),
  reviewItem: fc.record({
    type: fc.constant('reviewItem'),
    deck,
    cardId: id,
    intervalDays: smallInteger,
    dueAt: smallInteger,
    lapses: smallInteger,
    passCount: smallInteger,
    reviewedAt: fc.option(smallInteger),
  }),
  storyProgress: fc.record({
    type: fc.constant('storyProgress'),
    storyId: id,
    step: smallInteger,
    lastPositionMs: smallInteger,
    updatedAt: smallInteger,
  }),
  practiceSession: fc.record({
    type: fc.constant('practiceSession'),
    id,
    localDate: fc.constant('2027-01-11'),
    durationMs: smallInteger,
    markCount: smallInteger,
  }),
};

describe.each(Object.entries(recordArbitraries))('the merge of %s records', (_type, record) => {
  const options = { seed: 1, numRuns: 200 };

  test('is commutative', () => {
    const property = fc.property(record, record, (a, b) => {
      expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
    });
    fc.assert(property, options);
  });

  test('is associative', () => {
    const property = fc.property(record, record, record, (a, b, c) => {
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
    });
    fc.assert(property, options);
  });

  test('is idempotent', () => {
    const property = fc.property(record, (a) => {
      expect(mergeRecords(a, a)).toEqual(a);
    });
    fc.assert(property, options);
  });
});

test('a newly created review item does not replace a reviewed one', () => {
  const createdItem = createReviewItem(LESSON, 'card', NOW);
  const reviewedItem = scheduleReview(createdItem, 'checked', createdItem.dueAt);

  const recreatedItem = createReviewItem(LESSON, 'card', reviewedItem.dueAt);

  expect(mergeRecords(reviewedItem, recreatedItem)).toEqual(reviewedItem);
});
