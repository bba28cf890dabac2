import { onlineManager } from '@tanstack/react-query';

import { resolveApiUrl } from '@/api/client';
import { getErrorStatus, isOfflineError } from '@/api/errors';
import { DiskFullError, type FileStore } from '@/services/files';

import {
  deleteUnreferencedFiles,
  getDocumentFileName,
  getManifestFileName,
  getMediaFileName,
} from './files';
import {
  useDownloadsStore,
  useDownloadTasksStore,
  useUnfinishedDownloadsStore,
  type Download,
  type DownloadFailure,
  type DownloadSource,
  type DownloadTask,
} from './store';

const PARALLEL_FILE_COUNT = 4;

export type DownloadResult = 'downloaded' | 'cancelled' | DownloadFailure;

function omitKeys<Value>(table: Record<string, Value>, keys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(table).filter(([key]) => !keys.includes(key)));
}

function classifyFailure(error: unknown): DownloadFailure {
  if (error instanceof DiskFullError) return 'diskFull';
  if (getErrorStatus(error) === 403) return 'subscription';
  return isOfflineError(error) || !onlineManager.isOnline() ? 'offline' : 'error';
}

function addTasks(tasks: DownloadTask[]): void {
  useDownloadTasksStore.setState(Object.fromEntries(tasks.map((task) => [task.source.key, task])));
  // An image set is saved only by the call that awaits its download, and Spell requests its letters.
  const descriptions = tasks
    .map(({ source: { loadContent, ...description } }) => description)
    .filter(({ kind }) => kind === 'lesson' || kind === 'story');
  useUnfinishedDownloadsStore.setState(
    Object.fromEntries(descriptions.map((description) => [description.key, description])),
  );
}

function removeTasks(keys: string[]): void {
  useDownloadTasksStore.setState((tasks) => omitKeys(tasks, keys), true);
  useUnfinishedDownloadsStore.setState((descriptions) => omitKeys(descriptions, keys), true);
}

/** Does nothing once `task` has been cancelled or replaced by a retry. */
function updateTask({ source, controller }: DownloadTask, changes: Partial<DownloadTask>): void {
  const current = useDownloadTasksStore.getState()[source.key];
  if (current?.controller !== controller) return;
  useDownloadTasksStore.setState({ [source.key]: { ...current, ...changes } });
}

async function downloadMedia(fileStore: FileStore, task: DownloadTask, mediaUrls: string[]) {
  const { signal } = task.controller;
  const remainingUrls = [...mediaUrls];
  let completedCount = 0;

  async function downloadRemainingFiles(): Promise<void> {
    for (let url = remainingUrls.shift(); url && !signal.aborted; url = remainingUrls.shift()) {
      const fileName = getMediaFileName(url);
      if (!fileStore.findFile(fileName)) {
        await fileStore.downloadFile(resolveApiUrl(url), fileName, signal);
      }
      completedCount += 1;
      updateTask(task, { fraction: completedCount / mediaUrls.length });
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_FILE_COUNT }, downloadRemainingFiles));
}

function assertNotAborted({ source, controller }: DownloadTask): void {
  if (controller.signal.aborted) throw new Error(`Download key=${source.key} was cancelled`);
}

async function writeDownload(fileStore: FileStore, task: DownloadTask): Promise<Download> {
  const { loadContent, ...description } = task.source;
  assertNotAborted(task);
  const content = await loadContent(task.controller.signal);
  const mediaUrls = [...new Set(content.mediaUrls)];
  const documentFileName = getDocumentFileName(description.key);
  const manifestFileName = getManifestFileName(description.key);
  const fileNames = [...mediaUrls.map(getMediaFileName), documentFileName, manifestFileName];
  updateTask(task, { fileNames });

  await downloadMedia(fileStore, task, mediaUrls);
  assertNotAborted(task);
  // The previous version's document stays usable until all of the new media is on the device.
  await fileStore.writeText(documentFileName, JSON.stringify(content.document));
  await fileStore.writeText(manifestFileName, JSON.stringify(fileNames));
  assertNotAborted(task);

  const sizeBytes = fileNames.reduce(
    (total, fileName) => total + (fileStore.findFile(fileName)?.sizeBytes ?? 0),
    0,
  );
  return { ...description, contentVersion: content.contentVersion, sizeBytes };
}

async function runTask(fileStore: FileStore, task: DownloadTask): Promise<DownloadResult> {
  const { key } = task.source;
  const isRefresh = key in useDownloadsStore.getState();
  try {
    useDownloadsStore.setState({ [key]: await writeDownload(fileStore, task) });
  } catch (error) {
    if (task.controller.signal.aborted) return 'cancelled';
    // Stops the task's other transfers. Its finished files stay, so a retry skips them.
    task.controller.abort();
    const failure = classifyFailure(error);
    updateTask(task, { failure });
    return failure;
  }
  removeTasks([key]);
  if (isRefresh) await deleteUnreferencedFiles(fileStore);
  return 'downloaded';
}

/**
 * Downloads `sources` one after another, skipping those already in progress.
 * Resolves to the first result other than `downloaded`, if there is one.
 */
export async function startDownloads(
  fileStore: FileStore,
  sources: DownloadSource[],
): Promise<DownloadResult> {
  const tasks = sources
    .filter(({ key }) => useDownloadTasksStore.getState()[key]?.failure !== null)
    .map((source): DownloadTask => {
      return {
        source,
        controller: new AbortController(),
        fileNames: [],
        fraction: 0,
        failure: null,
      };
    });
  addTasks(tasks);

  const results: DownloadResult[] = [];
  for (const task of tasks) results.push(await runTask(fileStore, task));
  return results.find((result) => result !== 'downloaded') ?? 'downloaded';
}

/** Stops the tasks of `keys` and deletes their partial files. Complete downloads stay. */
export function cancelDownloads(fileStore: FileStore, keys: string[]): Promise<void> {
  const tasks = useDownloadTasksStore.getState();
  for (const key of keys) tasks[key]?.controller.abort();
  removeTasks(keys);
  return deleteUnreferencedFiles(fileStore);
}

export function removeDownloads(fileStore: FileStore, keys: string[]): Promise<void> {
  useDownloadsStore.setState((downloads) => omitKeys(downloads, keys), true);
  return cancelDownloads(fileStore, keys);
}

/** Removes the complete and unfinished downloads that match `predicate`. */
export function removeMatchingDownloads(
  fileStore: FileStore,
  predicate: (download: Pick<Download, 'kind' | 'parentId'>) => boolean,
): Promise<void> {
  const descriptions = [
    ...Object.values(useDownloadsStore.getState()),
    ...Object.values(useDownloadTasksStore.getState()).map((task) => task.source),
  ];
  return removeDownloads(
    fileStore,
    descriptions.filter(predicate).map(({ key }) => key),
  );
}
