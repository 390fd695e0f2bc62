import { DAY_MS } from '../../../constants/time';

const DAYS_PER_WEEK = 7;

export type PeriodLength = 'day' | 'week';

/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

/** A date-only string parses as UTC, so this arithmetic meets no clock change. */
function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The period that contains `date`. Weeks start on Monday, as weekly missions do. */
export function getPeriodRange(length: PeriodLength, date: string): DateRange {
  if (length === 'day') {
    return { from: date, to: date };
  }
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  const from = addDays(date, -daysSinceMonday);
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

/** Moves `date` by one period, but not past `today`. */
export function shiftDate(
  length: PeriodLength,
  date: string,
  direction: -1 | 1,
  today: string,
): string {
  const shiftedDate = addDays(date, direction * (length === 'day' ? 1 : DAYS_PER_WEEK));
  return shiftedDate > today ? today : shiftedDate;
}
