import type { Day, DayRange, DayRules } from '../calendar';
import type { PhaseFilter } from '../phases';
import type { LoggedSession } from '../records';
import { sessionDay } from './days';

/** A day's heading, or one of its sessions. */
export type SessionListRow = Day | LoggedSession;

/**
 * The newest `limit` sessions under their days. `sessions` is in order of start, so the cost follows the
 * rows asked for and not the years behind them.
 */
export function sessionRows(
  sessions: readonly LoggedSession[],
  filter: PhaseFilter,
  range: DayRange | undefined,
  limit: number,
  rules: DayRules,
): SessionListRow[] {
  const rows: SessionListRow[] = [];
  let heading: Day | undefined;
  for (let index = sessions.length - 1, count = 0; index >= 0 && count < limit; index--) {
    const session = sessions[index]!;
    if (filter !== 'all' && session.phase !== filter) continue;
    const day = sessionDay(session, rules);
    if (range && day > range.last) continue;
    if (range && day < range.first) break;
    if (day !== heading) rows.push((heading = day));
    rows.push(session);
    count++;
  }
  return rows;
}
