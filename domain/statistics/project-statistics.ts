import type { Calendar, Day } from '../calendar';
import { byFilter, type Phase, type PhaseFilter } from '../phases';
import { goalStatisticsOf, type GoalStatistics, type Goals } from './goal-statistics';
import { phaseStatisticsOf, type PhaseStatistics } from './phase-statistics';
import type { Tally } from './tally';
import { timeShareOf, type TimeShare } from './time-share';

export interface ProjectStatistics extends Record<PhaseFilter, PhaseStatistics> {
  /** These ignore the phase filter. */
  project: GoalStatistics & { timeShare: TimeShare | null };
}

/** A timer that is still running, or a draft not yet saved. It holds the streak for the day on which it began. */
export interface UnsavedWork {
  phase: Phase;
  day: Day;
}

export function heldDaysOf(unsaved: readonly UnsavedWork[], filter: PhaseFilter): Day[] {
  return unsaved.filter(({ phase }) => filter === 'all' || phase === filter).map(({ day }) => day);
}

/** Every figure under all five filters at once, so that changing the filter computes nothing. */
export function projectStatisticsOf(
  tally: Tally,
  goals: Goals,
  calendar: Calendar,
  unsaved: readonly UnsavedWork[] = [],
): ProjectStatistics {
  const figures = byFilter((filter) =>
    phaseStatisticsOf(tally, filter, goals.startCount, calendar, heldDaysOf(unsaved, filter)),
  );
  return {
    project: {
      timeShare: timeShareOf((phase) => figures[phase].totalSeconds),
      ...goalStatisticsOf(goals, figures.all.totalWords, tally.days, calendar.today),
    },
    ...figures,
  };
}
