import { useTranslation } from 'react-i18next';

import type { DownloadTask } from '@/stores/downloads/store';

/** Returns a function that formats the failure, or else the progress, of an unfinished download. */
export function useDownloadMessage(): (task: Pick<DownloadTask, 'fraction' | 'failure'>) => string {
  const { t } = useTranslation();
  return ({ fraction, failure }) => {
    if (failure) return t(`offline.failure.${failure}`);
    if (fraction === 0) return t('offline.preparing');
    return t('offline.percent', { percent: Math.floor(fraction * 100) });
  };
}
