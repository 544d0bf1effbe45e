import type { ProjectPlan } from '@/domain/import/project-plan';
import { CHILD_KINDS } from '@/domain/records';

import { readLiveRecord } from '../database/reads';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';

interface ImportedProject extends Pick<ProjectPlan, 'fixedStarts'> {
  id: string;
  /** Null if the import made the project. */
  startCountBefore: number | null;
  startCount: number;
}

export interface ImportReceipt {
  fileName: string;
  /** The `updatedAt` of each task and session that it added, and of no other. */
  writtenAt: number;
  sessions: number;
  projects: ImportedProject[];
}

export const LAST_IMPORT = defineSetting<ImportReceipt | null>('lastImport', null);

/** Returns how many sessions it removed. */
async function undoProject(
  { transaction, update, remove }: RecordWriter,
  imported: ImportedProject,
  writtenAt: number,
) {
  const { db, userId } = transaction;
  const { id, startCountBefore, fixedStarts } = imported;
  const project = await readLiveRecord(transaction, 'projects', id);
  if (!project) return 0;
  const liveIn = (kind: (typeof CHILD_KINDS)[number]) =>
    db
      .selectFrom(kind)
      .select('id')
      .where('userId', '=', userId)
      .where('deletedAt', 'is', null)
      .where('projectId', '=', id);

  const removed = { drafts: 0, tasks: 0, sessions: 0 };
  const wereThere = new Set(fixedStarts.map((session) => session.id));
  let isEmpty = true;
  for (const kind of CHILD_KINDS) {
    const unedited = await liveIn(kind).where('updatedAt', '=', writtenAt).execute();
    const ids = unedited.map((row) => row.id).filter((each) => !wereThere.has(each));
    await remove(kind, ids);
    removed[kind] = ids.length;
    if (await liveIn(kind).limit(1).executeTakeFirst()) isEmpty = false;
  }
  for (const fixed of fixedStarts) {
    const session = await readLiveRecord(transaction, 'sessions', fixed.id);
    if (session?.wordsStart === fixed.wordsStart) await update('sessions', fixed.id, { wordsStart: null });
  }
  if (startCountBefore === null) {
    if (isEmpty) await remove('projects', [id]);
  } else if (project.startCount === imported.startCount && project.startCount !== startCountBefore) {
    await update('projects', id, { startCount: startCountBefore });
  }
  return removed.sessions;
}

/** Takes back what has not been edited since, and returns how many sessions that was. */
export function undoImport(store: Store, { projects, writtenAt }: ImportReceipt): Promise<number> {
  return changeRecords(store, async (writer) => {
    const { transaction } = writer;
    let removed = 0;
    for (const project of projects) removed += await undoProject(writer, project, writtenAt);
    if ((await readSetting(transaction, LAST_IMPORT))?.writtenAt === writtenAt) {
      await writeSetting(transaction, LAST_IMPORT, null);
      await transaction.invalidate(LAST_IMPORT);
    }
    return removed;
  });
}
