import type { DayRange } from '../calendar';
import type { Measure } from './measure';
import type { DayTotals } from './totals';

/** Consecutive active days on one clock. Another run may begin on the very next day. */
export type Run = DayRange & Pick<DayTotals, 'utcOffset'>;

/** One filter's days. Runs and best days are noted as each day ends, so that no figure reads every day. */
export const noDayLog = () => ({
  /** The active days, in order. */
  days: [] as DayTotals[],
  runs: [] as Run[],
  /** The earliest of equal days is the best. */
  bestDays: {} as Partial<Record<Measure, DayTotals>>,
  /** What a day has to beat. Only net words have a best day that is no gain. */
  most: { words: -Infinity, time: 0, revised: 0, changed: 0 },
  /** The day that is being added to. */
  open: null as DayTotals | null,
  /** The run that the next day may lengthen. A copy begins another, so that the original stays as it was. */
  openRun: null as Run | null,
});

export type DayLog = ReturnType<typeof noDayLog>;

export const copyDayLog = ({ days, runs, bestDays, most }: DayLog): DayLog => ({
  days: days.slice(),
  runs: runs.slice(),
  bestDays: { ...bestDays },
  most: { ...most },
  open: null,
  openRun: null,
});

function keepBest(log: DayLog, measure: Measure, amount: number): void {
  log.most[measure] = amount;
  log.bestDays[measure] = log.open!;
}

/** Ends the open day, and opens the `next`. */
export function turnDay(log: DayLog, next: DayTotals | null): void {
  const { open, openRun, most } = log;
  if (open !== null) {
    const { day, utcOffset, words, ms, revised, cut } = open;
    log.days.push(open);
    if (openRun?.last === day - 1 && openRun.utcOffset === utcOffset) openRun.last = day;
    else log.runs.push((log.openRun = { first: day, last: day, utcOffset }));
    if (words > most.words) keepBest(log, 'words', words);
    if (ms > most.time) keepBest(log, 'time', ms);
    if (revised > most.revised) keepBest(log, 'revised', revised);
    if (words + 2 * cut > most.changed) keepBest(log, 'changed', words + 2 * cut);
  }
  log.open = next;
}
