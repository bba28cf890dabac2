import { millisecondsInDay } from 'date-fns/constants';

import { getDayStart } from './calendar';
import type { DeckRef } from './deck';
import type { MarkResult, ReviewItem } from './records';

const FIRST_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 30;
const INTERVALS_DAYS = [FIRST_INTERVAL_DAYS, 2, 4, 7, 15, MAX_INTERVAL_DAYS];

export function createReviewItem(deck: DeckRef, cardId: string, now: number): ReviewItem {
  return {
    type: 'reviewItem',
    deck,
    cardId,
    intervalDays: FIRST_INTERVAL_DAYS,
    dueAt: getDayStart(now, FIRST_INTERVAL_DAYS),
    lapses: 0,
    passCount: 0,
    reviewedAt: null,
  };
}

/**
 * Returns the number of local days from `todayStart` until `item` is due; 0 if due or overdue.
 * Rounding keeps the due day across daylight saving and time zone changes of under 12 hours.
 */
export function getDaysUntilDue(item: ReviewItem, todayStart: number): number {
  const dayCount = Math.round((item.dueAt - todayStart) / millisecondsInDay);
  const wasScheduledByFutureClock = dayCount > MAX_INTERVAL_DAYS + 1;
  return wasScheduledByFutureClock ? 0 : Math.max(dayCount, 0);
}

/** Returns the rescheduled item, or `item` itself for a pass before the due day. */
export function scheduleReview(item: ReviewItem, result: MarkResult, now: number): ReviewItem {
  if (result === 'again') {
    return { ...setIntervalDays(item, FIRST_INTERVAL_DAYS, now), lapses: item.lapses + 1 };
  }
  if (getDaysUntilDue(item, getDayStart(now)) > 0) return item;
  const intervalDays = INTERVALS_DAYS.find((days) => days > item.intervalDays) ?? MAX_INTERVAL_DAYS;
  return { ...setIntervalDays(item, intervalDays, now), passCount: item.passCount + 1 };
}

function setIntervalDays(item: ReviewItem, intervalDays: number, now: number): ReviewItem {
  // The change must win the merge against the version that it replaces, even on a slow clock.
  const reviewedAt = Math.max(now, (item.reviewedAt ?? 0) + 1);
  return { ...item, intervalDays, dueAt: getDayStart(now, intervalDays), reviewedAt };
}
