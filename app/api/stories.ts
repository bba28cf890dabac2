import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { formatLocalDate } from '@/domain/progress/calendar';

import {
  getDailyPick,
  getStory,
  listBooks,
  listStories,
  type Child,
  type DailyPick,
  type ListStoriesData,
  type Story,
  type StoryLevel,
  type StoryPage,
  type StorySummary,
} from './generated';

const LIST_PAGE_SIZE = 40;
const MAX_PAGE_SIZE = 100;

export interface StoryFilter {
  bookId?: string;
  level?: StoryLevel;
  search?: string;
}

async function fetchStoryPage(query: ListStoriesData['query']): Promise<StoryPage> {
  return (await listStories({ query, throwOnError: true })).data;
}

async function fetchDailyPick(childId: string, date: string): Promise<DailyPick> {
  return (await getDailyPick({ query: { childId, date }, throwOnError: true })).data;
}

export async function fetchStory(storyId: string, signal?: AbortSignal): Promise<Story> {
  return (await getStory({ path: { storyId }, signal, throwOnError: true })).data;
}

export async function fetchBookStories(bookId: string): Promise<StorySummary[]> {
  const stories: StorySummary[] = [];
  let cursor: string | null | undefined;
  do {
    const page = await fetchStoryPage({ bookId, cursor, limit: MAX_PAGE_SIZE });
    stories.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return stories;
}

/** All books in shelf order. The first page is shown while the others are fetched. */
export function useStoryBooks() {
  const query = useInfiniteQuery({
    queryKey: ['storyBookPages'],
    queryFn: async ({ pageParam }) =>
      (await listBooks({ query: { cursor: pageParam }, throwOnError: true })).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  const { data, fetchNextPage } = query;
  const isNextPageDue = query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (isNextPageDue) void fetchNextPage({ cancelRefetch: false });
  }, [isNextPageDue, data, fetchNextPage]);
  return query;
}

/** The pages of a story list, flattened. A new filter keeps the old rows until its own arrive. */
export function useStoryList(filter: StoryFilter) {
  return useInfiniteQuery({
    queryKey: ['storyList', filter],
    queryFn: ({ pageParam }) =>
      fetchStoryPage({ ...filter, cursor: pageParam, limit: LIST_PAGE_SIZE }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...(filter.search ? { persister: undefined } : {}),
  });
}

/** Returns the stories of `storyIds` that are known so far and still in the library. */
export function useStorySummaries(storyIds: string[]): StorySummary[] {
  const queries = useQueries({
    queries: storyIds.map((storyId) => ({
      queryKey: ['storySummary', storyId],
      queryFn: () => fetchStoryPage({ ids: [storyId] }),
    })),
  });
  return queries.flatMap((query) => query.data?.items ?? []);
}

/** The key has no date, so that the previous pick remains available offline. */
export function useDailyPick(child: Child | undefined, todayStart: number) {
  const date = formatLocalDate(todayStart);
  const query = useQuery({
    queryKey: ['dailyPick', child?.id, child?.grade],
    queryFn: child ? () => fetchDailyPick(child.id, date) : skipToken,
  });
  const { data, refetch } = query;
  const isOutdated = data !== undefined && data.date !== date;
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, date, refetch]);
  return query;
}
