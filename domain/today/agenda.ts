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
  /** Of the tasks done today and the open ones that are due, however they are listed just now. */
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
    const doneToday = task.done && task.doneAt !== null && dayOf(task.doneAt, calendar) === today;
    if (!ids.has(task.projectId) || (task.done && !doneToday)) continue;
    const due = dayOfIso(task.dueDate) <= today;
    agenda[(held.get(task.id) ?? task.done) ? 'done' : due ? 'due' : 'later'].push(task);
    if (task.done) agenda.doneCount++;
    if (task.done || due) agenda.total++;
  }
  return agenda;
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

const LONGEST_TOAST_TITLE = 60;

/** A task's title, cut to what a toast can show without covering the list. */
export function shortTitle({ title }: Pick<Task, 'title'>): string {
  const characters = [...title];
  return characters.length <= LONGEST_TOAST_TITLE
    ? title
    : `${characters.slice(0, LONGEST_TOAST_TITLE).join('').trimEnd()}…`;
}
