import { useQuery } from '@tanstack/react-query';

import { usePendingSyncCount } from '@/hooks/useProgress';
import { useSiblingIds } from '@/hooks/useSiblingIds';
import { createProgressStorage } from '@/stores/progress/storage';
import { useSessionStore } from '@/stores/session';
import { getChildKeyPrefix } from '@/stores/storageScope';

async function hasStoredOperations(accountId: string, childIds: string[]): Promise<boolean> {
  const replicas = await Promise.all(
    childIds.map((id) => createProgressStorage(getChildKeyPrefix(accountId, id)).readReplica()),
  );
  return replicas.some(({ queue }) => queue.length > 0);
}

/** True if any child of the account has progress on this device that the server lacks. */
export function useHasUnsyncedProgress(): boolean {
  const accountId = useSessionStore((session) => session.accountId);
  const siblingIds = useSiblingIds();
  // Only the active child's queue is in memory.
  const { data: hasSiblingOperations = false } = useQuery({
    queryKey: ['unsyncedProgress', siblingIds],
    queryFn: () => accountId !== null && hasStoredOperations(accountId, siblingIds),
    persister: undefined,
    gcTime: 0,
  });
  return usePendingSyncCount() > 0 || hasSiblingOperations;
}
