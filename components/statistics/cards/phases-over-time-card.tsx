import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnChart } from '@/components/charts/column-chart';
import { Card } from '@/components/common/card';
import { space } from '@/constants/tokens';
import { dayCount, dayOf, type Calendar, type Day } from '@/domain/calendar';
import { draftsOf, type DraftedProject } from '@/domain/drafts/drafts';
import { draftName } from '@/domain/drafts/wording';
import { formatDuration } from '@/domain/format';
import { PHASES, PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import { formatRange } from '@/domain/statistics/format';
import { barsOf, type Bar } from '@/domain/statistics/period-report';
import { ALL_TIME, barUnitFor, rangeOf } from '@/domain/statistics/periods';
import { secondsOf } from '@/domain/statistics/totals';
import { useContentWidth } from '@/hooks/use-content-width';
import { useTally } from '@/hooks/use-statistics';

import { FigureLines } from '../figure-lines';
import { NO_SESSIONS, NO_TIME, type ProjectSource } from '../figures/figure';
import { shareFigures } from '../figures/share-figures';
import { CARD_INSET, CardHeading, FoldedCard, Readout } from './chart-card';
import { barHolding, timeColumns, timeUnitOf } from './daily-columns';

/** Past a month, single days would hide the project's shape. */
const MOST_DAY_BARS = 31;

function timeByPhase({ totals }: Bar): string {
  const parts = PHASES.filter((phase) => totals[phase].ms > 0).map((phase) =>
    `${PHASE_NAMES[phase]} ${formatDuration(secondsOf(totals[phase]))}`.replaceAll(' ', '\u00a0'),
  );
  return parts.join(' · ') || (totals.all.sessions > 0 ? NO_TIME : 'No sessions');
}

/** Where each draft begins among the bars. One draft alone needs no name. */
function draftSections(project: DraftedProject, bars: readonly Bar[], calendar: Calendar) {
  if (project.drafts.length === 0) return [];
  return draftsOf(project).map((draft) => {
    const day = draft.id === null ? -Infinity : dayOf(draft.startedAt, calendar);
    const index = barHolding(day, bars);
    const range = index === undefined ? undefined : bars[index]!.range;
    return { name: draftName(draft), from: range ? index! + (day - range.first) / dayCount(range) : 0 };
  });
}

interface Props {
  project: DraftedProject;
  source: ProjectSource;
  filter: PhaseFilter;
}

export function PhasesOverTimeCard({ project, source, filter }: Props) {
  const { calendar } = source;
  const tally = useTally(project);
  const life = useMemo(() => {
    const range = rangeOf(ALL_TIME, tally.days, calendar);
    const barUnit = barUnitFor(range, MOST_DAY_BARS);
    return { barUnit, bars: barsOf(tally, range, barUnit, calendar.weekStart) };
  }, [tally, calendar]);
  const data = useMemo(
    () => ({ ...timeColumns(life, PHASES), sections: draftSections(project, life.bars, calendar) }),
    [life, project, calendar],
  );
  const [columnWidth, onLayout] = useContentWidth();
  const [pickedDay, pickDay] = useState<Day>();
  const picked = barHolding(pickedDay, life.bars);
  const selected = picked ?? life.bars.length - 1;
  const bar = life.bars[selected]!;
  const dates = formatRange(bar.range, calendar.today);
  const subtitle = `${timeUnitOf(life.bars, 'all')} a ${life.barUnit}`;
  const figures = shareFigures(source);
  const shares = <FigureLines figures={figures} lines={[Object.keys(figures)]} filter="all" />;
  if (source.statistics.project.timeShare === null) {
    return (
      <FoldedCard
        testID="card-phases-over-time"
        title="Phases over time"
        note={tally.days.length > 0 ? NO_TIME : NO_SESSIONS}
      >
        {shares}
      </FoldedCard>
    );
  }
  return (
    <Card testID="card-phases-over-time" onLayout={onLayout} style={styles.card}>
      <CardHeading title="Phases over time" subtitle={subtitle} />
      <View style={styles.chart}>
        <ColumnChart
          data={data}
          width={columnWidth - 2 * CARD_INSET}
          height={(columnWidth > 500 ? 150 : 100) + (data.sections.length > 0 ? space.lg : 0)}
          summary={`${subtitle} in each phase, over the whole project`}
          standsOut={filter}
          highlighted={picked !== undefined}
          selected={selected}
          reading={`${dates}: ${timeByPhase(bar)}`}
          onSelect={(index) => pickDay(life.bars[index]!.range.last)}
        />
        {picked !== undefined && <Readout name={dates} detail={timeByPhase(bar)} />}
      </View>
      {shares}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  chart: { gap: space.sm, marginTop: space.sm },
});
