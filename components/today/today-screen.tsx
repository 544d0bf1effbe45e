import { router } from 'expo-router';

import { IconButton } from '@/components/common/button';
import { Page, PageBody } from '@/components/common/page';
import { SummaryTiles } from '@/components/common/summary-tiles';
import { WaitingDrafts } from '@/components/drafts/waiting-drafts';
import { LogSessionButton } from '@/components/sessions/log-session-button';
import { useHeldTasks } from '@/components/tasks/held-tasks';
import { ForgottenTimerNotice } from '@/components/timer/still-at-it';
import { useCalendar } from '@/contexts/calendar-context';
import { agendaOf } from '@/domain/agenda';
import { formatCount, formatLongDay, formatNumber } from '@/domain/format';
import { todayStatisticsOf } from '@/domain/statistics/today-statistics';
import { usePickableProjects, useProjects, useRecentWork, useTasks } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useFirstDownloadEnded } from '@/hooks/use-sync-status';
import { useHeldDays } from '@/hooks/use-timer-days';

import { AccountNotices } from './account-notices';
import { FoldedTasks } from './folded-tasks';
import { NoTasks } from './no-tasks';
import { ProjectToday } from './project-today';
import { SessionsToday } from './sessions-today';

export function TodayScreen() {
  const calendar = useCalendar();
  const projects = useProjects();
  const hasProject = usePickableProjects().length > 0;
  const downloaded = useFirstDownloadEnded();
  const workOf = useRecentWork();
  const heldDaysOf = useHeldDays();
  const { due, done, later, doneCount, total } = agendaOf(projects, useTasks(), calendar, useHeldTasks());
  const addTask = useAccessGate()(() => router.push('/task-form'));

  const days = projects.map((project) => ({
    project,
    today: todayStatisticsOf(workOf(project.id), project, calendar, heldDaysOf(project.id)),
  }));
  const sum = (measure: 'words' | 'seconds') => days.reduce((sofar, { today }) => sofar + today[measure], 0);
  const sessions = days.flatMap(({ today }) => today.sessions);
  const several = projects.length > 1;

  return (
    <Page
      title="Today"
      subtitle={formatLongDay(calendar.today)}
      actions={<IconButton label="New task" icon="add" tone="primary" onPress={addTask} />}
    >
      <PageBody>
        <AccountNotices />
        <ForgottenTimerNotice />
        <WaitingDrafts />
        <SummaryTiles
          tiles={[
            { label: 'Words', value: formatNumber(sum('words')), testID: 'today-words' },
            { label: 'Minutes', value: formatNumber(sum('seconds') / 60), testID: 'today-minutes' },
            {
              label: 'Tasks done',
              value: `${formatNumber(doneCount)} of ${formatNumber(total)}`,
              testID: 'today-tasks',
            },
          ]}
        />
        {days.map(({ project, today }) => (
          <ProjectToday
            key={project.id}
            project={project}
            today={today}
            tasks={due.filter(({ projectId }) => projectId === project.id)}
          />
        ))}
        {due.length === 0 && downloaded && (
          <NoTasks hasProject={hasProject} allDone={doneCount > 0} onAdd={addTask} />
        )}
        <FoldedTasks
          title={`Done today (${formatNumber(done.length)})`}
          tasks={done}
          namesProjects={several}
        />
        <SessionsToday sessions={sessions} />
        {hasProject && <LogSessionButton tone="soft" />}
        <FoldedTasks
          title={`${formatCount(later.length, 'task')} due later`}
          tasks={later}
          namesProjects={several}
          quiet
        />
      </PageBody>
    </Page>
  );
}
