import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { useDependencies } from '../../../platform/dependencies';
import { ignoreNotFound, type ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { registerPasskey } from '../service/passkeyService';

export function usePasskeys(): UseQueryResult<Schemas['PasskeyList']> {
  const api = useApi();
  return useQuery({
    queryKey: ['passkeys'],
    queryFn: ({ signal }) => api.get('/me/passkeys', { signal }),
  });
}

/** The mutation's result is null when the member cancels the system prompt. */
export function useAddPasskey(): UseMutationResult<Schemas['Passkey'] | null, Error, void> {
  const { t } = useTranslation('auth');
  const api = useApi();
  const { passkeys } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation<Schemas['Passkey'] | null, Error>({
    mutationFn: () => registerPasskey(api, passkeys),
    async onSuccess(passkey) {
      if (passkey) {
        await invalidateRoots(queryClient, ['passkeys']);
        showToast({ message: t('passkeys.added'), tone: 'success' });
      }
    },
  });
}

/** The mutation's variable is the passkey's id. */
export function useRemovePasskey(): UseMutationResult<void, ApiError, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => ignoreNotFound(api.delete('/me/passkeys/{id}', { path: { id } })),
    onSuccess: () => invalidateRoots(queryClient, ['passkeys']),
  });
}
