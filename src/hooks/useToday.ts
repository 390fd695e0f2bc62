import { useCurrentUserSelector } from '../services/account/useCurrentUser';
import { getLocalDate } from '../utils/localDate';
import { useNow } from './useNow';

const CLOCK_INTERVAL_MS = 60_000;

/** Returns today's date as `YYYY-MM-DD` in the member's time zone, as the server counts days. */
export function useToday(): string {
  const timeZone = useCurrentUserSelector(user => user.timeZone);
  return getLocalDate(useNow(CLOCK_INTERVAL_MS), timeZone);
}
