import { weekOf, type Day, type WeekStart } from '../calendar';
import { countBefore, type DayTotals } from './totals';

/**
 * How many steps (days or weeks) in a row have an item, up to `current`, which may itself still be empty.
 * A held step has work that is not saved yet: it keeps the run alive, and counts once it is saved.
 */
export function runUpTo<T>(
  items: readonly T[],
  stepOf: (item: T) => number,
  current: number,
  held: readonly number[],
): number {
  let run = 0;
  let reached = current;
  for (let index = countBefore(items, current + 1, stepOf) - 1; index >= 0; index--) {
    const step = stepOf(items[index]!);
    if (step === reached && run > 0) continue;
    while (reached - step > 1 && held.includes(reached - 1)) reached--;
    if (reached - step > 1) break;
    reached = step;
    run++;
  }
  return run;
}

export function weekStreakOf(
  days: readonly DayTotals[],
  today: Day,
  weekStart: WeekStart,
  heldDays: readonly Day[],
): number {
  const { first } = weekOf(today, weekStart);
  const weekNumber = (day: Day) => Math.floor((day - first) / 7);
  return runUpTo(days, ({ day }) => weekNumber(day), 0, heldDays.map(weekNumber));
}
