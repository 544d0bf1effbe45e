import { wallStartOfDay, type Day, type DayRange } from '../calendar';
import type { Phase } from '../phases';
import { bisect } from '../sessions/bisect';
import { paceOfSums, paceSumsOf, paceSumsWithout, type Measure, type PaceSums } from './measure';
import type { Tally } from './tally';
import { addSession, noTotals } from './totals';

/** Days lack the sums that a pace needs, so this reads the sessions: each once, however the ranges overlap. */
export function pacesOver(
  { sessions, dayEndHour }: Tally,
  phase: Phase,
  measure: Measure,
  ranges: readonly DayRange[],
): (number | null)[] {
  const edges = Int32Array.from(new Set(ranges.flatMap(({ first, last }) => [first, last + 1]))).sort();
  const totals = noTotals();
  const before = new Map<Day, PaceSums>();
  let index: number | undefined;
  for (const edge of edges) {
    const start = wallStartOfDay(edge, dayEndHour);
    const end = bisect(sessions, (session) => session.wallStart >= start);
    for (index ??= end; index < end; index++)
      if (sessions[index]!.phase === phase) addSession(totals, sessions[index]!);
    before.set(edge, paceSumsOf(measure, totals));
  }
  return ranges.map(({ first, last }) =>
    paceOfSums(paceSumsWithout(before.get(last + 1)!, before.get(first)!)),
  );
}
