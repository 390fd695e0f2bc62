import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { Schemas } from '../../src/services/api/types';
import type { TestAccount } from '../clients/accounts';
import { createRandom } from './random';

type Sample = Schemas['DeviceSample'];

const DAY_COUNT = 28;
const FIRST_ACTIVE_HOUR = 7;

// From FIRST_ACTIVE_HOUR: a commute, a walk at lunch and one in the evening.
const HOURLY_STEPS = [250, 1300, 380, 220, 300, 1100, 520, 240, 310, 260, 420, 1350, 900, 480, 150];

const STAGE = { awake: 0, light: 1, deep: 2, rem: 3 };

const SLEEP_CYCLES: [stage: number, minutes: number][] = [
  [STAGE.light, 25],
  [STAGE.deep, 50],
  [STAGE.light, 35],
  [STAGE.rem, 20],
  [STAGE.light, 45],
  [STAGE.deep, 35],
  [STAGE.awake, 8],
  [STAGE.light, 50],
  [STAGE.rem, 35],
  [STAGE.light, 65],
  [STAGE.rem, 40],
  [STAGE.light, 35],
];

function createSample(type: Sample['type'], start: Date, minutes: number, value: number): Sample {
  return {
    type,
    start: start.toISOString(),
    end: addMinutes(start, minutes).toISOString(),
    value: Math.round(value),
    origin: 'band',
  };
}

function createDaySamples(midnight: Date, getRandom: () => number): Sample[] {
  const activityFactor = 0.7 + getRandom() * 0.7;
  const steps = HOURLY_STEPS.map((stepCount, index) => {
    const start = addMinutes(midnight, (FIRST_ACTIVE_HOUR + index) * 60);
    return createSample('steps', start, 60, stepCount * activityFactor * (0.8 + getRandom() * 0.4));
  });

  const heartRates = Array.from({ length: 24 * 4 }, (_, quarter) => {
    const stepCount = steps[Math.floor(quarter / 4) - FIRST_ACTIVE_HOUR]?.value;
    const bpm = stepCount === undefined ? 54 : 64 + (stepCount / 30) * getRandom();
    return createSample('heartRate', addMinutes(midnight, quarter * 15), 0, bpm + getRandom() * 8);
  });

  let stageStart = addMinutes(midnight, -70 + Math.round(getRandom() * 40));
  const sleepStages = SLEEP_CYCLES.map(([stage, minutes]) => {
    const duration = Math.round(minutes * (0.75 + getRandom() * 0.5));
    const sample = createSample('sleepStage', stageStart, duration, stage);
    stageStart = new Date(sample.end);
    return sample;
  });

  return [...steps, ...heartRates, ...sleepStages];
}

/** Uploads four weeks of steps, heart rate and sleep, up to the present. */
export async function seedActivity({ api }: TestAccount): Promise<void> {
  const getRandom = createRandom(7_000_123);
  const now = new Date();
  const today = startOfDay(now);
  const samples = Array.from({ length: DAY_COUNT }, (_, daysAgo) =>
    createDaySamples(subDays(today, daysAgo), getRandom),
  )
    .flat()
    .filter(sample => new Date(sample.end) <= now);
  // Home would show no steps after a seed in the early morning.
  if (now.getHours() <= FIRST_ACTIVE_HOUR) {
    samples.push(createSample('steps', today, differenceInMinutes(now, today) + 1, 1240));
  }
  await api.post('/device-samples', { body: { samples } });
}
