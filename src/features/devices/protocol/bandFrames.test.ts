import { decodeHex } from '../../../../dev/testing/hex';
import { parseHistoryFrame, parseOwnerFrame } from './bandFrames';

describe('parseHistoryFrame', () => {
  it('decodes the example of the protocol document', () => {
    expect(parseHistoryFrame(decodeHex('2A0000000100CA426B8403D204'))).toEqual({
      kind: 'record',
      sequence: 42,
      sample: {
        type: 'steps',
        startMs: Date.parse('2027-01-10T00:00:00Z'),
        endMs: Date.parse('2027-01-10T00:15:00Z'),
        value: 1234,
      },
    });
  });

  it('decodes the end marker', () => {
    expect(parseHistoryFrame(decodeHex('2A000000FF0000000000000000'))).toEqual({
      kind: 'end',
      sequence: 42,
    });
  });

  it.each([
    ['steps that cross a quarter hour', '2A0000000101CA426B8403D204'],
    ['steps without a duration', '2A0000000100CA426B0000D204'],
    ['a heart rate of 0', '2A0000000200CA426B00000000'],
    ['an unknown sleep stage', '2A0000000300CA426B84030400'],
    ['an unknown type', '2A0000000700CA426B84030100'],
  ])('keeps only the sequence number of %s', (_name, hex) => {
    expect(parseHistoryFrame(decodeHex(hex))).toEqual({
      kind: 'record',
      sequence: 42,
      sample: null,
    });
  });
});

describe('parseOwnerFrame', () => {
  it('returns null for a band without an owner', () => {
    expect(parseOwnerFrame(new Uint8Array(20))).toBeNull();
  });
});
