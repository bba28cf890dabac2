import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';
import type { ReactNode } from 'react';

import type { SyncRequest } from '@/api/generated';
import { AppNavigator } from '@/navigators/AppNavigator';
import { cancelDownloads, startDownloads } from '@/stores/downloads/actions';
import { useDownloadTasksStore, useUnfinishedDownloadsStore } from '@/stores/downloads/store';
import { createLessonSource } from '@/stores/lessonDownloads';
import { setStoryStep } from '@/stores/progress/actions';
import { useProgressStore } from '@/stores/progress/store';
import { loadStorageScope } from '@/stores/storageScope';
import { createStorySource } from '@/stores/stories';

import { apiServer } from '../../testing/apiServer';
import { HELLO_LESSON } from '../../testing/fixtures/lessons';
import { createStorySummary } from '../../testing/fixtures/stories';
import { createChildHandlers } from '../../testing/handlers/account';
import { createSyncHandler, SYNC_URL } from '../../testing/handlers/progress';
import { pressButton, recordAndMark } from '../../testing/interactions';
import { getHelloProgress, HELLO_DECK, studyLesson } from '../../testing/progress';
import { renderWithProviders, TEST_SESSION } from '../../testing/render';
import { renderApp } from '../../testing/renderApp';

const DOWNLOADS_ROUTES = [{ name: 'Downloads' }];
const lessonSource = createLessonSource(HELLO_LESSON);

function hang(): Promise<never> {
  return new Promise(() => {});
}

async function readStoredEntries() {
  await useProgressStore.getState().storage?.waitForWrites();
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Ends the process: memory is lost, and whatever the app writes while unmounting is undone. */
async function killApp() {
  const entries = await waitFor(readStoredEntries);
  screen.unmount();
  await loadStorageScope({ accountId: null, childId: null });
  useDownloadTasksStore.setState({}, true);
  // A device store is read from storage only once per process.
  const json = new Map(entries).get('myna/device/unfinishedDownloads');
  useUnfinishedDownloadsStore.setState(json ? JSON.parse(json).value : {}, true);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
}

describe('a download', () => {
  /** Starts `source`, and lets two of its files complete. */
  async function startStalledDownload(source) {
    const { fileStore } = await renderApp({ routes: DOWNLOADS_ROUTES });
    let startedCount = 0;
    fileStore.onDownload = async () => ((startedCount += 1) > 2 ? hang() : undefined);
    act(() => void startDownloads(fileStore, [source]));
    await waitFor(() => expect(fileStore.downloadedUrls).toHaveLength(2));
    return fileStore;
  }

  async function restartApp(fileStore) {
    await killApp();
    fileStore.onDownload = async () => {};
    await renderApp({ routes: DOWNLOADS_ROUTES, services: { fileStore } });
  }

  test.each([
    ['lesson', lessonSource],
    ['story', createStorySource(createStorySummary('fox'))],
  ])('of a %s completes after a kill, and fetches no file twice', async (_kind, source) => {
    const fileStore = await startStalledDownload(source);

    await restartApp(fileStore);

    await screen.findByRole('button', { name: `Delete ${source.title}` });
    expect(fileStore.downloadedUrls).toEqual([...new Set(fileStore.downloadedUrls)]);
  });

  test('that was cancelled is not resumed after a kill', async () => {
    const fileStore = await startStalledDownload(lessonSource);
    await act(() => cancelDownloads(fileStore, [lessonSource.key]));

    await restartApp(fileStore);

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
  });

  test('whose connection was closed in the background resumes in the foreground', async () => {
    const { fileStore } = await renderApp({ routes: DOWNLOADS_ROUTES });
    act(() => focusManager.setFocused(false));
    fileStore.onDownload = () => Promise.reject(new Error('The network connection was lost'));
    await act(() => startDownloads(fileStore, [lessonSource]));
    fileStore.onDownload = async () => {};

    act(() => focusManager.setFocused(true));

    expect(await screen.findByRole('button', { name: 'Delete Hello!' })).toBeOnTheScreen();
  });
});

describe('after a kill during a recording', () => {
  const routes = [{ name: 'LessonPractice', params: { deck: HELLO_DECK } }];

  beforeEach(async () => {
    await renderApp({ routes, arrange: () => studyLesson({ cardCount: 1 }) });
    await pressButton('My turn');
    await screen.findByRole('button', { name: 'Stop' });
    await killApp();
    await renderApp({ routes });
  });

  test('Practice reopens on the interrupted card, with no partial recording', async () => {
    expect(await screen.findByText('很高兴认识你。')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /recordings?/i })).toBeNull();
  });

  test('the card can be recorded again, and earlier checks are kept', async () => {
    await recordAndMark('Checked');

    expect(Object.keys(getHelloProgress().checks.preview)).toEqual(['hello.w1', 'hello.s1']);
  });
});

describe('a sync', () => {
  test('that a kill interrupted is repeated with the same operation ids', async () => {
    const requests: SyncRequest[] = [];
    apiServer.use(
      http.post<never, SyncRequest>(SYNC_URL, async ({ request }) => {
        requests.push(await request.json());
        return hang();
      }),
    );
    await renderApp({ routes: DOWNLOADS_ROUTES, arrange: () => studyLesson() });
    await waitFor(() => expect(requests).toHaveLength(1));
    await killApp();
    apiServer.use(createSyncHandler([], requests));

    await renderApp({ routes: DOWNLOADS_ROUTES });

    await waitFor(() => expect(useProgressStore.getState().queue).toEqual([]));
    expect(requests[1]).toEqual(requests[0]);
  });

  test('that a change of child interrupted is completed for that child', async () => {
    const requests: SyncRequest[] = [];
    apiServer.use(...createChildHandlers({}, { id: 'mia' }), createSyncHandler([], requests));

    await renderApp({
      routes: DOWNLOADS_ROUTES,
      async arrange() {
        await loadStorageScope({ ...TEST_SESSION, childId: 'mia' });
        setStoryStep('fox', 2);
        await loadStorageScope(TEST_SESSION);
      },
    });

    await waitFor(() =>
      expect(requests.find(({ childId }) => childId === 'mia')?.operations).toHaveLength(1),
    );
  });
});

describe('the error boundary', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('restarts the app after a render error, with its progress', async () => {
    let isBroken = true;
    function BrokenApp(): ReactNode {
      if (isBroken) throw new Error('Render failed');
      return (
        <AppNavigator initialState={{ routes: [{ name: 'Tabs', params: { screen: 'Review' } }] }} />
      );
    }
    await renderWithProviders(<BrokenApp />, { arrange: () => studyLesson() });
    isBroken = false;

    await pressButton('Try again');

    expect(await screen.findByText('Nice to meet you.')).toBeOnTheScreen();
  });

  test('opens the storage again after it failed', async () => {
    await renderApp({
      routes: DOWNLOADS_ROUTES,
      arrange: ({ fileStore }) =>
        jest.spyOn(fileStore, 'initialize').mockRejectedValueOnce(new Error('Disk full')),
    });

    await pressButton('Try again');

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
  });
});
