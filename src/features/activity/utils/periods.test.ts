import { getLocalDate, getPeriodRange, shiftDate } from './periods';

it.each([
  ['Asia/Seoul', '2027-01-10'],
  ['America/New_York', '2027-01-09'],
])('takes the date of an instant in %s', (timeZone, expected) => {
  expect(getLocalDate(new Date('2027-01-09T15:30:00Z'), timeZone)).toBe(expected);
});

it.each(['2026-12-28', '2027-01-03'])('puts %s in the week from Monday to Sunday', date => {
  expect(getPeriodRange('week', date)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

it('moves back by one day across a month', () => {
  expect(shiftDate('day', '2027-03-01', -1, '2027-03-01')).toBe('2027-02-28');
});

it('does not move past today', () => {
  expect(shiftDate('week', '2027-01-03', 1, '2027-01-05')).toBe('2027-01-05');
});
