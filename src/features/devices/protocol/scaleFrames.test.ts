import { decodeHex } from '../../../../dev/testing/hex';
import { FrameError } from './bytes';
import { parseCompositionFrame, parseWeightFrame, parseXiaomiFrame } from './scaleFrames';

describe('parseWeightFrame', () => {
  it('decodes every optional field', () => {
    expect(parseWeightFrame(decodeHex('0E783EEA07050C12353601EE002607'))).toEqual({
      weightKg: 79.96,
      scaleTime: '2026-05-12T18:53:54',
      userIndex: 1,
      bmi: 23.8,
      heightCm: 183,
    });
  });

  it('converts pounds', () => {
    expect(parseWeightFrame(decodeHex('018444'))?.weightKg).toBe(79.56);
  });

  it('returns null for a failed measurement', () => {
    expect(parseWeightFrame(decodeHex('00FFFF'))).toBeNull();
  });

  it.each([
    ['1970', '02783EB2070101000000'],
    ['zeros', '02783E00000000000000'],
    ['30 February', '02783EEA07021E0C0000'],
  ])('has no scale time for a clock that reads %s', (_name, hex) => {
    expect(parseWeightFrame(decodeHex(hex))?.scaleTime).toBeNull();
  });

  it('throws when a flagged field is missing', () => {
    expect(() => parseWeightFrame(decodeHex('0E783EEA07'))).toThrow(FrameError);
  });
});

describe('parseCompositionFrame', () => {
  it('decodes fat and muscle percentages', () => {
    expect(parseCompositionFrame(decodeHex('9803C200DF1A9701CC2FCA21A811'))).toEqual({
      bodyFatPct: 19.4,
      musclePct: 40.7,
      muscleKg: null,
      weightKg: null,
      scaleTime: null,
      userIndex: null,
      isSplit: false,
    });
  });

  it('treats zeros as absent', () => {
    expect(parseCompositionFrame(decodeHex('9803000096230000000000000000'))).toMatchObject({
      bodyFatPct: null,
      musclePct: null,
      muscleKg: null,
    });
  });

  it('converts masses in pounds', () => {
    expect(parseCompositionFrame(decodeHex('2104C200581B8444'))).toMatchObject({
      muscleKg: 31.75,
      weightKg: 79.56,
    });
  });

  it('throws for a Xiaomi frame instead of reporting 201.9 % fat', () => {
    expect(() => parseCompositionFrame(decodeHex('0226E307011D113518E5014C40'))).toThrow(
      'body fat percentage is 201.9, expected 0 to 100',
    );
  });
});

describe('parseXiaomiFrame', () => {
  it.each([
    ['0224E307011D11351800004C40', false],
    ['0226E307011D113518E5014C40', false],
    ['02A6E307011D113518E5014C40', true],
  ])('decodes %s as 82.3 kg', (hex, isLoadRemoved) => {
    expect(parseXiaomiFrame(decodeHex(hex))).toEqual({
      weightKg: 82.3,
      scaleTime: '2019-01-29T17:53:24',
      userIndex: null,
      isStable: true,
      isLoadRemoved,
    });
  });

  it.each([
    ['pounds', '0324E307011D11351800008444', 79.56],
    ['catties', '0264E307011D11351800004C40', 82.3],
  ])('converts %s', (_unit, hex, expected) => {
    expect(parseXiaomiFrame(decodeHex(hex))?.weightKg).toBe(expected);
  });
});
