import { unparse } from 'papaparse';

import { twoDigits } from './format';
import type { Project, Session, Task } from './records';
import { durationSeconds, wordsPerHour } from './sessions/measures';
import { MINUTE_MS } from './time-units';
import { zoneOffsetMs } from './time-zones';

const COLUMNS = [
  'type',
  'projectTitle',
  'title',
  'phase',
  'startAt',
  'endAt',
  'pausedSeconds',
  'durationSeconds',
  'wordsStart',
  'wordsEnd',
  'wordsAdded',
  'wordsPerHour',
  'notes',
  'placeName',
  'latitude',
  'longitude',
  'timeZone',
  'source',
  'status',
  'startCount',
  'targetWords',
  'dailyGoalWords',
  'deadline',
  'dueDate',
  'targetMinutes',
  'done',
  'doneAt',
  'createdAt',
  'updatedAt',
  'id',
  'projectId',
  'taskId',
  'timing',
  'countedAt',
  'wordsCut',
  'wordsRevised',
];
const INSTANTS = new Set(['startAt', 'endAt', 'countedAt', 'doneAt', 'createdAt', 'updatedAt']);

/** Spreadsheets need this to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would run gets an apostrophe in front. So does such text after apostrophes of the
 * writer's own, which keeps the step reversible. The library's own pattern misses text of several lines.
 */
const FORMULA = /^'*(\s*[=+\-@]|[\t\r])/;

function isoWithOffset(instant: number, timeZone: string): string {
  const offset = zoneOffsetMs(instant, timeZone);
  const minutes = Math.round(Math.abs(offset) / MINUTE_MS);
  const zone = `${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  return new Date(instant + offset).toISOString().replace(/(\.000)?Z$/, zone);
}

function cells(row: Record<string, unknown>, timeZone: string): unknown[] {
  return COLUMNS.map((column) => {
    const value = row[column];
    return INSTANTS.has(column) && typeof value === 'number' ? isoWithOffset(value, timeZone) : value;
  });
}

export function exportCsv(
  {
    projects,
    tasks,
    sessions,
  }: {
    projects: Project[];
    tasks: Task[];
    sessions: Session[];
  },
  timeZone: string,
) {
  const titles = new Map(projects.map(({ id, title }) => [id, title]));
  const rows = [
    ...projects.map((project) =>
      cells({ ...project, type: 'project', projectTitle: project.title, projectId: project.id }, timeZone),
    ),
    ...tasks.map((task) =>
      cells({ ...task, type: 'task', projectTitle: titles.get(task.projectId) }, timeZone),
    ),
    ...sessions.map((session) => {
      const seconds = durationSeconds(session);
      const speed = wordsPerHour(session.wordsAdded, seconds);
      return cells(
        {
          ...session,
          type: 'session',
          projectTitle: titles.get(session.projectId),
          durationSeconds: seconds,
          wordsPerHour: speed === null ? null : Math.round(speed * 100) / 100,
        },
        timeZone,
      );
    }),
  ];
  return BYTE_ORDER_MARK + unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA });
}
