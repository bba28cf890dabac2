import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

/** The stories whose recitation the child has checked. `StoryProgress.step` ends on entering it. */
export const useRecitedStoriesStore = createPersistedStore({
  name: 'recitedStories',
  owner: 'child',
  version: 1,
  schema: z.object({ storyIds: z.array(z.string()) }),
  initialState: { storyIds: [] },
});

export function markStoryRecited(storyId: string): void {
  useRecitedStoriesStore.setState(({ storyIds }) => ({
    storyIds: [...new Set([...storyIds, storyId])],
  }));
}
