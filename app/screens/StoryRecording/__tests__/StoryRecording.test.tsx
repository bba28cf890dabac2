import { act, screen, waitFor } from '@testing-library/react-native';

import { useRecitedStoriesStore } from '@/stores/recitedStories';
import { useRecordingsStore } from '@/stores/recordings';

import { pressButton } from '../../../../testing/interactions';
import { pressSystemBack } from '../../../../testing/navigation';
import { renderApp } from '../../../../testing/renderApp';

function renderRecording(step = 'retell') {
  const params = { storyId: 'fox', step };
  return renderApp({
    routes: [
      { name: 'StoryBook', params: { bookId: 'animals' } },
      { name: 'StoryRecording', params },
    ],
  });
}

async function recordScene() {
  await pressButton('My turn');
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

it('asks before discarding recorded scenes, and then deletes their files', async () => {
  const { recordingFiles } = await renderRecording();
  await recordScene();
  await screen.findByText('Got it!');

  await pressButton('Close');
  expect(recordingFiles.fileNames.size).toBe(1);
  await pressButton('Leave');

  await waitFor(() => expect(recordingFiles.fileNames.size).toBe(0));
});

it('asks before the back button discards the first scene during its recording', async () => {
  await renderRecording();
  await pressButton('My turn');
  await screen.findByRole('button', { name: 'Stop' });

  pressSystemBack();

  expect(await screen.findByRole('button', { name: 'Leave' })).toBeOnTheScreen();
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
