import { weekOf, type Calendar, type Day, type DayRange } from '../calendar';
import { medianOf } from './median';

export const USUAL_WEEKS = 8;
const FEWEST_WEEKS = 2;

/** The median time that recent weeks had reached by today's weekday. `firstDay` is that of the first session. */
export function usualWeekSecondsOf(
  secondsWithin: (range: DayRange) => number,
  firstDay: Day | undefined,
  { today, weekStart }: Calendar,
): number | null {
  const { first, last } = weekOf(today, weekStart);
  const seconds: number[] = [];
  for (let back = 7; back <= 7 * USUAL_WEEKS && last - back >= (firstDay ?? today); back += 7)
    seconds.push(secondsWithin({ first: first - back, last: today - back }));
  return seconds.length < FEWEST_WEEKS ? null : medianOf(seconds.sort((a, b) => a - b));
}
