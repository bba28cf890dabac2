import type { Story, StorySummary } from '@/api/generated';
import { postRenderRequest } from '@/api/library';
import { fetchStory } from '@/api/stories';
import { waitForDuration } from '@/domain/delay';
import {
  isFullyRendered,
  isRendering,
  listStoryMediaUrls,
  markRenderRequested,
} from '@/domain/stories/media';
import type { FileStore } from '@/services/files';

import { startDownloads } from './downloads/actions';
import { readDownloadedDocument } from './downloads/files';
import { useDownloadsStore, type DownloadContent, type DownloadSource } from './downloads/store';

const DOWNLOAD_KEY_PREFIX = 'story:';
const RENDER_POLL_INTERVAL_MS = 1500;
const MAX_RENDER_POLL_COUNT = 200;

/** Fetches a story and requests its missing or failed media, unless `previous` is awaiting it. */
async function fetchAndRequestMedia(
  storyId: string,
  previous: Story | undefined,
  signal?: AbortSignal,
): Promise<Story> {
  const story = await fetchStory(storyId, signal);
  const isRequested = isRendering(previous) && previous?.contentVersion === story.contentVersion;
  if (isRequested || isFullyRendered(story) || story.mediaStatus === 'locked') return story;
  await postRenderRequest({ storyId }, signal);
  return markRenderRequested(story);
}

/** Resolves once the server has rendered the story's media. */
export async function loadStoryDownload(
  storyId: string,
  signal: AbortSignal,
): Promise<DownloadContent> {
  let story = await fetchAndRequestMedia(storyId, undefined, signal);
  for (let count = 0; isRendering(story) && count < MAX_RENDER_POLL_COUNT; count += 1) {
    await waitForDuration(RENDER_POLL_INTERVAL_MS);
    story = await fetchAndRequestMedia(storyId, story, signal);
  }
  // Without a subscription this request fails with the 403 that the download reports.
  if (story.mediaStatus === 'locked') await postRenderRequest({ storyId }, signal);
  if (!isFullyRendered(story)) throw new Error(`Render of storyId=${storyId} did not finish`);
  const { contentVersion } = story;
  return { document: story, mediaUrls: listStoryMediaUrls(story), contentVersion };
}

export function createStorySource(summary: StorySummary): DownloadSource {
  return {
    key: DOWNLOAD_KEY_PREFIX + summary.id,
    kind: 'story',
    title: summary.title,
    imageUrl: summary.thumbnailUrl,
    parentId: summary.bookId,
    loadContent: (signal) => loadStoryDownload(summary.id, signal),
  };
}

/** Replaces a download in the background if its story has been edited. Offline it does nothing. */
async function refreshDownload(fileStore: FileStore, downloaded: Story): Promise<void> {
  const latest = await fetchStory(downloaded.id).catch(() => downloaded);
  if (latest.contentVersion === downloaded.contentVersion) return;
  await startDownloads(fileStore, [createStorySource(latest)]);
}

/**
 * Reads a story from the device if it is downloaded, and otherwise from the server. `previous` is
 * the caller's last result, which prevents a second render request while one is running.
 */
export async function loadStory(
  fileStore: FileStore,
  storyId: string,
  previous: Story | undefined,
): Promise<Story> {
  const downloaded = await readDownloadedDocument<Story>(fileStore, DOWNLOAD_KEY_PREFIX + storyId);
  if (!downloaded) return fetchAndRequestMedia(storyId, previous);
  void refreshDownload(fileStore, downloaded);
  return downloaded;
}

export async function readDownloadedStories(fileStore: FileStore, bookId: string) {
  const stories = await Promise.all(
    Object.values(useDownloadsStore.getState())
      .filter(({ kind, parentId }) => kind === 'story' && parentId === bookId)
      .map(({ key }) => readDownloadedDocument<Story>(fileStore, key)),
  );
  return stories.filter((story) => story !== null);
}
