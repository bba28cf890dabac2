import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';

import { getDeckKey } from '@/domain/progress/deck';
import { selectReviewRound, type ReviewEntry } from '@/domain/progress/reviewList';
import { useDownloadsStore } from '@/stores/downloads/store';

import { useSubscriptionGate } from './useSubscriptionGate';

function isLoadable({ item }: ReviewEntry): boolean {
  return onlineManager.isOnline() || getDeckKey(item.deck) in useDownloadsStore.getState();
}

/** Returns a function that opens Practice on the first round of `entries`. */
export function useStartReview(): (entries: ReviewEntry[]) => void {
  const navigation = useNavigation();
  const { runWithAccess } = useSubscriptionGate();
  return (entries) => {
    const round = selectReviewRound(entries, isLoadable);
    const cards = round.map(({ item }) => ({ deck: item.deck, cardId: item.cardId }));
    runWithAccess(() => navigation.navigate('ReviewPractice', { cards }));
  };
}
