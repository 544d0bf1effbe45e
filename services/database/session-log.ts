import { sql } from 'kysely';

import type { DraftedProject } from '@/domain/drafts/drafts';
import type { LoggedSession } from '@/domain/records';
import { bisect } from '@/domain/sessions/bisect';
import { byCountOrder } from '@/domain/sessions/counts';
import {
  workOutManuscript,
  type CountBasis,
  type Manuscript,
  type WorkedOutManuscript,
} from '@/domain/sessions/manuscript';
import { wallTime } from '@/domain/time-zones';

import { inTransaction, type Scope } from './store';

/**
 * Every live session of an account, by project and in the order of their days. It is read once and then patched,
 * so no screen waits for the database, and a project's array keeps its identity until it changes.
 */
export interface SessionLog {
  byProject: ReadonlyMap<string, readonly LoggedSession[]>;
  serial: number;
  /** Stands in for the zone of a session that has none. */
  deviceZone: string;
}

/** By the first session of each project's history, which a save seldom changes. */
const workedOut = new WeakMap<object, { basis: string; manuscript: WorkedOutManuscript<LoggedSession> }>();
const NO_SESSIONS: readonly LoggedSession[] = [];

/** Changes whenever the project would work its sessions out differently. */
export function basisKeyOf({ startCount, startCountAt, drafts }: CountBasis): string {
  const starts = drafts.map((draft) => [draft.goal, draft.startedAt, draft.startCount]);
  return JSON.stringify([startCount, startCountAt, starts]);
}

/** The project's sessions as every screen shows them, with their changes worked out, and its total. */
export function manuscriptOf(log: SessionLog, project: DraftedProject): Manuscript<LoggedSession> {
  const stored = log.byProject.get(project.id) ?? NO_SESSIONS;
  const basis = basisKeyOf(project);
  const key = stored[0] ?? project;
  const known = workedOut.get(key);
  const before = known?.basis === basis ? known.manuscript : undefined;
  if (before?.given === stored) return before;
  const manuscript = workOutManuscript(project, stored, before);
  workedOut.set(key, { basis, manuscript });
  return manuscript;
}

export const sessionsOfProject = (log: SessionLog, project: DraftedProject) =>
  manuscriptOf(log, project).sessions;

export const LOG_SUMMARY_KEY = 'logSummary';

const triggerAfter = (event: string, row: string) =>
  `create temp trigger "session ${event}" after ${event} on sessions begin
    insert into touchedSessions (userId, id) values (${row}.userId, ${row}.id);
    delete from settings where userId = ${row}.userId and key = '${LOG_SUMMARY_KEY}';
  end`;

/** Triggers see every write, whether it comes from the writer, from sync or from a purge. */
export const TRACK_TOUCHED_SESSIONS = [
  'pragma temp_store = memory',
  'create temp table touchedSessions (serial integer primary key autoincrement, userId text, id text)',
  triggerAfter('insert', 'new'),
  triggerAfter('update', 'new'),
  triggerAfter('delete', 'old'),
];

const touchedSince = ({ db, userId }: Scope, serial: number) =>
  db
    .selectFrom('touchedSessions')
    .select(['serial', 'id'])
    .where('serial', '>', serial)
    .where('userId', '=', userId);

export async function isUpToDate(scope: Scope, log: SessionLog): Promise<boolean> {
  return !(await touchedSince(scope, log.serial).limit(1).executeTakeFirst());
}

export function readSessionLog(scope: Scope, deviceZone: string, previous?: SessionLog): Promise<SessionLog> {
  return inTransaction(scope, async (transaction) => {
    const touched = await touchedSince(transaction, previous?.serial ?? 0)
      .orderBy('serial')
      .execute();
    const serial = touched.at(-1)?.serial ?? previous?.serial ?? 0;
    if (previous?.deviceZone !== deviceZone) {
      return { serial, deviceZone, byProject: await readSessionsByProject(transaction, deviceZone) };
    }
    if (touched.length === 0) return previous;
    const fresh = await readSessions(transaction, deviceZone, previous.serial);
    return {
      serial,
      deviceZone,
      byProject: patch(previous.byProject, new Set(touched.map(({ id }) => id)), fresh),
    };
  });
}

/** How much of each note the log holds. The `sessionLog` index was made with the same length. */
export const NOTE_START_CHARACTERS = 100;

/** All that statistics and lists read. The `sessionLog` index holds these, so no note is touched. */
const COLUMNS = sql`id, projectId, phase, startAt, endAt, pausedSeconds, wordsAdded, placeName, latitude, longitude,
  substr(notes, 1, ${sql.lit(NOTE_START_CHARACTERS)}), timing, wordsStart, wordsEnd, countedAt, wordsCut,
  wordsRevised, startAt + utcOffset, countJumped`;

/** One JSON text crosses from SQLite several times quicker than thousands of row objects do. */
async function readSessions(
  { db, userId }: Scope,
  deviceZone: string,
  touchedAfter?: number,
): Promise<LoggedSession[]> {
  const chosen =
    touchedAfter === undefined
      ? sql`deletedAt is null`
      : // The plus keeps SQLite on the primary key, instead of scanning the whole log.
        sql`+deletedAt is null and id in (select id from touchedSessions where serial > ${touchedAfter})`;
  const { rows } = await sql<{ packed: string }>`
    select json_group_array(json_array(${COLUMNS})) as packed
    from sessions where userId = ${userId} and ${chosen}`.execute(db);
  return (JSON.parse(rows[0]?.packed ?? '[]') as never[][]).map((row) => ({
    id: row[0]!,
    projectId: row[1]!,
    phase: row[2]!,
    startAt: row[3]!,
    endAt: row[4]!,
    pausedSeconds: row[5]!,
    wordsAdded: row[6]!,
    placeName: row[7]!,
    latitude: row[8]!,
    longitude: row[9]!,
    noteStart: row[10]!,
    timing: row[11]!,
    wordsStart: row[12]!,
    wordsEnd: row[13]!,
    countedAt: row[14]!,
    wordsCut: row[15]!,
    wordsRevised: row[16]!,
    wallStart: row[17] ?? wallTime(row[3]!, deviceZone),
    countJumped: row[18] === 1,
  }));
}

export const readSessionsByProject = async (transaction: Scope, deviceZone: string) =>
  groupByProject(await readSessions(transaction, deviceZone));

function groupByProject(sessions: LoggedSession[]): Map<string, LoggedSession[]> {
  const groups = new Map<string, LoggedSession[]>();
  for (const session of sessions) {
    const group = groups.get(session.projectId);
    if (group) group.push(session);
    else groups.set(session.projectId, [session]);
  }
  for (const group of groups.values()) group.sort(byStart);
  return groups;
}

function patch(log: SessionLog['byProject'], touched: Set<string>, fresh: LoggedSession[]) {
  const patched = new Map(log);
  for (const [projectId, sessions] of log) {
    const kept = sessions.filter(({ id }) => !touched.has(id));
    if (kept.length < sessions.length) patched.set(projectId, kept);
  }
  for (const [projectId, added] of groupByProject(fresh)) {
    const kept = patched.get(projectId) ?? [];
    // Only from the earliest new session on, since a phone sorts an ordered list no quicker than any other.
    const from = bisect(kept, (session) => byStart(session, added[0]!) > 0);
    patched.set(projectId, kept.slice(0, from).concat(kept.slice(from).concat(added).sort(byStart)));
  }
  return patched;
}

function byStart(a: LoggedSession, b: LoggedSession): number {
  return a.wallStart - b.wallStart || byCountOrder(a, b);
}
