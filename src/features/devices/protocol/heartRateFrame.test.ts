import { decodeHex } from '../../../../dev/testing/hex';
import { parseBatteryFrame } from './batteryFrame';
import { FrameError } from './bytes';
import { parseHeartRateFrame } from './heartRateFrame';

describe('parseHeartRateFrame', () => {
  it.each([
    ['a rate with an RR interval', '164D1603', 77],
    ['a 16-bit rate', '01B400', 180],
    ['a rate without contact detection', '0048', 72],
    ['no skin contact as null', '044D', null],
    ['0 bpm as null', '0600', null],
  ])('decodes %s', (_name, hex, expected) => {
    expect(parseHeartRateFrame(decodeHex(hex))).toBe(expected);
  });

  it.each(['', '01B4', '084D16', '164D16', '01FFFF'])(
    'throws for the malformed frame "%s"',
    hex => {
      expect(() => parseHeartRateFrame(decodeHex(hex))).toThrow(FrameError);
    },
  );
});

describe('parseBatteryFrame', () => {
  it('decodes a percentage', () => {
    expect(parseBatteryFrame(decodeHex('52'))).toBe(82);
  });

  it('throws above 100', () => {
    expect(() => parseBatteryFrame(decodeHex('65'))).toThrow(
      'battery level is 101, expected 0 to 100',
    );
  });
});
