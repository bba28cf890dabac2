import { getDayStart } from '../calendar';
import { createDeckProgress, putDeckRecord, type DeckProgress } from '../childProgress';
import type { CardOutline, DeckRef } from '../deck';
import { applyMark, type CardMark } from '../stages';

export const LESSON: DeckRef = { kind: 'lesson', id: 'lesson-1' };
export const NOW = new Date(2027, 0, 11, 18).getTime();

export function createCardOutline(id: string, fields: Partial<CardOutline> = {}): CardOutline {
  return { id, kind: 'sentence', text: id, imageUrl: null, isKeySentence: false, ...fields };
}

export const CARDS = [
  createCardOutline('word', { kind: 'word' }),
  createCardOutline('sentence'),
  createCardOutline('key-sentence', { isKeySentence: true }),
  createCardOutline('grammar', { kind: 'grammar' }),
];

/** Marks each of `cards` on the day that is `dayOffset` days after `NOW`. */
export function markCards(
  deckProgress: DeckProgress,
  cards: CardOutline[],
  { dayOffset = 0, ...mark }: Partial<CardMark> & { dayOffset?: number } = {},
): DeckProgress {
  return cards.reduce((current, card) => {
    const cardMark: CardMark = { cardId: card.id, result: 'checked', isFromMemory: false, ...mark };
    const records = applyMark(current, CARDS, cardMark, getDayStart(NOW, dayOffset));
    return records.reduce(putDeckRecord, current);
  }, deckProgress);
}

export function createReviewStageDeck(): DeckProgress {
  return markCards(createDeckProgress(LESSON), CARDS);
}

export function createConsolidateStageDeck(): DeckProgress {
  const afterFirstReview = markCards(createReviewStageDeck(), CARDS, { dayOffset: 1 });
  return markCards(afterFirstReview, CARDS, { dayOffset: 3 });
}
