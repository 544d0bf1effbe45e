import { sql } from 'kysely';

import type { Preferences } from '@/domain/account/preferences';
import type { DraftedProject } from '@/domain/drafts/drafts';
import { jumpOf, knockOnsBetween, type Mark } from '@/domain/import/jumps';
import { CHILD_KINDS, type Kind, type LoggedSession } from '@/domain/records';
import { countedAtOf } from '@/domain/sessions/counts';
import { workOutManuscript } from '@/domain/sessions/manuscript';

import { requireSubscription } from '../account/access';
import { readProjects } from '../database/reads';
import { readSessionsByProject } from '../database/session-log';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';
import { putPreferences } from './write-imported';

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

/** Those of the import's projects that are still there. */
export async function readImportedProjects(transaction: Store, receipt: ImportReceipt) {
  // Only the order of counts matters here, which no zone changes.
  const sessions = await readSessionsByProject(transaction, 'UTC');
  return (await readProjects(transaction)).flatMap((project) => {
    const imported = receipt.projects.find(({ id }) => id === project.id);
    return imported ? { imported, project, sessions: sessions.get(project.id) ?? [] } : [];
  });
}

/** Returns how many sessions it removed. */
async function undoRecords({ transaction, update, remove }: RecordWriter, receipt: ImportReceipt) {
  const projects = await readImportedProjects(transaction, receipt);
  async function removeUnedited(kind: Kind) {
    const ids = await readUnedited(transaction, kind, receipt.writtenAt);
    await remove(kind, ids);
    return new Set(ids);
  }
  await removeUnedited('tasks');
  const removedDrafts = await removeUnedited('drafts');
  const removed = await removeUnedited('sessions');

  for (const { imported, project, sessions } of projects) {
    const remaining = sessions.filter(({ id }) => !removed.has(id));
    const restored = startCountRestored(project, imported, remaining);
    if (Object.keys(restored).length > 0) await update('projects', project.id, restored);
    const drafts = project.drafts.filter(({ id }) => !removedDrafts.has(id));
    const knockOns = knockOnsBetween(
      workOutManuscript(project, sessions).sessions.filter(({ id }) => !removed.has(id)),
      workOutManuscript({ ...project, ...restored, drafts }, remaining).sessions,
    );
    // What the import moved goes back to what it was before.
    const moved = new Set(imported.moved);
    for (const { session } of knockOns)
      if (!moved.has(session.id)) await update('sessions', session.id, jumpOf(session));
    const starts = new Map(remaining.map(({ id, wordsStart }) => [id, wordsStart]));
    for (const { id, wordsStart } of imported.fixedStarts) {
      if (starts.get(id) === wordsStart)
        await update('sessions', id, { wordsStart: null, countJumped: false });
    }
  }
  for (const id of await readUnedited(transaction, 'projects', receipt.writtenAt)) {
    if (await isEmpty(transaction, id)) await remove('projects', [id]);
  }
  return removed.size;
}

/** Takes back what the last import added and nobody has edited, and returns how many sessions that was. */
export function undoImport(store: Store, { writtenAt }: Pick<ImportReceipt, 'writtenAt'>): Promise<number> {
  // With no clock, each change outranks only the version that it is made to.
  return changeRecords({ ...store, now: () => 0 }, async (writer) => {
    const { transaction } = writer;
    await requireSubscription({ ...transaction, now: store.now });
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
