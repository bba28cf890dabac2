import { AudioModule } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { createDeviceAudioServices, deviceNativeAudio } from '../device';

// The native module is absent under Jest, and expo-audio reads it on import.
jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioRecorder: jest.fn(() => ({ prepareToRecordAsync: jest.fn(), release: jest.fn() })),
  },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
}));

const AudioRecorder = jest.mocked(AudioModule.AudioRecorder);

describe('the device recorder', () => {
  it('records metered mono AAC into the cache directory', async () => {
    await deviceNativeAudio.prepareRecorder();
    expect(AudioRecorder).toHaveBeenLastCalledWith(
      expect.objectContaining({
        directory: 'cache',
        numberOfChannels: 1,
        isMeteringEnabled: true,
        outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4',
      }),
    );
  });

  it('is prepared once, with options, so that iOS creates a new file', async () => {
    await deviceNativeAudio.prepareRecorder();
    const { prepareToRecordAsync } = AudioRecorder.mock.results.at(-1)!.value;
    expect(prepareToRecordAsync.mock.calls).toEqual([
      [expect.objectContaining({ extension: '.m4a' })],
    ]);
  });
});

describe('the device recording files', () => {
  async function saveFile(name: string) {
    const { recordingFiles } = createDeviceAudioServices();
    const file = new File(Paths.cache, name);
    file.create();
    return { recordingFiles, fileName: await recordingFiles.save(file.uri) };
  }

  it('are addressed by name inside the cache directory', async () => {
    const { recordingFiles, fileName } = await saveFile('a.m4a');
    expect(fileName).toBe('a.m4a');
    expect(recordingFiles.getUri(fileName)).toBe(new File(Paths.cache, 'recordings', 'a.m4a').uri);
  });

  it('have no URI once deleted', async () => {
    const { recordingFiles, fileName } = await saveFile('b.m4a');
    recordingFiles.delete(fileName);
    expect(recordingFiles.getUri(fileName)).toBeNull();
  });
});

describe('the inactive listener', () => {
  it.each<[AppStateStatus, number]>([
    ['inactive', 1],
    ['background', 1],
    ['active', 0],
  ])('on the state %s is called %i times', (state, expectedCount) => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const listener = jest.fn();
    deviceNativeAudio.addInactiveListener(listener);
    addEventListener.mock.lastCall?.[1](state);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

it('deletes the partial file of a recording that a kill interrupted', () => {
  const directory = new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
  directory.create();
  new File(directory, 'partial.m4a').create();

  createDeviceAudioServices().recordingFiles.deletePartialFiles();

  expect(directory.list()).toEqual([]);
});
