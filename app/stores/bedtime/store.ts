import { create } from 'zustand';

import type { StorySummary } from '@/api/generated';

import { BedtimeSession, type BedtimeDependencies } from './session';

/** The session outlives the Bedtime screen, so that it continues while the child browses. */
export const useBedtimeStore = create<{ session: BedtimeSession | null }>(() => ({
  session: null,
}));

/** Plays from `story` onwards. A sleep timer that is already set carries over. */
export function startBedtime(
  dependencies: BedtimeDependencies,
  story: StorySummary,
  positionMs: number,
): void {
  const previousSession = useBedtimeStore.getState().session;
  const timer = previousSession?.store.getState().timer ?? null;
  previousSession?.release();
  const session = new BedtimeSession(dependencies, story, positionMs);
  session.store.setState({ timer });
  useBedtimeStore.setState({ session });
}

export function stopBedtime(): void {
  useBedtimeStore.getState().session?.release();
  useBedtimeStore.setState({ session: null });
}
