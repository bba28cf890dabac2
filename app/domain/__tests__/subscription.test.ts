import { addDays } from 'date-fns';

import { grantsAccess } from '../subscription';

const expiresAt = '2027-01-17T12:00:00Z';

test.each([
  ['trial', -1, true],
  ['active', -1, true],
  ['grace', -1, true],
  ['expired', -1, false],
  ['active', 6, true],
  ['active', 7, false],
])('status %s, %i days after expiry, grants access: %s', (status, dayCount, expected) => {
  expect(grantsAccess({ status, expiresAt }, addDays(expiresAt, dayCount).getTime())).toBe(
    expected,
  );
});

test('an unknown subscription grants no access', () => {
  expect(grantsAccess(undefined)).toBe(false);
});
