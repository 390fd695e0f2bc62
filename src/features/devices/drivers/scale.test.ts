import { SimulatedPeripheral } from '../../../../dev/standIns/SimulatedPeripheral';
import { SimulatedScale } from '../../../../dev/standIns/SimulatedScale';
import { decodeHex } from '../../../../dev/testing/hex';
import type { GattAddress } from '../../../platform/bluetooth';
import { GATT } from '../protocol/gattAddresses';
import type { ScaleUser } from '../protocol/userDataFrames';
import { startScale } from './scale';
import { ScaleRegistrationError } from './scaleConsent';
import type { WeighIn } from './WeighInAssembler';

const WEIGHT_FRAME = '0E783EEA07050C12353601EE002607';
const COMPOSITION_FRAME = '9803C200DF1A9701CC2FCA21A811';

async function connectScale(scale: SimulatedPeripheral, user: ScaleUser | null = null) {
  const result = { user, weighIns: [] as (WeighIn & { origin: string })[] };
  await startScale(scale.openConnection(), {
    name: scale.name,
    profile: { birthDate: '1990-06-15', sex: 'f', heightCm: 172.5 },
    user,
    onUserChange: changedUser => (result.user = changedUser),
    onWeighIn: (weighIn, origin) => result.weighIns.push({ ...weighIn, origin }),
  });
  return result;
}

async function receiveFrames(
  frames: [GattAddress, string][],
  name = 'Scale',
  user: ScaleUser | null = null,
) {
  const scale = new SimulatedPeripheral('scale', name, -50);
  scale.addCharacteristic(GATT.weight);
  scale.addCharacteristic(GATT.bodyComposition);
  const { weighIns } = await connectScale(scale, user);
  frames.forEach(([address, hex]) => scale.notify(address, decodeHex(hex)));
  scale.closeConnection();
  return weighIns;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 7, 5, 30) }));
afterEach(() => jest.useRealTimers());

describe('a standard scale', () => {
  const mergedWeighIn = {
    weightKg: 79.96,
    bodyFatPct: 19.4,
    muscleKg: 32.54,
    scaleTime: '2026-05-12T18:53:54',
  };

  it('merges a weight frame and its composition frame', async () => {
    expect(
      await receiveFrames([
        [GATT.weight, WEIGHT_FRAME],
        [GATT.bodyComposition, COMPOSITION_FRAME],
      ]),
    ).toMatchObject([mergedWeighIn]);
  });

  it('merges them in the opposite order', async () => {
    expect(
      await receiveFrames([
        [GATT.bodyComposition, COMPOSITION_FRAME],
        [GATT.weight, WEIGHT_FRAME],
      ]),
    ).toMatchObject([mergedWeighIn]);
  });

  it('merges a composition that is split over two frames', async () => {
    expect(
      await receiveFrames([
        [GATT.bodyComposition, '2010C2000019'],
        [GATT.bodyComposition, '0014C200783E'],
      ]),
    ).toMatchObject([{ weightKg: 79.96, bodyFatPct: 19.4, muscleKg: 32 }]);
  });

  it('keeps consecutive weigh-ins apart', async () => {
    expect(
      await receiveFrames([
        [GATT.weight, WEIGHT_FRAME],
        [GATT.bodyComposition, COMPOSITION_FRAME],
        [GATT.weight, '018444'],
      ]),
    ).toMatchObject([mergedWeighIn, { weightKg: 79.56, bodyFatPct: null }]);
  });

  it('ignores the weigh-in of another user index', async () => {
    expect(
      await receiveFrames(
        [
          [GATT.weight, WEIGHT_FRAME],
          [GATT.bodyComposition, COMPOSITION_FRAME],
        ],
        'Scale',
        { userIndex: 2, consentCode: 1 },
      ),
    ).toEqual([]);
  });

  it('tells stored readings from live ones', async () => {
    const scale = new SimulatedScale();
    scale.weigh({ weightKg: 70 });
    const { weighIns } = await connectScale(scale);
    jest.advanceTimersByTime(8_000);
    scale.weigh({ weightKg: 71 });
    jest.advanceTimersByTime(2_000);
    expect(weighIns).toMatchObject([
      { weightKg: 70, origin: 'stored' },
      { weightKg: 71, origin: 'live' },
    ]);
  });
});

describe('a multi-user scale', () => {
  it('receives the profile of a new user and the local time', async () => {
    const scale = new SimulatedScale();
    await connectScale(scale);
    expect(scale.writtenValues).toEqual({
      userBirthDate: [0xc6, 0x07, 6, 15],
      userSex: [1],
      userHeight: [173, 0],
      currentTime: [0xeb, 0x07, 1, 10, 7, 5, 30, 7, 0, 1],
    });
  });

  it('registers the member once', async () => {
    const scale = new SimulatedScale();
    const { user } = await connectScale(scale);
    await connectScale(scale, user);
    expect(scale.userCount).toBe(1);
  });

  it('discards a user that was deleted on the scale', async () => {
    const { user } = await connectScale(new SimulatedScale(), { userIndex: 3, consentCode: 1234 });
    expect(user).toBeNull();
  });

  it('fails when the scale has no free user slot', async () => {
    const scale = new SimulatedScale();
    scale.maxUserCount = 0;
    await expect(connectScale(scale)).rejects.toThrow(ScaleRegistrationError);
  });
});

describe('a Xiaomi scale', () => {
  it('reports its three stable frames as one weigh-in without body fat', async () => {
    const frames = [
      '0224E307011D11351800004C40',
      '0226E307011D113518E5014C40',
      '02A6E307011D113518E5014C40',
    ];
    expect(
      await receiveFrames(
        frames.map(hex => [GATT.bodyComposition, hex]),
        'MIBFS',
      ),
    ).toMatchObject([{ weightKg: 82.3, bodyFatPct: null }]);
  });

  it('ignores an unstable weight', async () => {
    expect(
      await receiveFrames([[GATT.bodyComposition, '0204E307011D11351800004C40']], 'MIBCS'),
    ).toEqual([]);
  });
});
