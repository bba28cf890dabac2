import { getErrorStatus } from '@/api/errors';
import type { Lesson } from '@/api/generated';
import { fetchLessonContent, fetchLessons } from '@/api/library';
import { getDeckKey, type DeckOutline } from '@/domain/progress/deck';
import type { FileStore } from '@/services/files';

import { createLessonDeck, createOutline } from './decks';
import { removeDownloads, startDownloads } from './downloads/actions';
import { useDownloadsStore } from './downloads/store';
import { createLessonSource } from './lessonDownloads';
import { saveOutline } from './progress/actions';
import { useProgressStore } from './progress/store';

/** A retired lesson gets an outline without cards, which hides its review items. */
export async function fetchLessonOutline(id: string, signal: AbortSignal): Promise<DeckOutline> {
  try {
    return createOutline(createLessonDeck(await fetchLessonContent(id, signal)));
  } catch (error) {
    if (getErrorStatus(error) !== 404) throw error;
    return { deck: { kind: 'lesson', id }, title: '', lesson: null, cards: [] };
  }
}

async function fetchLessonsByKey(textbookIds: string[]): Promise<Map<string, Lesson>> {
  const requests = [...new Set(textbookIds)].map((textbookId) =>
    fetchLessons(textbookId).catch((error) => {
      if (getErrorStatus(error) === 404) return [];
      throw error;
    }),
  );
  const lessons = (await Promise.all(requests)).flat();
  return new Map(lessons.map((lesson) => [getDeckKey({ kind: 'lesson', id: lesson.id }), lesson]));
}

/**
 * Brings stored outlines and lesson downloads up to the server's content versions, with one
 * request per textbook when nothing changed.
 */
export async function updateStoredLessons(
  fileStore: FileStore,
  signal: AbortSignal,
): Promise<void> {
  const outlines = Object.values(useProgressStore.getState().outlines);
  const downloads = Object.values(useDownloadsStore.getState()).filter(
    ({ kind }) => kind === 'lesson',
  );
  const lessonsByKey = await fetchLessonsByKey([
    ...outlines.flatMap(({ lesson }) => lesson?.textbookId ?? []),
    ...downloads.flatMap(({ parentId }) => parentId ?? []),
  ]);

  const retiredKeys = downloads.map(({ key }) => key).filter((key) => !lessonsByKey.has(key));
  if (retiredKeys.length > 0) await removeDownloads(fileStore, retiredKeys);

  const changedSources = downloads.flatMap(({ key, contentVersion }) => {
    const lesson = lessonsByKey.get(key);
    return lesson && lesson.contentVersion !== contentVersion ? [createLessonSource(lesson)] : [];
  });
  if (changedSources.length > 0) await startDownloads(fileStore, changedSources);

  for (const { deck, lesson } of outlines) {
    const contentVersion = lessonsByKey.get(getDeckKey(deck))?.contentVersion;
    if (lesson && lesson.contentVersion !== contentVersion) {
      saveOutline(await fetchLessonOutline(deck.id, signal));
    }
  }
}
