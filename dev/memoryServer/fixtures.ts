import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '../../src/services/api/types';
import { READINGS, type MeasurementValues } from '../station/readings';

type ByType<Value> = Partial<Record<Schemas['MeasurementType'], Value>>;

interface ClassifiedReading {
  values: MeasurementValues;
  advice: Schemas['Advice'];
  bands: ByType<Schemas['Band']>;
}

/** The real server's answers to the stand-in station's readings. Other values get no band. */
export const CLASSIFIED_READINGS: ClassifiedReading[] = [
  { values: READINGS.high, advice: 'consult', bands: { systolic: 'high', diastolic: 'high' } },
  { values: READINGS.urgent, advice: 'urgent', bands: { systolic: 'high', diastolic: 'high' } },
  {
    values: READINGS.checkup,
    advice: 'none',
    bands: {
      weight: 'borderline',
      bodyFatPct: 'normal',
      muscleKg: 'normal',
      systolic: 'normal',
      diastolic: 'normal',
      glucose: 'normal',
      totalChol: 'borderline',
      waistCm: 'normal',
      stress: 'normal',
    },
  },
];

export const BAND_RANGES: ByType<Schemas['BandRange'][]> = {
  systolic: [
    { band: 'low', to: 90 },
    { band: 'normal', from: 90, to: 120 },
    { band: 'borderline', from: 120, to: 140 },
    { band: 'high', from: 140 },
  ],
  diastolic: [
    { band: 'normal', to: 80 },
    { band: 'borderline', from: 80, to: 90 },
    { band: 'high', from: 90 },
  ],
  glucose: [
    { band: 'low', to: 70 },
    { band: 'normal', from: 70, to: 100 },
    { band: 'borderline', from: 100, to: 126 },
    { band: 'high', from: 126 },
  ],
};

export const EMPTY_SCORE: Schemas['Score'] = {
  index: null,
  bodyAge: null,
  realAge: 40,
  components: [],
  missingComponents: ['bmi', 'bloodPressure', 'glucose', 'totalChol', 'stress', 'steps', 'sleep'],
};

export const SCORE: Schemas['Score'] = {
  index: 89,
  bodyAge: 35,
  realAge: 40,
  components: [
    {
      type: 'bmi',
      band: 'borderline',
      score: 60,
      value: 23.5,
      deviation: 'above',
      bodyAgeEffect: 0,
    },
    {
      type: 'bloodPressure',
      band: 'normal',
      score: 100,
      value: 118,
      diastolic: 76,
      bodyAgeEffect: -1,
    },
    { type: 'glucose', band: 'normal', score: 100, value: 94, bodyAgeEffect: -1 },
    {
      type: 'totalChol',
      band: 'borderline',
      score: 60,
      value: 208,
      deviation: 'above',
      bodyAgeEffect: 0,
    },
    { type: 'stress', band: 'normal', score: 100, value: 38, bodyAgeEffect: -1 },
    { type: 'steps', band: 'normal', score: 100, value: 8120, bodyAgeEffect: -1 },
    { type: 'sleep', band: 'normal', score: 100, value: 441, bodyAgeEffect: -1 },
  ],
  missingComponents: [],
  improvement: { type: 'bmi', index: 94, bodyAge: 34 },
};

export const STEP_GOAL = 7000;
export const WATER_TAP_LIMIT = 20;
export const MEMBER_CODE_VALID_SECONDS = 300;
export const HEART_RATE: Schemas['HeartRateSummary'] = { minimum: 54, maximum: 118, average: 72 };

const SLEEP_STAGES: Schemas['SleepStageMinutes'] = { light: 255, deep: 88, awake: 9, rem: 98 };

/** The night's sleep that every day with synced steps shows. */
export function createSleepFixture(date: string): Partial<Schemas['ActivityDay']> {
  let end = addMinutes(parseISO(date), -40);
  const sleepSegments = Object.entries(SLEEP_STAGES).map(([stage, minutes]) => {
    const start = end;
    end = addMinutes(start, minutes);
    return {
      stage: stage as Schemas['SleepStage'],
      start: start.toISOString(),
      end: end.toISOString(),
    };
  });
  return { sleepMinutes: 441, sleepBand: 'normal', sleepStages: SLEEP_STAGES, sleepSegments };
}
