import type { KeyValueStore } from '../../platform/storage';
import type { Schemas } from '../api/types';

// The user is stored apart from the query cache, which may be discarded, because navigation needs it offline.
const USER_KEY = 'user';

export function readStoredUser(store: KeyValueStore): Schemas['User'] | undefined {
  const serialized = store.getString(USER_KEY);
  return serialized ? (JSON.parse(serialized) as Schemas['User']) : undefined;
}

export function writeStoredUser(store: KeyValueStore, user: Schemas['User']): void {
  store.set(USER_KEY, JSON.stringify(user));
}

export function removeStoredUser(store: KeyValueStore): void {
  store.remove(USER_KEY);
}
