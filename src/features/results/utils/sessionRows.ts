import { isSameMonth } from 'date-fns/isSameMonth';
import type { Schemas } from '../../../services/api/types';

type Session = Schemas['MeasurementSession'];

export interface SessionRow {
  /** A month row is the heading above `session`, the newest one of its month. */
  type: 'month' | 'session';
  session: Session;
}

/** Inserts a heading before each local month of `sessions`, which are sorted newest first. */
export function buildSessionRows(sessions: readonly Session[]): SessionRow[] {
  return sessions.flatMap((session, index): SessionRow[] => {
    const startsMonth =
      index === 0 || !isSameMonth(session.measuredAt, sessions[index - 1].measuredAt);
    const sessionRow: SessionRow = { type: 'session', session };
    return startsMonth ? [{ type: 'month', session }, sessionRow] : [sessionRow];
  });
}
