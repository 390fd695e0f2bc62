import type { QueryClient } from '@tanstack/react-query';
import type { MissionBoard } from '../utils/periods';

/** The one cached board. `GET /missions`, `GET /home` and the response to a tap all write it. */
export const BOARD_KEY = ['missions', 'board'];

export function storeMissionBoard(queryClient: QueryClient, board: MissionBoard): void {
  queryClient.setQueryData(BOARD_KEY, board);
}

/** A read that started before a write would bring the old progress back, so it starts again. */
export function restartBoardReads(queryClient: QueryClient): void {
  queryClient.refetchQueries({ queryKey: BOARD_KEY, fetchStatus: 'fetching' });
  queryClient.refetchQueries({ queryKey: ['home'], fetchStatus: 'fetching' });
}
