import type { AudioMetadata, AudioPlayerOptions, AudioSource } from 'expo-audio';

import type { NativePlayer, NativePlayerStatus } from '@/services/audio/nativeAudio';

/** An expo-audio player whose position moves only when the test calls `advanceTo` or `finish`. */
export class FakeNativePlayer implements NativePlayer {
  source: AudioSource = null;
  /** Every source passed to `replace`, in order. */
  readonly loadedSources: AudioSource[] = [];
  playing = false;
  positionMs = 0;
  durationMs = 10_000;
  rate = 1;
  volume = 1;
  lockScreenMetadata: AudioMetadata | null = null;
  isRemoved = false;
  isReleased = false;
  private readonly listeners = new Set<(status: NativePlayerStatus) => void>();

  constructor(
    readonly options: AudioPlayerOptions,
    private readonly onPlay: (source: AudioSource) => void,
  ) {}

  addListener(_event: 'playbackStatusUpdate', listener: (status: NativePlayerStatus) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  replace(source: AudioSource) {
    this.source = source;
    this.loadedSources.push(source);
    this.positionMs = 0;
    this.rate = 1;
    this.emitAsynchronously();
  }

  play() {
    if (!this.playing) this.onPlay(this.source);
    this.playing = true;
    this.emitAsynchronously();
  }

  pause() {
    this.playing = false;
  }

  async seekTo(seconds: number, _toleranceBeforeMs?: number, _toleranceAfterMs?: number) {
    this.positionMs = seconds * 1000;
  }

  setPlaybackRate(rate: number, _pitchCorrectionQuality?: string) {
    this.rate = rate;
  }

  setActiveForLockScreen(isActive: boolean, metadata?: AudioMetadata) {
    this.lockScreenMetadata = isActive ? (metadata ?? {}) : null;
  }

  updateLockScreenMetadata(metadata: AudioMetadata) {
    this.lockScreenMetadata = metadata;
  }

  remove() {
    this.isRemoved = true;
  }

  release() {
    this.isReleased = true;
  }

  advanceTo(positionMs: number) {
    this.positionMs = positionMs;
    this.emit();
  }

  finish() {
    this.playing = false;
    this.positionMs = this.durationMs;
    this.emit({ didJustFinish: true });
  }

  fail() {
    this.playing = false;
    this.emit({ error: 'Source error' });
  }

  /** Emits the current state with `overrides`. */
  emit(overrides: Partial<NativePlayerStatus> = {}) {
    const status: NativePlayerStatus = {
      currentTime: this.positionMs / 1000,
      duration: this.durationMs / 1000,
      playing: this.playing,
      playbackRate: this.rate,
      isLoaded: true,
      isBuffering: false,
      didJustFinish: false,
      error: null,
      ...overrides,
    };
    this.listeners.forEach((listener) => listener(status));
  }

  private emitAsynchronously() {
    void Promise.resolve().then(() => this.emit());
  }
}
