import { wallStartOfDay, type Calendar, type Day } from '../calendar';
import type { SessionFacts } from '../records';
import { sessionDay } from '../sessions/days';
import type { Manuscript } from '../sessions/manuscript';

/** All that Today needs of one project's history. It stays true on later days, until a session changes. */
export interface RecentWork<S> extends Pick<Manuscript<S>, 'total' | 'gained'> {
  /** In order. */
  activeDays: Day[];
  /** From yesterday on. */
  sessions: S[];
}

/** `sessions` are in the order of their days. */
export function recentWorkOf<S extends SessionFacts>(
  { sessions, total, gained }: Manuscript<S>,
  calendar: Calendar,
): RecentWork<S> {
  const work: RecentWork<S> = { total, gained, activeDays: [], sessions: [] };
  let day = -Infinity;
  let dayEnd = -Infinity;
  for (const session of sessions) {
    if (session.wallStart >= dayEnd) {
      work.activeDays.push((day = sessionDay(session, calendar)));
      dayEnd = wallStartOfDay(day + 1, calendar.dayEndHour);
    }
    if (day >= calendar.today - 1) work.sessions.push(session);
  }
  return work;
}
