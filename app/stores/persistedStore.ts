import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import {
  DEVICE_KEY_PREFIX,
  getAccountKeyPrefix,
  getChildKeyPrefix,
  registerScopeLoader,
  type StorageScope,
} from './storageScope';
import { readStoredValue, writeStoredValue, type StoredFormat } from './storedValue';

type Owner = 'device' | 'account' | 'child';

interface PersistedStoreOptions<State> extends StoredFormat<State> {
  name: string;
  owner: Owner;
  initialState: NoInfer<State>;
}

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Reads the stored state of every owner under `ownerKeyPrefix`, current or not. */
  readStates: (ownerKeyPrefix: string) => Promise<State[]>;
};

function getKeyPrefix(owner: Owner, { accountId, childId }: StorageScope): string | null {
  if (owner === 'device') return DEVICE_KEY_PREFIX;
  if (accountId === null) return null;
  if (owner === 'account') return getAccountKeyPrefix(accountId);
  return childId === null ? null : getChildKeyPrefix(accountId, childId);
}

/**
 * Creates a store that holds the current owner's state and saves every change as one stored
 * value. It is loaded before any screen renders.
 */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = create<State>(() => options.initialState);
  let storageKey: string | null = null;

  store.subscribe((state) => {
    if (storageKey !== null) void writeStoredValue(storageKey, options, state);
  });

  registerScopeLoader(async (scope) => {
    const prefix = getKeyPrefix(options.owner, scope);
    const nextKey = prefix === null ? null : prefix + options.name;
    if (nextKey === storageKey) return;
    const storedState = nextKey === null ? null : await readStoredValue(nextKey, options);
    // The key is cleared while the state is replaced, so that loading writes nothing.
    storageKey = null;
    store.setState(storedState ?? options.initialState, true);
    storageKey = nextKey;
  });

  async function readStates(ownerKeyPrefix: string): Promise<State[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter(
      (key) => key.startsWith(ownerKeyPrefix) && key.endsWith(`/${options.name}`),
    );
    const states = await Promise.all(keys.map((key) => readStoredValue(key, options)));
    return states.filter((state) => state !== null);
  }

  return Object.assign(store, { readStates });
}
