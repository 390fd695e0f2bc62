import type { Schemas } from '../../../services/api/types';

type MeasurementType = Schemas['MeasurementType'];

/** Measurement types under the names that members look for, in display order. */
const GROUP_TYPES = {
  bloodPressure: ['systolic', 'diastolic'],
  glucose: ['glucose'],
  cholesterol: ['totalChol'],
  bodyComposition: ['bodyFatPct', 'muscleKg'],
  weight: ['weight', 'bmi'],
  height: ['height'],
  waist: ['waistCm'],
  stress: ['stress'],
} satisfies Record<string, MeasurementType[]>;

export type MetricGroup = keyof typeof GROUP_TYPES;

export const METRIC_GROUPS = Object.keys(GROUP_TYPES) as MetricGroup[];

export function hasMetricGroup(metrics: readonly MeasurementType[], group: MetricGroup): boolean {
  return GROUP_TYPES[group].some(type => metrics.includes(type));
}
