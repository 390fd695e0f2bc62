import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';

const PAGE_SIZE = 100;

/** What the member loses by deleting the account. */
export interface DeletionSummary {
  pointsBalance: number;
  pendingRedemptions: Schemas['Redemption'][];
}

async function fetchPendingRedemptions(api: ApiClient): Promise<Schemas['Redemption'][]> {
  const pending: Schemas['Redemption'][] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/redemptions', { query: { cursor, limit: PAGE_SIZE } });
    pending.push(...page.items.filter(redemption => redemption.status === 'requested'));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pending;
}

export async function fetchDeletionSummary(api: ApiClient): Promise<DeletionSummary> {
  const [{ pointsBalance }, pendingRedemptions] = await Promise.all([
    api.get('/me'),
    fetchPendingRedemptions(api),
  ]);
  return { pointsBalance, pendingRedemptions };
}
