import { type Day, type DayRange } from '../calendar';
import type { SessionFacts } from '../records';
import { bisect } from '../sessions/bisect';
import { cutOf } from '../sessions/counts';
import { SHORTEST_SECONDS_WITH_SPEED, durationMs } from '../sessions/measures';
import { SECOND_MS } from '../time-units';

export const SHORTEST_MS_WITH_PACE = SHORTEST_SECONDS_WITH_SPEED * SECOND_MS;

/**
 * To add a sum, give it a zero here and a line in `addDetails`. Paces keep the sessions that they leave out, rather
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

export const msOf = (session: SessionFacts) => (session.timing === 'none' ? 0 : durationMs(session));

export function addBasics(totals: Totals, words: number, ms: number): void {
  totals.sessions++;
  totals.words += words;
  totals.ms += ms;
}

/** Adds nothing for a session with a speed and no words revised or cut, so the tally passes over those. */
export function addDetails(totals: Totals, session: SessionFacts, ms: number, cut: number): void {
  const { wordsRevised, speedWords } = session;
  const isBrief = ms < SHORTEST_MS_WITH_PACE;
  totals.cut += cut;
  if (wordsRevised !== null) {
    totals.revised += wordsRevised;
    if (!isBrief) {
      totals.revisingSessions++;
      totals.revisingMs += ms;
      totals.revisingWords += wordsRevised;
    }
  }
  if (isBrief) {
    if (ms === 0) totals.untimedSessions++;
    totals.briefSessions++;
    totals.briefMs += ms;
  }
  if (isBrief || speedWords === null) {
    totals.speedlessSessions++;
    totals.speedlessMs += ms;
    totals.speedlessCut += cut;
    totals.wordsOutsideSpeed += session.wordsAdded;
  } else if (speedWords !== undefined) totals.wordsOutsideSpeed += session.wordsAdded - speedWords;
}

export function addSession(totals: Totals, session: SessionFacts): void {
  const ms = msOf(session);
  addBasics(totals, session.wordsAdded, ms);
  addDetails(totals, session, ms, cutOf(session));
}

export function totalsOfSessions(sessions: readonly SessionFacts[]): Totals {
  const totals = noTotals();
  for (const session of sessions) addSession(totals, session);
  return totals;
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

/** The totals of the `span` days up to each of `ends`, which are in order. Windows overlap, so each builds on the last. */
export function rollingTotals(days: readonly DayTotals[], ends: readonly Day[], span: number): Totals[] {
  let totals = noTotals();
  let first = (ends[0] ?? 0) - span + 1;
  let last = first - 1;
  return ends.map((end) => {
    const leaving = totalsWithin(days, { first, last: end - span });
    totals = sumOf([totals, ...daysWithin(days, { first: last + 1, last: end })]);
    for (const name of SUMS) totals[name] -= leaving[name];
    [first, last] = [end - span + 1, end];
    return totals;
  });
}
