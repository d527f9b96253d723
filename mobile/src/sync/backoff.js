const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/**
 * Exponential backoff with jitter, so that phones do not retry in step after an outage.
 *
 * @param {number} failureCount Consecutive failures, from 1.
 * @param {number} randomFraction In [0, 1).
 */
export function getBackoffDelay(failureCount, randomFraction) {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((ceilingMs * (1 + randomFraction)) / 2);
}
