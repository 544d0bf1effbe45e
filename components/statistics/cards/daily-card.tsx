import { useState } from 'react';

import { LineKey, PhaseKey } from '@/components/charts/chart-key';
import { ColumnChart } from '@/components/charts/column-chart';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { useCalendar } from '@/contexts/calendar-context';
import type { Day } from '@/domain/calendar';
import type { ColumnData } from '@/domain/charts/columns';
import { capitalise, formatNumber } from '@/domain/format';
import { PHASES, type PhaseFilter } from '@/domain/phases';
import type { Project } from '@/domain/records';
import { formatRange } from '@/domain/statistics/format';
import { isOnlyTime } from '@/domain/statistics/totals';

import { BarBreakdown, barReading } from './bar-breakdown';
import { ChartCard, type PeriodCardProps } from './chart-card';
import { DAYS_IN_UNIT, dailyColumns, type Measure } from './daily-columns';
import { filterName, wordsTimeAndSessions } from './wording';

const MEASURES = [
  { value: 'words', label: 'Words' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'speed', label: 'Speed' },
] as const;

interface Props extends PeriodCardProps {
  project: Project | null;
}

export function DailyCard(props: Props) {
  const { report, filter, scope, project } = props;
  const [picked, pick] = useState<{ measure: Measure; under: PhaseFilter }>();
  const totals = report.totals[filter];

  const measure = isOnlyTime(totals) && picked?.under !== filter ? 'minutes' : (picked?.measure ?? 'words');

  const data = dailyColumns(report, filter, measure, project?.dailyGoalWords ?? null);
  const title = `${capitalise(measure)} per ${report.barUnit}`;
  const notes = {
    words: totals.cut > 0 ? ' · cuts below 0' : '',
    minutes: '',
    speed: ' · words per hour',
  };
  return (
    <ChartCard
      testID="card-daily"
      title={title}
      subtitle={`${scope} · ${filterName(filter)}${notes[measure]}`}
    >
      <SegmentedControl
        label="Measure"
        choices={MEASURES}
        value={measure}
        onChange={(chosen) => pick({ measure: chosen, under: filter })}
      />
      <Bars
        {...props}
        data={data}
        measure={measure}
        summary={`${title}, ${scope}: ${wordsTimeAndSessions(totals)}`}
      />
    </ChartCard>
  );
}

interface BarsProps extends Props {
  data: ColumnData;
  measure: Measure;
  summary: string;
}

/** Holds the selection apart from the card, so that a drag does not work the columns out again. */
function Bars({ report, filter, width, project, data, measure, summary }: BarsProps) {
  const { today } = useCalendar();
  const [pickedDay, pickDay] = useState<Day>(NaN);
  const { bars, barUnit } = report;
  const selected =
    [
      bars.findIndex(({ range }) => range.first <= pickedDay && pickedDay <= range.last),
      bars.findLastIndex(({ totals }) => totals[filter].sessions > 0),
    ].find((index) => index >= 0) ?? bars.length - 1;
  const bar = bars[selected]!;

  const stacked = filter === 'all' && measure !== 'speed';
  const drawn = new Set(data.columns.flat().map(({ phase }) => phase));
  const phases = stacked ? PHASES.filter((phase) => drawn.has(phase)) : [];
  const times = barUnit === 'day' ? '' : ` × ${DAYS_IN_UNIT[barUnit]}`;
  return (
    <>
      <ColumnChart
        data={data}
        width={width}
        height={width > 500 ? 250 : 200}
        summary={summary}
        whenEmpty={report.totals[filter].sessions > 0 ? 'No speed to show' : 'No sessions in this period'}
        selected={selected}
        reading={`${formatRange(bar.range, today)}: ${barReading(bar.totals[filter], measure)}`}
        onSelect={(index) => pickDay(bars[index]!.range.last)}
      />
      {(phases.length > 0 || data.guide !== null) && (
        <Row gap="md" wrap>
          {phases.map((phase) => (
            <PhaseKey key={phase} phase={phase} />
          ))}
          {data.guide ? (
            <LineKey line="goal" label={`Daily goal${times}: ${formatNumber(data.guide)} net`} />
          ) : null}
        </Row>
      )}
      <BarBreakdown bar={bar} filter={filter} measure={measure} project={project} />
    </>
  );
}
