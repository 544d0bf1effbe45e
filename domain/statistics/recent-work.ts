import { wallStartOfDay, type Calendar } from '../calendar';
import type { SessionFacts } from '../records';
import { sessionDay } from '../sessions/days';
import type { Manuscript } from '../sessions/manuscript';
import { measuresOf, type Measures } from './measure';
import type { ActiveDay } from './streaks';
import { USUAL_WEEKS } from './usual-week';

/** All that Today needs of one project's history. It stays true on later days, until a session changes. */
export interface RecentWork<S> extends Pick<Manuscript<S>, 'total' | 'gained'> {
  measures: Measures;
  /** In order. */
  activeDays: ActiveDay[];
  /** Of this week, and of those that say what is usual. */
  sessions: S[];
}

/** `sessions` are in the order of their days. */
export function recentWorkOf<S extends SessionFacts>(
  { sessions, total, gained }: Manuscript<S>,
  calendar: Calendar,
): RecentWork<S> {
  const work: RecentWork<S> = { total, gained, measures: measuresOf(sessions), activeDays: [], sessions: [] };
  const recentFrom = wallStartOfDay(calendar.today - 7 * (USUAL_WEEKS + 1), calendar.dayEndHour);
  let dayEnd = -Infinity;
  for (const session of sessions) {
    const { wallStart, startAt } = session;
    if (wallStart >= dayEnd) {
      const day = sessionDay(session, calendar);
      work.activeDays.push({ day, utcOffset: wallStart - startAt });
      dayEnd = wallStartOfDay(day + 1, calendar.dayEndHour);
    }
    if (wallStart >= recentFrom) work.sessions.push(session);
  }
  return work;
}
