import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `getRemainingSeconds(now)`, and renders again whenever that whole number changes. */
export function useCountdown(getRemainingSeconds: (now: number) => number): number {
  return useSyncExternalStore(subscribeToClock, () => Math.max(0, getRemainingSeconds(Date.now())));
}
