import type { FileStore } from '@/services/files';

import { useDownloadsStore, useDownloadTasksStore } from './store';

function sanitizeFileName(name: string): string {
  return name.replace(/[^A-Za-z0-9.-]/g, '_');
}

/** Media paths are immutable, so downloads that use the same clip share one file. */
export function getMediaFileName(mediaUrl: string): string {
  return sanitizeFileName(mediaUrl.replace(/\?.*/, ''));
}

export function getDocumentFileName(key: string): string {
  return `${sanitizeFileName(key)}.json`;
}

/** The manifest lists the names of all files of one download. */
export function getManifestFileName(key: string): string {
  return `${sanitizeFileName(key)}.manifest.json`;
}

/** Returns the document of the complete download `key`, or null if there is none. */
export async function readDownloadedDocument<Document>(
  fileStore: FileStore,
  key: string,
): Promise<Document | null> {
  if (!useDownloadsStore.getState()[key]) return null;
  const json = await fileStore.readText(getDocumentFileName(key));
  return json === null ? null : (JSON.parse(json) as Document);
}

async function readManifest(fileStore: FileStore, key: string): Promise<string[]> {
  return JSON.parse((await fileStore.readText(getManifestFileName(key))) ?? '[]') as string[];
}

/** Deletes the files that no complete download and no task refers to. */
export async function deleteUnreferencedFiles(fileStore: FileStore): Promise<void> {
  const downloads = useDownloadsStore.getState();
  const manifests = await Promise.all(
    Object.keys(downloads).map((key) => readManifest(fileStore, key)),
  );
  // A download that completed meanwhile is neither in `manifests` nor a task.
  if (useDownloadsStore.getState() !== downloads) return deleteUnreferencedFiles(fileStore);

  const tasks = Object.values(useDownloadTasksStore.getState());
  const referencedNames = new Set([...manifests, ...tasks.map((task) => task.fileNames)].flat());
  const unreferencedNames = fileStore.listFileNames().filter((name) => !referencedNames.has(name));
  await Promise.all(unreferencedNames.map((name) => fileStore.deleteFile(name)));
}
