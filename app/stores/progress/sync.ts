import { postSyncOperations } from '@/api/progress';
import type { ProgressRecord } from '@/domain/progress/records';
import { applySyncPage, type SyncPage } from '@/domain/progress/replica';
import type { SyncOperation } from '@/domain/progress/syncQueue';

import { getChildKeyPrefix } from '../storageScope';
import { createProgressStorage } from './storage';
import { advanceAllStages, commitReplica, useProgressStore } from './store';

const SYNC_BATCH_SIZE = 200;

function listChangedRecords(operations: SyncOperation[], page: SyncPage): ProgressRecord[] {
  return [...operations.map(({ record }) => record), ...page.records];
}

/**
 * Sends the queue in order and pulls the server's changes until neither side has more.
 * On failure the queue is unchanged, so the next call sends the same operation ids.
 */
export async function synchronizeProgress(signal?: AbortSignal): Promise<void> {
  const { childId, storage } = useProgressStore.getState();
  if (childId === null) return;
  let hasMore = true;
  while (hasMore) {
    const { queue, cursor } = useProgressStore.getState();
    const operations = queue.slice(0, SYNC_BATCH_SIZE);
    const page = await postSyncOperations(childId, cursor, operations, signal);

    const replica = useProgressStore.getState();
    const hasChildChanged = replica.storage !== storage;
    if (hasChildChanged) return;
    commitReplica(applySyncPage(replica, operations, page), listChangedRecords(operations, page));
    // The rules wait for the last page, because an earlier one can lack a deck's review items.
    if (!page.hasMore) advanceAllStages();
    hasMore = page.hasMore || useProgressStore.getState().queue.length > 0;
  }
}

/**
 * Sends the stored queue of a child who is not selected, and stops if the selection changes.
 * The stage rules run on the pulled records at that child's next `synchronizeProgress`.
 */
export async function synchronizeSibling(
  accountId: string,
  siblingId: string,
  signal?: AbortSignal,
): Promise<void> {
  const selectedStorage = useProgressStore.getState().storage;
  const hasChildChanged = () => useProgressStore.getState().storage !== selectedStorage;
  const storage = createProgressStorage(getChildKeyPrefix(accountId, siblingId));
  let replica = await storage.readReplica();
  let hasMore = replica.queue.length > 0;
  while (hasMore) {
    const operations = replica.queue.slice(0, SYNC_BATCH_SIZE);
    const page = await postSyncOperations(siblingId, replica.cursor, operations, signal);
    if (hasChildChanged()) return;
    replica = applySyncPage(replica, operations, page);
    storage.saveReplica(replica, listChangedRecords(operations, page));
    hasMore = page.hasMore || replica.queue.length > 0;
  }
}
