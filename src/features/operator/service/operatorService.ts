import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';
import type { CursorPage } from '../../../services/query/pagination';
import { pickChangedFields } from '../utils/pickChangedFields';

export type OperatorStation = Schemas['OperatorStation'];
export type OperatorMission = Schemas['OperatorMission'];
export type Gift = Schemas['Gift'];
export type OperatorRedemption = Schemas['OperatorRedemption'];

export interface PageRequest {
  query: { query?: string; cursor?: string; status?: Schemas['RedemptionStatus'] };
  signal: AbortSignal;
}

/** `stock` is the initial stock of a new gift, and the signed change for an existing one. */
export type GiftInput = Schemas['NewGift'];

export const pageFetchers = {
  stations: (api: ApiClient, request: PageRequest): Promise<CursorPage<OperatorStation>> =>
    api.get('/operator/stations', request),
  missions: (api: ApiClient, request: PageRequest): Promise<CursorPage<OperatorMission>> =>
    api.get('/operator/missions', request),
  gifts: (api: ApiClient, request: PageRequest): Promise<CursorPage<Gift>> =>
    api.get('/operator/gifts', request),
  redemptions: (api: ApiClient, request: PageRequest): Promise<CursorPage<OperatorRedemption>> =>
    api.get('/operator/redemptions', request),
  auditLog: (api: ApiClient, request: PageRequest): Promise<CursorPage<Schemas['AuditEntry']>> =>
    api.get('/operator/audit-log', request),
};

export function saveStation(
  api: ApiClient,
  station: OperatorStation | undefined,
  input: Schemas['NewStation'],
  idempotencyKey: string,
): Promise<OperatorStation> {
  if (!station) {
    return api.post('/operator/stations', { body: { ...input, idempotencyKey } });
  }
  const body = pickChangedFields(station, input);
  return api.patch('/operator/stations/{id}', { path: { id: station.id }, body });
}

export function issueStationKey(api: ApiClient, id: string): Promise<OperatorStation> {
  return api.post('/operator/stations/{id}/key', { path: { id } });
}

export function saveMission(
  api: ApiClient,
  mission: OperatorMission | undefined,
  input: Schemas['NewMission'],
  idempotencyKey: string,
): Promise<OperatorMission> {
  if (!mission) {
    return api.post('/operator/missions', { body: { ...input, idempotencyKey } });
  }
  const { title, target, points, active } = input;
  const body = pickChangedFields(mission, { title, target, points, active });
  return api.patch('/operator/missions/{id}', { path: { id: mission.id }, body });
}

export function saveGift(
  api: ApiClient,
  gift: Gift | undefined,
  input: GiftInput,
  idempotencyKey: string,
): Promise<Gift> {
  if (!gift) {
    return api.post('/operator/gifts', { body: { ...input, idempotencyKey } });
  }
  const { stock: stockDelta, ...fields } = input;
  const body = {
    ...pickChangedFields(gift, fields),
    ...(stockDelta !== 0 && { stockDelta }),
    idempotencyKey,
  };
  return api.patch('/operator/gifts/{id}', { path: { id: gift.id }, body });
}

export function fulfillRedemption(
  api: ApiClient,
  id: string,
  body: Schemas['Fulfillment'],
): Promise<OperatorRedemption> {
  return api.post('/operator/redemptions/{id}/fulfill', { path: { id }, body });
}

export function cancelRedemption(api: ApiClient, id: string): Promise<OperatorRedemption> {
  return api.post('/operator/redemptions/{id}/cancel', { path: { id } });
}
