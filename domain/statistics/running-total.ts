import type { Day } from '../calendar';
import type { DayTotals } from './totals';

export interface ProgressPoint {
  day: Day;
  /** The project's total at the end of that day. */
  total: number;
}

const MOST_POINTS = 120;

/** The total from the first session to today, or to a later session, at evenly spaced days. */
export function runningTotalOf(days: readonly DayTotals[], startCount: number, today: Day): ProgressPoint[] {
  const first = Math.min(days[0]?.day ?? today, today);
  const last = Math.max(days.at(-1)?.day ?? today, today);
  const steps = Math.min(last - first, MOST_POINTS - 1);
  let total = startCount;
  let next = 0;
  return Array.from({ length: steps + 1 }, (_, step) => {
    const day = first + Math.round((step * (last - first)) / (steps || 1));
    for (; next < days.length && days[next]!.day <= day; next++) total += days[next]!.words;
    return { day, total };
  });
}
