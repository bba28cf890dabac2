import fc from 'fast-check';

import { CARDS } from '../../../testing/fixtures/practice';
import { findDialogues, getNextPosition, type PlaylistPosition } from '../activities';

describe('findDialogues', () => {
  it('finds a passage with two speakers', () => {
    expect(findDialogues(Object.values(CARDS))).toMatchObject([
      { speakers: [{ name: 'Lele' }, { name: 'Mia' }], lines: [CARDS.offer, CARDS.thanks] },
    ]);
  });

  it('ignores a passage with one speaker', () => {
    expect(findDialogues([CARDS.offer])).toEqual([]);
  });

  it('joins spoken lines that belong to no passage', () => {
    const lines = [CARDS.offer, CARDS.thanks].map((card) => ({ ...card, passageId: null }));
    expect(findDialogues([CARDS.apple, ...lines])).toMatchObject([{ lines }]);
  });
});

describe('getNextPosition', () => {
  it('visits every item once in each round', () => {
    const count = fc.integer({ min: 1, max: 9 });
    const property = fc.property(count, count, (itemCount, roundCount) => {
      const indexes = [];
      let position: PlaylistPosition | null = { index: 0, round: 0 };
      for (; position; position = getNextPosition(position, itemCount, roundCount))
        indexes.push(position.index);
      expect(indexes).toEqual(
        Array.from({ length: itemCount * roundCount }, (_, step) => step % itemCount),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
