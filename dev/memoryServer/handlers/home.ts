import { formatDate } from '../dates';
import { HEART_RATE } from '../fixtures';
import type { Handlers } from '../handler';
import { getActivityDay } from './activity';
import { getScore } from './measurements';
import { listMissions } from './missions';

export const homeHandlers: Handlers = {
  getHome(context) {
    const { member } = context;
    const { lastSyncAt } = member;
    const { date, stepCount, sleepMinutes } = getActivityDay(member, formatDate(new Date()));
    return {
      date,
      pointsBalance: member.user.pointsBalance,
      score: getScore(member),
      stepCount,
      heartRate: lastSyncAt ? { bpm: HEART_RATE.average, measuredAt: lastSyncAt } : undefined,
      lastSleep: sleepMinutes ? { date, minutes: sleepMinutes } : undefined,
      lastSyncAt,
      latestSession: member.sessions[0],
      missions: listMissions(context),
    };
  },
};
