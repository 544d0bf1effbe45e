import type { Day, DayRange } from '../calendar';
import type { DayTotals } from './totals';

/** The project's total at the end of every day, from the first session to today or to a later session. */
export interface RunningTotal extends DayRange {
  totals: number[];
}

export function runningTotalOf(days: readonly DayTotals[], startCount: number, today: Day): RunningTotal {
  const first = Math.min(days[0]?.day ?? today, today);
  const last = Math.max(days.at(-1)?.day ?? today, today);
  const totals: number[] = [];
  for (let day = first, next = 0, total = startCount; day <= last; day++) {
    if (days[next]?.day === day) total += days[next++]!.words;
    totals.push(total);
  }
  return { first, last, totals };
}

export const totalOn = (day: Day, { first, totals }: RunningTotal) => totals[day - first]!;
