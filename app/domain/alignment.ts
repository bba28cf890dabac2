import type { RecordingSegment } from './recording';
import { detectSpeech, getTotalDurationMs } from './speechDetection';
import { isSpoken, type TimeRange } from './wordTiming';

/** Added to each word's model duration, because children give short words relatively more time. */
const WORD_WEIGHT_OFFSET_MS = 200;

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

/**
 * Estimates when the child spoke each of the model's words, by the duration ratio taken over
 * speech time only. With no speech detected, the plain duration ratio applies.
 */
export function alignRecording(model: TimedClip, recording: Envelope): TimeRange[] {
  const { ranges } = detectSpeech(recording.levelsDb);
  const weights = model.timings.map((timing) =>
    isSpoken(timing) ? timing.endMs - timing.startMs + WORD_WEIGHT_OFFSET_MS : 0,
  );
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  if (ranges.length === 0 || totalWeight === 0) {
    return alignByDurationRatio(model, recording.durationMs);
  }

  const scale = getTotalDurationMs(ranges) / totalWeight;
  let elapsedWeight = 0;
  return weights.map((weight) => {
    const startMs = toPositionMs(ranges, elapsedWeight * scale, 'start');
    elapsedWeight += weight;
    const endMs = Math.max(startMs, toPositionMs(ranges, elapsedWeight * scale, 'end'));
    return { startMs, endMs };
  });
}
