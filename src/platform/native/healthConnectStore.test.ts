import * as healthConnect from 'react-native-health-connect';
import { createHealthConnectStore } from './healthConnectStore';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateGroupByDuration: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
}));

const library = jest.mocked(healthConnect);
const readRecords = jest.mocked(
  healthConnect.readRecords as (
    type: string,
    options: healthConnect.ReadRecordsOptions,
  ) => Promise<
    healthConnect.ReadRecordsResult<'Steps'> | healthConnect.ReadRecordsResult<'HeartRate'>
  >,
);
const aggregateSteps = jest.mocked(healthConnect.aggregateGroupByDuration<'Steps'>);
const store = createHealthConnectStore();
const HOUR = { startTime: '2027-01-10T00:00:00Z', endTime: '2027-01-10T01:00:00Z' };
const RANGE = { startMs: Date.parse(HOUR.startTime), endMs: Date.parse(HOUR.endTime) };

function mockStepTotal(stepCount: number): void {
  aggregateSteps.mockResolvedValue([
    { ...HOUR, result: { COUNT_TOTAL: stepCount, dataOrigins: [] } },
  ]);
}

function createHeartRateRecord(beatsPerMinute: number) {
  return { ...HOUR, samples: [{ time: HOUR.startTime, beatsPerMinute }] };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'read', recordType: 'HeartRate' },
  ]);
});
afterEach(() => jest.useRealTimers());

it.each([
  [1, 'unavailable'],
  [2, 'updateRequired'],
  [3, 'available'],
])('maps SDK status %i to %s', async (status, expected) => {
  library.getSdkStatus.mockResolvedValue(status);
  expect(await store.getAvailability()).toBe(expected);
});

it('counts 50 of 50 measured and 5,000 hand-typed steps', async () => {
  mockStepTotal(5_050);
  readRecords.mockResolvedValue({
    records: [
      { ...HOUR, count: 50, metadata: { recordingMethod: 2 } },
      { ...HOUR, count: 5_000, metadata: { recordingMethod: 3 } },
    ],
  });
  expect(await store.readHourlySteps(RANGE)).toEqual([{ ...RANGE, stepCount: 50 }]);
});

it('subtracts only the share of a hand-typed record that lies in the hour', async () => {
  mockStepTotal(2_550);
  readRecords.mockResolvedValue({
    records: [
      { ...HOUR, endTime: '2027-01-10T02:00:00Z', count: 5_000, metadata: { recordingMethod: 3 } },
    ],
  });
  expect(await store.readHourlySteps(RANGE)).toEqual([{ ...RANGE, stepCount: 50 }]);
});

it('reads the newest of 1,001 heart rate records from the second page', async () => {
  readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken === 'page-2'
      ? { records: [createHeartRateRecord(88)] }
      : { records: new Array(1_000).fill(createHeartRateRecord(60)), pageToken: 'page-2' },
  );
  expect((await store.readHeartRates(RANGE))[1_000]?.bpm).toBe(88);
});

it('retries after a quota error', async () => {
  jest.useFakeTimers();
  readRecords
    .mockRejectedValueOnce(new Error('API call quota exceeded'))
    .mockResolvedValue({ records: [createHeartRateRecord(70)] });
  const readings = store.readHeartRates(RANGE);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await readings).toMatchObject([{ bpm: 70 }]);
});

it('reads no heart rate when only steps are granted', async () => {
  library.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);
  expect(await store.readHeartRates(RANGE)).toEqual([]);
});
