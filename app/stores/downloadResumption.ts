import type { FileStore } from '@/services/files';

import { startDownloads, type DownloadResult } from './downloads/actions';
import {
  getContentId,
  useDownloadTasksStore,
  useUnfinishedDownloadsStore,
  type DownloadDescription,
  type DownloadSource,
} from './downloads/store';
import { loadLessonDownload } from './lessonDownloads';
import { loadStoryDownload } from './stories';

function restoreSource(description: DownloadDescription): DownloadSource {
  const loadDownload = description.kind === 'story' ? loadStoryDownload : loadLessonDownload;
  return {
    ...description,
    loadContent: (signal) => loadDownload(getContentId(description), signal),
  };
}

/**
 * Restarts the downloads that ended with the process or with a lost connection. A connection that
 * the system closes in the background fails as `error`, because the device is still online.
 */
export function resumeDownloads(fileStore: FileStore): Promise<DownloadResult> {
  const tasks = useDownloadTasksStore.getState();
  const sources = Object.values(useUnfinishedDownloadsStore.getState()).flatMap((description) => {
    const task = tasks[description.key];
    if (!task) return restoreSource(description);
    return task.failure === 'offline' || task.failure === 'error' ? task.source : [];
  });
  return startDownloads(fileStore, sources);
}
