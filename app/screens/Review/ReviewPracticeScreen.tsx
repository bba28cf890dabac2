import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { getDeckKey, type CardRef } from '@/domain/progress/deck';
import { useDecks } from '@/hooks/useDeck';
import { DeckPractice, PracticeLoading } from '@/screens/Lesson/DeckPractice';

type ReviewRoundProps = Omit<ComponentProps<typeof DeckPractice>, 'title' | 'stage'>;

/** Skips the cards of decks that failed to load, such as those not downloaded while offline. */
function ReviewRound({ cards, ...practice }: ReviewRoundProps): ReactNode {
  const { t } = useTranslation();
  const [loadedKeys] = useState(practice.decks.map(({ ref }) => getDeckKey(ref)));
  const loadedCards = cards.filter(({ deck }) => loadedKeys.includes(getDeckKey(deck)));
  const hasSkippedCards = loadedCards.length < cards.length;
  useEffect(() => {
    if (hasSkippedCards) showToast(t('review.skippedCards'));
  }, [hasSkippedCards, t]);

  return (
    <DeckPractice {...practice} title={t('review.title')} stage="review" cards={loadedCards} />
  );
}

export function ReviewPracticeScreen({
  route,
}: StaticScreenProps<{ cards: CardRef[] }>): ReactNode {
  const { cards } = route.params;
  const refsByKey = new Map(cards.map(({ deck }) => [getDeckKey(deck), deck]));
  const { decks, error, isFetching, refetch } = useDecks([...refsByKey.values()]);
  const retry = () => void refetch();

  if (!decks?.length) return <PracticeLoading error={decks && error} onRetry={retry} />;
  return <ReviewRound decks={decks} cards={cards} isFetching={isFetching} onRetry={retry} />;
}
