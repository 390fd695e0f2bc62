import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { updateCurrentUser } from '../../../services/account/useCurrentUser';
import { useSetPreferences } from '../../../services/account/usePreferences';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { invalidateRoots, type QueryRoot } from '../../../services/query/queryRoots';
import { saveProfileChanges } from '../service/profileService';

type ProfileMutation<Variables> = UseMutationResult<Schemas['User'], ApiError, Variables>;

/** Age, sex, height and time zone decide bands, scores and the bounds of a day. */
const DEPENDENT_ROOTS: QueryRoot[] = [
  'activity',
  'home',
  'measurementSessions',
  'missions',
  'report',
  'score',
  'trends',
];

export function useCreateProfile(): ProfileMutation<Schemas['Profile']> {
  const api = useApi();
  const queryClient = useQueryClient();
  const setPreferences = useSetPreferences();
  return useMutation({
    mutationFn: body => api.put('/me/profile', { body }),
    onSuccess(user) {
      setPreferences({ isPasskeyOfferPending: true });
      updateCurrentUser(queryClient, user);
    },
  });
}

export function useSaveProfileChanges(): ProfileMutation<Partial<Schemas['Profile']>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in sequence, so that none overwrites another's change.
    scope: { id: 'profile' },
    mutationFn: changes => saveProfileChanges(api, changes),
    onSuccess(user) {
      updateCurrentUser(queryClient, user);
      invalidateRoots(queryClient, DEPENDENT_ROOTS);
    },
  });
}
