import { yearOf, type Day } from './calendar';
import { DAY_MS } from './time-units';
import { wallTime } from './time-zones';

export const NO_VALUE = '—';
const MINUS = '−';

/** Formatters are slow to build on a phone, so each is built once, when first used. */
function lazily<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

const wholeNumber = lazily(() => new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 }));
const twoDecimals = lazily(() => new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 }));

/** Formats wall times, so that text and statistics share one idea of the time zone. */
export function wallFormatter(options: Intl.DateTimeFormatOptions): (wall: number) => string {
  const formatter = lazily(() => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }));
  return (wall) => formatter().format(wall);
}

export function dayFormatter(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const format = wallFormatter(options);
  return (day) => format(day * DAY_MS);
}

export function formatNumber(value: number): string {
  const size = Math.round(Math.abs(value));
  return (value < 0 && size > 0 ? MINUS : '') + wholeNumber().format(size);
}

export function formatDecimal(value: number): string {
  return (value < 0 ? MINUS : '') + twoDecimals().format(Math.abs(value));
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
  return `${twoDecimals().format(percent < 100 ? Math.min(percent, 99.99) : 100)}%`;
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

export const formatWallClock = wallFormatter({ hour: 'numeric', minute: '2-digit' });

export function formatClockTime(instant: number, timeZone: string): string {
  return formatWallClock(wallTime(instant, timeZone));
}

export const formatDayMonth = dayFormatter({ day: 'numeric', month: 'short' });
export const formatFullDate = dayFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatLongDay = dayFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
const formatWeekdayDayMonth = dayFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
const formatWeekdayFullDate = dayFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

const sameYear = (day: Day, today: Day) => yearOf(day).first === yearOf(today).first;

/** Names the year only when it is not this one. */
export function formatDate(day: Day, today: Day): string {
  return sameYear(day, today) ? formatDayMonth(day) : formatFullDate(day);
}

export function formatDateWithWeekday(day: Day, today: Day): string {
  return sameYear(day, today) ? formatWeekdayDayMonth(day) : formatWeekdayFullDate(day);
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
