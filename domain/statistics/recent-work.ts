import { wallStartOfDay, type Calendar } from '../calendar';
import type { SessionFacts } from '../records';
import { bisect } from '../sessions/bisect';
import type { Manuscript } from '../sessions/manuscript';
import type { Measures } from './measure';
import type { ActiveDay } from './streaks';
import { tallyOf } from './tally';
import { USUAL_WEEKS } from './usual-week';

/** All that Today needs of one project's history. It stays true on later days, until a session changes. */
export interface RecentWork<S> extends Pick<Manuscript<S>, 'total' | 'gained'> {
  measures: Measures;
  /** In order. */
  activeDays: ActiveDay[];
  /** Of this week, and of those that say what is usual. */
  sessions: S[];
}

/** `sessions` are in the order of their days. It reads the tally that Overview does, so a save costs both one update. */
export function recentWorkOf<S extends SessionFacts>(
  { sessions, total, gained }: Manuscript<S>,
  calendar: Calendar,
): RecentWork<S> {
  const { days, measures } = tallyOf(sessions, calendar);
  const recentFrom = wallStartOfDay(calendar.today - 7 * (USUAL_WEEKS + 1), calendar.dayEndHour);
  return {
    total,
    gained,
    measures,
    activeDays: days.map(({ day, utcOffset }) => ({ day, utcOffset })),
    sessions: sessions.slice(bisect(sessions, ({ wallStart }) => wallStart >= recentFrom)),
  };
}
