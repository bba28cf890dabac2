import type { PlaybackSource } from '@/domain/playback';

/** An absolute URL, a file URI, or the module id of a bundled asset. */
export type AudioSource = string | number;

export interface LockScreenMetadata {
  title: string;
  artist?: string;
  artworkUrl?: string;
}

/**
 * Status events arrive about every 100 ms during playback. They do not depend on JS timers, so
 * they continue while the screen is locked.
 */
export interface AudioPlayer extends PlaybackSource {
  /** Pauses and loads `source` at position 0. Does nothing if it is already loaded. */
  load(source: AudioSource): void;
  /** Stops all other audio and video, then plays. After the end it restarts from position 0. */
  play(): void;
  pause(): void;
  /** Stops all other audio ahead of a delayed `play`. The signal aborts when any audio starts. */
  reservePlayback(): AbortSignal;
  /** Seeks exactly. May be called straight after `load`; a following `play` waits for it. */
  seekTo(positionMs: number): void;
  /** Keeps the pitch, and persists across `load`. */
  setRate(rate: number): void;
  /** `volume` is from 0 to 1. */
  setVolume(volume: number): void;
  /**
   * With metadata the player has lock-screen controls and continues in the background; with null
   * it pauses there. Make the first call in the foreground.
   */
  setLockScreenMetadata(metadata: LockScreenMetadata | null): void;
  release(): void;
}
