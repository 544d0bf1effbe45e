import { type Day, type DayRange } from '../calendar';
import type { SessionFacts } from '../records';
import { bisect } from '../sessions/bisect';
import { cutOf } from '../sessions/counts';
import { SHORTEST_SECONDS_WITH_SPEED, durationMs } from '../sessions/measures';
import { SECOND_MS } from '../time-units';

export const SHORTEST_MS_WITH_PACE = SHORTEST_SECONDS_WITH_SPEED * SECOND_MS;

/**
 * To add a sum, give it a zero here and a line in `addSession`. Paces keep the sessions that they leave out, rather
 * than those that they use, so that the usual session touches only the first three.
 */
export const noDayTotals = (day: Day, utcOffset = 0) => ({
  day,
  /** Of the clock by which the day's first session began. */
  utcOffset,

  sessions: 0,
  /** Net of cuts. */
  words: 0,
  ms: 0,
  cut: 0,
  revised: 0,

  untimedSessions: 0,
  /** Under a minute, or untimed. */
  briefSessions: 0,
  briefMs: 0,
  /** Brief, or with words that are not known. */
  speedlessSessions: 0,
  speedlessMs: 0,
  speedlessCut: 0,
  /** `words` less the words that speeds rest on. */
  wordsOutsideSpeed: 0,
  /** Not brief, and giving words revised. */
  revisingSessions: 0,
  revisingMs: 0,
  revisingWords: 0,
});

export type DayTotals = ReturnType<typeof noDayTotals>;
export type Totals = Omit<DayTotals, 'day' | 'utcOffset'>;

const { day: _day, utcOffset: _utcOffset, ...NO_TOTALS } = noDayTotals(0);
const SUMS = Object.keys(NO_TOTALS) as (keyof Totals)[];

export const noTotals = (): Totals => ({ ...NO_TOTALS });

/** `| 0` makes it a small integer, which an interpreter adds without allocating. */
export const msOf = (session: SessionFacts) => (session.timing === 'none' ? 0 : durationMs(session) | 0);

/** Adds one session to each of `cells`. */
export function addSession(cells: readonly Totals[], session: SessionFacts, ms = msOf(session)): void {
  const { wordsAdded: words, wordsRevised: revised, speedWords } = session;
  const cut = words < 0 || session.wordsCut !== null ? cutOf(session) : 0;
  const isBrief = ms < SHORTEST_MS_WITH_PACE;
  const isUsual = !isBrief && speedWords === undefined;
  for (let index = cells.length - 1; index >= 0; index--) {
    const cell = cells[index]!;
    cell.sessions++;
    cell.words += words;
    cell.ms += ms;
    if (cut !== 0) cell.cut += cut;
    if (revised !== null) {
      cell.revised += revised;
      if (!isBrief) {
        cell.revisingSessions++;
        cell.revisingMs += ms;
        cell.revisingWords += revised;
      }
    }
    if (isUsual) continue;
    if (ms === 0) cell.untimedSessions++;
    if (isBrief) {
      cell.briefSessions++;
      cell.briefMs += ms;
    }
    if (isBrief || speedWords === null) {
      cell.speedlessSessions++;
      cell.speedlessMs += ms;
      cell.speedlessCut += cut;
    }
    cell.wordsOutsideSpeed += words - (isBrief ? 0 : (speedWords ?? 0));
  }
}

export function totalsOfSessions(sessions: readonly SessionFacts[]): Totals {
  const cells = [noTotals()];
  for (const session of sessions) addSession(cells, session);
  return cells[0]!;
}

export function sumOf(parts: readonly Totals[]): Totals {
  const totals = noTotals();
  for (const name of SUMS) {
    let sum = 0;
    for (let index = 0, count = parts.length; index < count; index++) sum += parts[index]![name];
    totals[name] = sum;
  }
  return totals;
}

export const secondsOf = (totals: Pick<Totals, 'ms'>) => totals.ms / SECOND_MS;
export const gainedOf = (totals: Totals) => totals.words + totals.cut;

/** False when nothing was added or cut, as in most research. */
export const changesWords = (totals: Totals) => totals.words !== 0 || totals.cut > 0;

export const isOnlyTime = (totals: Totals) => totals.sessions > 0 && !changesWords(totals);

export function averageSecondsOf(totals: Totals): number | null {
  const timed = totals.sessions - totals.untimedSessions;
  return timed === 0 ? null : secondsOf(totals) / timed;
}

/** `items` are in the order of their days. */
export function itemsWithin<T>(items: readonly T[], range: DayRange, dayOfItem: (item: T) => Day): T[] {
  return items.slice(
    bisect(items, (item) => dayOfItem(item) >= range.first),
    bisect(items, (item) => dayOfItem(item) > range.last),
  );
}

export function daysWithin(days: readonly DayTotals[], range: DayRange): DayTotals[] {
  return itemsWithin(days, range, ({ day }) => day);
}

export function totalsWithin(days: readonly DayTotals[], range: DayRange): Totals {
  return sumOf(daysWithin(days, range));
}
