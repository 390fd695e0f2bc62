import fc from 'fast-check';
import { SimulatedBand } from '../../../../dev/standIns/SimulatedBand';
import { decodeHex } from '../../../../dev/testing/hex';
import { RECORD_TYPE, type BandSample } from '../protocol/bandFrames';
import { GATT } from '../protocol/gattAddresses';
import { BandOwnerMismatchError, claimBand, downloadHistory, prepareBand } from './bandHistory';

const MEMBER_ID = '0b9f6c1e-3a52-4d7b-8c11-5e2f7a9d4b60';
const OTHER_MEMBER_ID = '7d41e0aa-91c3-4f28-b6d5-0c8e3b2a1f97';
const MIDNIGHT_SECONDS = Date.parse('2027-01-10T00:00:00Z') / 1000;

function createBand(stepCounts: number[]): SimulatedBand {
  const band = new SimulatedBand();
  band.eraseHistory();
  band.addRecords(
    stepCounts.map((value, index) => ({
      type: RECORD_TYPE.steps,
      start: MIDNIGHT_SECONDS + index * 900,
      duration: 900,
      value,
    })),
  );
  return band;
}

function createReceiver(lastSequence = 0, pairedAtMs = 0) {
  const receiver = {
    lastSequence,
    pairedAtMs,
    values: [] as number[],
    storeChunk(samples: BandSample[], sequence: number) {
      receiver.values.push(...samples.map(sample => sample.value));
      receiver.lastSequence = sequence;
    },
  };
  return receiver;
}

function answerWithFrames(band: SimulatedBand, frames: Uint8Array[]): void {
  band.addCharacteristic(GATT.bandHistoryRequest, {
    onWrite: () => frames.forEach(frame => band.notify(GATT.bandHistoryRecord, frame)),
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('downloadHistory', () => {
  it('stores the records after the last sequence number', async () => {
    const receiver = createReceiver(1);
    await downloadHistory(createBand([10, 20, 30]).openConnection(), receiver);
    expect(receiver).toMatchObject({ values: [20, 30], lastSequence: 3 });
  });

  it('drops records from before the pairing', async () => {
    const receiver = createReceiver(0, Date.parse('2027-01-10T00:20:00Z'));
    await downloadHistory(createBand([10, 20, 30]).openConnection(), receiver);
    expect(receiver).toMatchObject({ values: [30], lastSequence: 3 });
  });

  it('restarts from 0 after a factory reset', async () => {
    const receiver = createReceiver(500);
    await downloadHistory(createBand([10, 20]).openConnection(), receiver);
    expect(receiver).toMatchObject({ values: [10, 20], lastSequence: 2 });
  });

  it('stops at a gap in the numbering', async () => {
    const band = createBand([]);
    answerWithFrames(
      band,
      ['010000000100CA426B84030A00', '030000000100CA426B84031E00'].map(decodeHex),
    );
    const receiver = createReceiver();
    await expect(downloadHistory(band.openConnection(), receiver)).rejects.toThrow(
      'history sequence is 3, expected 2',
    );
    expect(receiver).toMatchObject({ values: [10], lastSequence: 1 });
  });

  it('times out when the band stops sending', async () => {
    const band = createBand([]);
    answerWithFrames(band, []);
    const download = downloadHistory(band.openConnection(), createReceiver());
    jest.advanceTimersByTime(10_000);
    await expect(download).rejects.toThrow('no history frame within 10000 ms');
  });

  it('fails when the records cannot be stored', async () => {
    const storeChunk = () => {
      throw new Error('disk is full');
    };
    const download = downloadHistory(new SimulatedBand().openConnection(), {
      ...createReceiver(),
      storeChunk,
    });
    await expect(download).rejects.toThrow('disk is full');
  });

  it('loses and duplicates nothing, wherever the connection drops', async () => {
    const stepCounts = Array.from({ length: 2_100 }, (_, index) => index);
    const disconnectPoints = fc.array(fc.nat(1_500), { minLength: 1, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(disconnectPoints, async recordCounts => {
        const band = createBand(stepCounts);
        const receiver = createReceiver();
        for (const recordCount of [...recordCounts, null]) {
          band.disconnectAfterRecordCount = recordCount;
          await downloadHistory(band.openConnection(), { ...receiver }).catch(() => undefined);
        }
        expect(receiver.values).toEqual(stepCounts);
      }),
      { seed: 4, numRuns: 15 },
    );
  });
});

describe('prepareBand', () => {
  it('sets the clock', async () => {
    const band = createBand([]);
    await prepareBand(band.openConnection(), MEMBER_ID);
    expect(band.clockSeconds).toBe(1_799_550_000);
  });

  it('returns the time at which the member took the band over', async () => {
    const connection = createBand([]).openConnection();
    await claimBand(connection, OTHER_MEMBER_ID);
    await claimBand(connection, MEMBER_ID);
    expect(await prepareBand(connection, MEMBER_ID)).toBe(Date.parse('2027-01-10T03:00:00Z'));
  });

  it('refuses a band that another member has paired', async () => {
    const connection = createBand([]).openConnection();
    await claimBand(connection, OTHER_MEMBER_ID);
    await expect(prepareBand(connection, MEMBER_ID)).rejects.toThrow(BandOwnerMismatchError);
  });
});
