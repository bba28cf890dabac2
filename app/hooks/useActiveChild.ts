import { useChildren, useChildUpdate } from '@/api/children';
import type { Child } from '@/api/generated';
import { useSessionStore } from '@/stores/session';

/** Returns the child who is practising, or undefined until the cached profiles are read. */
export function useActiveChild(): Child | undefined {
  const childId = useSessionStore((session) => session.childId);
  return useChildren().data?.find(({ id }) => id === childId);
}

/** Returns a mutation that changes fields of the active child. */
export function useUpdateChild() {
  return useChildUpdate(useSessionStore((session) => session.childId) ?? '');
}
