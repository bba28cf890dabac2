import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** A longer gap between two events means that the child was away, and is not counted. */
const MAX_GAP_MS = 20_000;
const REPORT_INTERVAL_MS = 30_000;

interface EventSource {
  subscribe(listener: () => void): () => void;
}

/**
 * Reports the time during which `sources`, players or a recorder's levels, keep emitting events.
 * Playback in the background, such as with the screen locked, is not counted.
 */
export function useActiveTime(
  onActiveTime: (durationMs: number) => void,
  sources: readonly EventSource[],
): void {
  const report = useEffectEvent(onActiveTime);

  useEffect(() => {
    let lastEventAt = Date.now();
    let unreportedMs = 0;

    function flush() {
      if (unreportedMs > 0) report(unreportedMs);
      unreportedMs = 0;
    }
    function handleEvent() {
      const gapMs = Date.now() - lastEventAt;
      lastEventAt += gapMs;
      if (AppState.currentState === 'background') return flush();
      if (gapMs > 0 && gapMs <= MAX_GAP_MS) unreportedMs += gapMs;
      if (unreportedMs >= REPORT_INTERVAL_MS) flush();
    }

    const unsubscribers = sources.map((source) => source.subscribe(handleEvent));
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      flush();
    };
  }, [sources]);
}
