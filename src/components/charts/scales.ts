export type Interval = readonly [start: number, end: number];

/** Maps `domain` onto `range`. A domain of one value maps to the middle of the range. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  return value => {
    const fraction =
      domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

/** Returns at most `count` + 1 multiples of 1, 2 or 5 × 10ⁿ that lie between `min` and `max`. */
export function computeTicks(min: number, max: number, count: number): number[] {
  if (max <= min) {
    return [min];
  }
  const minimumStep = (max - min) / count;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** Returns the index of the entry of `positions` nearest to `x`, or null when there is none. */
export function findNearestIndex(positions: readonly number[], x: number): number | null {
  const distances = positions.map(position => Math.abs(position - x));
  const minDistance = distances.reduce((min, distance) => Math.min(min, distance), Infinity);
  return distances.length === 0 ? null : distances.lastIndexOf(minDistance);
}
