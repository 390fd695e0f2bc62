import { Linking } from 'react-native';
import AppleHealthKit, { type HealthInputOptions, type HealthValue } from 'react-native-health';
import type { HealthStore, TimeRange } from '../healthStore';

const HEALTH_APP_URL = 'x-apple-health://';

function callHealthKit<T>(
  methodName: string,
  call: (callback: (error: unknown, result: T) => void) => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    call((error, result) =>
      error
        ? reject(new Error(`HealthKit ${methodName} failed: ${JSON.stringify(error)}`))
        : resolve(result),
    );
  });
}

function createRangeOptions({ startMs, endMs }: TimeRange): HealthInputOptions {
  return {
    startDate: new Date(startMs).toISOString(),
    endDate: new Date(endMs).toISOString(),
    ascending: true,
  };
}

/** The library writes offsets as `+0900`, which is outside the format that `Date.parse` guarantees. */
function parseInstant(text: string): number {
  return Date.parse(text.replace(/([+-]\d{2})(\d{2})$/, '$1:$2'));
}

export function createHealthKitStore(): HealthStore {
  return {
    provider: 'healthKit',
    async getAvailability() {
      const isAvailable = await callHealthKit<boolean>('isAvailable', callback =>
        AppleHealthKit.isAvailable(callback),
      );
      return isAvailable ? 'available' : 'unavailable';
    },
    getAccess: async () => 'undisclosed',
    async requestAccess() {
      const { StepCount, HeartRate } = AppleHealthKit.Constants.Permissions;
      await callHealthKit<HealthValue>('initHealthKit', callback =>
        AppleHealthKit.initHealthKit(
          { permissions: { read: [StepCount, HeartRate], write: [] } },
          callback,
        ),
      );
      return 'undisclosed';
    },
    async readHourlySteps(range) {
      const options = { ...createRangeOptions(range), period: 60, includeManuallyAdded: false };
      const buckets = await callHealthKit<HealthValue[]>('getDailyStepCountSamples', callback =>
        AppleHealthKit.getDailyStepCountSamples(options, callback),
      );
      return buckets.map(({ startDate, endDate, value }) => ({
        startMs: parseInstant(startDate),
        endMs: parseInstant(endDate),
        stepCount: value,
      }));
    },
    async readHeartRates(range) {
      const samples = await callHealthKit<HealthValue[]>('getHeartRateSamples', callback =>
        AppleHealthKit.getHeartRateSamples(createRangeOptions(range), callback),
      );
      return samples.map(({ startDate, value }) => ({
        timeMs: parseInstant(startDate),
        bpm: value,
      }));
    },
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
    // HealthKit is part of iOS and is updated with it.
    openUpdatePage: () => Linking.openSettings(),
  };
}
