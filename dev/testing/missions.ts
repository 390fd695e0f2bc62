import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { Schemas } from '../../src/services/api/types';

function formatToday(): string {
  return formatISO(new Date(), { representation: 'date' });
}

function formatEndOfToday(): string {
  return addDays(startOfDay(new Date()), 1).toISOString();
}

/** Returns today's period of a water mission. */
export function buildMission(
  overrides: Partial<Schemas['MissionProgress']> = {},
): Schemas['MissionProgress'] {
  return {
    id: 'water',
    title: { ko: '물 8잔 마시기', en: 'Drink 8 glasses' },
    kind: 'water',
    period: 'daily',
    target: 8,
    points: 50,
    periodStart: formatToday(),
    periodEndsAt: formatEndOfToday(),
    isCurrent: true,
    progress: 0,
    status: 'open',
    ...overrides,
  };
}

export function buildMissionBoard(
  overrides: Partial<Schemas['MissionList']> = {},
): Schemas['MissionList'] {
  return {
    items: [],
    nextCursor: null,
    date: formatToday(),
    dayEndsAt: formatEndOfToday(),
    waterTapCount: 0,
    waterTapLimit: 20,
    countedTapIds: [],
    streak: { dayCount: 0, week: [] },
    ...overrides,
  };
}
