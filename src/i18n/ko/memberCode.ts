import type { memberCode as en } from '../en/memberCode';
import type { Translation } from '../translation';

export const memberCode: Translation<typeof en> = {};
