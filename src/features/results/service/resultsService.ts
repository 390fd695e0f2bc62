import { ignoreNotFound } from '../../../services/api/ApiError';
import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';
import type { CursorRequest } from '../../../services/query/pagination';
import { listMeasurementTypes, type ReadingKind } from '../utils/readings';

const PAGE_SIZE = 20;

export function fetchSessionPage(
  api: ApiClient,
  { query, signal }: CursorRequest,
): Promise<Schemas['MeasurementSessionList']> {
  return api.get('/measurement-sessions', { query: { ...query, limit: PAGE_SIZE }, signal });
}

export function fetchSession(
  api: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<Schemas['MeasurementSession']> {
  return api.get('/measurement-sessions/{id}', { path: { id }, signal });
}

export function createSession(
  api: ApiClient,
  body: Schemas['NewMeasurementSession'],
): Promise<Schemas['MeasurementSession']> {
  return api.post('/measurement-sessions', { body });
}

export function deleteSession(api: ApiClient, id: string): Promise<void> {
  return ignoreNotFound(api.delete('/measurement-sessions/{id}', { path: { id } }));
}

/** Resolves to one trend per measurement type of `kind`. */
export function fetchTrends(
  api: ApiClient,
  kind: ReadingKind,
  months: Schemas['MonthCount'],
  signal: AbortSignal,
): Promise<Schemas['Trend'][]> {
  return Promise.all(
    listMeasurementTypes(kind).map(type =>
      api.get('/trends/{type}', { path: { type }, query: { months }, signal }),
    ),
  );
}

export async function fetchMeasurementRules(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Schemas['MeasurementTypeRule'][]> {
  return (await api.get('/measurement-types', { signal })).items;
}
