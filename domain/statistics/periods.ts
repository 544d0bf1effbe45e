import {
  dayCount,
  dayOfIso,
  isoOfDay,
  monthOf,
  weekOf,
  yearOf,
  type Calendar,
  type Day,
  type DayRange,
  type WeekStart,
} from '../calendar';
import { calendarDate } from '../field-rules';
import { daysWithin, type DayTotals } from './totals';

export const CALENDAR_UNITS = ['week', 'month', 'year'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

export const PERIOD_LENGTHS = ['7', '30', '90', '365', 'all', ...CALENDAR_UNITS] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

/** A range stays where it is. The others are counted from today, and so move on with it. */
export type Period = { length: PeriodLength; stepsBack: number } | { length: 'range'; range: DayRange };

export const ALL_TIME: Period = { length: 'all', stepsBack: 0 };

const SHORTEST_RANGE_DAYS = 7;

export const isCalendarUnit = (length: Period['length']): length is CalendarUnit =>
  CALENDAR_UNITS.some((unit) => unit === length);

export function periodParams(period: Period): { period: string; back: string | undefined } {
  return period.length === 'range'
    ? { period: `${isoOfDay(period.range.first)}_${isoOfDay(period.range.last)}`, back: undefined }
    : { period: period.length, back: period.stepsBack ? String(period.stepsBack) : undefined };
}

/** The days from one ISO date to another, whichever comes first. */
export function rangeBetween(from: string, to: string): DayRange {
  const ends = [dayOfIso(from), dayOfIso(to)];
  return { first: Math.min(...ends), last: Math.max(...ends) };
}

const isDate = (text: string) => calendarDate('A date').safeParse(text).success;

export function readPeriod(text = '', stepsText = ''): Period | undefined {
  const [from = '', to] = text.split('_');
  if (to !== undefined)
    return isDate(from) && isDate(to) ? { length: 'range', range: rangeBetween(from, to) } : undefined;
  const length = PERIOD_LENGTHS.find((known) => known === text);
  if (length === 'all') return ALL_TIME;
  return length && { length, stepsBack: /^\d{1,4}$/.test(stepsText) ? Number(stepsText) : 0 };
}

const shifted = ({ first, last }: DayRange, days: number) => ({ first: first + days, last: last + days });

/** One period later (1) or earlier (−1). */
export function stepPeriod(period: Period, by: 1 | -1): Period {
  return period.length === 'range'
    ? { ...period, range: shifted(period.range, by * dayCount(period.range)) }
    : { ...period, stepsBack: period.stepsBack - by };
}

/** The calendar week, month or year that holds `day`, which is today or before. */
export function periodAround(day: Day, length: CalendarUnit, { today, weekStart }: Calendar): Period {
  let stepsBack = 0;
  for (let range = unitAround(today, length, weekStart); range.first > day; stepsBack++)
    range = unitAround(range.first - 1, length, weekStart);
  return { length, stepsBack };
}

export function rangeOf(
  period: Period,
  days: readonly DayTotals[],
  { today, weekStart }: Calendar,
): DayRange {
  if (period.length === 'range') return period.range;
  const { length, stepsBack } = period;
  if (length === 'all') {
    return {
      first: Math.min(days[0]?.day ?? today, today - SHORTEST_RANGE_DAYS + 1),
      last: Math.max(days.at(-1)?.day ?? today, today),
    };
  }
  if (!isCalendarUnit(length))
    return shifted({ first: today - Number(length) + 1, last: today }, -stepsBack * Number(length));
  let range = unitAround(today, length, weekStart);
  for (let step = 0; step < stepsBack; step++) range = unitAround(range.first - 1, length, weekStart);
  return range;
}

/** The part of a range that has come. */
export const soFar = (range: DayRange, today: Day): DayRange => ({
  ...range,
  last: Math.min(range.last, today),
});

/**
 * What a period is compared with: the one before, and only as much of that as has passed of this one. Null if
 * the project did not span it, as half a period would flatter the next.
 */
export function rangeToCompare(
  period: Period,
  days: readonly DayTotals[],
  calendar: Calendar,
): DayRange | null {
  const range = rangeOf(period, days, calendar);
  const before = rangeOf(stepPeriod(period, -1), days, calendar);
  if (period.length === 'all' || range.first > calendar.today || (days[0]?.day ?? Infinity) > before.first)
    return null;
  return range.last > calendar.today ? soFar(before, before.first + calendar.today - range.first) : before;
}

export function hasSessionsIn(period: Period, days: readonly DayTotals[], calendar: Calendar): boolean {
  return daysWithin(days, rangeOf(period, days, calendar)).length > 0;
}

/** The last 30 days, unless all the work lies outside them. */
export function openingPeriod(days: readonly DayTotals[], calendar: Calendar): Period {
  const recent: Period = { length: '30', stepsBack: 0 };
  return days.length === 0 || hasSessionsIn(recent, days, calendar) ? recent : ALL_TIME;
}

export type BarUnit = 'day' | CalendarUnit;

/** Past this, a month would be thinner than a pixel on a phone. */
const MOST_DAYS_IN_MONTHS = 15 * 365;

export function barUnitFor(range: DayRange, mostDayBars = 92): BarUnit {
  const days = dayCount(range);
  if (days <= mostDayBars) return 'day';
  if (days <= 366) return 'week';
  return days <= MOST_DAYS_IN_MONTHS ? 'month' : 'year';
}

const UNIT_AROUND: Record<BarUnit, (day: Day, weekStart: WeekStart) => DayRange> = {
  day: (day) => ({ first: day, last: day }),
  week: weekOf,
  month: monthOf,
  year: yearOf,
};

const unitAround = (day: Day, unit: BarUnit, weekStart: WeekStart) => UNIT_AROUND[unit](day, weekStart);

/** Cuts a range at calendar boundaries. The first and last pieces may be part of a unit. */
export function splitRange(range: DayRange, unit: BarUnit, weekStart: WeekStart): DayRange[] {
  const pieces: DayRange[] = [];
  for (let first = range.first; first <= range.last;) {
    const last = Math.min(unitAround(first, unit, weekStart).last, range.last);
    pieces.push({ first, last });
    first = last + 1;
  }
  return pieces;
}
