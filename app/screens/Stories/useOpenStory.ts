import { useNavigation } from '@react-navigation/native';

import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';

/** Returns a function that opens a story's player, or the Paywall without a subscription. */
export function useOpenStory(): (storyId: string) => void {
  const navigation = useNavigation();
  const { runWithAccess } = useSubscriptionGate();
  return (storyId) => runWithAccess(() => navigation.navigate('StoryPlayer', { storyId }));
}
