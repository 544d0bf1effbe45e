import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { Copy } from '@/components/common/copy';
import { PageBody } from '@/components/common/page';
import { Panel } from '@/components/common/panel';
import { OverviewFigures } from '@/components/statistics/overview-figures';
import { TaskGroup } from '@/components/today/task-group';
import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { laterTasks } from '@/domain/agenda';
import { useTasks } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useTimerActions } from '@/hooks/use-timer';

import { ProgressLine } from './progress-line';
import type { ProjectTabProps } from './project-frame';

export function OverviewTab({ project, filter }: ProjectTabProps) {
  const gated = useAccessGate();
  const timer = useTimerActions();
  const later = laterTasks(project.id, useTasks(), useCalendar().today);
  const subject = { projectId: project.id, ...(filter !== 'all' && { phase: filter }) };
  return (
    <PageBody contentContainerStyle={styles.body}>
      <Panel>
        <Copy variant="label">Progress · whole project</Copy>
        <ProgressLine project={project} />
        {project.status !== 'archived' && (
          <Button label="Start a session" icon="play" onPress={gated(() => timer.open(subject))} />
        )}
      </Panel>
      <OverviewFigures project={project} filter={filter} />
      {later.length > 0 && <TaskGroup title="Tasks due later" tasks={later} />}
    </PageBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
});
