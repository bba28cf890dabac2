import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns';
import { AppState } from 'react-native';

import { getErrorStatus } from './errors';

/** Change it when a cached response's shape changes; the cache is then fetched anew. */
const CACHE_FORMAT_VERSION = '1';

// The default reachability probe requests a Google address, which is blocked in China.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < 1 && (getErrorStatus(error) ?? 0) >= 500;
}

/**
 * Creates a client whose queries are each saved under `keyPrefix`, so that they can be read
 * offline. A query opts out with `persister: undefined`. Requests are always attempted: offline
 * they fail at once, which lets screens say so.
 */
export function createQueryClient(keyPrefix: string): QueryClient {
  const { persisterFn } = createQueryPersister({
    // A cache write that the device refuses loses nothing.
    storage: {
      ...AsyncStorage,
      setItem: (key: string, value: string) => AsyncStorage.setItem(key, value).catch(() => {}),
    },
    prefix: `${keyPrefix}query`,
    buster: CACHE_FORMAT_VERSION,
    maxAge: milliseconds({ years: 1 }),
  });
  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persisterFn,
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: milliseconds({ minutes: 5 }),
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
