import { computeRemainingSeconds } from './validity';

const requestedAt = { wallTime: 1_000_000, monotonicTime: 5_000 };

test.each([
  ['both clocks advance 72 s', { wallTime: 1_072_000, monotonicTime: 77_000 }, 228],
  ['the phone sleeps for 200 s', { wallTime: 1_200_000, monotonicTime: 6_000 }, 100],
  ['the wall clock is set back during 72 s', { wallTime: 0, monotonicTime: 77_000 }, 228],
  ['an hour passes', { wallTime: 4_600_000, monotonicTime: 3_605_000 }, 0],
])('when %s, %j leaves %d s', (_description, now, expected) => {
  expect(computeRemainingSeconds(300, requestedAt, now)).toBe(expected);
});
