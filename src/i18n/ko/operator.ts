import type { operator as en } from '../en/operator';
import type { Translation } from '../translation';

export const operator: Translation<typeof en> = {};
