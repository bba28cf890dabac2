import { LEVEL_FRAME_MS } from './recording';
import { detectSpeech, getTotalDurationMs } from './speechDetection';
import { isSpoken, type TimeRange } from './wordTiming';

/** Longer than the 3 s hesitation that must not end a recording. */
const FINAL_SILENCE_MS = 3400;
/** A single word has no gap to hesitate in, so its recording can end sooner. */
const SINGLE_WORD_FINAL_SILENCE_MS = 1200;
const NO_SPEECH_TIMEOUT_MS = 8000;
/** Kept around the speech on playback, since quiet consonants fall below the threshold. */
const PLAYBACK_MARGIN_MS = 350;

/** Decides, from the envelope so far, whether the child has finished reading `modelTimings`. */
export function hasFinishedSpeaking(
  levelsDb: readonly number[],
  modelTimings: readonly TimeRange[],
): boolean {
  const elapsedMs = levelsDb.length * LEVEL_FRAME_MS;
  const { ranges } = detectSpeech(levelsDb);
  const lastRange = ranges.at(-1);
  if (!lastRange) return elapsedMs >= NO_SPEECH_TIMEOUT_MS;

  const modelWords = modelTimings.filter(isSpoken);
  const isWordComplete =
    modelWords.length === 1 && getTotalDurationMs(ranges) >= getTotalDurationMs(modelWords) / 2;
  const silenceMs = elapsedMs - lastRange.endMs;
  return silenceMs >= (isWordComplete ? SINGLE_WORD_FINAL_SILENCE_MS : FINAL_SILENCE_MS);
}

/** Returns the part of a recording worth playing back, or null if nothing was heard. */
export function findAudibleRange(levelsDb: readonly number[]): TimeRange | null {
  const { ranges } = detectSpeech(levelsDb);
  const [firstRange, lastRange] = [ranges[0], ranges.at(-1)];
  if (!firstRange || !lastRange) return null;
  return {
    startMs: Math.max(firstRange.startMs - PLAYBACK_MARGIN_MS, 0),
    endMs: lastRange.endMs + PLAYBACK_MARGIN_MS,
  };
}
