import AppleHealthKit from 'react-native-health';
import { createHealthKitStore } from './healthKitStore';

jest.mock('react-native-health', () => ({ getDailyStepCountSamples: jest.fn() }));

const getStepSamples = jest.mocked(AppleHealthKit.getDailyStepCountSamples);
const RANGE = {
  startMs: Date.parse('2027-01-10T00:00:00Z'),
  endMs: Date.parse('2027-01-10T01:00:00Z'),
};

it('parses offsets that have no colon', async () => {
  getStepSamples.mockImplementation((_options, callback) =>
    callback('', [
      {
        startDate: '2027-01-10T09:00:00.000+0900',
        endDate: '2027-01-10T10:00:00.000+0900',
        value: 50,
      },
    ]),
  );
  expect(await createHealthKitStore().readHourlySteps(RANGE)).toEqual([
    { ...RANGE, stepCount: 50 },
  ]);
});

it('requests hourly sums without hand-typed steps', async () => {
  getStepSamples.mockImplementation((_options, callback) => callback('', []));
  await createHealthKitStore().readHourlySteps(RANGE);
  expect(getStepSamples.mock.lastCall?.[0]).toMatchObject({
    period: 60,
    includeManuallyAdded: false,
  });
});

it('rejects with the error of the library', async () => {
  getStepSamples.mockImplementation((_options, callback) => callback('store is locked', []));
  await expect(createHealthKitStore().readHourlySteps(RANGE)).rejects.toThrow('store is locked');
});
