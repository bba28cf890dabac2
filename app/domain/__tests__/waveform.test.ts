import { convertLevelsToPeaks, resamplePeaks } from '../waveform';

describe('convertLevelsToPeaks', () => {
  it('scales amplitudes to the loudest frame', () => {
    expect(convertLevelsToPeaks([-10, -16, -30])).toEqual([100, 50, 10]);
  });

  it('keeps room noise flat', () => {
    expect(Math.max(...convertLevelsToPeaks([-60, -62]))).toBeLessThan(10);
  });
});

describe('resamplePeaks', () => {
  it.each([
    [[1, 9, 2, 3], 2, [9, 3]],
    [[1, 9], 4, [1, 1, 9, 9]],
    [[], 2, [0, 0]],
  ])('resamples %j to %i bars', (peaks, barCount, expected) => {
    expect(resamplePeaks(peaks, barCount)).toEqual(expected);
  });
});
