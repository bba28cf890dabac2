import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { DeckRef } from '@/domain/progress/deck';
import { planPractice } from '@/domain/progress/practicePlan';
import { useDeck } from '@/hooks/useDeck';
import { useDeckProgress } from '@/hooks/useProgress';

import { DeckPractice, PracticeLoading } from './DeckPractice';

type LessonPracticeProps = StaticScreenProps<{ deck: DeckRef; cardId?: string }>;

export function LessonPracticeScreen({ route: { params } }: LessonPracticeProps): ReactNode {
  const { deck, error, isFetching, refetch } = useDeck(params.deck);
  // The plan uses the progress at opening, so that a stage change does not reorder the session.
  const [initialProgress] = useState(useDeckProgress(params.deck));
  const retry = () => void refetch();

  if (!deck) return <PracticeLoading error={error} onRetry={retry} />;
  const { cardIds, ...plan } = planPractice(initialProgress, deck.cardSet.cards, params.cardId);
  return (
    <DeckPractice
      {...plan}
      title={deck.title}
      decks={[deck]}
      cards={cardIds.map((cardId) => ({ deck: deck.ref, cardId }))}
      isFetching={isFetching}
      onRetry={retry}
    />
  );
}
