import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createPersistedStore } from '../persistedStore';
import { getChildKeyPrefix, loadStorageScope } from '../storageScope';

const useCounterStore = createPersistedStore({
  name: 'counter',
  owner: 'child',
  version: 1,
  schema: z.object({ count: z.number() }),
  initialState: { count: 0 },
});

const firstChild = { accountId: 'a', childId: 'first' };
const secondChild = { accountId: 'a', childId: 'second' };
const firstChildKey = `${getChildKeyPrefix('a', 'first')}counter`;

beforeEach(() => loadStorageScope({ accountId: null, childId: null }));

test("a child does not see another child's state", async () => {
  await loadStorageScope(firstChild);
  useCounterStore.setState({ count: 3 });

  await loadStorageScope(secondChild);

  expect(useCounterStore.getState()).toEqual({ count: 0 });
});

test('state is restored when its child is selected again', async () => {
  await loadStorageScope(firstChild);
  useCounterStore.setState({ count: 3 });
  await loadStorageScope(secondChild);

  await loadStorageScope(firstChild);

  expect(useCounterStore.getState()).toEqual({ count: 3 });
});

test('a value of an unknown version is preserved before it is overwritten', async () => {
  const json = JSON.stringify({ version: 2, value: { total: 9 } });
  await AsyncStorage.setItem(firstChildKey, json);

  await loadStorageScope(firstChild);
  useCounterStore.setState({ count: 1 });

  expect(await AsyncStorage.getItem(`${firstChildKey}.unreadable`)).toBe(json);
});
