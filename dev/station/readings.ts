import type { Schemas } from '../../src/services/api/types';

type MeasurementType = Schemas['MeasurementType'];

export type MeasurementValues = Partial<Record<MeasurementType, number>>;

export const UNITS: Record<MeasurementType, string> = {
  weight: 'kg',
  bodyFatPct: '%',
  muscleKg: 'kg',
  bmi: 'kg/m2',
  systolic: 'mmHg',
  diastolic: 'mmHg',
  glucose: 'mg/dL',
  totalChol: 'mg/dL',
  height: 'cm',
  waistCm: 'cm',
  stress: 'score',
};

export const MEASUREMENT_TYPES = Object.keys(UNITS) as MeasurementType[];

/** What the stand-in station can measure, by name. */
export const READINGS = {
  high: { systolic: 150, diastolic: 95 },
  urgent: { systolic: 185, diastolic: 122 },
  checkup: {
    weight: 69.4,
    bodyFatPct: 19.2,
    muscleKg: 31.6,
    systolic: 118,
    diastolic: 76,
    glucose: 94,
    totalChol: 208,
    height: 172,
    waistCm: 83,
    stress: 38,
  },
} satisfies Record<string, MeasurementValues>;

export type ReadingName = keyof typeof READINGS;

/** Converts `{ systolic: 150 }` to upload items in the stored units. */
export function createItems(values: MeasurementValues): Schemas['MeasurementInput'][] {
  return MEASUREMENT_TYPES.flatMap(type => {
    const value = values[type];
    return value === undefined ? [] : [{ type, value, unit: UNITS[type] }];
  });
}
