import type { GattAddress, GattConnection } from '../../../platform/bluetooth';
import { tryParseFrame } from '../protocol/bytes';
import { encodeCurrentTimeFrame } from '../protocol/dateTimeField';
import { GATT } from '../protocol/gattAddresses';
import {
  isXiaomiScale,
  parseCompositionFrame,
  parseWeightFrame,
  parseXiaomiFrame,
} from '../protocol/scaleFrames';
import { giveConsent, type ConsentOptions } from './scaleConsent';
import { WeighInAssembler, type WeighIn } from './WeighInAssembler';

/** A scale sends its stored readings as soon as it may; weighing a person takes longer. */
const STORED_READING_WINDOW_MS = 3_000;

export interface ScaleOptions extends ConsentOptions {
  name: string;
  onWeighIn: (weighIn: WeighIn, origin: 'live' | 'stored') => void;
}

function subscribeToFrames<T>(
  connection: GattConnection,
  address: GattAddress,
  parseFrame: (frame: Uint8Array) => T | null,
  onFrame: (frame: T) => void,
): void {
  if (connection.hasCharacteristic(address)) {
    connection.subscribe(address, bytes => {
      const frame = tryParseFrame(parseFrame, bytes);
      if (frame !== null) {
        onFrame(frame);
      }
    });
  }
}

async function setClock(connection: GattConnection, address: GattAddress): Promise<void> {
  if (connection.hasCharacteristic(address)) {
    // The characteristic is read-only on some scales, and live readings do not need it.
    await connection.write(address, encodeCurrentTimeFrame(new Date())).catch(() => undefined);
  }
}

async function startXiaomiScale(
  connection: GattConnection,
  { onWeighIn }: ScaleOptions,
): Promise<void> {
  let isReported = false;
  subscribeToFrames(connection, GATT.bodyComposition, parseXiaomiFrame, frame => {
    const isSettled = frame.isStable && !frame.isLoadRemoved;
    if (isSettled && !isReported) {
      const { scaleTime, weightKg } = frame;
      onWeighIn(
        { scaleTime, weightKg, receivedAtMs: Date.now(), bodyFatPct: null, muscleKg: null },
        'live',
      );
    }
    isReported = isSettled;
  });
  await setClock(connection, GATT.xiaomiCurrentTime);
}

async function startStandardScale(
  connection: GattConnection,
  options: ScaleOptions,
): Promise<void> {
  let ownUserIndex = options.user?.userIndex ?? null;
  let liveFromMs = Infinity;
  const assembler = new WeighInAssembler((weighIn, userIndex) => {
    if (userIndex !== null && ownUserIndex !== null && userIndex !== ownUserIndex) {
      return;
    }
    const isLive = weighIn.receivedAtMs >= liveFromMs;
    if (!isLive) {
      // A long backlog keeps the window open for as long as it keeps arriving.
      liveFromMs = Math.max(liveFromMs, weighIn.receivedAtMs + STORED_READING_WINDOW_MS);
    }
    options.onWeighIn(weighIn, isLive ? 'live' : 'stored');
  });
  connection.onDisconnect(() => assembler.flush());
  subscribeToFrames(connection, GATT.weight, parseWeightFrame, frame =>
    assembler.addWeightFrame(frame),
  );
  subscribeToFrames(connection, GATT.bodyComposition, parseCompositionFrame, frame =>
    assembler.addCompositionFrame(frame),
  );

  await setClock(connection, GATT.currentTime);
  if (connection.hasCharacteristic(GATT.userControlPoint)) {
    await giveConsent(connection, {
      ...options,
      onUserChange(user) {
        ownUserIndex = user?.userIndex ?? ownUserIndex;
        options.onUserChange(user);
      },
    });
  }
  liveFromMs = Date.now() + STORED_READING_WINDOW_MS;
}

/** Reports the member's weigh-ins until the connection closes. */
export function startScale(connection: GattConnection, options: ScaleOptions): Promise<void> {
  return isXiaomiScale(options.name)
    ? startXiaomiScale(connection, options)
    : startStandardScale(connection, options);
}
