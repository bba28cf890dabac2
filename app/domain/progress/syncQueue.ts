import { mergeRecords } from './merge';
import { getRecordKey, isDeckRecord, type ProgressRecord } from './records';

export interface SyncOperation {
  /** A UUID. The server applies each id once. */
  id: string;
  /** The position in the queue, which restores the order after a restart. */
  sequence: number;
  record: ProgressRecord;
}

/** Image sets exist on one device only, and the server must not link them to a child. */
function isSyncable(record: ProgressRecord): boolean {
  return !isDeckRecord(record) || record.deck.kind === 'lesson';
}

/**
 * Appends an operation for each syncable record. An operation carries the whole record, so it
 * supersedes a queued one for the same record, and the queue never outgrows the records.
 */
export function enqueueRecords(
  queue: SyncOperation[],
  records: ProgressRecord[],
  createId: () => string,
): SyncOperation[] {
  const recordsByKey = new Map(
    records.filter(isSyncable).map((record) => [getRecordKey(record), record]),
  );
  const nextSequence = (queue.at(-1)?.sequence ?? 0) + 1;
  return [
    ...queue.filter((operation) => !recordsByKey.has(getRecordKey(operation.record))),
    ...[...recordsByKey.values()].map((record, index) => ({
      id: createId(),
      sequence: nextSequence + index,
      record,
    })),
  ];
}

/**
 * Returns the versions of `serverRecords` to store. The server's version replaces the local one,
 * which corrects timestamps from a wrong clock, unless a local change is still in `queue`.
 */
export function reconcileRecords(
  serverRecords: ProgressRecord[],
  queue: SyncOperation[],
): ProgressRecord[] {
  const queuedRecords = new Map(queue.map(({ record }) => [getRecordKey(record), record]));
  return serverRecords.map((serverRecord) => {
    const queuedRecord = queuedRecords.get(getRecordKey(serverRecord));
    return queuedRecord ? mergeRecords(serverRecord, queuedRecord) : serverRecord;
  });
}
