import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAdvancing, type PlaybackSource } from '@/domain/playback';
import { PlaybackClock } from '@/domain/playbackClock';
import { countEndedWords, findWordIndex, NO_WORD, type TimeRange } from '@/domain/wordTiming';

/** The highlight runs this far ahead, to cover event delivery, timer granularity and rendering. */
const LEAD_MS = 45;
const FRAME_MS = 16;

export interface WordHighlightState {
  /** The index of the word being spoken, or `NO_WORD`. */
  wordIndex: number;
  /** The index of the first word not yet reached; Infinity when nothing is playing. */
  firstUnreadIndex: number;
}

/** A zustand store, so that each word subscribes to its own state. Read it with `useStore`. */
export type WordHighlight = StoreApi<WordHighlightState>;

const IDLE_STATE: WordHighlightState = { wordIndex: NO_WORD, firstUnreadIndex: Infinity };

/** Creates a highlight that rests on `wordIndex`. */
export function createWordHighlight(wordIndex = NO_WORD): WordHighlight {
  return createStore(() => ({ ...IDLE_STATE, wordIndex }));
}

function followPlayback(
  highlight: WordHighlight,
  source: PlaybackSource,
  timings: readonly TimeRange[],
): () => void {
  const clock = new PlaybackClock();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let publishedAtMs = -Infinity;
  let reportedPositionMs = 0;
  /** The highlight waits here, instead of stepping back, when the estimate has run ahead. */
  let minPositionMs = 0;

  function publish(state: WordHighlightState) {
    const { wordIndex, firstUnreadIndex } = highlight.getState();
    if (state.wordIndex !== wordIndex || state.firstUnreadIndex !== firstUnreadIndex) {
      publishedAtMs = performance.now();
      highlight.setState(state);
    }
  }

  function refresh(isContinuous: boolean) {
    clearTimeout(timer);
    if (isContinuous && performance.now() - publishedAtMs < FRAME_MS) {
      // Statuses that queued up behind a blocked JS thread must not replace an undrawn word.
      timer = setTimeout(() => refresh(true), FRAME_MS);
      return;
    }
    const status = source.getStatus();
    const clockMs = clock.getPositionMs(performance.now());
    if (!status.isPlaying) {
      const wordIndex = clockMs > 0 ? findWordIndex(timings, clockMs) : NO_WORD;
      return publish({ ...IDLE_STATE, wordIndex });
    }

    const leadingPositionMs = clockMs + (isAdvancing(status) ? LEAD_MS * status.rate : 0);
    let positionMs = Math.max(leadingPositionMs, minPositionMs);
    // After the JS thread was blocked, each word that was passed is still shown for one frame.
    const unreadTiming = timings[highlight.getState().firstUnreadIndex];
    const isCatchingUp = isContinuous && !!unreadTiming && positionMs >= unreadTiming.endMs;
    if (isCatchingUp) positionMs = unreadTiming.startMs;
    minPositionMs = positionMs;

    const endedCount = countEndedWords(timings, positionMs);
    const wordIndex = findWordIndex(timings, positionMs);
    publish({ wordIndex, firstUnreadIndex: wordIndex === NO_WORD ? endedCount : wordIndex + 1 });

    const nextTiming = timings[endedCount];
    if (!nextTiming || !isAdvancing(status)) return;
    const boundaryMs = wordIndex === NO_WORD ? nextTiming.startMs : nextTiming.endMs;
    const delayMs = isCatchingUp ? FRAME_MS : (boundaryMs - leadingPositionMs) / status.rate;
    timer = setTimeout(() => refresh(true), Math.ceil(delayMs));
  }

  function handleStatus() {
    const status = source.getStatus();
    if (!status.isPlaying || status.positionMs < reportedPositionMs) minPositionMs = 0;
    reportedPositionMs = status.positionMs;
    refresh(clock.update(status, performance.now()));
  }

  handleStatus();
  const unsubscribe = source.subscribe(handleStatus);
  return () => {
    unsubscribe();
    clearTimeout(timer);
    publish(IDLE_STATE);
  };
}

/**
 * Tracks the word that `source`, an audio or video player, is speaking. The calling component does
 * not re-render when the word changes. `timings` must keep its identity between renders.
 */
export function useWordHighlight(
  source: PlaybackSource | null,
  timings: readonly TimeRange[] | undefined,
): WordHighlight {
  const [highlight] = useState(createWordHighlight);
  useEffect(
    () => (source && timings ? followPlayback(highlight, source, timings) : undefined),
    [highlight, source, timings],
  );
  return highlight;
}
