import type { Schemas } from '../../src/services/api/types';

const HIGH_PRESSURE_ITEMS: Schemas['MeasurementItem'][] = [
  {
    type: 'systolic',
    value: 150,
    unit: 'mmHg',
    band: 'high',
    previous: { value: 138, measuredAt: '2025-02-20T12:00:00' },
    bandRanges: [
      { band: 'low', to: 90 },
      { band: 'normal', from: 90, to: 120 },
      { band: 'borderline', from: 120, to: 140 },
      { band: 'high', from: 140 },
    ],
  },
  {
    type: 'diastolic',
    value: 95,
    unit: 'mmHg',
    band: 'high',
    previous: { value: 86, measuredAt: '2025-02-20T12:00:00' },
    bandRanges: [
      { band: 'normal', to: 80 },
      { band: 'borderline', from: 80, to: 90 },
      { band: 'high', from: 90 },
    ],
  },
];

/** Instants have no offset, so that a test's expected dates hold in any time zone. */
export function buildSession(
  overrides: Partial<Schemas['MeasurementSession']> = {},
): Schemas['MeasurementSession'] {
  return {
    id: 'session-1',
    source: 'station',
    stationId: 'station-1',
    stationName: 'City Hall Station',
    measuredAt: '2025-03-10T09:12:00',
    advice: 'consult',
    items: HIGH_PRESSURE_ITEMS,
    files: [],
    ...overrides,
  };
}

export function buildScore(overrides: Partial<Schemas['Score']> = {}): Schemas['Score'] {
  return {
    index: null,
    bodyAge: null,
    realAge: 42,
    components: [],
    missingComponents: ['bmi', 'bloodPressure', 'glucose', 'totalChol', 'stress', 'steps', 'sleep'],
    ...overrides,
  };
}
