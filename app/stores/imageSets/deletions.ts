import { z } from 'zod';

import type { CreatedImageSet } from '@/api/generated';
import { deleteServerImageSet } from '@/api/imageSets';
import type { PhotoStore } from '@/services/photos/photoStore';

import { createPersistedStore } from '../persistedStore';
import { useSavedImageSetsStore } from '../savedImageSets';
import { useDraftStore } from './draft';

const usePendingDeletions = createPersistedStore({
  name: 'imageSetDeletions',
  owner: 'account',
  version: 1,
  schema: z.object({ imageSets: z.array(z.object({ id: z.string(), secret: z.string() })) }),
  initialState: { imageSets: [] },
});

async function sendDeletion(credentials: CreatedImageSet): Promise<void> {
  await deleteServerImageSet(credentials);
  usePendingDeletions.setState(({ imageSets }) => ({
    imageSets: imageSets.filter(({ id }) => id !== credentials.id),
  }));
}

/** Sends the queued deletions. One that fails stays queued. */
export function sendPendingDeletions(): void {
  void Promise.allSettled(usePendingDeletions.getState().imageSets.map(sendDeletion));
}

/** Deletes the server's photos, text and audio now, or else when the device is next online. */
export function queueServerDeletion(...credentials: CreatedImageSet[]): void {
  const added = credentials.map(({ id, secret }) => ({ id, secret }));
  usePendingDeletions.setState(({ imageSets }) => ({ imageSets: [...imageSets, ...added] }));
  sendPendingDeletions();
}

/** Lists the credentials of the draft, saved and queued sets stored under `ownerKeyPrefix`. */
export async function listOwnedImageSets(ownerKeyPrefix: string): Promise<CreatedImageSet[]> {
  const drafts = await useDraftStore.readStates(ownerKeyPrefix);
  const saved = await useSavedImageSetsStore.readStates(ownerKeyPrefix);
  const queued = await usePendingDeletions.readStates(ownerKeyPrefix);
  return [
    ...drafts.flatMap(({ credentials }) => credentials ?? []),
    ...[...saved, ...queued].flatMap(({ imageSets }) => imageSets),
  ];
}

/** Deletes the photo files of every draft stored under `ownerKeyPrefix`. */
export async function deleteDraftPhotos(
  ownerKeyPrefix: string,
  photoStore: PhotoStore,
): Promise<void> {
  const fileNames = (await useDraftStore.readStates(ownerKeyPrefix)).flatMap(
    ({ photos }) => photos,
  );
  await Promise.allSettled(fileNames.map((fileName) => photoStore.deletePhoto(fileName)));
}
