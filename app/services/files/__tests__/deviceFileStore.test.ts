import { File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from '../deviceFileStore';
import { DiskFullError } from '../fileStore';

const CLIP_URL = 'https://api.example.com/media/clip.m4a';
const { signal } = new AbortController();

async function createInitializedStore() {
  const fileStore = createDeviceFileStore();
  await fileStore.initialize();
  return fileStore;
}

afterEach(() => jest.restoreAllMocks());

test('a written file is readable from a new store instance', async () => {
  await (await createInitializedStore()).writeText('lesson.json', '{"title":"你好"}');

  const fileStore = await createInitializedStore();

  expect(await fileStore.readText('lesson.json')).toBe('{"title":"你好"}');
});

test('a completed download is listed', async () => {
  const fileStore = await createInitializedStore();

  await fileStore.downloadFile(CLIP_URL, 'complete.m4a', signal);

  expect(fileStore.listFileNames()).toContain('complete.m4a');
});

test('an interrupted download leaves no file', async () => {
  const fileStore = await createInitializedStore();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    new File(destination.uri).write('truncated');
    throw new Error('Connection reset');
  });

  await expect(fileStore.downloadFile(CLIP_URL, 'partial.m4a', signal)).rejects.toThrow('reset');

  expect(fileStore.findFile('partial.m4a')).toBeNull();
});

test('a download is rejected when the disk is almost full', async () => {
  const fileStore = await createInitializedStore();
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1024);

  await expect(fileStore.downloadFile(CLIP_URL, 'large.m4a', signal)).rejects.toThrow(
    DiskFullError,
  );
});

test('a deleted file is not found', async () => {
  const fileStore = await createInitializedStore();
  await fileStore.writeText('deleted.json', '{}');

  await fileStore.deleteFile('deleted.json');

  expect(fileStore.findFile('deleted.json')).toBeNull();
});
