import type { GattConnection } from '../../../platform/bluetooth';
import { parseBatteryFrame } from '../protocol/batteryFrame';
import { tryParseFrame } from '../protocol/bytes';
import { GATT } from '../protocol/gattAddresses';

/** Returns the level in percent, or null when the device reports no valid one. */
export async function readBatteryLevel(connection: GattConnection): Promise<number | null> {
  if (!connection.hasCharacteristic(GATT.batteryLevel)) {
    return null;
  }
  // A refused read must not fail the sync that it is part of.
  const frame = await connection.read(GATT.batteryLevel).catch(() => null);
  return frame && tryParseFrame(parseBatteryFrame, frame);
}
