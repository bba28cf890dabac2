import { createEnvelope, createTimings } from '../../../testing/fixtures/envelopes';
import { chooseHint } from '../hints';

const sentence = { durationMs: 2200, timings: createTimings(5, 400, 100) };
const word = { durationMs: 800, timings: createTimings(1, 600, 100) };

describe('chooseHint', () => {
  it.each([
    ['nothingHeard', createEnvelope([3000])],
    ['tooShort', createEnvelope([500, 700, 500])],
    ['tooQuiet', createEnvelope([500, 2000, 500], -46, -70)],
    ['longPause', createEnvelope([500, 1000, 2000, 1000, 500])],
    ['fasterThanModel', createEnvelope([500, 1200, 500])],
    ['slowerThanModel', createEnvelope([500, 4500, 1000])],
    ['smooth', createEnvelope([500, 2400, 500])],
  ])('returns %s', (expected, recording) => {
    expect(chooseHint(sentence, recording)).toBe(expected);
  });

  it('returns tooShort for a recording stopped in the middle of speech', () => {
    expect(chooseHint(sentence, createEnvelope([500, 1400]))).toBe('tooShort');
  });

  it('notices a try that is faster than the last one', () => {
    const previous = createEnvelope([500, 3500, 500]);
    expect(chooseHint(sentence, createEnvelope([500, 2400, 500]), previous)).toBe(
      'fasterThanLastTry',
    );
  });

  it('says nothing about the pace of a single word', () => {
    expect(chooseHint(word, createEnvelope([500, 200, 500]))).toBe('clear');
  });

  it('allows for the pauses that the model makes itself', () => {
    const timings = [...createTimings(2, 500), ...createTimings(2, 500, 2000)];
    const recording = createEnvelope([500, 1000, 1800, 1000, 500]);
    expect(chooseHint({ durationMs: 3000, timings }, recording)).toBe('smooth');
  });
});
