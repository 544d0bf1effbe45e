import { dayOfIso, type Day } from '../calendar';
import type { Project } from '../records';
import { progressPercent } from './progress';
import { daysWithin, sumOf, totalsWithin, type DayTotals } from './totals';

export type Goals = Pick<Project, 'startCount' | 'targetWords' | 'deadline' | 'dailyGoalWords'>;

/** The active days behind the projected finish. */
export const PACE_DAYS = 14;
/** The calendar days behind the likely finish, at most and at least. */
export const REAL_PACE_DAYS = 28;
export const FEWEST_REAL_PACE_DAYS = 7;
const MOST_PROJECTED_DAYS = 36_500;
/** A finish with fewer days to spare is on track, rather than early. */
const FEWEST_DAYS_EARLY = 7;

interface TargetFigures {
  progressPercent: number | null;
  wordsRemaining: number | null;
  daysToDeadline: number | null;
  requiredPerDay: number | null;
  todayTarget: number | null;
}

/** The one answer to "will I finish in time?". It rests on the likely finish alone. */
export type Verdict =
  | { kind: 'noTarget' }
  | { kind: 'reached'; wordsOver: number }
  | { kind: 'deadlinePassed'; finish: Day | null }
  | { kind: 'tooSoon'; daysToWait: number }
  | { kind: 'noGain' }
  | { kind: 'overACentury' }
  | { kind: 'noDeadline'; finish: Day }
  | { kind: 'early' | 'onTrack' | 'late'; finish: Day; daysFromDeadline: number };

export interface GoalStatistics extends TargetFigures {
  /** If every day from now is like the recent active days, which gave `recentPace` words each. */
  projectedFinish: Day | null;
  recentPace: number | null;
  /** At `realPace` words a day, the mean of the last `realPaceDays` calendar days, days off included. */
  likelyFinish: Day | null;
  realPace: number | null;
  realPaceDays: number;
  verdict: Verdict;
}

export function targetFiguresOf(
  { targetWords, deadline }: Goals,
  total: number,
  wordsToday: number,
  today: Day,
): TargetFigures {
  const wordsRemaining = targetWords === null ? null : Math.max(0, targetWords - total);
  const daysToDeadline = deadline === null ? null : Math.max(0, dayOfIso(deadline) - today + 1);
  const eachDay = (alreadyDone: number) =>
    wordsRemaining === null || !daysToDeadline
      ? null
      : wordsRemaining && Math.ceil((wordsRemaining + alreadyDone) / daysToDeadline);
  return {
    progressPercent: progressPercent(total, targetWords),
    wordsRemaining,
    daysToDeadline,
    requiredPerDay: eachDay(0),
    todayTarget: eachDay(Math.max(0, wordsToday)),
  };
}

/** Kept as a fraction: dividing last stops an exact number of days from being rounded up to one more. */
interface DailyPace {
  words: number;
  days: number;
}

function recentPaceOf(days: readonly DayTotals[], today: Day): DailyPace | null {
  const before = daysWithin(days, { first: -Infinity, last: today - 1 }).slice(-PACE_DAYS);
  const recent = before.length > 0 ? before : daysWithin(days, { first: today, last: today });
  return recent.length > 0 ? { words: sumOf(recent).words, days: recent.length } : null;
}

function finishAt(
  pace: DailyPace | null,
  remaining: number | null,
  wordsToday: number,
  today: Day,
): Day | null {
  if (!remaining || !pace || pace.words <= 0) return null;
  const stillToday = Math.max(0, pace.words - Math.max(0, wordsToday) * pace.days);
  const daysAfter = Math.max(0, Math.ceil((remaining * pace.days - stillToday) / pace.words));
  return daysAfter > MOST_PROJECTED_DAYS ? null : today + daysAfter;
}

function verdictOf(
  { targetWords, deadline }: Goals,
  total: number,
  figures: Omit<GoalStatistics, 'verdict'>,
): Verdict {
  const { likelyFinish: finish, realPace } = figures;
  if (targetWords === null) return { kind: 'noTarget' };
  if (total >= targetWords) return { kind: 'reached', wordsOver: total - targetWords };
  if (figures.daysToDeadline === 0) return { kind: 'deadlinePassed', finish };
  if (realPace === null) return { kind: 'tooSoon', daysToWait: FEWEST_REAL_PACE_DAYS - figures.realPaceDays };
  if (finish === null) return { kind: realPace > 0 ? 'overACentury' : 'noGain' };
  if (deadline === null) return { kind: 'noDeadline', finish };
  const spare = dayOfIso(deadline) - finish;
  const kind = spare < 0 ? 'late' : spare < FEWEST_DAYS_EARLY ? 'onTrack' : 'early';
  return { kind, finish, daysFromDeadline: Math.abs(spare) };
}

export function goalStatisticsOf(
  goals: Goals,
  total: number,
  days: readonly DayTotals[],
  today: Day,
): GoalStatistics {
  const wordsFrom = (first: Day, last: Day) => totalsWithin(days, { first, last }).words;
  const wordsToday = wordsFrom(today, today);
  const target = targetFiguresOf(goals, total, wordsToday, today);
  const recent = recentPaceOf(days, today);
  const realPaceDays = Math.max(0, Math.min(REAL_PACE_DAYS, today - (days[0]?.day ?? today)));
  const real =
    realPaceDays < FEWEST_REAL_PACE_DAYS
      ? null
      : { words: wordsFrom(today - realPaceDays, today - 1), days: realPaceDays };
  const figures = {
    ...target,
    projectedFinish: finishAt(recent, target.wordsRemaining, wordsToday, today),
    recentPace: recent && recent.words / recent.days,
    likelyFinish: finishAt(real, target.wordsRemaining, wordsToday, today),
    realPace: real && real.words / real.days,
    realPaceDays,
  };
  return { ...figures, verdict: verdictOf(goals, total, figures) };
}
