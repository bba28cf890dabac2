import { LEVEL_FRAME_MS } from './recording';
import type { TimeRange } from './wordTiming';

const MIN_SPEECH_RUN_MS = 150;
const MAX_BRIDGED_GAP_MS = 100;
/** An envelope whose loud and quiet frames differ by less than this holds only room noise. */
const MIN_DYNAMIC_RANGE_DB = 10;
/** Nothing below this level is speech, however quiet the room is. */
const MIN_SPEECH_LEVEL_DB = -55;

export interface SpeechActivity {
  /** Ordered and disjoint. Empty when nothing was heard. */
  ranges: TimeRange[];
  /** The level of the loud frames. */
  peakLevelDb: number;
}

function getPercentile(sortedValues: readonly number[], fraction: number): number {
  const position = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(position)] ?? -Infinity;
  const upper = sortedValues[Math.ceil(position)] ?? -Infinity;
  return lower === upper ? lower : lower + (upper - lower) * (position % 1);
}

function findRuns(levelsDb: readonly number[], thresholdDb: number): TimeRange[] {
  const runs: TimeRange[] = [];
  levelsDb.forEach((levelDb, index) => {
    if (levelDb <= thresholdDb) return;
    const startMs = index * LEVEL_FRAME_MS;
    const lastRun = runs.at(-1);
    if (lastRun?.endMs === startMs) lastRun.endMs += LEVEL_FRAME_MS;
    else runs.push({ startMs, endMs: startMs + LEVEL_FRAME_MS });
  });
  return runs;
}

function bridgeGaps(runs: readonly TimeRange[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const run of runs) {
    const lastRange = ranges.at(-1);
    if (lastRange && run.startMs - lastRange.endMs <= MAX_BRIDGED_GAP_MS) {
      lastRange.endMs = run.endMs;
    } else {
      ranges.push({ ...run });
    }
  }
  return ranges;
}

export function getTotalDurationMs(ranges: readonly TimeRange[]): number {
  return ranges.reduce((total, range) => total + range.endMs - range.startMs, 0);
}

/**
 * Finds speech in a level envelope. The threshold adapts to the recording, because microphones
 * differ in gain and Android meters peak level where iOS meters average power.
 */
export function detectSpeech(levelsDb: readonly number[]): SpeechActivity {
  const sortedLevels = [...levelsDb].sort((a, b) => a - b);
  const noiseLevelDb = getPercentile(sortedLevels, 0.1);
  // In a long, mostly silent recording the 95th percentile is noise; the loudest frames are not.
  const sustainedLevelDb = sortedLevels.at(-MIN_SPEECH_RUN_MS / LEVEL_FRAME_MS) ?? -Infinity;
  const loudLevelDb = getPercentile(sortedLevels, 0.95);
  const peakLevelDb =
    loudLevelDb - noiseLevelDb < MIN_DYNAMIC_RANGE_DB ? sustainedLevelDb : loudLevelDb;
  if (peakLevelDb < MIN_SPEECH_LEVEL_DB || peakLevelDb - noiseLevelDb < MIN_DYNAMIC_RANGE_DB) {
    return { ranges: [], peakLevelDb };
  }

  const thresholdDb = Math.max(noiseLevelDb + 0.4 * (peakLevelDb - noiseLevelDb), peakLevelDb - 25);
  const runs = findRuns(levelsDb, thresholdDb).filter(
    (run) => run.endMs - run.startMs >= MIN_SPEECH_RUN_MS,
  );
  return { ranges: bridgeGaps(runs), peakLevelDb };
}
