import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { Platform } from 'react-native';
import * as nativePasskeys from 'react-native-passkeys';

import type { PasskeyOutcome, Passkeys } from './passkeys';

/** react-native-passkeys names the failure in `code` on iOS and in `message` on Android. */
function classifyError(error: unknown): PasskeyOutcome {
  const description = `${String(error)} ${(error as { code?: string }).code}`;
  if (/User_?Cancelled|NotAllowedError/i.test(description)) return { type: 'cancelled' };
  if (/NoCredentials/.test(description)) return { type: 'noCredential' };
  if (/InvalidStateError/.test(description)) return { type: 'alreadyRegistered' };
  return { type: 'unavailable' };
}

export function createDevicePasskeys(): Passkeys {
  return {
    getDeviceName: () => (Platform.OS === 'android' ? Platform.constants.Model : 'iPhone'),

    async answerChallenge(challenge) {
      // On Android this is true even without a credential provider; the call then fails.
      if (!nativePasskeys.isSupported()) return { type: 'unavailable' };
      try {
        const credential =
          challenge.kind === 'registration'
            ? await nativePasskeys.create(challenge.options)
            : await nativePasskeys.get(challenge.options);
        return credential ? { type: 'answered', credential } : { type: 'cancelled' };
      } catch (error) {
        return classifyError(error);
      }
    },

    async openPage(pageUrl, parameters) {
      const request = new AuthRequest({
        clientId: 'myna',
        redirectUri: makeRedirectUri({ native: 'myna://passkey' }),
        usePKCE: true,
        extraParams: parameters,
      });
      const result = await request.promptAsync({ authorizationEndpoint: pageUrl });
      if (result.type === 'error') throw result.error;
      if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
      return { code: result.params.code, codeVerifier: request.codeVerifier };
    },
  };
}
