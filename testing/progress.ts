import { getDayStart } from '@/domain/progress/calendar';
import { getDeckProgress } from '@/domain/progress/childProgress';
import type { DeckRef } from '@/domain/progress/deck';
import type { MarkResult } from '@/domain/progress/records';
import { createLessonDeck, createOutline } from '@/stores/decks';
import { markCard, markDeckOpened, saveOutline } from '@/stores/progress/actions';
import { useProgressStore } from '@/stores/progress/store';

import { createLessonCardSet, HELLO_LESSON } from './fixtures/lessons';

export const HELLO_DECK: DeckRef = { kind: 'lesson', id: HELLO_LESSON.id };

export function getHelloProgress() {
  return getDeckProgress(useProgressStore.getState().progress, HELLO_DECK);
}

/** Opens `lesson` and marks its first `cardCount` cards, `daysAgo` days ago. */
export function studyLesson({
  lesson = HELLO_LESSON,
  cardSet = createLessonCardSet(lesson.id),
  cardCount = cardSet.cards.length,
  daysAgo = 0,
  result = 'checked',
}: {
  lesson?: typeof HELLO_LESSON;
  cardSet?: ReturnType<typeof createLessonCardSet>;
  cardCount?: number;
  daysAgo?: number;
  result?: MarkResult;
} = {}): void {
  const deck = createLessonDeck({ lesson, cardSet });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(getDayStart(Date.now(), -daysAgo));
  saveOutline(createOutline(deck));
  markDeckOpened(deck.ref);
  for (const card of cardSet.cards.slice(0, cardCount)) markCard(deck.ref, card.id, result);
  clock.mockRestore();
  useProgressStore.setState({ stageChanges: [] });
}
