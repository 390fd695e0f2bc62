import fc from 'fast-check';
import { HOUR_MS } from '../../../constants/time';
import {
  computeReadRange,
  createHeartRateSamples,
  createStepSamples,
  selectChangedSamples,
} from './healthStoreSamples';

const NOW_MS = Date.parse('2027-01-10T03:20:00Z');
const HOUR_START_MS = Date.parse('2027-01-10T03:00:00Z');

describe('computeReadRange', () => {
  it.each([
    ['30 days on the first sync', null, '2026-12-11T04:00:00Z'],
    ['2 days on later syncs', Date.parse('2027-01-10T03:05:00Z'), '2027-01-08T03:00:00Z'],
    [
      'the whole gap after a week without a sync',
      Date.parse('2027-01-03T03:05:00Z'),
      '2027-01-01T03:00:00Z',
    ],
    ['at most 30 days', Date.parse('2026-06-01T00:00:00Z'), '2026-12-11T04:00:00Z'],
  ])('covers %s, from a UTC hour', (_name, lastReadMs, expectedStart) => {
    expect(computeReadRange(NOW_MS, lastReadMs)).toEqual({
      startMs: Date.parse(expectedStart),
      endMs: NOW_MS,
    });
  });
});

describe('createStepSamples', () => {
  const currentHour = { startMs: HOUR_START_MS, endMs: HOUR_START_MS + HOUR_MS };

  it('ends the current hour now', () => {
    expect(createStepSamples([{ ...currentHour, stepCount: 49.6 }], NOW_MS)).toEqual([
      { type: 'steps', startMs: HOUR_START_MS, endMs: NOW_MS, value: 50 },
    ]);
  });

  it('leaves out an empty hour', () => {
    expect(createStepSamples([{ ...currentHour, stepCount: 0 }], NOW_MS)).toEqual([]);
  });
});

describe('createHeartRateSamples', () => {
  it('keeps the last valid reading of a minute', () => {
    const readings = [
      { timeMs: 1_000, bpm: 70 },
      { timeMs: 30_000, bpm: 88 },
      { timeMs: 50_000, bpm: 300 },
    ];
    expect(createHeartRateSamples(readings)).toEqual([
      { type: 'heartRate', startMs: 30_000, endMs: 30_000, value: 88 },
    ]);
  });

  it('does not depend on the order or on repeats of the readings', () => {
    const reading = fc.record({ timeMs: fc.nat(300_000), bpm: fc.nat(300) });
    const readingsAndShuffledRepeats = fc
      .array(reading)
      .chain(readings =>
        fc.tuple(
          fc.constant(readings),
          fc.shuffledSubarray([...readings, ...readings], { minLength: 2 * readings.length }),
        ),
      );
    fc.assert(
      fc.property(readingsAndShuffledRepeats, ([readings, shuffledRepeats]) => {
        expect(createHeartRateSamples(shuffledRepeats)).toEqual(createHeartRateSamples(readings));
      }),
      { seed: 4 },
    );
  });
});

describe('selectChangedSamples', () => {
  it('selects only the hour to which a watch added steps late', () => {
    const firstHour = { type: 'steps', startMs: 0, endMs: HOUR_MS, value: 100 } as const;
    const secondHour = { type: 'steps', startMs: HOUR_MS, endMs: 2 * HOUR_MS, value: 200 } as const;
    const { digests } = selectChangedSamples([firstHour, secondHour], {});
    expect(
      selectChangedSamples([{ ...firstHour, value: 900 }, secondHour], digests).changedSamples,
    ).toEqual([{ ...firstHour, value: 900 }]);
  });
});
