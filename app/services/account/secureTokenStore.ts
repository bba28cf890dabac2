import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './tokenStore';

const TOKEN_KEY = 'myna.sessionToken';

/** Keeps the token in the keychain or keystore, and in memory after the first read. */
export function createSecureTokenStore(): TokenStore {
  let cachedToken: string | null | undefined;
  return {
    async readToken() {
      try {
        if (cachedToken === undefined) cachedToken = await SecureStore.getItemAsync(TOKEN_KEY);
        return cachedToken;
      } catch {
        // Android's keystore can lose its key. Every request, sign-in included, reads the token.
        return null;
      }
    },
    async writeToken(token) {
      // Bedtime playback makes requests while the screen is locked.
      await SecureStore.setItemAsync(TOKEN_KEY, token, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      cachedToken = token;
    },
    async deleteToken() {
      cachedToken = null;
      await SecureStore.deleteItemAsync(TOKEN_KEY);
    },
  };
}
