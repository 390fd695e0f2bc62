const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns an exponential delay for `failureCount` consecutive failures, starting at 1. The jitter
 * keeps phones from returning all at once after a server outage.
 */
export function computeBackoffMs(failureCount: number): number {
  const upperBoundMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return upperBoundMs * (0.5 + Math.random() / 2);
}
