import { EMPTY_PROGRESS, putRecords, type ChildProgress } from './childProgress';
import type { ProgressRecord } from './records';
import { enqueueRecords, reconcileRecords, type SyncOperation } from './syncQueue';

/** One device's copy of a child's progress. */
export interface Replica {
  progress: ChildProgress;
  /** Local changes that the server has not acknowledged, oldest first. */
  queue: SyncOperation[];
  /** The last server revision that `progress` includes. */
  cursor: number;
}

export interface SyncPage {
  records: ProgressRecord[];
  cursor: number;
  hasMore: boolean;
}

export const EMPTY_REPLICA: Replica = { progress: EMPTY_PROGRESS, queue: [], cursor: 0 };

export function applyLocalRecords(
  { progress, queue, cursor }: Replica,
  records: ProgressRecord[],
  createId: () => string,
): Replica {
  return {
    progress: putRecords(progress, records),
    queue: enqueueRecords(queue, records, createId),
    cursor,
  };
}

/** Applies the response to `sentOperations`, which leave the queue whether applied or rejected. */
export function applySyncPage(
  replica: Replica,
  sentOperations: SyncOperation[],
  page: SyncPage,
): Replica {
  const sentIds = new Set(sentOperations.map(({ id }) => id));
  const queue = replica.queue.filter(({ id }) => !sentIds.has(id));
  const progress = putRecords(replica.progress, reconcileRecords(page.records, queue));
  return { progress, queue, cursor: page.cursor };
}
