import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import type { Interval } from '../../../components';

export interface Point {
  x: number;
  y: number;
}

const DOMAIN_MARGIN_SHARE = 0.12;

/** Keeps a change of a few tenths from filling the whole chart. */
const MIN_SPAN_SHARE = 0.1;

const MAX_MONTH_LABEL_COUNT = 6;

/** Returns a value axis that holds every value and the normal limit nearest to them. */
export function computeValueDomain(values: readonly number[], limits: readonly number[]): Interval {
  const lowest = values.reduce((min, value) => Math.min(min, value));
  const highest = values.reduce((max, value) => Math.max(max, value));
  const middle = (lowest + highest) / 2;
  const [nearestLimit = middle] = [...limits].sort(
    (left, right) => Math.abs(left - middle) - Math.abs(right - middle),
  );
  const min = Math.min(lowest, nearestLimit);
  const max = Math.max(highest, nearestLimit);
  const span = Math.max(max - min, middle * MIN_SPAN_SHARE, 1);
  const margin = (span - (max - min)) / 2 + span * DOMAIN_MARGIN_SHARE;
  return [Math.max(min - margin, 0), max + margin];
}

/** Returns the first days of the months between `from` and `to`, thinned out from the newest. */
export function listMonthTicks(from: Date, to: Date): Date[] {
  const months = eachMonthOfInterval({ start: from, end: to }).filter(month => month >= from);
  const step = Math.ceil(months.length / MAX_MONTH_LABEL_COUNT);
  return months.filter((_, index) => (months.length - 1 - index) % step === 0);
}

/** Replaces the points in each `bucketWidth` of the x axis with their mean. */
export function averagePoints(points: readonly Point[], bucketWidth: number): Point[] {
  const sums = new Map<number, Point & { count: number }>();
  for (const { x, y } of points) {
    const bucketIndex = Math.floor(x / bucketWidth);
    const sum = sums.get(bucketIndex) ?? { x: 0, y: 0, count: 0 };
    sums.set(bucketIndex, { x: sum.x + x, y: sum.y + y, count: sum.count + 1 });
  }
  return [...sums.values()].map(({ x, y, count }) => ({ x: x / count, y: y / count }));
}

export function buildLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** With round caps each segment is a dot, so that any number of points costs one native view. */
export function buildDotsPath(points: readonly Point[]): string {
  return points.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join('');
}
