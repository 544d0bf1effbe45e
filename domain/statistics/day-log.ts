import type { Measure } from './measure';
import type { DayTotals } from './totals';

/** One filter's days. Runs and best days are noted as each day ends, so that no figure reads every day. */
export const noDayLog = () => ({
  /** The active days, in order. */
  days: [] as DayTotals[],
  /** One past the index of the last day of each run of consecutive days. */
  runEnds: [] as number[],
  /** The earliest of equal days is the best. */
  bestDays: {} as Partial<Record<Measure, DayTotals>>,
  /** What a day has to beat. Only net words have a best day that is no gain. */
  most: { words: -Infinity, time: 0, revised: 0, changed: 0 },
  /** The day that is being added to. */
  open: null as DayTotals | null,
});

export type DayLog = ReturnType<typeof noDayLog>;

export const copyDayLog = ({ days, runEnds, bestDays, most }: DayLog): DayLog => ({
  days: days.slice(),
  runEnds: runEnds.slice(),
  bestDays: { ...bestDays },
  most: { ...most },
  open: null,
});

function keepBest(log: DayLog, measure: Measure, amount: number): void {
  log.most[measure] = amount;
  log.bestDays[measure] = log.open!;
}

/** Ends the open day, and opens the `next`. */
export function turnDay(log: DayLog, next: DayTotals | null): void {
  const { open, most } = log;
  if (open !== null) {
    const { words, ms, revised, cut } = open;
    const count = log.days.push(open);
    if (next?.day !== open.day + 1) log.runEnds.push(count);
    if (words > most.words) keepBest(log, 'words', words);
    if (ms > most.time) keepBest(log, 'time', ms);
    if (revised > most.revised) keepBest(log, 'revised', revised);
    if (words + 2 * cut > most.changed) keepBest(log, 'changed', words + 2 * cut);
  }
  log.open = next;
}
