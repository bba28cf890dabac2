export const SLEEP_TIMER_MINUTES = [15, 30, 60] as const;

const FADE_DURATION_MS = 30_000;
const MINUTE_MS = 60_000;

/** A wall-clock deadline, because JS timers do not fire while an Android screen is locked. */
export interface SleepTimer {
  minuteCount: number;
  deadline: number;
}

export function startSleepTimer(minuteCount: number, now: number): SleepTimer {
  return { minuteCount, deadline: now + minuteCount * MINUTE_MS };
}

export function hasExpired(timer: SleepTimer | null, now: number): boolean {
  return timer !== null && now >= timer.deadline;
}

export function getRemainingMinuteCount(timer: SleepTimer, now: number): number {
  return Math.max(1, Math.ceil((timer.deadline - now) / MINUTE_MS));
}

/** Returns a volume from 0 to 1 that fades out over the last 30 s before the deadline. */
export function getSleepVolume(timer: SleepTimer | null, now: number): number {
  if (timer === null) return 1;
  return Math.min(1, Math.max(0, (timer.deadline - now) / FADE_DURATION_MS));
}
