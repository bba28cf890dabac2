import { restoreTimeZone, setTimeZone } from '../../../../testing/timeZone';
import { getDayStart } from '../calendar';
import { createReviewItem, getDaysUntilDue, scheduleReview } from '../reviewSchedule';
import { LESSON, NOW } from './fixtures';

const createItem = (now: number) => createReviewItem(LESSON, 'card', now);

afterEach(restoreTimeZone);

test('intervals run 1, 2, 4, 7, 15 and 30 days, then stay at 30', () => {
  let item = createItem(NOW);
  const intervals = [item.intervalDays];
  while (intervals.length < 7) {
    item = scheduleReview(item, 'checked', item.dueAt);
    intervals.push(item.intervalDays);
  }

  expect(intervals).toEqual([1, 2, 4, 7, 15, 30, 30]);
});

test('a pass before the due day changes nothing', () => {
  const item = createItem(NOW);

  expect(scheduleReview(item, 'checked', NOW)).toBe(item);
});

test('again resets the interval and adds a lapse, even before the due day', () => {
  const item = { ...createItem(NOW), intervalDays: 15, dueAt: getDayStart(NOW, 9), lapses: 2 };

  expect(scheduleReview(item, 'again', NOW)).toMatchObject({
    intervalDays: 1,
    dueAt: getDayStart(NOW, 1),
    lapses: 3,
  });
});

test('a review on a slow clock is newer than the version that it replaces', () => {
  const item = { ...createItem(NOW), reviewedAt: NOW + 60_000 };

  expect(scheduleReview(item, 'again', NOW).reviewedAt).toBeGreaterThan(item.reviewedAt);
});

test.each([
  ['at 07:30', 'Asia/Shanghai', '2027-01-11T07:30+08:00', '2027-01-12T00:00+08:00'],
  ['at 23:59', 'Asia/Shanghai', '2027-01-11T23:59+08:00', '2027-01-12T00:00+08:00'],
  ['on a 23-hour day', 'Europe/London', '2027-03-28T00:30+00:00', '2027-03-29T00:00+01:00'],
  ['on a 25-hour day', 'Europe/London', '2027-10-31T00:30+01:00', '2027-11-01T00:00+00:00'],
])('a card checked %s in %s is due at the start of the next day', (_name, zone, now, dueAt) => {
  setTimeZone(zone);

  expect(createItem(Date.parse(now)).dueAt).toBe(Date.parse(dueAt));
});

test('a card reviewed after a change of zone is due at the next midnight of the new zone', () => {
  setTimeZone('Asia/Shanghai');
  const item = createItem(Date.parse('2027-01-11T07:30+08:00'));
  setTimeZone('Europe/London');

  const { dueAt } = scheduleReview(item, 'again', Date.parse('2027-01-12T20:00+00:00'));

  expect(dueAt).toBe(Date.parse('2027-01-13T00:00+00:00'));
});

test('a card scheduled before a change of zone keeps its due day', () => {
  setTimeZone('Asia/Shanghai');
  const item = createItem(Date.parse('2027-01-11T07:30+08:00'));
  setTimeZone('Europe/London');

  expect(getDaysUntilDue(item, getDayStart(Date.parse('2027-01-11T20:00+00:00')))).toBe(1);
});

test('a card scheduled by a clock that was a year ahead is due now', () => {
  const item = createItem(getDayStart(NOW, 365));

  expect(getDaysUntilDue(item, getDayStart(NOW))).toBe(0);
});
