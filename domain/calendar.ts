import { DAY_MS, HOUR_MS } from './time-units';
import { instantOfWallTime, wallTime } from './time-zones';

/** A calendar date, counted from 1970-01-01. Tomorrow is `day + 1`, however long today lasts. */
export type Day = number;

export const EARLIEST_DATE = '1970-01-01';
export const LATEST_DATE = '2199-12-31';

export const WEEK_STARTS = ['mon', 'sun'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

/** What decides the day of an instant. */
export interface DayRules {
  timeZone: string;
  /** Before this hour on the clock it is still the day before. */
  dayEndHour: number;
}

/** All that a figure depends on besides the records. `timeZone` is the device's. */
export interface Calendar extends DayRules {
  today: Day;
  weekStart: WeekStart;
  /** The weekdays on which the writer plans no work. 0 is Sunday. */
  daysOff: readonly number[];
}

export interface DayRange {
  first: Day;
  last: Day;
}

/** The one rule for where a day ends, for sessions, tasks and today alike. */
export function dayOfWallTime(wall: number, dayEndHour: number): Day {
  return Math.floor((wall - dayEndHour * HOUR_MS) / DAY_MS);
}

/** The first clock reading that `dayOfWallTime` puts on `day`. */
export function wallStartOfDay(day: Day, dayEndHour: number): number {
  return day * DAY_MS + dayEndHour * HOUR_MS;
}

export const startOfDay = (day: Day, { timeZone, dayEndHour }: DayRules) =>
  instantOfWallTime(wallStartOfDay(day, dayEndHour), timeZone);

export function dayOf(instant: number, { timeZone, dayEndHour }: DayRules): Day {
  return dayOfWallTime(wallTime(instant, timeZone), dayEndHour);
}

/** The date beside a clock reading, for showing one. It takes no notice of where the writer's day ends. */
export function dateOfWallTime(wall: number): Day {
  return dayOfWallTime(wall, 0);
}

export function dateOf(instant: number, timeZone: string): Day {
  return dateOfWallTime(wallTime(instant, timeZone));
}

export function calendarAt(
  now: number,
  { weekStart, daysOff, dayEndHour, timeZone }: Omit<Calendar, 'today'>,
): Calendar {
  return { today: dayOf(now, { timeZone, dayEndHour }), weekStart, daysOff, dayEndHour, timeZone };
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

export function isDayOff(day: Day, { daysOff }: Pick<Calendar, 'daysOff'>): boolean {
  return daysOff.includes(weekdayOf(day));
}

export function workingDaysIn(range: DayRange, calendar: Pick<Calendar, 'daysOff'>): number {
  const weeks = Math.floor(dayCount(range) / 7);
  let count = weeks * (7 - calendar.daysOff.length);
  for (let day = range.first + 7 * weeks; day <= range.last; day++) if (!isDayOff(day, calendar)) count++;
  return count;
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
