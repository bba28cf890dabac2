import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

/** Who is signed in and which child is practising. The token itself is in the token store. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  owner: 'device',
  version: 1,
  schema: z.object({ accountId: z.string().nullable(), childId: z.string().nullable() }),
  initialState: { accountId: null, childId: null },
});
