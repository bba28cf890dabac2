import type { VideoPlayerEvents, VideoPlayerStatus } from 'expo-video';

import type { VideoServices } from '@/services/video';
import { ExpoVideoPlayer } from '@/services/video/expoVideoPlayer';
import type { NativeVideo, NativeVideoPlayer } from '@/services/video/nativeVideo';

type Listeners = { [Name in keyof VideoPlayerEvents]?: VideoPlayerEvents[Name] };

/** An expo-video player whose position moves only when the test calls `advanceTo` or `finish`. */
class FakeNativeVideoPlayer implements NativeVideoPlayer {
  audioMixingMode: NativeVideoPlayer['audioMixingMode'] = 'auto';
  currentTime = 0;
  duration = 10;
  playing = false;
  preservesPitch = false;
  status: VideoPlayerStatus = 'loading';
  timeUpdateEventInterval = 0;
  isReleased = false;
  private rate = 1;
  private readonly listeners: Listeners = {};

  constructor(readonly uri: string) {
    void Promise.resolve().then(() => this.setStatus('readyToPlay'));
  }

  get playbackRate() {
    return this.rate;
  }

  /** Like AVPlayer, starts playback. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.setPlaying(true);
  }

  addListener<Name extends keyof VideoPlayerEvents>(name: Name, listener: VideoPlayerEvents[Name]) {
    this.listeners[name] = listener;
    return { remove: () => void delete this.listeners[name] };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.playing = false;
  }

  release() {
    this.isReleased = true;
  }

  setStatus(status: VideoPlayerStatus) {
    this.status = status;
    this.listeners.statusChange?.({ status });
  }

  setPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.listeners.playingChange?.({ isPlaying });
  }

  advanceTo(positionMs: number) {
    this.currentTime = positionMs / 1000;
    if (this.timeUpdateEventInterval === 0) return;
    this.listeners.timeUpdate?.({
      currentTime: this.currentTime,
      currentLiveTimestamp: null,
      currentOffsetFromLive: null,
      bufferedPosition: this.duration,
    });
  }

  /** Like ExoPlayer, stays in the play state. */
  finish() {
    this.currentTime = this.duration;
    this.listeners.playToEnd?.();
  }
}

/** Stands in for expo-video below the app's real video player. */
class FakeNativeVideo implements NativeVideo<FakeNativeVideoPlayer> {
  readonly players: FakeNativeVideoPlayer[] = [];
  readonly View = () => null;

  createPlayer(uri: string) {
    const player = new FakeNativeVideoPlayer(uri);
    this.players.push(player);
    return player;
  }

  getLatestPlayer(): FakeNativeVideoPlayer {
    const player = this.players.at(-1);
    if (!player) throw new Error('Expected a video player, found none');
    return player;
  }
}

export function createFakeVideoServices(): VideoServices & { nativeVideo: FakeNativeVideo } {
  const nativeVideo = new FakeNativeVideo();
  return { nativeVideo, createVideoPlayer: (focus) => new ExpoVideoPlayer(nativeVideo, focus) };
}
