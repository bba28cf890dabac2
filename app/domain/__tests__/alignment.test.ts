import fc from 'fast-check';

import { createEnvelope, createTimings } from '../../../testing/fixtures/envelopes';
import { alignRecording } from '../alignment';
import { detectSpeech } from '../speechDetection';

const model = { durationMs: 1000, timings: createTimings(4, 200, 100) };

describe('detectSpeech', () => {
  it('finds quiet speech, because the threshold adapts', () => {
    const { levelsDb } = createEnvelope([500, 1000, 500], -48, -75);
    expect(detectSpeech(levelsDb).ranges).toEqual([{ startMs: 500, endMs: 1500 }]);
  });

  it('ignores the click of a tap', () => {
    const { levelsDb } = createEnvelope([0, 100, 500, 1000, 500]);
    expect(detectSpeech(levelsDb).ranges).toEqual([{ startMs: 600, endMs: 1600 }]);
  });

  it('finds one short word in a long recording', () => {
    const { levelsDb } = createEnvelope([10_000, 300, 10_000]);
    expect(detectSpeech(levelsDb).ranges).toEqual([{ startMs: 10_000, endMs: 10_300 }]);
  });

  it.each([
    [[]],
    [[-90, -90, -90, -90]],
    [[-90, -90, -90, -45, -45, -45, -45]],
    [[-35, -33, -36, -32, -34, -35]],
  ])('hears nothing in the envelope %j', (levelsDb) =>
    expect(detectSpeech(levelsDb).ranges).toEqual([]),
  );
});

describe('alignRecording', () => {
  it('starts the first word when speech starts, after 2 s of silence and before 3 s more', () => {
    const timings = alignRecording(model, createEnvelope([2000, 2000, 3000]));
    expect(timings).toEqual(createTimings(4, 500, 2000));
  });

  it('leaves a hesitation between two words', () => {
    const timings = alignRecording(model, createEnvelope([500, 1000, 2000, 1000, 500]));
    expect([timings[1]?.endMs, timings[2]?.startMs]).toEqual([1500, 3500]);
  });

  it('starts a sentence after the pause nearest to its expected start', () => {
    const timings = alignRecording(model, createEnvelope([500, 1400, 1000, 600, 500]), [0, 2]);
    expect(timings).toEqual([...createTimings(2, 700, 500), ...createTimings(2, 300, 2900)]);
  });

  it('uses the plain duration ratio when nothing was heard', () => {
    expect(alignRecording(model, createEnvelope([2000]))).toEqual(createTimings(4, 400, 200));
  });

  it('keeps a silent token silent', () => {
    const timings = [...createTimings(1, 200), { startMs: 200, endMs: 200 }];
    const [, silentTiming] = alignRecording(
      { durationMs: 300, timings },
      createEnvelope([500, 500, 500]),
    );
    expect(silentTiming?.startMs).toBe(silentTiming?.endMs);
  });

  it('returns ordered timings inside the recording for any envelope', () => {
    const levels = fc.array(fc.integer({ min: -90, max: 0 }), { maxLength: 80, size: 'max' });
    const property = fc.property(levels, (levelsDb) => {
      const durationMs = levelsDb.length * 50;
      const edges = alignRecording(model, { levelsDb, durationMs }, [0, 2]).flatMap((t) => [
        t.startMs,
        t.endMs,
      ]);
      return [0, ...edges, durationMs].every((edge, index, all) => edge >= (all[index - 1] ?? 0));
    });
    fc.assert(property, { seed: 1 });
  });
});
