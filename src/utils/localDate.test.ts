import { getLocalDate } from './localDate';

it.each([
  ['Asia/Seoul', '2027-01-10'],
  ['America/New_York', '2027-01-09'],
])('takes the date of an instant in %s', (timeZone, expected) => {
  expect(getLocalDate(new Date('2027-01-09T15:30:00Z'), timeZone)).toBe(expected);
});
