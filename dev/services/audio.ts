import { AudioModule } from 'expo-audio';

import type { AudioServices } from '@/services/audio';
import { createAudioServices } from '@/services/audio/createAudioServices';
import { deviceNativeAudio, RECORDING_OPTIONS } from '@/services/audio/device';
import type { NativeAudio } from '@/services/audio/nativeAudio';
import type { RecordingFiles } from '@/services/audio/recorder';

import { BrowserAudioPlayer } from './browserAudioPlayer';

/** The web build of expo-audio exports its recorder class under another name. */
const { AudioRecorderWeb } = AudioModule as unknown as {
  AudioRecorderWeb: typeof AudioModule.AudioRecorder;
};

async function queryMicrophonePermission() {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return { granted: state === 'granted', status: state };
}

const browserNativeAudio: NativeAudio = {
  ...deviceNativeAudio,
  createPlayer: ({ updateInterval }) => new BrowserAudioPlayer(updateInterval),
  // expo-audio's web implementation prompts instead of only reading the permission.
  getRecordingPermission: queryMicrophonePermission,
  async prepareRecorder() {
    const recorder = new AudioRecorderWeb(RECORDING_OPTIONS);
    await recorder.prepareToRecordAsync();
    // The web recorder neither stops its 60 s timer nor frees the microphone on release.
    let isStopped = false;
    const stop = recorder.stop.bind(recorder);
    recorder.stop = async () => {
      if (isStopped) return;
      isStopped = true;
      await stop();
    };
    recorder.release = () => {
      if (!isStopped) recorder.record();
      void recorder.stop();
    };
    return recorder;
  },
};

/** Keeps blob URLs, which a page reload invalidates as if the system had purged the files. */
function createBrowserRecordingFiles(): RecordingFiles {
  const sizesByUrl = new Map<string, number>();
  function deleteFile(url: string): void {
    if (sizesByUrl.delete(url)) URL.revokeObjectURL(url);
  }
  return {
    async save(uri) {
      const blob = await (await fetch(uri)).blob();
      sizesByUrl.set(uri, blob.size);
      return uri;
    },
    getUri: (fileName) => (sizesByUrl.has(fileName) ? fileName : null),
    delete: deleteFile,
    deleteAllExcept(keptFileNames) {
      [...sizesByUrl.keys()].filter((url) => !keptFileNames.has(url)).forEach(deleteFile);
    },
    // The browser's recorder holds its data in memory.
    deletePartialFiles: () => undefined,
    getTotalSizeBytes: () => [...sizesByUrl.values()].reduce((total, size) => total + size, 0),
  };
}

export function createBrowserAudioServices(): AudioServices {
  return createAudioServices(browserNativeAudio, createBrowserRecordingFiles());
}
