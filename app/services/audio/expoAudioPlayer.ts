import { INITIAL_PLAYBACK_STATUS, type PlaybackStatus } from '@/domain/playback';

import type { AudioFocus } from './audioFocus';
import { PLAYBACK_MODE } from './audioModes';
import type { AudioPlayer, AudioSource, LockScreenMetadata } from './audioPlayer';
import type { NativeAudio, NativePlayer, NativePlayerStatus } from './nativeAudio';

const STATUS_INTERVAL_MS = 100;
/** A newly loaded source reports a position below this; a later one is the previous source's. */
const MAX_INITIAL_POSITION_MS = 250;

/**
 * Commands update the status at once. Native events arrive asynchronously, so those that predate
 * the latest `load`, `seekTo` or `pause` are discarded.
 */
export class ExpoAudioPlayer implements AudioPlayer {
  private readonly player: NativePlayer;
  private readonly subscriptions: { remove(): void }[];
  private readonly listeners = new Set<(status: PlaybackStatus) => void>();
  private status = INITIAL_PLAYBACK_STATUS;
  private source: AudioSource | null = null;
  private rate = 1;
  private isLoaded = false;
  private hasEnded = false;
  /** True from `play` or `seekTo` until the native player reports that it is playing. */
  private isStarting = false;
  private pendingSeek: { positionMs: number } | null = null;
  private lockScreenMetadata: LockScreenMetadata | null = null;
  private isOnLockScreen = false;
  private isReleased = false;

  constructor(
    private readonly native: Pick<
      NativeAudio,
      'addInactiveListener' | 'createPlayer' | 'setAudioMode'
    >,
    private readonly focus: AudioFocus,
    /** Held by the one player that has the lock-screen controls. */
    private readonly lockScreenFocus: AudioFocus,
  ) {
    this.player = native.createPlayer({
      updateInterval: STATUS_INTERVAL_MS,
      // iOS otherwise deactivates the session 100 ms after a pause, cutting off what follows.
      keepAudioSessionActive: true,
    });
    this.subscriptions = [
      this.player.addListener('playbackStatusUpdate', (event) => this.handleEvent(event)),
      native.addInactiveListener(() => {
        if (!this.isOnLockScreen) this.pause();
      }),
    ];
  }

  getStatus = () => this.status;

