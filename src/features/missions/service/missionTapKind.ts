import type { Schemas } from '../../../services/api/types';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { defineQueueKind } from '../../../services/queue/queueKind';
import { restartBoardReads, storeMissionBoard } from './boardCache';

export interface MissionTap extends Readonly<Schemas['Tap']> {
  /** The custom mission of a check-in. A water tap has none: it counts for every water mission. */
  missionId?: string;
}

export const missionTapKind = defineQueueKind({
  name: 'missionTap',
  send: (api, { missionId, ...body }: MissionTap) =>
    missionId
      ? api.post('/missions/{id}/check-ins', { path: { id: missionId }, body })
      : api.post('/water-taps', { body }),
  onSent({ queryClient, response }) {
    storeMissionBoard(queryClient, response);
    restartBoardReads(queryClient);
  },
  onRefused({ queryClient }) {
    invalidateRoots(queryClient, ['missions', 'home']);
  },
});
