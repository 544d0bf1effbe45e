import { EmptyNotice } from '@/components/common/empty-notice';
import { Page, PageBody } from '@/components/common/page';
import { useCalendar } from '@/contexts/calendar-context';
import { agendaOf } from '@/domain/today/agenda';
import { goBack } from '@/hooks/navigation';
import { useProjects, useTasks } from '@/hooks/records';

import { useHeldTasks } from './held-tasks';
import { NewTaskButton } from './new-task-button';
import { TaskGroup } from './task-group';

export function LaterTasksScreen() {
  const projects = useProjects();
  const { later } = agendaOf(projects, useTasks(), useCalendar(), useHeldTasks());
  return (
    <Page title="Tasks due later" onBack={goBack} actions={<NewTaskButton later />}>
      <PageBody>
        {projects.map(({ id, title }) => {
          const tasks = later.filter(({ projectId }) => projectId === id);
          return tasks.length > 0 && <TaskGroup key={id} title={title} tasks={tasks} />;
        })}
        {later.length === 0 && (
          <EmptyNotice
            icon="calendar"
            title="Nothing planned ahead"
            message="Give a task a later due date, and it waits here until then."
          />
        )}
      </PageBody>
    </Page>
  );
}
