import { format } from 'date-fns/format';

/** Returns `YYYY-MM-DD` in this machine's time zone, which the preview shares. */
export function formatDate(instant: Date | string): string {
  return format(new Date(instant), 'yyyy-MM-dd');
}
