import {
  createMultiplication,
  getRemainingLockSeconds,
  NO_ATTEMPTS,
  recordFailure,
} from '../parentCheck';

const NOW = 1_800_000_000_000;

function failRepeatedly(failureCount) {
  return Array.from({ length: failureCount }).reduce(
    (attempts) => recordFailure(attempts, NOW),
    NO_ATTEMPTS,
  );
}

test('both factors have two digits', () => {
  const factors = Array.from({ length: 200 }, createMultiplication).flatMap(Object.values);
  expect(factors.filter((factor) => !/^\d\d$/.test(String(factor)))).toEqual([]);
});

test('two failures do not lock', () => {
  expect(getRemainingLockSeconds(failRepeatedly(2), NOW)).toBe(0);
});

test.each([
  [0, 60],
  [59_001, 1],
  [60_000, 0],
  [-3_600_000, 0],
])('%i ms after the third failure, %i s of the lock remain', (elapsedMs, expectedSeconds) => {
  expect(getRemainingLockSeconds(failRepeatedly(3), NOW + elapsedMs)).toBe(expectedSeconds);
});
