import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as generateId } from 'uuid';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { flattenPages } from '../../../services/query/pagination';
import {
  buildRedemptionKey,
  invalidateRewards,
  REDEMPTIONS_KEY,
  storeRedemption,
} from '../service/rewardQueries';

type Redemption = Schemas['Redemption'];

/** Shows the list's copy until the detail arrives, so that a voucher also opens offline. */
export function useRedemption(id: string): UseQueryResult<Redemption> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<Redemption>({
    queryKey: buildRedemptionKey(id),
    queryFn: ({ signal }) => api.get('/redemptions/{id}', { path: { id }, signal }),
    placeholderData: () =>
      flattenPages(
        queryClient.getQueryData<InfiniteData<Schemas['RedemptionList']>>(REDEMPTIONS_KEY),
      ).find(redemption => redemption.id === id),
  });
}

export function useRedeemGift(): UseMutationResult<Redemption, ApiError, Schemas['Gift']> {
  const api = useApi();
  const queryClient = useQueryClient();
  // An id is reused until it succeeds, so that a retry after a lost response is charged once.
  const requestIdsByGiftId = useRef<Record<string, string>>({});

  return useMutation({
    mutationFn(gift: Schemas['Gift']) {
      const id = (requestIdsByGiftId.current[gift.id] ??= generateId());
      return api.post('/redemptions', { body: { id, giftId: gift.id, expectedCost: gift.cost } });
    },
    onSuccess(redemption) {
      delete requestIdsByGiftId.current[redemption.giftId];
      storeRedemption(queryClient, redemption);
    },
    onSettled: () => invalidateRewards(queryClient),
  });
}

export function useCancelRedemption(id: string): UseMutationResult<Redemption, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/redemptions/{id}/cancel', { path: { id } }),
    onSuccess: redemption => storeRedemption(queryClient, redemption),
    onSettled: () => invalidateRewards(queryClient),
  });
}
