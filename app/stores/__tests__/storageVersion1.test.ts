// The fixtures are what the first release leaves on a phone. Never edit them: when a format
// changes, convert its old value on reading, and expect the converted value here.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { listDeckRecords } from '@/domain/progress/childProgress';

import openApi from '../../../server/openapi.json';
import { FakeRecordingFiles } from '../../../testing/fakes/audio';
import { FakeFileStore } from '../../../testing/fakes/files';
import files from '../../../testing/fixtures/storageVersion1/files.json';
import values from '../../../testing/fixtures/storageVersion1/values.json';
import { getCheckedUnitIds } from '../checkedUnits';
import {
  deleteUnreferencedFiles,
  getMediaFileName,
  readDownloadedDocument,
} from '../downloads/files';
import { useDownloadsStore, useUnfinishedDownloadsStore } from '../downloads/store';
import { useFeedbackQueue } from '../feedbackQueue';
import { listOwnedImageSets } from '../imageSets/deletions';
import { useDraftStore } from '../imageSets/draft';
import { useParentCheckAttempts } from '../parentCheck';
import { usePasskeyOfferStore } from '../passkeyOffer';
import { useProgressStore } from '../progress/store';
import { usePendingReceipts } from '../purchases';
import { useRecitedStoriesStore } from '../recitedStories';
import { loadRecordings, useRecordingsStore } from '../recordings';
import { useReminderStore } from '../reminder';
import { useSavedImageSetsStore } from '../savedImageSets';
import { useSessionStore } from '../session';
import { useSettingsStore } from '../settings';
import { loadStorageScope } from '../storageScope';
import { discardUnsavedRecordings } from '../unsavedRecordings';

const DEVICE = 'myna/device/';
const ACCOUNT = 'myna/account/a1/';
const CHILD = 'myna/account/a1/child/c1/';

const fileStore = new FakeFileStore();
const recordingFiles = new FakeRecordingFiles();
let keysAfterLoad: readonly string[];

function listValues(keyPrefix: string) {
  return Object.entries(values)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, { value }]) => value);
}

/** Downloaded documents are API responses, which the app reads without a schema of its own. */
function getApiSchema(name: string) {
  const json = JSON.stringify(openApi.components.schemas);
  const $defs = JSON.parse(json.replaceAll('#/components/schemas/', '#/$defs/'));
  return z.fromJSONSchema({ ...$defs[name], $defs });
}

function writeValues() {
  return AsyncStorage.multiSet(
    Object.entries(values).map(([key, stored]) => [key, JSON.stringify(stored)]),
  );
}

// Device stores are read once per process.
beforeAll(async () => {
  await writeValues();
  for (const [name, content] of Object.entries(files)) {
    await fileStore.writeText(name, JSON.stringify(content));
  }
  for (const name of ['r1.m4a', 'r2.m4a', 'word.m4a']) recordingFiles.fileNames.add(name);

  await loadStorageScope({ accountId: 'a1', childId: 'c1' });
  await loadRecordings('hello.w1', recordingFiles);
  keysAfterLoad = await AsyncStorage.getAllKeys();
});

test('no value is set aside as unreadable', () => {
  expect(keysAfterLoad.filter((key) => key.endsWith('.unreadable'))).toEqual([]);
});

test.each([
  [`${DEVICE}session`, useSessionStore],
  [`${DEVICE}settings`, useSettingsStore],
  [`${DEVICE}parentCheck`, useParentCheckAttempts],
  [`${DEVICE}reminder`, useReminderStore],
  [`${DEVICE}downloads`, useDownloadsStore],
  [`${DEVICE}unfinishedDownloads`, useUnfinishedDownloadsStore],
  [`${ACCOUNT}passkeyOffer`, usePasskeyOfferStore],
  [`${ACCOUNT}pendingReceipts`, usePendingReceipts],
  [`${ACCOUNT}feedbackQueue`, useFeedbackQueue],
  [`${CHILD}imageSetDraft`, useDraftStore],
  [`${CHILD}savedImageSets`, useSavedImageSetsStore],
  [`${CHILD}recitedStories`, useRecitedStoriesStore],
])('%s is read', (key, store) => {
  expect(store.getState()).toEqual(values[key].value);
});

test('the queued deletions are read', async () => {
  await writeValues();

  expect(await listOwnedImageSets(ACCOUNT)).toContainEqual({ id: 'deleted', secret: 'secret-3' });
});

test('the checked units are read', () => {
  expect(getCheckedUnitIds('hello.p1', 'preview')).toEqual(['hello.p1#sentence-0']);
  expect(getCheckedUnitIds('fox.scene-0', undefined)).toEqual(['fox.scene-0#sentence-1']);
});

test('the recordings are read', () => {
  const { value } = values[`${CHILD}recordings/hello.w1`];

  expect(useRecordingsStore.getState()['hello.w1']).toEqual(value);
});

test('the unsaved recordings are read', () => {
  expect(discardUnsavedRecordings(recordingFiles)).toEqual({ wasRecording: true });
  expect([...recordingFiles.fileNames]).toEqual(['r1.m4a', 'r2.m4a']);
});

describe('progress', () => {
  const partitions = listValues(`${CHILD}progress/partition/`);

  test('the records are read', () => {
    const { decks, stories, sessions } = useProgressStore.getState().progress;

    expect([
      ...Object.values(decks).flatMap(listDeckRecords),
      ...Object.values(stories),
      ...Object.values(sessions),
    ]).toEqual(partitions.flatMap(({ records }) => records));
  });

  test('the queued operations and the cursor are read', () => {
    const { queue, cursor } = useProgressStore.getState();

    expect(queue).toEqual(partitions.flatMap(({ operations }) => operations));
    expect(cursor).toBe(42);
  });

  test('the outlines are read', () => {
    const { outlines } = useProgressStore.getState();

    expect(Object.values(outlines)).toEqual(listValues(`${CHILD}progress/outline/`));
  });
});

describe('downloaded files', () => {
  test.each([
    ['imageSet:pets', getApiSchema('CardSet')],
    [
      'lesson:hello',
      z.object({ lesson: getApiSchema('Lesson'), cardSet: getApiSchema('CardSet') }),
    ],
    ['story:fox', getApiSchema('Story')],
  ])('the document of %s has the fields that the API declares', async (key, schema) => {
    const document = await readDownloadedDocument(fileStore, key);

    expect(schema.safeParse(document).error).toBeUndefined();
  });

  test('a media URL resolves to its file', () => {
    expect(fileStore.findFile(getMediaFileName('/media/sit-male.m4a'))).not.toBeNull();
  });

  test('the manifests keep every file from deletion', async () => {
    await deleteUnreferencedFiles(fileStore);

    expect(fileStore.listFileNames()).toEqual(Object.keys(files));
  });
});
