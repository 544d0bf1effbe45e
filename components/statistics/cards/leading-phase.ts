import type { Phase, PhaseFilter } from '@/domain/phases';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { phasesOf } from '@/domain/statistics/tally';

/** Phases have different units, so All goes by one: that with the most time in the period, or the most sessions. */
export function leadingPhaseOf({ totals }: PeriodReport, filter: PhaseFilter): Phase {
  return phasesOf(filter).reduce((leader, phase) =>
    (totals[phase].ms - totals[leader].ms || totals[phase].sessions - totals[leader].sessions) > 0
      ? phase
      : leader,
  );
}
