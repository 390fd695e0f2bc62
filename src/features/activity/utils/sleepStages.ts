import type { Theme } from '../../../constants/theme';
import type { Schemas } from '../../../services/api/types';

/** From the top of a chart to its bottom. */
export const SLEEP_STAGES: Schemas['SleepStage'][] = ['awake', 'rem', 'light', 'deep'];

export function getStageColors({ graphics }: Theme): Record<Schemas['SleepStage'], string> {
  return {
    awake: graphics.sleepAwake,
    rem: graphics.sleepRem,
    light: graphics.sleepLight,
    deep: graphics.sleepDeep,
  };
}
