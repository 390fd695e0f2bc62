import { QUARTER_HOUR_SECONDS, RECORD_TYPE } from '../../src/features/devices/protocol/bandFrames';
import { encodeUint16, encodeUint32, FrameReader } from '../../src/features/devices/protocol/bytes';
import { GATT } from '../../src/features/devices/protocol/gattAddresses';
import {
  generateHistory,
  generateNight,
  getLocalSeconds,
  LATE_WAKE_MINUTE,
  type BandRecord,
} from './bandRecordGenerator';
import { SimulatedPeripheral } from './SimulatedPeripheral';

const HISTORY_DAY_COUNT = 13;
const HEART_RATE_INTERVAL_MS = 2_000;
const HEART_RATE_FLAGS_WITH_CONTACT = 0x06;
const BPM_VARIATION = [0, 1, 2, 1, 0, -1];
const NO_OWNER = new Array<number>(16).fill(0);

function getNowSeconds(): number {
  return Math.floor(Date.now() / 1000);
}

function encodeRecord(sequence: number, { type, start, duration, value }: BandRecord): number[] {
  return [
    ...encodeUint32(sequence),
    type,
    ...encodeUint32(start),
    ...encodeUint16(duration),
    ...encodeUint16(value),
  ];
}

/**
 * The dedicated band of docs/band-protocol.md. It treats its first owner as having paired it two
 * weeks ago, like a member with a new phone, so that pairing yields a history.
 */
export class SimulatedBand extends SimulatedPeripheral {
  batteryLevel = 82;
  restingBpm = 68;
  /** The UTC seconds that the app last wrote to the clock. */
  clockSeconds: number | null = null;
  /** Drops the connection once, after this many records of a download. */
  disconnectAfterRecordCount: number | null = null;

  private records = generateHistory(new Date(), HISTORY_DAY_COUNT);
  private ownerId = NO_OWNER;
  private pairedAt = getNowSeconds() - (HISTORY_DAY_COUNT + 2) * 24 * 3600;
  private stepsRecordedUntil = getNowSeconds();
  private heartRateTimer: ReturnType<typeof setInterval> | undefined;

  constructor() {
    super('simulated-band', 'Jaeda Band', -48);
    this.addCharacteristic(GATT.heartRate);
    this.addCharacteristic(GATT.bandHistoryRecord);
    this.addCharacteristic(GATT.bandLatestSequence);
    this.addCharacteristic(GATT.batteryLevel, { onRead: () => [this.batteryLevel] });
    this.addCharacteristic(GATT.bandClock, {
      onWrite: bytes => {
        this.clockSeconds = new FrameReader(bytes).readUint32();
      },
    });
    this.addCharacteristic(GATT.bandOwner, {
      onRead: () => [...this.ownerId, ...encodeUint32(this.pairedAt)],
      onWrite: bytes => this.setOwner(Array.from(bytes)),
    });
    this.addCharacteristic(GATT.bandHistoryRequest, {
      onWrite: bytes => this.sendHistory(new FrameReader(bytes).readUint32()),
    });
  }

  /** Records `stepCount` steps, at most 65,535, in the time since the previous step record. */
  walk(stepCount: number): void {
    const now = getNowSeconds();
    const start = Math.max(
      this.stepsRecordedUntil,
      this.pairedAt,
      now - (now % QUARTER_HOUR_SECONDS),
    );
    const duration = Math.max(1, now - start);
    this.stepsRecordedUntil = start + duration;
    this.addRecords([
      { type: RECORD_TYPE.steps, start, duration, value: stepCount },
      { type: RECORD_TYPE.heartRate, start, duration: 0, value: 112 },
    ]);
  }

  /** Records the most recent night, lasting until 07:40. */
  sleepNight(): void {
    const day = new Date();
    if (getLocalSeconds(day, LATE_WAKE_MINUTE) > getNowSeconds()) {
      day.setDate(day.getDate() - 1);
    }
    this.addRecords(generateNight(day, LATE_WAKE_MINUTE));
  }

  addRecords(records: BandRecord[]): void {
    this.records.push(...records);
    this.notify(GATT.bandLatestSequence, encodeUint32(this.records.length));
  }

  /** Erases the records and restarts their numbering, as a factory reset does. */
  eraseHistory(): void {
    this.records = [];
    this.notify(GATT.bandLatestSequence, encodeUint32(0));
  }

  sendHeartRate(bpm: number): void {
    this.notify(GATT.heartRate, [HEART_RATE_FLAGS_WITH_CONTACT, bpm]);
  }

  protected override handleConnect(): void {
    let frameCount = 0;
    this.heartRateTimer = setInterval(() => {
      this.sendHeartRate(this.restingBpm + (BPM_VARIATION[frameCount % BPM_VARIATION.length] ?? 0));
      frameCount += 1;
    }, HEART_RATE_INTERVAL_MS);
  }

  protected override handleDisconnect(): void {
    clearInterval(this.heartRateTimer);
  }

  private setOwner(ownerId: number[]): void {
    if (this.ownerId !== NO_OWNER && ownerId.join() !== this.ownerId.join()) {
      this.pairedAt = getNowSeconds();
    }
    this.ownerId = ownerId;
  }

  private sendHistory(lastSequence: number): void {
    for (const [index, record] of this.records.slice(lastSequence).entries()) {
      if (index === this.disconnectAfterRecordCount) {
        this.disconnectAfterRecordCount = null;
        this.closeConnection();
        return;
      }
      this.notify(GATT.bandHistoryRecord, encodeRecord(lastSequence + index + 1, record));
    }
    const endMarker = { type: RECORD_TYPE.end, start: 0, duration: 0, value: 0 };
    this.notify(GATT.bandHistoryRecord, encodeRecord(this.records.length, endMarker));
  }
}
