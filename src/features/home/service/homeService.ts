import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';

export function fetchHome(api: ApiClient, signal: AbortSignal): Promise<Schemas['Home']> {
  return api.get('/home', { signal });
}

export function fetchScore(api: ApiClient, signal: AbortSignal): Promise<Schemas['Score']> {
  return api.get('/score', { signal });
}
