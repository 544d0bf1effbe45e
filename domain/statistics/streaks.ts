import { weekOf, type Day, type WeekStart } from '../calendar';
import { bisect } from '../sessions/bisect';
import type { DayTotals } from './totals';

const STRIDE = 8;

/**
 * How many spans of `length` days in a row have an active day, back from the one that begins on `first`, which may
 * itself still be empty. A held day has work that is not saved yet: it keeps a run alive, and counts once it is saved.
 */
function runOf<T>(
  active: readonly T[],
  dayOf: (item: T) => Day,
  first: Day,
  length: number,
  heldDays: readonly Day[],
): number {
  const dayAt = (index: number) => dayOf(active[index]!);
  const spansBack = (day: Day) => Math.ceil((first - day) / length);
  const held = heldDays.map(spansBack);
  let run = 0;
  let reached = 0;
  for (let index = bisect(active, (item) => dayOf(item) >= first + length) - 1; index >= 0; index--) {
    const back = spansBack(dayAt(index));
    while (back - reached > 1 && held.includes(reached + 1)) reached++;
    if (back - reached > 1) break;
    if (run === 0 || back > reached) run++;
    // Active days that are packed this closely leave no room for an empty span, so a long run is passed quickly.
    while (index >= STRIDE && dayAt(index) - dayAt(index - STRIDE) < STRIDE + length) index -= STRIDE;
    reached = spansBack(dayAt(index));
    run += reached - back;
  }
  return run;
}

/** `active` has one item for each active day, in order. */
export function dayStreakOf<T>(
  active: readonly T[],
  dayOf: (item: T) => Day,
  today: Day,
  heldDays: readonly Day[],
): number {
  return runOf(active, dayOf, today, 1, heldDays);
}

export function weekStreakOf(
  days: readonly DayTotals[],
  today: Day,
  weekStart: WeekStart,
  heldDays: readonly Day[],
): number {
  return runOf(days, ({ day }) => day, weekOf(today, weekStart).first, 7, heldDays);
}
