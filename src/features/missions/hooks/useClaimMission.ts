import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '../../../components';
import { updateCurrentUser } from '../../../services/account/useCurrentUser';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { BOARD_KEY } from '../service/boardCache';
import { celebrateClaim } from '../store/celebrationStore';
import type { Mission, MissionBoard } from '../utils/periods';

function markClaimed(board: MissionBoard, { id, periodStart }: Mission): MissionBoard {
  const items = board.items.map(item =>
    item.id === id && item.periodStart === periodStart
      ? { ...item, status: 'claimed' as const }
      : item,
  );
  return { ...board, items };
}

export function useClaimMission(
  mission: Mission,
): UseMutationResult<Schemas['PointsBalance'], ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      api.post('/missions/{id}/claims', {
        path: { id: mission.id },
        body: { periodStart: mission.periodStart },
      }),
    onSuccess({ pointsBalance }) {
      queryClient.setQueryData<MissionBoard>(
        BOARD_KEY,
        board => board && markClaimed(board, mission),
      );
      updateCurrentUser(queryClient, { pointsBalance });
      celebrateClaim(mission.points);
    },
    onError: error => showErrorToast(error),
    // A claim whose response was lost may still have been paid.
    onSettled() {
      invalidateRoots(queryClient, ['me', 'home', 'missions', 'pointEntries']);
    },
  });
}
