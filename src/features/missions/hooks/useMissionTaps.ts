import { v4 as generateId } from 'uuid';
import { showErrorToast } from '../../../components';
import { useOfflineQueue, usePendingEntries } from '../../../services/queue/useOfflineQueue';
import { missionTapKind, type MissionTap } from '../service/missionTapKind';
import { isInPeriod, type Mission } from '../utils/periods';
import { useBoardSelector, useMissionBoard } from './useMissionBoard';

/** Counts the queued taps that match and that the cached board does not contain yet. */
function useUncountedTapCount(matchesTap: (tap: MissionTap) => boolean): number {
  const taps = usePendingEntries(missionTapKind, matchesTap);
  const tapCount = useBoardSelector(
    ({ countedTapIds }) => taps.filter(tap => !countedTapIds.includes(tap.id)).length,
  );
  return tapCount ?? 0;
}

/** Returns the progress of `mission`, its queued taps included. */
export function useMissionProgress({ id, kind, period, periodEndsAt, progress }: Mission): number {
  const tapCount = useUncountedTapCount(
    ({ missionId, tappedAt }) =>
      (missionId ? missionId === id : kind === 'water') &&
      isInPeriod(tappedAt, period, periodEndsAt),
  );
  return progress + tapCount;
}

export function useRecordTap(): (missionId?: string) => void {
  const queue = useOfflineQueue();
  return missionId =>
    queue.enqueue(missionTapKind, {
      id: generateId(),
      tappedAt: new Date().toISOString(),
      missionId,
    });
}

/** Returns a function that queues one glass, or explains the daily limit without a request. */
export function useAddGlass(): () => void {
  const recordTap = useRecordTap();
  const board = useMissionBoard({ enabled: false }).data;
  const queuedCount = useUncountedTapCount(
    ({ missionId, tappedAt }) =>
      !missionId && board !== undefined && isInPeriod(tappedAt, 'daily', board.dayEndsAt),
  );

  return () => {
    if (board && board.waterTapCount + queuedCount >= board.waterTapLimit) {
      showErrorToast({ code: 'water_limit_reached' });
    } else {
      recordTap();
    }
  };
}
