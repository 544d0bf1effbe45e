import { yearOf } from '@/domain/calendar';
import type { ColumnData, Segment } from '@/domain/charts/columns';
import type { Labelling } from '@/domain/charts/labels';
import { formatDayMonth, formatShortMonth, formatYear } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import type { Bar, PeriodReport } from '@/domain/statistics/period-report';
import type { BarUnit } from '@/domain/statistics/periods';
import { phasesOf } from '@/domain/statistics/tally';
import { gainedOf, secondsOf, shownSpeedOf } from '@/domain/statistics/totals';

export type Measure = 'words' | 'minutes' | 'speed';

export const DAYS_IN_UNIT: Record<BarUnit, number> = { day: 1, week: 7, month: 30, year: 365 };
const MOST_BARS_WITH_MONTH_NAMES = 30;

function segmentsOf({ totals }: Bar, filter: PhaseFilter, measure: Measure): Segment[] {
  if (measure === 'speed') {
    const value = shownSpeedOf(totals[filter]);
    return value === null ? [] : [{ phase: filter, value }];
  }
  const segments = phasesOf(filter)
    .filter((phase) => totals[phase].sessions > 0)
    .flatMap((phase) => {
      const work = totals[phase];
      // Gains and cuts are drawn apart, so that a day of both does not look like a day of nothing.
      const values = measure === 'words' ? [gainedOf(work), -work.cut] : [secondsOf(work) / 60];
      return values.map((value) => ({ phase, value }));
    });
  const sized = segments.filter(({ value }) => value !== 0);
  // Work without words keeps one sliver, to tell it from a day off.
  return sized.length > 0 ? sized : segments.slice(0, 1);
}

function labellingOf({ bars, barUnit }: PeriodReport): Labelling {
  const startOf = (index: number) => bars[index]!.range.first;
  const label = (format: (day: number) => string, steps: number[], anchor = bars.length - 1) => ({
    steps,
    anchor,
    textOf: (index: number) => format(startOf(index)),
  });
  if (barUnit === 'day') return label(formatDayMonth, [1, 2, 3, 7, 14, 21, 28, 42]);
  if (barUnit === 'week') return label(formatDayMonth, [2, 4, 6, 8, 12, 16, 24]);
  if (barUnit === 'year') return label(formatYear, [1, 2, 5, 10, 25, 50, 100]);
  if (bars.length <= MOST_BARS_WITH_MONTH_NAMES)
    return label((day) => `${formatShortMonth(day)} ${formatYear(day)}`, [2, 3, 4, 6, 12]);
  const january = bars.findLastIndex(({ range }) => range.first === yearOf(range.first).first);
  return label(formatYear, [12, 24, 36, 60], january);
}

export function dailyColumns(
  report: PeriodReport,
  filter: PhaseFilter,
  measure: Measure,
  dailyGoal: number | null,
): ColumnData {
  // A goal in words is no yardstick for research, outlining or editing alone.
  const hasGoal = dailyGoal !== null && measure === 'words' && (filter === 'all' || filter === 'writing');
  return {
    columns: report.bars.map((bar) => segmentsOf(bar, filter, measure)),
    labelling: labellingOf(report),
    guide: hasGoal ? dailyGoal * DAYS_IN_UNIT[report.barUnit] : null,
  };
}
