import { computeTicks, createLinearScale, findNearestIndex } from './scales';

test('a linear scale maps onto an inverted range', () => {
  expect(createLinearScale([80, 160], [200, 0])(100)).toBe(150);
});

test('a domain of one value maps to the middle of the range', () => {
  expect(createLinearScale([70, 70], [0, 200])(70)).toBe(100);
});

test.each([
  [72, 156, [80, 100, 120, 140]],
  [0, 10000, [0, 2000, 4000, 6000, 8000, 10000]],
  [22.75, 23.25, [22.8, 22.9, 23, 23.1, 23.2]],
  [5, 5, [5]],
])('the ticks from %d to %d are round numbers', (min, max, expected) => {
  expect(computeTicks(min, max, 5)).toEqual(expected);
});

test('findNearestIndex selects the nearest position', () => {
  expect(findNearestIndex([10, 50, 200], 110)).toBe(1);
});

test('findNearestIndex returns null without positions', () => {
  expect(findNearestIndex([], 110)).toBeNull();
});
