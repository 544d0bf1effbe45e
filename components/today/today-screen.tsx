import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Page, PageBody } from '@/components/common/page';
import { SummaryTiles } from '@/components/common/summary-tiles';
import { Tappable } from '@/components/common/tappable';
import { UnsavedNotices } from '@/components/unsaved/unsaved-notices';
import { LogSessionButton } from '@/components/sessions/log-session-button';
import { ReturnedProjectNotices } from '@/components/sync/returned-project-notices';
import { useHeldTasks } from '@/components/tasks/held-tasks';
import { NewTaskButton } from '@/components/tasks/new-task-button';
import { ForgottenTimerNotice } from '@/components/timer/still-at-it';
import { color, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { formatCount, formatLongDay, formatNumber } from '@/domain/format';
import { todayStatisticsOf } from '@/domain/statistics/today-statistics';
import { agendaOf } from '@/domain/today/agenda';
import { usePickableProjects, useProjects, useRecentWork, useTasks } from '@/hooks/records';
import { useFirstDownloadEnded } from '@/hooks/use-sync-status';
import { useHeldDays } from '@/hooks/use-timer-days';

import { AccountNotices } from './account-notices';
import { DoneToday } from './done-today';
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

  const days = projects.map((project) => ({
    project,
    today: todayStatisticsOf(workOf(project.id), project, calendar, heldDaysOf(project.id)),
  }));
  const sum = (measure: 'words' | 'seconds') => days.reduce((sofar, { today }) => sofar + today[measure], 0);
  const sessions = days.flatMap(({ today }) => today.sessions);

  return (
    <Page title="Today" subtitle={formatLongDay(calendar.today)} actions={<NewTaskButton />}>
      <PageBody>
        <AccountNotices />
        <ReturnedProjectNotices />
        <ForgottenTimerNotice />
        <UnsavedNotices />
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
        {due.length === 0 && downloaded && <NoTasks hasProject={hasProject} />}
        {done.length > 0 && <DoneToday tasks={done} namesProjects={projects.length > 1} />}
        <SessionsToday sessions={sessions} />
        {hasProject && <LogSessionButton tone="soft" />}
        {later.length > 0 && (
          <Tappable onPress={() => router.push('/later-tasks')} style={styles.later}>
            <AppText variant="small" color={color.secondary}>
              {formatCount(later.length, 'task')} due later
            </AppText>
            <Icon name="chevron-forward" size={14} color={color.secondary} />
          </Tappable>
        )}
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  later: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
