/** A snapshot of an audio or video player. Positions are media time, unaffected by `rate`. */
export interface PlaybackStatus {
  positionMs: number;
  /** 0 until the source has loaded. */
  durationMs: number;
  rate: number;
  /** True from the request to play until a pause, the end of the source or an error. */
  isPlaying: boolean;
  /** True while `isPlaying` is set but `positionMs` is not advancing. */
  isBuffering: boolean;
  /** True only in the one status that reports the end of the source. */
  didFinish: boolean;
  hasError: boolean;
}

/** The read-only side of an audio or video player. */
export interface PlaybackSource {
  getStatus(): PlaybackStatus;
  /** Calls `listener` on every status change and returns the function that unsubscribes it. */
  subscribe(listener: (status: PlaybackStatus) => void): () => void;
}

export const INITIAL_PLAYBACK_STATUS: PlaybackStatus = {
  positionMs: 0,
  durationMs: 0,
  rate: 1,
  isPlaying: false,
  isBuffering: false,
  didFinish: false,
  hasError: false,
};

export function isAdvancing(status: PlaybackStatus): boolean {
  return status.isPlaying && !status.isBuffering;
}
