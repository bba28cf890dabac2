import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/QueryState';
import { LessonFrame } from '@/design-system';
import { getDeckKey, type CardRef } from '@/domain/progress/deck';
import type { LessonStage } from '@/domain/progress/records';
import { usePaywallOnRefusal } from '@/hooks/usePaywallOnRefusal';
import { PracticeSession } from '@/screens/Practice/PracticeSession';
import { PracticeSkeleton } from '@/screens/Practice/PracticeSkeleton';
import type { Deck } from '@/stores/decks';
import { addPracticeTime, markCard } from '@/stores/progress/actions';

interface PracticeLoadingProps {
  error?: unknown;
  onRetry: () => void;
}

/** The loading, offline and error states of a route that opens Practice. */
export function PracticeLoading({ error, onRetry }: PracticeLoadingProps): ReactNode {
  const navigation = useNavigation();
  return (
    <LessonFrame onClose={navigation.goBack}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <PracticeSkeleton />}
    </LessonFrame>
  );
}

interface DeckPracticeProps {
  title: string;
  decks: Deck[];
  cards: CardRef[];
  stage: LessonStage;
  initialIndex?: number;
  isFetching: boolean;
  onRetry: () => void;
}

/** Practises `cards`, which belong to `decks`, and records the marks as the child's progress. */
export function DeckPractice({
  decks,
  cards,
  isFetching,
  onRetry,
  ...session
}: DeckPracticeProps): ReactNode {
  const navigation = useNavigation();
  const hasLockedDeck = decks.some(({ cardSet }) => cardSet.mediaStatus === 'locked');
  usePaywallOnRefusal(hasLockedDeck && !isFetching, onRetry);
  if (hasLockedDeck && isFetching) return <PracticeLoading onRetry={onRetry} />;

  const items = cards.flatMap(({ deck, cardId }) => {
    const cardSet = decks.find(({ ref }) => getDeckKey(ref) === getDeckKey(deck))?.cardSet;
    const card = cardSet?.cards.find(({ id }) => id === cardId);
    return cardSet && card ? [{ deck, cardSet, card }] : [];
  });
  const isFromMemory = session.stage === 'consolidate';

  return (
    <PracticeSession
      {...session}
      items={items}
      onMark={({ deck, card }, result) => markCard(deck, card.id, result, { isFromMemory })}
      onActiveTime={addPracticeTime}
      onRetryMedia={onRetry}
      onClose={navigation.goBack}
    />
  );
}
