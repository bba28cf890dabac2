import fc from 'fast-check';

import {
  findNearestWordIndex,
  findWordIndex,
  mapToSameWord,
  NO_WORD,
  snapToWord,
} from '../wordTiming';

const timings = [
  { startMs: 100, endMs: 300 },
  { startMs: 300, endMs: 300 },
  { startMs: 300, endMs: 500 },
  { startMs: 900, endMs: 1200 },
];

describe('findWordIndex', () => {
  it.each([
    [99, NO_WORD],
    [100, 0],
    [299, 0],
    [300, 2],
    [500, NO_WORD],
    [1200, NO_WORD],
  ])('at %i ms returns %i', (positionMs, expected) => {
    expect(findWordIndex(timings, positionMs)).toBe(expected);
  });

  it('agrees with a linear search for startMs <= position < endMs', () => {
    const steps = fc.array(fc.tuple(fc.nat(30), fc.nat(30)));
    const property = fc.property(steps, fc.nat(400), (gapsAndLengths, positionMs) => {
      let endMs = 0;
      const ranges = gapsAndLengths.map(([gapMs, lengthMs]) => {
        const startMs = endMs + gapMs;
        endMs = startMs + lengthMs;
        return { startMs, endMs };
      });
      const expected = ranges.findIndex((r) => r.startMs <= positionMs && positionMs < r.endMs);
      return findWordIndex(ranges, positionMs) === expected;
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('findNearestWordIndex', () => {
  it('picks the closer side of a gap', () => {
    expect([600, 800].map((positionMs) => findNearestWordIndex(timings, positionMs))).toEqual([
      2, 3,
    ]);
  });

  it('never picks a silent token', () => {
    expect(findNearestWordIndex([{ startMs: 5, endMs: 5 }], 5)).toBe(NO_WORD);
  });
});

describe('snapToWord', () => {
  it('keeps a position inside a word', () => {
    expect(snapToWord(timings, 1000)).toBe(1000);
  });

  it('moves a position in a gap to the start of the nearest word', () => {
    expect(snapToWord(timings, 800)).toBe(900);
  });
});

describe('mapToSameWord', () => {
  const slowerTimings = timings.map(({ startMs, endMs }) => ({
    startMs: startMs * 2,
    endMs: endMs * 2,
  }));

  it('returns the start of the current word in the other voice', () => {
    expect(mapToSameWord(timings, slowerTimings, 400)).toBe(600);
  });

  it('returns the start of the next word from a gap', () => {
    expect(mapToSameWord(timings, slowerTimings, 600)).toBe(1800);
  });
});
