import { FrameReader, isBitSet, requireRange } from './bytes';

export const MIN_BPM = 25;
export const MAX_BPM = 250;

const FLAG_BIT = { isUint16: 0, contactDetected: 1, contactSupported: 2, energy: 3, rrInterval: 4 };

/** Heart Rate Measurement (0x2A37). Returns null when the sensor has no skin contact or no pulse. */
export function parseHeartRateFrame(frame: Uint8Array): number | null {
  const reader = new FrameReader(frame);
  const flags = reader.readUint8();
  const bpm = isBitSet(flags, FLAG_BIT.isUint16) ? reader.readUint16() : reader.readUint8();
  // The remaining fields are unused; reading them detects a truncated frame.
  if (isBitSet(flags, FLAG_BIT.energy)) {
    reader.readUint16();
  }
  if (isBitSet(flags, FLAG_BIT.rrInterval)) {
    reader.readUint16();
  }
  const hasNoContact =
    isBitSet(flags, FLAG_BIT.contactSupported) && !isBitSet(flags, FLAG_BIT.contactDetected);
  return hasNoContact || bpm === 0 ? null : requireRange('bpm', bpm, MIN_BPM, MAX_BPM);
}
