import { averagePoints, computeValueDomain, listMonthTicks } from './trendGeometry';

test('the value axis reaches the nearest normal limit and no other', () => {
  expect(computeValueDomain([130, 150], [70, 100])).toEqual([94, 156]);
});

test('a single value gets an axis of non-zero height around it', () => {
  expect(computeValueDomain([100], [])).toEqual([93.8, 106.2]);
});

test('the value axis does not go below zero', () => {
  expect(computeValueDomain([0, 50], [])).toEqual([0, 56]);
});

test('twelve months get every second month as a label, ending with the newest', () => {
  const ticks = listMonthTicks(new Date(2026, 0, 10), new Date(2027, 0, 10));

  expect(ticks.map(month => month.getMonth() + 1)).toEqual([3, 5, 7, 9, 11, 1]);
});

test('points in one bucket are replaced by their mean', () => {
  const points = [
    { x: 2, y: 10 },
    { x: 6, y: 30 },
    { x: 35, y: 50 },
  ];

  expect(averagePoints(points, 10)).toEqual([
    { x: 4, y: 20 },
    { x: 35, y: 50 },
  ]);
});
