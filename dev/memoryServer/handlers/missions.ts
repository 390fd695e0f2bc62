import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Schemas } from '../../../src/services/api/types';
import { formatDate } from '../dates';
import { WATER_TAP_LIMIT } from '../fixtures';
import { createError, createPage, findById, type Context, type Handlers } from '../handler';
import type { Member } from '../state';
import { countSteps } from './activity';
import { addPointEntry } from './rewards';

function countTaps(member: Member, fromDate: string, missionId?: string): number {
  return [...member.taps.values()].filter(
    tap => tap.missionId === missionId && tap.date >= fromDate,
  ).length;
}

function getProgress(
  member: Member,
  mission: Schemas['OperatorMission'],
): Schemas['MissionProgress'] {
  const { id, title, kind, period, target, points } = mission;
  const start = period === 'daily' ? startOfDay(new Date()) : startOfISOWeek(new Date());
  const end = addDays(start, period === 'daily' ? 1 : 7);
  const periodStart = formatDate(start);
  const progress =
    kind === 'steps'
      ? countSteps(member, start, end)
      : countTaps(member, periodStart, kind === 'custom' ? id : undefined);
  const unclaimedStatus = progress >= target ? 'completed' : 'open';
  return {
    id,
    title,
    kind,
    period,
    target,
    points,
    periodStart,
    periodEndsAt: end.toISOString(),
    isCurrent: true,
    progress,
    status: member.claims.has(`${id}/${periodStart}`) ? 'claimed' : unclaimedStatus,
  };
}

export function listMissions({ state, member }: Context): Schemas['MissionList'] {
  const today = startOfDay(new Date());
  const date = formatDate(today);
  const items = state.missions
    .filter(({ active }) => active)
    .map(mission => getProgress(member, mission))
    .reverse();
  const isTodayCompleted = items.some(item => item.period === 'daily' && item.status !== 'open');
  const week = Array.from({ length: 7 }, (_, index) =>
    formatDate(addDays(startOfISOWeek(today), index)),
  );
  return {
    ...createPage(items),
    date,
    dayEndsAt: addDays(today, 1).toISOString(),
    waterTapCount: countTaps(member, date),
    waterTapLimit: WATER_TAP_LIMIT,
    countedTapIds: [...member.taps.keys()],
    streak: {
      dayCount: isTodayCompleted ? 1 : 0,
      week: week.map(day => ({ date: day, completed: day === date && isTodayCompleted })),
    },
  };
}

export const missionHandlers: Handlers = {
  listMissions,

  createWaterTap(context, { body }) {
    const date = formatDate(body.tappedAt);
    if (countTaps(context.member, date) >= WATER_TAP_LIMIT) {
      throw createError(409, 'water_limit_reached', `${date} has ${WATER_TAP_LIMIT} water taps`);
    }
    context.member.taps.set(body.id, { date });
    return listMissions(context);
  },

  createMissionCheckIn(context, { path, body }) {
    context.member.taps.set(body.id, { date: formatDate(body.tappedAt), missionId: path.id });
    return listMissions(context);
  },

  claimMission(context, { path }) {
    const { member } = context;
    const { id, title, points, periodStart, status } = findById(
      listMissions(context).items,
      path.id,
    );
    if (status !== 'completed') {
      const code = status === 'claimed' ? 'mission_already_claimed' : 'mission_not_completed';
      throw createError(409, code, `mission ${id} has status ${status}`);
    }
    member.claims.add(`${id}/${periodStart}`);
    addPointEntry(member, { delta: points, reason: 'mission', refId: id, title });
    return { pointsBalance: member.user.pointsBalance };
  },
};
