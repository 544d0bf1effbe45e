import type { Calendar, DayRange, WeekStart } from '../calendar';
import { byFilter, byPhase, PHASES, type PhaseFilter } from '../phases';
import { sessionDay } from '../sessions/days';
import type { Measures } from './measure';
import { barUnitFor, rangeOf, rangeToCompare, splitRange, type BarUnit, type Period } from './periods';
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
  /** Over `rangeToCompare`, if there is one. */
  totalsBefore: TotalsByFilter | null;
  /** Of the period's own sessions. */
  tally: Tally;
  /** Those of the whole history, so that a phase keeps its unit from one period to the next. */
  measures: Measures;
  activeDays: Record<PhaseFilter, number>;
  barUnit: BarUnit;
  bars: Bar[];
  workTimes: Record<PhaseFilter, WorkTimes>;
}

function totalsByFilter(tally: Tally, range: DayRange): TotalsByFilter {
  const phases = byPhase((phase) => totalsWithin(tally.phases[phase].days, range));
  return { all: sumOf(PHASES.map((phase) => phases[phase])), ...phases };
}

export function barsOf(tally: Tally, range: DayRange, unit: BarUnit, weekStart: WeekStart): Bar[] {
  return splitRange(range, unit, weekStart).map((piece) => ({
    range: piece,
    totals: totalsByFilter(tally, piece),
  }));
}

/** Day totals have lost the hour, so a shorter period tallies its own sessions again. */
function tallyWithin(tally: Tally, range: DayRange, calendar: Calendar): Tally {
  return tallySessions(
    itemsWithin(tally.sessions, range, (session) => sessionDay(session, calendar)),
    calendar,
  );
}

export function periodReportOf(tally: Tally, period: Period, calendar: Calendar): PeriodReport {
  const { weekStart } = calendar;
  const range = rangeOf(period, tally.days, calendar);
  const before = rangeToCompare(period, tally.days, calendar);
  const ownTally = period.length === 'all' ? tally : tallyWithin(tally, range, calendar);
  const workTimes = byFilter((filter) => workTimesOf(ownTally, filter, weekStart, tally.measures));
  const barUnit = barUnitFor(range);
  return {
    period,
    range,
    hasEarlierWork: (tally.days[0]?.day ?? Infinity) < range.first,
    totals: byFilter((filter) => workTimes[filter].totals),
    totalsBefore: before && totalsByFilter(tally, before),
    tally: ownTally,
    measures: tally.measures,
    activeDays: byFilter((filter) => activeDaysOf(ownTally, filter).length),
    barUnit,
    bars: barsOf(tally, range, barUnit, weekStart),
    workTimes,
  };
}
