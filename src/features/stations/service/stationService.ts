import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';

export type Station = Schemas['Station'];

export async function fetchStations(api: ApiClient, signal: AbortSignal): Promise<Station[]> {
  const { items } = await api.get('/stations', { signal });
  return items;
}
