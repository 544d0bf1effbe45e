import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { PageBody } from '@/components/common/page';
import { OnTrackCard } from '@/components/statistics/cards/on-track-card';
import { PhasesOverTimeCard } from '@/components/statistics/cards/phases-over-time-card';
import { OverviewFigures } from '@/components/statistics/overview-figures';
import { LaterTasks } from '@/components/tasks/later-tasks';
import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useProjectStatistics } from '@/hooks/use-statistics';
import { useTimerActions } from '@/hooks/use-timer';

import type { ProjectTabProps } from './project-frame';

export function OverviewTab({ project, filter }: ProjectTabProps) {
  const gated = useAccessGate();
  const timer = useTimerActions();
  const calendar = useCalendar();
  const statistics = useProjectStatistics(project);
  const source = useMemo(() => ({ statistics, goals: project, calendar }), [statistics, project, calendar]);
  const subject = { projectId: project.id, ...(filter !== 'all' && { phase: filter }) };
  return (
    <PageBody contentContainerStyle={styles.body}>
      <OnTrackCard project={project} source={source}>
        {project.status !== 'archived' && (
          <Button label="Start a session" icon="play" onPress={gated(() => timer.open(subject))} />
        )}
      </OnTrackCard>
      <PhasesOverTimeCard project={project} source={source} filter={filter} />
      <OverviewFigures source={source} filter={filter} />
      <LaterTasks projectId={project.id} />
    </PageBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
});
