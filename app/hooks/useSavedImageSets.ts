import { useQueryClient } from '@tanstack/react-query';

import type { CardSet } from '@/api/generated';
import { listCardSetMediaUrls } from '@/domain/cardSet';
import { getDeckKey } from '@/domain/progress/deck';
import { useServices } from '@/services';
import { createOutline } from '@/stores/decks';
import { removeDownloads, startDownloads, type DownloadResult } from '@/stores/downloads/actions';
import { useDownloadsStore } from '@/stores/downloads/store';
import { deleteImageSetProgress, saveOutline } from '@/stores/progress/actions';
import { useProgressStore } from '@/stores/progress/store';
import { deleteRecordings, listRecordedTargetIds } from '@/stores/recordings';
import { useSavedImageSetsStore, type SavedImageSet } from '@/stores/savedImageSets';

import { DECK_QUERY_KEY } from './useDeck';

type NewImageSet = Pick<SavedImageSet, 'id' | 'title' | 'secret'> & { cardSet: CardSet };

function getImageSetKey(id: string): string {
  return getDeckKey({ kind: 'imageSet', id });
}

function updateImageSets(update: (imageSets: SavedImageSet[]) => SavedImageSet[]): void {
  useSavedImageSetsStore.setState(({ imageSets }) => ({ imageSets: update(imageSets) }));
}

/** The child's saved image sets, newest first. Each opens in the `Lesson` route as a deck. */
export function useSavedImageSets() {
  const { fileStore, recordingFiles } = useServices();
  const queryClient = useQueryClient();
  const imageSets = useSavedImageSetsStore((state) => state.imageSets);

  /** Saves a set whose media is ready. It is listed only if the result is `downloaded`. */
  async function saveImageSet({
    cardSet,
    id,
    title,
    secret,
  }: NewImageSet): Promise<DownloadResult> {
    const { childId } = useProgressStore.getState();
    if (childId === null || cardSet.mediaStatus !== 'ready') return 'error';
    const key = getImageSetKey(id);
    const imageUrl = cardSet.cards.find((card) => card.imageUrl)?.imageUrl ?? null;
    const mediaUrls = listCardSetMediaUrls(cardSet);
    const content = { document: cardSet, mediaUrls, contentVersion: cardSet.contentVersion };
    const result = await startDownloads(fileStore, [
      {
        key,
        kind: 'imageSet',
        title,
        imageUrl,
        parentId: childId,
        loadContent: async () => content,
      },
    ]);
    if (result !== 'downloaded') return result;
    // `startDownloads` does not wait for a download that an interrupted save left running.
    if (!(key in useDownloadsStore.getState())) return 'error';
    if (useProgressStore.getState().childId !== childId) {
      await removeDownloads(fileStore, [key]);
      return 'cancelled';
    }
    const cardCount = cardSet.cards.length;
    const imageSet = { id, title, secret, cardCount, imageUrl, savedAt: Date.now() };
    updateImageSets((current) => [imageSet, ...current.filter((other) => other.id !== id)]);
    saveOutline(
      createOutline({ ref: { kind: 'imageSet', id }, title, imageUrl, lesson: null, cardSet }),
    );
    return result;
  }

  function renameImageSet(id: string, title: string): void {
    updateImageSets((current) => current.map((set) => (set.id === id ? { ...set, title } : set)));
    const outline = useProgressStore.getState().outlines[getImageSetKey(id)];
    if (outline) saveOutline({ ...outline, title });
    void queryClient.invalidateQueries({ queryKey: [...DECK_QUERY_KEY, getImageSetKey(id)] });
  }

  /** Deletes the set's files, progress and recordings from this device. It makes no request. */
  async function deleteImageSet(id: string): Promise<void> {
    updateImageSets((current) => current.filter((imageSet) => imageSet.id !== id));
    deleteImageSetProgress(id);
    // The ids of a set's cards and of their recording targets start with the set's id.
    const targetIds = (await listRecordedTargetIds()).filter((targetId) =>
      targetId.startsWith(`${id}.`),
    );
    await Promise.all([
      ...targetIds.map((targetId) => deleteRecordings(targetId, recordingFiles)),
      removeDownloads(fileStore, [getImageSetKey(id)]),
    ]);
  }

  return { imageSets, saveImageSet, renameImageSet, deleteImageSet };
}
