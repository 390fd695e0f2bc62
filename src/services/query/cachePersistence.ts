import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '../../constants/time';
import type { KeyValueStore } from '../../platform/storage';

type DehydratedQuery = DehydratedState['queries'][number];

const CACHE_KEY = 'queryCache';
const WRITE_DELAY_MS = 500;
const MAX_AGE_MS = 90 * DAY_MS;
/** Bounds the JSON that a launch parses before its first screen. */
const MAX_CHARACTER_COUNT = 2_000_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Reduces a query to its last good data: the first page, without the error of a later refetch. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
function selectQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const newestFirst = queries
    .map(compactQuery)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  const selected: DehydratedQuery[] = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (characterCount + length <= MAX_CHARACTER_COUNT) {
      characterCount += length;
      selected.push(query);
    }
  }
  return selected;
}

export function removePersistedCache(store: KeyValueStore): void {
  store.remove(CACHE_KEY);
}

/**
 * Restores the cache from `store`, then writes changes back. A cache of another `appVersion` is
 * discarded. Resolves to the function that stops writing.
 */
export async function startCachePersistence(
  queryClient: QueryClient,
  store: KeyValueStore,
  appVersion: string,
): Promise<() => void> {
  let latestClient: PersistedClient;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeCache(): void {
    writeTimer = undefined;
    const queries = selectQueries(latestClient.clientState.queries);
    const clientState = { queries, mutations: [] };
    store.set(CACHE_KEY, JSON.stringify({ ...latestClient, clientState }));
  }

  const persister: Persister = {
    persistClient(client) {
      latestClient = client;
      writeTimer ??= setTimeout(writeCache, WRITE_DELAY_MS);
    },
    restoreClient() {
      const serialized = store.getString(CACHE_KEY);
      return serialized ? (JSON.parse(serialized) as PersistedClient) : undefined;
    },
    removeClient: () => removePersistedCache(store),
  };

  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: appVersion,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
  // The library discards an unreadable cache before it rejects, so the launch can continue.
  await restoration.catch(() => undefined);
  // Restored data may be only seconds old, yet miss a change that was made just before the exit.
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return () => {
    unsubscribe();
    clearTimeout(writeTimer);
  };
}
