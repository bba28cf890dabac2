import type { AudioMode, AudioPlayerOptions, AudioSource } from 'expo-audio';
import type { SpeechOptions } from 'expo-speech';

import type { AudioServices } from '@/services/audio';
import { createAudioServices } from '@/services/audio/createAudioServices';
import type { NativeAudio } from '@/services/audio/nativeAudio';
import type { RecordingFiles } from '@/services/audio/recorder';

import { FakeNativePlayer } from './nativePlayer';
import { FakeNativeRecorder } from './nativeRecorder';

const FILE_SIZE_BYTES = 20_000;
const SPEECH_DB = -20;
const ROOM_NOISE_DB = -60;

/** Stands in for expo-audio and expo-speech below the app's real audio services. */
export class FakeNativeAudio implements NativeAudio {
  readonly players: FakeNativePlayer[] = [];
  readonly recorders: FakeNativeRecorder[] = [];
  readonly modes: AudioMode[] = [];
  /** Every source that started playing and every text that was spoken, in order. */
  readonly outputs: AudioSource[] = [];
  permission: 'granted' | 'denied' | 'undetermined' = 'granted';
  voiceTags = ['en-US', 'zh-CN'];
  /** The `[startMs, endMs]` ranges of each recording in which the microphone hears speech. */
  speechRanges: [number, number][] = [[300, 1800]];
  /** The utterance in progress. */
  utterance: SpeechOptions | null = null;
  private readonly inactiveListeners = new Set<() => void>();

  createPlayer(options: AudioPlayerOptions) {
    const player = new FakeNativePlayer(options, (source) => this.outputs.push(source));
    this.players.push(player);
    return player;
  }

  async prepareRecorder() {
    const uri = `file:///cache/recording-${this.recorders.length + 1}.m4a`;
    const recorder = new FakeNativeRecorder(uri, (positionMs) =>
      this.speechRanges.some(([startMs, endMs]) => startMs < positionMs && positionMs <= endMs)
        ? SPEECH_DB
        : ROOM_NOISE_DB,
    );
    this.recorders.push(recorder);
    return recorder;
  }

  async setAudioMode(mode: AudioMode) {
    this.modes.push(mode);
  }

  async getRecordingPermission() {
    return { granted: this.permission === 'granted', status: this.permission };
  }

  async requestRecordingPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.getRecordingPermission();
  }

  async getVoices() {
    return this.voiceTags.map((language) => ({ language }));
  }

  speak(text: string, options: SpeechOptions) {
    this.outputs.push(text);
    this.utterance = options;
  }

  async stopSpeech() {
    this.utterance = null;
  }

  addInactiveListener(listener: () => void) {
    this.inactiveListeners.add(listener);
    return { remove: () => void this.inactiveListeners.delete(listener) };
  }

  /** Returns the one player that is playing. Throws if there are none or several. */
  getActivePlayer(): FakeNativePlayer {
    const [player, ...others] = this.players.filter(({ playing }) => playing);
    if (!player || others.length > 0) {
      throw new Error(`Expected 1 playing player, found ${others.length + (player ? 1 : 0)}`);
    }
    return player;
  }

  /** Ends the utterance in progress, or else the clip that is playing. */
  finishOutput() {
    const { utterance } = this;
    this.utterance = null;
    if (utterance) (utterance.onDone as () => void)();
    else this.getActivePlayer().finish();
  }

  enterBackground() {
    [...this.inactiveListeners].forEach((listener) => listener());
  }
}

export class FakeRecordingFiles implements RecordingFiles {
  readonly fileNames = new Set<string>();
  readonly partialFileNames = new Set<string>();

  async save(uri: string) {
    const fileName = uri.slice(uri.lastIndexOf('/') + 1);
    this.fileNames.add(fileName);
    return fileName;
  }

  getUri(fileName: string) {
    return this.fileNames.has(fileName) ? `file:///cache/recordings/${fileName}` : null;
  }

  delete(fileName: string) {
    this.fileNames.delete(fileName);
  }

  deleteAllExcept(keptFileNames: ReadonlySet<string>) {
    this.fileNames.forEach((fileName) => keptFileNames.has(fileName) || this.delete(fileName));
  }

  deletePartialFiles() {
    this.partialFileNames.clear();
  }

  getTotalSizeBytes() {
    return this.fileNames.size * FILE_SIZE_BYTES;
  }
}

export interface FakeAudioServices extends AudioServices {
  nativeAudio: FakeNativeAudio;
  recordingFiles: FakeRecordingFiles;
}

export function createFakeAudioServices(): FakeAudioServices {
  const nativeAudio = new FakeNativeAudio();
  const recordingFiles = new FakeRecordingFiles();
  return { ...createAudioServices(nativeAudio, recordingFiles), nativeAudio, recordingFiles };
}
