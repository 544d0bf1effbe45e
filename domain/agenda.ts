import { dayOf, dayOfIso, type Calendar, type Day } from './calendar';
import { formatCount, formatNearDate, formatNumber } from './format';
import type { Project, Task } from './records';

export interface Agenda {
  groups: { project: Project; tasks: Task[] }[];
  doneToday: number;
  /** Those done today, and the open ones shown. */
  total: number;
}

/** What Today lists: the open tasks that are due, by project. */
export function agendaOf(projects: Project[], tasks: Task[], calendar: Calendar): Agenda {
  const { today } = calendar;
  const groups: Agenda['groups'] = [];
  let doneToday = 0;
  let open = 0;
  for (const project of projects) {
    const own = tasks.filter(({ projectId }) => projectId === project.id);
    const due = own.filter(({ done, dueDate }) => !done && dayOfIso(dueDate) <= today);
    if (due.length > 0) groups.push({ project, tasks: due });
    open += due.length;
    doneToday += own.filter(
      ({ done, doneAt }) => done && doneAt !== null && dayOf(doneAt, calendar) === today,
    ).length;
  }
  return { groups, doneToday, total: doneToday + open };
}

export function laterTasks(projectId: string, tasks: Task[], today: Day): Task[] {
  return tasks.filter((task) => task.projectId === projectId && !task.done && dayOfIso(task.dueDate) > today);
}

/** When it is due, unless that is today, and its targets. */
export function describeTask({ dueDate, targetWords, targetMinutes }: Task, today: Day): string {
  const due = dayOfIso(dueDate);
  return [
    due !== today && `Due ${formatNearDate(due, today)}`,
    targetWords !== null && formatCount(targetWords, 'word'),
    targetMinutes !== null && `${formatNumber(targetMinutes)}\u00A0min`,
  ]
    .filter(Boolean)
    .join(' · ');
}
