import { createDeckProgress } from '../childProgress';
import type { ProgressRecord, StoryProgress } from '../records';
import { enqueueRecords, reconcileRecords } from '../syncQueue';
import { NOW } from './fixtures';

function createStoryRecord(fields: Partial<StoryProgress> = {}): StoryProgress {
  return {
    type: 'storyProgress',
    storyId: 'fox',
    step: 1,
    lastPositionMs: 0,
    updatedAt: NOW,
    ...fields,
  };
}

function createQueue(...batches: ProgressRecord[][]) {
  let idCount = 0;
  const createId = () => `operation-${(idCount += 1)}`;
  return batches.reduce<ReturnType<typeof enqueueRecords>>(
    (queue, records) => enqueueRecords(queue, records, createId),
    [],
  );
}

test('a newer version of a record supersedes the queued one under a new id', () => {
  const queue = createQueue(
    [createStoryRecord(), createStoryRecord({ storyId: 'hare' })],
    [createStoryRecord({ step: 2 })],
  );

  expect(queue).toMatchObject([
    { id: 'operation-2', sequence: 2, record: { storyId: 'hare' } },
    { id: 'operation-3', sequence: 3, record: { storyId: 'fox', step: 2 } },
  ]);
});

test('records of an image set are never queued', () => {
  expect(createQueue([createDeckProgress({ kind: 'imageSet', id: 'set' }).lesson])).toEqual([]);
});

test('a pulled record is merged with a queued change', () => {
  const queue = createQueue([createStoryRecord({ step: 4 })]);

  const records = reconcileRecords([createStoryRecord({ step: 2 })], queue);

  expect(records).toMatchObject([{ step: 4 }]);
});
