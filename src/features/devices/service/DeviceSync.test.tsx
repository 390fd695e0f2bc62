import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import type { ReactElement } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import type { StandIns } from '../../../../dev/standIns/createStandIns';
import { SimulatedPeripheral } from '../../../../dev/standIns/SimulatedPeripheral';
import {
  advanceTime,
  createDeviceStandIns,
  listUploadedSamples,
  PAIRED_BAND,
  PAIRED_SCALE,
  renderWithDeviceSync,
} from '../../../../dev/testing/renderDevices';
import { Button, Text } from '../../../components';
import { MINUTE_MS } from '../../../constants/time';
import { useLiveHeartRate, useSyncNow } from '../hooks/useDeviceSync';
import { RECORD_TYPE } from '../protocol/bandFrames';
import { GATT } from '../protocol/gattAddresses';

const NOW = new Date('2027-01-10T03:00:00Z');

function Probe(): ReactElement {
  const syncNow = useSyncNow();
  return (
    <>
      <Text testID="heart-rate">{String(useLiveHeartRate())}</Text>
      <Button
        label="sync"
        repeatable
        onPress={() => {
          syncNow();
        }}
      />
    </>
  );
}

/** Records the step counts 0, 1, 2, … in consecutive minutes before `NOW`, and returns them. */
function recordStepMinutes({ bluetooth }: StandIns, recordCount: number): number[] {
  const stepCounts = Array.from({ length: recordCount }, (_, index) => index);
  const firstStart = NOW.getTime() / 1000 - recordCount * 60;
  bluetooth.band.addRecords(
    stepCounts.map(value => ({
      type: RECORD_TYPE.steps,
      start: firstStart + value * 60,
      duration: 60,
      value,
    })),
  );
  return stepCounts;
}

function listUploadedStepCounts(standIns: StandIns): number[] {
  return listUploadedSamples(standIns, 'steps').map(sample => sample.value);
}

async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
  await advanceTime(10);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

describe('the band', () => {
  it('uploads its records when the app opens', async () => {
    const standIns = createDeviceStandIns([PAIRED_BAND]);
    standIns.bluetooth.band.walk(7_200);
    await renderWithDeviceSync(standIns);
    expect(listUploadedSamples(standIns, 'steps')).toEqual([
      {
        type: 'steps',
        start: '2027-01-10T03:00:00.000Z',
        end: '2027-01-10T03:00:01.000Z',
        value: 7_200,
        origin: 'band',
        deviceId: 'band-id',
      },
    ]);
  });

  it('uploads new records as soon as it announces them', async () => {
    const standIns = createDeviceStandIns([PAIRED_BAND]);
    await renderWithDeviceSync(standIns);
    standIns.bluetooth.band.walk(300);
    await advanceTime(10);
    expect(listUploadedStepCounts(standIns)).toEqual([300]);
  });

  it('loses and duplicates nothing after a disconnect in the middle of a download', async () => {
    const standIns = createDeviceStandIns([PAIRED_BAND]);
    const stepCounts = recordStepMinutes(standIns, 2_500);
    standIns.bluetooth.band.disconnectAfterRecordCount = 1_200;
    await renderWithDeviceSync(standIns);
    await advanceTime(1_500);
    expect(listUploadedStepCounts(standIns)).toEqual(stepCounts);
  });

  it('loses and duplicates nothing after a restart with a full queue', async () => {
    const standIns = createDeviceStandIns([PAIRED_BAND]);
    const firstRun = await renderWithDeviceSync(standIns);
    act(() => standIns.connectivity.setOnline(false));
    const stepCounts = recordStepMinutes(standIns, 2_500);
    await advanceTime(10);
    expect(firstRun.account.queue.log.getEntries()).toHaveLength(3);
    firstRun.unmount();
    firstRun.account.close();

    standIns.connectivity.setOnline(true);
    await renderWithDeviceSync(standIns);
    expect(listUploadedStepCounts(standIns)).toEqual(stepCounts);
  });

  it('may be a standard band without the history service', async () => {
    const standIns = createDeviceStandIns([{ ...PAIRED_BAND, bleId: 'chest-strap' }]);
    const strap = new SimulatedPeripheral('chest-strap', 'Chest strap', -50);
    strap.addCharacteristic(GATT.heartRate);
    standIns.bluetooth.peripherals.push(strap);
    await renderWithDeviceSync(standIns, <Probe />);
    act(() => strap.notify(GATT.heartRate, [0x16, 0x4d, 0x16, 0x03]));
    expect(screen.getByTestId('heart-rate')).toHaveTextContent('77');
  });
});

