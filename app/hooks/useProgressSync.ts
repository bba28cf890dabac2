import { queryOptions, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { milliseconds } from 'date-fns';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/services';
import { fetchLessonOutline, updateStoredLessons } from '@/stores/lessonUpdates';
import { saveOutline } from '@/stores/progress/actions';
import { useProgressStore } from '@/stores/progress/store';
import { synchronizeProgress, synchronizeSibling } from '@/stores/progress/sync';
import { useSessionStore } from '@/stores/session';

import { DECK_QUERY_KEY } from './useDeck';
import { useSiblingIds } from './useSiblingIds';

const PUSH_INTERVAL_MS = 2000;
const RETRY_INTERVAL_MS = 30_000;
const OUTLINE_BATCH_SIZE = 4;

// Each job is a query, which runs it once at a time and again on reconnect and in the foreground.

function useSyncQuery(isEnabled: boolean) {
  const childId = useProgressStore((state) => state.childId);
  const hasQueuedChanges = useProgressStore(({ queue }) => queue.length > 0);
  return useQuery({
    queryKey: ['progressSync', childId],
    queryFn: ({ signal }) => synchronizeProgress(signal).then(() => null),
    enabled: isEnabled,
    persister: undefined,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.status === 'error' ? RETRY_INTERVAL_MS : hasQueuedChanges && PUSH_INTERVAL_MS,
  });
}

/** A sibling's queue cannot grow while another child is selected, so one success is enough. */
function createSiblingSyncQuery(accountId: string, childId: string | null, siblingId: string) {
  return queryOptions({
    queryKey: ['siblingSync', childId, siblingId],
    queryFn: ({ signal }) => synchronizeSibling(accountId, siblingId, signal).then(() => null),
    persister: undefined,
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

function useSiblingSyncQueries(): void {
  const { accountId, childId } = useSessionStore();
  const siblingIds = useSiblingIds();
  useQueries({
    queries: accountId
      ? siblingIds.map((id) => createSiblingSyncQuery(accountId, childId, id))
      : [],
  });
}

/** Fetches the cards of lessons whose progress came from another device, a batch at a time. */
function useMissingOutlinesQuery(isEnabled: boolean) {
  const lessonIds = useProgressStore(
    useShallow(({ progress, outlines }) =>
      Object.entries(progress.decks)
        .filter(([deckKey, { lesson }]) => lesson.stage !== 'notStarted' && !outlines[deckKey])
        .flatMap(([, { lesson }]) => (lesson.deck.kind === 'lesson' ? lesson.deck.id : []))
        .slice(0, OUTLINE_BATCH_SIZE),
    ),
  );
  const query = useQuery({
    queryKey: ['missingOutlines', lessonIds],
    async queryFn({ signal }) {
      const outlines = await Promise.all(lessonIds.map((id) => fetchLessonOutline(id, signal)));
      outlines.forEach(saveOutline);
      return null;
    },
    enabled: isEnabled && lessonIds.length > 0,
    persister: undefined,
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });
  return { isMissing: lessonIds.length > 0, error: query.error, refetch: query.refetch };
}

function useLessonUpdatesQuery(): void {
  const { fileStore } = useServices();
  const queryClient = useQueryClient();
  const childId = useProgressStore((state) => state.childId);
  useQuery({
    queryKey: ['lessonUpdates', childId],
    async queryFn({ signal }) {
      await updateStoredLessons(fileStore, signal);
      await queryClient.invalidateQueries({ queryKey: DECK_QUERY_KEY });
      return null;
    },
    persister: undefined,
    staleTime: milliseconds({ hours: 1 }),
  });
}

/** Keeps progress and stored lessons in step with the server. Mount it once. */
export function useProgressSync(): void {
  useSyncQuery(true);
  useSiblingSyncQueries();
  useMissingOutlinesQuery(true);
  useLessonUpdatesQuery();
}

/** Reports whether this device still lacks progress that the server may hold, as on a new phone. */
export function useProgressRestore() {
  const sync = useSyncQuery(false);
  const outlines = useMissingOutlinesQuery(false);
  const hasPulled = useProgressStore(({ cursor }) => cursor > 0) || sync.data !== undefined;
  if (!hasPulled) return { isRestored: false, error: sync.error, retry: sync.refetch };
  return { isRestored: !outlines.isMissing, error: outlines.error, retry: outlines.refetch };
}
