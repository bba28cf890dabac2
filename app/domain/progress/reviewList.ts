import { getDayStart } from './calendar';
import type { ChildProgress } from './childProgress';
import type { CardOutline, DeckOutline, DeckOutlines } from './deck';
import type { ReviewItem } from './records';
import { getDaysUntilDue } from './reviewSchedule';

export const REVIEW_ROUND_SIZE = 10;
const SECONDS_PER_CARD = 40;

export interface ReviewEntry {
  item: ReviewItem;
  card: CardOutline;
  outline: DeckOutline;
}

export interface ReviewDay {
  /** 0 holds the cards that are due today or overdue. */
  daysUntilDue: number;
  entries: ReviewEntry[];
}

/** Lists review items in deck and card order. Items of retired cards are omitted. */
export function listReviewEntries(
  decks: ChildProgress['decks'],
  outlines: DeckOutlines,
): ReviewEntry[] {
  const entries: ReviewEntry[] = [];
  for (const [deckKey, { reviewItems }] of Object.entries(decks)) {
    const outline = outlines[deckKey];
    if (!outline) continue;
    for (const card of outline.cards) {
      const item = reviewItems[card.id];
      if (item) entries.push({ item, card, outline });
    }
  }
  return entries;
}

/** Groups `entries` by due day. Days and their entries are ordered by `dueAt`. */
export function groupByDueDay(entries: ReviewEntry[], now: number): ReviewDay[] {
  const todayStart = getDayStart(now);
  const days = new Map<number, ReviewDay>();
  for (const entry of entries) {
    const daysUntilDue = getDaysUntilDue(entry.item, todayStart);
    const day = days.get(daysUntilDue);
    if (day) day.entries.push(entry);
    else days.set(daysUntilDue, { daysUntilDue, entries: [entry] });
  }
  for (const day of days.values()) {
    day.entries.sort((left, right) => left.item.dueAt - right.item.dueAt);
  }
  return [...days.values()].sort((left, right) => left.daysUntilDue - right.daysUntilDue);
}

export function getDueEntries([firstDay]: ReviewDay[]): ReviewEntry[] {
  return firstDay?.daysUntilDue === 0 ? firstDay.entries : [];
}

/**
 * Returns `entries` up to the tenth that `isLoadable` accepts. The others stay in the round, which
 * skips them and says so.
 */
export function selectReviewRound(
  entries: ReviewEntry[],
  isLoadable: (entry: ReviewEntry) => boolean,
): ReviewEntry[] {
  const lastEntry = entries.filter(isLoadable)[REVIEW_ROUND_SIZE - 1];
  return lastEntry ? entries.slice(0, entries.indexOf(lastEntry) + 1) : entries;
}

export function estimateReviewMinutes(cardCount: number): number {
  return Math.ceil((cardCount * SECONDS_PER_CARD) / 60);
}

export function groupByDeck(entries: ReviewEntry[]): Map<DeckOutline, ReviewEntry[]> {
  const entriesByOutline = new Map<DeckOutline, ReviewEntry[]>();
  for (const entry of entries) {
    const deckEntries = entriesByOutline.get(entry.outline);
    if (deckEntries) deckEntries.push(entry);
    else entriesByOutline.set(entry.outline, [entry]);
  }
  return entriesByOutline;
}
