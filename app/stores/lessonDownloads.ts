import type { Lesson, RenderRequest } from '@/api/generated';
import { fetchLessonContent, postRenderRequest, type LessonContent } from '@/api/library';
import { listCardSetMediaUrls } from '@/domain/cardSet';
import { waitForDuration } from '@/domain/delay';
import { getDeckKey } from '@/domain/progress/deck';

import type { DownloadContent, DownloadSource } from './downloads/store';

const RENDER_POLL_INTERVAL_MS = 1500;
const MAX_RENDER_POLL_COUNT = 200;

export function toDownloadContent({ lesson, cardSet }: LessonContent): DownloadContent {
  return {
    document: { lesson, cardSet },
    mediaUrls: [lesson.imageUrl, ...listCardSetMediaUrls(cardSet)],
    contentVersion: cardSet.contentVersion,
  };
}

/** Resolves once the server has rendered the lesson's media. */
export async function loadLessonDownload(
  lessonId: string,
  signal: AbortSignal,
  renderRequest: RenderRequest = { lessonId },
): Promise<DownloadContent> {
  let content = await fetchLessonContent(lessonId, signal);
  if (content.cardSet.mediaStatus === 'ready') return toDownloadContent(content);
  await postRenderRequest(renderRequest, signal);
  for (let pollCount = 0; pollCount < MAX_RENDER_POLL_COUNT; pollCount += 1) {
    content = await fetchLessonContent(lessonId, signal);
    if (content.cardSet.mediaStatus === 'ready') return toDownloadContent(content);
    if (content.cardSet.mediaStatus !== 'pending') break;
    await waitForDuration(RENDER_POLL_INTERVAL_MS);
  }
  throw new Error(`Render of lessonId=${lessonId} ended as ${content.cardSet.mediaStatus}`);
}

/** Pass `{ textbookId }` as `renderRequest` for a whole textbook, which renders as bulk work. */
export function createLessonSource(lesson: Lesson, renderRequest?: RenderRequest): DownloadSource {
  return {
    key: getDeckKey({ kind: 'lesson', id: lesson.id }),
    kind: 'lesson',
    title: lesson.title,
    imageUrl: lesson.imageUrl,
    parentId: lesson.textbookId,
    loadContent: (signal) => loadLessonDownload(lesson.id, signal, renderRequest),
  };
}
