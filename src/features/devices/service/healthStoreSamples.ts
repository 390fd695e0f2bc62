import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../constants/time';
import type { HeartRateReading, StepBucket, TimeRange } from '../../../platform/healthStore';
import { MAX_BPM, MIN_BPM } from '../protocol/heartRateFrame';
import type { Sample } from './queueKinds';

const FIRST_READ_MS = 30 * DAY_MS;
/** A watch delivers its data to the store late. */
const REREAD_MS = 2 * DAY_MS;

/** A summary of the samples of one type in one UTC hour, by `type/hour index`. */
export type HourDigests = Record<string, string>;

/** Starts on a UTC hour, so that the buckets of every read have the same identities. */
export function computeReadRange(nowMs: number, lastReadMs: number | null): TimeRange {
  // Rounded up, because Health Connect allows no read further back than 30 days.
  const earliestHour = Math.ceil((nowMs - FIRST_READ_MS) / HOUR_MS);
  const rereadHour =
    lastReadMs === null
      ? earliestHour
      : Math.floor((Math.min(lastReadMs, nowMs) - REREAD_MS) / HOUR_MS);
  return { startMs: Math.max(earliestHour, rereadHour) * HOUR_MS, endMs: nowMs };
}

export function createStepSamples(buckets: StepBucket[], nowMs: number): Sample[] {
  return buckets
    .map(({ startMs, endMs, stepCount }): Sample => ({
      type: 'steps',
      startMs,
      endMs: Math.min(endMs, nowMs),
      value: Math.round(stepCount),
    }))
    .filter(({ startMs, endMs, value }) => value > 0 && endMs > startMs);
}

/** Keeps the last valid reading of each minute: a watch records one a second during a workout. */
export function createHeartRateSamples(readings: HeartRateReading[]): Sample[] {
  const sampleByMinute = new Map<number, Sample>();
  for (const { timeMs, bpm } of [...readings].sort(
    (first, second) => first.timeMs - second.timeMs || first.bpm - second.bpm,
  )) {
    if (bpm >= MIN_BPM && bpm <= MAX_BPM) {
      sampleByMinute.set(Math.floor(timeMs / MINUTE_MS), {
        type: 'heartRate',
        startMs: timeMs,
        endMs: timeMs,
        value: Math.round(bpm),
      });
    }
  }
  return [...sampleByMinute.values()];
}

/** Leaves out the hours that were queued before, so that a day offline does not queue them 96 times. */
export function selectChangedSamples(
  samples: Sample[],
  queuedDigests: HourDigests,
): { changedSamples: Sample[]; digests: HourDigests } {
  const getKey = ({ type, startMs }: Sample) => `${type}/${Math.floor(startMs / HOUR_MS)}`;
  const totals = new Map<string, { count: number; valueSum: number; endMs: number }>();
  for (const sample of samples) {
    const { count = 0, valueSum = 0, endMs = 0 } = totals.get(getKey(sample)) ?? {};
    totals.set(getKey(sample), {
      count: count + 1,
      valueSum: valueSum + sample.value,
      endMs: Math.max(endMs, sample.endMs),
    });
  }
  const digests = Object.fromEntries(
    [...totals].map(([key, total]) => [key, `${total.count}/${total.valueSum}/${total.endMs}`]),
  );
  return {
    digests,
    changedSamples: samples.filter(
      sample => digests[getKey(sample)] !== queuedDigests[getKey(sample)],
    ),
  };
}
