import type { VideoPlayer as ExpoPlayer, VideoPlayerEvents } from 'expo-video';
import type { ComponentType } from 'react';

/** The part of an expo-video player that the app uses. */
export interface NativeVideoPlayer extends Pick<
  ExpoPlayer,
  | 'audioMixingMode'
  | 'currentTime'
  | 'duration'
  | 'pause'
  | 'play'
  | 'playbackRate'
  | 'playing'
  | 'preservesPitch'
  | 'release'
  | 'status'
  | 'timeUpdateEventInterval'
> {
  addListener<Name extends keyof VideoPlayerEvents>(
    name: Name,
    listener: VideoPlayerEvents[Name],
  ): { remove(): void };
}

/** The part of expo-video that the app uses. */
export interface NativeVideo<Player extends NativeVideoPlayer> {
  createPlayer(uri: string): Player;
  View: ComponentType<{ player: Player }>;
}
