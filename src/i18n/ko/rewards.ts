import type { rewards as en } from '../en/rewards';
import type { Translation } from '../translation';

export const rewards: Translation<typeof en> = {};
