import AsyncStorage from '@react-native-async-storage/async-storage';
import { http, HttpResponse } from 'msw';

import { configureApi } from '@/api/client';
import type { SyncRequest, SyncResponse } from '@/api/generated';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { createSyncHandler, SYNC_URL } from '../../../../testing/handlers/progress';
import { getHelloProgress, HELLO_DECK, studyLesson } from '../../../../testing/progress';
import { getChildKeyPrefix, loadStorageScope } from '../../storageScope';
import { addPracticeTime, markCard, setStoryPosition, setStoryStep } from '../actions';
import { useProgressStore } from '../store';
import { synchronizeProgress, synchronizeSibling } from '../sync';

const SCOPE = { accountId: 'account', childId: 'child' };
const SIGNED_OUT = { accountId: null, childId: null };
const LONG_AGO = '2026-01-05T00:00:00Z';

const getState = useProgressStore.getState;

async function restartApp() {
  await loadStorageScope(SIGNED_OUT);
  await loadStorageScope(SCOPE);
}

function recordSyncRequests(serverRecords: SyncResponse['records'] = []): SyncRequest[] {
  const requests: SyncRequest[] = [];
  apiServer.use(createSyncHandler(serverRecords, requests));
  return requests;
}

function createServerCheck(cardId: string): SyncResponse['records'][number] {
  return {
    type: 'cardCheck',
    lessonId: HELLO_DECK.id,
    cardId,
    stage: 'preview',
    checkedAt: LONG_AGO,
  };
}

beforeEach(async () => {
  configureApi({ apiUrl: API_URL, readToken: async () => 'token', onUnauthorized: () => {} });
  await loadStorageScope(SCOPE);
});
afterEach(() => loadStorageScope(SIGNED_OUT));

describe('storage', () => {
  test('progress, outlines and the order of the queue survive a restart', async () => {
    setStoryStep('fox', 2);
    studyLesson();
    setStoryPosition('hare', 1500);
    const { progress, outlines, queue } = getState();

    await restartApp();

    expect(getState()).toMatchObject({ progress, outlines, queue });
  });

  test('a sibling starts with no progress', async () => {
    studyLesson();

    await loadStorageScope({ ...SCOPE, childId: 'sibling' });

    expect(getState().progress.decks).toEqual({});
  });

  test('a check whose write failed is saved with the next change', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
    markCard(HELLO_DECK, 'hello.w1', 'checked');

    setStoryStep('fox', 2);
    await restartApp();

    expect(getHelloProgress().checks.preview).toHaveProperty(['hello.w1']);
  });

  test('an unreadable partition is pulled from the server again', async () => {
    recordSyncRequests([createServerCheck('hello.w1')]);
    await synchronizeProgress();
    await loadStorageScope(SIGNED_OUT);
    const keyPrefix = getChildKeyPrefix(SCOPE.accountId, SCOPE.childId);
    await AsyncStorage.setItem(`${keyPrefix}progress/partition/lesson:hello`, '{"version":0}');

    await loadStorageScope(SCOPE);
    await synchronizeProgress();

    expect(getHelloProgress().checks.preview).toHaveProperty(['hello.w1']);
  });
});

