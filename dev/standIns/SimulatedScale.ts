import { encodeUint16, FrameReader } from '../../src/features/devices/protocol/bytes';
import { encodeDateTime } from '../../src/features/devices/protocol/dateTimeField';
import { GATT } from '../../src/features/devices/protocol/gattAddresses';
import { USER_OPCODE, USER_RESULT } from '../../src/features/devices/protocol/userDataFrames';
import { SimulatedPeripheral } from './SimulatedPeripheral';

const WEIGHT_FLAGS_TIMESTAMP_AND_USER = 0x06;
const COMPOSITION_FLAGS_MUSCLE_PERCENTAGE = 0x0010;

export interface SimulatedWeighIn {
  weightKg: number;
  bodyFatPct?: number;
  musclePct?: number;
  /** The time on the scale's clock; now by default. */
  scaleTime?: Date;
}

/** A standard multi-user scale: it holds readings back until a registered user has consented. */
export class SimulatedScale extends SimulatedPeripheral {
  maxUserCount = 8;
  /** The bytes that the app last wrote to each user and clock characteristic. */
  readonly writtenValues: Partial<Record<keyof typeof GATT, number[]>> = {};

  private consentCodes: number[] = [];
  private consentedUserIndex: number | null = null;
  private storedWeighIns: Required<SimulatedWeighIn>[] = [];

  constructor() {
    super('simulated-scale', 'Body Scale 720', -55);
    this.addCharacteristic(GATT.weight);
    this.addCharacteristic(GATT.bodyComposition);
    this.addCharacteristic(GATT.batteryLevel, { onRead: () => [64] });
    this.addCharacteristic(GATT.userControlPoint, {
      onWrite: bytes => this.handleUserRequest(bytes),
    });
    for (const name of ['currentTime', 'userBirthDate', 'userSex', 'userHeight'] as const) {
      this.addCharacteristic(GATT[name], {
        onWrite: bytes => {
          this.writtenValues[name] = Array.from(bytes);
        },
      });
    }
  }

  get userCount(): number {
    return this.consentCodes.length;
  }

  weigh({
    weightKg,
    bodyFatPct = 19.4,
    musclePct = 40.7,
    scaleTime = new Date(),
  }: SimulatedWeighIn): void {
    this.storedWeighIns.push({ weightKg, bodyFatPct, musclePct, scaleTime });
    this.sendStoredWeighIns();
  }

  deleteUsers(): void {
    this.consentCodes = [];
  }

  protected override handleDisconnect(): void {
    this.consentedUserIndex = null;
  }

  private handleUserRequest(bytes: Uint8Array): void {
    const reader = new FrameReader(bytes);
    const opcode = reader.readUint8();
    const respond = (...result: number[]) =>
      this.notify(GATT.userControlPoint, [USER_OPCODE.response, opcode, ...result]);
    if (opcode === USER_OPCODE.register) {
      return this.userCount < this.maxUserCount
        ? respond(USER_RESULT.success, this.consentCodes.push(reader.readUint16()))
        : respond(USER_RESULT.failed);
    }
    const userIndex = reader.readUint8();
    if (this.consentCodes[userIndex - 1] !== reader.readUint16()) {
      return respond(USER_RESULT.notAuthorized);
    }
    this.consentedUserIndex = userIndex;
    respond(USER_RESULT.success);
    this.sendStoredWeighIns();
  }

  private sendStoredWeighIns(): void {
    const userIndex = this.consentedUserIndex;
    if (userIndex === null) {
      return;
    }
    for (const { weightKg, bodyFatPct, musclePct, scaleTime } of this.storedWeighIns.splice(0)) {
      this.notify(GATT.weight, [
        WEIGHT_FLAGS_TIMESTAMP_AND_USER,
        ...encodeUint16(Math.round(weightKg * 200)),
        ...encodeDateTime(scaleTime),
        userIndex,
      ]);
      this.notify(GATT.bodyComposition, [
        ...encodeUint16(COMPOSITION_FLAGS_MUSCLE_PERCENTAGE),
        ...encodeUint16(Math.round(bodyFatPct * 10)),
        ...encodeUint16(Math.round(musclePct * 10)),
      ]);
    }
  }
}
