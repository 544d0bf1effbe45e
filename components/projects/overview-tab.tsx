import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { PageBody } from '@/components/common/page';
import { DraftCard } from '@/components/statistics/cards/draft-card';
import { PhaseCard } from '@/components/statistics/cards/phase-card';
import { PhasesOverTimeCard } from '@/components/statistics/cards/phases-over-time-card';
import { scopeOf } from '@/components/statistics/cards/wording';
import { FigureGroups } from '@/components/statistics/figure-groups';
import { overviewOf } from '@/components/statistics/figures/overview-groups';
import { DownloadNotice } from '@/components/sync/download-notice';
import { LaterTasks } from '@/components/tasks/later-tasks';
import { phaseLook, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { currentDraftOf } from '@/domain/drafts/drafts';
import { draftName } from '@/domain/drafts/wording';
import { PHASE_NAMES } from '@/domain/phases';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useProjectStatistics } from '@/hooks/use-statistics';
import { useTimerActions } from '@/hooks/use-timer';

import type { ProjectTabProps } from './project-frame';

export function OverviewTab({ project, filter, onFilter }: ProjectTabProps) {
  const calendar = useCalendar();
  const statistics = useProjectStatistics(project);
  const source = useMemo(
    () => ({ statistics, draft: currentDraftOf(project), calendar }),
    [statistics, project, calendar],
  );
  const { top, groups, finish } = overviewOf({ ...source, filter });
  const start = project.status !== 'archived' && <StartButton project={project} filter={filter} />;
  return (
    <PageBody contentContainerStyle={styles.body}>
      <DownloadNotice />
      {filter === 'all' ? (
        <DraftCard project={project} source={source} layout={top}>
          {start}
        </DraftCard>
      ) : (
        <PhaseCard
          project={project}
          source={source}
          phase={filter}
          layout={top}
          onShowDraft={() => onFilter('all')}
        >
          {start}
        </PhaseCard>
      )}
      <PhasesOverTimeCard project={project} source={source} filter={filter} />
      <FigureGroups groups={groups} filter={filter} scope={scopeOf(filter, 'all time')} />
      <FigureGroups
        groups={[finish]}
        filter="all"
        scope={source.draft.number > 1 ? draftName(source.draft) : 'Whole project'}
      />
      <LaterTasks projectId={project.id} />
    </PageBody>
  );
}

function StartButton({ project, filter }: Omit<ProjectTabProps, 'onFilter'>) {
  const gated = useAccessGate();
  const timer = useTimerActions();
  const projectId = project.id;
  return filter === 'all' ? (
    <Button label="Start a session" icon="play" onPress={gated(() => timer.open({ projectId }))} />
  ) : (
    <Button
      label={`Start ${PHASE_NAMES[filter].toLowerCase()}`}
      icon="play"
      style={{ backgroundColor: phaseLook[filter].text }}
      onPress={gated(() => timer.open({ projectId, phase: filter }))}
    />
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
});
