import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import type { DateRange } from '../utils/periods';

export function useActivity({ from, to }: DateRange): UseQueryResult<Schemas['Activity']> {
  const api = useApi();
  return useQuery({
    queryKey: ['activity', from, to],
    queryFn: ({ signal }) => api.get('/activity', { query: { from, to }, signal }),
  });
}
