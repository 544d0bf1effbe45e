import type { Day } from '@/domain/calendar';
import { formatNumber } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import { paceOf } from '@/domain/statistics/measure';
import type { Bar, PeriodReport } from '@/domain/statistics/period-report';
import type { Totals } from '@/domain/statistics/totals';

import type { Measure } from './daily-columns';
import { formatPace } from '@/domain/statistics/measure-wording';
import { workDone } from './wording';

export function barReading(
  totals: Totals,
  measure: Measure,
  filter: PhaseFilter,
  kinds: PeriodReport['measures'],
): string {
  if (measure !== 'speed' || filter === 'all') return workDone(totals);
  const pace = paceOf(kinds[filter], totals);
  return pace === null ? workDone(totals) : formatPace(kinds[filter], pace);
}

/** How a day's net words, of all phases, stand against the daily goal. */
export function goalReading({ range, totals: { all } }: Bar, goal: number, today: Day): string | undefined {
  if (all.sessions === 0) return undefined;
  if (all.words >= goal) return 'Goal met';
  const short = formatNumber(goal - all.words);
  return range.last < today ? `Goal missed by ${short}` : `${short} to the goal`;
}
