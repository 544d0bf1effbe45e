import { wallStartOfDay, type Calendar } from '../calendar';
import type { SessionFacts } from '../records';
import { bisect } from '../sessions/bisect';
import type { Manuscript } from '../sessions/manuscript';
import type { Run } from './day-log';
import type { Measures } from './measure';
import { tallyOf } from './tally';
import { daysWithin, type DayTotals } from './totals';
import { USUAL_WEEKS } from './usual-week';

/** All that Today needs of one project's history. It stays true on later days, until a session changes. */
export interface RecentWork<S> extends Pick<Manuscript<S>, 'total' | 'gained'> {
  measures: Measures;
  runs: readonly Run[];
  /** Of this week, and of those that say what is usual. */
  days: DayTotals[];
  /** Of the past seven days, or else the latest one. */
  sessions: S[];
}

/** `sessions` are in the order of their days. It reads the tally that Overview does, so a save costs both one update. */
export function recentWorkOf<S extends SessionFacts>(
  { sessions, total, gained }: Manuscript<S>,
  calendar: Calendar,
): RecentWork<S> {
  const { days, runs, measures } = tallyOf(sessions, calendar);
  const recentFrom = wallStartOfDay(calendar.today - 6, calendar.dayEndHour);
  const firstRecent = bisect(sessions, ({ wallStart }) => wallStart >= recentFrom);
  return {
    total,
    gained,
    measures,
    runs,
    days: daysWithin(days, { first: calendar.today - 7 * (USUAL_WEEKS + 1), last: Infinity }),
    sessions: sessions.slice(Math.min(firstRecent, sessions.length - 1)),
  };
}
