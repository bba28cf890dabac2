import { useDailyPick } from '@/api/stories';
import { useActiveChild } from '@/hooks/useActiveChild';
import { useTodayStart } from '@/hooks/useClock';

/** The active child's story of the day. `story` is undefined while it loads and if there is none. */
export function useTodaysPick() {
  const child = useActiveChild();
  const { data, isPending, refetch } = useDailyPick(child.id, child.grade, useTodayStart());
  return { story: data?.story, isLoading: isPending, refetch };
}
