import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '@/api/events';
import type { Story } from '@/api/generated';
import { isRendering } from '@/domain/stories/media';
import { useServices } from '@/services';
import { loadStory } from '@/stores/stories';

const RENDER_POLL_INTERVAL_MS = 2000;

/** Loads a story and follows the render of its media. `retry` also restarts a failed render. */
export function useStory(storyId: string) {
  const { fileStore } = useServices();
  const client = useQueryClient();
  const queryKey = ['story', storyId];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => loadStory(fileStore, storyId, client.getQueryData<Story>(queryKey)),
    // Stories are too large for the query cache's storage. Their offline copy is the download.
    persister: undefined,
    staleTime: 0,
    refetchInterval: ({ state }) => isRendering(state.data) && RENDER_POLL_INTERVAL_MS,
  });
  useServerEvent(isRendering(data) ? `story:${storyId}` : null, () => void refetch());
  return { story: data, error, retry: () => void client.resetQueries({ queryKey }) };
}
