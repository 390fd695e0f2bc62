import { encodeUint32, FrameReader, requireLength } from './bytes';
import { MAX_BPM, MIN_BPM } from './heartRateFrame';

// docs/band-protocol.md specifies these frames.

export const RECORD_TYPE = { steps: 0x01, heartRate: 0x02, sleepStage: 0x03, end: 0xff } as const;
export const QUARTER_HOUR_SECONDS = 900;

const RECORD_LENGTH = 13;
const OWNER_LENGTH = 20;
const MEMBER_ID_LENGTH = 16;
const MAX_SLEEP_STAGE = 3;

export interface BandSample {
  type: 'steps' | 'heartRate' | 'sleepStage';
  startMs: number;
  endMs: number;
  value: number;
}

export type HistoryFrame =
  /** `sample` is null for an unknown type or invalid content; the sequence number still counts. */
  | { kind: 'record'; sequence: number; sample: BandSample | null }
  | { kind: 'end'; sequence: number };

export interface BandOwner {
  /** The member's UUID as 32 hexadecimal digits. */
  memberHex: string;
  pairedAtMs: number;
}

function createSample(
  type: number,
  start: number,
  duration: number,
  value: number,
): BandSample | null {
  const content = { startMs: start * 1000, endMs: (start + duration) * 1000, value };
  switch (type) {
    case RECORD_TYPE.steps: {
      const isWithinQuarterHour = (start % QUARTER_HOUR_SECONDS) + duration <= QUARTER_HOUR_SECONDS;
      return duration > 0 && isWithinQuarterHour ? { type: 'steps', ...content } : null;
    }
    case RECORD_TYPE.heartRate:
      return value >= MIN_BPM && value <= MAX_BPM ? { type: 'heartRate', ...content } : null;
    case RECORD_TYPE.sleepStage:
      return duration > 0 && value <= MAX_SLEEP_STAGE ? { type: 'sleepStage', ...content } : null;
    default:
      return null;
  }
}

export function parseHistoryFrame(frame: Uint8Array): HistoryFrame {
  requireLength(frame, RECORD_LENGTH);
  const reader = new FrameReader(frame);
  const sequence = reader.readUint32();
  const type = reader.readUint8();
  if (type === RECORD_TYPE.end) {
    return { kind: 'end', sequence };
  }
  const start = reader.readUint32();
  const duration = reader.readUint16();
  return {
    kind: 'record',
    sequence,
    sample: createSample(type, start, duration, reader.readUint16()),
  };
}

/** Returns null for a band that has no owner. */
export function parseOwnerFrame(frame: Uint8Array): BandOwner | null {
  requireLength(frame, OWNER_LENGTH);
  const reader = new FrameReader(frame);
  const memberBytes = Array.from(reader.readBytes(MEMBER_ID_LENGTH));
  if (memberBytes.every(byte => byte === 0)) {
    return null;
  }
  return {
    memberHex: memberBytes.map(byte => byte.toString(16).padStart(2, '0')).join(''),
    pairedAtMs: reader.readUint32() * 1000,
  };
}

export function formatMemberHex(memberId: string): string {
  return memberId.replace(/-/g, '').toLowerCase();
}

export function encodeOwnerFrame(memberId: string): Uint8Array {
  const bytePairs = formatMemberHex(memberId).match(/../g) ?? [];
  return Uint8Array.from(bytePairs.map(pair => parseInt(pair, 16)));
}

export function encodeClockFrame(nowMs: number): Uint8Array {
  return Uint8Array.from(encodeUint32(Math.floor(nowMs / 1000)));
}

export function encodeHistoryRequest(lastSequence: number): Uint8Array {
  return Uint8Array.from(encodeUint32(lastSequence));
}
