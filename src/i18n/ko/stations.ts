import type { stations as en } from '../en/stations';
import type { Translation } from '../translation';

export const stations: Translation<typeof en> = {};
