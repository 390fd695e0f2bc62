import type { QueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../../services/api/types';
import { invalidateRoots } from '../../../services/query/queryRoots';

export const GIFTS_KEY = ['gifts'];
export const POINT_ENTRIES_KEY = ['pointEntries'];
export const REDEMPTIONS_KEY = ['redemptions', 'list'];

export function buildRedemptionKey(id: string): string[] {
  return ['redemptions', 'detail', id];
}

export function storeRedemption(queryClient: QueryClient, redemption: Schemas['Redemption']): void {
  queryClient.setQueryData(buildRedemptionKey(redemption.id), redemption);
}

/** Offline, a detail that was cached before fulfilment would hide the voucher that the list has. */
export function updateCachedRedemptions(
  queryClient: QueryClient,
  redemptions: Schemas['Redemption'][],
): void {
  redemptions
    .filter(({ id }) => queryClient.getQueryData(buildRedemptionKey(id)))
    .forEach(redemption => storeRedemption(queryClient, redemption));
}

/** Also called after a failure: a refusal means stale data, and a lost response may have applied. */
export function invalidateRewards(queryClient: QueryClient): void {
  invalidateRoots(queryClient, ['me', 'home', 'gifts', 'redemptions', 'pointEntries']);
}
