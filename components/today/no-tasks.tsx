import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { EmptyNotice } from '@/components/common/empty-notice';
import { CreateProjectButton } from '@/components/projects/no-projects-yet';
import { AddTaskButton } from '@/components/tasks/new-task-button';
import { color } from '@/constants/tokens';

const NO_TASKS = 'No tasks for today';

/** With a project it is one line, which leaves the day's work in view. */
export function NoTasks({ hasProject }: { hasProject: boolean }) {
  if (!hasProject) {
    return (
      <EmptyNotice
        icon="sunny"
        title={NO_TASKS}
        message="Tasks and sessions belong to a project, so start with one."
      >
        <CreateProjectButton />
        <AddTaskButton />
      </EmptyNotice>
    );
  }
  return (
    <Card style={styles.line}>
      <AppText variant="small" color={color.secondary} role="heading" fill>
        {NO_TASKS}
      </AppText>
      <AddTaskButton tone="plain" />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 0, paddingRight: 0 },
});
