import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getRetryAfterMinutes } from '@/api/errors';
import { requestCode, verifyCode } from '@/api/generated';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/services';
import { startSession } from '@/stores/session';

function useCodeErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return undefined;
  switch (getErrorCode(error)) {
    case 'invalid_request':
      return t('account.invalidEmail');
    case 'invalid_code':
      return t('account.code.wrong');
    case 'mail_unavailable':
      return t('account.code.mailFailed');
    case 'rate_limited':
    case 'too_many_attempts':
      return t('account.code.tooManyTries', { count: getRetryAfterMinutes(error) });
    default:
      return getErrorMessage(error);
  }
}

export function useCodeRequest() {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (email: string) => requestCode({ body: { email } }),
  });
  function send(email: string, onSent: () => void): void {
    if (!isPending) mutate(email, { onSuccess: onSent });
  }
  return { send, isPending, errorMessage: useCodeErrorMessage(error) };
}

export function useCodeVerification(email: string) {
  const { tokenStore } = useServices();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async (code: string) =>
      startSession(tokenStore, (await verifyCode({ body: { email, code } })).data),
  });
  return { verify: mutate, reset, isPending, errorMessage: useCodeErrorMessage(error) };
}
