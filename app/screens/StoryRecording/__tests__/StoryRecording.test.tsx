import { act, screen, waitFor } from '@testing-library/react-native';

import { useRecitedStoriesStore } from '@/stores/recitedStories';
import { useRecordingsStore } from '@/stores/recordings';

import { pressButton } from '../../../../testing/interactions';
import { pressSystemBack } from '../../../../testing/navigation';
import { renderApp } from '../../../../testing/renderApp';

function renderRecording(step = 'retell', services = {}) {
  const params = { storyId: 'fox', step };
  return renderApp({
    services,
    routes: [
      { name: 'StoryBook', params: { bookId: 'animals' } },
      { name: 'StoryRecording', params },
    ],
  });
}

async function recordScene(buttonName = 'My turn') {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Stop' });
  await act(() => jest.advanceTimersByTimeAsync(2500));
  await pressButton('Stop');
}

async function recordStory() {
  await recordScene();
  await pressButton('Next');
  await recordScene();
  await pressButton('Finish');
}

function listSavedFileNames() {
  const [recording] = useRecordingsStore.getState()['fox.retell'] ?? [];
  return recording?.segments.map(({ fileName }) => fileName);
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('saves the scenes as the segments of one recording', async () => {
  await renderRecording();
  await recordStory();
  await pressButton('Checked');

  await waitFor(() =>
    expect(useRecordingsStore.getState()['fox.retell']).toMatchObject([
      { result: 'checked', segments: [{}, {}] },
    ]),
  );
});

it('finishes the story when its recitation is checked', async () => {
  await renderRecording('recite');
  await recordStory();
  await pressButton('Checked');

  expect(useRecitedStoriesStore.getState().storyIds).toEqual(['fox']);
});

it('plays the segments back as one story', async () => {
  const { nativeAudio } = await renderRecording();
  await recordStory();

  await pressButton('Play my story');
  await waitFor(() => expect(nativeAudio.outputs).toHaveLength(1));
  act(() => nativeAudio.finishOutput());

  await waitFor(() =>
    expect(nativeAudio.outputs).toEqual([
      'file:///cache/recordings/recording-1.m4a',
      'file:///cache/recordings/recording-2.m4a',
    ]),
  );
});

it('asks for another try after silence', async () => {
  const { nativeAudio, recordingFiles } = await renderRecording();
  nativeAudio.speechRanges = [];
  await recordScene();

  expect(await screen.findByText('I couldn’t hear you.')).toBeOnTheScreen();
  expect(recordingFiles.fileNames.size).toBe(0);
});

it('does not repeat the prompt about silence on the next scene', async () => {
  const { nativeAudio } = await renderRecording();
  await recordScene();
  nativeAudio.speechRanges = [];
  await recordScene('Record again');

  await pressButton('Next');

  expect(screen.getByText('What happens here?')).toBeOnTheScreen();
});

it('replaces only the scene that is recorded again', async () => {
  const { recordingFiles } = await renderRecording();
  await recordScene();
  await pressButton('Next');
  await recordScene();

  await pressButton('Previous');
  await recordScene('Record again');

  await waitFor(() => expect(listSavedFileNames()).toEqual(['recording-3.m4a', 'recording-2.m4a']));
  expect(recordingFiles.fileNames.size).toBe(2);
});

it('keeps the scene that the back button interrupts', async () => {
  await renderRecording();
  await pressButton('My turn');
  await act(() => jest.advanceTimersByTimeAsync(2500));

  pressSystemBack();

  await waitFor(() => expect(listSavedFileNames()).toEqual(['recording-1.m4a']));
});

it('does not mark the last recording a second time', async () => {
  await renderRecording();
  await recordStory();
  await pressButton('Again');

  await pressButton('My last recording');

  expect(screen.getByRole('button', { name: 'Play my story' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Checked' })).toBeNull();
});

describe('after a restart', () => {
  async function restartApp({ recordingFiles }) {
    screen.unmount();
    await renderRecording('retell', { recordingFiles });
  }

  it('resumes at the first scene that is not recorded', async () => {
    const services = await renderRecording();
    await recordScene();
    await screen.findByText('Got it!');

    await restartApp(services);

    expect(await screen.findByText('Welcome back!')).toBeOnTheScreen();
    expect(screen.getByText('Scene 2 of 2')).toBeOnTheScreen();
  });

  it('offers a finished story for marking', async () => {
    const services = await renderRecording();
    await recordStory();

    await restartApp(services);

    expect(await screen.findByRole('button', { name: 'Checked' })).toBeOnTheScreen();
  });

  it('starts at the first scene once the story is marked', async () => {
    const services = await renderRecording();
    await recordStory();
    await pressButton('Checked');

    await restartApp(services);

    expect(await screen.findByText('Scene 1 of 2')).toBeOnTheScreen();
  });

  it('starts at the first scene if the system has purged a scene', async () => {
    const services = await renderRecording();
    await recordScene();
    await screen.findByText('Got it!');
    services.recordingFiles.fileNames.clear();

    await restartApp(services);

    expect(await screen.findByText('Scene 1 of 2')).toBeOnTheScreen();
  });
});

it('explains a denied microphone', async () => {
  const { nativeAudio } = await renderRecording();
  nativeAudio.permission = 'denied';
  await pressButton('My turn');
  expect(await screen.findByText('The microphone is off')).toBeOnTheScreen();
});

it('reveals the text of a recitation only on request', async () => {
  await renderRecording('recite');
  await pressButton('Show a hint');
  expect(screen.queryByText('hungry.')).toBeNull();

  await pressButton('Show the words');
  expect(screen.getByText('hungry.')).toBeOnTheScreen();
});
