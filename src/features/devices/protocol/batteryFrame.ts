import { FrameReader, requireRange } from './bytes';

/** Battery Level (0x2A19), in percent. */
export function parseBatteryFrame(frame: Uint8Array): number {
  return requireRange('battery level', new FrameReader(frame).readUint8(), 0, 100);
}
