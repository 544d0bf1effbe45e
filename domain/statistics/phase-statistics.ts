import { monthOf, weekOf, yearOf, type Calendar, type Day, type DayRange } from '../calendar';
import type { PhaseFilter } from '../phases';
import { MINUTE_MS, SECOND_MS } from '../time-units';
import { longestOf, medianLengthOf, shortestFrom, type Lengths } from './lengths';
import { amountOf, paceOf, type Measure } from './measure';
import type { PaceRange, PhaseTally } from './phase-tally';
import { mostFrequentPlace, type FrequentPlace } from './places';
import { streaksOf, type Streaks } from './streaks';
import { dayLogOf, phasesOf, type Tally } from './tally';
import {
  SHORTEST_MS_WITH_PACE,
  averageSecondsOf,
  daysWithin,
  gainedOf,
  secondsOf,
  totalsWithin,
  type DayTotals,
} from './totals';
import { usualWeekSecondsOf } from './usual-week';
import { workTimesOf, type RankedBy, type Slot } from './work-times';

export interface BestSlot {
  value: number;
  by: RankedBy;
}

/** The figures that follow the phase filter. docs/statistics.md defines each. */
export interface PhaseStatistics extends Streaks {
  /** For All, `words`. The next seven are in it. */
  measure: Measure;
  amount: number;
  amountToday: number;
  amountThisWeek: number;
  bestDayByAmount: DayTotals | null;
  pace: number | null;
  topPace: number | null;
  lowestPace: number | null;

  totalWords: number;
  wordsGained: number;
  wordsCut: number;
  wordsRevised: number;
  revisedPerHour: number | null;
  totalSeconds: number;
  sessionCount: number;
  averageSessionSeconds: number | null;
  medianSessionSeconds: number | null;
  longestSessionSeconds: number | null;
  averageWordsPerHour: number | null;
  bestWordsPerHour: number | null;
  worstWordsPerHour: number | null;
  wordsToday: number;
  wordsThisWeek: number;
  wordsThisMonth: number;
  wordsThisYear: number;
  secondsToday: number;
  secondsThisWeek: number;
  usualWeekSeconds: number | null;
  sessionsToday: number;
  bestDayByWords: DayTotals | null;
  bestDayByTime: DayTotals | null;
  activeDays: number;
  lastActiveDay: Day | null;
  averageWordsPerActiveDay: number | null;
  mostProductiveWeekday: BestSlot | null;
  mostProductiveHour: BestSlot | null;
  mostFrequentPlace: FrequentPlace | null;
  days: readonly DayTotals[];
}

const finiteOrNull = (value: number) => (Number.isFinite(value) ? value : null);
const bestSlot = (slot: Slot | null, by: RankedBy) => slot && { value: slot.value, by };

function paceRangeOf(measure: Measure, phases: readonly PhaseTally[], lengths: Lengths): PaceRange {
  if (measure === 'time') {
    const shortest = shortestFrom(SHORTEST_MS_WITH_PACE, lengths);
    return { top: Math.max(shortest, longestOf(lengths)) / MINUTE_MS, lowest: shortest / MINUTE_MS };
  }
  return {
    top: Math.max(...phases.map(({ paces }) => paces[measure].top)),
    lowest: Math.min(...phases.map(({ paces }) => paces[measure].lowest)),
  };
}

/** `total` is the manuscript's, which All shows. */
export function phaseStatisticsOf(
  tally: Tally,
  filter: PhaseFilter,
  total: number,
  calendar: Calendar,
  heldDays: readonly Day[],
): PhaseStatistics {
  const { today, weekStart } = calendar;
  const measure = filter === 'all' ? 'words' : tally.measures[filter];
  const phases = phasesOf(filter).map((phase) => tally.phases[phase]);
  const { days, runs, bestDays } = dayLogOf(tally, filter);
  const sumWithin = (range: DayRange, name: 'words' | 'ms') =>
    daysWithin(days, range).reduce((sum, totals) => sum + totals[name], 0);
  const times = workTimesOf(tally, filter, weekStart);
  const { totals } = times;
  const thisDay = totalsWithin(days, { first: today, last: today });
  const thisWeek = totalsWithin(days, weekOf(today, weekStart));
  const lengths = phases.flatMap((phase) => phase.lengths);
  const paces = paceRangeOf(measure, phases, lengths);
  const speeds = paceRangeOf('words', phases, lengths);
  return {
    measure,
    amount: amountOf(measure, totals),
    amountToday: amountOf(measure, thisDay),
    amountThisWeek: amountOf(measure, thisWeek),
    pace: paceOf(measure, totals),
    topPace: finiteOrNull(paces.top),
    lowestPace: finiteOrNull(paces.lowest),

    totalWords: filter === 'all' ? total : totals.words,
    wordsGained: gainedOf(totals),
    wordsCut: totals.cut,
    wordsRevised: totals.revised,
    revisedPerHour: paceOf('revised', totals),
    totalSeconds: secondsOf(totals),
    sessionCount: totals.sessions,
    averageSessionSeconds: averageSecondsOf(totals),
    medianSessionSeconds: finiteOrNull(medianLengthOf(lengths) / SECOND_MS),
    longestSessionSeconds: finiteOrNull(longestOf(lengths) / SECOND_MS),
    averageWordsPerHour: paceOf('words', totals),
    bestWordsPerHour: finiteOrNull(speeds.top),
    worstWordsPerHour: finiteOrNull(speeds.lowest),
    wordsToday: thisDay.words,
    wordsThisWeek: thisWeek.words,
    wordsThisMonth: sumWithin(monthOf(today), 'words'),
    wordsThisYear: sumWithin(yearOf(today), 'words'),
    secondsToday: secondsOf(thisDay),
    secondsThisWeek: secondsOf(thisWeek),
    usualWeekSeconds: usualWeekSecondsOf(
      (range) => sumWithin(range, 'ms') / SECOND_MS,
      days[0]?.day,
      calendar,
    ),
    sessionsToday: thisDay.sessions,
    ...streaksOf(runs, calendar, heldDays),
    bestDayByWords: bestDays.words ?? null,
    bestDayByTime: bestDays.time ?? null,
    bestDayByAmount: bestDays[measure] ?? null,
    activeDays: days.length,
    lastActiveDay: days.at(-1)?.day ?? null,
    averageWordsPerActiveDay: days.length === 0 ? null : totals.words / days.length,
    mostProductiveWeekday: bestSlot(times.bestWeekday, times.by),
    mostProductiveHour: bestSlot(times.bestHour, times.hoursBy),
    mostFrequentPlace: mostFrequentPlace(phases.map((phase) => phase.places)),
    days,
  };
}
