import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import type { AccountServices } from '@/services/account';
import { createDevicePasskeys } from '@/services/account/devicePasskeys';

import { BILLING_OUTCOMES, createFakeBilling, type BillingOutcome } from './fakeBilling';

const TOKEN_KEY = 'myna-dev/token';

export function createBrowserAccountServices(): Partial<AccountServices> {
  return {
    tokenStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    passkeys: { ...createDevicePasskeys(), getDeviceName: () => 'Browser' },
    // A browser cannot schedule notifications.
    reminders: {
      hasPermission: async () => true,
      requestPermission: async () => true,
      scheduleReminder: async () => undefined,
      cancelReminder: async () => undefined,
    },
  };
}

function readOutcomeFromUrl(): BillingOutcome {
  const parameter = new URL(window.location.href).searchParams.get('billing');
  return BILLING_OUTCOMES.find((outcome) => outcome === parameter) ?? 'trial';
}

function addOutcomesToDevMenu(): () => BillingOutcome {
  let selectedOutcome: BillingOutcome = 'trial';
  void registerDevMenuItems(
    BILLING_OUTCOMES.map((outcome) => ({
      name: `Billing outcome: ${outcome}`,
      shouldCollapse: true,
      callback: () => {
        selectedOutcome = outcome;
      },
    })),
  );
  return () => selectedOutcome;
}

/** Handed in on every platform. The outcome is `?billing=` in a browser, or a dev menu item. */
export function createFakeBillingServices(): Partial<AccountServices> {
  return {
    billing: createFakeBilling(Platform.OS === 'web' ? readOutcomeFromUrl : addOutcomesToDevMenu()),
  };
}
