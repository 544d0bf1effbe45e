import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { PageBody } from '@/components/common/page';
import type { ProjectTabProps } from '@/components/projects/project-frame';
import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { PHASE_NAMES } from '@/domain/phases';
import type { DraftedProject as Project } from '@/domain/drafts/drafts';
import type { Factor } from '@/domain/statistics/pace-groups';
import { findingsOf } from '@/domain/statistics/findings';
import { periodReportOf } from '@/domain/statistics/period-report';
import { ALL_TIME } from '@/domain/statistics/periods';
import { activeDaysOf } from '@/domain/statistics/tally';
import { useContentWidth } from '@/hooks/use-content-width';
import { useKeptScroll } from '@/hooks/use-kept-scroll';
import { usePeriod } from '@/hooks/use-period';
import { useTally } from '@/hooks/use-statistics';
import { useHeldDays } from '@/hooks/use-timer-days';

import { CalendarCard } from './cards/calendar-card';
import { CARD_INSET } from './cards/chart-card';
import { DailyCard } from './cards/daily-card';
import { FindingsCard } from './cards/findings-card';
import { PaceCard } from './cards/pace-card';
import { ProgressChartCard } from './cards/progress-chart-card';
import { ProjectsCard } from './cards/projects-card';
import { SideBySideCard } from './cards/side-by-side-card';
import { TimeShareCard } from './cards/time-share-card';
import { periodName } from './cards/wording';
import { WorkTimesCard } from './cards/work-times-card';
import { FigureGrid } from './figure-grid';
import { headlineFigures } from './figures/headline-figures';
import { PeriodControl } from './period-control';

interface Props extends Omit<ProjectTabProps, 'project'> {
  /** Null for all projects together. */
  project: Project | null;
}

/** Cards above change height with the filter, which should not move the one that was tapped. */
const HOLD_VIEW = { minIndexForVisible: 0 };

export function StatisticsView({ project, filter, onFilter }: Props) {
  const calendar = useCalendar();
  const tally = useTally(project);
  const days = activeDaysOf(tally, filter);
  const [period, setPeriod] = usePeriod(days);
  // It holds all five filters, so a change of phase only redraws.
  const report = useMemo(() => periodReportOf(tally, period, calendar), [tally, period, calendar]);
  const findings = useMemo(() => findingsOf(tally), [tally]);
  const heldDays = useHeldDays()(project?.id ?? null, filter);
  const [factor, setFactor] = useState<Factor>('timeOfDay');
  const scroll = useKeptScroll('statistics scroll');
  const [columnWidth, onLayout] = useContentWidth();

  const width = columnWidth - 2 * CARD_INSET;
  const scope = periodName(report, calendar.today);
  const card = { report, filter, scope, width };
  const sessions = filter === 'all' ? 'sessions' : `${PHASE_NAMES[filter]} sessions`;

  return (
    <PageBody {...scroll} maintainVisibleContentPosition={HOLD_VIEW} contentContainerStyle={styles.body}>
      {days.length > 0 ? (
        <FindingsCard {...findings[filter]} filter={filter} onOpen={(found) => setFactor(found.factor)} />
      ) : (
        <Callout message={`No ${sessions} yet. Time or log one, and it will show here.`} />
      )}
      <View onLayout={onLayout}>
        <PeriodControl report={report} onChange={setPeriod} />
        <View testID="card-headline" style={styles.cards}>
          {days.length > 0 && report.totals[filter].sessions === 0 && (
            <Callout
              message={`No ${sessions} in this period. Show all time`}
              onPress={() => setPeriod(ALL_TIME)}
            />
          )}
          <FigureGrid
            figures={headlineFigures(report, filter, calendar.today)}
            filter={filter}
            width={columnWidth}
          />
        </View>
      </View>
      {!project && <ProjectsCard {...card} />}
      <PaceCard {...card} factor={factor} onFactor={setFactor} />
      <DailyCard {...card} project={project} tally={tally} />
      <TimeShareCard {...card} onFilter={onFilter} />
      <SideBySideCard {...card} />
      <WorkTimesCard {...card} />
      <CalendarCard days={days} heldDays={heldDays} project={project} filter={filter} width={width} />
      {project && <ProgressChartCard project={project} width={width} />}
    </PageBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
  cards: { gap: space.md },
});
