import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';

import { useServerEvent } from '@/api/events';
import { getDeckKey, type DeckRef } from '@/domain/progress/deck';
import { useServices } from '@/services';
import type { FileStore } from '@/services/files';
import { createOutline, loadDeck, type Deck } from '@/stores/decks';
import { saveOutline } from '@/stores/progress/actions';

export const DECK_QUERY_KEY = ['deck'];
const RENDER_POLL_INTERVAL_MS = 2000;

function isRendering(deck: Deck | undefined): boolean {
  return deck?.cardSet.mediaStatus === 'pending';
}

function createDeckQuery(fileStore: FileStore, ref: DeckRef) {
  return queryOptions({
    queryKey: [...DECK_QUERY_KEY, getDeckKey(ref)],
    async queryFn({ client, queryKey, signal }): Promise<Deck> {
      const deck = await loadDeck(fileStore, ref, isRendering(client.getQueryData(queryKey)));
      if (!signal.aborted) saveOutline(createOutline(deck));
      return deck;
    },
    // Decks are too large for the query cache's storage. Their offline copy is the download.
    persister: undefined,
    staleTime: 0,
    refetchInterval: ({ state }) => isRendering(state.data) && RENDER_POLL_INTERVAL_MS,
  });
}

/** Loads a lesson or a saved image set, and follows the render of its media. */
export function useDeck(ref: DeckRef) {
  const { fileStore } = useServices();
  const { data: deck, error, isFetching, refetch } = useQuery(createDeckQuery(fileStore, ref));
  useServerEvent(isRendering(deck) ? `lesson:${ref.id}` : null, () => void refetch());
  return { deck, error, isFetching, refetch };
}

/** Loads several decks. `decks` is undefined until each of them has loaded or failed. */
export function useDecks(refs: DeckRef[]) {
  const { fileStore } = useServices();
  const queries = useQueries({ queries: refs.map((ref) => createDeckQuery(fileStore, ref)) });
  // A failure cached by an earlier round does not count, because the deck is being fetched again.
  const isSettled = queries.every((query) => query.data !== undefined || query.isFetchedAfterMount);
  return {
    decks: isSettled ? queries.flatMap((query) => query.data ?? []) : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
