import type { MarkResult } from './progress/records';

/** The duration that one entry of a level envelope covers. */
export const LEVEL_FRAME_MS = 50;
/** The lowest level in an envelope; the recorder reports digital silence as -160 dB. */
export const SILENCE_DB = -90;
export const MAX_SEGMENT_DURATION_MS = 60_000;
export const MAX_RECORDINGS_PER_TARGET = 5;

/** One audio file, from one start of the recorder. */
export interface RecordingSegment {
  fileName: string;
  durationMs: number;
  /** The level of each frame of `LEVEL_FRAME_MS`, in dB relative to full scale. */
  levelsDb: number[];
}

/** One attempt at a target: a card, a story sentence or a story step. */
export interface Recording {
  id: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  segments: RecordingSegment[];
  result: MarkResult | null;
}

export function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(1);
}
