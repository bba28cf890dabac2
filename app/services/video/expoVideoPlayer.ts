import type { VideoPlayerStatus } from 'expo-video';
import { createElement, useSyncExternalStore, type ComponentType } from 'react';

import { INITIAL_PLAYBACK_STATUS, type PlaybackStatus } from '@/domain/playback';

import type { AudioFocus } from '../audio/audioFocus';
import type { VideoPlayer } from '.';
import type { NativeVideo, NativeVideoPlayer } from './nativeVideo';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;
/** After a seek, a reported position further than this from the target predates the seek. */
const MAX_SEEK_ERROR_MS = 500;
const MAX_STALE_UPDATE_COUNT = 10;

/**
 * Each source gets its own native player, so no event of an earlier source can arrive. Commands
 * update the status at once. The position comes from events: its getter blocks on Android.
 */
export class ExpoVideoPlayer<Player extends NativeVideoPlayer> implements VideoPlayer {
  readonly View: ComponentType;
  private player: Player | null = null;
  private subscriptions: { remove(): void }[] = [];
  private readonly listeners = new Set<(status: PlaybackStatus) => void>();
  private status = INITIAL_PLAYBACK_STATUS;
  private uri: string | null = null;
  private isLoaded = false;
  private hasEnded = false;
  /** True from `play` until the native player reports that it is playing. */
  private isStarting = false;
  private remainingStaleUpdateCount = 0;

  constructor(
    private readonly native: NativeVideo<Player>,
    private readonly focus: AudioFocus,
  ) {
    const usePlayer = () => useSyncExternalStore(this.subscribe, () => this.player);
    this.View = function VideoSurface() {
      const player = usePlayer();
      return player && createElement(native.View, { player });
    };
  }

  getStatus = () => this.status;

  getUri = () => this.uri;

  subscribe = (listener: (status: PlaybackStatus) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  load(uri: string, positionMs: number) {
    this.releasePlayer();
    const player = this.native.createPlayer(uri);
    // Android changes the pitch with the rate by default.
    player.preservesPitch = true;
    // Android requests audio focus, and so pauses for a call, only when not mixing.
    player.audioMixingMode = 'doNotMix';
    this.subscriptions = [
      player.addListener('statusChange', ({ status }) => this.handleStatus(player, status)),
      player.addListener('playingChange', ({ isPlaying }) => this.handlePlaying(player, isPlaying)),
      player.addListener('timeUpdate', ({ currentTime }) => this.handleTime(currentTime * 1000)),
      player.addListener('playToEnd', () => this.handleEnd(player)),
    ];
    this.player = player;
    this.uri = uri;
    this.hasEnded = false;
    this.publish({ ...INITIAL_PLAYBACK_STATUS, rate: this.status.rate, positionMs });
  }

  play() {
    if (this.uri === null || this.status.isPlaying) return;
    if (this.status.hasError) this.load(this.uri, this.status.positionMs);
    if (this.hasEnded) this.seekTo(0);
    this.isStarting = true;
    this.publish({ isPlaying: true, isBuffering: true });
    void this.focus.acquire(this.pause).then(() => this.startIfRequested());
  }

  pause = () => {
    if (!this.status.isPlaying) return;
    this.stopPlayer();
    this.publish({ isPlaying: false, isBuffering: false });
  };

  seekTo(positionMs: number) {
    this.hasEnded = false;
    this.applySeek(positionMs);
    this.publish({ positionMs });
  }

  setRate(rate: number) {
    if (rate === this.status.rate) return;
    this.publish({ rate });
    // On iOS, setting the rate also starts playback, so a paused player receives it in `play`.
    if (this.player && this.isLoaded && this.status.isPlaying) this.player.playbackRate = rate;
  }

  unload() {
    this.pause();
    this.releasePlayer();
    this.uri = null;
    this.focus.release(this.pause);
    this.publish({});
  }

  private applySeek(positionMs: number) {
    if (!this.player || !this.isLoaded) return;
    this.remainingStaleUpdateCount = MAX_STALE_UPDATE_COUNT;
    this.player.currentTime = positionMs / 1000;
  }

  private startIfRequested() {
    if (!this.player || !this.isLoaded || !this.status.isPlaying) return;
    this.player.playbackRate = this.status.rate;
    // There are no `timeUpdate` events until an interval is set.
    this.player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
    this.player.play();
  }

  private stopPlayer() {
    this.isStarting = false;
    if (!this.player) return;
    this.player.pause();
    this.player.timeUpdateEventInterval = 0;
  }

  private releasePlayer() {
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.subscriptions = [];
    this.stopPlayer();
    this.player?.release();
    this.player = null;
    this.isLoaded = false;
  }

  private handleStatus(player: Player, status: VideoPlayerStatus) {
    if (status === 'error') {
      this.publish({ isPlaying: false, isBuffering: false, hasError: true });
    } else if (status === 'loading') {
      this.publish({ isBuffering: this.status.isPlaying });
    } else if (status === 'readyToPlay' && !this.isLoaded) {
      this.isLoaded = true;
      if (this.status.positionMs > 0) this.applySeek(this.status.positionMs);
      this.publish({ durationMs: Math.round(player.duration * 1000) });
      this.startIfRequested();
    }
  }

  private handlePlaying(player: Player, isPlaying: boolean) {
    if (isPlaying && this.status.isPlaying) {
      this.isStarting = false;
      this.publish({ isBuffering: false });
    } else if (isPlaying && player.playing) {
      // The system resumed playback, for example after a call.
      this.play();
      this.isStarting = false;
    } else if (!isPlaying && !this.isStarting && player.status !== 'loading') {
      // Both platforms also report "not playing" while they buffer. This is a pause by the system,
      // which may resume by itself, so the native player is left as it is.
      this.publish({ isPlaying: false, isBuffering: false });
    }
  }

  private handleTime(positionMs: number) {
    if (!this.status.isPlaying) return;
    const isStale = Math.abs(positionMs - this.status.positionMs) > MAX_SEEK_ERROR_MS;
    if (isStale && this.remainingStaleUpdateCount > 0) {
      this.remainingStaleUpdateCount -= 1;
      return;
    }
    this.remainingStaleUpdateCount = 0;
    const roundedMs = Math.round(positionMs);
    const isBuffering = this.status.isBuffering && roundedMs === this.status.positionMs;
    this.publish({ positionMs: roundedMs, isBuffering });
  }

  private handleEnd(player: Player) {
    this.hasEnded = true;
    // ExoPlayer stays in the play state at the end, and would resume on the next seek.
    this.stopPlayer();
    this.publish({
      positionMs: Math.round(player.duration * 1000),
      isPlaying: false,
      isBuffering: false,
      didFinish: true,
    });
  }

  private publish(changes: Partial<PlaybackStatus>) {
    const status = { ...this.status, didFinish: false, ...changes };
    this.status = status;
    [...this.listeners].forEach((listener) => listener(status));
  }
}
