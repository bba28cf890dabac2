import { useChildren } from '@/api/children';
import { useSessionStore } from '@/stores/session';

/** Returns the ids of the account's children other than the selected one. */
export function useSiblingIds(): string[] {
  const childId = useSessionStore((session) => session.childId);
  const { data: children = [] } = useChildren();
  return children.map(({ id }) => id).filter((id) => id !== childId);
}
