import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import { waitForDuration } from '@/domain/delay';
import {
  BillingError,
  NO_STORE_SUBSCRIPTION,
  type BillingProduct,
  type BillingService,
  type StoreSubscription,
} from '@/services/account/billing';
import { STORE_MANAGEMENT_URL } from '@/services/account/unavailableBilling';

export const BILLING_OUTCOMES = [
  'trial',
  'active',
  'grace',
  'expired',
  'cancelled',
  'failed',
  'slow',
  'unavailable',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const PURCHASE_KEY = 'myna-dev/purchase';
const SLOW_RESPONSE_MS = 8000;
const TRIAL_DAY_COUNT = 7;

const YEARLY: BillingProduct = {
  id: 'myna.yearly',
  period: 'year',
  price: '¥168',
  monthlyPrice: '¥14',
  trialDayCount: TRIAL_DAY_COUNT,
};
const MONTHLY: BillingProduct = {
  id: 'myna.monthly',
  period: 'month',
  price: '¥25',
  monthlyPrice: null,
  trialDayCount: TRIAL_DAY_COUNT,
};

/** The receipt is the JSON that `dev/server/fake_receipt_verifier.py` accepts. */
function createSubscription(
  productId: string,
  status: 'trial' | 'active' | 'grace' | 'expired',
): StoreSubscription {
  const remainingDayCount = {
    trial: TRIAL_DAY_COUNT,
    active: productId === YEARLY.id ? 365 : 30,
    grace: 16,
    expired: -1,
  }[status];
  const fields = {
    status,
    productId,
    expiresAt: addDays(Date.now(), remainingDayCount).toISOString(),
  };
  return {
    ...fields,
    receipt: JSON.stringify({ store: 'fake', transactionId: randomUUID(), ...fields }),
  };
}

/** A store that charges nothing and ends each request as `getOutcome` says. */
export function createFakeBilling(getOutcome: () => BillingOutcome): BillingService {
  async function delayIfSlow(): Promise<void> {
    if (getOutcome() === 'slow') await waitForDuration(SLOW_RESPONSE_MS);
  }

  async function getStatus(): Promise<StoreSubscription> {
    const json = await AsyncStorage.getItem(PURCHASE_KEY);
    return json === null ? NO_STORE_SUBSCRIPTION : (JSON.parse(json) as StoreSubscription);
  }

  async function purchase(productId: string): Promise<StoreSubscription> {
    const outcome = getOutcome();
    if (outcome === 'cancelled' || outcome === 'failed' || outcome === 'unavailable') {
      throw new BillingError(outcome);
    }
    await delayIfSlow();
    const subscription = createSubscription(productId, outcome === 'slow' ? 'trial' : outcome);
    await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(subscription));
    return subscription;
  }

  return {
    managementUrl: STORE_MANAGEMENT_URL,
    async getProducts() {
      if (getOutcome() === 'unavailable') throw new BillingError('unavailable');
      await delayIfSlow();
      return [YEARLY, MONTHLY];
    },
    purchase,
    // The default outcome restores this device's purchase; the others script the restore too.
    restore: () => (getOutcome() === 'trial' ? getStatus() : purchase(YEARLY.id)),
    getStatus,
  };
}
