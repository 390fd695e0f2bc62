import { useQuery, type QueryClient } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import { CURRENT_USER_KEY } from './account';
import { useAccount } from './AccountContext';

type User = Schemas['User'];

/** Renders again only when the result of `select` changes. */
export function useCurrentUserSelector<Selected>(select: (user: User) => Selected): Selected {
  const { api, initialUser } = useAccount();
  const { data } = useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    initialData: initialUser,
    select,
  });
  return data as Selected;
}

export function useCurrentUser(): User {
  return useCurrentUserSelector(user => user);
}

/** Applies fields that a response has confirmed. */
export function updateCurrentUser(queryClient: QueryClient, fields: Partial<User>): void {
  // A read that started before the write would bring the old values back.
  queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY });
  queryClient.setQueryData<User>(CURRENT_USER_KEY, user => user && { ...user, ...fields });
}
