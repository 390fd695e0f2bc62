import type { Schemas } from '../../../services/api/types';

/** Home without its missions, so that mission progress does not render the other cards again. */
export type HomeSummary = Omit<Schemas['Home'], 'missions'>;

export function hasActivityData({ stepCount, heartRate, lastSleep }: HomeSummary): boolean {
  return stepCount !== null || heartRate !== undefined || lastSleep !== undefined;
}

export function isHomeEmpty(home: HomeSummary): boolean {
  return !hasActivityData(home) && !home.latestSession && home.score.components.length === 0;
}
