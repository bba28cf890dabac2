import { z } from 'zod';

import type { CreatedImageSet } from '@/api/generated';
import { deleteServerImageSet } from '@/api/imageSets';

import { createPersistedStore } from '../persistedStore';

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
export function queueServerDeletion({ id, secret }: CreatedImageSet): void {
  usePendingDeletions.setState(({ imageSets }) => ({ imageSets: [...imageSets, { id, secret }] }));
  sendPendingDeletions();
}
