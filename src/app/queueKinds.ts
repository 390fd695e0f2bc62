import { sampleBatchKind, scaleReadingKind } from '../features/devices';
import { missionTapKind } from '../features/missions';
import type { QueueKind } from '../services/queue/queueKind';

/** Every kind of entry that the offline queue can send. */
export const queueKinds: readonly QueueKind[] = [missionTapKind, sampleBatchKind, scaleReadingKind];
