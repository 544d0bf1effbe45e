import { useCalendar } from '@/contexts/calendar-context';
import { agendaOf } from '@/domain/today/agenda';
import { useTasks } from '@/hooks/records';

import { useHeldTasks } from './held-tasks';
import { TaskGroup } from './task-group';

export function LaterTasks({ projectId }: { projectId: string }) {
  const { later } = agendaOf([{ id: projectId }], useTasks(), useCalendar(), useHeldTasks());
  return later.length > 0 && <TaskGroup title="Tasks due later" tasks={later} />;
}
