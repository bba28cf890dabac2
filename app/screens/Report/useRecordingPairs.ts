import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { CardOutline } from '@/domain/progress/deck';
import type { Recording } from '@/domain/recording';
import { useServices } from '@/services';
import type { RecordingFiles } from '@/services/audio/recorder';
import { useProgressStore } from '@/stores/progress/store';
import { listRecordedTargetIds, loadRecordings, useRecordingsStore } from '@/stores/recordings';

/** Each card's recordings are a stored value of their own, so the search is bounded. */
const MAX_SEARCHED_CARD_COUNT = 100;

export interface RecordingPair {
  card: CardOutline;
  earliest: Recording;
  latest: Recording;
}

function listRecentCards(): CardOutline[] {
  const { progress, outlines } = useProgressStore.getState();
  return Object.entries(progress.decks)
    .sort(([, left], [, right]) => right.lesson.openedAt - left.lesson.openedAt)
    .flatMap(([deckKey]) => outlines[deckKey]?.cards ?? []);
}

async function findRecordingPairs(files: RecordingFiles): Promise<RecordingPair[]> {
  const targetIds = new Set(await listRecordedTargetIds());
  const cards = listRecentCards().filter(({ id }) => targetIds.has(id));
  const pairs: RecordingPair[] = [];
  for (const card of cards.slice(0, MAX_SEARCHED_CARD_COUNT)) {
    await loadRecordings(card.id, files);
    const [latest, ...older] = useRecordingsStore.getState()[card.id] ?? [];
    const earliest = older.at(-1);
    if (latest && earliest) pairs.push({ card, earliest, latest });
  }
  const getSpanMs = ({ earliest, latest }: RecordingPair) => latest.createdAt - earliest.createdAt;
  return pairs.sort((left, right) => getSpanMs(right) - getSpanMs(left));
}

/** The recent cards with at least two recordings, longest time between them first. */
export function useRecordingPairs() {
  const { recordingFiles } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['recordingPairs'],
    queryFn: () => findRecordingPairs(recordingFiles),
    persister: undefined,
    // Read again on returning from Practice.
    enabled: isFocused,
    staleTime: 0,
    gcTime: 0,
  });
}
