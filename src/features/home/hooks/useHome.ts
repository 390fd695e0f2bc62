import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { getRecoveryIntervalMs } from '../../../services/query/queryClient';
import { computeRolloverDelayMs, storeMissionBoard } from '../../missions';
import { fetchHome, fetchScore } from '../service/homeService';
import type { HomeSummary } from '../utils/homeSummary';

const HOME_KEY = ['home'];

function selectSummary({ missions: _missions, ...summary }: Schemas['Home']): HomeSummary {
  return summary;
}

/** Refetches by itself when the member's day ends. */
export function useHome(): UseQueryResult<HomeSummary> {
  const api = useApi();
  return useQuery({
    queryKey: HOME_KEY,
    async queryFn({ client, signal }) {
      const home = await fetchHome(api, signal);
      storeMissionBoard(client, home.missions);
      return home;
    },
    select: selectSummary,
    refetchInterval: ({ state }) =>
      getRecoveryIntervalMs(state) || (state.data && computeRolloverDelayMs(state.data.missions)),
  });
}

/** Shows Home's copy of the score until the response arrives, and while offline. */
export function useScore(): UseQueryResult<Schemas['Score']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<Schemas['Score']>({
    queryKey: ['score'],
    queryFn: ({ signal }) => fetchScore(api, signal),
    placeholderData: () => queryClient.getQueryData<Schemas['Home']>(HOME_KEY)?.score,
  });
}
