import type { Schemas } from '../../src/services/api/types';
import { getLocalDate } from '../../src/utils/localDate';
import { buildMissionBoard } from './missions';
import { buildScore } from './results';
import { buildUser } from './users';

/** Returns today's Home of a member without any data. */
export function buildHome(overrides: Partial<Schemas['Home']> = {}): Schemas['Home'] {
  return {
    date: getLocalDate(new Date(), buildUser().timeZone),
    pointsBalance: 0,
    score: buildScore(),
    stepCount: null,
    lastSyncAt: null,
    missions: buildMissionBoard(),
    ...overrides,
  };
}
