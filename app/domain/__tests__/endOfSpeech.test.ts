import fc from 'fast-check';

import { createEnvelope, createTimings } from '../../../testing/fixtures/envelopes';
import { findAudibleRange, hasFinishedSpeaking } from '../endOfSpeech';

const sentence = createTimings(5, 400);

describe('hasFinishedSpeaking', () => {
  it('never ends a sentence during a hesitation of up to 3 s', () => {
    const property = fc.property(
      fc.integer({ min: 200, max: 4000 }),
      fc.integer({ min: 200, max: 9000 }),
      fc.nat(3000),
      (...durationsMs) => !hasFinishedSpeaking(createEnvelope(durationsMs).levelsDb, sentence),
    );
    fc.assert(property, { seed: 1 });
  });

  it('ends a sentence after a longer silence', () => {
    expect(hasFinishedSpeaking(createEnvelope([500, 2000, 3500]).levelsDb, sentence)).toBe(true);
  });

  it('ends a single word sooner', () => {
    const { levelsDb } = createEnvelope([500, 500, 1300]);
    expect(hasFinishedSpeaking(levelsDb, createTimings(1, 500))).toBe(true);
  });

  it.each([
    [7000, false],
    [8000, true],
  ])('after %i ms without speech returns %s', (durationMs, expected) => {
    expect(hasFinishedSpeaking(createEnvelope([durationMs]).levelsDb, sentence)).toBe(expected);
  });
});

describe('findAudibleRange', () => {
  it('trims the silence around the speech, with a margin', () => {
    const { levelsDb } = createEnvelope([2000, 1000, 3500]);
    expect(findAudibleRange(levelsDb)).toEqual({ startMs: 1650, endMs: 3350 });
  });

  it('returns null for silence', () => {
    expect(findAudibleRange(createEnvelope([2000]).levelsDb)).toBeNull();
  });
});
