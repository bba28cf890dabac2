import { NO_STORE_SUBSCRIPTION } from '@/services/account/billing';

const TEST_PRODUCTS = [
  { id: 'myna.yearly', period: 'year', price: '¥168', monthlyPrice: '¥14', trialDayCount: 7 },
  { id: 'myna.monthly', period: 'month', price: '¥25', monthlyPrice: null, trialDayCount: 7 },
];

export const TEST_PURCHASE = {
  status: 'trial',
  productId: 'myna.yearly',
  expiresAt: '2999-01-17T12:00:00Z',
  receipt: 'test-receipt',
};

export const TEST_CREDENTIAL = {
  id: 'credential',
  rawId: 'credential',
  type: 'public-key',
  response: { clientDataJSON: 'e30' },
};

export function createFakeAccountServices() {
  let token = 'test-token';
  return {
    tokenStore: {
      readToken: async () => token,
      writeToken: async (nextToken) => void (token = nextToken),
      deleteToken: async () => void (token = null),
    },
    billing: {
      managementUrl: 'https://store.example.com/subscriptions',
      getProducts: jest.fn(async () => TEST_PRODUCTS),
      purchase: jest.fn(async () => TEST_PURCHASE),
      restore: jest.fn(async () => NO_STORE_SUBSCRIPTION),
      getStatus: jest.fn(async () => NO_STORE_SUBSCRIPTION),
    },
    passkeys: {
      getDeviceName: () => 'Test phone',
      answerChallenge: jest.fn(async () => ({ type: 'answered', credential: TEST_CREDENTIAL })),
      openPage: jest.fn(async () => null),
    },
    reminders: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      scheduleReminder: jest.fn(async () => undefined),
      cancelReminder: jest.fn(async () => undefined),
    },
  };
}
