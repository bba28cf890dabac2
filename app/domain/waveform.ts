/** Levels are scaled against at least this one, so that room noise is drawn flat. */
const MIN_REFERENCE_DB = -35;

/** Converts a level envelope to peaks from 0 to 100, like those that the server sends. */
export function convertLevelsToPeaks(levelsDb: readonly number[]): number[] {
  const referenceDb = levelsDb.reduce((max, levelDb) => Math.max(max, levelDb), MIN_REFERENCE_DB);
  return levelsDb.map((levelDb) => Math.round(100 * 10 ** ((levelDb - referenceDb) / 20)));
}

/** Resamples `peaks` to `barCount` bars, each the maximum of the peaks that it covers. */
export function resamplePeaks(peaks: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * peaks.length) / barCount));
    return Math.max(0, ...peaks.slice(start, end));
  });
}
