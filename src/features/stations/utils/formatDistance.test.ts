import { createFormatters } from '../../../utils/formatters';
import { formatDistance } from './formatDistance';

test.each([
  [347, '350 m'],
  [996, '1.0 km'],
  [12_340, '12.3 km'],
  [9_030_400, '9,030 km'],
])('%d meters is shown as %s', (meters, expected) => {
  expect(formatDistance(createFormatters('en'), meters)).toBe(expected);
});
