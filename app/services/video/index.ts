import type { ComponentType } from 'react';

import type { PlaybackSource } from '@/domain/playback';

import type { AudioFocus } from '../audio/audioFocus';

/** Plays a video or an audio file in the foreground. Status events arrive about every 100 ms. */
export interface VideoPlayer extends PlaybackSource {
  /** Draws the video, filling its parent. Keep it mounted for as long as the player is in use. */
  readonly View: ComponentType;
  /** Pauses and loads `uri` at `positionMs`. */
  load(uri: string, positionMs: number): void;
  /** Returns the source of the latest `load`. */
  getUri(): string | null;
  /** Stops all other audio, then plays. After the end it restarts, and after an error it reloads. */
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Keeps the pitch, and persists across `load`. */
  setRate(rate: number): void;
  /** Frees the native player. A later `load` creates another. */
  unload(): void;
}

export interface VideoServices {
  /** The caller owns the player and must `unload` it. */
  createVideoPlayer(focus: AudioFocus): VideoPlayer;
}
