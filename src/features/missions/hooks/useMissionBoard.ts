import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QuerySnapshot } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import type { ApiError } from '../../../services/api/ApiError';
import { useApi } from '../../../services/api/useApi';
import { getRecoveryIntervalMs } from '../../../services/query/queryClient';
import { BOARD_KEY } from '../service/boardCache';
import { computeRolloverDelayMs, rollOverBoard, type MissionBoard } from '../utils/periods';

const CLOCK_INTERVAL_MS = 15_000;

type BoardOptions<Data> = Pick<
  UseQueryOptions<MissionBoard, ApiError, Data>,
  'enabled' | 'refetchInterval' | 'select'
>;

function useBoardQuery<Data = MissionBoard>(options: BoardOptions<Data>): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey: BOARD_KEY,
    queryFn: ({ signal }) => api.get('/missions', { signal }),
    ...options,
  });
}

/** Returns the board for the current local day. With `enabled: false` it only reads the cache. */
export function useMissionBoard({ enabled = true } = {}): QuerySnapshot<MissionBoard> {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useBoardQuery({
    enabled,
    refetchInterval: ({ state }) =>
      getRecoveryIntervalMs(state) || (state.data && computeRolloverDelayMs(state.data)),
  });
  const now = useNow(CLOCK_INTERVAL_MS);

  const board = useMemo(() => {
    // A day that had already ended on arrival means that the phone's clock is ahead.
    const isClockAhead = data && dataUpdatedAt >= Date.parse(data.dayEndsAt);
    return data && !isClockAhead ? rollOverBoard(data, now) : data;
  }, [data, dataUpdatedAt, now]);

  return { data: board, error, isFetching, refetch };
}

/** Reads the cached board, and renders again only when the result of `select` changes. */
export function useBoardSelector<Data>(select: (board: MissionBoard) => Data): Data | undefined {
  return useBoardQuery({ enabled: false, select }).data;
}

export function useHasUnclaimedPoints(enabled: boolean): boolean {
  const { data } = useBoardQuery({
    enabled,
    select: ({ items }) => items.some(item => item.status === 'completed'),
  });
  return enabled && data === true;
}
