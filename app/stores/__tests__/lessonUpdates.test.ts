import { http, HttpResponse } from 'msw';

import { configureApi } from '@/api/client';

import { apiServer } from '../../../testing/apiServer';
import { API_URL } from '../../../testing/apiUrl';
import { FakeFileStore } from '../../../testing/fakes/files';
import { createLessonCardSet, HELLO_LESSON } from '../../../testing/fixtures/lessons';
import { createCardSetHandler } from '../../../testing/handlers/library';
import { getHelloProgress, studyLesson } from '../../../testing/progress';
import { startDownloads } from '../downloads/actions';
import { useDownloadsStore } from '../downloads/store';
import { createLessonSource } from '../lessonDownloads';
import { updateStoredLessons } from '../lessonUpdates';
import { useProgressStore } from '../progress/store';
import { loadStorageScope } from '../storageScope';

const { signal } = new AbortController();
let fileStore: FakeFileStore;

/** Serves version 2 of the lesson, in which its last card is retired. */
function publishNewVersion() {
  const cardSet = createLessonCardSet(HELLO_LESSON.id);
  apiServer.use(
    http.get(`${API_URL}/lessons`, () =>
      HttpResponse.json([{ ...HELLO_LESSON, contentVersion: 'v2' }]),
    ),
    createCardSetHandler(() => ({
      ...cardSet,
      cards: cardSet.cards.slice(0, 2),
      contentVersion: 'v2',
    })),
  );
}

beforeEach(async () => {
  configureApi({ apiUrl: API_URL, readToken: async () => 'token', onUnauthorized: () => {} });
  await loadStorageScope({ accountId: 'account', childId: 'child' });
  fileStore = new FakeFileStore();
  useDownloadsStore.setState({}, true);
  await startDownloads(fileStore, [createLessonSource(HELLO_LESSON)]);
});
afterEach(() => loadStorageScope({ accountId: null, childId: null }));

test('a lesson download includes both voices of its cards and words', () => {
  const clipNames = ['hello.s1-female', 'hello.s1-male', 'apple-female', 'apple-male'];

  expect(fileStore.downloadedUrls).toEqual(
    expect.arrayContaining(clipNames.map((name) => `${API_URL}/media/files/${name}.m4a`)),
  );
});

test('a download is refreshed when its content version changes', async () => {
  publishNewVersion();

  await updateStoredLessons(fileStore, signal);

  expect(useDownloadsStore.getState()['lesson:hello']?.contentVersion).toBe('v2');
});

test('the stage rules run again after a content update', async () => {
  studyLesson({ cardCount: 2 });
  publishNewVersion();

  await updateStoredLessons(fileStore, signal);

  expect(getHelloProgress().lesson.stage).toBe('review');
});

test('a retired lesson leaves the downloads and the review list', async () => {
  studyLesson();
  apiServer.use(
    http.get(`${API_URL}/lessons`, () => HttpResponse.json([])),
    http.get(`${API_URL}/cards`, () => new HttpResponse(null, { status: 404 })),
  );

  await updateStoredLessons(fileStore, signal);

  expect(fileStore.listFileNames()).toEqual([]);
  expect(useProgressStore.getState().outlines['lesson:hello']?.cards).toEqual([]);
});
