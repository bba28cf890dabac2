import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import type { MarkResult } from '@/domain/progress/records';
import { MAX_RECORDINGS_PER_TARGET, type Recording } from '@/domain/recording';
import type { RecordingFiles } from '@/services/audio/recorder';

import { getChildKeyPrefix, registerScopeLoader } from './storageScope';
import { readStoredValue, type StoredFormat, writeStoredValue } from './storedValue';

const KEY_SEGMENT = 'recordings/';

const format: StoredFormat<Recording[]> = {
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      createdAt: z.number(),
      result: z.enum(['checked', 'again']).nullable(),
      segments: z.array(
        z.object({ fileName: z.string(), durationMs: z.number(), levelsDb: z.array(z.number()) }),
      ),
    }),
  ),
};

/**
 * The current child's recordings by target id, newest first. Each target is a stored value of its
 * own, read on first use, because all the level envelopes together would exceed one row.
 */
export const useRecordingsStore = create<Record<string, Recording[] | undefined>>(() => ({}));

let keyPrefix: string | null = null;
let lastUpdate: Promise<unknown> = Promise.resolve();

registerScopeLoader(async ({ accountId, childId }) => {
  const nextPrefix = accountId && childId && getChildKeyPrefix(accountId, childId) + KEY_SEGMENT;
  if (nextPrefix !== keyPrefix) useRecordingsStore.setState({}, true);
  keyPrefix = nextPrefix;
});

function listFileNames(recordings: readonly Recording[]): string[] {
  return recordings.flatMap(({ segments }) => segments.map(({ fileName }) => fileName));
}

/** Returns false if the device refuses the write. */
async function writeRecordings(key: string, recordings: Recording[]): Promise<boolean> {
  if (recordings.length > 0) return writeStoredValue(key, format, recordings);
  await AsyncStorage.removeItem(key);
  return true;
}

/**
 * Updates run one after another, each on the result of the last. A file that `update` drops is
 * deleted from `files` after the write, because a stored recording that lacks a file is lost whole.
 */
function updateRecordings(
  targetId: string,
  files: RecordingFiles | null,
  update: (recordings: Recording[]) => Recording[],
): Promise<void> {
  const prefix = keyPrefix;
  async function run() {
    if (prefix === null) return;
    const stored = (await readStoredValue(prefix + targetId, format)) ?? [];
    const recordings = update(stored);
    if (prefix === keyPrefix) useRecordingsStore.setState({ [targetId]: recordings });
    if (recordings === stored || !(await writeRecordings(prefix + targetId, recordings))) return;
    const keptFileNames = listFileNames(recordings);
    for (const fileName of listFileNames(stored)) {
      if (!keptFileNames.includes(fileName)) files?.delete(fileName);
    }
  }
  const result = lastUpdate.then(run, run);
  lastUpdate = result;
  return result;
}

/** Reads a target's recordings, dropping those with a file that the system has purged. */
export function loadRecordings(targetId: string, files: RecordingFiles): Promise<void> {
  return updateRecordings(targetId, files, (recordings) => {
    const intact = recordings.filter(({ segments }) =>
      segments.every(({ fileName }) => files.getUri(fileName) !== null),
    );
    return intact.length < recordings.length ? intact : recordings;
  });
}

/**
 * Adds `recording`, in place of an earlier version with its id, and deletes the oldest ones beyond
 * `MAX_RECORDINGS_PER_TARGET`.
 */
export function addRecording(
  targetId: string,
  recording: Recording,
  files: RecordingFiles,
): Promise<void> {
  return updateRecordings(targetId, files, (previous) => {
    const others = previous.filter(({ id }) => id !== recording.id);
    return [recording, ...others].slice(0, MAX_RECORDINGS_PER_TARGET);
  });
}

/** Deletes a target's recordings, with their files. */
export function deleteRecordings(targetId: string, files: RecordingFiles): Promise<void> {
  return updateRecordings(targetId, files, () => []);
}

export function markRecording(targetId: string, id: string, result: MarkResult): Promise<void> {
  return updateRecordings(targetId, null, (recordings) =>
    recordings.map((recording) => (recording.id === id ? { ...recording, result } : recording)),
  );
}

/** Returns the id of each target that the current child has recorded. */
export async function listRecordedTargetIds(): Promise<string[]> {
  const prefix = keyPrefix;
  if (prefix === null) return [];
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/**
 * Deletes every recording stored under an account's or a child's key prefix. Files that belong to
 * no recording, which a kill leaves behind, are deleted too.
 */
export async function deleteRecordingFiles(ownerKeyPrefix: string, files: RecordingFiles) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`/${KEY_SEGMENT}`));
  const keptFileNames = new Set<string>();
  for (const key of keys.filter((key) => !key.startsWith(ownerKeyPrefix))) {
    const recordings = (await readStoredValue(key, format)) ?? [];
    listFileNames(recordings).forEach((fileName) => keptFileNames.add(fileName));
  }
  files.deleteAllExcept(keptFileNames);
  files.deletePartialFiles();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ownerKeyPrefix)));
  if (keyPrefix?.startsWith(ownerKeyPrefix)) useRecordingsStore.setState({}, true);
}
