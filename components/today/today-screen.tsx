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
import { sessionsOn } from '@/domain/statistics/day-totals';
import { formatAmount } from '@/domain/statistics/measure-wording';
import { secondsOf, totalsOfSessions } from '@/domain/statistics/totals';
import { agendaOf } from '@/domain/today/agenda';
import { byNearestDeadline } from '@/domain/today/project-day';
import { thisWeekOf } from '@/domain/today/week';
import { usePickableProjects, useProjects, useRecentWork, useTasks } from '@/hooks/records';
import { useFirstDownloadEnded } from '@/hooks/use-sync-status';

import { AccountNotices } from './account-notices';
import { DoneToday } from './done-today';
import { NoTasks } from './no-tasks';
import { ProjectToday } from './project-today';
import { SessionsToday } from './sessions-today';
import { WeekCard } from './week-card';

export function TodayScreen() {
  const calendar = useCalendar();
  const projects = useProjects();
  const hasProject = usePickableProjects().length > 0;
  const downloaded = useFirstDownloadEnded();
  const workOf = useRecentWork();
  const { due, done, later, doneCount, total } = agendaOf(projects, useTasks(), calendar, useHeldTasks());

  const works = projects.map(({ id }) => workOf(id));
  const sessions = works.flatMap((work) => sessionsOn(work.sessions, calendar.today, calendar));
  const totals = totalsOfSessions(sessions);

  return (
    <Page title="Today" subtitle={formatLongDay(calendar.today)} actions={<NewTaskButton />}>
      <PageBody>
        <AccountNotices />
        <ReturnedProjectNotices />
        <ForgottenTimerNotice />
        <UnsavedNotices />
        <SummaryTiles
          tiles={[
            {
              label: 'Words',
              value: formatNumber(totals.words),
              note: totals.revised > 0 ? formatAmount('revised', totals.revised) : undefined,
              testID: 'today-words',
            },
            { label: 'Minutes', value: formatNumber(secondsOf(totals) / 60), testID: 'today-minutes' },
            {
              label: 'Tasks done',
              value: `${formatNumber(doneCount)} of ${formatNumber(total)}`,
              testID: 'today-tasks',
            },
          ]}
        />
        {[...projects].sort(byNearestDeadline).map((project) => (
          <ProjectToday
            key={project.id}
            project={project}
            tasks={due.filter(({ projectId }) => projectId === project.id)}
          />
        ))}
        {due.length === 0 && downloaded && <NoTasks hasProject={hasProject} />}
        {done.length > 0 && <DoneToday tasks={done} namesProjects={projects.length > 1} />}
        <WeekCard week={thisWeekOf(works, calendar)} />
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
