import { createVideoPlayer, VideoView, type VideoPlayer as ExpoPlayer } from 'expo-video';
import { createElement } from 'react';

import type { VideoServices } from '.';
import { ExpoVideoPlayer } from './expoVideoPlayer';
import type { NativeVideo } from './nativeVideo';

const deviceNativeVideo: NativeVideo<ExpoPlayer> = {
  createPlayer: (uri) => createVideoPlayer(uri),
  View: ({ player }) =>
    createElement(VideoView, {
      player,
      style: { width: '100%', height: '100%' },
      nativeControls: false,
      playsInline: true,
      // iOS otherwise draws a Live Text button over a paused frame.
      allowsVideoFrameAnalysis: false,
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      surfaceType: 'textureView',
    }),
};

export function createDeviceVideoServices(): VideoServices {
  return {
    createVideoPlayer: (focus) => new ExpoVideoPlayer(deviceNativeVideo, focus),
  };
}
