import type { DeckRef } from '@/domain/progress/deck';
import type { ProgressRecord } from '@/domain/progress/records';
import type { SyncPage } from '@/domain/progress/replica';
import type { SyncOperation } from '@/domain/progress/syncQueue';

import { syncProgress, type SyncResponse } from './generated';

type ApiRecord = SyncResponse['records'][number];

function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

function encodeRecord(record: ProgressRecord): ApiRecord {
  switch (record.type) {
    case 'cardCheck': {
      const { deck, checkedAt, ...fields } = record;
      return { ...fields, lessonId: deck.id, checkedAt: formatTimestamp(checkedAt) };
    }
    case 'lessonProgress': {
      const { deck, openedAt, ...fields } = record;
      return { ...fields, lessonId: deck.id, updatedAt: formatTimestamp(openedAt) };
    }
    case 'reviewItem': {
      const { deck, dueAt, reviewedAt, ...fields } = record;
      return {
        ...fields,
        lessonId: deck.id,
        dueAt: formatTimestamp(dueAt),
        reviewedAt: reviewedAt === null ? null : formatTimestamp(reviewedAt),
      };
    }
    case 'storyProgress':
      return { ...record, updatedAt: formatTimestamp(record.updatedAt) };
    case 'practiceSession':
      return record;
  }
}

function decodeRecord(record: ApiRecord): ProgressRecord {
  const toDeck = (id: string): DeckRef => ({ kind: 'lesson', id });
  switch (record.type) {
    case 'cardCheck': {
      const { lessonId, checkedAt, ...fields } = record;
      return { ...fields, deck: toDeck(lessonId), checkedAt: Date.parse(checkedAt) };
    }
    case 'lessonProgress': {
      const { lessonId, updatedAt, ...fields } = record;
      return { ...fields, deck: toDeck(lessonId), openedAt: Date.parse(updatedAt) };
    }
    case 'reviewItem': {
      const { lessonId, dueAt, reviewedAt, ...fields } = record;
      return {
        ...fields,
        deck: toDeck(lessonId),
        dueAt: Date.parse(dueAt),
        reviewedAt: reviewedAt === null ? null : Date.parse(reviewedAt),
      };
    }
    case 'storyProgress':
      return { ...record, updatedAt: Date.parse(record.updatedAt) };
    case 'practiceSession':
      return record;
  }
}

export async function postSyncOperations(
  childId: string,
  cursor: number,
  queuedOperations: SyncOperation[],
  signal?: AbortSignal,
): Promise<SyncPage> {
  const operations = queuedOperations.map(({ id, record }) => ({
    id,
    record: encodeRecord(record),
  }));
  const body = { childId, cursor, operations };
  const { data } = await syncProgress({ body, signal });
  return { records: data.records.map(decodeRecord), cursor: data.cursor, hasMore: data.hasMore };
}
