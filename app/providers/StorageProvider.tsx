import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { createQueryClient } from '@/api/queryClient';
import { useTheme } from '@/design-system';
import { useServices } from '@/services';
import { useSessionStore } from '@/stores/session';
import { DEVICE_KEY_PREFIX, getAccountKeyPrefix, loadStorageScope } from '@/stores/storageScope';

/**
 * Renders its children once the stores of the current account and child are loaded. They are
 * mounted anew when either changes, so no screen ever shows one child's data for another.
 */
export function StorageProvider({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const { showBoundary } = useErrorBoundary();
  const accountId = useSessionStore((session) => session.accountId);
  const childId = useSessionStore((session) => session.childId);
  const scope = useMemo(() => ({ accountId, childId }), [accountId, childId]);
  const [loadedScope, setLoadedScope] = useState<typeof scope>();

  useEffect(() => {
    const loading = Promise.all([loadStorageScope(scope), fileStore.initialize()]);
    loading.then(() => setLoadedScope(scope), showBoundary);
  }, [scope, fileStore, showBoundary]);

  const queryClient = useMemo(
    () => createQueryClient(accountId ? getAccountKeyPrefix(accountId) : DEVICE_KEY_PREFIX),
    [accountId],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (loadedScope !== scope) {
    return <View style={{ flex: 1, backgroundColor: colors.background }} />;
  }
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
