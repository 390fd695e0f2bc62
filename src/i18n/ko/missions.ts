import type { missions as en } from '../en/missions';
import type { Translation } from '../translation';

export const missions: Translation<typeof en> = {};
