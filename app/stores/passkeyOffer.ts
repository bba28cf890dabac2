import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

export const usePasskeyOfferStore = createPersistedStore({
  name: 'passkeyOffer',
  owner: 'account',
  version: 1,
  schema: z.object({ isAnswered: z.boolean() }),
  initialState: { isAnswered: false },
});
