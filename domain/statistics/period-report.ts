import type { Calendar, DayRange, WeekStart } from '../calendar';
import { byFilter, byPhase, PHASES, type PhaseFilter } from '../phases';
import { sessionDay } from '../sessions/days';
import type { Measures } from './measure';
import { barUnitFor, rangeOf, rangeToCompare, splitRange, type BarUnit, type Period } from './periods';
import { dayLogOf, tallySessions, type Tally } from './tally';
import {
  itemsWithin,
  sumOf,
  sumOfAmounts,
  totalsOfSessions,
  totalsWithin,
  type Amounts,
  type Totals,
} from './totals';
import { workTimesOf, type WorkTimes } from './work-times';

export type TotalsByFilter = Record<PhaseFilter, Totals>;

export interface Bar {
  range: DayRange;
  totals: Record<PhaseFilter, Amounts>;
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

function amountsByFilter(tally: Tally, range: DayRange): Bar['totals'] {
  const phases = byPhase((phase) => totalsWithin(tally.phases[phase].days, range));
  return { all: sumOfAmounts(PHASES.map((phase) => phases[phase])), ...phases };
}

function totalsByFilter(sessions: Tally['sessions']): TotalsByFilter {
  const phases = byPhase((phase) => totalsOfSessions(sessions.filter((session) => session.phase === phase)));
  return { all: sumOf(PHASES.map((phase) => phases[phase])), ...phases };
}

export function barsOf(tally: Tally, range: DayRange, unit: BarUnit, weekStart: WeekStart): Bar[] {
  return splitRange(range, unit, weekStart).map((piece) => ({
    range: piece,
    totals: amountsByFilter(tally, piece),
  }));
}

export function periodReportOf(tally: Tally, period: Period, calendar: Calendar): PeriodReport {
  const { weekStart } = calendar;
  const range = rangeOf(period, tally.days, calendar);
  const before = rangeToCompare(period, tally.days, calendar);
  const sessionsWithin = (days: DayRange) =>
    itemsWithin(tally.sessions, days, (session) => sessionDay(session, calendar));
  // Days have lost the hours and the paces, so a shorter period tallies its own sessions again.
  const ownTally = period.length === 'all' ? tally : tallySessions(sessionsWithin(range), calendar);
  const workTimes = byFilter((filter) => workTimesOf(ownTally, filter, weekStart, tally.measures));
  const barUnit = barUnitFor(range);
  return {
    period,
    range,
    hasEarlierWork: (tally.days[0]?.day ?? Infinity) < range.first,
    totals: byFilter((filter) => workTimes[filter].totals),
    totalsBefore: before && totalsByFilter(sessionsWithin(before)),
    tally: ownTally,
    measures: tally.measures,
    activeDays: byFilter((filter) => dayLogOf(ownTally, filter).days.length),
    barUnit,
    bars: barsOf(tally, range, barUnit, weekStart),
    workTimes,
  };
}
