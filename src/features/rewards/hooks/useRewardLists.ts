import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { GIFTS_KEY, POINT_ENTRIES_KEY, REDEMPTIONS_KEY } from '../service/rewardQueries';

type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

interface PageRequest {
  query: { cursor?: string };
  signal: AbortSignal;
}

function usePages<Page extends { nextCursor: string | null }>(
  queryKey: string[],
  fetchPage: (request: PageRequest) => Promise<Page>,
): PagedQuery<Page> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage({ query: { cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useGifts(): PagedQuery<Schemas['GiftList']> {
  const api = useApi();
  return usePages(GIFTS_KEY, request => api.get('/gifts', request));
}

export function useRedemptions(): PagedQuery<Schemas['RedemptionList']> {
  const api = useApi();
  return usePages(REDEMPTIONS_KEY, request => api.get('/redemptions', request));
}

export function usePointEntries(): PagedQuery<Schemas['PointEntryList']> {
  const api = useApi();
  return usePages(POINT_ENTRIES_KEY, request => api.get('/point-entries', request));
}
