import type { Calendar } from '../calendar';
import { byFilter, type PhaseFilter } from '../phases';
import { goalFiguresOf, type GoalFigures, type Goals } from './goal-figures';
import { phaseFiguresOf, type PhaseFigures } from './phase-figures';
import type { Tally } from './tally';
import { timeShareOf, type TimeShare } from './time-share';

export interface ProjectStatistics extends Record<PhaseFilter, PhaseFigures> {
  /** These ignore the phase filter. */
  project: GoalFigures & { timeShare: TimeShare | null };
}

/** Every figure under all five filters at once, so that changing the filter computes nothing. */
export function projectStatisticsOf(tally: Tally, goals: Goals, calendar: Calendar): ProjectStatistics {
  const figures = byFilter((filter) => phaseFiguresOf(tally, filter, goals.startCount, calendar));
  return {
    project: {
      timeShare: timeShareOf((phase) => figures[phase].totalSeconds),
      ...goalFiguresOf(goals, figures.all.totalWords, tally.days, calendar.today),
    },
    ...figures,
  };
}
