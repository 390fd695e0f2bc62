import { act, fireEvent, screen } from '@testing-library/react-native';
import type { StandIns } from '../../../../dev/standIns/createStandIns';
import type { SimulatedWeighIn } from '../../../../dev/standIns/SimulatedScale';
import { StubError } from '../../../../dev/standIns/StubApi';
import {
  advanceTime,
  createDeviceStandIns,
  PAIRED_SCALE,
  renderWithDeviceSync,
} from '../../../../dev/testing/renderDevices';
import type { Schemas } from '../../../services/api/types';

const UNSET_CLOCK = new Date(1970, 0, 1);

/** Returns at 03:00:00, when the scale has been connected for long enough to weigh a person. */
async function connectScale(lastWeightKg?: number) {
  const standIns = createDeviceStandIns([PAIRED_SCALE]);
  standIns.api.on('GET /trends/{type}', () => ({
    points: lastWeightKg ? [{ value: lastWeightKg }] : [],
  }));
  const result = await renderWithDeviceSync(standIns);
  jest.setSystemTime(new Date('2027-01-10T03:00:00Z'));
  return result;
}

async function stepOnScale({ bluetooth }: StandIns, weighIn: SimulatedWeighIn): Promise<void> {
  bluetooth.scale.weigh(weighIn);
  await advanceTime(5_000);
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1_000);
}

function listSessions({ api }: StandIns): Schemas['NewMeasurementSession'][] {
  return api.getBodies('POST /measurement-sessions') as Schemas['NewMeasurementSession'][];
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T02:59:00Z') }));
afterEach(() => jest.useRealTimers());

it('saves a weigh-in as one measurement session with source scale', async () => {
  const { standIns } = await connectScale();
  await stepOnScale(standIns, { weightKg: 79.96 });
  expect(listSessions(standIns)).toMatchObject([
    {
      source: 'scale',
      items: [
        { type: 'weight', value: 79.96, unit: 'kg' },
        { type: 'bodyFatPct', value: 19.4, unit: '%' },
        { type: 'muscleKg', value: 32.54, unit: 'kg' },
      ],
    },
  ]);
});

it.each([
  ['1970', UNSET_CLOCK],
  ['three hours earlier', new Date('2027-01-10T00:00:00Z')],
])('saves a live reading stamped %s at the time of receipt', async (_name, scaleTime) => {
  const { standIns } = await connectScale();
  await stepOnScale(standIns, { weightKg: 70, scaleTime });
  expect(listSessions(standIns)).toMatchObject([{ measuredAt: '2027-01-10T03:00:00.000Z' }]);
});

it('saves a stored weigh-in that is sent on two connections once, at its own time', async () => {
  const { standIns } = await connectScale();
  for (let connectionCount = 0; connectionCount < 2; connectionCount += 1) {
    standIns.bluetooth.scale.closeConnection();
    await stepOnScale(standIns, { weightKg: 70, scaleTime: new Date('2027-01-09T22:05:00Z') });
  }
  expect(listSessions(standIns)).toMatchObject([{ measuredAt: '2027-01-09T22:05:00.000Z' }]);
});

it.each([
  [9, 1],
  [11, 2],
])(
  'saves equal weights without a timestamp, %i minutes apart, as %i sessions',
  async (minutes, expected) => {
    const { standIns } = await connectScale();
    await stepOnScale(standIns, { weightKg: 70, scaleTime: UNSET_CLOCK });
    await advanceTime(minutes * 60_000);
    await stepOnScale(standIns, { weightKg: 70, scaleTime: UNSET_CLOCK });
    expect(listSessions(standIns)).toHaveLength(expected);
  },
);

it('uploads a weigh-in made offline after reconnecting', async () => {
  const { standIns } = await connectScale();
  act(() => standIns.connectivity.setOnline(false));
  await stepOnScale(standIns, { weightKg: 70 });
  act(() => standIns.connectivity.setOnline(true));
  await advanceTime(10);
  expect(listSessions(standIns)).toMatchObject([{ measuredAt: '2027-01-10T03:00:00.000Z' }]);
});

it('saves the weight alone when the server refuses the composition', async () => {
  const { standIns } = await connectScale();
  standIns.api.on(
    'POST /measurement-sessions',
    jest.fn().mockRejectedValueOnce(new StubError(422, 'value_out_of_range')),
  );
  await stepOnScale(standIns, { weightKg: 70, bodyFatPct: 0.5 });
  expect(listSessions(standIns)[1]?.items).toEqual([{ type: 'weight', value: 70, unit: 'kg' }]);
});

describe('after a last weight of 70.3 kg', () => {
  it('saves 75.3 kg without asking', async () => {
    const { standIns } = await connectScale(70.3);
    await stepOnScale(standIns, { weightKg: 75.3 });
    expect(listSessions(standIns)).toHaveLength(1);
  });

  it('saves 75.4 kg only after the member confirms it', async () => {
    const { standIns } = await connectScale(70.3);
    await stepOnScale(standIns, { weightKg: 75.4 });
    expect(listSessions(standIns)).toHaveLength(0);
    await pressButton('Yes, save it');
    expect(listSessions(standIns)).toHaveLength(1);
  });

  it('discards the weight of another person', async () => {
    const { standIns } = await connectScale(70.3);
    await stepOnScale(standIns, { weightKg: 54 });
    await pressButton('No, not me');
    expect(listSessions(standIns)).toHaveLength(0);
  });

  it('asks again after a restart', async () => {
    const { standIns, account, unmount } = await connectScale(70.3);
    await stepOnScale(standIns, { weightKg: 54 });
    unmount();
    account.close();
    await renderWithDeviceSync(standIns);
    expect(screen.getByText('Is this you?')).toBeOnTheScreen();
  });
});
