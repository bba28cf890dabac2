import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { subscriptionQuery, useSubscription } from '@/api/subscription';
import { grantsAccess } from '@/domain/subscription';
import { useGatedAction } from '@/stores/purchases';

interface SubscriptionGate {
  /** False until the subscription has been read. */
  hasAccess: boolean;
  /** Runs `action` now, or opens the Paywall and runs it after a purchase. */
  runWithAccess: (action: () => void) => void;
  /** For a 403 in answer to a user's action. `action` runs after a purchase. */
  openPaywall: (action?: () => void) => void;
}

export function useSubscriptionGate(): SubscriptionGate {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { data: subscription } = useSubscription();

  function openPaywall(action?: () => void): void {
    useGatedAction.setState({ action: action ?? null });
    navigation.navigate('Paywall');
  }

  function runWithAccess(action: () => void): void {
    const runOrOpenPaywall = () => {
      if (grantsAccess(queryClient.getQueryData(subscriptionQuery.queryKey))) action();
      else openPaywall(action);
    };
    if (subscription) runOrOpenPaywall();
    else void queryClient.prefetchQuery(subscriptionQuery).then(runOrOpenPaywall);
  }

  return { hasAccess: grantsAccess(subscription), runWithAccess, openPaywall };
}
