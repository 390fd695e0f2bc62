import { notifyManager, useQueryClient, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

function hasLatestRefreshFailed(cache: QueryCache): boolean {
  const queries = cache.findAll({ type: 'active' });
  const latestSuccessAt = Math.max(...queries.map(({ state }) => state.dataUpdatedAt));
  return queries.some(
    ({ state }) =>
      state.data !== undefined &&
      state.error?.isRetryable &&
      state.errorUpdatedAt >= latestSuccessAt,
  );
}

/** True while screens show cached data because the server is down or too slow. */
export function useIsServerUnreachable(): boolean {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => hasLatestRefreshFailed(cache));
}
