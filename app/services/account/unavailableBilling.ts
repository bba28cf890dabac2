import { Platform } from 'react-native';

import { BillingError, NO_STORE_SUBSCRIPTION, type BillingService } from './billing';

export const STORE_MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** The billing of a build that is not bound to a store: it sells nothing. */
export function createUnavailableBilling(): BillingService {
  const rejectRequest = () => Promise.reject(new BillingError('unavailable'));
  return {
    managementUrl: STORE_MANAGEMENT_URL,
    getProducts: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    getStatus: () => Promise.resolve(NO_STORE_SUBSCRIPTION),
  };
}
