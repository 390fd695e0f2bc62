import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';

/**
 * Saves `changes` and keeps the other fields. The route replaces the whole profile, so they come
 * from the server: the cached user may predate an edit on another phone.
 */
export async function saveProfileChanges(
  api: ApiClient,
  changes: Partial<Schemas['Profile']>,
): Promise<Schemas['User']> {
  const { birthDate, sex, heightCm, language } = await api.get('/me');
  if (birthDate === null || sex === null || heightCm === null) {
    throw new Error('saveProfileChanges requires a user whose profile is complete');
  }
  return api.put('/me/profile', { body: { birthDate, sex, heightCm, language, ...changes } });
}
