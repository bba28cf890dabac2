import { EMPTY_PROGRESS, listDeckRecords, putRecords } from '@/domain/progress/childProgress';
import { getDeckKey } from '@/domain/progress/deck';
import { isDeckRecord, type ProgressRecord } from '@/domain/progress/records';
import type { Replica } from '@/domain/progress/replica';

import type { Partition } from './formats';

/** Records are stored by deck, by story and by month of practice, so a mark rewrites little. */
export function getPartitionKey(record: ProgressRecord): string {
  if (isDeckRecord(record)) return getDeckKey(record.deck);
  if (record.type === 'storyProgress') return `story:${record.storyId}`;
  return `sessions:${record.localDate.slice(0, 'yyyy-MM'.length)}`;
}

/** Returns the current content of the partition that `record` belongs to. */
export function selectPartition({ progress, queue }: Replica, record: ProgressRecord): Partition {
  const partitionKey = getPartitionKey(record);
  const isInPartition = (other: ProgressRecord) => getPartitionKey(other) === partitionKey;
  const operations = queue.filter((operation) => isInPartition(operation.record));
  if (isDeckRecord(record)) {
    const deckProgress = progress.decks[partitionKey];
    return { records: deckProgress ? listDeckRecords(deckProgress) : [], operations };
  }
  if (record.type === 'storyProgress') {
    const story = progress.stories[record.storyId];
    return { records: story ? [story] : [], operations };
  }
  return { records: Object.values(progress.sessions).filter(isInPartition), operations };
}

export function joinPartitions(partitions: Partition[], cursor: number): Replica {
  const records = partitions.flatMap((partition) => partition.records);
  const operations = partitions.flatMap((partition) => partition.operations);
  return {
    progress: putRecords(EMPTY_PROGRESS, records),
    queue: operations.sort((left, right) => left.sequence - right.sequence),
    cursor,
  };
}
