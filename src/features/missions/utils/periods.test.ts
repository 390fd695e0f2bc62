import { buildMission, buildMissionBoard } from '../../../../dev/testing/missions';
import { isInPeriod, rollOverBoard, type Mission } from './periods';

// Wednesday 13 January 2027 ends at 15:00 UTC in Seoul, and its week on the 17th.
const DAY_END = '2027-01-13T15:00:00.000Z';
const WEEK_END = '2027-01-17T15:00:00.000Z';

function buildBoard(...items: Mission[]) {
  return buildMissionBoard({ date: '2027-01-13', dayEndsAt: DAY_END, waterTapCount: 5, items });
}

const daily = buildMission({ periodStart: '2027-01-13', periodEndsAt: DAY_END, progress: 5 });

test('before midnight the cached board stands', () => {
  const board = buildBoard(daily);

  expect(rollOverBoard(board, new Date('2027-01-13T14:59:59Z'))).toBe(board);
});

test('at midnight a daily mission starts again from zero', () => {
  expect(rollOverBoard(buildBoard(daily), new Date(DAY_END))).toMatchObject({
    date: '2027-01-14',
    waterTapCount: 0,
    items: [{ periodStart: '2027-01-14', periodEndsAt: '2027-01-14T15:00:00.000Z', progress: 0 }],
  });
});

test('a board cached three days ago moves to today', () => {
  const { items } = rollOverBoard(buildBoard(daily), new Date('2027-01-16T03:00:00Z'));

  expect(items).toMatchObject([{ periodStart: '2027-01-16' }]);
});

test('a weekly mission keeps its progress within the week', () => {
  const weekly: Mission = { ...daily, period: 'weekly', periodEndsAt: WEEK_END };

  expect(rollOverBoard(buildBoard(weekly), new Date(DAY_END)).items).toEqual([weekly]);
});

test('a completed period stays claimable after midnight', () => {
  const { items } = rollOverBoard(buildBoard({ ...daily, status: 'completed' }), new Date(DAY_END));

  expect(items).toMatchObject([
    { periodStart: '2027-01-14', isCurrent: true, status: 'open' },
    { periodStart: '2027-01-13', isCurrent: false, status: 'completed' },
  ]);
});

test.each([
  ['2027-01-12T14:59:59Z', false],
  ['2027-01-12T15:00:00Z', true],
  [DAY_END, false],
])('a tap at %s is in the daily period: %s', (tappedAt, expected) => {
  expect(isInPeriod(tappedAt, 'daily', DAY_END)).toBe(expected);
});
