import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';

import { useParentCheck } from './useParentCheck';

/** Returns a function that opens a URL outside the app, after the parent check. */
export function useExternalLink(): (url: string) => void {
  const { t } = useTranslation();
  const runAfterParentCheck = useParentCheck();
  return (url) =>
    runAfterParentCheck(() =>
      openBrowserAsync(url).catch(() => showToast(t('account.linkFailed'))),
    );
}