describe('the live heart rate', () => {
  it('is stored once a minute', async () => {
    const standIns = createDeviceStandIns([PAIRED_BAND]);
    await renderWithDeviceSync(standIns);
    await advanceTime(2.5 * MINUTE_MS);
    expect(
      listUploadedSamples(standIns, 'heartRate').map(sample => sample.start.slice(11, 16)),
    ).toEqual(['03:00', '03:01', '03:02']);
  });

  it('is cleared when the connection is lost', async () => {
    const standIns = createDeviceStandIns([PAIRED_BAND]);
    await renderWithDeviceSync(standIns, <Probe />);
    act(() => standIns.bluetooth.band.sendHeartRate(88));
    await act(async () => standIns.bluetooth.band.setInRange(false));
    expect(screen.getByTestId('heart-rate')).toHaveTextContent('null');
  });
});

describe('the schedule', () => {
  async function renderWithSyncCounter() {
    const standIns = createDeviceStandIns();
    const getAvailability = jest.spyOn(standIns.healthStore, 'getAvailability');
    await renderWithDeviceSync(standIns, <Probe />);
    return getAvailability;
  }

  it('syncs on open and every 15 minutes', async () => {
    const syncCounter = await renderWithSyncCounter();
    await advanceTime(31 * MINUTE_MS);
    expect(syncCounter).toHaveBeenCalledTimes(3);
  });

  it('does not sync in the background', async () => {
    const syncCounter = await renderWithSyncCounter();
    await setAppState('background');
    await advanceTime(31 * MINUTE_MS);
    expect(syncCounter).toHaveBeenCalledTimes(1);
  });

  it('syncs on return to the foreground', async () => {
    const syncCounter = await renderWithSyncCounter();
    await setAppState('background');
    await setAppState('active');
    expect(syncCounter).toHaveBeenCalledTimes(2);
  });

  it('runs the requests made during a sync as one sync after it', async () => {
    const syncCounter = await renderWithSyncCounter();
    syncCounter
      .mockClear()
      .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 1_000, 'available')));
    for (let pressCount = 0; pressCount < 3; pressCount += 1) {
      fireEvent.press(screen.getByText('sync'));
      await advanceTime(100);
    }
    expect(syncCounter).toHaveBeenCalledTimes(1);
    await advanceTime(5_000);
    expect(syncCounter).toHaveBeenCalledTimes(2);
  });
});

it('keeps syncing whatever bytes the band and the scale send', async () => {
  const standIns = createDeviceStandIns([PAIRED_BAND, PAIRED_SCALE]);
  const { band, scale } = standIns.bluetooth;
  await renderWithDeviceSync(standIns);
  const notification = fc.tuple(
    fc.constantFrom(...Object.values(GATT)),
    fc.oneof(
      fc.uint8Array({ maxLength: 20, size: 'max' }),
      fc.uint8Array({ minLength: 13, maxLength: 13 }),
    ),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(notification, { minLength: 20, maxLength: 40 }),
      async notifications => {
        await act(async () => {
          for (const [address, frame] of notifications) {
            band.notify(address, frame);
            scale.notify(address, frame);
          }
        });
        await advanceTime(2_000);
        const earlierStepCounts = listUploadedStepCounts(standIns);
        band.walk(123);
        await advanceTime(2_000);
        expect(listUploadedStepCounts(standIns)).toEqual([...earlierStepCounts, 123]);
      },
    ),
    { seed: 4, numRuns: 30 },
  );
});

describe('sign-out', () => {
  it('ignores a heart rate that arrives before the band has disconnected', async () => {
    const standIns = createDeviceStandIns([PAIRED_BAND]);
    const { account } = await renderWithDeviceSync(standIns);
    account.close();
    act(() => standIns.bluetooth.band.sendHeartRate(88));
    expect(account.queue.log.getEntries()).toEqual([]);
  });

  it('leaves no Bluetooth listener behind a permission check that finishes later', async () => {
    const standIns = createDeviceStandIns();
    const watchState = jest.spyOn(standIns.bluetooth, 'watchState');
    jest
      .spyOn(standIns.permissions, 'check')
      .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 1_000, 'granted')));
    const { unmount } = await renderWithDeviceSync(standIns);
    unmount();
    await advanceTime(2_000);
    expect(watchState).not.toHaveBeenCalled();
  });
});
