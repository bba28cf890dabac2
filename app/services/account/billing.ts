import type { SubscriptionStatus } from '@/api/generated';

export interface BillingProduct {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, formatted by the store. */
  price: string;
  /** The equivalent price of one month, for a longer period. */
  monthlyPrice: string | null;
  /** Null if the store would give this store account no trial. */
  trialDayCount: number | null;
}

/** The store's view of a subscription. It grants nothing until the server verifies `receipt`. */
export interface StoreSubscription {
  status: SubscriptionStatus;
  productId: string | null;
  /** ISO 8601. */
  expiresAt: string | null;
  receipt: string | null;
}

export const NO_STORE_SUBSCRIPTION: StoreSubscription = {
  status: 'none',
  productId: null,
  expiresAt: null,
  receipt: null,
};

export class BillingError extends Error {
  constructor(readonly reason: 'cancelled' | 'failed' | 'unavailable') {
    super(`The billing request ended with reason=${reason}`);
    this.name = 'BillingError';
  }
}

/** An app store's billing. Methods reject with `BillingError`. */
export interface BillingService {
  /** The store's page for changing or cancelling a subscription. */
  readonly managementUrl: string;
  getProducts(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<StoreSubscription>;
  /** May prompt for the store account. */
  restore(): Promise<StoreSubscription>;
  /** Returns what the store already knows on this device, without a prompt. */
  getStatus(): Promise<StoreSubscription>;
}
