import type { Envelope, TimedClip } from './alignment';
import { LEVEL_FRAME_MS } from './recording';
import { detectSpeech, getTotalDurationMs } from './speechDetection';
import { isSpoken, type TimeRange } from './wordTiming';

/** Each hint states one measurement of the level envelope. None judges pronunciation. */
export type Hint =
  | 'nothingHeard'
  | 'tooShort'
  | 'tooQuiet'
  | 'longPause'
  | 'fasterThanLastTry'
  | 'slowerThanModel'
  | 'fasterThanModel'
  | 'smooth'
  | 'clear';

const QUIET_LEVEL_DB = -40;
const LONG_PAUSE_MS = 1500;
/** Speech time, as a fraction of the model's, below which words must be missing. */
const TOO_SHORT_RATIO = 0.5;
/** The same bound for a recording that was stopped while the child was still speaking. */
const CUT_OFF_RATIO = 0.8;
/** Bounds on the time from first to last word, as a multiple of the model's. */
const FAST_RATIO = 0.7;
const SLOW_RATIO = 1.8;
/** A try that takes at most this fraction of the previous one's time is an improvement. */
const IMPROVEMENT_RATIO = 0.85;

/** True for the hints about a recording that is hardly worth comparing. */
export function isRetryHint(hint: Hint): boolean {
  return hint === 'nothingHeard' || hint === 'tooShort' || hint === 'tooQuiet';
}

function getSpanMs(ranges: readonly TimeRange[]): number {
  return (ranges.at(-1)?.endMs ?? 0) - (ranges[0]?.startMs ?? 0);
}

function getLongestGapMs(ranges: readonly TimeRange[]): number {
  return Math.max(
    0,
    ...ranges.slice(1).map((range, index) => range.startMs - ranges[index]!.endMs),
  );
}

/** Picks the one most useful hint about `recording`, compared with the model and the last try. */
export function chooseHint(model: TimedClip, recording: Envelope, previous?: Envelope): Hint {
  const { ranges, peakLevelDb } = detectSpeech(recording.levelsDb);
  if (ranges.length === 0) return 'nothingHeard';

  const modelWords = model.timings.filter(isSpoken);
  // The length of a single word varies too much to say anything about pace or completeness.
  const isSingleWord = modelWords.length <= 1;
  const speechRatio = getTotalDurationMs(ranges) / getTotalDurationMs(modelWords);
  const isCutOff = ranges.at(-1)?.endMs === recording.levelsDb.length * LEVEL_FRAME_MS;
  const minSpeechRatio = isCutOff ? CUT_OFF_RATIO : TOO_SHORT_RATIO;
  if (!isSingleWord && speechRatio < minSpeechRatio) return 'tooShort';
  if (peakLevelDb < QUIET_LEVEL_DB) return 'tooQuiet';
  if (isSingleWord) return 'clear';
  if (getLongestGapMs(ranges) >= LONG_PAUSE_MS + getLongestGapMs(modelWords)) return 'longPause';

  const spanMs = getSpanMs(ranges);
  const paceRatio = spanMs / getSpanMs(modelWords);
  if (paceRatio < FAST_RATIO) return 'fasterThanModel';
  const previousSpanMs = previous ? getSpanMs(detectSpeech(previous.levelsDb).ranges) : 0;
  if (spanMs <= previousSpanMs * IMPROVEMENT_RATIO) return 'fasterThanLastTry';
  return paceRatio > SLOW_RATIO ? 'slowerThanModel' : 'smooth';
}
