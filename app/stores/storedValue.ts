import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { showToast } from '@/design-system';
import { i18n } from '@/i18n';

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
  await AsyncStorage.setItem(`${key}.unreadable`, json);
  return null;
}

/** Writes `value` at `key`, and tells the user if the device refuses. */
export async function writeStoredValue<Value>(
  key: string,
  { version }: StoredFormat<Value>,
  value: Value,
): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ version, value }));
  } catch {
    showToast(i18n.t('common.storageFailed'));
  }
}
