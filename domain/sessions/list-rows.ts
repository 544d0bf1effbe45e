import type { Day, DayRange, DayRules } from '../calendar';
import type { PhaseFilter } from '../phases';
import type { LoggedSession } from '../records';
import { itemsWithin } from '../statistics/totals';
import { sessionDay } from './days';

export interface SessionListRow {
  session: LoggedSession;
  /** The day whose heading stands above it, if it is that day's newest. */
  heads?: Day;
}

/** `sessions` are in the order of their days, here and below. */
export function narrowSessions(
  sessions: readonly LoggedSession[],
  filter: PhaseFilter,
  range: DayRange | undefined,
  rules: DayRules,
): readonly LoggedSession[] {
  const within = range ? itemsWithin(sessions, range, (session) => sessionDay(session, rules)) : sessions;
  return filter === 'all' ? within : within.filter(({ phase }) => phase === filter);
}

/** The newest `limit` sessions under their days, so the cost follows the rows and not the years behind them. */
export function sessionRows(
  sessions: readonly LoggedSession[],
  limit: number,
  rules: DayRules,
): SessionListRow[] {
  const newest = sessions.slice(-limit).reverse();
  const days = newest.map((session) => sessionDay(session, rules));
  return newest.map((session, at) => ({ session, heads: days[at] === days[at - 1] ? undefined : days[at] }));
}
