import type { Schemas } from '../../../services/api/types';

export type ActivityDay = Schemas['ActivityDay'];
export type HeartRateSummary = Schemas['HeartRateSummary'];

/** The rounded mean of the present values: a day without data is not a day of zero. */
export function computeAverage(values: (number | null | undefined)[]): number | null {
  const presentValues = values.filter(value => typeof value === 'number');
  return presentValues.length === 0
    ? null
    : Math.round(presentValues.reduce((sum, value) => sum + value, 0) / presentValues.length);
}

export function combineHeartRates(days: ActivityDay[]): HeartRateSummary | null {
  const summaries = days.flatMap(day => day.heartRate ?? []);
  const average = computeAverage(summaries.map(summary => summary.average));
  if (average === null) {
    return null;
  }
  return {
    minimum: Math.min(...summaries.map(summary => summary.minimum)),
    maximum: Math.max(...summaries.map(summary => summary.maximum)),
    average,
  };
}

export function hasActivityData(days: ActivityDay[]): boolean {
  return days.some(day => day.stepCount !== null || day.sleepMinutes !== null || day.heartRate);
}
