import type { GattConnection } from '../../../platform/bluetooth';
import { tryParseFrame } from '../protocol/bytes';
import { GATT } from '../protocol/gattAddresses';
import { parseHeartRateFrame } from '../protocol/heartRateFrame';

/** Calls `onHeartRate` with each valid rate, and returns the function that unsubscribes. */
export function subscribeToHeartRate(
  connection: GattConnection,
  onHeartRate: (bpm: number) => void,
): () => void {
  if (!connection.hasCharacteristic(GATT.heartRate)) {
    return () => undefined;
  }
  return connection.subscribe(GATT.heartRate, frame => {
    const bpm = tryParseFrame(parseHeartRateFrame, frame);
    if (bpm !== null) {
      onHeartRate(bpm);
    }
  });
}
