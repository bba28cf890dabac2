import fc from 'fast-check';

import { getDayStart } from '../calendar';
import { getDeckProgress } from '../childProgress';
import { mergeRecords } from '../merge';
import { getRecordKey, type MarkResult, type ProgressRecord } from '../records';
import { applyLocalRecords, applySyncPage, EMPTY_REPLICA, type SyncPage } from '../replica';
import { advanceStage, applyMark } from '../stages';
import type { SyncOperation } from '../syncQueue';
import { CARDS, LESSON, NOW } from './fixtures';

const BATCH_SIZE = 3;

/** Models the protocol of `POST /progress/sync`, with small pages. */
class FakeServer {
  private readonly appliedIds = new Set<string>();
  private readonly rows = new Map<string, { record: ProgressRecord; revision: number }>();
  private revision = 0;

  sync(cursor: number, operations: SyncOperation[]): SyncPage {
    for (const { id, record } of operations.filter(({ id }) => !this.appliedIds.has(id))) {
      const stored = this.rows.get(getRecordKey(record))?.record ?? record;
      this.revision += 1;
      this.rows.set(getRecordKey(record), {
        record: mergeRecords(stored, record),
        revision: this.revision,
      });
      this.appliedIds.add(id);
    }
    const changes = [...this.rows.values()]
      .filter((row) => row.revision > cursor)
      .sort((left, right) => left.revision - right.revision);
    const page = changes.slice(0, BATCH_SIZE);
    return {
      records: page.map((row) => row.record),
      cursor: page.at(-1)?.revision ?? cursor,
      hasMore: changes.length > page.length,
    };
  }
}

let operationCount = 0;

class Device {
  replica = EMPTY_REPLICA;
  private response: { operations: SyncOperation[]; page: SyncPage } | null = null;

  constructor(private readonly server: FakeServer) {}

  get deck() {
    return getDeckProgress(this.replica.progress, LESSON);
  }

  commit(records: ProgressRecord[]) {
    this.replica = applyLocalRecords(this.replica, records, () => String((operationCount += 1)));
  }

  mark(cardId: string, result: MarkResult, now = NOW) {
    this.commit(applyMark(this.deck, CARDS, { cardId, result, isFromMemory: true }, now));
  }

  /** Sending again before `receive` loses the previous response and duplicates the batch. */
  send() {
    const operations = this.replica.queue.slice(0, BATCH_SIZE);
    this.response = { operations, page: this.server.sync(this.replica.cursor, operations) };
  }

  /** Returns whether anything is left to send or pull. */
  receive(): boolean {
    if (!this.response) return true;
    const { operations, page } = this.response;
    this.response = null;
    this.replica = applySyncPage(this.replica, operations, page);
    if (!page.hasMore) this.commit(advanceStage(this.deck, CARDS, NOW));
    return page.hasMore || this.replica.queue.length > 0;
  }

  synchronize() {
    do this.send();
    while (this.receive());
  }
}

function createDevices(): [Device, Device] {
  const server = new FakeServer();
  return [new Device(server), new Device(server)];
}

test('two devices that check different cards offline reach review with the union', () => {
  const [phone, tablet] = createDevices();
  CARDS.forEach((card, index) => (index < 2 ? phone : tablet).mark(card.id, 'checked'));

  [phone, tablet, phone].forEach((device) => device.synchronize());

  expect(phone.deck.lesson.stage).toBe('review');
  expect(phone.deck).toEqual(tablet.deck);
});

test('duplicated, interrupted and interleaved batches converge and lose nothing', () => {
  const stepArbitrary = fc.record({
    deviceIndex: fc.constantFrom(0 as const, 1 as const),
    action: fc.constantFrom('checked', 'checked', 'again', 'send', 'receive'),
    cardId: fc.constantFrom(...CARDS.map(({ id }) => id)),
  });
  const property = fc.property(
    fc.array(stepArbitrary, { maxLength: 150, size: 'max' }),
    (steps) => {
      const devices = createDevices();
      steps.forEach(({ deviceIndex, action, cardId }, index) => {
        const device = devices[deviceIndex];
        if (action === 'send' || action === 'receive') device[action]();
        else device.mark(cardId, action, getDayStart(NOW, Math.floor(index / 5)));
      });
      const offlineDecks = devices.map((device) => device.deck);

      [...devices, ...devices, ...devices].forEach((device) => device.synchronize());

      const [{ deck }, tablet] = devices;
      expect(tablet.deck).toEqual(deck);
      const checkedIds = steps
        .filter(({ action }) => action === 'checked')
        .map(({ cardId }) => cardId);
      expect(new Set(Object.keys(deck.checks.preview))).toEqual(new Set(checkedIds));
      for (const item of offlineDecks.flatMap(({ reviewItems }) => Object.values(reviewItems))) {
        expect(deck.reviewItems[item.cardId]?.lapses).toBeGreaterThanOrEqual(item.lapses);
        expect(deck.reviewItems[item.cardId]?.passCount).toBeGreaterThanOrEqual(item.passCount);
      }
    },
  );

  fc.assert(property, { seed: 1, numRuns: 100 });
});
