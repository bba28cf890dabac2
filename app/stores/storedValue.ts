import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { showToast } from '@/design-system';
import { i18n } from '@/i18n';

const UNREADABLE_KEY_SUFFIX = '.unreadable';

export interface StoredFormat<Value> {
  version: number;
  schema: ZodType<Value>;
}

/**
 * Returns the value at `key`, or null if there is none. A value in another format is copied to
 * `<key>.unreadable` first, so that the next write does not destroy it.
 */
export async function readStoredValue<Value>(
  key: string,
  { version, schema }: StoredFormat<Value>,
): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) return null;
  try {
    const stored = JSON.parse(json) as { version: number; value: unknown };
    if (stored.version === version) return schema.parse(stored.value);
  } catch (error) {
    console.warn(`Stored value at key ${key} is invalid`, error);
  }
  await AsyncStorage.setItem(key + UNREADABLE_KEY_SUFFIX, json);
  return null;
}

/** Returns every value under `keyPrefix`, with null for each one that is unreadable. */
export async function readStoredValues<Value>(
  keyPrefix: string,
  format: StoredFormat<Value>,
): Promise<(Value | null)[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(keyPrefix) && !key.endsWith(UNREADABLE_KEY_SUFFIX),
  );
  return Promise.all(keys.map((key) => readStoredValue(key, format)));
}

/** Writes `value` at `key`. If the device refuses, tells the user and returns false. */
export async function writeStoredValue<Value>(
  key: string,
  { version }: StoredFormat<Value>,
  value: Value,
): Promise<boolean> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ version, value }));
    return true;
  } catch {
    showToast(i18n.t('common.storageFailed'));
    return false;
  }
}
