import { HOUR_MS } from '../../../constants/time';
import type { Formatters } from '../../../utils/formatters';
import type { PeriodLength } from './periods';
import type { ActivityDay, HeartRateSummary } from './summaries';

const HOURS_PER_AXIS_LABEL = 6;

/** One column of a chart: a day of the week, or an hour of the day. */
export interface TimeSlot {
  axisLabel: string | null;
  caption: string;
  stepCount: number | null;
  heartRate: HeartRateSummary | undefined;
}

export function createDaySlot(day: ActivityDay, format: Formatters): TimeSlot {
  return {
    axisLabel: format.weekday(day.date),
    caption: format.weekdayDate(day.date),
    stepCount: day.stepCount,
    heartRate: day.heartRate,
  };
}

export function createTimeSlots(
  length: PeriodLength,
  days: ActivityDay[],
  format: Formatters,
): TimeSlot[] {
  if (length === 'week') {
    return days.map(day => createDaySlot(day, format));
  }
  return (days[0]?.hours ?? []).map(({ start, stepCount, heartRate }, index) => ({
    axisLabel: index % HOURS_PER_AXIS_LABEL === 0 ? format.time(start) : null,
    caption: `${format.time(start)} – ${format.time(new Date(Date.parse(start) + HOUR_MS))}`,
    stepCount,
    heartRate,
  }));
}
