import type { RecordingSegment } from './recording';
import { detectSpeech, getTotalDurationMs } from './speechDetection';
import { isSpoken, type TimeRange } from './wordTiming';

/** Added to each word's model duration, because children give short words relatively more time. */
const WORD_WEIGHT_OFFSET_MS = 200;
/** A longer pause is no more likely to end a sentence than one of this length. */
const MAX_SENTENCE_PAUSE_MS = 1500;

export interface TimedClip {
  durationMs: number;
  timings: readonly TimeRange[];
}

export type Envelope = Pick<RecordingSegment, 'durationMs' | 'levelsDb'>;

/** Scales the model's timings to `durationMs`, silence included. */
export function alignByDurationRatio(model: TimedClip, durationMs: number): TimeRange[] {
  const ratio = durationMs / Math.max(model.durationMs, 1);
  return model.timings.map(({ startMs, endMs }) => ({
    startMs: Math.round(startMs * ratio),
    endMs: Math.round(endMs * ratio),
  }));
}

/** Converts time spent speaking to a position. `edge` picks the side of a pause that it hits. */
function toPositionMs(ranges: readonly TimeRange[], speechMs: number, edge: 'start' | 'end') {
  let remainingMs = Math.round(speechMs);
  for (const { startMs, endMs } of ranges) {
    const lengthMs = endMs - startMs;
    if (remainingMs < lengthMs || (remainingMs === lengthMs && edge === 'end')) {
      return startMs + remainingMs;
    }
    remainingMs -= lengthMs;
  }
  return ranges.at(-1)?.endMs ?? 0;
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Shares the speech time of `ranges` among words in proportion to their `weights`. */
function distributeWords(weights: readonly number[], ranges: readonly TimeRange[]): TimeRange[] {
  const scale = getTotalDurationMs(ranges) / Math.max(sum(weights), 1);
  let elapsedWeight = 0;
  return weights.map((weight) => {
    const startMs = toPositionMs(ranges, elapsedWeight * scale, 'start');
    elapsedWeight += weight;
    const endMs = Math.max(startMs, toPositionMs(ranges, elapsedWeight * scale, 'end'));
    return { startMs, endMs };
  });
}

/**
 * Returns the number of ranges before the pause that best ends a sentence expected to take
 * `fraction` of the speech time, or 0 if no pause is longer than its distance from there.
 */
function findSentenceBreak(ranges: readonly TimeRange[], fraction: number): number {
  const expectedMs = getTotalDurationMs(ranges) * fraction;
  let best = { rangeCount: 0, score: 0 };
  for (let rangeCount = 1; rangeCount < ranges.length; rangeCount += 1) {
    const pauseMs = ranges[rangeCount]!.startMs - ranges[rangeCount - 1]!.endMs;
    const distanceMs = Math.abs(getTotalDurationMs(ranges.slice(0, rangeCount)) - expectedMs);
    const score = Math.min(pauseMs, MAX_SENTENCE_PAUSE_MS) - distanceMs;
    if (score > best.score) best = { rangeCount, score };
  }
  return best.rangeCount;
}

/**
 * Estimates when the child spoke each of the model's words, by the duration ratio taken over
 * speech time only. With no speech detected, the plain duration ratio applies.
 * `sentenceStarts` holds the index of each sentence's first word; a pause near a sentence's
 * expected start anchors it, so that errors do not accumulate through a paragraph.
 */
export function alignRecording(
  model: TimedClip,
  recording: Envelope,
  sentenceStarts: readonly number[] = [],
): TimeRange[] {
  let { ranges } = detectSpeech(recording.levelsDb);
  if (ranges.length === 0) return alignByDurationRatio(model, recording.durationMs);
  const weights = model.timings.map((timing) =>
    isSpoken(timing) ? timing.endMs - timing.startMs + WORD_WEIGHT_OFFSET_MS : 0,
  );

  const timings: TimeRange[] = [];
  for (const sentenceStart of sentenceStarts) {
    const leadingWeights = weights.slice(timings.length, sentenceStart);
    if (sum(leadingWeights) === 0) continue;
    const fraction = sum(leadingWeights) / sum(weights.slice(timings.length));
    const rangeCount = findSentenceBreak(ranges, fraction);
    if (rangeCount === 0) continue;
    timings.push(...distributeWords(leadingWeights, ranges.slice(0, rangeCount)));
    ranges = ranges.slice(rangeCount);
  }
  return [...timings, ...distributeWords(weights.slice(timings.length), ranges)];
}
