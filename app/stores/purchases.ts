import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from './persistedStore';

/** Receipts of completed purchases that the server has not yet verified or rejected. */
export const usePendingReceipts = createPersistedStore({
  name: 'pendingReceipts',
  owner: 'account',
  version: 1,
  schema: z.object({ receipts: z.array(z.string()) }),
  initialState: { receipts: [] },
});

/** What the user tapped before the Paywall opened. Route parameters cannot hold a function. */
export const useGatedAction = create<{ action: (() => void) | null }>(() => ({ action: null }));
