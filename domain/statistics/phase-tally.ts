import { noWorkByHour, workByHour, type Work } from './hours';
import type { PlaceLog } from './places';
import type { LengthBins } from './session-lengths';
import { sumOf, type DayTotals, type Totals } from './totals';

/** Each weekday has a slot for each hour, and one more for the sessions that have no clock. */
export const NO_CLOCK = 24;
export const SLOTS_IN_DAY = 25;

/** What the tally adds to as it reads one phase's sessions. */
export function emptyPhaseSums() {
  return {
    /** The active days, in order. */
    days: [] as DayTotals[],
    latestDay: null as DayTotals | null,
    /** From Sunday on, by the hour of each session's middle. Empty slots are holes. */
    slots: new Array<Totals>(7 * SLOTS_IN_DAY),
    carried: noWorkByHour(),
    lengths: [] as LengthBins,
    places: new Map() as PlaceLog,
    /** Words an hour; infinite while no session has a speed. */
    fastest: -Infinity,
    slowest: Infinity,
    fastestCut: 0,
  };
}

type PhaseSums = ReturnType<typeof emptyPhaseSums>;

export interface PhaseTally extends Omit<PhaseSums, 'latestDay' | 'slots' | 'carried'> {
  totals: Totals;
  /** From Sunday on. */
  weekdays: Totals[];
  /** Whole sessions, by the hour of their middle. */
  middleHours: Totals[];
  /** Each hour's share of the sessions that lie in it. */
  hours: Work[];
}

export function phaseTallyOf({ latestDay, slots, carried, ...sums }: PhaseSums): PhaseTally {
  const byWeekday = Array.from({ length: 7 }, (): Totals[] => []);
  const byHour = Array.from({ length: SLOTS_IN_DAY }, (): Totals[] => []);
  slots.forEach((totals, slot) => {
    byWeekday[(slot / SLOTS_IN_DAY) | 0]!.push(totals);
    byHour[slot % SLOTS_IN_DAY]!.push(totals);
  });
  const weekdays = byWeekday.map(sumOf);
  const middleHours = byHour.slice(0, NO_CLOCK).map(sumOf);
  return { ...sums, totals: sumOf(weekdays), weekdays, middleHours, hours: workByHour(middleHours, carried) };
}
