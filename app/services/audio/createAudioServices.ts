import { createAudioFocus } from './audioFocus';
import { ExpoAudioPlayer } from './expoAudioPlayer';
import { ExpoRecorder } from './expoRecorder';
import { ExpoSystemSpeech } from './expoSystemSpeech';
import type { AudioServices } from './index';
import type { NativeAudio } from './nativeAudio';
import type { RecordingFiles } from './recorder';

export function createAudioServices(
  native: NativeAudio,
  recordingFiles: RecordingFiles,
): AudioServices {
  const audioFocus = createAudioFocus();
  const lockScreenFocus = createAudioFocus();
  return {
    createAudioPlayer: () => new ExpoAudioPlayer(native, audioFocus, lockScreenFocus),
    audioFocus,
    recorder: new ExpoRecorder(native, audioFocus, recordingFiles),
    recordingFiles,
    systemSpeech: new ExpoSystemSpeech(native, audioFocus),
  };
}
