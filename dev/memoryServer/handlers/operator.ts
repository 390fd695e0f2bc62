import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/services/api/types';
import {
  createPage,
  emitEvent,
  filterByQuery,
  findById,
  type Context,
  type Handlers,
} from '../handler';
import type { Member, State } from '../state';
import { cancelRedemption, findRequestedRedemption } from './rewards';

type Station = Schemas['OperatorStation'];

function recordWrite(
  { state, member }: Context,
  action: Schemas['AuditAction'],
  targetId: string,
  name: Schemas['LocalizedText'] | string,
): void {
  state.auditEntries.unshift({
    id: randomUUID(),
    operatorEmail: member.user.email,
    action,
    targetId,
    targetName: typeof name === 'string' ? { ko: name, en: name } : name,
    createdAt: new Date().toISOString(),
  });
}

function issueKey(state: State, station: Station): Station {
  const apiKey = randomUUID();
  state.stationKeys.set(station.id, apiKey);
  return { ...station, apiKey };
}

function listAllRedemptions(state: State): Schemas['OperatorRedemption'][] {
  return [...state.membersByEmail.values()].flatMap(({ redemptions, user }) =>
    redemptions.map(redemption => ({ ...redemption, memberNo: user.memberNo })),
  );
}

function updateRedemption(
  context: Context,
  id: string,
  action: Schemas['AuditAction'],
  update: (owner: Member) => Schemas['Redemption'],
): Schemas['OperatorRedemption'] {
  const { state } = context;
  const { memberNo } = findById(listAllRedemptions(state), id);
  const owner = [...state.membersByEmail.values()].find(({ user }) => user.memberNo === memberNo)!;
  const redemption = update(owner);
  recordWrite(context, action, id, redemption.giftName);
  emitEvent(state, owner, 'redemption.updated', id);
  return { ...redemption, memberNo };
}

function filterStations(state: State, query?: string): Station[] {
  return filterByQuery(state.stations, query, ({ name, address }) => [name, address]);
}

export const operatorHandlers: Handlers = {
  listStations: ({ state }, { query }) =>
    createPage(
      filterStations(state, query?.query)
        .filter(({ active }) => active)
        .map(({ id, name, lat, lng, address, hours, metrics }) => ({
          id,
          name,
          lat,
          lng,
          address,
          hours,
          metrics,
        })),
    ),

  listOperatorStations: ({ state }, { query }) => createPage(filterStations(state, query?.query)),

  createStation(context, { body }) {
    const station = { ...body, id: randomUUID(), hasKey: true, lastUploadAt: null };
    context.state.stations.unshift(station);
    recordWrite(context, 'station.created', station.id, station.name);
    return issueKey(context.state, station);
  },

  updateStation(context, { path, body }) {
    const station = Object.assign(findById(context.state.stations, path.id), body);
    recordWrite(context, 'station.updated', station.id, station.name);
    return station;
  },

  rotateStationKey(context, { path }) {
    const station = findById(context.state.stations, path.id);
    recordWrite(context, 'station.key_rotated', station.id, station.name);
    return issueKey(context.state, station);
  },

  listOperatorMissions: ({ state }, { query }) =>
    createPage(filterByQuery(state.missions, query?.query, ({ title }) => [title.ko, title.en])),

  createMission(context, { body }) {
    const mission = { ...body, id: randomUUID() };
    context.state.missions.unshift(mission);
    recordWrite(context, 'mission.created', mission.id, mission.title);
    return mission;
  },

  updateMission(context, { path, body }) {
    const mission = Object.assign(findById(context.state.missions, path.id), body);
    recordWrite(context, 'mission.updated', mission.id, mission.title);
    return mission;
  },

  listOperatorGifts: ({ state }, { query }) =>
    createPage(filterByQuery(state.gifts, query?.query, ({ name }) => [name.ko, name.en])),

  createGift(context, { body }) {
    const gift = { ...body, id: randomUUID() };
    context.state.gifts.unshift(gift);
    recordWrite(context, 'gift.created', gift.id, gift.name);
    return gift;
  },

  updateGift(context, { path, body: { stockDelta = 0, ...changes } }) {
    const gift = Object.assign(findById(context.state.gifts, path.id), changes);
    gift.stock = Math.max(0, gift.stock + stockDelta);
    recordWrite(context, 'gift.updated', gift.id, gift.name);
    return gift;
  },

  listOperatorRedemptions: ({ state }, { query }) =>
    createPage(
      filterByQuery(listAllRedemptions(state), query?.query, ({ memberNo, giftName }) => [
        memberNo,
        giftName.ko,
        giftName.en,
      ]).filter(({ status }) => !query?.status || status === query.status),
    ),

  fulfillRedemption: (context, { path, body }) =>
    updateRedemption(context, path.id, 'redemption.fulfilled', owner =>
      Object.assign(findRequestedRedemption(owner, path.id), body, {
        status: 'fulfilled',
        fulfilledAt: new Date().toISOString(),
      }),
    ),

  cancelRedemptionAsOperator: (context, { path }) =>
    updateRedemption(context, path.id, 'redemption.cancelled', owner =>
      cancelRedemption(context.state, owner, path.id),
    ),

  listAuditEntries: ({ state }, { query }) =>
    createPage(
      filterByQuery(state.auditEntries, query?.query, ({ targetName }) => [
        targetName.ko,
        targetName.en,
      ]),
    ),
};
