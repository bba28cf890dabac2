import { Asset } from 'expo-asset';
import type { AudioSource } from 'expo-audio';

import type { NativePlayer, NativePlayerStatus } from '@/services/audio/nativeAudio';

const STATUS_EVENTS = ['loadeddata', 'playing', 'waiting', 'pause', 'seeked'];

/**
 * Reports status as the phones do. expo-audio's web player reports a pause while it loads, sends
 * four events a second at most, and leaves interrupted `play()` promises unhandled.
 */
export class BrowserAudioPlayer implements NativePlayer {
  private readonly audio = new Audio();
  private readonly listeners = new Set<(status: NativePlayerStatus) => void>();
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly updateIntervalMs = 500) {
    const { audio } = this;
    // The pause that precedes `ended` is not a pause by the user.
    STATUS_EVENTS.forEach((name) => audio.addEventListener(name, () => audio.ended || this.emit()));
    audio.addEventListener('ended', () => this.emit({ didJustFinish: true }));
    audio.addEventListener('error', () => this.emit({ error: `Media error ${audio.error?.code}` }));
  }

  get playing() {
    return !this.audio.paused;
  }

  get volume() {
    return this.audio.volume;
  }

  set volume(volume: number) {
    this.audio.volume = volume;
  }

  addListener(_event: 'playbackStatusUpdate', listener: (status: NativePlayerStatus) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  replace(source: AudioSource) {
    // On the web, Metro resolves a bundled asset to a URL or a module id.
    this.audio.src = typeof source === 'number' ? Asset.fromModule(source).uri : String(source);
  }

  play() {
    // A pause or a new source rejects the promise; a failure also fires the error event.
    this.audio.play().catch(() => undefined);
    this.timer ??= setInterval(
      () => this.playing && !this.audio.ended && this.emit(),
      this.updateIntervalMs,
    );
  }

  pause() {
    this.audio.pause();
    clearInterval(this.timer);
    this.timer = undefined;
  }

  async seekTo(seconds: number) {
    this.audio.currentTime = seconds;
  }

  setPlaybackRate(rate: number) {
    this.audio.defaultPlaybackRate = rate;
    this.audio.playbackRate = rate;
  }

  setActiveForLockScreen(isActive: boolean, metadata?: MediaMetadataInit) {
    navigator.mediaSession.metadata = isActive ? new MediaMetadata(metadata) : null;
  }

  updateLockScreenMetadata(metadata: MediaMetadataInit) {
    this.setActiveForLockScreen(true, metadata);
  }

  remove() {}

  release() {
    this.pause();
    this.listeners.clear();
    this.audio.removeAttribute('src');
    this.audio.load();
  }

  private emit(overrides: Partial<NativePlayerStatus> = {}) {
    const { audio } = this;
    const status: NativePlayerStatus = {
      currentTime: audio.currentTime,
      duration: Number.isFinite(audio.duration) ? audio.duration : 0,
      playing: this.playing,
      playbackRate: audio.playbackRate,
      isLoaded: audio.readyState >= audio.HAVE_CURRENT_DATA,
      isBuffering:
        this.playing && (audio.readyState < audio.HAVE_FUTURE_DATA || audio.currentTime === 0),
      didJustFinish: false,
      error: null,
      ...overrides,
    };
    this.listeners.forEach((listener) => listener(status));
  }
}
