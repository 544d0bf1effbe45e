import type { SessionFacts } from '../records';
import { copyDayLog, noDayLog, type DayLog } from './day-log';
import { noWork } from './hours';
import type { Lengths } from './lengths';
import type { PlaceKey, PlaceLog } from './places';
import { sumOf, type Totals } from './totals';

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
  log: noDayLog(),
  lengths: [] as Lengths,
  /** Those of the latest stretch, as they came. */
  newLengths: [] as number[],
  /** Cells with no session are holes. */
  places: new Map<PlaceKey, { cells: Totals[]; latest: SessionFacts }>(),
  /** From Sunday on. */
  weekdays: noWork(7),
  /** Each hour's share of the sessions that lie in it. */
  hours: noWork(24),
  /** Of single sessions, and infinite while there is none. */
  paces: { words: noPaces(), revised: noPaces(), changed: noPaces() },
});

export type PhaseSums = ReturnType<typeof noPhaseSums>;

const copyOf = <T extends object>(sums: T) => ({ ...sums });

/** For the next stretch to add to. */
export function copyPhaseSums(sums: PhaseSums): PhaseSums {
  const { words, revised, changed } = sums.paces;
  return {
    log: copyDayLog(sums.log),
    lengths: sums.lengths,
    newLengths: [],
    places: new Map(
      Array.from(sums.places, ([key, { cells, latest }]) => [key, { cells: cells.map(copyOf), latest }]),
    ),
    weekdays: sums.weekdays.map(copyOf),
    hours: sums.hours.map(copyOf),
    paces: { words: copyOf(words), revised: copyOf(revised), changed: copyOf(changed) },
  };
}

export interface PhaseTally extends DayLog, Pick<PhaseSums, 'lengths' | 'weekdays' | 'hours' | 'paces'> {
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
  const { log, lengths, weekdays, hours, paces } = sums;
  return { ...log, lengths, weekdays, hours, paces, totals: sumOf(dayTypes), places, timesOfDay, dayTypes };
}
