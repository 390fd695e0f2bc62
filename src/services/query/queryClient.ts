import { QueryClient, type QueryState } from '@tanstack/react-query';
import type { ApiError } from '../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** False keeps the query out of the persisted cache. */
      persist?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;
const RECOVERY_INTERVAL_MS = 15_000;

/** A timeout has already taken 15 seconds, so the member decides whether to try again. */
function shouldRetryQuery(failureCount: number, error: ApiError): boolean {
  return failureCount < 1 && error.isRetryable && error.code !== 'timeout' && error.status !== 429;
}

/** No connectivity event announces the end of a server outage, so cached screens poll for it. */
export function getRecoveryIntervalMs({
  data,
  error,
}: QueryState<unknown, ApiError>): number | false {
  return data !== undefined && error?.isRetryable ? RECOVERY_INTERVAL_MS : false;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove a query from the persisted cache.
        gcTime: Infinity,
        retry: shouldRetryQuery,
        refetchInterval: ({ state }) => getRecoveryIntervalMs(state),
      },
      // A paused mutation would run unannounced on reconnection. Deferred writes use OfflineQueue.
      mutations: { networkMode: 'always' },
    },
  });
}
