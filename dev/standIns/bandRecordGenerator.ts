import { QUARTER_HOUR_SECONDS, RECORD_TYPE } from '../../src/features/devices/protocol/bandFrames';

/** Times are UTC seconds, as on the wire. */
export interface BandRecord {
  type: number;
  start: number;
  duration: number;
  value: number;
}

const [AWAKE, LIGHT, DEEP, REM] = [0, 1, 2, 3];

/** Stage and minutes. Deep sleep dominates the first cycles and REM the last. */
const SLEEP_STAGES = [
  [AWAKE, 8],
  [LIGHT, 36],
  [DEEP, 56],
  [LIGHT, 39],
  [REM, 28],
  [LIGHT, 33],
  [DEEP, 43],
  [LIGHT, 37],
  [REM, 39],
  [AWAKE, 6],
  [LIGHT, 53],
  [REM, 46],
  [LIGHT, 48],
  [REM, 30],
  [LIGHT, 60],
] as const;

/** Typical steps in each local hour: a commute, a lunch walk and an evening walk. */
const HOURLY_STEPS = [
  0, 0, 0, 0, 0, 0, 0, 280, 1350, 320, 180, 240, 1100, 420, 160, 260, 200, 340, 1300, 520, 900, 220,
  90, 0,
];

export const USUAL_WAKE_MINUTE = 6 * 60 + 52;
export const LATE_WAKE_MINUTE = 7 * 60 + 40;

/** A value in [0, 1) that depends on `seed` alone, so that a reload produces the same history. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** `minuteOfDay` counts from the local midnight of `day` and may be negative. */
export function getLocalSeconds(day: Date, minuteOfDay: number): number {
  return (
    new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, minuteOfDay).getTime() / 1000
  );
}

/** The sleep stages of the night that ends on `day` at `wakeMinute`. */
export function generateNight(day: Date, wakeMinute: number): BandRecord[] {
  const wakeTime = getLocalSeconds(day, wakeMinute);
  let start = getLocalSeconds(day, -70 + Math.floor(getNoise(day.getDate()) * 90));
  const records: BandRecord[] = [];
  for (const [stage, minutes] of SLEEP_STAGES) {
    const duration = Math.min(minutes * 60, wakeTime - start);
    if (duration > 0) {
      records.push({ type: RECORD_TYPE.sleepStage, start, duration, value: stage });
    }
    start += minutes * 60;
  }
  return records;
}

function generateQuarterHour(start: number): BandRecord[] {
  const date = new Date(start * 1000);
  const typicalSteps = (HOURLY_STEPS[date.getHours()] ?? 0) / 4;
  const dayFactor = 0.65 + 0.75 * getNoise(date.getDate() + 100);
  const noise = getNoise(start / QUARTER_HOUR_SECONDS);
  const stepCount = Math.round(typicalSteps * dayFactor * (0.4 + 1.2 * noise));
  const bpm = Math.round(
    (typicalSteps === 0 ? 50 + 4 * dayFactor : 66) + 8 * noise + stepCount / 11,
  );
  return [
    { type: RECORD_TYPE.steps, start, duration: QUARTER_HOUR_SECONDS, value: stepCount },
    { type: RECORD_TYPE.heartRate, start, duration: 0, value: bpm },
  ];
}

/** Steps, heart rate and sleep from the local midnight `dayCount` days ago until `now`. */
export function generateHistory(now: Date, dayCount: number): BandRecord[] {
  const getDay = (daysAgo: number) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo);
  const records: BandRecord[] = [];
  const nowSeconds = now.getTime() / 1000;
  for (
    let start = getLocalSeconds(getDay(dayCount), 0);
    start < nowSeconds;
    start += QUARTER_HOUR_SECONDS
  ) {
    records.push(...generateQuarterHour(start));
  }
  for (let daysAgo = dayCount; daysAgo >= 0; daysAgo -= 1) {
    records.push(...generateNight(getDay(daysAgo), USUAL_WAKE_MINUTE));
  }
  const getEnd = ({ start, duration }: BandRecord) => start + duration;
  return records
    .filter(record => getEnd(record) <= nowSeconds)
    .sort((first, second) => getEnd(first) - getEnd(second));
}
