import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { PageBody } from '@/components/common/page';
import { OverviewFigures } from '@/components/statistics/overview-figures';
import { TaskGroup } from '@/components/tasks/task-group';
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
      <Card>
        <AppText variant="label">Progress · whole project</AppText>
        <ProgressLine project={project} />
        {project.status !== 'archived' && (
          <Button label="Start a session" icon="play" onPress={gated(() => timer.open(subject))} />
        )}
      </Card>
      <OverviewFigures project={project} filter={filter} />
      {later.length > 0 && <TaskGroup title="Tasks due later" tasks={later} />}
    </PageBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
});
