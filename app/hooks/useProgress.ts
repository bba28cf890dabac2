import { useMemo } from 'react';

import { createDeckProgress, type DeckProgress } from '@/domain/progress/childProgress';
import { getDeckKey, type DeckRef } from '@/domain/progress/deck';
import type { StoryProgress } from '@/domain/progress/records';
import { buildProgressReport, type ProgressReport } from '@/domain/progress/report';
import { getDueEntries, groupByDueDay, listReviewEntries } from '@/domain/progress/reviewList';
import { countStreakDays } from '@/domain/progress/streak';
import {
  addPracticeTime,
  countMark,
  markCard,
  setStoryPosition,
  setStoryStep,
} from '@/stores/progress/actions';
import { useProgressStore } from '@/stores/progress/store';

import { useTodayStart } from './useClock';

const progressActions = { markCard, countMark, addPracticeTime, setStoryStep, setStoryPosition };

/** Returns the actions that record the selected child's practice. Their identity is stable. */
export function useProgressActions(): typeof progressActions {
  return progressActions;
}

export function useDeckProgress(deck: DeckRef): DeckProgress {
  const deckProgress = useProgressStore(({ progress }) => progress.decks[getDeckKey(deck)]);
  return deckProgress ?? createDeckProgress(deck);
}

export function useStoryProgress(storyId: string): StoryProgress | undefined {
  return useProgressStore(({ progress }) => progress.stories[storyId]);
}

export function useAllStoryProgress(): Readonly<Record<string, StoryProgress>> {
  return useProgressStore(({ progress }) => progress.stories);
}

export function usePendingSyncCount(): number {
  return useProgressStore(({ queue }) => queue.length);
}

export function useStreakDays(): number {
  const sessions = useProgressStore(({ progress }) => progress.sessions);
  const todayStart = useTodayStart();
  return useMemo(
    () => countStreakDays(Object.values(sessions), todayStart),
    [sessions, todayStart],
  );
}

export function useReviewSchedule() {
  const decks = useProgressStore(({ progress }) => progress.decks);
  const outlines = useProgressStore((state) => state.outlines);
  const todayStart = useTodayStart();
  return useMemo(() => {
    const entries = listReviewEntries(decks, outlines);
    const days = groupByDueDay(entries, todayStart);
    return { entries, days, dueEntries: getDueEntries(days) };
  }, [decks, outlines, todayStart]);
}

export function useProgressReport(): ProgressReport {
  const progress = useProgressStore((state) => state.progress);
  const outlines = useProgressStore((state) => state.outlines);
  const todayStart = useTodayStart();
  return useMemo(
    () => buildProgressReport(progress, outlines, todayStart),
    [progress, outlines, todayStart],
  );
}
