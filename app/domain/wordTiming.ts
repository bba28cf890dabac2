/** The interval in which a token is spoken. A silent token has `startMs === endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export const NO_WORD = -1;

export function isSpoken(timing: TimeRange): boolean {
  return timing.endMs > timing.startMs;
}

/** Returns the number of leading `timings` that end at or before `positionMs`. */
export function countEndedWords(timings: readonly TimeRange[], positionMs: number): number {
  let low = 0;
  let high = timings.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (timings[middle]!.endMs <= positionMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the index with `startMs <= positionMs < endMs`, or `NO_WORD` in a gap. */
export function findWordIndex(timings: readonly TimeRange[], positionMs: number): number {
  const index = countEndedWords(timings, positionMs);
  const timing = timings[index];
  return timing && timing.startMs <= positionMs ? index : NO_WORD;
}

/** Like `findWordIndex`, but a position in a gap gives the nearest spoken word. */
export function findNearestWordIndex(timings: readonly TimeRange[], positionMs: number): number {
  let nearestIndex = NO_WORD;
  let nearestDistanceMs = Infinity;
  timings.forEach((timing, index) => {
    const distanceMs = Math.max(timing.startMs - positionMs, positionMs - timing.endMs + 1, 0);
    if (isSpoken(timing) && distanceMs < nearestDistanceMs) {
      nearestIndex = index;
      nearestDistanceMs = distanceMs;
    }
  });
  return nearestIndex;
}

/** Keeps a position inside a word, and moves one in a gap to the start of the nearest word. */
export function snapToWord(timings: readonly TimeRange[], positionMs: number): number {
  if (findWordIndex(timings, positionMs) !== NO_WORD) return positionMs;
  return timings[findNearestWordIndex(timings, positionMs)]?.startMs ?? positionMs;
}

/** Returns the start, in `toTimings`, of the word being read or next to be read at `positionMs`. */
export function mapToSameWord(
  fromTimings: readonly TimeRange[],
  toTimings: readonly TimeRange[],
  positionMs: number,
): number {
  const index = Math.min(countEndedWords(fromTimings, positionMs), toTimings.length - 1);
  return toTimings[index]?.startMs ?? 0;
}
