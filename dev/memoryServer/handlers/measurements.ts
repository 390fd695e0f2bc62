import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { addSeconds } from 'date-fns/addSeconds';
import { subMonths } from 'date-fns/subMonths';
import type { Schemas } from '../../../src/services/api/types';
import { MEASUREMENT_TYPES, UNITS } from '../../station/readings';
import {
  BAND_RANGES,
  CLASSIFIED_READINGS,
  EMPTY_SCORE,
  MEMBER_CODE_VALID_SECONDS,
  SCORE,
} from '../fixtures';
import {
  createDigits,
  createError,
  createPage,
  emitEvent,
  findById,
  type Handlers,
} from '../handler';
import type { Member } from '../state';

type Session = Schemas['MeasurementSession'];

function addSession(
  member: Member,
  { id, source, measuredAt, items }: Schemas['NewMeasurementSession'],
  station?: Schemas['OperatorStation'],
): Session {
  const values = Object.fromEntries(items.map(({ type, value }) => [type, value]));
  const fixture = CLASSIFIED_READINGS.find(reading => isDeepStrictEqual(reading.values, values));
  const session: Session = {
    id,
    source,
    stationId: station?.id ?? null,
    stationName: station?.name ?? null,
    measuredAt: new Date(measuredAt).toISOString(),
    advice: fixture?.advice ?? 'none',
    items: items.map(item => ({
      ...item,
      band: fixture?.bands[item.type] ?? null,
      bandRanges: fixture && BAND_RANGES[item.type],
    })),
    files: [],
  };
  member.sessions.push(session);
  member.sessions.sort((first, second) => second.measuredAt.localeCompare(first.measuredAt));
  return session;
}

export function getScore(member: Member): Schemas['Score'] {
  return member.sessions.length > 0 ? SCORE : EMPTY_SCORE;
}

export const measurementHandlers: Handlers = {
  createMemberCode({ state, member }) {
    const code = createDigits(8);
    const expiresAt = addSeconds(new Date(), MEMBER_CODE_VALID_SECONDS);
    state.memberCodes.set(code, { member, expiresAt });
    return { code, expiresAt: expiresAt.toISOString(), validForSeconds: MEMBER_CODE_VALID_SECONDS };
  },

  uploadStationMeasurements({ state, stationKey }, { body }) {
    if (state.stationKeys.get(body.stationId) !== stationKey) {
      throw createError(401, 'station_key_invalid', 'X-Station-Key does not belong to stationId');
    }
    const issued = state.memberCodes.get(body.memberCode ?? '');
    if (!issued || issued.expiresAt <= new Date()) {
      throw createError(401, 'code_invalid', 'memberCode is unknown or expired');
    }
    const { member } = issued;
    const station = findById(state.stations, body.stationId);
    const { id } = addSession(member, { ...body, id: randomUUID(), source: 'station' }, station);
    station.lastUploadAt = new Date().toISOString();
    emitEvent(state, member, 'measurement_session.created', id);
    return { sessionId: id };
  },

  // Valid ranges are the real server's rule, so this one accepts any plausible number.
  listMeasurementTypes: () =>
    createPage(
      MEASUREMENT_TYPES.map(type => ({
        type,
        unit: UNITS[type],
        decimals: 1,
        minimum: 0,
        maximum: 999,
      })),
    ),

  listMeasurementSessions: ({ member }) => createPage(member.sessions),

  createMeasurementSession: ({ member }, { body }) =>
    member.sessions.find(({ id }) => id === body.id) ?? addSession(member, body),

  getMeasurementSession: ({ member }, { path }) => findById(member.sessions, path.id),

  deleteMeasurementSession({ member }, { path }) {
    member.sessions = member.sessions.filter(({ id }) => id !== path.id);
  },

  getTrend({ member }, { path, query }) {
    const to = new Date();
    const from = subMonths(to, query.months);
    const points = member.sessions
      .filter(({ measuredAt }) => new Date(measuredAt) >= from)
      .flatMap(({ measuredAt, items }) =>
        items
          .filter(({ type }) => type === path.type)
          .map(({ value, band }) => ({ measuredAt, value, band })),
      )
      .reverse();
    return { from: from.toISOString(), to: to.toISOString(), unit: UNITS[path.type], points };
  },

  getScore: ({ member }) => getScore(member),
};
