import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const settingsSchema = z.object({
  language: z.enum(['system', 'zh', 'en']),
  appearance: z.enum(['system', 'light', 'dark']),
  voice: z.enum(['female', 'male']),
  /** With `auto`, a lesson in preview starts slow and everything else at normal speed. */
  speed: z.enum(['auto', 'slow', 'normal']),
  isTranslationShown: z.boolean(),
  isHapticsEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  owner: 'device',
  version: 1,
  schema: settingsSchema,
  initialState: {
    language: 'system',
    appearance: 'system',
    voice: 'female',
    speed: 'auto',
    isTranslationShown: true,
    isHapticsEnabled: true,
  },
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
