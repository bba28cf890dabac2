import { formatLocalDate, getDayStart } from './calendar';
import type { PracticeSession } from './records';

/**
 * Counts consecutive local days with a marked recording, ending today.
 * A streak that ended yesterday still counts, because today can extend it.
 */
export function countStreakDays(sessions: PracticeSession[], now: number): number {
  const markedDates = new Set(
    sessions.filter((session) => session.markCount > 0).map((session) => session.localDate),
  );
  const isMarked = (daysAgo: number) =>
    markedDates.has(formatLocalDate(getDayStart(now, -daysAgo)));
  const firstDaysAgo = isMarked(0) ? 0 : 1;
  let dayCount = 0;
  while (isMarked(firstDaysAgo + dayCount)) dayCount += 1;
  return dayCount;
}
