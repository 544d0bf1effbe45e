import { type Day, type DayRange } from '../calendar';
import type { SessionFacts } from '../records';
import { bisect } from '../sessions/bisect';
import { cutOf } from '../sessions/counts';
import { SHORTEST_SECONDS_WITH_SPEED, durationMs, wordsPerHour } from '../sessions/measures';
import { SECOND_MS } from '../time-units';

export const SHORTEST_MS_WITH_SPEED = SHORTEST_SECONDS_WITH_SPEED * SECOND_MS;

/** Sums over some sessions. All are whole numbers, so the order of adding cannot change them. */
interface Sums {
  /** Net of cuts. */
  words: number;
  cut: number;
  revised: number;
  ms: number;
  sessions: number;
}

/** Of the sessions that have no speed: those under a minute, and the `untimed`, which have no time at all. */
type BriefSums = Readonly<Sums & { untimed: number }>;

export interface Totals extends Sums {
  /** Of the sessions that have a speed and give their words revised. */
  revisingMs: number;
  revisingSessions: number;
  /** Most days have no such session and share one empty object, which keeps ten years of days small. */
  brief: BriefSums;
}

export interface DayTotals extends Totals {
  day: Day;
}

const NONE_BRIEF: BriefSums = { words: 0, cut: 0, revised: 0, ms: 0, sessions: 0, untimed: 0 };

export function noTotals(): Totals {
  return {
    words: 0,
    cut: 0,
    revised: 0,
    ms: 0,
    sessions: 0,
    revisingMs: 0,
    revisingSessions: 0,
    brief: NONE_BRIEF,
  };
}

/** A class, because V8 puts thousands of one literal in its old generation, where they cost more to make. */
class EmptyDay implements DayTotals {
  words = 0;
  cut = 0;
  revised = 0;
  ms = 0;
  sessions = 0;
  revisingMs = 0;
  revisingSessions = 0;
  brief = NONE_BRIEF;
  day = 0;
}

export function noDayTotals(day: Day): DayTotals {
  const totals = new EmptyDay();
  totals.day = day;
  return totals;
}

/** With a `sign` of −1, it takes `part` away. */
function withBrief(brief: BriefSums, part: BriefSums, sign = 1): BriefSums {
  return {
    words: brief.words + sign * part.words,
    cut: brief.cut + sign * part.cut,
    revised: brief.revised + sign * part.revised,
    ms: brief.ms + sign * part.ms,
    sessions: brief.sessions + sign * part.sessions,
    untimed: brief.untimed + sign * part.untimed,
  };
}

export function addSession(totals: Totals, session: SessionFacts): void {
  const untimed = session.timing === 'none' ? 1 : 0;
  const ms = untimed ? 0 : durationMs(session) | 0;
  const words = session.wordsAdded;
  const cut = cutOf(session);
  const revised = session.wordsRevised ?? 0;
  totals.words += words;
  totals.cut += cut;
  totals.revised += revised;
  totals.ms += ms;
  totals.sessions++;
  if (ms < SHORTEST_MS_WITH_SPEED) {
    totals.brief = withBrief(totals.brief, { words, cut, revised, ms, sessions: 1, untimed });
  } else if (revised > 0) {
    totals.revisingMs += ms;
    totals.revisingSessions++;
  }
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
    sum.revised += part.revised;
    sum.ms += part.ms;
    sum.sessions += part.sessions;
    sum.revisingMs += part.revisingMs;
    sum.revisingSessions += part.revisingSessions;
    if (part.brief !== NONE_BRIEF) sum.brief = withBrief(sum.brief, part.brief);
  }
  return sum;
}

export function without(whole: Totals, part: Totals): Totals {
  return {
    words: whole.words - part.words,
    cut: whole.cut - part.cut,
    revised: whole.revised - part.revised,
    ms: whole.ms - part.ms,
    sessions: whole.sessions - part.sessions,
    revisingMs: whole.revisingMs - part.revisingMs,
    revisingSessions: whole.revisingSessions - part.revisingSessions,
    brief: withBrief(whole.brief, part.brief, -1),
  };
}

export const secondsOf = (totals: Pick<Totals, 'ms'>) => totals.ms / SECOND_MS;
export const gainedOf = (totals: Totals) => totals.words + totals.cut;

/** False when nothing was added or cut, as in most research. */
export const hasWords = (totals: Totals) => totals.words !== 0 || totals.cut > 0;

export const isOnlyTime = (totals: Totals) => totals.sessions > 0 && !hasWords(totals);

export function speedOf(totals: Totals): number | null {
  return wordsPerHour(totals.words - totals.brief.words, (totals.ms - totals.brief.ms) / SECOND_MS);
}

/** Work without words has no speed worth showing, rather than a speed of zero. */
export const shownSpeedOf = (totals: Totals) => (hasWords(totals) ? speedOf(totals) : null);

export function averageSecondsOf(totals: Totals): number | null {
  const timed = totals.sessions - totals.brief.untimed;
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
