import { getBackoffDelay } from './backoff';

test('the delay doubles up to 30 seconds', () => {
  const delays = [1, 2, 3, 6, 2_000].map((failureCount) => getBackoffDelay(failureCount, 1));

  expect(delays).toEqual([1_000, 2_000, 4_000, 30_000, 30_000]);
});

test('jitter shortens the delay by up to half', () => {
  expect([0, 0.5].map((fraction) => getBackoffDelay(3, fraction))).toEqual([2_000, 3_000]);
});
