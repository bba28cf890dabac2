import { useTranslation } from 'react-i18next';

import { getErrorStatus, isOfflineError } from '@/api/errors';

/** Returns a function that words a failed request for which the screen has no text of its own. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (isOfflineError(error)) return t('common.offline');
    return getErrorStatus(error) === 429 ? t('common.tooManyRequests') : t('common.error');
  };
}
