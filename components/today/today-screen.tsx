import { router } from 'expo-router';

import { Button, IconButton } from '@/components/common/button';
import { EmptyNotice } from '@/components/common/empty-notice';
import { Page, PageBody } from '@/components/common/page';
import { SummaryTiles } from '@/components/common/summary-tiles';
import { WaitingDrafts } from '@/components/drafts/waiting-drafts';
import { CreateProjectButton } from '@/components/projects/no-projects-yet';
import { LogSessionButton } from '@/components/sessions/log-session-button';
import { TaskGroup } from '@/components/tasks/task-group';
import { useCalendar } from '@/contexts/calendar-context';
import { agendaOf } from '@/domain/agenda';
import { formatLongDay, formatNumber } from '@/domain/format';
import { totalsByDay } from '@/domain/statistics/day-totals';
import { usePickableProjects, useProjects, useSessionLog, useTasks } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';

import { AccountNotices } from './account-notices';

export function TodayScreen() {
  const calendar = useCalendar();
  const projects = useProjects();
  const hasProject = usePickableProjects().length > 0;
  const sessionsOf = useSessionLog();
  const { groups, doneToday, total } = agendaOf(projects, useTasks(), calendar);
  const addTask = useAccessGate()(() => router.push('/task-form'));

  const days = projects.map(({ id }) => totalsByDay(sessionsOf(id), 'all', calendar).get(calendar.today));
  const sum = (measure: 'words' | 'seconds') => days.reduce((sofar, day) => sofar + (day?.[measure] ?? 0), 0);

  return (
    <Page
      title="Today"
      subtitle={formatLongDay(calendar.today)}
      actions={<IconButton label="New task" icon="add" tone="primary" onPress={addTask} />}
    >
      <PageBody>
        <AccountNotices />
        <WaitingDrafts />
        <SummaryTiles
          tiles={[
            { label: 'Words', value: formatNumber(sum('words')), testID: 'today-words' },
            { label: 'Minutes', value: formatNumber(sum('seconds') / 60), testID: 'today-minutes' },
            {
              label: 'Tasks done',
              value: `${formatNumber(doneToday)} of ${formatNumber(total)}`,
              testID: 'today-tasks',
            },
          ]}
        />
        {groups.map(({ project, tasks }) => (
          <TaskGroup key={project.id} title={project.title} tasks={tasks} />
        ))}
        {groups.length === 0 && (
          <EmptyNotice icon="sunny" title="No tasks for today" message={emptyMessage(hasProject, doneToday)}>
            {!hasProject && <CreateProjectButton />}
            <Button
              label="Add a task"
              icon="checkbox-outline"
              tone={hasProject ? 'primary' : 'soft'}
              onPress={addTask}
            />
            {hasProject && <LogSessionButton tone="soft" />}
          </EmptyNotice>
        )}
        {groups.length > 0 && <LogSessionButton tone="soft" />}
      </PageBody>
    </Page>
  );
}

function emptyMessage(hasProject: boolean, doneToday: number): string {
  if (!hasProject) return 'Tasks and sessions belong to a project, so start with one.';
  return doneToday > 0 ? 'Everything you planned is done.' : 'Plan one small thing, or just start the timer.';
}
