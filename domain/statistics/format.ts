import { dayCount, monthOf, yearOf, type Day, type DayRange } from '../calendar';
import {
  formatDate,
  formatDateWithWeekday,
  formatDayMonth,
  formatDecimal,
  formatDuration,
  formatFullDate,
  formatNumber,
  formatMonth,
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
