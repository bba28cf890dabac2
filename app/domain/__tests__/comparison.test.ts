import { createTimings } from '../../../testing/fixtures/envelopes';
import { planSentenceComparison, planWordComparison } from '../comparison';

const timings = { model: createTimings(4, 400), recording: createTimings(4, 500, 2000) };

describe('planWordComparison', () => {
  it("plays the model's word, then the child's with a wider margin", () => {
    expect(planWordComparison(timings, 1)).toEqual([
      { track: 'model', startMs: 380, endMs: 820 },
      { track: 'recording', startMs: 2380, endMs: 3120 },
    ]);
  });

  it('plays nothing for a silent token', () => {
    const silent = [{ startMs: 100, endMs: 100 }];
    expect(planWordComparison({ model: silent, recording: silent }, 0)).toEqual([]);
  });
});

describe('planSentenceComparison', () => {
  it('alternates the tracks from the start of each sentence', () => {
    expect(planSentenceComparison(timings, [0, 2])).toMatchObject([
      { track: 'model', startMs: 0 },
      { track: 'recording', startMs: 1880 },
      { track: 'model', startMs: 780 },
      { track: 'recording', startMs: 2880 },
    ]);
  });
});
