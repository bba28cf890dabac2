import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from '../persistedStore';

const descriptionSchema = z.object({
  /** `<kind>:<id>`, such as `lesson:myna-3a-1a`. */
  key: z.string(),
  kind: z.enum(['lesson', 'story', 'imageSet', 'letters']),
  title: z.string(),
  imageUrl: z.string().nullable(),
  /** The textbook of a lesson, or the child who owns an image set. */
  parentId: z.string().optional(),
});

const downloadSchema = descriptionSchema.extend({
  contentVersion: z.string(),
  sizeBytes: z.number(),
});

export type DownloadDescription = z.infer<typeof descriptionSchema>;
export type Download = z.infer<typeof downloadSchema>;

export interface DownloadContent {
  /** Stored as JSON, and returned by `readDownloadedDocument`. */
  document: unknown;
  mediaUrls: string[];
  contentVersion: string;
}

export interface DownloadSource extends DownloadDescription {
  /** Resolves once the server has rendered all of the media. */
  loadContent(signal: AbortSignal): Promise<DownloadContent>;
}

export type DownloadFailure = 'offline' | 'diskFull' | 'subscription' | 'error';

export interface DownloadTask {
  source: DownloadSource;
  controller: AbortController;
  fileNames: string[];
  /** The share of `fileNames` that is on the device, from 0 to 1. */
  fraction: number;
  failure: DownloadFailure | null;
}

/** Returns the id of the lesson, story or image set. */
export function getContentId({ key, kind }: DownloadDescription): string {
  return key.slice(`${kind}:`.length);
}

/** Complete downloads by key. An entry is added only after all of its files are on the device. */
export const useDownloadsStore = createPersistedStore({
  name: 'downloads',
  owner: 'device',
  version: 1,
  schema: z.record(z.string(), downloadSchema),
  initialState: {},
});

/** The lesson and story downloads that have a task, so that a restart can resume them. */
export const useUnfinishedDownloadsStore = createPersistedStore({
  name: 'unfinishedDownloads',
  owner: 'device',
  version: 1,
  schema: z.record(z.string(), descriptionSchema),
  initialState: {},
});

/** Queued, running and failed downloads by key. They end with the process. */
export const useDownloadTasksStore = create<Record<string, DownloadTask>>(() => ({}));
