import type { QueryClient } from '@tanstack/react-query';

/** The first element of every query key. Features invalidate each other's data by these alone. */
export type QueryRoot =
  | 'activity'
  | 'devices'
  | 'gifts'
  | 'home'
  | 'me'
  | 'measurementSessions'
  | 'memberCode'
  | 'missions'
  | 'operator'
  | 'passkeys'
  | 'pointEntries'
  | 'redemptions'
  | 'report'
  | 'score'
  | 'stations'
  | 'trends';

/** Marks every query under `roots` as stale, and resolves when the active ones are refetched. */
export function invalidateRoots(
  queryClient: QueryClient,
  roots: readonly QueryRoot[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => roots.some(root => root === queryKey[0]),
  });
}
