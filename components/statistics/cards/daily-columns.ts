import { yearOf, type Day } from '@/domain/calendar';
import type { ColumnData, Segment } from '@/domain/charts/columns';
import type { Labelling } from '@/domain/charts/labels';
import { MOST_MINUTES_ON_AXIS } from '@/domain/charts/value-axis';
import type { NumberedDraft } from '@/domain/drafts/drafts';
import { DRAFT_WORDING } from '@/domain/drafts/wording';
import { formatDayMonth, formatShortMonth, formatYear } from '@/domain/format';
import { byPhase, type Phase, type PhaseFilter } from '@/domain/phases';
import { paceOf, type Measure } from '@/domain/statistics/measure';
import type { Bar, PeriodReport } from '@/domain/statistics/period-report';
import type { BarUnit } from '@/domain/statistics/periods';
import { pacesOver } from '@/domain/statistics/range-paces';
import { phasesOf, type Tally } from '@/domain/statistics/tally';
import { changesWords, gainedOf } from '@/domain/statistics/totals';
import { MINUTE_MS } from '@/domain/time-units';

import { leadingPhaseOf } from './leading-phase';

export type DailyView = 'revised' | 'words' | 'minutes' | 'speed';

type Bars = Pick<PeriodReport, 'bars' | 'barUnit'>;

export const ROLLING_AVERAGES: Record<BarUnit, { days: number; name: string }> = {
  day: { days: 7, name: 'Seven-day average' },
  week: { days: 28, name: 'Four-week average' },
  month: { days: 183, name: 'Six-month average' },
  year: { days: 1096, name: 'Three-year average' },
};

/** Words are drawn as added and as cut, which shows their sum too. */
const VIEW_OF_MEASURE: Record<Measure, DailyView> = {
  words: 'words',
  changed: 'words',
  revised: 'revised',
  time: 'minutes',
};

const MOST_BARS_WITH_MONTH_NAMES = 30;

function labellingOf({ bars, barUnit }: Bars): Labelling {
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

export function barHolding(day: Day | undefined, bars: readonly Bar[]): number | undefined {
  const index = bars.findIndex(({ range }) => day !== undefined && range.first <= day && day <= range.last);
  return index < 0 ? undefined : index;
}

/** Work that has none of what is measured keeps one sliver, to tell it from a day off. */
function orSliver(segments: Segment[]): Segment[] {
  const sized = segments.filter(({ value }) => value !== 0);
  return sized.length > 0 ? sized : segments.slice(0, 1);
}

const workedIn = ({ totals }: Bar, phases: readonly Phase[]) =>
  phases.filter((phase) => totals[phase].sessions > 0);

/** The views that have something to draw, and the one that is in the measure of the period's main phase. */
export function viewsOf(
  report: PeriodReport,
  filter: PhaseFilter,
): { views: DailyView[]; opening: DailyView } {
  const { totals, measures } = report;
  const phases = phasesOf(filter);
  const drawn: Record<DailyView, boolean> = {
    revised: totals[filter].revised > 0,
    words: changesWords(totals[filter]),
    minutes: totals[filter].ms > 0,
    speed: phases.some((phase) => paceOf(measures[phase], totals[phase]) !== null),
  };
  const views = (Object.keys(drawn) as DailyView[]).filter((view) => drawn[view]);
  const own = VIEW_OF_MEASURE[measures[leadingPhaseOf(report, filter)]];
  return { views, opening: drawn[own] ? own : (views[0] ?? 'minutes') };
}

/**
 * Today's goal, on a chart of days up to today in the unit that the draft counts. Earlier goals are not kept, so no
 * past day is said to have met or missed one.
 */
export function goalLineOf(
  { goal, dailyGoalWords }: NumberedDraft,
  view: DailyView,
  { barUnit, range }: PeriodReport,
  filter: PhaseFilter,
  today: Day,
): number | null {
  const inUnit = view === { write: 'words', revise: 'revised', cut: null }[goal];
  const inPhase = filter === 'all' || filter === DRAFT_WORDING[goal].phase;
  return inUnit && inPhase && barUnit === 'day' && range.last >= today ? dailyGoalWords : null;
}

export function wordColumns(report: Bars, filter: PhaseFilter): ColumnData {
  // Gains and cuts are drawn apart, so that a day of both does not look like a day of nothing.
  const segmentsOf = (bar: Bar) =>
    workedIn(bar, phasesOf(filter)).flatMap((phase) =>
      [gainedOf(bar.totals[phase]), -bar.totals[phase].cut].map((value) => ({ phase, value })),
    );
  return { columns: report.bars.map((bar) => orSliver(segmentsOf(bar))), labelling: labellingOf(report) };
}

export function revisedColumns(report: Bars): ColumnData {
  return {
    columns: report.bars.map((bar) =>
      workedIn(bar, ['editing']).map((phase) => ({ phase, value: bar.totals[phase].revised })),
    ),
    labelling: labellingOf(report),
  };
}

export function timeColumns(report: Bars, phases: readonly Phase[]): ColumnData {
  const isTimed = report.bars.some(({ totals }) => phases.some((phase) => totals[phase].ms > 0));
  const segmentsOf = (bar: Bar) =>
    workedIn(bar, phases).map((phase) => ({ phase, value: bar.totals[phase].ms / MINUTE_MS }));
  return {
    columns: report.bars.map((bar) => (isTimed ? orSliver(segmentsOf(bar)) : [])),
    labelling: labellingOf(report),
    isTime: true,
  };
}

/** What the axis of `timeColumns` counts in. */
export const timeUnitOf = (bars: readonly Bar[], filter: PhaseFilter) =>
  bars.some(({ totals }) => totals[filter].ms > MOST_MINUTES_ON_AXIS * MINUTE_MS) ? 'Hours' : 'Minutes';

/** Each phase's own pace. The average is of the `whole` history, so that it is full from the first bar. */
export function paceColumns(report: PeriodReport, whole: Tally): Record<Phase, ColumnData> {
  const { tally, measures } = report;
  const { days } = ROLLING_AVERAGES[report.barUnit];
  const bars = report.bars.map(({ range }) => range);
  const windows = bars.map(({ last }) => ({ first: last - days + 1, last }));
  // For all time, one reading of the sessions serves both.
  const both =
    tally === whole
      ? pacesOver(whole, measures, [...bars, ...windows])
      : [...pacesOver(tally, measures, bars), ...pacesOver(whole, measures, windows)];
  const labelling = labellingOf(report);
  return byPhase((phase) => {
    // Net cuts are a sliver: the read-out tells of them as cuts, and the axis has no negative speeds.
    const drawn = both.map(({ [phase]: pace }) => pace && Math.max(0, pace));
    const paces = drawn.slice(0, bars.length);
    return {
      columns: paces.map((value) => (value === null ? [] : [{ phase, value, faded: true }])),
      trend: drawn.slice(bars.length).map((average, index) => (paces[index] === null ? null : average)),
      labelling,
      isTime: measures[phase] === 'time',
    };
  });
}
