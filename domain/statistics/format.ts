import { dayCount, monthOf, yearOf, type Day, type DayRange } from '../calendar';
import {
  dayFormatter,
  formatDate,
  formatDateWithWeekday,
  formatDayMonth,
  formatDecimal,
  formatDuration,
  formatFullDate,
  formatNumber,
  wallFormatter,
} from '../format';
import { HOUR_MS } from '../time-units';

export const formatMonth = dayFormatter({ month: 'long' });
export const formatShortMonth = dayFormatter({ month: 'short' });
export const formatShortMonthYear = dayFormatter({ month: 'short', year: 'numeric' });
export const formatYear = dayFormatter({ year: 'numeric' });
const formatMonthYear = dayFormatter({ month: 'long', year: 'numeric' });

const FIRST_SUNDAY: Day = 3;
const longWeekday = dayFormatter({ weekday: 'long' });
const shortWeekday = dayFormatter({ weekday: 'short' });
export const formatWeekday = (weekday: number) => longWeekday(FIRST_SUNDAY + weekday);
export const formatShortWeekday = (weekday: number) => shortWeekday(FIRST_SUNDAY + weekday);

const bareHour = wallFormatter({ hour: 'numeric' });

/** "9 AM" where the locale has such a form; a bare "09" would not read as a time. */
export function formatHour(hour: number): string {
  const text = bareHour(hour * HOUR_MS);
  return /^\d+$/.test(text) ? `${hour}:00` : text;
}

/** Shortens by the axis's `largest` value, so that all its ticks are written alike. */
export function formatAxisNumber(value: number, largest: number): string {
  if (value === 0 || largest < 10_000) return formatNumber(value);
  return largest < 1_000_000 ? `${formatDecimal(value / 1000)}k` : `${formatDecimal(value / 1_000_000)}M`;
}

/** For tight spots: past a thousand hours, the minutes are dropped. */
export function formatShortDuration(seconds: number): string {
  return seconds < 1000 * 3600 ? formatDuration(seconds) : `${formatNumber(seconds / 3600)}h`;
}

export function formatRange(range: DayRange, today: Day): string {
  const { first, last } = range;
  const fills = (whole: DayRange) => whole.first === first && whole.last === last;
  if (dayCount(range) === 1) return formatDateWithWeekday(first, today);
  if (fills(monthOf(first))) return formatMonthYear(first);
  if (fills(yearOf(first))) return formatYear(first);
  return last <= yearOf(first).last
    ? `${formatDayMonth(first)} – ${formatDate(last, today)}`
    : `${formatFullDate(first)} – ${formatFullDate(last)}`;
}
