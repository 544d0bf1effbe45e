import { View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { EmptyNotice } from '@/components/common/empty-notice';
import { CreateProjectButton } from '@/components/projects/no-projects-yet';
import { AddTaskButton } from '@/components/tasks/new-task-button';

const NO_TASKS = 'No tasks for today';

/** With a project it is one small card, which leaves the day's work in view. */
export function NoTasks({ hasProject, allDone }: { hasProject: boolean; allDone: boolean }) {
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
    <Card>
      <View>
        <AppText variant="heading" role="heading">
          {NO_TASKS}
        </AppText>
        <AppText variant="caption">
          {allDone ? 'Everything you planned is done.' : 'Plan one small thing, or just start the timer.'}
        </AppText>
      </View>
      <AddTaskButton />
    </Card>
  );
}
