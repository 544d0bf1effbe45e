import { type Day, type DayRange } from '../calendar';
import { SHORTEST_SECONDS_WITH_SPEED, wordsPerHour } from '../sessions/measures';
import { SECOND_MS } from '../time-units';

export const SHORTEST_MS_WITH_SPEED = SHORTEST_SECONDS_WITH_SPEED * SECOND_MS;

/** Sums over some sessions. All are whole numbers, so the order of adding cannot change them. */
export interface Totals {
  /** Net of cuts. */
  words: number;
  cut: number;
  ms: number;
  sessions: number;
  /** The part of `words` and `ms` from sessions too short to have a speed. */
  briefWords: number;
  briefMs: number;
}

export interface DayTotals extends Totals {
  day: Day;
}

export function noTotals(): Totals {
  return { words: 0, cut: 0, ms: 0, sessions: 0, briefWords: 0, briefMs: 0 };
}

export function noDayTotals(day: Day): DayTotals {
  return { words: 0, cut: 0, ms: 0, sessions: 0, briefWords: 0, briefMs: 0, day };
}

/** Adds to a session's day, its phase's day and its hour in one call: calls are dear on a phone. */
export function addSession(words: number, ms: number, day: Totals, phaseDay: Totals, hour: Totals): void {
  day.words += words;
  day.ms += ms;
  day.sessions += 1;
  phaseDay.words += words;
  phaseDay.ms += ms;
  phaseDay.sessions += 1;
  hour.words += words;
  hour.ms += ms;
  hour.sessions += 1;
  if (words < 0) {
    day.cut -= words;
    phaseDay.cut -= words;
    hour.cut -= words;
  }
  if (ms >= SHORTEST_MS_WITH_SPEED) return;
  for (const totals of [day, phaseDay, hour]) {
    totals.briefWords += words;
    totals.briefMs += ms;
  }
}

export function sumOf(parts: readonly Totals[]): Totals {
  const sum = noTotals();
  for (const part of parts) {
    sum.words += part.words;
    sum.cut += part.cut;
    sum.ms += part.ms;
    sum.sessions += part.sessions;
    sum.briefWords += part.briefWords;
    sum.briefMs += part.briefMs;
  }
  return sum;
}

export const secondsOf = (totals: Totals) => totals.ms / SECOND_MS;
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
  return totals.sessions === 0 ? null : secondsOf(totals) / totals.sessions;
}

/** How many of `items`, which are in the order of their days, come before `day`. */
function countBefore<T>(items: readonly T[], day: Day, dayOfItem: (item: T) => Day): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (dayOfItem(items[middle]!) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function itemsWithin<T>(items: readonly T[], range: DayRange, dayOfItem: (item: T) => Day): T[] {
  return items.slice(
    countBefore(items, range.first, dayOfItem),
    countBefore(items, range.last + 1, dayOfItem),
  );
}

export function daysWithin(days: readonly DayTotals[], range: DayRange): DayTotals[] {
  return itemsWithin(days, range, ({ day }) => day);
}

export function totalsWithin(days: readonly DayTotals[], range: DayRange): Totals {
  return sumOf(daysWithin(days, range));
}
