import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const savedImageSetSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Authorizes the deletion of the server's copy. */
  secret: z.string(),
  cardCount: z.number(),
  imageUrl: z.string().nullable(),
  savedAt: z.number(),
});

export type SavedImageSet = z.infer<typeof savedImageSetSchema>;

/** The child's saved image sets, newest first. Their cards and media are downloads. */
export const useSavedImageSetsStore = createPersistedStore({
  name: 'savedImageSets',
  owner: 'child',
  version: 1,
  schema: z.object({ imageSets: z.array(savedImageSetSchema) }),
  initialState: { imageSets: [] },
});
