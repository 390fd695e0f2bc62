import type { TestAccount } from '../clients/accounts';
import { STAND_IN_STATION } from '../seed/catalog';
import { StandInStation } from './StandInStation';

/** Rotates the seeded station's key, because the server shows a key only once. */
export async function connectStation(
  apiUrl: string,
  { api }: TestAccount,
): Promise<StandInStation> {
  const { items } = await api.get('/operator/stations', {
    query: { query: STAND_IN_STATION.name },
  });
  const station = items[0]
    ? await api.post('/operator/stations/{id}/key', { path: { id: items[0].id } })
    : await api.post('/operator/stations', { body: STAND_IN_STATION });
  return new StandInStation(apiUrl, station);
}
