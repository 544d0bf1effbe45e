import { dayOfIso, type Day } from '../calendar';
import type { Project } from '../records';
import { progressPercent } from './progress';
import { daysWithin, sumOf, type DayTotals } from './totals';

export type Goals = Pick<Project, 'startCount' | 'targetWords' | 'deadline' | 'dailyGoalWords'>;

export const PACE_DAYS = 14;
const MOST_PROJECTED_DAYS = 36_500;

export interface GoalStatistics {
  progressPercent: number | null;
  wordsRemaining: number | null;
  daysToDeadline: number | null;
  requiredPerDay: number | null;
  projectedFinish: Day | null;
  /** Words a day over the recent active days that the projection rests on. */
  recentPace: number | null;
}

function projectFinish(remaining: number | null, recent: readonly DayTotals[], today: Day): Day | null {
  const { words } = sumOf(recent);
  if (!remaining || words <= 0) return null;
  // Dividing last keeps an exact number of days from being rounded up to one more.
  const daysNeeded = Math.ceil((remaining * recent.length) / words);
  const firstDay = recent.at(-1)?.day === today ? today + 1 : today;
  return daysNeeded > MOST_PROJECTED_DAYS ? null : firstDay + daysNeeded - 1;
}

export function goalStatisticsOf(
  goals: Goals,
  total: number,
  days: readonly DayTotals[],
  today: Day,
): GoalStatistics {
  const { targetWords, deadline } = goals;
  const wordsRemaining = targetWords === null ? null : Math.max(0, targetWords - total);
  const daysToDeadline = deadline === null ? null : Math.max(0, dayOfIso(deadline) - today + 1);
  const recent = daysWithin(days, { first: -Infinity, last: today }).slice(-PACE_DAYS);
  return {
    progressPercent: progressPercent(total, targetWords),
    wordsRemaining,
    daysToDeadline,
    requiredPerDay:
      wordsRemaining !== null && daysToDeadline ? Math.ceil(wordsRemaining / daysToDeadline) : null,
    projectedFinish: projectFinish(wordsRemaining, recent, today),
    recentPace: recent.length === 0 ? null : sumOf(recent).words / recent.length,
  };
}
