import type { CardSet, Lesson } from '@/api/generated';
import { fetchLessonContent, postRenderRequest, type LessonContent } from '@/api/library';
import { getCardImageUrl } from '@/domain/cardSet';
import { getDeckKey, type DeckOutline, type DeckRef } from '@/domain/progress/deck';
import type { FileStore } from '@/services/files';

import { startDownloads } from './downloads/actions';
import { readDownloadedDocument } from './downloads/files';
import { createLessonSource, toDownloadContent } from './lessonDownloads';
import { useSavedImageSetsStore } from './savedImageSets';

export interface Deck {
  ref: DeckRef;
  title: string;
  imageUrl: string | null;
  /** Null for an image set. */
  lesson: Lesson | null;
  cardSet: CardSet;
}

export function createLessonDeck({ lesson, cardSet }: LessonContent): Deck {
  const ref: DeckRef = { kind: 'lesson', id: lesson.id };
  return { ref, title: lesson.title, imageUrl: lesson.imageUrl, lesson, cardSet };
}

export function createOutline({ ref, title, lesson, cardSet }: Deck): DeckOutline {
  return {
    deck: { kind: ref.kind, id: ref.id },
    title,
    lesson: lesson && {
      textbookId: lesson.textbookId,
      unitLabel: lesson.unitLabel,
      contentVersion: cardSet.contentVersion,
    },
    cards: cardSet.cards.map((card) => ({
      id: card.id,
      kind: card.kind,
      text: card.text,
      imageUrl: getCardImageUrl(card),
      isKeySentence: card.isKeySentence,
    })),
  };
}

async function loadImageSetDeck(fileStore: FileStore, ref: DeckRef): Promise<Deck> {
  const imageSet = useSavedImageSetsStore.getState().imageSets.find(({ id }) => id === ref.id);
  const cardSet = await readDownloadedDocument<CardSet>(fileStore, getDeckKey(ref));
  if (!imageSet || !cardSet) throw new Error(`Image set id=${ref.id} is not saved on this device`);
  return { ref, title: imageSet.title, imageUrl: imageSet.imageUrl, lesson: null, cardSet };
}

async function fetchLessonDeck(
  fileStore: FileStore,
  lessonId: string,
  isRenderRequested: boolean,
): Promise<Deck> {
  const content = await fetchLessonContent(lessonId);
  const { lesson, cardSet } = content;
  if (cardSet.mediaStatus === 'ready') {
    // Opening a lesson keeps its media, so that its reviews play offline.
    const loadContent = async () => toDownloadContent(content);
    void startDownloads(fileStore, [{ ...createLessonSource(lesson), loadContent }]);
  } else if (cardSet.mediaStatus !== 'locked' && !isRenderRequested) {
    await postRenderRequest({ lessonId });
    const cards = cardSet.cards.map((card) => ({ ...card, mediaStatus: 'pending' as const }));
    return createLessonDeck({ lesson, cardSet: { ...cardSet, cards, mediaStatus: 'pending' } });
  }
  return createLessonDeck(content);
}

/**
 * Reads a deck from the device if it is downloaded, and otherwise from the server.
 * Missing or failed media is requested unless `isRenderRequested`.
 */
export async function loadDeck(
  fileStore: FileStore,
  ref: DeckRef,
  isRenderRequested: boolean,
): Promise<Deck> {
  if (ref.kind === 'imageSet') return loadImageSetDeck(fileStore, ref);
  const content = await readDownloadedDocument<LessonContent>(fileStore, getDeckKey(ref));
  return content
    ? createLessonDeck(content)
    : fetchLessonDeck(fileStore, ref.id, isRenderRequested);
}
