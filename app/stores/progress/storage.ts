import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  getDeckKey,
  type DeckOutline,
  type DeckOutlines,
  type DeckRef,
} from '@/domain/progress/deck';
import type { ProgressRecord } from '@/domain/progress/records';
import type { Replica } from '@/domain/progress/replica';

import { readStoredValue, readStoredValues, writeStoredValue } from '../storedValue';
import { cursorFormat, outlineFormat, partitionFormat } from './formats';
import { getPartitionKey, joinPartitions, selectPartition } from './partitions';

export type ProgressStorage = ReturnType<typeof createProgressStorage>;

// Shared by all children, because a sibling's storage is written while another child is selected.
let lastWrite: Promise<unknown> = Promise.resolve();

function enqueueWrite(write: () => Promise<unknown>): void {
  lastWrite = lastWrite.then(write).catch((error) => console.warn('Progress write failed', error));
}

/** Reads and writes one child's progress. Writes run in call order, and reads wait for them. */
export function createProgressStorage(childKeyPrefix: string) {
  const partitionKeyPrefix = `${childKeyPrefix}progress/partition/`;
  const outlineKeyPrefix = `${childKeyPrefix}progress/outline/`;
  const cursorKey = `${childKeyPrefix}progress/cursor`;
  /** A record of each partition whose write has not succeeded yet, by partition key. */
  const unsavedRecords = new Map<string, ProgressRecord>();
  let savedCursor = 0;

  async function writeReplica(replica: Replica, changedRecords: ProgressRecord[]): Promise<void> {
    for (const record of changedRecords) unsavedRecords.set(getPartitionKey(record), record);
    const writes = [...unsavedRecords].map(async ([partitionKey, record]) => {
      const partition = selectPartition(replica, record);
      const key = partitionKeyPrefix + partitionKey;
      if (await writeStoredValue(key, partitionFormat, partition))
        unsavedRecords.delete(partitionKey);
    });
    await Promise.all(writes);
    // A cursor saved ahead of its records would skip them in every later pull.
    if (unsavedRecords.size > 0 || replica.cursor === savedCursor) return;
    if (await writeStoredValue(cursorKey, cursorFormat, replica.cursor))
      savedCursor = replica.cursor;
  }

  return {
    async readReplica(): Promise<Replica> {
      await lastWrite;
      const values = await readStoredValues(partitionKeyPrefix, partitionFormat);
      const partitions = values.filter((partition) => partition !== null);
      savedCursor = (await readStoredValue(cursorKey, cursorFormat)) ?? 0;
      // Pulling from the start restores the synced records of an unreadable partition.
      return joinPartitions(partitions, partitions.length === values.length ? savedCursor : 0);
    },
    async readOutlines(): Promise<DeckOutlines> {
      await lastWrite;
      const values = await readStoredValues(outlineKeyPrefix, outlineFormat);
      const outlines = values.filter((outline) => outline !== null);
      return Object.fromEntries(outlines.map((outline) => [getDeckKey(outline.deck), outline]));
    },
    /** Writes the partitions of `changedRecords`, and retries any whose earlier write failed. */
    saveReplica(replica: Replica, changedRecords: ProgressRecord[]): void {
      enqueueWrite(() => writeReplica(replica, changedRecords));
    },
    saveOutline(outline: DeckOutline): void {
      const key = outlineKeyPrefix + getDeckKey(outline.deck);
      enqueueWrite(() => writeStoredValue(key, outlineFormat, outline));
    },
    removeDeck(deck: DeckRef): void {
      const keys = [partitionKeyPrefix, outlineKeyPrefix].map(
        (prefix) => prefix + getDeckKey(deck),
      );
      enqueueWrite(() => AsyncStorage.multiRemove(keys));
    },
    waitForWrites: () => lastWrite,
  };
}
