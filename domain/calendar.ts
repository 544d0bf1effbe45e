export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date, counted from 1970-01-01. Tomorrow is `day + 1`, however long today lasts. */
export type Day = number;

export const WEEK_STARTS = ['mon', 'sun'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

/** All that a figure depends on besides the records. `timeZone` is here so that caches notice a move. */
export interface Calendar {
  today: Day;
  weekStart: WeekStart;
  timeZone: string;
}

export interface DayRange {
  first: Day;
  last: Day;
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The app's only look-up of the device's offset from UTC. */
export function zoneOffsetMs(instant: number): number {
  return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
}

/** What the device's clock read at `instant`, as if that reading were UTC. */
export function wallTime(instant: number): number {
  return instant + zoneOffsetMs(instant);
}

/** Since 1970 no zone has changed its clocks and changed them back within this time. */
const STEADY_OFFSET_MS = 6 * DAY_MS;

/**
 * `wallTime` for a long run of instants, with far fewer look-ups when they come in order. It remembers an
 * offset, so make a new one for each run: the device may have moved since the last.
 */
export function wallTimeReader(): (instant: number) => number {
  let offset = 0;
  let from = Infinity;
  let until = -Infinity;
  return (instant) => {
    if (instant < from || instant > until) {
      offset = zoneOffsetMs(instant);
      from = instant;
      until = zoneOffsetMs(instant + STEADY_OFFSET_MS) === offset ? instant + STEADY_OFFSET_MS : instant;
    }
    return instant + offset;
  };
}

/**
 * The instant at which the device's clock reads `wall`. When clocks go back, a reading comes twice and
 * the one closer to `near` is taken; one that they skip lands after the gap.
 */
export function instantOfWallTime(wall: number, near: number): number {
  const before = wall - zoneOffsetMs(wall - DAY_MS);
  const after = wall - zoneOffsetMs(wall + DAY_MS);
  if (wallTime(after) !== wall) return before;
  if (wallTime(before) !== wall) return after;
  return Math.abs(before - near) <= Math.abs(after - near) ? before : after;
}

export function dayOfWallTime(wall: number): Day {
  return Math.floor(wall / DAY_MS);
}

export function dayOf(instant: number): Day {
  return dayOfWallTime(wallTime(instant));
}

export function calendarAt(now: number, weekStart: WeekStart): Calendar {
  return { today: dayOf(now), weekStart, timeZone: deviceTimeZone() };
}

export function dayCount({ first, last }: DayRange): number {
  return last - first + 1;
}

export function isoOfDay(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function dayOfIso(date: string): Day {
  return Date.parse(date) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return (((day + 4) % 7) + 7) % 7;
}

/** The seven weekdays in the order of the writer's week. */
export function weekdaysFrom(weekStart: WeekStart): number[] {
  return weekStart === 'mon' ? [1, 2, 3, 4, 5, 6, 0] : [0, 1, 2, 3, 4, 5, 6];
}

export function weekOf(day: Day, weekStart: WeekStart): DayRange {
  const first = day - weekdayOf(weekStart === 'mon' ? day - 1 : day);
  return { first, last: first + 6 };
}

export function monthOf(day: Day): DayRange {
  const date = new Date(day * DAY_MS);
  return monthsFrom(date.getUTCFullYear(), date.getUTCMonth(), 1);
}

export function yearOf(day: Day): DayRange {
  return monthsFrom(new Date(day * DAY_MS).getUTCFullYear(), 0, 12);
}

function monthsFrom(year: number, month: number, count: number): DayRange {
  return { first: Date.UTC(year, month) / DAY_MS, last: Date.UTC(year, month + count) / DAY_MS - 1 };
}
