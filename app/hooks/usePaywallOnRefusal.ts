import { useEffect, useEffectEvent, useRef } from 'react';

import { useSubscriptionGate } from './useSubscriptionGate';

/**
 * Opens the Paywall once when `isAccessRefused` becomes true. The server withholds audio without a
 * subscription, whatever the device last knew of it. `onRetry` runs after a purchase.
 */
export function usePaywallOnRefusal(isAccessRefused: boolean, onRetry: () => void): void {
  const { openPaywall } = useSubscriptionGate();
  const hasOpenedPaywall = useRef(false);
  const requestAccess = useEffectEvent(() => {
    if (!hasOpenedPaywall.current) openPaywall(onRetry);
    hasOpenedPaywall.current = true;
  });
  useEffect(() => {
    if (isAccessRefused) requestAccess();
  }, [isAccessRefused]);
}
