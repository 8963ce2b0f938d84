import { calculateRetryDelay } from './calculateRetryDelay';

it('doubles the delay from 2 s', () => {
  expect([1, 2, 3, 8].map(calculateRetryDelay)).toEqual([2_000, 4_000, 8_000, 256_000]);
});

it.each([9, 5_000])('limits the delay to 5 minutes after %i attempts', (attemptCount) => {
  expect(calculateRetryDelay(attemptCount)).toBe(300_000);
});
