import type { Schemas } from '../../../services/api/types';
import { computeChange, groupReadings } from './readings';

function buildItem(
  type: Schemas['MeasurementType'],
  band: Schemas['Band'] | null,
  value = 100,
  previousValue?: number,
): Schemas['MeasurementItem'] {
  const previous =
    previousValue === undefined
      ? undefined
      : { value: previousValue, measuredAt: '2025-02-20T12:00:00Z' };
  return { type, band, value, unit: '', previous };
}

test('systolic and diastolic form one reading, systolic first', () => {
  const readings = groupReadings([
    buildItem('diastolic', 'high', 95),
    buildItem('systolic', 'high', 150),
  ]);

  expect(readings).toMatchObject([
    { kind: 'bloodPressure', items: [{ value: 150 }, { value: 95 }] },
  ]);
});

test('readings that need attention come first', () => {
  const readings = groupReadings([
    buildItem('height', null),
    buildItem('glucose', 'normal'),
    buildItem('bmi', 'borderline'),
    buildItem('stress', 'high'),
  ]);

  expect(readings.map(({ kind }) => kind)).toEqual(['stress', 'bmi', 'glucose', 'height']);
});

test.each([
  [138, 86, 'up'],
  [150, 86, 'up'],
  [160, 99, 'down'],
  [138, 99, 'mixed'],
  [150, 95, 'unchanged'],
])('150/95 after %d/%d is %s', (previousSystolic, previousDiastolic, expected) => {
  const [reading] = groupReadings([
    buildItem('systolic', 'high', 150, previousSystolic),
    buildItem('diastolic', 'high', 95, previousDiastolic),
  ]);

  expect(computeChange(reading)?.direction).toBe(expected);
});

test('a first reading has no change', () => {
  const [reading] = groupReadings([buildItem('glucose', 'normal')]);

  expect(computeChange(reading)).toBeNull();
});
