import { putDeckRecord, type DeckProgress } from './childProgress';
import type { CardOutline } from './deck';
import {
  hasReachedStage,
  type CheckStage,
  type DeckRecord,
  type LessonStage,
  type MarkResult,
} from './records';
import { createReviewItem, scheduleReview } from './reviewSchedule';

const REQUIRED_PASS_COUNT = 2;

type RuleCard = Pick<CardOutline, 'id' | 'kind' | 'isKeySentence'>;

export interface CardMark {
  cardId: string;
  result: MarkResult;
  /** True if the card was practised with its words hidden, as the consolidate stage requires. */
  isFromMemory: boolean;
}

/** Word, grammar and key-sentence cards. A deck that has none consolidates all of its cards. */
export function getConsolidateCards<Card extends RuleCard>(cards: Card[]): Card[] {
  const keyCards = cards.filter(
    (card) => card.kind === 'word' || card.kind === 'grammar' || card.isKeySentence,
  );
  return keyCards.length > 0 ? keyCards : cards;
}

/** Returns the cards that keep the deck from leaving `stage`. */
export function getRemainingCards<Card extends RuleCard>(
  { checks, reviewItems }: DeckProgress,
  stage: LessonStage,
  cards: Card[],
): Card[] {
  switch (stage) {
    case 'notStarted':
    case 'preview':
      return cards.filter((card) => !checks.preview[card.id]);
    case 'review':
      return cards.filter((card) => (reviewItems[card.id]?.passCount ?? 0) < REQUIRED_PASS_COUNT);
    case 'consolidate':
      return getConsolidateCards(cards).filter((card) => !checks.consolidate[card.id]);
    case 'mastered':
      return [];
  }
}

function computeStage(deckProgress: DeckProgress, cards: RuleCard[]): LessonStage {
  const isComplete = (stage: LessonStage) =>
    cards.length > 0 && getRemainingCards(deckProgress, stage, cards).length === 0;
  let { stage } = deckProgress.lesson;
  if (!hasReachedStage(stage, 'review') && isComplete('preview')) stage = 'review';
  if (stage === 'review' && isComplete('review')) stage = 'consolidate';
  if (stage === 'consolidate' && isComplete('consolidate')) stage = 'mastered';
  return stage;
}

/**
 * Runs the stage rules and returns the records that change. `cards` is the deck's current content,
 * so the records of retired cards are ignored. A stage never moves back.
 */
export function advanceStage(
  deckProgress: DeckProgress,
  cards: RuleCard[],
  now: number,
): DeckRecord[] {
  const { lesson, reviewItems } = deckProgress;
  const stage = computeStage(deckProgress, cards);
  const records: DeckRecord[] = hasReachedStage(stage, 'review')
    ? cards
        .filter((card) => !reviewItems[card.id])
        .map((card) => createReviewItem(lesson.deck, card.id, now))
    : [];
  return stage === lesson.stage ? records : [...records, { ...lesson, stage }];
}

/** Returns the record that opening the deck changes. */
export function openDeck({ lesson }: DeckProgress, now: number): DeckRecord {
  const stage = lesson.stage === 'notStarted' ? 'preview' : lesson.stage;
  return { ...lesson, stage, openedAt: Math.max(now, lesson.openedAt) };
}

/** Returns the records that `mark` changes, including those of a resulting stage change. */
export function applyMark(
  deckProgress: DeckProgress,
  cards: RuleCard[],
  { cardId, result, isFromMemory }: CardMark,
  now: number,
): DeckRecord[] {
  const { lesson, checks, reviewItems } = deckProgress;
  const records: DeckRecord[] = [];

  const stage: CheckStage =
    isFromMemory && hasReachedStage(lesson.stage, 'consolidate') ? 'consolidate' : 'preview';
  if (result === 'checked' && !checks[stage][cardId]) {
    records.push({ type: 'cardCheck', deck: lesson.deck, cardId, stage, checkedAt: now });
  }

  const reviewItem = reviewItems[cardId];
  const scheduledItem = reviewItem && scheduleReview(reviewItem, result, now);
  if (scheduledItem && scheduledItem !== reviewItem) records.push(scheduledItem);

  return [...records, ...advanceStage(records.reduce(putDeckRecord, deckProgress), cards, now)];
}
