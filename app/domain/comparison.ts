import { isSpoken, type TimeRange } from './wordTiming';

export type Track = 'model' | 'recording';

/** Added around a range: the recording's timings are estimates, the model's are exact. */
const MARGINS_MS: Record<Track, number> = { model: 20, recording: 120 };
/** Added after a sentence, where a pause leaves room for a quiet final consonant. */
const SENTENCE_END_MARGIN_MS = 150;

export interface ComparisonStep extends TimeRange {
  track: Track;
}

type TrackTimings = Record<Track, readonly TimeRange[]>;

function planRange(
  timings: TrackTimings,
  startIndex: number,
  endIndex: number | undefined,
  endMarginMs: number,
) {
  return (['model', 'recording'] as const).flatMap((track): ComparisonStep[] => {
    const words = timings[track].slice(startIndex, endIndex).filter(isSpoken);
    const [firstWord, lastWord] = [words[0], words.at(-1)];
    if (!firstWord || !lastWord) return [];
    const startMs = Math.max(firstWord.startMs - MARGINS_MS[track], 0);
    return [{ track, startMs, endMs: lastWord.endMs + MARGINS_MS[track] + endMarginMs }];
  });
}

/** Returns the ranges that play one word of the model and then of the recording. */
export function planWordComparison(timings: TrackTimings, wordIndex: number): ComparisonStep[] {
  return planRange(timings, wordIndex, wordIndex + 1, 0);
}

/** Returns the ranges that alternate the model and the recording, sentence by sentence. */
export function planSentenceComparison(
  timings: TrackTimings,
  sentenceStarts: readonly number[],
): ComparisonStep[] {
  return sentenceStarts.flatMap((startIndex, index) =>
    planRange(timings, startIndex, sentenceStarts[index + 1], SENTENCE_END_MARGIN_MS),
  );
}
