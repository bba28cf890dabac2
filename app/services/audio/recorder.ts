import type { RecordingSegment } from '@/domain/recording';

export type RecordingOutcome =
  /** `wasInterrupted` is set when a call, other audio or backgrounding stopped the recording. */
  | { type: 'recorded'; segment: RecordingSegment; wasInterrupted: boolean }
  /** The recorder was busy, or was stopped before it had started. */
  | { type: 'cancelled' }
  | { type: 'denied' }
  | { type: 'failed' };

/** Receives the level envelope so far: first empty, at the start, then about every frame. */
export type LevelListener = (levelsDb: readonly number[]) => void;

export interface Recorder {
  /** Does not prompt. True if the system will not prompt, or the user has just refused its prompt. */
  isPermissionDenied(): Promise<boolean>;
  /**
   * Asks for permission if needed, stops all playback, and records one segment until `stop`,
   * an interruption or `MAX_SEGMENT_DURATION_MS`. Resolves after the microphone is released.
   */
  record(onLevels: LevelListener): Promise<RecordingOutcome>;
  stop(): void;
}

/** Recorded audio, addressed by file name because the iOS container path changes on update. */
export interface RecordingFiles {
  /** Takes over the recorder's file at `uri` and returns its file name. */
  save(uri: string): Promise<string>;
  /** Returns null if the system has purged the file. */
  getUri(fileName: string): string | null;
  delete(fileName: string): void;
  deleteAllExcept(keptFileNames: ReadonlySet<string>): void;
  /** Deletes the recorder's files that were never saved. Do not call it during a recording. */
  deletePartialFiles(): void;
  /** Covers the recordings of every child on the device. */
  getTotalSizeBytes(): number;
}
