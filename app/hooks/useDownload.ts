import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/services';
import {
  cancelDownloads,
  removeDownloads,
  removeMatchingDownloads,
  startDownloads,
} from '@/stores/downloads/actions';
import {
  useDownloadsStore,
  useDownloadTasksStore,
  type DownloadSource,
} from '@/stores/downloads/store';

export type DownloadStatus = 'none' | 'downloading' | 'failed' | 'downloaded';

/** Tracks one download, or several as a group. A group is downloaded when all of it is. */
export function useDownload(source: DownloadSource | DownloadSource[]) {
  const { fileStore } = useServices();
  const sources = [source].flat();
  const keys = sources.map(({ key }) => key);
  const downloads = useDownloadsStore(
    useShallow((state) => keys.flatMap((key) => state[key] ?? [])),
  );
  const missingSources = sources.filter(({ key }) => !downloads.some((item) => item.key === key));
  const tasks = useDownloadTasksStore(
    useShallow((state) => missingSources.flatMap(({ key }) => state[key] ?? [])),
  );

  function getStatus(): DownloadStatus {
    if (sources.length > 0 && missingSources.length === 0) return 'downloaded';
    // A group that is only partly requested, such as a textbook with one opened lesson, is idle.
    if (tasks.length === 0 || tasks.length < missingSources.length) return 'none';
    return tasks.some((task) => task.failure === null) ? 'downloading' : 'failed';
  }

  const status = getStatus();
  const completedCount = tasks.reduce((total, task) => total + task.fraction, downloads.length);
  return {
    status,
    failure: status === 'failed' ? (tasks[0]?.failure ?? null) : null,
    fraction: completedCount / Math.max(sources.length, 1),
    sizeBytes: downloads.reduce((total, download) => total + download.sizeBytes, 0),
    start: () => startDownloads(fileStore, missingSources),
    cancel: () => cancelDownloads(fileStore, keys),
    remove: () => removeDownloads(fileStore, keys),
  };
}

/** The space that lesson and story downloads use, and the ways to free it. */
export function useDownloadStorage() {
  const { fileStore } = useServices();
  const sizeBytes = useDownloadsStore((downloads) =>
    Object.values(downloads)
      .filter(({ kind }) => kind !== 'imageSet')
      .reduce((total, download) => total + download.sizeBytes, 0),
  );
  return {
    sizeBytes,
    /** Saved image sets stay, because they cannot be downloaded again. */
    clearDownloads: () => removeMatchingDownloads(fileStore, ({ kind }) => kind !== 'imageSet'),
    /** Deletes the files of a deleted child's saved image sets. */
    removeChildFiles: (childId: string) =>
      removeMatchingDownloads(fileStore, ({ parentId }) => parentId === childId),
  };
}
