export const MAX_FAILURE_COUNT = 3;
export const LOCK_DURATION_MS = 60_000;

/** Two-digit factors without the easy ones, 10 and 11. */
const MIN_FACTOR = 12;
const MAX_FACTOR = 19;

export interface Multiplication {
  left: number;
  right: number;
}

export interface ParentCheckAttempts {
  failureCount: number;
  /** Epoch milliseconds. */
  lockedAt: number | null;
}

export const NO_ATTEMPTS: ParentCheckAttempts = { failureCount: 0, lockedAt: null };

export function createMultiplication(): Multiplication {
  const pickFactor = () => MIN_FACTOR + Math.floor(Math.random() * (MAX_FACTOR - MIN_FACTOR + 1));
  return { left: pickFactor(), right: pickFactor() };
}

export function recordFailure(attempts: ParentCheckAttempts, now: number): ParentCheckAttempts {
  const failureCount = attempts.failureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { failureCount, lockedAt: null }
    : { failureCount: 0, lockedAt: now };
}

/** The distance is absolute so that setting the clock back cannot lock a parent out for long. */
export function getRemainingLockSeconds({ lockedAt }: ParentCheckAttempts, now: number): number {
  if (lockedAt === null) return 0;
  return Math.max(0, Math.ceil((LOCK_DURATION_MS - Math.abs(now - lockedAt)) / 1000));
}
