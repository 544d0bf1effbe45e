import { sql } from 'kysely';

import type { Preferences } from '@/domain/account/preferences';
import type { DraftedProject } from '@/domain/drafts/drafts';
import { jumpsKeepingChanges, type Mark } from '@/domain/import/jumps';
import { CHILD_KINDS, type Kind, type LoggedSession } from '@/domain/records';
import { countedAtOf } from '@/domain/sessions/counts';
import { workOutManuscript } from '@/domain/sessions/manuscript';

import { readProjects } from '../database/reads';
import { readSessionsByProject } from '../database/session-log';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import type { RecordWriter } from '../database/write';
import { changeAsImport, putPreferences } from './write-imported';

/** What an import changed of a project, besides adding to it. Format 2 lacks the optional fields. */
export interface ImportedProject {
  id: string;
  /** Null if the import made the project. */
  startCountBefore: number | null;
  startCount: number;
  startCountAtBefore?: number | null;
  startCountAt?: number | null;
  /** How many of the project's own sessions lay between those two. */
  held?: number;
  /** Sessions that were given a start, so that they kept their change. */
  fixedStarts: Pick<Mark, 'id' | 'wordsStart'>[];
  /** Sessions whose change it moved. */
  moved?: string[];
}

export interface ImportReceipt {
  fileName: string;
  writtenAt: number;
  sessions: number;
  preferencesBefore?: Partial<Preferences>;
  projects: ImportedProject[];
}

export const LAST_IMPORT = defineSetting<ImportReceipt | null>('lastImport', null);

/** Kept until the next import, with the sessions from other devices that `finishUndo` has yet to look at. */
export const LAST_UNDO = defineSetting<{ receipt: ImportReceipt; arrived: string[] } | null>(
  'lastUndo',
  null,
);

async function readUnedited({ db, userId }: Store, kind: Kind, writtenAt: number): Promise<string[]> {
  const { rows } = await sql<{ packed: string }>`
    select json_group_array(id) as packed from importedRecords join ${sql.table(kind)} using (userId, id)
    where userId = ${userId} and writtenAt = ${writtenAt} and kind = ${kind}
      and deletedAt is null and updatedAt <= uneditedThrough`.execute(db);
  return JSON.parse(rows[0]!.packed);
}

async function isEmpty({ db, userId }: Store, projectId: string): Promise<boolean> {
  for (const kind of CHILD_KINDS) {
    const live = db
      .selectFrom(kind)
      .select('id')
      .where((where) => where.and({ userId, projectId, deletedAt: null }));
    if (await live.limit(1).executeTakeFirst()) return false;
  }
  return true;
}

/** How many of the sessions the import's answer puts inside the start count. */
export function countHeld(
  sessions: readonly LoggedSession[],
  before?: number | null,
  after?: number | null,
): number {
  return sessions.filter((each) => countedAtOf(each) > (before ?? 0) && countedAtOf(each) <= (after ?? 0))
    .length;
}

/** The start count as it was, unless the writer has changed it, or it holds sessions that were not there before. */
function startCountRestored(
  project: DraftedProject,
  imported: ImportedProject,
  remaining: readonly LoggedSession[],
) {
  const { startCountBefore, startCountAtBefore = null, startCountAt = null, held = 0 } = imported;
  if (startCountBefore === null || project.startCount !== imported.startCount) return {};
  const movesBack =
    project.startCountAt === startCountAt && countHeld(remaining, startCountAtBefore, startCountAt) <= held;
  return {
    ...(startCountBefore !== project.startCount && { startCount: startCountBefore }),
    ...(movesBack && startCountAt !== startCountAtBefore && { startCountAt: startCountAtBefore }),
  };
}

export async function readManuscripts(transaction: Store) {
  // Only the order of counts matters here, which no zone changes.
  const sessions = await readSessionsByProject(transaction, 'UTC');
  const projects = await readProjects(transaction);
  return new Map(
    projects.map((project) => [project.id, { project, sessions: sessions.get(project.id) ?? [] }]),
  );
}

/** Returns how many sessions it removed. */
async function undoRecords(
  { transaction, update, remove }: RecordWriter,
  { projects, writtenAt }: ImportReceipt,
) {
  const before = await readManuscripts(transaction);
  const removed = await readUnedited(transaction, 'sessions', writtenAt);
  await remove('sessions', removed);
  for (const kind of ['tasks', 'drafts'] as const)
    await remove(kind, await readUnedited(transaction, kind, writtenAt));
  const after = await readManuscripts(transaction);

  for (const imported of projects.filter(({ id }) => after.has(id))) {
    const { project, sessions } = after.get(imported.id)!;
    const restored = startCountRestored(project, imported, sessions);
    if (Object.keys(restored).length > 0) await update('projects', project.id, restored);
    const was = before.get(project.id)!;
    const marks = jumpsKeepingChanges(
      workOutManuscript(was.project, was.sessions).sessions,
      workOutManuscript({ ...project, ...restored }, sessions).sessions,
    );
    // What the import moved goes back to what it was before.
    const moved = new Set(imported.moved);
    for (const { id, ...mark } of marks) if (!moved.has(id)) await update('sessions', id, mark);
    const starts = new Map(sessions.map(({ id, wordsStart }) => [id, wordsStart]));
    for (const { id, wordsStart } of imported.fixedStarts) {
      if (starts.get(id) === wordsStart)
        await update('sessions', id, { wordsStart: null, countJumped: false });
    }
  }
  for (const id of await readUnedited(transaction, 'projects', writtenAt)) {
    if (await isEmpty(transaction, id)) await remove('projects', [id]);
  }
  return removed.length;
}

/** Takes back what the last import added and nobody has edited, and returns how many sessions that was. */
export function undoImport(store: Store, { writtenAt }: Pick<ImportReceipt, 'writtenAt'>): Promise<number> {
  return changeAsImport(store, async (writer, transaction) => {
    const receipt = await readSetting(transaction, LAST_IMPORT);
    if (receipt?.writtenAt !== writtenAt)
      throw new Error('Only the last import can be undone, and only once.');
    const removed = await undoRecords(writer, receipt);
    await putPreferences(transaction, receipt.preferencesBefore ?? {});
    await writeSetting(transaction, LAST_UNDO, { receipt, arrived: [] });
    await writeSetting(transaction, LAST_IMPORT, null);
    await transaction.invalidate(LAST_IMPORT);
    return removed;
  });
}
