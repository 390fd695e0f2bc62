import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { TestAccount } from '../clients/accounts';
import {
  createItems,
  MEASUREMENT_TYPES,
  READINGS,
  type MeasurementValues,
} from '../station/readings';
import type { StandInStation } from '../station/StandInStation';
import { createRandom } from './random';

const VISIT_COUNT = 18;
const DAYS_BETWEEN_VISITS = 20;
const WEIGH_IN_COUNT = 6;

const FIRST_READING: typeof READINGS.checkup = {
  weight: 77.8,
  bodyFatPct: 26.1,
  muscleKg: 30.2,
  systolic: 143,
  diastolic: 91,
  glucose: 108,
  totalChol: 236,
  height: 172,
  waistCm: 91,
  stress: 66,
};

/** Returns the reading at `fraction` of the way from the first visit to the latest. */
function interpolateReading(fraction: number): MeasurementValues {
  const first: MeasurementValues = FIRST_READING;
  const last: MeasurementValues = READINGS.checkup;
  return Object.fromEntries(
    MEASUREMENT_TYPES.filter(type => type in first).map(type => [
      type,
      first[type]! + (last[type]! - first[type]!) * fraction,
    ]),
  );
}

/** Uploads a year of station visits that slowly improve, and recent weigh-ins from a scale. */
export async function seedMeasurements(
  member: TestAccount,
  station: StandInStation,
): Promise<void> {
  const getRandom = createRandom(20_270_110);
  const today = startOfDay(new Date());
  const { code } = await member.api.post('/member-codes');

  for (let index = 0; index < VISIT_COUNT; index++) {
    const remainingCount = VISIT_COUNT - 1 - index;
    const noise = remainingCount === 0 ? 0 : (getRandom() - 0.5) * 0.25;
    const day = subDays(today, 1 + remainingCount * DAYS_BETWEEN_VISITS);
    await station.upload(code, createItems(interpolateReading(index / (VISIT_COUNT - 1) + noise)), {
      measuredAt: addMinutes(day, 8 * 60 + Math.floor(getRandom() * 150)),
    });
  }

  for (let index = 1; index <= WEIGH_IN_COUNT; index++) {
    await member.api.post('/measurement-sessions', {
      body: {
        id: randomUUID(),
        source: 'scale',
        measuredAt: addMinutes(subDays(today, index * 6), 7 * 60 + index).toISOString(),
        items: createItems({ weight: READINGS.checkup.weight + index * 0.1 + getRandom() * 0.4 }),
      },
    });
  }
}
