import { monthOf, weekOf, yearOf, type Calendar, type Day } from '../calendar';
import type { PhaseFilter } from '../phases';
import { dayRecordsOf, type DayRecords } from './day-records';
import { paceOf } from './pace';
import { mostFrequentPlace, type FrequentPlace } from './places';
import { sessionLengthsOf, type SessionLengths } from './session-lengths';
import { weekStreakOf } from './streaks';
import { activeDaysOf, phasesOf, type Tally } from './tally';
import { averageSecondsOf, gainedOf, secondsOf, speedOf, totalsWithin, type DayTotals } from './totals';
import { workTimesOf, type RankedBy, type Slot } from './work-times';

export interface BestSlot {
  value: number;
  by: RankedBy;
}

/** The figures that follow the phase filter. docs/statistics.md defines each. */
export interface PhaseStatistics extends DayRecords, SessionLengths {
  totalWords: number;
  wordsGained: number;
  wordsCut: number;
  wordsRevised: number;
  revisedPerHour: number | null;
  totalSeconds: number;
  sessionCount: number;
  averageSessionSeconds: number | null;
  averageWordsPerHour: number | null;
  bestWordsPerHour: number | null;
  worstWordsPerHour: number | null;
  /** The most words cut an hour in one session, as a positive number. */
  fastestCutPerHour: number | null;
  wordsToday: number;
  wordsThisWeek: number;
  wordsThisMonth: number;
  wordsThisYear: number;
  secondsToday: number;
  secondsThisWeek: number;
  sessionsToday: number;
  weekStreak: number;
  activeDays: number;
  averageWordsPerActiveDay: number | null;
  mostProductiveWeekday: BestSlot | null;
  mostProductiveHour: BestSlot | null;
  mostFrequentPlace: FrequentPlace | null;
  days: readonly DayTotals[];
}

const finiteOrNull = (value: number) => (Number.isFinite(value) ? value : null);
const bestSlot = (slot: Slot | null, by: RankedBy) => slot && { value: slot.value, by };

export function phaseStatisticsOf(
  tally: Tally,
  filter: PhaseFilter,
  startCount: number,
  { today, weekStart }: Calendar,
  heldDays: readonly Day[],
): PhaseStatistics {
  const phases = phasesOf(filter).map((phase) => tally.phases[phase]);
  const days = activeDaysOf(tally, filter);
  const times = workTimesOf(tally, filter, weekStart);
  const { totals } = times;
  const thisDay = totalsWithin(days, { first: today, last: today });
  const thisWeek = totalsWithin(days, weekOf(today, weekStart));
  return {
    totalWords: totals.words + (filter === 'all' ? startCount : 0),
    wordsGained: gainedOf(totals),
    wordsCut: totals.cut,
    wordsRevised: totals.revised,
    revisedPerHour: paceOf('wordsRevised', totals),
    totalSeconds: secondsOf(totals),
    sessionCount: totals.sessions,
    averageSessionSeconds: averageSecondsOf(totals),
    ...sessionLengthsOf(phases.map((phase) => phase.lengths)),
    averageWordsPerHour: speedOf(totals),
    bestWordsPerHour: finiteOrNull(Math.max(...phases.map((phase) => phase.fastest))),
    worstWordsPerHour: finiteOrNull(Math.min(...phases.map((phase) => phase.slowest))),
    fastestCutPerHour: Math.max(...phases.map((phase) => phase.fastestCut)) || null,
    wordsToday: thisDay.words,
    wordsThisWeek: thisWeek.words,
    wordsThisMonth: totalsWithin(days, monthOf(today)).words,
    wordsThisYear: totalsWithin(days, yearOf(today)).words,
    secondsToday: secondsOf(thisDay),
    secondsThisWeek: secondsOf(thisWeek),
    sessionsToday: thisDay.sessions,
    ...dayRecordsOf(days, today, heldDays),
    weekStreak: weekStreakOf(days, today, weekStart, heldDays),
    activeDays: days.length,
    averageWordsPerActiveDay: days.length === 0 ? null : totals.words / days.length,
    mostProductiveWeekday: bestSlot(times.bestWeekday, times.by),
    mostProductiveHour: bestSlot(times.bestHour, times.hoursBy),
    mostFrequentPlace: mostFrequentPlace(phases.map((phase) => phase.places)),
    days,
  };
}
