import type { Day, DayRules } from '../calendar';
import type { PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { sessionDay } from '../sessions/days';
import { itemsWithin, secondsOf, totalsOfSessions } from './totals';

export interface DaySummary {
  words: number;
  seconds: number;
  sessions: number;
}

/** `sessions` are in the order of their days. */
export function sessionsOn<S extends SessionFacts>(sessions: readonly S[], day: Day, rules: DayRules): S[] {
  return itemsWithin(sessions, { first: day, last: day }, (session) => sessionDay(session, rules));
}

/** Looks up single days, reading only their own sessions; one without a session gives `undefined`. */
export function totalsByDay(
  sessions: readonly SessionFacts[],
  filter: PhaseFilter,
  rules: DayRules,
): Pick<ReadonlyMap<Day, DaySummary>, 'get'> {
  return {
    get(day) {
      const found = sessionsOn(sessions, day, rules).filter(
        ({ phase }) => filter === 'all' || phase === filter,
      );
      const totals = totalsOfSessions(found);
      return found.length > 0
        ? { words: totals.words, seconds: secondsOf(totals), sessions: found.length }
        : undefined;
    },
  };
}
