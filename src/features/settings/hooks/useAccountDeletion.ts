import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../../../services/account/AccountContext';
import type { ApiError } from '../../../services/api/ApiError';
import { useAuthStore } from '../../../store/authStore';
import { fetchDeletionSummary, type DeletionSummary } from '../service/deletionService';

/** Fetches each time it is enabled, and fails while offline, because it must never be outdated. */
export function useDeletionSummary(isEnabled: boolean): UseQueryResult<DeletionSummary> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['redemptions', 'deletionSummary'],
    queryFn: () => fetchDeletionSummary(api),
    enabled: isEnabled,
    staleTime: 0,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    meta: { persist: false },
  });
}

export function useDeleteAccount(): UseMutationResult<void, ApiError, void> {
  const account = useAccount();
  const eraseAccount = useAuthStore(state => state.eraseAccount);
  return useMutation({
    async mutationFn() {
      await account.api.delete('/me');
      await eraseAccount(account, 'accountDeleted');
    },
  });
}
