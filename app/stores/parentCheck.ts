import { z } from 'zod';
import { create } from 'zustand';

import { NO_ATTEMPTS } from '@/domain/parentCheck';

import { createPersistedStore } from './persistedStore';

/** Persisted, so that a restart neither ends the lock nor resets the count. */
export const useParentCheckAttempts = createPersistedStore({
  name: 'parentCheck',
  owner: 'device',
  version: 1,
  schema: z.object({ failureCount: z.number(), lockedAt: z.number().nullable() }),
  initialState: NO_ATTEMPTS,
});

/** The check is on screen while `onPass` is set. */
export const useParentCheckRequest = create<{ onPass: (() => void) | null }>(() => ({
  onPass: null,
}));
