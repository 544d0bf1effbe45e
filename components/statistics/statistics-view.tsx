import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { PageBody } from '@/components/common/page';
import type { ProjectTabProps } from '@/components/projects/project-frame';
import { DownloadNotice } from '@/components/sync/download-notice';
import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useKeptState } from '@/contexts/kept-state';
import { draftsOf, type DraftedProject } from '@/domain/drafts/drafts';
import { PHASE_NAMES } from '@/domain/phases';
import { draftReportOf } from '@/domain/statistics/draft-report';
import { keptFindingsOf, type Finding } from '@/domain/statistics/findings';
import type { Factor } from '@/domain/statistics/pace-groups';
import { periodReportOf } from '@/domain/statistics/period-report';
import { ALL_TIME } from '@/domain/statistics/periods';
import { dayLogOf } from '@/domain/statistics/tally';
import { useSessionLog } from '@/hooks/records';
import { useContentWidth } from '@/hooks/use-content-width';
import { useEndInReach } from '@/hooks/use-end-in-reach';
import { useKeptScroll } from '@/hooks/use-kept-scroll';
import { usePeriod, type PeriodChoice } from '@/hooks/use-period';
import { useTally } from '@/hooks/use-statistics';
import { useHeldDays } from '@/hooks/use-timer-days';

import { CalendarCard } from './cards/calendar-card';
import { CARD_INSET } from './cards/chart-card';
import { DailyCard } from './cards/daily-card';
import { FindingsCard } from './cards/findings-card';
import { PaceCard } from './cards/pace-card';
import { ProgressChartCard } from './cards/progress-chart-card';
import { ProjectsCard } from './cards/projects-card';
import { TimeShareCard } from './cards/time-share-card';
import { periodName } from './cards/wording';
import { WorkTimesCard } from './cards/work-times-card';
import { FigureGrid } from './figure-grid';
import { headlineFigures } from './figures/headline-figures';
import { PeriodControl } from './period-control';

interface Props extends Omit<ProjectTabProps, 'project'> {
  /** Null for all projects together. */
  project: DraftedProject | null;
}

/** Cards above change height with the filter, which should not move the one that was tapped. */
const HOLD_VIEW = { minIndexForVisible: 0 };

export function StatisticsView({ project, filter, onFilter }: Props) {
  const calendar = useCalendar();
  const tally = useTally(project);
  const sessionsOf = useSessionLog();
  const { days, runs } = dayLogOf(tally, filter);
  const draftCount = project?.drafts.length ? project.drafts.length + 1 : 0;
  const [period, setPeriod] = usePeriod(days, draftCount);
  // It holds all five filters, so a change of phase only redraws.
  const report = useMemo(() => {
    if (typeof period !== 'number') return periodReportOf(tally, period, calendar);
    const drafts = draftsOf(project!);
    return draftReportOf(drafts[period - 1]!, drafts, sessionsOf(project!.id), tally, calendar);
  }, [tally, period, project, sessionsOf, calendar]);
  const findings = keptFindingsOf(tally);
  const heldDays = useHeldDays()(project?.id ?? null, filter);
  const scroll = useKeptScroll('statistics scroll');
  const [columnWidth, onLayout] = useContentWidth();

  // A finding, tapped here or named by a link from Overview, leads to the paces that it rests on.
  const { factor: linked } = useLocalSearchParams<{ factor?: string }>();
  const [focus, setFocus] = useState(() => findings[filter].findings.find(({ factor }) => factor === linked));
  const [keptFactor, keepFactor] = useKeptState<Factor>('pace factor', () => 'timeOfDay');
  const paceCard = useRef<View>(null);
  const isAllTime = report.period.length === 'all';
  useEffect(() => {
    if (!focus || !isAllTime) return;
    paceCard.current?.measure((_, y) => scroll.ref.current?.scrollTo({ y: y - space.xs, animated: false }));
  }, [focus, isAllTime, scroll.ref]);
  // The link is followed once, and not again on coming back from a bar's sessions.
  useEffect(() => {
    if (linked) router.setParams({ factor: undefined });
  }, [linked]);
  const chooseFactor = (factor: Factor) => {
    setFocus(undefined);
    keepFactor(factor);
  };
  const choosePeriod = (choice: PeriodChoice) => {
    chooseFactor(focus?.factor ?? keptFactor);
    setPeriod(choice);
  };
  const openFinding = (finding: Finding) => {
    onFilter(finding.phase);
    setPeriod(ALL_TIME);
    setFocus({ ...finding });
  };

  const end = useEndInReach(scroll.contentOffset!.y > 0 || focus !== undefined);
  const width = columnWidth - 2 * CARD_INSET;
  const scope = typeof period === 'number' ? `draft ${period}` : periodName(report, calendar.today);
  const card = { report, filter, scope, width };
  const sessions = filter === 'all' ? 'sessions' : `${PHASE_NAMES[filter]} sessions`;
  const hasWork = report.totals[filter].sessions > 0;

  return (
    <PageBody
      {...scroll}
      onScroll={(event) => {
        scroll.onScroll?.(event);
        end.onScroll();
      }}
      onLayout={end.onLayout}
      onContentSizeChange={end.onContentSizeChange}
      maintainVisibleContentPosition={HOLD_VIEW}
      contentContainerStyle={styles.body}
    >
      <DownloadNotice />
      {days.length > 0 ? (
        <FindingsCard {...findings[filter]} filter={filter} onOpen={openFinding} />
      ) : (
        <Callout message={`No ${sessions} yet. Time or log one, and it will show here.`} />
      )}
      {tally.days.length > 0 && (
        <View onLayout={onLayout}>
          <PeriodControl report={report} choice={period} draftCount={draftCount} onChange={choosePeriod} />
          {hasWork ? (
            <View testID="card-headline" style={styles.cards}>
              <FigureGrid
                figures={headlineFigures(report, filter, calendar.today)}
                filter={filter}
                width={columnWidth}
              />
            </View>
          ) : (
            days.length > 0 && (
              <Callout
                message={`No ${sessions} in this period. Show all time`}
                onPress={() => setPeriod(ALL_TIME)}
              />
            )
          )}
        </View>
      )}
      {hasWork && !project && <ProjectsCard {...card} />}
      {hasWork && <DailyCard {...card} project={project} tally={tally} />}
      {report.totals.all.sessions > 0 && <TimeShareCard {...card} tally={tally} onFilter={onFilter} />}
      {hasWork && (
        <View ref={paceCard} collapsable={false}>
          <PaceCard {...card} factor={focus?.factor ?? keptFactor} onFactor={chooseFactor} focus={focus} />
        </View>
      )}
      {end.inReach && hasWork && <WorkTimesCard {...card} />}
      {end.inReach && days.length > 0 && (
        <CalendarCard
          days={days}
          runs={runs}
          heldDays={heldDays}
          project={project}
          filter={filter}
          measure={filter === 'all' ? undefined : tally.measures[filter]}
          width={width}
        />
      )}
      {end.inReach && project && tally.days.length > 0 && (
        <ProgressChartCard project={project} width={width} />
      )}
    </PageBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
  cards: { gap: space.md },
});
