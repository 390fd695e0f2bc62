import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '../../../services/api/types';

export type Mission = Schemas['MissionProgress'];
export type MissionBoard = Schemas['MissionList'];

const PERIOD_DAY_COUNTS: Record<Mission['period'], number> = { daily: 1, weekly: 7 };

/** Limits the polling of a phone whose clock is ahead of the server's. */
const MIN_ROLLOVER_DELAY_MS = 60_000;

export function computeRolloverDelayMs({ dayEndsAt }: MissionBoard): number {
  return Math.max(Date.parse(dayEndsAt) - Date.now(), MIN_ROLLOVER_DELAY_MS);
}

export function isInPeriod(instant: string, period: Mission['period'], endsAt: string): boolean {
  const time = new Date(instant);
  const end = new Date(endsAt);
  return time >= addDays(end, -PERIOD_DAY_COUNTS[period]) && time < end;
}

/** Returns the number of days by which a period that ends at `endsAt` must move to contain `now`. */
function countDaysBehind(period: Mission['period'], endsAt: string, now: Date): number {
  let dayCount = 0;
  while (addDays(endsAt, dayCount) <= now) {
    dayCount += PERIOD_DAY_COUNTS[period];
  }
  return dayCount;
}

function addDaysToDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

function rollOverMission(mission: Mission, now: Date): Mission[] {
  const dayCount = countDaysBehind(mission.period, mission.periodEndsAt, now);
  if (!mission.isCurrent || dayCount === 0) {
    return [mission];
  }
  const currentPeriod: Mission = {
    ...mission,
    periodStart: addDaysToDate(mission.periodStart, dayCount),
    periodEndsAt: addDays(mission.periodEndsAt, dayCount).toISOString(),
    progress: 0,
    status: 'open',
  };
  return mission.status === 'completed'
    ? [currentPeriod, { ...mission, isCurrent: false }]
    : [currentPeriod];
}

/** Starts the periods that began since `board` was cached, until the server's board replaces it. */
export function rollOverBoard(board: MissionBoard, now: Date): MissionBoard {
  const dayCount = countDaysBehind('daily', board.dayEndsAt, now);
  if (dayCount === 0) {
    return board;
  }
  return {
    ...board,
    date: addDaysToDate(board.date, dayCount),
    dayEndsAt: addDays(board.dayEndsAt, dayCount).toISOString(),
    items: board.items.flatMap(mission => rollOverMission(mission, now)),
    waterTapCount: 0,
  };
}
