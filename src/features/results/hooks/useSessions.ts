import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { buildPaginationOptions, flattenPages } from '../../../services/query/pagination';
import { invalidateRoots } from '../../../services/query/queryRoots';
import {
  createSession,
  deleteSession,
  fetchMeasurementRules,
  fetchSession,
  fetchSessionPage,
  fetchTrends,
} from '../service/resultsService';
import type { ReadingKind } from '../utils/readings';

type Session = Schemas['MeasurementSession'];
type SessionPages = InfiniteData<Schemas['MeasurementSessionList']>;

const LIST_KEY = ['measurementSessions', 'list'];
const DETAIL_KEY = ['measurementSessions', 'detail'];

function invalidateSessions(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: LIST_KEY });
  // The open detail may be the deleted session, which must not be requested again.
  queryClient.invalidateQueries({ queryKey: DETAIL_KEY, refetchType: 'none' });
  invalidateRoots(queryClient, ['trends', 'home', 'score']);
}

export function useSessionList(): UseInfiniteQueryResult<Session[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    ...buildPaginationOptions(request => fetchSessionPage(api, request)),
    select: flattenPages,
  });
}

/** Shows the list's copy until the detail arrives, so that a listed session also opens offline. */
export function useSession(id: string): UseQueryResult<Session> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<Session>({
    queryKey: [...DETAIL_KEY, id],
    queryFn: ({ signal }) => fetchSession(api, id, signal),
    placeholderData: () =>
      flattenPages(queryClient.getQueryData<SessionPages>(LIST_KEY)).find(
        session => session.id === id,
      ),
  });
}

export function useTrends(
  kind: ReadingKind,
  months: Schemas['MonthCount'],
): UseQueryResult<Schemas['Trend'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['trends', kind, months],
    queryFn: ({ signal }) => fetchTrends(api, kind, months, signal),
  });
}

export function useMeasurementRules(): UseQueryResult<Schemas['MeasurementTypeRule'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['measurementSessions', 'rules'],
    queryFn: ({ signal }) => fetchMeasurementRules(api, signal),
  });
}

export function useCreateSession(): UseMutationResult<
  Session,
  ApiError,
  Schemas['NewMeasurementSession']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => createSession(api, body),
    onSuccess: () => invalidateSessions(queryClient),
  });
}

export function useDeleteSession(id: string): UseMutationResult<void, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteSession(api, id),
    onSuccess: () => {
      queryClient.setQueryData<SessionPages>(
        LIST_KEY,
        list =>
          list && {
            ...list,
            pages: list.pages.map(page => ({
              ...page,
              items: page.items.filter(session => session.id !== id),
            })),
          },
      );
      invalidateSessions(queryClient);
    },
  });
}
