import type { SessionFacts } from '../records';
import { noWork } from './hours';
import { noSessionCounts } from './measure';
import type { PlaceKey, PlaceLog } from './places';
import { noDayTotals, sumOf, type DayTotals, type Totals } from './totals';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export const DAY_TYPES = ['weekday', 'weekend'] as const;

/** Indexes into those two lists. */
export const timeOfDayAt = (hour: number) => (hour < 5 || hour >= 22 ? 3 : hour < 12 ? 0 : hour < 17 ? 1 : 2);
export const dayTypeOn = (weekday: number) => (weekday === 0 || weekday === 6 ? 1 : 0);

/** A place has a cell for each type of day and time of day, and for each type of day with no clock. */
export const NO_CLOCK = TIMES_OF_DAY.length;
export const CELLS_IN_DAY = NO_CLOCK + 1;

export interface PaceRange {
  top: number;
  lowest: number;
}

const noPaces = (): PaceRange => ({ top: -Infinity, lowest: Infinity });

/** What the tally adds to as it reads one phase's sessions. */
export const noPhaseSums = () => ({
  /** The active days, in order. */
  days: [] as DayTotals[],
  /** Cells with no session are holes. */
  places: new Map<PlaceKey, { cells: Totals[]; latest: SessionFacts }>(),
  /** From Sunday on. */
  weekdays: noWork(7),
  /** Each hour's share of the sessions that lie in it. */
  hours: noWork(24),
  /** Of the timed sessions, in milliseconds. */
  lengths: [] as number[],
  /** Of single sessions, and infinite while there is none. */
  paces: { words: noPaces(), revised: noPaces(), changed: noPaces() },
  counts: noSessionCounts(),
});

export type PhaseSums = ReturnType<typeof noPhaseSums>;

const copyOf = <T extends object>(sums: T) => ({ ...sums });

/** Only the last day can still be added to. Its copy is made like any other day, which keeps reading them quick. */
export function copyDays(days: readonly DayTotals[]): DayTotals[] {
  const copy = days.slice();
  const last = copy.pop();
  if (last) copy.push(Object.assign(noDayTotals(last.day), last));
  return copy;
}

export function copyPhaseSums(sums: PhaseSums): PhaseSums {
  const { words, revised, changed } = sums.paces;
  return {
    days: copyDays(sums.days),
    places: new Map(
      Array.from(sums.places, ([key, { cells, latest }]) => [key, { cells: cells.map(copyOf), latest }]),
    ),
    weekdays: sums.weekdays.map(copyOf),
    hours: sums.hours.map(copyOf),
    lengths: sums.lengths.slice(),
    paces: { words: copyOf(words), revised: copyOf(revised), changed: copyOf(changed) },
    counts: copyOf(sums.counts),
  };
}

export interface PhaseTally extends Omit<PhaseSums, 'places'> {
  totals: Totals;
  places: PlaceLog;
  /** Whole sessions, by their middle, in the order of `TIMES_OF_DAY`. */
  timesOfDay: Totals[];
  dayTypes: Totals[];
}

/** Folds the cells by place, by time of day and by type of day. */
export function phaseTallyOf(sums: PhaseSums): PhaseTally {
  const places: PlaceLog = new Map();
  const byCell = Array.from({ length: DAY_TYPES.length * CELLS_IN_DAY }, (): Totals[] => []);
  sums.places.forEach(({ cells, latest }, key) => {
    places.set(key, { totals: sumOf(cells.filter(Boolean)), latest });
    cells.forEach((cell, index) => byCell[index]!.push(cell));
  });
  const anywhere = byCell.map(sumOf);
  const dayTypes = [anywhere.slice(0, CELLS_IN_DAY), anywhere.slice(CELLS_IN_DAY)].map(sumOf);
  const timesOfDay = TIMES_OF_DAY.map((_, time) => sumOf([anywhere[time]!, anywhere[CELLS_IN_DAY + time]!]));
  return { ...sums, totals: sumOf(dayTypes), places, timesOfDay, dayTypes };
}
