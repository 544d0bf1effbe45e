import { useMemo } from 'react';
import { View } from 'react-native';

import { LineKey, PhaseKey } from '@/components/charts/chart-key';
import { ColumnChart } from '@/components/charts/column-chart';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { color, phaseLook } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useKeptPick } from '@/contexts/kept-state';
import type { Day } from '@/domain/calendar';
import type { ColumnData } from '@/domain/charts/columns';
import { formatNumber } from '@/domain/format';
import { PHASES, PHASE_NAMES, type Phase, type PhaseFilter } from '@/domain/phases';
import type { Project } from '@/domain/records';
import { formatRange } from '@/domain/statistics/format';
import { paceOf } from '@/domain/statistics/measure';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { phasesOf, type Tally } from '@/domain/statistics/tally';
import { isOnlyTime } from '@/domain/statistics/totals';

import { NO_TIME } from '../figures/figure';
import { BarBreakdown } from './bar-breakdown';
import { barReading, goalReading } from './bar-reading';
import { ChartCard, type PeriodCardProps } from './chart-card';
import {
  DAYS_IN_UNIT,
  ROLLING_AVERAGES,
  barHolding,
  paceColumns,
  timeColumns,
  timeUnitOf,
  wordColumns,
  type Measure,
} from './daily-columns';
import { MEASURE_NAMES } from '@/domain/statistics/measure-wording';
import { scopeOf, workAndSessions } from './wording';

const MEASURES = [
  { value: 'words', label: 'Words' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'speed', label: 'Speed' },
] as const;

interface Props extends PeriodCardProps {
  project: Project | null;
  /** Of the whole history. */
  tally: Tally;
}

interface Chart {
  filter: PhaseFilter;
  data: ColumnData;
}

/** Each phase's pace has its own unit, and so its own chart. */
function pacedPhases({ totals, measures }: PeriodReport, filter: PhaseFilter): Phase[] {
  const paced = phasesOf(filter).filter((phase) => paceOf(measures[phase], totals[phase]) !== null);
  return paced.length > 0 ? paced : [filter === 'all' ? 'writing' : filter];
}

export function DailyCard(props: Props) {
  const { report, filter, scope, project, tally } = props;
  const [picked, pick] = useKeptPick<{ measure: Measure; under: PhaseFilter }>('measure');
  const totals = report.totals[filter];
  const chosen = picked?.measure ?? 'words';
  const measure =
    chosen === 'words' && isOnlyTime(totals) && totals.ms > 0 && picked?.under !== filter
      ? 'minutes'
      : chosen;
  const dailyGoal = project?.dailyGoalWords ?? null;

  const charts = useMemo((): Chart[] => {
    if (measure === 'words') return [{ filter, data: wordColumns(report, filter, dailyGoal) }];
    if (measure === 'minutes') return [{ filter, data: timeColumns(report, phasesOf(filter), filter) }];
    return pacedPhases(report, filter).map((phase) => ({
      filter: phase,
      data: paceColumns(report, phase, tally.phases[phase].days),
    }));
  }, [report, filter, measure, dailyGoal, tally]);
  const name = { words: 'Words', minutes: timeUnitOf(report.bars, filter), speed: 'Speed' }[measure];
  const title = `${name} per ${report.barUnit}`;
  return (
    <ChartCard testID="card-daily" title={title} subtitle={scopeOf(filter, scope)}>
      <SegmentedControl
        label="Measure"
        choices={MEASURES}
        value={measure}
        onChange={(value) => pick({ measure: value, under: filter })}
      />
      <Bars {...props} charts={charts} measure={measure} title={title} />
    </ChartCard>
  );
}

interface BarsProps extends Props {
  charts: Chart[];
  measure: Measure;
  title: string;
}

/** Holds the selection apart from the card, so that a drag does not work the columns out again. */
function Bars({ report, filter, scope, width, project, charts, measure, title }: BarsProps) {
  const { today } = useCalendar();
  const [pickedDay, pickDay] = useKeptPick<Day>('bar');
  const { bars, barUnit, measures } = report;
  const latest = bars.findLastIndex(({ totals }) => totals[filter].sessions > 0);
  const selected =
    barHolding(pickedDay, bars) ?? (latest < 0 ? (barHolding(today, bars) ?? bars.length - 1) : latest);
  const bar = bars[selected]!;

  const { columns, guide } = charts[0]!.data;
  const drawn = new Set(
    filter === 'all' && measure !== 'speed' ? columns.flat().map(({ phase }) => phase) : [],
  );
  const times = barUnit === 'day' ? '' : ` × ${DAYS_IN_UNIT[barUnit]}`;
  const goal = guide && barUnit === 'day' ? goalReading(bar, guide, today) : undefined;
  const whyEmpty = measure === 'speed' ? 'No speed to show' : NO_TIME;
  return (
    <>
      {charts.map(({ filter: own, data }, index) => {
        const unit = measure === 'speed' && own !== 'all' && MEASURE_NAMES[measures[own]].pace;
        const reading = [barReading(bar.totals[own], measure, own, measures), goal]
          .filter(Boolean)
          .join('. ');
        return (
          <View key={index}>
            {unit && <PhaseKey phase={own} note={unit} />}
            <ColumnChart
              data={data}
              width={width}
              height={(charts.length > 1 ? 110 : 190) * (width > 500 ? 1.3 : 1)}
              summary={`${title}, ${unit ? `${PHASE_NAMES[own]}, ${unit}, ` : ''}${scope}: ${workAndSessions(report.totals[own])}`}
              whenEmpty={report.totals[own].sessions > 0 ? whyEmpty : 'No sessions in this period'}
              trendColor={phaseLook[own].text}
              selected={selected}
              reading={`${formatRange(bar.range, today)}: ${reading}`}
              onSelect={(chosen) => pickDay(bars[chosen]!.range.last)}
            />
          </View>
        );
      })}
      {(drawn.size > 0 || guide || measure === 'speed') && (
        <Row gap="md" wrap>
          {PHASES.filter((phase) => drawn.has(phase)).map((phase) => (
            <PhaseKey key={phase} phase={phase} />
          ))}
          {guide ? <LineKey line="goal" label={`Daily goal${times}: ${formatNumber(guide)}`} /> : null}
          {guide ? <LineKey line="net" label={filter === 'all' ? 'Net' : 'Net of all phases'} /> : null}
          {measure === 'speed' && (
            <LineKey
              line="trend"
              label={ROLLING_AVERAGES[barUnit].name}
              stroke={charts.length > 1 ? color.secondary : phaseLook[charts[0]!.filter].text}
            />
          )}
        </Row>
      )}
      <BarBreakdown
        bar={bar}
        filter={filter}
        measure={measure}
        measures={measures}
        goal={goal}
        project={project}
      />
    </>
  );
}
