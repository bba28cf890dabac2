import { z } from 'zod';

import { createPersistedStore } from '../persistedStore';

const draftSchema = z.object({
  /** File names in the photo store, in page order. */
  photos: z.array(z.string()),
  /** Stays the same until the photos change, so that repeating an upload creates one set. */
  idempotencyKey: z.string().nullable(),
  /** When Generate or Try again was last tapped. Null while photos are being chosen. */
  startedAt: z.number().nullable(),
  /** Null until the upload has finished. */
  credentials: z.object({ id: z.string(), secret: z.string() }).nullable(),
});

export const EMPTY_DRAFT: z.infer<typeof draftSchema> = {
  photos: [],
  idempotencyKey: null,
  startedAt: null,
  credentials: null,
};

/** The one image set that the child is making, from the first photo until it is saved. */
export const useDraftStore = createPersistedStore({
  name: 'imageSetDraft',
  owner: 'child',
  version: 1,
  schema: draftSchema,
  initialState: EMPTY_DRAFT,
});

export function setDraftPhotos(photos: string[]): void {
  useDraftStore.setState({ photos, idempotencyKey: null });
}
