import type { Day, DayRules } from '../calendar';
import type { SessionFacts } from '../records';
import { sessionDay } from '../sessions/days';
import { itemsWithin } from './totals';

/** `sessions` are in the order of their days. */
export function sessionsOn<S extends SessionFacts>(sessions: readonly S[], day: Day, rules: DayRules): S[] {
  return itemsWithin(sessions, { first: day, last: day }, (session) => sessionDay(session, rules));
}
