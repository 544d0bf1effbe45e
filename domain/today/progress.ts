import { formatCount, formatDuration, formatNumber } from '../format';
import type { Project } from '../records';
import { describeAddedAndCut } from '../sessions/list-wording';
import { progressPercent } from '../statistics/progress';
import type { TodayStatistics } from '../statistics/today-statistics';

export interface DayProgress {
  words: string;
  addedAndCut: string | null;
  /** Of the daily goal, or else of today's target. */
  percent: number | null;
}

/** Null for a project with nothing to aim at and no work today. One that is not active aims at nothing. */
export function dayProgressOf(project: Project, today: TodayStatistics<unknown>): DayProgress | null {
  const { status, dailyGoalWords, deadline } = project;
  const aiming = status === 'active' && (dailyGoalWords !== null || deadline !== null);
  if (!aiming && today.sessions.length === 0) return null;
  // A target that has been reached asks for nothing more.
  const aim = (aiming && (dailyGoalWords ?? today.todayTarget)) || null;
  const { words, added, cut, seconds } = today;
  const done = added + cut === 0 && seconds > 0 ? formatDuration(seconds) : formatCount(words, 'word');
  return {
    words: `${aim === null ? done : `${formatNumber(words)} of ${formatNumber(aim)}`} today`,
    addedAndCut: describeAddedAndCut(added, cut),
    percent: progressPercent(words, aim),
  };
}
