import type {
  AudioMode,
  AudioPlayer,
  AudioPlayerOptions,
  AudioRecorder,
  AudioStatus,
  RecordingStatus,
} from 'expo-audio';
import type { SpeechOptions, Voice } from 'expo-speech';

interface Subscription {
  remove(): void;
}

export type NativePlayerStatus = Pick<
  AudioStatus,
  | 'currentTime'
  | 'didJustFinish'
  | 'duration'
  | 'error'
  | 'isBuffering'
  | 'isLoaded'
  | 'playbackRate'
  | 'playing'
>;

export interface NativePlayer extends Pick<
  AudioPlayer,
  | 'pause'
  | 'play'
  | 'playing'
  | 'release'
  | 'remove'
  | 'replace'
  | 'seekTo'
  | 'setActiveForLockScreen'
  | 'setPlaybackRate'
  | 'updateLockScreenMetadata'
  | 'volume'
> {
  addListener(
    event: 'playbackStatusUpdate',
    listener: (status: NativePlayerStatus) => void,
  ): Subscription;
}

export type NativeRecorderStatus = Pick<RecordingStatus, 'hasError' | 'isFinished' | 'url'>;

export interface NativeRecorder extends Pick<
  AudioRecorder,
  'getStatus' | 'record' | 'release' | 'stop'
> {
  addListener(
    event: 'recordingStatusUpdate',
    listener: (status: NativeRecorderStatus) => void,
  ): Subscription;
}

interface Permission {
  granted: boolean;
  status: string;
  canAskAgain?: boolean;
}

/** The parts of expo-audio, expo-speech and AppState that the audio services are built on. */
export interface NativeAudio {
  createPlayer(options: AudioPlayerOptions): NativePlayer;
  /** Creates a recorder with a new output file, ready for `record`. */
  prepareRecorder(): Promise<NativeRecorder>;
  setAudioMode(mode: AudioMode): Promise<void>;
  getRecordingPermission(): Promise<Permission>;
  requestRecordingPermission(): Promise<Permission>;
  getVoices(): Promise<Pick<Voice, 'language'>[]>;
  speak(text: string, options: SpeechOptions): void;
  stopSpeech(): Promise<void>;
  /** Calls `listener` whenever the app leaves the active state. */
  addInactiveListener(listener: () => void): Subscription;
}
