import type { QueryClient } from '@tanstack/react-query';
import type { Dependencies } from '../../platform/dependencies';
import type { KeyValueStore } from '../../platform/storage';
import { createPreferencesStore, type PreferencesStore } from '../../store/preferencesStore';
import type { ApiError } from '../api/ApiError';
import { createApiClient, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type { PushChannel } from '../push/PushChannel';
import { startCachePersistence } from '../query/cachePersistence';
import { createQueryClient } from '../query/queryClient';
import { OfflineQueue } from '../queue/OfflineQueue';
import type { QueueKind } from '../queue/queueKind';
import { writeStoredUser } from './storedUser';

export const CURRENT_USER_KEY = ['me'] as const;

/** Everything that belongs to one signed-in account. Nothing in it is shared with the next one. */
export interface Account {
  userId: string;
  /** The user at the time of opening. `useCurrentUser` has the current one. */
  initialUser: Schemas['User'];
  api: ApiClient;
  preferences: PreferencesStore;
  pushChannel: PushChannel;
  queryClient: QueryClient;
  queue: OfflineQueue;
  store: KeyValueStore;
  /** Stops all background work. Later writes to `store` are ignored. */
  close(): void;
}

interface OpenAccountOptions {
  dependencies: Dependencies;
  queueKinds: readonly QueueKind[];
  store: KeyValueStore;
  token: string;
  user: Schemas['User'];
  onTokenInvalid: () => void;
  onEntryRefused: (error: ApiError) => void;
}

/** Work that is still in flight at sign-out must not touch a store that has been deleted. */
function guardStore(store: KeyValueStore, isOpen: () => boolean): KeyValueStore {
  return {
    getString: key => (isOpen() ? store.getString(key) : undefined),
    getAllKeys: () => (isOpen() ? store.getAllKeys() : []),
    set(key, value) {
      if (isOpen()) {
        store.set(key, value);
      }
    },
    remove(key) {
      if (isOpen()) {
        store.remove(key);
      }
    },
  };
}

function storeUserUpdates(queryClient: QueryClient, store: KeyValueStore): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    const isDataUpdate = event.type === 'updated' && event.action.type === 'success';
    if (isDataUpdate && event.query.queryKey[0] === CURRENT_USER_KEY[0]) {
      writeStoredUser(store, event.query.state.data);
    }
  });
}

/** Resolves once the persisted cache is restored, so the first render already has its data. */
export async function openAccount(options: OpenAccountOptions): Promise<Account> {
  const { dependencies, queueKinds, token, user, onTokenInvalid, onEntryRefused } = options;
  const { config, createPushChannel, httpAdapter } = dependencies;
  let isOpen = true;
  const store = guardStore(options.store, () => isOpen);

  const api = createApiClient({ apiUrl: config.apiUrl, httpAdapter, token, onTokenInvalid });
  const pushChannel = createPushChannel({ apiUrl: config.apiUrl, token, store, onTokenInvalid });
  const queryClient = createQueryClient();
  const stopCachePersistence = await startCachePersistence(queryClient, store, config.appVersion);
  const queue = new OfflineQueue({
    api,
    kinds: queueKinds,
    queryClient,
    store,
    onRefused: onEntryRefused,
  });

  const stopStoringUser = storeUserUpdates(queryClient, store);
  queryClient.setQueryDefaults(CURRENT_USER_KEY, { meta: { persist: false } });
  queryClient.setQueryData(CURRENT_USER_KEY, user);

  function close(): void {
    isOpen = false;
    stopStoringUser();
    stopCachePersistence();
    queue.close();
    pushChannel.close();
    queryClient.cancelQueries();
  }

  return {
    userId: user.id,
    initialUser: user,
    api,
    preferences: createPreferencesStore(store),
    pushChannel,
    queryClient,
    queue,
    store,
    close,
  };
}
