import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';

import { configureApi } from '@/api/client';
import { useSessionStore } from '@/stores/session';

/** Connects the API client to the session. */
export function ApiProvider({
  apiUrl,
  children,
}: PropsWithChildren<{ apiUrl: string }>): ReactNode {
  useLayoutEffect(() => {
    configureApi({
      apiUrl,
      readToken: () => Promise.resolve(null),
      onUnauthorized: () => useSessionStore.setState({ accountId: null, childId: null }),
    });
  }, [apiUrl]);
  return children;
}
