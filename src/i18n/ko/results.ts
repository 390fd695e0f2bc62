import type { results as en } from '../en/results';
import type { Translation } from '../translation';

export const results: Translation<typeof en> = {};
