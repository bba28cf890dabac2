import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { passkeysQuery } from '@/api/account';
import { resolveApiUrl } from '@/api/client';
import { getErrorCode } from '@/api/errors';
import {
  createAuthenticationChallenge,
  createRegistrationChallenge,
  exchangePasskeyCode,
  registerPasskey,
  verifyPasskey,
  type ChallengeAnswer,
} from '@/api/generated';
import { useServices } from '@/services';
import type { PasskeyChallenge } from '@/services/account/passkeys';
import { startSession } from '@/stores/session';

import { useErrorMessage } from './useErrorMessage';
import { useLanguage } from './useLanguage';

class PasskeyError extends Error {
  constructor(readonly reason: 'cancelled' | 'noCredential' | 'alreadyRegistered') {
    super(`The passkey request ended with reason=${reason}`);
  }
}

/** Returns a function that answers a challenge natively, or else on the server's passkey page. */
function useChallengeAnswer(): (challenge: PasskeyChallenge) => Promise<ChallengeAnswer> {
  const { passkeys } = useServices();
  const language = useLanguage();
  return async (passkeyChallenge) => {
    const { challenge } = passkeyChallenge.options;
    const outcome = await passkeys.answerChallenge(passkeyChallenge);
    if (outcome.type === 'answered') return { challenge, credential: outcome.credential };
    if (outcome.type !== 'unavailable') throw new PasskeyError(outcome.type);

    const pageUrl = resolveApiUrl('/auth/passkey/page');
    const exchange = await passkeys.openPage(pageUrl, { challenge, language });
    if (!exchange) throw new PasskeyError('cancelled');
    return { challenge, credential: (await exchangePasskeyCode({ body: exchange })).data };
  };
}

/** Returns undefined when there is no error, or when the user cancelled. */
function usePasskeyErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return undefined;
  if (error instanceof PasskeyError) {
    return error.reason === 'cancelled' ? undefined : t(`account.passkeys.${error.reason}`);
  }
  switch (getErrorCode(error)) {
    case 'invalid_passkey':
      return t('account.passkeys.rejected');
    case 'passkeys_unavailable':
      return t('account.passkeys.unavailable');
    case 'passkey_limit_reached':
      return t('account.passkeys.limitReached');
    default:
      return getErrorMessage(error);
  }
}

export function usePasskeySignIn() {
  const { tokenStore } = useServices();
  const answerChallenge = useChallengeAnswer();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const body = await answerChallenge((await createAuthenticationChallenge()).data);
      await startSession(tokenStore, (await verifyPasskey({ body })).data);
    },
  });
  return { signIn: () => mutate(), isPending, errorMessage: usePasskeyErrorMessage(error) };
}

export function usePasskeyRegistration(onRegistered: () => void) {
  const { passkeys } = useServices();
  const queryClient = useQueryClient();
  const answerChallenge = useChallengeAnswer();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const answer = await answerChallenge((await createRegistrationChallenge()).data);
      await registerPasskey({ body: { ...answer, name: passkeys.getDeviceName() } });
      await queryClient.invalidateQueries(passkeysQuery);
    },
    onSuccess: () => onRegistered(),
  });
  return { register: () => mutate(), isPending, errorMessage: usePasskeyErrorMessage(error) };
}
