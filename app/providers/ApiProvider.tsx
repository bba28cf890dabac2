import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';

import { configureApi } from '@/api/client';
import { showToast } from '@/design-system';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import { endSession, useSessionStore } from '@/stores/session';

/** Connects the API client to the session. */
export function ApiProvider({
  apiUrl,
  children,
}: PropsWithChildren<{ apiUrl: string }>): ReactNode {
  const { tokenStore } = useServices();
  useLayoutEffect(() => {
    configureApi({
      apiUrl,
      readToken: () => tokenStore.readToken(),
      onUnauthorized: () => {
        if (useSessionStore.getState().accountId === null) return;
        showToast(i18n.t('account.sessionEnded'));
        void endSession(tokenStore);
      },
    });
  }, [apiUrl, tokenStore]);
  return children;
}