  subscribe = (listener: (status: PlaybackStatus) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  load(source: AudioSource) {
    if (this.isReleased || (source === this.source && !this.status.hasError)) return;
    this.source = source;
    this.isLoaded = false;
    this.hasEnded = false;
    this.pendingSeek = null;
    // replace() starts the new source by itself unless the player is paused.
    this.player.pause();
    this.player.replace(source);
    this.applyRate();
    this.publish({ ...INITIAL_PLAYBACK_STATUS, rate: this.rate });
  }

  play() {
    if (this.isReleased || this.source === null || this.status.isPlaying) return;
    if (this.status.hasError) this.load(this.source);
    if (this.hasEnded) this.seekTo(0);
    this.isStarting = true;
    this.enterLockScreen();
    const handover = this.focus.acquire(this.pause);
    this.publish({ isPlaying: true, isBuffering: true });
    handover
      // expo-video and the recorder change the iOS session, so the mode is set before each start.
      .then(() => (this.status.isPlaying ? this.native.setAudioMode(PLAYBACK_MODE) : undefined))
      .then(() => this.startIfRequested())
      .catch(() => this.fail());
  }

  pause = () => {
    if (!this.status.isPlaying) return;
    this.player.pause();
    this.publish({ isPlaying: false, isBuffering: false });
  };

  reservePlayback() {
    const reservation = new AbortController();
    void this.focus.acquire(() => reservation.abort());
    return reservation.signal;
  }

  seekTo(positionMs: number) {
    if (this.isReleased) return;
    this.hasEnded = false;
    this.isStarting = true;
    this.pendingSeek = { positionMs };
    if (this.isLoaded) this.applySeek();
    this.publish({ positionMs, isBuffering: this.status.isPlaying });
  }

  setRate(rate: number) {
    if (this.isReleased || rate === this.rate) return;
    this.rate = rate;
    this.applyRate();
  }

  setVolume(volume: number) {
    if (!this.isReleased) this.player.volume = volume;
  }

  setLockScreenMetadata(metadata: LockScreenMetadata | null) {
    if (this.isReleased) return;
    this.lockScreenMetadata = metadata;
    if (metadata === null) this.leaveLockScreen();
    // Activating again would start Android's foreground service, possibly from the background.
    else if (this.isOnLockScreen) this.player.updateLockScreenMetadata(metadata);
    else this.enterLockScreen();
  }

  release() {
    if (this.isReleased) return;
    this.pause();
    this.setLockScreenMetadata(null);
    this.isReleased = true;
    this.focus.release(this.pause);
    this.subscriptions.forEach((subscription) => subscription.remove());
    // Android's module keeps a reference to every player until it is removed.
    this.player.remove();
    this.player.release();
  }

  /** Both platforms drop the previous player from the lock screen without an event. */
  private enterLockScreen() {
    if (this.lockScreenMetadata === null || this.isOnLockScreen) return;
    void this.lockScreenFocus.acquire(this.leaveLockScreen);
    this.isOnLockScreen = true;
    this.player.setActiveForLockScreen(true, this.lockScreenMetadata);
  }

  private leaveLockScreen = () => {
    if (!this.isOnLockScreen) return;
    this.isOnLockScreen = false;
    this.lockScreenFocus.release(this.leaveLockScreen);
    this.player.setActiveForLockScreen(false);
  };

  private applyRate() {
    // iOS corrects the pitch only with this quality argument, and only for the current source.
    this.player.setPlaybackRate(this.rate, 'high');
  }

  private applySeek() {
    const seek = this.pendingSeek;
    if (!seek) return;
    this.player
      // Without the two zero tolerances iOS may land anywhere.
      .seekTo(seek.positionMs / 1000, 0, 0)
      .then(() => {
        if (this.pendingSeek !== seek) return;
        this.pendingSeek = null;
        this.startIfRequested();
      })
      .catch(() => this.fail());
  }

  private startIfRequested() {
    if (this.status.isPlaying && !this.pendingSeek) this.player.play();
  }

  private handleEvent(event: NativePlayerStatus) {
    if (event.error) return this.fail();
    const positionMs = Math.round(event.currentTime * 1000);
    const durationMs = Math.round(event.duration * 1000);

    if (!this.isLoaded) {
      if (!event.isLoaded || event.didJustFinish || positionMs > MAX_INITIAL_POSITION_MS) return;
      this.isLoaded = true;
      this.applySeek();
    }
    if (this.pendingSeek || this.hasEnded) {
      if (durationMs !== this.status.durationMs) this.publish({ durationMs });
      return;
    }
    if (event.didJustFinish) return this.finish(durationMs);

    if (event.playing) this.isStarting = false;
    const isPlaying = this.resolveIsPlaying(event);
    if (isPlaying && !this.status.isPlaying) {
      // Both platforms resume after a call, even in the background. Only a lock-screen player may.
      if (!this.isOnLockScreen) return this.player.pause();
      void this.focus.acquire(this.pause);
    }
    // iOS resumes at rate 1 after a call.
    if (event.playing && Math.abs(event.playbackRate - this.rate) > 0.01) this.applyRate();
    this.publish({
      positionMs,
      durationMs,
      rate: event.playbackRate || this.rate,
      isPlaying,
      isBuffering: isPlaying && (event.isBuffering || !event.playing),
    });
  }

  private resolveIsPlaying(event: NativePlayerStatus): boolean {
    const { isPlaying } = this.status;
    if (isPlaying ? event.playing || event.isBuffering || this.isStarting : !event.playing) {
      return isPlaying;
    }
    // Either the system paused or resumed playback, or the event predates the latest command.
    // The getter tells which; it is read only here because it blocks on Android's main thread.
    return this.player.playing;
  }

  private finish(durationMs: number) {
    this.hasEnded = true;
    // ExoPlayer stays in the play state at the end, and would resume on the next seek.
    this.player.pause();
    this.publish({
      positionMs: durationMs,
      durationMs,
      isPlaying: false,
      isBuffering: false,
      didFinish: true,
    });
  }

  private fail() {
    if (this.isReleased) return;
    this.pendingSeek = null;
    this.publish({ isPlaying: false, isBuffering: false, hasError: true });
  }

  private publish(changes: Partial<PlaybackStatus>) {
    const status = { ...this.status, didFinish: false, ...changes };
    this.status = status;
    for (const listener of [...this.listeners]) {
      // A listener may issue a command, whose newer status the remaining listeners have received.
      if (this.status === status || status.didFinish) listener(status);
    }
  }
}
