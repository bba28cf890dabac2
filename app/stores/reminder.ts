import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

export const useReminderStore = createPersistedStore({
  name: 'reminder',
  owner: 'device',
  version: 1,
  schema: z.object({ isEnabled: z.boolean(), time: z.string() }),
  initialState: { isEnabled: false, time: '19:00' },
});
