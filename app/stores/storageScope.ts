import AsyncStorage from '@react-native-async-storage/async-storage';

/** Whose data is open. Null ids mean that nobody is signed in, or that no child is selected. */
export interface StorageScope {
  accountId: string | null;
  childId: string | null;
}

type ScopeLoader = (scope: StorageScope) => Promise<void>;

const scopeLoaders: ScopeLoader[] = [];
let lastLoad: Promise<unknown> = Promise.resolve();

export const DEVICE_KEY_PREFIX = 'myna/device/';

export function getAccountKeyPrefix(accountId: string): string {
  return `myna/account/${accountId}/`;
}

export function getChildKeyPrefix(accountId: string, childId: string): string {
  return `${getAccountKeyPrefix(accountId)}child/${childId}/`;
}

/** Registers, at module scope, a function that reads a store whenever the scope changes. */
export function registerScopeLoader(loader: ScopeLoader): void {
  scopeLoaders.push(loader);
}

/** Loads every store for `scope`. Calls run one after another, so the last one wins. */
export function loadStorageScope(scope: StorageScope): Promise<unknown> {
  const runLoaders = () => Promise.all(scopeLoaders.map((load) => load(scope)));
  lastLoad = lastLoad.then(runLoaders, runLoaders);
  return lastLoad;
}

export async function removeStoredKeys(keyPrefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
