import { AuthRequest } from 'expo-auth-session';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as nativePasskeys from 'react-native-passkeys';

import { createDeviceAccountServices } from '../device';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(),
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  makeRedirectUri: ({ native }) => native,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const challenge = { kind: 'authentication', options: { challenge: 'challenge' } };
let services;

beforeEach(() => {
  jest.resetAllMocks();
  nativePasskeys.isSupported.mockReturnValue(true);
  services = createDeviceAccountServices();
});

describe('token store', () => {
  test('reads the keychain once', async () => {
    SecureStore.getItemAsync.mockResolvedValue('token');
    await services.tokenStore.readToken();

    expect(await services.tokenStore.readToken()).toBe('token');
    expect(SecureStore.getItemAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps the token readable on a locked screen and out of backups', async () => {
    await services.tokenStore.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  test('reads a token that cannot be decrypted as none', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

    expect(await services.tokenStore.readToken()).toBeNull();
  });

  test('forgets a deleted token', async () => {
    await services.tokenStore.writeToken('token');
    await services.tokenStore.deleteToken();

    expect(await services.tokenStore.readToken()).toBeNull();
    expect(SecureStore.deleteItemAsync).toHaveBeenCalled();
  });
});

describe('passkeys', () => {
  test.each([
    [{ code: 'ERR_USER_CANCELLED', message: 'The operation was cancelled' }, 'cancelled'],
    [{ code: 'Passkey Get', message: 'UserCancelled' }, 'cancelled'],
    [{ code: 'Passkey Get', message: 'NoCredentials' }, 'noCredential'],
    [{ code: 'Passkey Create', message: 'DomError: InvalidStateError' }, 'alreadyRegistered'],
    [{ code: 'Passkey Get', message: 'NotConfigured' }, 'unavailable'],
  ])('the native error %j means %s', async (fields, type) => {
    nativePasskeys.get.mockRejectedValue(Object.assign(new Error(), fields));

    expect(await services.passkeys.answerChallenge(challenge)).toEqual({ type });
  });

  test('an old system is unavailable without a native call', async () => {
    nativePasskeys.isSupported.mockReturnValue(false);

    expect(await services.passkeys.answerChallenge(challenge)).toEqual({ type: 'unavailable' });
    expect(nativePasskeys.get).not.toHaveBeenCalled();
  });

  test('the page returns its code with the PKCE verifier', async () => {
    AuthRequest.mockImplementation(() => ({
      codeVerifier: 'verifier',
      promptAsync: async () => ({ type: 'success', params: { code: 'code' } }),
    }));

    const exchange = await services.passkeys.openPage('https://api.example.com/page', {});

    expect(exchange).toEqual({ code: 'code', codeVerifier: 'verifier' });
    expect(AuthRequest).toHaveBeenCalledWith(
      expect.objectContaining({ usePKCE: true, redirectUri: 'myna://passkey' }),
    );
  });
});

test('a reminder is one daily local notification', async () => {
  await services.reminders.scheduleReminder({ time: '07:30', title: 'Title', body: 'Body' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'daily-reminder',
    content: { title: 'Title', body: 'Body' },
    trigger: expect.objectContaining({ type: 'daily', hour: 7, minute: 30 }),
  });
});

test('production billing reports that the store is unavailable', async () => {
  await expect(services.billing.getProducts()).rejects.toMatchObject({ reason: 'unavailable' });
});
