import { z } from 'zod';

import type { DeckOutline } from '@/domain/progress/deck';
import { LESSON_STAGES, type ProgressRecord } from '@/domain/progress/records';
import type { SyncOperation } from '@/domain/progress/syncQueue';

import type { StoredFormat } from '../storedValue';

const deckSchema = z.object({ kind: z.enum(['lesson', 'imageSet']), id: z.string() });

const recordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('cardCheck'),
    deck: deckSchema,
    cardId: z.string(),
    stage: z.enum(['preview', 'consolidate']),
    checkedAt: z.number(),
  }),
  z.object({
    type: z.literal('lessonProgress'),
    deck: deckSchema,
    stage: z.enum(LESSON_STAGES),
    openedAt: z.number(),
  }),
  z.object({
    type: z.literal('reviewItem'),
    deck: deckSchema,
    cardId: z.string(),
    intervalDays: z.number(),
    dueAt: z.number(),
    lapses: z.number(),
    passCount: z.number(),
    reviewedAt: z.number().nullable(),
  }),
  z.object({
    type: z.literal('storyProgress'),
    storyId: z.string(),
    step: z.number(),
    lastPositionMs: z.number(),
    updatedAt: z.number(),
  }),
  z.object({
    type: z.literal('practiceSession'),
    id: z.string(),
    localDate: z.string(),
    durationMs: z.number(),
    markCount: z.number(),
  }),
]);

/** A record and its queued operation share one stored value, so neither is saved alone. */
export interface Partition {
  records: ProgressRecord[];
  operations: SyncOperation[];
}

export const partitionFormat: StoredFormat<Partition> = {
  version: 1,
  schema: z.object({
    records: z.array(recordSchema),
    operations: z.array(z.object({ id: z.string(), sequence: z.number(), record: recordSchema })),
  }),
};

export const cursorFormat: StoredFormat<number> = { version: 1, schema: z.number() };

export const outlineFormat: StoredFormat<DeckOutline> = {
  version: 1,
  schema: z.object({
    deck: deckSchema,
    title: z.string(),
    lesson: z
      .object({ textbookId: z.string(), unitLabel: z.string(), contentVersion: z.string() })
      .nullable(),
    cards: z.array(
      z.object({
        id: z.string(),
        kind: z.enum(['word', 'sentence', 'paragraph', 'grammar']),
        text: z.string(),
        imageUrl: z.string().nullable(),
        isKeySentence: z.boolean(),
      }),
    ),
  }),
};
