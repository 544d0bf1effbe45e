import { PREFERENCE_NAMES, type Preferences } from '../account/preferences';
import type { DraftedProject } from '../drafts/drafts';
import { isInstant } from '../field-rules';
import { twoDigits } from '../format';
import { RECORD_FIELDS, type Session, type Task, type WorkedOutFacts } from '../records';
import { follows, wordsStartOf } from '../sessions/counts';
import { zoneOf } from '../sessions/days';
import { workOutManuscript } from '../sessions/manuscript';
import { knownSeconds, speedOf } from '../sessions/measures';
import { MINUTE_MS } from '../time-units';
import { zoneOffsetMs } from '../time-zones';
import { FORMULA } from './formula-guard';

/** Spreadsheets refer to columns by place, so a released one never moves. */
const RELEASED_COLUMNS = [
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
  'follows',
  'startCountAt',
  'goal',
  'startedAt',
  'countJumped',
  'weekStart',
  'dayEndHour',
  'daysOff',
  'weeklyGoalHours',
  'factTimes',
];
const FIELDS = Object.values(RECORD_FIELDS)
  .flatMap((fields) => Object.entries(fields))
  .filter(([name]) => name !== 'deletedAt');
const COLUMNS = [...new Set([...RELEASED_COLUMNS, ...FIELDS.map(([name]) => name), ...PREFERENCE_NAMES])];
const PLACES = new Map(COLUMNS.map((name, place) => [name, place]));
const INSTANTS = new Set(FIELDS.filter(([, rule]) => isInstant(rule)).map(([name]) => name));

/** Spreadsheets need this to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

function isoWithOffset(instant: number, timeZone: string): string {
  const minutes = Math.round(zoneOffsetMs(instant, timeZone) / MINUTE_MS);
  const size = Math.abs(minutes);
  const zone = `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
  return new Date(instant + minutes * MINUTE_MS).toISOString().replace(/(\.000)?Z$/, zone);
}

/** Spreadsheets also split at semicolons and tabs, so all text is quoted. */
function cellOf(value: unknown): string {
  if (value === null || value === undefined || value === '') return '';
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  // A spreadsheet would take the list 0,6 for a number.
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return `"${FORMULA.test(text) ? "'" : ''}${text.replaceAll('"', '""')}"`;
}

/** Where `parts` share a field, the last of them fills the cell. */
function lineOf(timeZone: string, ...parts: object[]): string {
  const cells = Array<string>(COLUMNS.length).fill('');
  for (const part of parts as Record<string, unknown>[]) {
    for (const name in part) {
      const place = PLACES.get(name);
      if (place === undefined) continue;
      const value = part[name];
      cells[place] = cellOf(
        typeof value === 'number' && INSTANTS.has(name) ? isoWithOffset(value, timeZone) : value,
      );
    }
  }
  return cells.join(',');
}

function workedOutCells(session: Session & WorkedOutFacts) {
  const speed = speedOf(session);
  return {
    wordsStart: session.changeUnknown ? null : wordsStartOf(session),
    wordsAdded: session.changeUnknown ? null : session.wordsAdded,
    follows: follows(session),
    durationSeconds: knownSeconds(session),
    wordsPerHour: speed === null ? null : Math.round(speed * 100) / 100,
  };
}

function workedOutById(projects: DraftedProject[], sessions: Session[]): Map<string, Session> {
  const workedOut = projects.flatMap(
    (project) =>
      workOutManuscript(
        project,
        sessions.filter(({ projectId }) => projectId === project.id),
      ).sessions,
  );
  return new Map(workedOut.map((session) => [session.id, session]));
}

interface Exported {
  projects: DraftedProject[];
  tasks: Task[];
  sessions: Session[];
  preferences: Preferences;
  /** As JSON, by id, for the records that have been edited. */
  factTimes: Record<string, string>;
}

export function exportCsv(exported: Exported, deviceZone: string): string {
  const { projects, tasks, sessions, preferences, factTimes } = exported;
  const titles = new Map(projects.map(({ id, title }) => [id, title]));
  const workedOut = workedOutById(projects, sessions);
  const headingOf = (type: string, id: string, projectId: string) => ({
    type,
    projectId,
    projectTitle: titles.get(projectId),
    factTimes: factTimes[id],
  });
  return [
    BYTE_ORDER_MARK + COLUMNS.map(cellOf).join(','),
    ...projects.map((project) => lineOf(deviceZone, project, headingOf('project', project.id, project.id))),
    ...projects.flatMap(({ drafts }) =>
      drafts.map((draft) => lineOf(deviceZone, draft, headingOf('draft', draft.id, draft.projectId))),
    ),
    ...tasks.map((task) => lineOf(deviceZone, task, headingOf('task', task.id, task.projectId))),
    ...sessions.map((stored) => {
      const session = workedOut.get(stored.id) ?? stored;
      const heading = headingOf('session', session.id, session.projectId);
      return lineOf(zoneOf(session, deviceZone), session, workedOutCells(session), heading);
    }),
    lineOf(deviceZone, ...PREFERENCE_NAMES.map((name) => ({ [name]: preferences[name] })), {
      type: 'settings',
    }),
  ].join('\r\n');
}
