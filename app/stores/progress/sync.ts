import { postSyncOperations } from '@/api/progress';
import { applySyncPage } from '@/domain/progress/replica';

import { advanceAllStages, commitReplica, useProgressStore } from './store';

const SYNC_BATCH_SIZE = 200;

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
    const changedRecords = [...operations.map(({ record }) => record), ...page.records];
    commitReplica(applySyncPage(replica, operations, page), changedRecords);
    // The rules wait for the last page, because an earlier one can lack a deck's review items.
    if (!page.hasMore) advanceAllStages();
    hasMore = page.hasMore || useProgressStore.getState().queue.length > 0;
  }
}
