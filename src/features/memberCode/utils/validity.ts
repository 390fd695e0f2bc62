/** One moment on both clocks, in milliseconds. */
export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export function readClocks(): ClockReading {
  return { wallTime: Date.now(), monotonicTime: performance.now() };
}

/**
 * Counts elapsed time only, so a phone clock that is wrong has no effect. The wall clock can be
 * set back and the monotonic clock stops while the phone sleeps, so the larger difference counts.
 */
export function computeRemainingSeconds(
  validForSeconds: number,
  requestedAt: ClockReading,
  now: ClockReading,
): number {
  const elapsedMs = Math.max(
    now.wallTime - requestedAt.wallTime,
    now.monotonicTime - requestedAt.monotonicTime,
  );
  return Math.max(validForSeconds - Math.floor(elapsedMs / 1000), 0);
}
