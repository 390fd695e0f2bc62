import { FrameReader, isBitSet, requireLength, requireRange } from './bytes';
import { readDateTime } from './dateTimeField';

const KG_PER_POUND = 0.45359237;
const KG_PER_CATTY = 0.5;
const CM_PER_INCH = 2.54;
const VALUE_UNAVAILABLE = 0xffff;
const USER_UNKNOWN = 0xff;
const XIAOMI_FRAME_LENGTH = 13;

const WEIGHT_BIT = { imperial: 0, timestamp: 1, user: 2, bmiAndHeight: 3 };
const COMPOSITION_BIT = {
  imperial: 0,
  timestamp: 1,
  user: 2,
  basalMetabolism: 3,
  musclePercentage: 4,
  muscleMass: 5,
  fatFreeMass: 6,
  softLeanMass: 7,
  waterMass: 8,
  impedance: 9,
  weight: 10,
  height: 11,
  split: 12,
};
const XIAOMI_BIT = { pounds: 0, stable: 13, catty: 14, loadRemoved: 15 };

/** The values of one frame or of a merged weigh-in. Null marks an absent value. */
export interface ScaleValues {
  /** The scale's wall clock, `YYYY-MM-DDTHH:mm:ss` with no zone. */
  scaleTime: string | null;
  userIndex: number | null;
  weightKg: number | null;
}

export interface WeightFrame extends ScaleValues {
  weightKg: number;
  bmi: number | null;
  heightCm: number | null;
}

export interface CompositionFrame extends ScaleValues {
  bodyFatPct: number | null;
  musclePct: number | null;
  muscleKg: number | null;
  /** True for both frames of a reading that is split in two. */
  isSplit: boolean;
}

export interface XiaomiFrame extends ScaleValues {
  weightKg: number;
  isStable: boolean;
  isLoadRemoved: boolean;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function readScaled(reader: FrameReader, resolution: number): number | null {
  const raw = reader.readUint16();
  return raw === 0 || raw === VALUE_UNAVAILABLE
    ? null
    : roundToHundredths(raw * resolution) || null;
}

function readMassKg(reader: FrameReader, isImperial: boolean): number | null {
  return readScaled(reader, isImperial ? 0.01 * KG_PER_POUND : 0.005);
}

function readPercentage(reader: FrameReader, fieldName: string): number | null {
  const percentage = readScaled(reader, 0.1);
  return percentage === null ? null : requireRange(fieldName, percentage, 0, 100);
}

function readUserIndex(reader: FrameReader): number | null {
  const userIndex = reader.readUint8();
  return userIndex === USER_UNKNOWN ? null : userIndex;
}

/** Weight Measurement (0x2A9D). Returns null for a failed measurement. */
export function parseWeightFrame(frame: Uint8Array): WeightFrame | null {
  const reader = new FrameReader(frame);
  const flags = reader.readUint8();
  const isImperial = isBitSet(flags, WEIGHT_BIT.imperial);
  const hasBmiAndHeight = isBitSet(flags, WEIGHT_BIT.bmiAndHeight);
  const weightKg = readMassKg(reader, isImperial);
  const scaleTime = isBitSet(flags, WEIGHT_BIT.timestamp) ? readDateTime(reader) : null;
  const userIndex = isBitSet(flags, WEIGHT_BIT.user) ? readUserIndex(reader) : null;
  const bmi = hasBmiAndHeight ? readScaled(reader, 0.1) : null;
  const heightCm = hasBmiAndHeight
    ? readScaled(reader, isImperial ? 0.1 * CM_PER_INCH : 0.1)
    : null;
  return weightKg === null ? null : { weightKg, scaleTime, userIndex, bmi, heightCm };
}

/** Body Composition Measurement (0x2A9C). */
export function parseCompositionFrame(frame: Uint8Array): CompositionFrame {
  const reader = new FrameReader(frame);
  const flags = reader.readUint16();
  const hasFlag = (name: keyof typeof COMPOSITION_BIT) => isBitSet(flags, COMPOSITION_BIT[name]);
  const skipFields = (...names: (keyof typeof COMPOSITION_BIT)[]) =>
    reader.readBytes(2 * names.filter(hasFlag).length);

  const bodyFatPct = readPercentage(reader, 'body fat percentage');
  const scaleTime = hasFlag('timestamp') ? readDateTime(reader) : null;
  const userIndex = hasFlag('user') ? readUserIndex(reader) : null;
  skipFields('basalMetabolism');
  const musclePct = hasFlag('musclePercentage')
    ? readPercentage(reader, 'muscle percentage')
    : null;
  const muscleKg = hasFlag('muscleMass') ? readMassKg(reader, hasFlag('imperial')) : null;
  skipFields('fatFreeMass', 'softLeanMass', 'waterMass', 'impedance');
  const weightKg = hasFlag('weight') ? readMassKg(reader, hasFlag('imperial')) : null;
  skipFields('height');
  return {
    bodyFatPct,
    scaleTime,
    userIndex,
    musclePct,
    muscleKg,
    weightKg,
    isSplit: hasFlag('split'),
  };
}

/** These scales reuse 0x2A9C with their own layout. */
export function isXiaomiScale(name: string): boolean {
  return name === 'MIBCS' || name === 'MIBFS';
}

function getXiaomiResolutionKg(flags: number): number {
  if (isBitSet(flags, XIAOMI_BIT.pounds)) {
    return KG_PER_POUND / 100;
  }
  return isBitSet(flags, XIAOMI_BIT.catty) ? KG_PER_CATTY / 100 : 1 / 200;
}

/** Returns null when the frame holds no weight. */
export function parseXiaomiFrame(frame: Uint8Array): XiaomiFrame | null {
  requireLength(frame, XIAOMI_FRAME_LENGTH);
  const reader = new FrameReader(frame);
  const flags = reader.readUint16();
  const scaleTime = readDateTime(reader);
  // The impedance is skipped: body fat estimated from it would not be a measurement.
  reader.readUint16();
  const weightKg = readScaled(reader, getXiaomiResolutionKg(flags));
  if (weightKg === null) {
    return null;
  }
  return {
    weightKg,
    scaleTime,
    userIndex: null,
    isStable: isBitSet(flags, XIAOMI_BIT.stable),
    isLoadRemoved: isBitSet(flags, XIAOMI_BIT.loadRemoved),
  };
}
