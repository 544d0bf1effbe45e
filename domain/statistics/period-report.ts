import type { Calendar, DayRange } from '../calendar';
import { PHASES, byFilter, byPhase, type PhaseFilter } from '../phases';
import { sessionDay } from '../sessions/days';
import { barUnitFor, rangeBefore, rangeOf, splitRange, type BarUnit, type Period } from './periods';
import { activeDaysOf, tallySessions, type Tally } from './tally';
import { itemsWithin, sumOf, totalsWithin, type Totals } from './totals';
import { workTimesOf, type WorkTimes } from './work-times';

export type TotalsByFilter = Record<PhaseFilter, Totals>;

export interface Bar {
  range: DayRange;
  totals: TotalsByFilter;
}

/** All that the charts draw for one period, under every filter. */
export interface PeriodReport {
  period: Period;
  range: DayRange;
  hasEarlierWork: boolean;
  totals: TotalsByFilter;
  /** The period of the same length just before this one. */
  totalsBefore: TotalsByFilter;
  activeDays: Record<PhaseFilter, number>;
  barUnit: BarUnit;
  bars: Bar[];
  workTimes: Record<PhaseFilter, WorkTimes>;
}

function totalsByFilter(tally: Tally, range: DayRange): TotalsByFilter {
  const phases = byPhase((phase) => totalsWithin(tally.phases[phase].days, range));
  return { all: sumOf(PHASES.map((phase) => phases[phase])), ...phases };
}

/** Day totals have lost the hour, so a shorter period tallies its own sessions again. */
function tallyWithin(tally: Tally, range: DayRange, calendar: Calendar): Tally {
  return tallySessions(
    itemsWithin(tally.sessions, range, (session) => sessionDay(session, calendar)),
    calendar,
  );
}

export function periodReportOf(tally: Tally, period: Period, calendar: Calendar): PeriodReport {
  const { today, weekStart } = calendar;
  const range = rangeOf(period, tally.days, today);
  const ownTally = period.length === 'all' ? tally : tallyWithin(tally, range, calendar);
  const workTimes = byFilter((filter) => workTimesOf(ownTally, filter, weekStart));
  const barUnit = barUnitFor(range);
  return {
    period,
    range,
    hasEarlierWork: (tally.days[0]?.day ?? Infinity) < range.first,
    totals: byFilter((filter) => workTimes[filter].totals),
    totalsBefore: totalsByFilter(tally, rangeBefore(range)),
    activeDays: byFilter((filter) => activeDaysOf(ownTally, filter).length),
    barUnit,
    bars: splitRange(range, barUnit, weekStart).map((piece) => ({
      range: piece,
      totals: totalsByFilter(tally, piece),
    })),
    workTimes,
  };
}
