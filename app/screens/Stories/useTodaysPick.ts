import { useDailyPick } from '@/api/stories';
import { useActiveChild } from '@/hooks/useActiveChild';
import { useTodayStart } from '@/hooks/useClock';

/** The active child's story of the day. `story` is undefined while it loads and if there is none. */
export function useTodaysPick() {
  const child = useActiveChild();
  const { data, isLoading, refetch } = useDailyPick(child, useTodayStart());
  return { story: data?.story, isLoading, refetch };
}
