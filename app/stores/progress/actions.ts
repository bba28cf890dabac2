import { randomUUID } from 'expo-crypto';

import { formatLocalDate } from '@/domain/progress/calendar';
import { getDeckProgress, removeDeck } from '@/domain/progress/childProgress';
import { getDeckKey, type DeckOutline, type DeckRef } from '@/domain/progress/deck';
import type { MarkResult, StoryProgress } from '@/domain/progress/records';
import { applyMark, openDeck } from '@/domain/progress/stages';

import { advanceAllStages, commitRecords, commitRuleRecords, useProgressStore } from './store';

function extendSession(durationMs: number, markCount: number): void {
  const { progress, sessionId } = useProgressStore.getState();
  const localDate = formatLocalDate(Date.now());
  const lastSession = sessionId === null ? undefined : progress.sessions[sessionId];
  const session =
    lastSession?.localDate === localDate
      ? lastSession
      : { id: randomUUID(), durationMs: 0, markCount: 0 };
  useProgressStore.setState({ sessionId: session.id });
  commitRecords([
    {
      type: 'practiceSession',
      id: session.id,
      localDate,
      durationMs: session.durationMs + Math.round(durationMs),
      markCount: session.markCount + markCount,
    },
  ]);
}

export function addPracticeTime(durationMs: number): void {
  if (durationMs > 0) extendSession(durationMs, 0);
}

/** Counts a marked recording towards today's streak. `markCard` does this itself. */
export function countMark(): void {
  extendSession(0, 1);
}

export function markCard(
  deck: DeckRef,
  cardId: string,
  result: MarkResult,
  { isFromMemory = false, hasRecording = true } = {},
): void {
  const { progress, outlines } = useProgressStore.getState();
  const cards = outlines[getDeckKey(deck)]?.cards ?? [];
  const mark = { cardId, result, isFromMemory };
  commitRuleRecords(applyMark(getDeckProgress(progress, deck), cards, mark, Date.now()));
  if (hasRecording) countMark();
}

export function markDeckOpened(deck: DeckRef): void {
  const { progress } = useProgressStore.getState();
  commitRecords([openDeck(getDeckProgress(progress, deck), Date.now())]);
}

/** Makes `lessonId` the textbook's next lesson without starting it. */
export function selectCurrentLesson(lessonId: string): void {
  const { progress } = useProgressStore.getState();
  const { lesson } = getDeckProgress(progress, { kind: 'lesson', id: lessonId });
  commitRecords([{ ...lesson, openedAt: Date.now() }]);
}

function updateStory(storyId: string, changes: Partial<StoryProgress>): void {
  const story = useProgressStore.getState().progress.stories[storyId];
  // The change must win the merge against the version that it replaces, even on a slow clock.
  const updatedAt = Math.max(Date.now(), (story?.updatedAt ?? 0) + 1);
  commitRecords([
    { type: 'storyProgress', storyId, step: 1, lastPositionMs: 0, ...story, ...changes, updatedAt },
  ]);
}

/** Raises the story's step to `step`. It never lowers it. */
export function setStoryStep(storyId: string, step: number): void {
  const reachedStep = useProgressStore.getState().progress.stories[storyId]?.step ?? 1;
  updateStory(storyId, { step: Math.max(step, reachedStep) });
}

export function setStoryPosition(storyId: string, positionMs: number): void {
  updateStory(storyId, { lastPositionMs: Math.max(0, Math.round(positionMs)) });
}

/** Stores a deck's current cards, and re-runs the stage rules if they changed. */
export function saveOutline(outline: DeckOutline): void {
  const { outlines, storage } = useProgressStore.getState();
  const deckKey = getDeckKey(outline.deck);
  if (JSON.stringify(outlines[deckKey]) === JSON.stringify(outline)) return;
  useProgressStore.setState({ outlines: { ...outlines, [deckKey]: outline } });
  storage?.saveOutline(outline);
  advanceAllStages();
}

export function deleteImageSetProgress(imageSetId: string): void {
  const deck: DeckRef = { kind: 'imageSet', id: imageSetId };
  const state = useProgressStore.getState();
  const outlines = { ...state.outlines };
  delete outlines[getDeckKey(deck)];
  useProgressStore.setState({
    progress: removeDeck(state.progress, deck),
    outlines,
    stageChanges: state.stageChanges.filter((change) => change.deck.id !== imageSetId),
  });
  state.storage?.removeDeck(deck);
}

export function dismissStageChange(): void {
  useProgressStore.setState(({ stageChanges }) => ({ stageChanges: stageChanges.slice(1) }));
}
