import { act, screen } from '@testing-library/react-native';

import { startDownloads } from '@/stores/downloads/actions';
import { useDownloadsStore, type DownloadSource } from '@/stores/downloads/store';
import { createLessonSource } from '@/stores/lessonDownloads';

import { HELLO_LESSON } from '../../../../testing/fixtures/lessons';
import { pressButton } from '../../../../testing/interactions';
import { renderScreen } from '../../../../testing/render';
import { DownloadsScreen } from '../DownloadsScreen';

const lessonSource = createLessonSource(HELLO_LESSON);

async function renderDownloads(sources: DownloadSource[], error?: Error) {
  const { fileStore } = await renderScreen(<DownloadsScreen />);
  if (error) fileStore.onDownload = () => Promise.reject(error);
  await act(() => startDownloads(fileStore, sources));
  fileStore.onDownload = async () => {};
  return fileStore;
}

test('deleting the only download frees its files and shows the empty state', async () => {
  const fileStore = await renderDownloads([lessonSource]);

  await pressButton('Delete Hello!');

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
  expect(fileStore.listFileNames()).toEqual([]);
});

test('a failed download can be retried', async () => {
  await renderDownloads([lessonSource], new Error('Connection reset'));

  await pressButton('Try Hello! again');

  expect(await screen.findByRole('button', { name: 'Delete Hello!' })).toBeOnTheScreen();
});

test('deleting all downloads keeps saved image sets', async () => {
  await renderDownloads([
    lessonSource,
    { ...lessonSource, key: 'imageSet:pets', kind: 'imageSet' },
  ]);

  await pressButton('Delete all');
  await pressButton('Delete');

  expect(Object.keys(useDownloadsStore.getState())).toEqual(['imageSet:pets']);
});
