import type { Day, DayRange, DayRules } from '../calendar';
import type { PhaseFilter } from '../phases';
import type { LoggedSession } from '../records';
import { itemsWithin } from '../statistics/totals';
import { sessionDay } from './days';

/** A day's heading, or one of its sessions. */
export type SessionListRow = Day | LoggedSession;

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
  const rows: SessionListRow[] = [];
  let heading: Day | undefined;
  for (const session of sessions.slice(-limit).reverse()) {
    const day = sessionDay(session, rules);
    if (day !== heading) rows.push((heading = day));
    rows.push(session);
  }
  return rows;
}
