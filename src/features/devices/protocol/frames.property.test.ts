import fc from 'fast-check';
import { parseHistoryFrame } from './bandFrames';
import { parseBatteryFrame } from './batteryFrame';
import { tryParseFrame } from './bytes';
import { parseHeartRateFrame } from './heartRateFrame';
import { parseCompositionFrame, parseWeightFrame, parseXiaomiFrame } from './scaleFrames';
import { parseUserResponse } from './userDataFrames';

const anyFrame = fc.oneof(
  fc.uint8Array({ maxLength: 32, size: 'max' }),
  fc.uint8Array({ minLength: 13, maxLength: 13 }),
);

/** `tryParseFrame` rethrows anything but `FrameError`, so a crash fails the property too. */
function findCounterexample<T>(
  parseFrame: (frame: Uint8Array) => T | null,
  isValid: (value: T) => boolean,
) {
  const property = fc.property(anyFrame, frame => {
    const value = tryParseFrame(parseFrame, frame);
    return value === null || isValid(value);
  });
  return fc.check(property, { seed: 4, numRuns: 5_000 }).counterexample;
}

function isAbsentOrWithin(value: number | null, minimum: number, maximum: number): boolean {
  return value === null || (value >= minimum && value <= maximum);
}

function isValidScaleValues({
  weightKg,
  scaleTime,
}: {
  weightKg: number | null;
  scaleTime: string | null;
}): boolean {
  return (
    isAbsentOrWithin(weightKg, 0.01, 327.67) && (scaleTime === null || Date.parse(scaleTime) > 0)
  );
}

describe('any byte string', () => {
  it('gives no heart rate outside 25–250', () => {
    expect(
      findCounterexample(parseHeartRateFrame, bpm => isAbsentOrWithin(bpm, 25, 250)),
    ).toBeNull();
  });

  it('gives no battery level outside 0–100', () => {
    expect(
      findCounterexample(parseBatteryFrame, level => isAbsentOrWithin(level, 0, 100)),
    ).toBeNull();
  });

  it('gives no invalid weight or scale time', () => {
    expect(findCounterexample(parseWeightFrame, isValidScaleValues)).toBeNull();
  });

  it('gives no invalid Xiaomi weight or scale time', () => {
    expect(findCounterexample(parseXiaomiFrame, isValidScaleValues)).toBeNull();
  });

  it('gives no composition percentage above 100', () => {
    expect(
      findCounterexample(
        parseCompositionFrame,
        frame =>
          isValidScaleValues(frame) &&
          isAbsentOrWithin(frame.bodyFatPct, 0.1, 100) &&
          isAbsentOrWithin(frame.musclePct, 0.1, 100),
      ),
    ).toBeNull();
  });

  it('gives no user index outside 0–255', () => {
    expect(
      findCounterexample(parseUserResponse, ({ userIndex }) => isAbsentOrWithin(userIndex, 0, 255)),
    ).toBeNull();
  });

  it('gives no band sample outside the limits of its type', () => {
    const valueRanges = { steps: [0, 65_535], heartRate: [25, 250], sleepStage: [0, 3] } as const;
    expect(
      findCounterexample(parseHistoryFrame, frame => {
        if (frame.kind === 'end' || frame.sample === null) {
          return true;
        }
        const { type, value, startMs, endMs } = frame.sample;
        const [minimum, maximum] = valueRanges[type];
        return (
          isAbsentOrWithin(value, minimum, maximum) &&
          isAbsentOrWithin(endMs - startMs, 0, 86_400_000)
        );
      }),
    ).toBeNull();
  });
});
