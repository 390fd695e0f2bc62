import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { buildPaginationOptions } from '../../../services/query/pagination';
import {
  GIFTS_KEY,
  POINT_ENTRIES_KEY,
  REDEMPTIONS_KEY,
  updateCachedRedemptions,
} from '../service/rewardQueries';

type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

export function useGifts(): PagedQuery<Schemas['GiftList']> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: GIFTS_KEY,
    ...buildPaginationOptions(request => api.get('/gifts', request)),
  });
}

export function useRedemptions(): PagedQuery<Schemas['RedemptionList']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: REDEMPTIONS_KEY,
    ...buildPaginationOptions(async request => {
      const page = await api.get('/redemptions', request);
      updateCachedRedemptions(queryClient, page.items);
      return page;
    }),
  });
}

export function usePointEntries(): PagedQuery<Schemas['PointEntryList']> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: POINT_ENTRIES_KEY,
    ...buildPaginationOptions(request => api.get('/point-entries', request)),
  });
}
