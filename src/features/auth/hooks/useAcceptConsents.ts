import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { updateCurrentUser } from '../../../services/account/useCurrentUser';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';

export function useAcceptConsents(): UseMutationResult<
  Schemas['User'],
  ApiError,
  Schemas['Consents']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.post('/me/consents', { body }),
    onSuccess: user => updateCurrentUser(queryClient, user),
  });
}
