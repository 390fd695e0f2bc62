import { getPeriodRange, shiftDate } from './periods';

it.each(['2026-12-28', '2027-01-03'])('puts %s in the week from Monday to Sunday', date => {
  expect(getPeriodRange('week', date)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

it('moves back by one day across a month', () => {
  expect(shiftDate('day', '2027-03-01', -1, '2027-03-01')).toBe('2027-02-28');
});

it('does not move past today', () => {
  expect(shiftDate('week', '2027-01-03', 1, '2027-01-05')).toBe('2027-01-05');
});
