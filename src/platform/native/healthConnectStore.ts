import { Linking } from 'react-native';
import {
  aggregateGroupByDuration,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import type { HealthStore, HealthStoreAccess, StepBucket, TimeRange } from '../healthStore';

type ReadType = 'Steps' | 'HeartRate';

const READ_TYPES: ReadType[] = ['Steps', 'HeartRate'];
const UPDATE_PAGE_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';
const QUOTA_RETRY_DELAYS_MS = [1_000, 4_000, 16_000];

/** The library has no error code for an exhausted quota; only the platform's message names it. */
function isQuotaError(error: unknown): boolean {
  return error instanceof Error && /quota|rate limit/i.test(error.message);
}

async function callWithBackoff<T>(call: () => Promise<T>): Promise<T> {
  for (const delayMs of QUOTA_RETRY_DELAYS_MS) {
    try {
      return await call();
    } catch (error) {
      if (!isQuotaError(error)) {
        throw error;
      }
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
  return call();
}

function createRangeFilter({ startMs, endMs }: TimeRange) {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  } as const;
}

function parseRange({ startTime, endTime }: { startTime: string; endTime: string }): TimeRange {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

async function readAllPages<T extends ReadType>(
  recordType: T,
  range: TimeRange,
): Promise<RecordResult<T>[]> {
  const records: RecordResult<T>[] = [];
  let pageToken: string | undefined;
  do {
    const options = {
      timeRangeFilter: createRangeFilter(range),
      ...(pageToken ? { pageToken } : {}),
    };
    const page = await callWithBackoff(() => readRecords(recordType, options));
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readGrantedTypes(): Promise<ReadType[]> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return READ_TYPES.filter(type =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

async function getAccess(): Promise<HealthStoreAccess> {
  return (await readGrantedTypes()).length > 0 ? 'granted' : 'denied';
}

/** Aggregation splits a record between buckets by time, so its share is computed the same way. */
function countStepsWithin(bucket: TimeRange, records: StepBucket[]): number {
  return records.reduce((total, record) => {
    const overlapMs =
      Math.min(bucket.endMs, record.endMs) - Math.max(bucket.startMs, record.startMs);
    return overlapMs > 0
      ? total + (record.stepCount * overlapMs) / (record.endMs - record.startMs)
      : total;
  }, 0);
}

async function readManualSteps(range: TimeRange): Promise<StepBucket[]> {
  const records = await readAllPages('Steps', range);
  return records
    .filter(
      record => record.metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    )
    .map(record => ({ ...parseRange(record), stepCount: record.count }));
}

/** A member may grant one type only; the other then reads as empty. */
export function createHealthConnectStore(): HealthStore {
  return {
    provider: 'healthConnect',
    async getAvailability() {
      switch (await getSdkStatus()) {
        case SdkAvailabilityStatus.SDK_AVAILABLE:
          return 'available';
        case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
          return 'updateRequired';
        default:
          return 'unavailable';
      }
    },
    getAccess,
    async requestAccess() {
      await initialize();
      await requestPermission(READ_TYPES.map(recordType => ({ accessType: 'read', recordType })));
      return getAccess();
    },
    async readHourlySteps(range) {
      if (!(await readGrantedTypes()).includes('Steps')) {
        return [];
      }
      const groups = await callWithBackoff(() =>
        aggregateGroupByDuration({
          recordType: 'Steps',
          timeRangeFilter: createRangeFilter(range),
          timeRangeSlicer: { duration: 'HOURS', length: 1 },
        }),
      );
      const manualSteps = await readManualSteps(range);
      return groups.map(group => {
        const bucket = parseRange(group);
        return {
          ...bucket,
          stepCount: Math.max(0, group.result.COUNT_TOTAL - countStepsWithin(bucket, manualSteps)),
        };
      });
    },
    async readHeartRates(range) {
      if (!(await readGrantedTypes()).includes('HeartRate')) {
        return [];
      }
      const records = await readAllPages('HeartRate', range);
      return records.flatMap(record =>
        record.samples.map(({ time, beatsPerMinute }) => ({
          timeMs: Date.parse(time),
          bpm: beatsPerMinute,
        })),
      );
    },
    openSettings: async () => openHealthConnectSettings(),
    openUpdatePage: () => Linking.openURL(UPDATE_PAGE_URL),
  };
}
