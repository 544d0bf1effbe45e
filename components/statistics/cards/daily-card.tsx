import { StyleSheet, View } from 'react-native';

import { LineKey, PhaseKey, PhaseMark } from '@/components/charts/chart-key';
import { ColumnChart } from '@/components/charts/column-chart';
import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { color, phaseLook, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useKeptPick } from '@/contexts/kept-state';
import type { Day } from '@/domain/calendar';
import type { ColumnData } from '@/domain/charts/columns';
import { currentDraftOf, type DraftedProject } from '@/domain/drafts/drafts';
import { formatNumber } from '@/domain/format';
import { PHASES, PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import { formatRange } from '@/domain/statistics/format';
import { paceOf } from '@/domain/statistics/measure';
import { MEASURE_NAMES, formatPace } from '@/domain/statistics/measure-wording';
import { pacesOver } from '@/domain/statistics/range-paces';
import { phasesOf, type Tally } from '@/domain/statistics/tally';

import { NO_TIME } from '../figures/figure';
import { ChartCard, type PeriodCardProps } from './chart-card';
import {
  ROLLING_AVERAGES,
  barHolding,
  goalLineOf,
  paceColumns,
  revisedColumns,
  timeColumns,
  timeUnitOf,
  viewsOf,
  wordColumns,
  type DailyView,
} from './daily-columns';
import { RangeReadout } from './range-readout';
import { scopeOf, workAndSessions, workDone } from './wording';

const VIEW_LABELS: Record<DailyView, string> = {
  revised: 'Revised',
  words: 'Words',
  minutes: 'Minutes',
  speed: 'Speed',
};

interface Props extends PeriodCardProps {
  project: DraftedProject | null;
  /** Of the whole history. */
  tally: Tally;
}

interface Chart {
  filter: PhaseFilter;
  data: ColumnData;
}

function chartsOf({ report, filter, project, tally }: Props, view: DailyView, today: Day): Chart[] {
  const guide = project && goalLineOf(currentDraftOf(project), view, report, filter, today);
  if (view === 'words') return [{ filter, data: { ...wordColumns(report, filter), guide } }];
  if (view === 'revised') return [{ filter, data: { ...revisedColumns(report), guide } }];
  if (view === 'minutes') return [{ filter, data: timeColumns(report, phasesOf(filter)) }];
  // Each phase's pace has its own unit, and so its own chart.
  const paces = paceColumns(report, tally);
  return phasesOf(filter)
    .filter((phase) => paceOf(report.measures[phase], report.totals[phase]) !== null)
    .map((phase) => ({ filter: phase, data: paces[phase] }));
}

export function DailyCard(props: Props) {
  const { report, filter, scope } = props;
  const { today } = useCalendar();
  const [picked, pick] = useKeptPick<{ view: DailyView; under: PhaseFilter }>('daily view');
  const { views, opening } = viewsOf(report, filter);
  // Time and speed suit every phase. A choice of words holds only where it was made.
  const holds = picked && (picked.under === filter || picked.view === 'minutes' || picked.view === 'speed');
  const view = holds && views.includes(picked.view) ? picked.view : opening;
  const paceIsTime = filter !== 'all' && report.measures[filter] === 'time';
  const labels = paceIsTime ? { ...VIEW_LABELS, speed: 'Session length' } : VIEW_LABELS;
  const name = { ...labels, revised: 'Words revised', minutes: timeUnitOf(report.bars, filter) }[view];
  const title = `${name} per ${report.barUnit}`;
  return (
    <ChartCard
      testID="card-daily"
      title={title}
      subtitle={scopeOf(view === 'revised' ? 'editing' : filter, scope)}
    >
      {views.length > 1 && (
        <SegmentedControl
          label="Measure"
          choices={views.map((value) => ({ value, label: labels[value] }))}
          value={view}
          onChange={(value) => pick({ view: value, under: filter })}
        />
      )}
      <Bars {...props} charts={chartsOf(props, view, today)} view={view} title={title} />
    </ChartCard>
  );
}

interface BarsProps extends Props {
  charts: Chart[];
  view: DailyView;
  title: string;
}

/** Holds the selection apart from the card, so that a drag does not work the columns out again. */
function Bars({ report, filter, scope, width, project, charts, view, title }: BarsProps) {
  const { today } = useCalendar();
  const [pickedDay, pickDay] = useKeptPick<Day>('bar');
  const { bars, barUnit, measures } = report;
  const selected =
    barHolding(pickedDay, bars) ?? bars.findLastIndex(({ totals }) => totals[filter].sessions > 0);
  const { range, totals } = bars[selected]!;
  const [paces] = view === 'speed' ? pacesOver(report.tally, measures, [range]) : [];
  const readingOf = (some: PhaseFilter) => {
    if (some === 'all') return workDone(totals.all);
    const pace = paces?.[some] ?? null;
    return pace === null
      ? workDone(totals[some], view === 'words' ? 'words' : measures[some])
      : formatPace(measures[some], pace);
  };

  const { columns, guide } = charts[0]!.data;
  const isStacked = filter === 'all' && (view === 'words' || view === 'minutes');
  const drawn = PHASES.filter(
    (phase) => isStacked && columns.some((column) => column.some((part) => part.phase === phase)),
  );
  const worked = phasesOf(filter).filter((phase) => totals[phase].sessions > 0);
  return (
    <>
      {charts.map(({ filter: own, data }, index) => {
        const unit = view === 'speed' && own !== 'all' && MEASURE_NAMES[measures[own]].pace.toLowerCase();
        return (
          <View key={index}>
            {unit && <PhaseKey phase={own} note={unit} />}
            <ColumnChart
              data={data}
              width={width}
              height={(charts.length > 1 ? 110 : 190) * (width > 500 ? 1.3 : 1)}
              summary={`${title}, ${unit ? `${PHASE_NAMES[own]}, ${unit}, ` : ''}${scope}: ${workAndSessions(report.totals[own])}`}
              whenEmpty={NO_TIME}
              trendColor={phaseLook[own].text}
              selected={selected}
              reading={`${formatRange(range, today)}: ${readingOf(own)}`}
              onSelect={(chosen) => pickDay(bars[chosen]!.range.last)}
            />
          </View>
        );
      })}
      {(drawn.length > 0 || guide || view === 'speed') && (
        <Row gap="md" wrap>
          {drawn.map((phase) => (
            <PhaseKey key={phase} phase={phase} />
          ))}
          {guide ? <LineKey line="goal" label={`Daily goal now: ${formatNumber(guide)}`} /> : null}
          {view === 'speed' && (
            <LineKey
              line="trend"
              label={ROLLING_AVERAGES[barUnit].name}
              stroke={charts.length > 1 ? color.secondary : phaseLook[charts[0]!.filter].text}
            />
          )}
        </Row>
      )}
      <RangeReadout
        range={range}
        detail={filter === 'all' && worked.length > 0 ? '' : readingOf(filter)}
        filter={filter}
        project={project}
      >
        {filter === 'all' &&
          worked.map((phase) => (
            <Row key={phase} style={styles.line}>
              <PhaseMark phase={phase} />
              <AppText variant="caption" color={color.text}>
                {PHASE_NAMES[phase]}
              </AppText>
              <AppText variant="caption" color={color.text} style={styles.reading}>
                {readingOf(phase)}
              </AppText>
            </Row>
          ))}
      </RangeReadout>
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.xxs },
  reading: { flex: 1, textAlign: 'right' },
});
