import { addDays } from 'date-fns';

import type { Subscription } from '@/api/generated';

/** How long the server's last answer holds past its expiry, for a renewal without a connection. */
const OFFLINE_ALLOWANCE_DAYS = 7;

export function grantsAccess(
  subscription: Pick<Subscription, 'status' | 'expiresAt'> | undefined,
  now: number = Date.now(),
): boolean {
  if (!subscription?.expiresAt) return false;
  if (subscription.status === 'none' || subscription.status === 'expired') return false;
  return now < addDays(subscription.expiresAt, OFFLINE_ALLOWANCE_DAYS).getTime();
}
