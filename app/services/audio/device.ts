import {
  AudioModule,
  AudioQuality,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { AppState, Platform } from 'react-native';

import { createAudioServices } from './createAudioServices';
import type { AudioServices } from './index';
import type { NativeAudio } from './nativeAudio';
import type { RecordingFiles } from './recorder';

/** Mono AAC. The library's presets are stereo, or AMR on Android. */
export const RECORDING_OPTIONS: RecordingOptions = {
  // Neither platform backs up the cache directory, so recordings stay on the device.
  directory: 'cache',
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

async function prepareRecorder() {
  // The constructor, unlike prepareToRecordAsync, expects the platform's options at the top level.
  const { android, ios, web: _web, ...commonOptions } = RECORDING_OPTIONS;
  const platformOptions = Platform.OS === 'ios' ? ios : android;
  const recorder = new AudioModule.AudioRecorder({ ...commonOptions, ...platformOptions });
  try {
    // iOS creates a new file only when the options are passed again.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

export const deviceNativeAudio: NativeAudio = {
  createPlayer: (options) => createAudioPlayer(null, options),
  prepareRecorder,
  setAudioMode: setAudioModeAsync,
  getRecordingPermission: getRecordingPermissionsAsync,
  requestRecordingPermission: requestRecordingPermissionsAsync,
  getVoices: getAvailableVoicesAsync,
  speak,
  stopSpeech: stop,
  addInactiveListener: (listener) =>
    AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    }),
};

/** Where expo-audio writes a recording in progress, in the cache directory. */
const RECORDER_DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

function getRecordingsDirectory() {
  return new Directory(Paths.cache, 'recordings');
}

function listFiles(directory: Directory) {
  return directory.exists ? directory.list() : [];
}

const deviceRecordingFiles: RecordingFiles = {
  async save(uri) {
    const directory = getRecordingsDirectory();
    directory.create({ idempotent: true });
    const file = new File(uri);
    const fileName = file.name;
    await file.move(new File(directory, fileName));
    return fileName;
  },
  getUri(fileName) {
    const file = new File(getRecordingsDirectory(), fileName);
    return file.exists ? file.uri : null;
  },
  delete(fileName) {
    const file = new File(getRecordingsDirectory(), fileName);
    if (file.exists) file.delete();
  },
  deleteAllExcept(keptFileNames) {
    listFiles(getRecordingsDirectory())
      .filter((file) => !keptFileNames.has(file.name))
      .forEach((file) => file.delete());
  },
  deletePartialFiles() {
    listFiles(new Directory(Paths.cache, RECORDER_DIRECTORY_NAME)).forEach((file) => file.delete());
  },
  getTotalSizeBytes() {
    const directory = getRecordingsDirectory();
    return directory.exists ? (directory.size ?? 0) : 0;
  },
};

export function createDeviceAudioServices(): AudioServices {
  return createAudioServices(deviceNativeAudio, deviceRecordingFiles);
}
