import type { Schemas } from '../../../services/api/types';
import { computeMarkerPosition } from './bandScale';

const SYSTOLIC_RANGES: Schemas['BandRange'][] = [
  { band: 'low', to: 90 },
  { band: 'normal', from: 90, to: 120 },
  { band: 'borderline', from: 120, to: 140 },
  { band: 'high', from: 140 },
];

test.each([
  ['the middle of a range', 105, 0.375],
  ['just below a limit', 139, 0.73],
  ['on a limit', 140, 0.77],
  ['far below the scale', 20, 0.02],
  ['far above the scale', 260, 0.98],
])('a value at %s stays inside its own segment', (_description, value, expected) => {
  expect(computeMarkerPosition(SYSTOLIC_RANGES, value)).toBeCloseTo(expected);
});
