import type { AudioFocus } from './audioFocus';
import type { AudioPlayer } from './audioPlayer';
import type { Recorder, RecordingFiles } from './recorder';
import type { SystemSpeech } from './systemSpeech';

export interface AudioServices {
  /** The caller owns the player and must `release` it. */
  createAudioPlayer(): AudioPlayer;
  audioFocus: AudioFocus;
  recorder: Recorder;
  recordingFiles: RecordingFiles;
  systemSpeech: SystemSpeech;
}
