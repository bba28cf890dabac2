import { LEVEL_FRAME_MS, SILENCE_DB } from './recording';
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
  const lower = sortedValues[Math.floor(position)] ?? SILENCE_DB;
  const upper = sortedValues[Math.ceil(position)] ?? SILENCE_DB;
  return lower + (upper - lower) * (position % 1);
}

function measureLevels(levelsDb: readonly number[]) {
  // A microphone reports digital silence while it starts, which is not the room's level.
  const firstIndex = levelsDb.findIndex((levelDb) => levelDb > SILENCE_DB);
  const sortedLevels = levelsDb.slice(Math.max(firstIndex, 0)).sort((a, b) => a - b);
  const noiseLevelDb = getPercentile(sortedLevels, 0.1);
  const peakLevelDb = getPercentile(sortedLevels, 0.95);
  if (peakLevelDb - noiseLevelDb >= MIN_DYNAMIC_RANGE_DB) return { noiseLevelDb, peakLevelDb };

  // The percentiles miss a short word in a long silence, and a short silence in long speech.
  const runFrameCount = MIN_SPEECH_RUN_MS / LEVEL_FRAME_MS;
  return {
    noiseLevelDb: sortedLevels[runFrameCount - 1] ?? SILENCE_DB,
    peakLevelDb: sortedLevels.at(-runFrameCount) ?? SILENCE_DB,
  };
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
  const { noiseLevelDb, peakLevelDb } = measureLevels(levelsDb);
  if (peakLevelDb < MIN_SPEECH_LEVEL_DB || peakLevelDb - noiseLevelDb < MIN_DYNAMIC_RANGE_DB) {
    return { ranges: [], peakLevelDb };
  }

  const thresholdDb = Math.max(noiseLevelDb + 0.4 * (peakLevelDb - noiseLevelDb), peakLevelDb - 25);
  const runs = findRuns(levelsDb, thresholdDb).filter(
    (run) => run.endMs - run.startMs >= MIN_SPEECH_RUN_MS,
  );
  return { ranges: bridgeGaps(runs), peakLevelDb };
}
