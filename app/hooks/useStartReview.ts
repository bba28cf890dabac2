import { useNavigation } from '@react-navigation/native';

import { REVIEW_ROUND_SIZE, type ReviewEntry } from '@/domain/progress/reviewList';

import { useSubscriptionGate } from './useSubscriptionGate';

/** Returns a function that opens Practice on one round: the first ten of `entries`. */
export function useStartReview(): (entries: ReviewEntry[]) => void {
  const navigation = useNavigation();
  const { runWithAccess } = useSubscriptionGate();
  return (entries) => {
    const cards = entries
      .slice(0, REVIEW_ROUND_SIZE)
      .map(({ item }) => ({ deck: item.deck, cardId: item.cardId }));
    runWithAccess(() => navigation.navigate('ReviewPractice', { cards }));
  };
}
