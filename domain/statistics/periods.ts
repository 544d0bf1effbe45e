import { dayCount, monthOf, weekOf, yearOf, type Day, type DayRange, type WeekStart } from '../calendar';
import { totalsWithin, type DayTotals } from './totals';

export const PERIOD_LENGTHS = ['7', '30', '90', '365', 'all'] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

/** Counted from today, so that it moves on at midnight. */
export interface Period {
  length: PeriodLength;
  stepsBack: number;
}

export const ALL_TIME: Period = { length: 'all', stepsBack: 0 };

const SHORTEST_RANGE_DAYS = 7;

export function readPeriod(lengthText: string | undefined, stepsText = ''): Period | undefined {
  const length = PERIOD_LENGTHS.find((known) => known === lengthText);
  if (length === 'all') return ALL_TIME;
  return length && { length, stepsBack: /^\d{1,4}$/.test(stepsText) ? Number(stepsText) : 0 };
}

export function rangeOf({ length, stepsBack }: Period, days: readonly DayTotals[], today: Day): DayRange {
  if (length === 'all') {
    return {
      first: Math.min(days[0]?.day ?? today, today - SHORTEST_RANGE_DAYS + 1),
      last: Math.max(days.at(-1)?.day ?? today, today),
    };
  }
  const last = today - stepsBack * Number(length);
  return { first: last - Number(length) + 1, last };
}

export function rangeBefore(range: DayRange): DayRange {
  return { first: range.first - dayCount(range), last: range.first - 1 };
}

/** The last 30 days, unless all the work lies outside them. */
export function openingPeriod(days: readonly DayTotals[], today: Day): Period {
  const recent: Period = { length: '30', stepsBack: 0 };
  const idle = days.length > 0 && totalsWithin(days, rangeOf(recent, days, today)).sessions === 0;
  return idle ? ALL_TIME : recent;
}

export type BarUnit = 'day' | 'week' | 'month' | 'year';

/** Past this, a month would be thinner than a pixel on a phone. */
const MOST_DAYS_IN_MONTHS = 15 * 365;

export function barUnitFor(range: DayRange): BarUnit {
  const days = dayCount(range);
  if (days <= 90) return 'day';
  if (days <= 365) return 'week';
  return days <= MOST_DAYS_IN_MONTHS ? 'month' : 'year';
}

const UNIT_AROUND: Record<BarUnit, (day: Day, weekStart: WeekStart) => DayRange> = {
  day: (day) => ({ first: day, last: day }),
  week: weekOf,
  month: monthOf,
  year: yearOf,
};

/** Cuts a range at calendar boundaries. The first and last pieces may be part of a unit. */
export function splitRange(range: DayRange, unit: BarUnit, weekStart: WeekStart): DayRange[] {
  const pieces: DayRange[] = [];
  for (let first = range.first; first <= range.last;) {
    const last = Math.min(UNIT_AROUND[unit](first, weekStart).last, range.last);
    pieces.push({ first, last });
    first = last + 1;
  }
  return pieces;
}
