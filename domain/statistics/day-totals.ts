import type { Calendar, Day } from '../calendar';
import type { PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { activeDaysOf, tallyOf } from './tally';
import { daysWithin, secondsOf } from './totals';

export interface DaySummary {
  words: number;
  seconds: number;
  sessions: number;
}

/** Looks up single days; one without a session gives `undefined`. */
export function totalsByDay(
  sessions: readonly SessionFacts[],
  filter: PhaseFilter,
  calendar: Calendar,
): Pick<ReadonlyMap<Day, DaySummary>, 'get'> {
  const days = activeDaysOf(tallyOf(sessions, calendar), filter);
  return {
    get(day) {
      const [found] = daysWithin(days, { first: day, last: day });
      return found && { words: found.words, seconds: secondsOf(found), sessions: found.sessions };
    },
  };
}
