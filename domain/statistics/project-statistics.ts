import type { Calendar, Day } from '../calendar';
import { byFilter, type PhaseFilter } from '../phases';
import { goalStatisticsOf, type DraftWork, type GoalStatistics, type Goals } from './goal-statistics';
import { phaseStatisticsOf, type PhaseStatistics } from './phase-statistics';
import type { Tally } from './tally';
import { timeShareOf, type TimeShare } from './time-share';

export interface ProjectStatistics extends Record<PhaseFilter, PhaseStatistics> {
  /** These ignore the phase filter. */
  project: GoalStatistics & { timeShare: TimeShare | null };
}

/**
 * Every figure under all five filters at once, so that changing the filter computes nothing. `tally` is that of the
 * manuscript's sessions. A held day is one on which a running timer or an unsaved part began.
 */
export function projectStatisticsOf(
  tally: Tally,
  goals: Goals,
  manuscript: DraftWork,
  calendar: Calendar,
  heldDaysOf: (filter: PhaseFilter) => readonly Day[] = () => [],
): ProjectStatistics {
  const figures = byFilter((filter) =>
    phaseStatisticsOf(tally, filter, manuscript.total, calendar, heldDaysOf(filter)),
  );
  return {
    project: {
      timeShare: timeShareOf((phase) => figures[phase].totalSeconds),
      ...goalStatisticsOf(goals, manuscript, calendar),
    },
    ...figures,
  };
}
