import type { DeckProgress } from './childProgress';
import type { CardOutline } from './deck';
import type { LessonStage } from './records';
import { getConsolidateCards, getRemainingCards } from './stages';

export interface PracticePlan {
  cardIds: string[];
  initialIndex: number;
  /** The stage to practise in. `consolidate` hides the words. */
  stage: LessonStage;
}

/** Chooses the cards to practise, from `startCardId` or else the first one that is left to do. */
export function planPractice(
  deckProgress: DeckProgress,
  cards: Pick<CardOutline, 'id' | 'kind' | 'isKeySentence'>[],
  startCardId?: string,
): PracticePlan {
  const { stage } = deckProgress.lesson;
  const firstCardId = startCardId ?? getRemainingCards(deckProgress, stage, cards)[0]?.id;
  const keyCards = getConsolidateCards(cards);
  const isFromMemory = stage === 'consolidate' && keyCards.some(({ id }) => id === firstCardId);
  const cardIds = (isFromMemory ? keyCards : cards).map(({ id }) => id);
  return {
    cardIds,
    initialIndex: Math.max(
      cardIds.findIndex((id) => id === firstCardId),
      0,
    ),
    stage: stage === 'consolidate' && !isFromMemory ? 'review' : stage,
  };
}
