import { dayCount, monthOf, yearOf, type Day, type DayRange } from '../calendar';
import {
  formatCount,
  formatDate,
  formatDateWithWeekday,
  formatDayMonth,
  formatDecimal,
  formatDuration,
  formatFullDate,
  formatMonth,
  formatNumber,
  formatTimeOfDay,
  formatYear,
} from '../format';

export const formatHour = (hour: number) => formatTimeOfDay(hour);

/** Shortens by the axis's `largest` value, so that all its ticks are written alike. */
export function formatAxisNumber(value: number, largest: number): string {
  if (value === 0 || largest < 10_000) return formatNumber(value);
  return largest < 1_000_000 ? `${formatDecimal(value / 1000)}k` : `${formatDecimal(value / 1_000_000)}M`;
}

/** For tight spots: from a hundred hours on, the minutes are dropped. */
export function formatShortDuration(seconds: number): string {
  return Math.round(seconds / 60) < 100 * 60 ? formatDuration(seconds) : `${formatNumber(seconds / 3600)}h`;
}

export function formatRange(range: DayRange, today: Day): string {
  const { first, last } = range;
  const fills = (whole: DayRange) => whole.first === first && whole.last === last;
  if (dayCount(range) === 1) return formatDateWithWeekday(first, today);
  if (fills(monthOf(first))) return `${formatMonth(first)} ${formatYear(first)}`;
  if (fills(yearOf(first))) return formatYear(first);
  return last <= yearOf(first).last
    ? `${formatDayMonth(first)} – ${formatDate(last, today)}`
    : `${formatFullDate(first)} – ${formatFullDate(last)}`;
}

const SMALL_NUMBERS = 'two three four five six seven eight nine ten eleven twelve'.split(' ');

/** No more exact than a forecast so far off can be: "3 days", "about five weeks". */
export function formatRoughSpan(days: number): string {
  if (days < 14) return formatCount(days, 'day');
  const [unit, length] = days < 60 ? ['weeks', 7] : days < 700 ? ['months', 30.44] : ['years', 365.25];
  const count = Math.round(days / length);
  return `about ${SMALL_NUMBERS[count - 2] ?? formatNumber(count)} ${unit}`;
}
