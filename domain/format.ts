import { weekdayOf, type Day } from './calendar';
import { localeHabits } from './locale';
import { DAY_MS } from './time-units';
import { wallTime } from './time-zones';

export const NO_VALUE = '—';
const MINUS = '−';

export function formatNumber(value: number): string {
  const size = Math.round(Math.abs(value));
  return (value < 0 && size > 0 ? MINUS : '') + localeHabits().wholeNumber.format(size);
}

export function formatDecimal(value: number): string {
  return (value < 0 ? MINUS : '') + localeHabits().twoDecimals.format(Math.abs(value));
}

export function formatSigned(value: number): string {
  return (value >= 0.5 ? '+' : '') + formatNumber(value);
}

export function formatCount(value: number, noun: string): string {
  return `${formatNumber(value)} ${noun}${Math.round(Math.abs(value)) === 1 ? '' : 's'}`;
}

export function formatSpeed(wordsPerHour: number | null): string {
  return wordsPerHour === null ? NO_VALUE : formatNumber(wordsPerHour);
}

/** Never rounds up to 100%, which would claim a target that is not reached. */
export function formatProgress(percent: number): string {
  return `${localeHabits().twoDecimals.format(percent < 100 ? Math.min(percent, 99.99) : 100)}%`;
}

export function formatDuration(seconds: number): string {
  if (seconds > 0 && seconds < 59.5) return `${Math.ceil(seconds - 0.5) || 1}s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? `${minutes}m`
    : `${formatNumber(Math.floor(minutes / 60))}h ${twoDigits(minutes % 60)}m`;
}

export function formatStopwatch(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(Math.floor(seconds) % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** An hour of the day, with or without its minutes, on the device's kind of clock. */
export function formatTimeOfDay(hour: number, minute?: number): string {
  if (!localeHabits().twelveHours) return `${hour}:${twoDigits(minute ?? 0)}`;
  const minutes = minute === undefined ? '' : `:${twoDigits(minute)}`;
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatWallClock(wall: number): string {
  const clock = new Date(wall);
  return formatTimeOfDay(clock.getUTCHours(), clock.getUTCMinutes());
}

export function formatClockTime(instant: number, timeZone: string): string {
  return formatWallClock(wallTime(instant, timeZone));
}

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

/** 0 is Sunday. */
export const formatWeekday = (weekday: number) => WEEKDAYS[weekday]!;
export const formatShortWeekday = (weekday: number) => formatWeekday(weekday).slice(0, 3);
export const formatMonth = (day: Day) => MONTHS[new Date(day * DAY_MS).getUTCMonth()]!;
export const formatShortMonth = (day: Day) => formatMonth(day).slice(0, 3);
export const formatYear = (day: Day) => String(new Date(day * DAY_MS).getUTCFullYear());

function dayAndMonth(day: Day, month: string): string {
  const date = new Date(day * DAY_MS).getUTCDate();
  return localeHabits().monthFirst ? `${month} ${date}` : `${date} ${month}`;
}

const joinDateParts = (...parts: string[]) => parts.join(localeHabits().monthFirst ? ', ' : ' ');

export const formatDayMonth = (day: Day) => dayAndMonth(day, formatShortMonth(day));
export const formatFullDate = (day: Day) => joinDateParts(formatDayMonth(day), formatYear(day));
export const formatLongDay = (day: Day) =>
  joinDateParts(formatWeekday(weekdayOf(day)), dayAndMonth(day, formatMonth(day)));

/** Names the year only when it is not this one. */
export function formatDate(day: Day, today: Day): string {
  return formatYear(day) === formatYear(today) ? formatDayMonth(day) : formatFullDate(day);
}

export function formatDateWithWeekday(day: Day, today: Day): string {
  return joinDateParts(formatShortWeekday(weekdayOf(day)), formatDate(day, today));
}

export function nearDayName(day: Day, today: Day): string | undefined {
  return ['yesterday', 'today', 'tomorrow'][day - today + 1];
}

/** "yesterday", "today" or "tomorrow", and otherwise the date. */
export function formatNearDate(day: Day, today: Day): string {
  return nearDayName(day, today) ?? formatDate(day, today);
}

export function formatCoordinates(latitude: number, longitude: number): string {
  return [latitude, longitude].map((degrees) => degrees.toFixed(3).replace('-0.000', '0.000')).join(', ');
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
