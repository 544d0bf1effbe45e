import { type Day, type DayRange } from '../calendar';
import type { SessionFacts } from '../records';
import { bisect } from '../sessions/bisect';
import { cutOf } from '../sessions/counts';
import { SHORTEST_SECONDS_WITH_SPEED, durationMs } from '../sessions/measures';
import { SECOND_MS } from '../time-units';

export const SHORTEST_MS_WITH_PACE = SHORTEST_SECONDS_WITH_SPEED * SECOND_MS;

/** Every day of every phase has these few sums. */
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
});

const { day: _day, utcOffset: _utcOffset, ...NO_AMOUNTS } = noDayTotals(0);

/**
 * To add a sum, give it a zero here and a line in `addDetails`. Paces keep the sessions that they leave out, rather
 * than those that they use, so that the usual session touches none of these.
 */
const NO_TOTALS = {
  ...NO_AMOUNTS,
  /** With nothing added or cut. */
  wordlessSessions: 0,
  sessionsWithRevised: 0,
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
};

export type DayTotals = ReturnType<typeof noDayTotals>;
export type Amounts = typeof NO_AMOUNTS;
export type Totals = typeof NO_TOTALS;

export const noTotals = (): Totals => ({ ...NO_TOTALS });

export const msOf = (session: SessionFacts) => (session.timing === 'none' ? 0 : durationMs(session));

export function addBasics(totals: Amounts, words: number, ms: number): void {
  totals.sessions++;
  totals.words += words;
  totals.ms += ms;
}

export function addEdits(totals: Amounts, cut: number, revised: number | null): void {
  totals.cut += cut;
  totals.revised += revised ?? 0;
}

/** Adds nothing for a session that has a speed and only adds words, so the tally passes over those. */
export function addDetails(totals: Totals, session: SessionFacts, ms: number, cut: number): void {
  const { wordsRevised, speedWords } = session;
  const isBrief = ms < SHORTEST_MS_WITH_PACE;
  addEdits(totals, cut, wordsRevised);
  if (cut === 0 && session.wordsAdded === 0) totals.wordlessSessions++;
  if (wordsRevised !== null) {
    totals.sessionsWithRevised++;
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

function sumLike<Name extends string>(zeros: Record<Name, number>, parts: readonly Record<Name, number>[]) {
  const totals = { ...zeros };
  for (const name in zeros) {
    let sum = 0;
    for (let index = 0, count = parts.length; index < count; index++) sum += parts[index]![name];
    totals[name] = sum;
  }
  return totals;
}

export const sumOf = (parts: readonly Totals[]): Totals => sumLike(NO_TOTALS, parts);
export const sumOfAmounts = (parts: readonly Amounts[]): Amounts => sumLike(NO_AMOUNTS, parts);

export const secondsOf = (totals: Pick<Totals, 'ms'>) => totals.ms / SECOND_MS;
export const gainedOf = (totals: Amounts) => totals.words + totals.cut;

/** False when nothing was added or cut, as in most research. */
export const changesWords = (totals: Amounts) => totals.words !== 0 || totals.cut > 0;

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

export function totalsWithin(days: readonly DayTotals[], range: DayRange): Amounts {
  return sumOfAmounts(daysWithin(days, range));
}
