import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { getDeckKey, type DeckOutlines } from '@/domain/progress/deck';
import type { DeckRecord, LessonProgress, ProgressRecord } from '@/domain/progress/records';
import { applyLocalRecords, EMPTY_REPLICA, type Replica } from '@/domain/progress/replica';
import { advanceStage } from '@/domain/progress/stages';

import { getChildKeyPrefix, registerScopeLoader } from '../storageScope';
import { createProgressStorage, type ProgressStorage } from './storage';

interface ProgressState extends Replica {
  childId: string | null;
  storage: ProgressStorage | null;
  outlines: DeckOutlines;
  /** The practice session that this launch adds time and marks to. */
  sessionId: string | null;
  /** Stage changes that have not been celebrated yet, oldest first. */
  stageChanges: LessonProgress[];
}

const EMPTY_STATE: ProgressState = {
  ...EMPTY_REPLICA,
  childId: null,
  storage: null,
  outlines: {},
  sessionId: null,
  stageChanges: [],
};

/** The selected child's progress. Change it only through `actions.ts` and `sync.ts`. */
export const useProgressStore = create<ProgressState>(() => EMPTY_STATE);

registerScopeLoader(async ({ accountId, childId }) => {
  const previous = useProgressStore.getState();
  if (childId === previous.childId) return;
  useProgressStore.setState(EMPTY_STATE);
  await previous.storage?.waitForWrites();
  if (accountId === null || childId === null) return;
  const storage = createProgressStorage(getChildKeyPrefix(accountId, childId));
  const [replica, outlines] = await Promise.all([storage.readReplica(), storage.readOutlines()]);
  useProgressStore.setState({ ...EMPTY_STATE, ...replica, childId, storage, outlines });
});

export function commitReplica(replica: Replica, changedRecords: ProgressRecord[]): void {
  useProgressStore.setState(replica);
  useProgressStore.getState().storage?.saveReplica(replica, changedRecords);
}

/** Stores local changes and queues them for sync. */
export function commitRecords(records: ProgressRecord[]): void {
  if (records.length === 0) return;
  commitReplica(applyLocalRecords(useProgressStore.getState(), records, randomUUID), records);
}

/** Commits the output of the stage rules, in which each lesson record is a stage change. */
export function commitRuleRecords(records: DeckRecord[]): void {
  commitRecords(records);
  for (const record of records) {
    if (record.type !== 'lessonProgress') continue;
    useProgressStore.setState(({ stageChanges }) => {
      const otherChanges = stageChanges.filter(
        ({ deck }) => getDeckKey(deck) !== getDeckKey(record.deck),
      );
      return { stageChanges: [...otherChanges, record] };
    });
  }
}

/** Re-runs the stage rules on every deck whose cards are known. */
export function advanceAllStages(): void {
  const { progress, outlines } = useProgressStore.getState();
  const now = Date.now();
  const records = Object.entries(progress.decks).flatMap(([deckKey, deckProgress]) =>
    advanceStage(deckProgress, outlines[deckKey]?.cards ?? [], now),
  );
  commitRuleRecords(records);
}
