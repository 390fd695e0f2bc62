import type { Schemas } from '../../../services/api/types';

type MeasurementItem = Schemas['MeasurementItem'];
type MeasurementType = Schemas['MeasurementType'];
type Band = Schemas['Band'];

export type ReadingKind = Exclude<MeasurementType, 'systolic' | 'diastolic'> | 'bloodPressure';

/** What a member reads as one result: one item, or the two items of a blood pressure. */
export interface Reading {
  kind: ReadingKind;
  band: Band | null;
  unit: string;
  items: MeasurementItem[];
}

const DISPLAY_ORDER: ReadingKind[] = [
  'bloodPressure',
  'glucose',
  'totalChol',
  'bmi',
  'weight',
  'bodyFatPct',
  'muscleKg',
  'waistCm',
  'stress',
  'height',
];

const BAND_PRIORITIES: Record<Band, number> = { high: 0, low: 1, borderline: 2, normal: 3 };

export function listMeasurementTypes(kind: ReadingKind): MeasurementType[] {
  return kind === 'bloodPressure' ? ['systolic', 'diastolic'] : [kind];
}

/** Returns the readings of a session, those that need attention first. */
export function groupReadings(sessionItems: readonly MeasurementItem[]): Reading[] {
  const readings = DISPLAY_ORDER.flatMap(kind => {
    const items = listMeasurementTypes(kind).flatMap(type =>
      sessionItems.filter(item => item.type === type),
    );
    return items.length > 0 ? [{ kind, band: items[0].band, unit: items[0].unit, items }] : [];
  });
  return readings.sort(
    (left, right) =>
      BAND_PRIORITIES[left.band ?? 'normal'] - BAND_PRIORITIES[right.band ?? 'normal'],
  );
}

export function isOutsideNormal({ band }: Reading): boolean {
  return band !== null && band !== 'normal';
}

export interface ReadingChange {
  direction: 'up' | 'down' | 'mixed' | 'unchanged';
  differences: number[];
  since: string;
}

/** Returns null for a first reading. */
export function computeChange({ items }: Reading): ReadingChange | null {
  const since = items[0].previous?.measuredAt;
  if (since === undefined) {
    return null;
  }
  const differences = items.map(({ value, previous }) => value - (previous?.value ?? value));
  const hasIncrease = differences.some(difference => difference > 0);
  const hasDecrease = differences.some(difference => difference < 0);
  if (hasIncrease) {
    return { direction: hasDecrease ? 'mixed' : 'up', differences, since };
  }
  return { direction: hasDecrease ? 'down' : 'unchanged', differences, since };
}
