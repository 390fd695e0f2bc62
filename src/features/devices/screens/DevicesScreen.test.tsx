import { act, fireEvent, screen } from '@testing-library/react-native';
import type { StandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import {
  advanceTime,
  createDeviceStandIns,
  listUploadedSamples,
  PAIRED_BAND,
  PAIRED_SCALE,
  renderWithDeviceSync,
} from '../../../../dev/testing/renderDevices';
import { DevicesScreen } from './DevicesScreen';

async function renderScreen(standIns: StandIns): Promise<StandIns> {
  await renderWithDeviceSync(standIns, <DevicesScreen />);
  return standIns;
}

async function pressControl(
  name: string | RegExp,
  role: 'button' | 'switch' = 'button',
): Promise<void> {
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
  await advanceTime(10);
  await advanceTime(1_000);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T03:20:00Z') }));
afterEach(() => jest.useRealTimers());

describe('pairing', () => {
  it('shows the battery and sync time of the paired band', async () => {
    await renderScreen(createDeviceStandIns());
    await pressControl('Find my band');
    await pressControl('Pair Jaeda Band');
    expect(screen.getByTestId('paired-band')).toHaveTextContent(/Jaeda BandSynced just now82%/);
  });

  it('says when nothing was found', async () => {
    const { bluetooth } = await renderScreen(createDeviceStandIns());
    bluetooth.scale.setInRange(false);
    await pressControl('Find my scale');
    await advanceTime(20_000);
    expect(screen.getByText('No scale found')).toBeOnTheScreen();
  });

  it('says when the band does not answer', async () => {
    const { bluetooth } = await renderScreen(createDeviceStandIns());
    await pressControl('Find my band');
    bluetooth.band.setInRange(false);
    await pressControl('Pair Jaeda Band');
    expect(
      screen.getByText('We couldn’t connect. Bring it closer and try again.'),
    ).toBeOnTheScreen();
  });

  it('shows the code of a server error', async () => {
    const { api } = await renderScreen(createDeviceStandIns());
    api.on('POST /devices', () => Promise.reject(new StubError(503, 'service_unavailable')));
    await pressControl('Find my scale');
    await pressControl('Pair Body Scale 720');
    expect(screen.getByText(/service_unavailable/)).toBeOnTheScreen();
  });

  it('disconnects the band once unpairing is confirmed', async () => {
    const { bluetooth } = await renderScreen(createDeviceStandIns([PAIRED_BAND]));
    await pressControl('Unpair Jaeda Band');
    expect(bluetooth.band.isConnected).toBe(true);
    fireEvent.press(screen.getAllByText('Unpair')[1]);
    await advanceTime(10);
    expect(bluetooth.band.isConnected).toBe(false);
  });
});

describe('Bluetooth', () => {
  it('links to Settings after a denial', async () => {
    const standIns = createDeviceStandIns();
    standIns.permissions.setStatus('bluetooth', 'requestable');
    standIns.permissions.setRequestResult('bluetooth', 'blocked');
    await renderScreen(standIns);
    await pressControl('Find my band');
    await pressControl('Open Settings');
    expect(standIns.permissions.openSettingsCount).toBe(1);
  });

  it('says when it is off', async () => {
    const { bluetooth } = await renderScreen(createDeviceStandIns([PAIRED_BAND]));
    await act(async () => bluetooth.setState('off'));
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('shows a lost connection until the band is back in range', async () => {
    const { bluetooth } = await renderScreen(createDeviceStandIns([PAIRED_BAND]));
    await act(async () => bluetooth.band.setInRange(false));
    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
    bluetooth.band.setInRange(true);
    await advanceTime(1_000);
    expect(screen.queryByText('Connection lost')).toBeNull();
  });

  it('offers to pair a device of another phone again', async () => {
    await renderScreen(createDeviceStandIns([{ ...PAIRED_BAND, bleId: 'id-on-another-phone' }]));
    expect(screen.getByRole('button', { name: 'Pair again' })).toBeEnabled();
  });

  it('explains a scale without a free user slot', async () => {
    const standIns = createDeviceStandIns([PAIRED_SCALE]);
    standIns.bluetooth.scale.maxUserCount = 0;
    await renderScreen(standIns);
    expect(screen.getByText('This scale has no room for another user')).toBeOnTheScreen();
  });
});

describe('the health store', () => {
  it('uploads nothing until it is switched on', async () => {
    const standIns = createDeviceStandIns();
    standIns.healthStore.addSteps(1_000);
    await renderScreen(standIns);
    expect(listUploadedSamples(standIns, 'steps')).toEqual([]);
    await pressControl(/Health Connect/, 'switch');
    expect(listUploadedSamples(standIns, 'steps')).toMatchObject([
      { start: '2027-01-10T03:00:00.000Z', value: 1_000, origin: 'healthStore' },
    ]);
  });

  it('uploads a finished hour once, however often it syncs', async () => {
    const standIns = await renderScreen(createDeviceStandIns());
    standIns.healthStore.addSteps(1_000, Date.parse('2027-01-10T01:30:00Z'));
    await pressControl(/Health Connect/, 'switch');
    await advanceTime(31 * 60_000);
    expect(listUploadedSamples(standIns, 'steps')).toHaveLength(1);
  });

  it('links to its settings after a denial', async () => {
    const { healthStore } = await renderScreen(createDeviceStandIns());
    healthStore.isAccessAllowed = false;
    await pressControl(/Health Connect/, 'switch');
    await pressControl('Open Settings');
    expect(healthStore.openedPages).toEqual(['settings']);
  });

  it('reports a HealthKit denial as no data', async () => {
    const standIns = createDeviceStandIns();
    Object.assign(standIns.healthStore, { provider: 'healthKit', isAccessAllowed: false });
    await renderScreen(standIns);
    await pressControl(/Apple Health/, 'switch');
    expect(screen.getByText('No data yet')).toBeOnTheScreen();
  });

  it('reports a failed read', async () => {
    const { healthStore } = await renderScreen(createDeviceStandIns());
    jest.spyOn(healthStore, 'readHourlySteps').mockRejectedValue(new Error('quota exceeded'));
    await pressControl(/Health Connect/, 'switch');
    expect(screen.getByText('We couldn’t read your data')).toBeOnTheScreen();
  });

  it.each([
    ['unavailable', 'Not available on this phone'],
    ['updateRequired', 'Health Connect needs an update'],
  ] as const)('explains the availability %s', async (availability, expected) => {
    const standIns = createDeviceStandIns();
    standIns.healthStore.availability = availability;
    await renderScreen(standIns);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
