import type { AccountServices } from '@/services/account';

export function createBrowserAccountServices(): Partial<AccountServices> {
  return {};
}

/** Handed in on every platform. */
export function createFakeBillingServices(): Partial<AccountServices> {
  return {};
}