describe('sync', () => {
  test('an acknowledged queue stays empty after a restart', async () => {
    studyLesson();

    await synchronizeProgress();
    await restartApp();

    expect(getState().queue).toEqual([]);
  });

  test('story step 4 reached offline wins over step 2 on the server and is sent once', async () => {
    const requests = recordSyncRequests([
      { type: 'storyProgress', storyId: 'fox', step: 2, lastPositionMs: 0, updatedAt: LONG_AGO },
    ]);
    await synchronizeProgress();
    setStoryStep('fox', 3);
    setStoryStep('fox', 4);
    await restartApp();

    await synchronizeProgress();
    await synchronizeProgress();

    expect(requests.flatMap(({ operations }) => operations)).toMatchObject([
      { record: { step: 4 } },
    ]);
    expect(getState().progress.stories.fox?.step).toBe(4);
  });

  test('checks pulled from another device complete the lesson', async () => {
    studyLesson({ cardCount: 1 });
    recordSyncRequests([createServerCheck('hello.s1'), createServerCheck('hello.g1')]);

    await synchronizeProgress();

    expect(getHelloProgress().lesson.stage).toBe('review');
  });

  test.each([
    ['a network error', () => HttpResponse.error()],
    ['status 401', () => new HttpResponse(null, { status: 401 })],
    ['status 503', () => new HttpResponse(null, { status: 503 })],
  ])('%s leaves the queue unchanged', async (_name, respond) => {
    studyLesson();
    const { queue } = getState();
    apiServer.use(http.post(SYNC_URL, respond));

    await expect(synchronizeProgress()).rejects.toThrow();

    expect(getState().queue).toEqual(queue);
  });

  test('a rejected operation leaves the queue', async () => {
    setStoryStep('fox', 7);
    const rejectedOperationIds = getState().queue.map(({ id }) => id);
    const response = { records: [], cursor: 0, hasMore: false, rejectedOperationIds };
    apiServer.use(http.post(SYNC_URL, () => HttpResponse.json(response)));

    await synchronizeProgress();

    expect(getState().queue).toEqual([]);
  });

  test('a long queue is sent in batches of 200', async () => {
    for (let index = 0; index < 201; index += 1) setStoryStep(`story-${index}`, 2);
    const requests = recordSyncRequests();

    await synchronizeProgress();

    expect(requests.map(({ operations }) => operations.length)).toEqual([200, 1]);
  });

  test('a response that arrives after a switch of child is discarded', async () => {
    recordSyncRequests([createServerCheck('hello.w1')]);
    const sync = synchronizeProgress();

    await loadStorageScope({ ...SCOPE, childId: 'sibling' });
    await sync;

    expect(getState().progress.decks).toEqual({});
  });

  test('the ids of an image set are never sent', async () => {
    markCard({ kind: 'imageSet', id: 'private-set' }, 'private-card', 'checked');
    const requests = recordSyncRequests();

    await synchronizeProgress();

    expect(JSON.stringify(requests)).not.toContain('private');
  });
});

describe("a sibling's queue", () => {
  beforeEach(async () => {
    setStoryStep('fox', 2);
    await loadStorageScope({ ...SCOPE, childId: 'sibling' });
  });

  test("is sent under the sibling's id", async () => {
    const requests = recordSyncRequests();

    await synchronizeSibling(SCOPE.accountId, SCOPE.childId);

    expect(requests).toMatchObject([{ childId: 'child', operations: [{ record: { step: 2 } }] }]);
  });

  test('is empty afterwards', async () => {
    await synchronizeSibling(SCOPE.accountId, SCOPE.childId);

    await loadStorageScope(SCOPE);
    expect(getState()).toMatchObject({ queue: [], progress: { stories: { fox: { step: 2 } } } });
  });

  test('pulls nothing into the selected child', async () => {
    recordSyncRequests([createServerCheck('hello.w1')]);

    await synchronizeSibling(SCOPE.accountId, SCOPE.childId);

    expect(getState().progress.decks).toEqual({});
  });

  test('does not overwrite what the sibling does on being selected during the request', async () => {
    apiServer.use(
      http.post(SYNC_URL, async () => {
        await loadStorageScope(SCOPE);
        setStoryStep('fox', 3);
        return HttpResponse.json({ records: [], cursor: 0, hasMore: false });
      }),
    );

    await synchronizeSibling(SCOPE.accountId, SCOPE.childId);

    await restartApp();
    expect(getState().queue).toMatchObject([{ record: { step: 3 } }]);
  });
});

test('practice time of one day accumulates in one session', () => {
  addPracticeTime(1000);
  addPracticeTime(500);

  expect(Object.values(getState().progress.sessions)).toMatchObject([{ durationMs: 1500 }]);
});

test('a story step never goes down', () => {
  setStoryStep('fox', 4);
  setStoryStep('fox', 2);

  expect(getState().progress.stories.fox?.step).toBe(4);
});
