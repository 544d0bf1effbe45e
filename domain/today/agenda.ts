import { dayOf, dayOfIso, type Calendar, type Day } from '../calendar';
import { formatCount, formatNearDate, formatNumber } from '../format';
import type { Project, Task } from '../records';
import { joinDetails } from '../sessions/list-wording';

/** Tasks that were ticked or unticked a moment ago, and whether each was listed as done before. */
export type HeldTasks = ReadonlyMap<string, boolean>;

export interface Agenda {
  due: Task[];
  done: Task[];
  later: Task[];
  /** Of the tasks that are due or were done today, however they are listed just now. */
  doneCount: number;
  total: number;
}

/** Sorts the tasks of these projects into Today's lists. */
export function agendaOf(
  projects: Pick<Project, 'id'>[],
  tasks: Task[],
  calendar: Calendar,
  held: HeldTasks = new Map(),
): Agenda {
  const { today } = calendar;
  const ids = new Set(projects.map(({ id }) => id));
  const agenda: Agenda = { due: [], done: [], later: [], doneCount: 0, total: 0 };
  for (const task of tasks) {
    if (!ids.has(task.projectId)) continue;
    const daysLeft = dayOfIso(task.dueDate) - today;
    const doneToday =
      task.done && (daysLeft === 0 || (task.doneAt !== null && dayOf(task.doneAt, calendar) === today));
    const listedAsDone = held.get(task.id) ?? task.done;
    // One that is ticked early stays where it was, until its day.
    if (daysLeft > 0) agenda.later.push(task);
    if (task.done && !doneToday) continue;
    if (listedAsDone) agenda.done.push(task);
    else if (daysLeft <= 0) agenda.due.push(task);
    if (task.done) agenda.doneCount++;
    if (task.done || daysLeft <= 0) agenda.total++;
  }
  return agenda;
}

/** A new task starts from it. */
export function lastAdded(tasks: readonly Task[]): Task | undefined {
  return tasks.reduce<Task | undefined>(
    (last, task) => ((task.createdAt ?? 0) > (last?.createdAt ?? 0) ? task : last),
    undefined,
  );
}

/** When it is due, unless that is today, and its targets. */
export function describeTask({ dueDate, targetWords, targetMinutes }: Task, today: Day): string {
  const due = dayOfIso(dueDate);
  return joinDetails(
    due !== today && `Due ${formatNearDate(due, today)}`,
    targetWords !== null && formatCount(targetWords, 'word'),
    targetMinutes !== null && `${formatNumber(targetMinutes)}\u00A0min`,
  );
}

const LONGEST_TOAST_TITLE = 40;

/** A task's title, cut to what a toast can show without covering the list. */
export function shortTitle({ title }: Pick<Task, 'title'>): string {
  const characters = [...title];
  return characters.length <= LONGEST_TOAST_TITLE
    ? title
    : `${characters.slice(0, LONGEST_TOAST_TITLE).join('').trimEnd()}…`;
}
