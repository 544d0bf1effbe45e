import { type Day, type DayRange } from '../calendar';
import type { SessionFacts } from '../records';
import { bisect } from '../sessions/bisect';
import { cutOf } from '../sessions/counts';
import { SHORTEST_SECONDS_WITH_SPEED, durationMs, wordsPerHour } from '../sessions/measures';
import { SECOND_MS } from '../time-units';

export const SHORTEST_MS_WITH_SPEED = SHORTEST_SECONDS_WITH_SPEED * SECOND_MS;

/** Sums over some sessions. All are whole numbers, so the order of adding cannot change them. */
export interface Totals {
  /** Net of cuts. */
  words: number;
  cut: number;
  revised: number;
  ms: number;
  sessions: number;
  /** How many of the sessions have no time at all. */
  untimed: number;
  /** Of the sessions that have a speed and give their words revised. */
  revisingMs: number;
  revisingSessions: number;
  /** The part of each sum from sessions with no speed: those under a minute, and those with no time. */
  briefWords: number;
  briefCut: number;
  briefRevised: number;
  briefMs: number;
  briefSessions: number;
}

export interface DayTotals extends Totals {
  day: Day;
}

export function noDayTotals(day: Day): DayTotals {
  return {
    day,
    words: 0,
    cut: 0,
    revised: 0,
    ms: 0,
    sessions: 0,
    untimed: 0,
    revisingMs: 0,
    revisingSessions: 0,
    briefWords: 0,
    briefCut: 0,
    briefRevised: 0,
    briefMs: 0,
    briefSessions: 0,
  };
}

export function noTotals(): Totals {
  return {
    words: 0,
    cut: 0,
    revised: 0,
    ms: 0,
    sessions: 0,
    untimed: 0,
    revisingMs: 0,
    revisingSessions: 0,
    briefWords: 0,
    briefCut: 0,
    briefRevised: 0,
    briefMs: 0,
    briefSessions: 0,
  };
}

export function addSession(totals: Totals, session: SessionFacts): void {
  const ms = session.timing === 'none' ? 0 : durationMs(session) | 0;
  const cut = cutOf(session);
  const revised = session.wordsRevised ?? 0;
  totals.words += session.wordsAdded;
  totals.cut += cut;
  totals.revised += revised;
  totals.ms += ms;
  totals.sessions += 1;
  if (ms >= SHORTEST_MS_WITH_SPEED) {
    if (revised > 0) {
      totals.revisingMs += ms;
      totals.revisingSessions += 1;
    }
    return;
  }
  if (ms === 0) totals.untimed += 1;
  totals.briefWords += session.wordsAdded;
  totals.briefCut += cut;
  totals.briefRevised += revised;
  totals.briefMs += ms;
  totals.briefSessions += 1;
}

export function totalsOfSessions(sessions: readonly SessionFacts[]): Totals {
  const totals = noTotals();
  for (const session of sessions) addSession(totals, session);
  return totals;
}

export function sumOf(parts: readonly Totals[]): Totals {
  const sum = noTotals();
  for (let index = 0, count = parts.length; index < count; index++) {
    const part = parts[index]!;
    sum.words += part.words;
    sum.cut += part.cut;
    sum.ms += part.ms;
    sum.sessions += part.sessions;
    if (part.revised > 0) {
      sum.revised += part.revised;
      sum.revisingMs += part.revisingMs;
      sum.revisingSessions += part.revisingSessions;
    }
    if (part.briefSessions === 0) continue;
    sum.untimed += part.untimed;
    sum.briefWords += part.briefWords;
    sum.briefCut += part.briefCut;
    sum.briefRevised += part.briefRevised;
    sum.briefMs += part.briefMs;
    sum.briefSessions += part.briefSessions;
  }
  return sum;
}

export function without(whole: Totals, part: Totals): Totals {
  const rest = noTotals();
  for (const key of Object.keys(rest) as (keyof Totals)[]) rest[key] = whole[key] - part[key];
  return rest;
}

export const secondsOf = (totals: Pick<Totals, 'ms'>) => totals.ms / SECOND_MS;
export const gainedOf = (totals: Totals) => totals.words + totals.cut;

/** False when nothing was added or cut, as in most research. */
export const hasWords = (totals: Totals) => totals.words !== 0 || totals.cut > 0;

export const isOnlyTime = (totals: Totals) => totals.sessions > 0 && !hasWords(totals);

export function speedOf(totals: Totals): number | null {
  return wordsPerHour(totals.words - totals.briefWords, (totals.ms - totals.briefMs) / SECOND_MS);
}

/** Work without words has no speed worth showing, rather than a speed of zero. */
export const shownSpeedOf = (totals: Totals) => (hasWords(totals) ? speedOf(totals) : null);

export function averageSecondsOf(totals: Totals): number | null {
  const timed = totals.sessions - totals.untimed;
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
