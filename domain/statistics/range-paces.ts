import { wallStartOfDay, type Day, type DayRange } from '../calendar';
import { byPhase, type Phase } from '../phases';
import { bisect } from '../sessions/bisect';
import { paceOfSums, paceSumsOf, paceSumsWithout, type Measures, type PaceSums } from './measure';
import type { Tally } from './tally';
import { addSession, noTotals } from './totals';

/**
 * Each phase's pace in each range. Days lack the sums that a pace needs, so this reads the sessions: each once,
 * however the ranges overlap.
 */
export function pacesOver(
  { sessions, dayEndHour }: Tally,
  measures: Measures,
  ranges: readonly DayRange[],
): Record<Phase, number | null>[] {
  const edges = Int32Array.from(new Set(ranges.flatMap(({ first, last }) => [first, last + 1]))).sort();
  const totals = byPhase(noTotals);
  const before = new Map<Day, Record<Phase, PaceSums>>();
  let index: number | undefined;
  for (const edge of edges) {
    const start = wallStartOfDay(edge, dayEndHour);
    const end = bisect(sessions, (session) => session.wallStart >= start);
    for (index ??= end; index < end; index++) addSession(totals[sessions[index]!.phase], sessions[index]!);
    before.set(
      edge,
      byPhase((phase) => paceSumsOf(measures[phase], totals[phase])),
    );
  }
  return ranges.map(({ first, last }) => {
    const [from, to] = [before.get(first)!, before.get(last + 1)!];
    return byPhase((phase) => paceOfSums(paceSumsWithout(to[phase], from[phase])));
  });
}
