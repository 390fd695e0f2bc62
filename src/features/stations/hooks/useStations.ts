import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../constants/time';
import { useApi } from '../../../services/api/useApi';
import { fetchStations, type Station } from '../service/stationService';

const STALE_TIME_MS = 10 * MINUTE_MS;

/** The whole list is cached and searched on the phone, so search also works offline. */
export function useStations(): UseQueryResult<Station[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['stations'],
    queryFn: ({ signal }) => fetchStations(api, signal),
    staleTime: STALE_TIME_MS,
  });
}
