import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { loadStorageScope } from '@/stores/storageScope';

import { CARDS } from '../../../testing/fixtures/practice';
import {
  advanceTime,
  installFakeTimers,
  press,
  recordAttempt,
  renderPractice,
} from '../../../testing/practice';
import { renderScreen } from '../../../testing/render';
import { useRecordingTasks } from '../background/recordings';

installFakeTimers();

const LOST_MESSAGE = /Your last recording was cut off/;

function RecordingTasks() {
  useRecordingTasks();
  return null;
}

/** Kills the app, undoing whatever it writes or deletes while unmounting, and starts it again. */
async function restartApp(recordingFiles) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const fileNames = [...recordingFiles.fileNames];
  screen.unmount();
  await advanceTime();
  await loadStorageScope({ accountId: null, childId: null });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
  recordingFiles.fileNames.clear();
  fileNames.forEach((fileName) => recordingFiles.fileNames.add(fileName));
  await renderScreen(<RecordingTasks />, { services: { recordingFiles } });
}

describe('after a kill during a recording', () => {
  async function killDuringRecording() {
    const { recordingFiles } = await renderPractice([CARDS.apple]);
    await press('My turn');
    recordingFiles.partialFileNames.add('recording-1.m4a');
    await restartApp(recordingFiles);
    return recordingFiles;
  }

  it('the child is told', async () => {
    await killDuringRecording();
    expect(screen.getByText(LOST_MESSAGE)).toBeOnTheScreen();
  });

  it('the message is not repeated at the next start', async () => {
    await restartApp(await killDuringRecording());
    expect(screen.queryByText(LOST_MESSAGE)).toBeNull();
  });

  it('the partial file is deleted', async () => {
    const { partialFileNames } = await killDuringRecording();
    expect(partialFileNames.size).toBe(0);
  });
});

describe('after a kill in Compare', () => {
  it('the recording is kept without a message', async () => {
    const { recordingFiles } = await renderPractice([CARDS.apple]);
    await recordAttempt();

    await restartApp(recordingFiles);

    expect(recordingFiles.fileNames.size).toBe(1);
    expect(screen.queryByText(LOST_MESSAGE)).toBeNull();
  });

  it('the temporary attempt at one word is deleted', async () => {
    const { recordingFiles } = await renderPractice([CARDS.thanks]);
    await press('Word', 'radio');
    await recordAttempt();

    await restartApp(recordingFiles);

    expect(recordingFiles.fileNames.size).toBe(0);
  });
});
