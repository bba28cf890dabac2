import { DiskFullError } from '@/services/files';

import { FakeFileStore } from '../../../../testing/fakes/files';
import { cancelDownloads, removeDownloads, startDownloads } from '../actions';
import { getMediaFileName, readDownloadedDocument } from '../files';
import { useDownloadsStore, useDownloadTasksStore, type DownloadSource } from '../store';

let fileStore: FakeFileStore;

function createSource(key: string, mediaUrls: string[], contentVersion = 'v1'): DownloadSource {
  const content = { document: { contentVersion }, mediaUrls, contentVersion };
  return { key, kind: 'lesson', title: key, imageUrl: null, loadContent: async () => content };
}

function failDownloadOf(failingUrl: string, error = new Error('Connection reset')) {
  fileStore.onDownload = async (url) => {
    if (url === failingUrl) throw error;
  };
}

function hasMediaFile(url: string): boolean {
  return fileStore.findFile(getMediaFileName(url)) !== null;
}

beforeEach(() => {
  fileStore = new FakeFileStore();
  useDownloadsStore.setState({}, true);
  useDownloadTasksStore.setState({}, true);
});

test('a complete download has its document and its size', async () => {
  await startDownloads(fileStore, [createSource('first', ['/a.m4a', '/b.m4a'])]);

  expect(await readDownloadedDocument(fileStore, 'first')).toEqual({ contentVersion: 'v1' });
  expect(useDownloadsStore.getState().first?.sizeBytes).toBeGreaterThan(20_000);
});

test('a partial download is not listed as complete', async () => {
  failDownloadOf('/b.m4a');

  const result = await startDownloads(fileStore, [createSource('first', ['/a.m4a', '/b.m4a'])]);

  expect(result).toBe('error');
  expect(useDownloadsStore.getState()).toEqual({});
});

test('a full disk is reported as such', async () => {
  failDownloadOf('/a.m4a', new DiskFullError('a.m4a'));

  expect(await startDownloads(fileStore, [createSource('first', ['/a.m4a'])])).toBe('diskFull');
});

test('a retry fetches only the missing files', async () => {
  const source = createSource('first', ['/a.m4a', '/b.m4a']);
  failDownloadOf('/b.m4a');
  await startDownloads(fileStore, [source]);
  fileStore.onDownload = async () => {};

  await startDownloads(fileStore, [source]);

  expect(fileStore.downloadedUrls).toEqual(['/a.m4a', '/b.m4a']);
});

test('a download in progress is not started twice', async () => {
  const source = createSource('first', ['/a.m4a']);

  await Promise.all([startDownloads(fileStore, [source]), startDownloads(fileStore, [source])]);

  expect(fileStore.downloadedUrls).toEqual(['/a.m4a']);
});

test('cancelling a group leaves no file', async () => {
  const sources = [createSource('first', ['/a.m4a', '/b.m4a']), createSource('second', ['/c.m4a'])];
  fileStore.onDownload = async (url) => {
    if (url === '/b.m4a') await cancelDownloads(fileStore, ['first', 'second']);
  };

  expect(await startDownloads(fileStore, sources)).toBe('cancelled');
  expect(fileStore.listFileNames()).toEqual([]);
});

test('deleting a download keeps the files that another one shares', async () => {
  const sources = [
    createSource('first', ['/own.m4a', '/shared.m4a']),
    createSource('second', ['/shared.m4a']),
  ];
  await startDownloads(fileStore, sources);

  await removeDownloads(fileStore, ['first']);

  expect([hasMediaFile('/own.m4a'), hasMediaFile('/shared.m4a')]).toEqual([false, true]);
});

test('deleting a download keeps the files of one in progress', async () => {
  await startDownloads(fileStore, [createSource('first', ['/shared.m4a'])]);
  fileStore.onDownload = () => removeDownloads(fileStore, ['first']);

  await startDownloads(fileStore, [createSource('second', ['/shared.m4a', '/own.m4a'])]);

  expect(hasMediaFile('/shared.m4a')).toBe(true);
});

test('a refresh deletes the files of the previous version', async () => {
  await startDownloads(fileStore, [createSource('first', ['/old.m4a'])]);

  await startDownloads(fileStore, [createSource('first', ['/new.m4a'], 'v2')]);

  expect([hasMediaFile('/old.m4a'), hasMediaFile('/new.m4a')]).toEqual([false, true]);
});

test('a failed refresh keeps the previous version', async () => {
  await startDownloads(fileStore, [createSource('first', ['/old.m4a'])]);
  failDownloadOf('/new.m4a');

  await startDownloads(fileStore, [createSource('first', ['/new.m4a'], 'v2')]);

  expect(await readDownloadedDocument(fileStore, 'first')).toEqual({ contentVersion: 'v1' });
});
