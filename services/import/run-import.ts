import { sql } from 'kysely';

import type { DayRules } from '@/domain/calendar';
import type { Pause } from '@/domain/import/pause';
import { changesProject, planImport, sessionCount, type Destination, type Plan } from '@/domain/import/plan';
import type { Content } from '@/domain/import/read-file';
import { CHILD_KINDS } from '@/domain/records';
import { storableChange } from '@/domain/sessions/storable-change';

import { writeSetting } from '../database/settings';
import { inTransaction, type Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';
import { requireWholeAccount } from '../export/whole-account';
import { readAccount } from './read-account';
import { LAST_IMPORT, type ImportReceipt } from './undo-import';

export interface ImportRequest {
  fileName: string;
  content: Content;
  destination: Destination;
  rules: DayRules;
}

/** Progress is told after this many sessions. */
const STEP_ROWS = 250;

/** What the import would do now. It stores nothing. */
export async function previewImport(
  store: Store,
  { content, destination, rules }: ImportRequest,
  pause: Pause,
) {
  const account = await inTransaction(store, (transaction) => readAccount(transaction, rules));
  return planImport(content, account, destination, { ...rules, now: store.now() }, pause);
}

/** A moment just past at which no record was written, so that it marks the import's rows until they are edited. */
async function unusedTime({ db, userId, now }: Store): Promise<number> {
  const start = now();
  const used = new Set<number>();
  for (const kind of CHILD_KINDS) {
    const recent = db.selectFrom(kind).select('updatedAt').distinct().where('userId', '=', userId);
    for (const { updatedAt } of await recent.where('updatedAt', '>', start - 60_000).execute())
      used.add(updatedAt);
  }
  let time = start - 1;
  while (used.has(time)) time--;
  return time;
}

/** Ids come in no order, so in SQLite's usual 2 MB their indexes would be read and written again for each row. */
async function withLargeCache({ db }: Store, work: () => Promise<void>) {
  const { rows } = await sql<{ cache_size: number }>`pragma cache_size`.execute(db);
  await sql`pragma cache_size = -48000`.execute(db);
  await work().finally(() => sql`pragma cache_size = ${sql.lit(rows[0]!.cache_size)}`.execute(db));
}

async function writePlan({ put, update }: RecordWriter, plan: Plan, onProgress: (share: number) => void) {
  const all = sessionCount(plan);
  let written = 0;
  for (const { project, before, tasks, sessions, fixedStarts } of plan.projects) {
    const { id, startCount } = project;
    if (!before) await put('projects', [project]);
    else if (before.startCount !== startCount) await update('projects', id, { startCount });
    await put('tasks', tasks);
    for (const { id: sessionId, ...counts } of fixedStarts) await update('sessions', sessionId, counts);
    for (let start = 0; start < sessions.length; start += STEP_ROWS) {
      const step = sessions.slice(start, start + STEP_ROWS);
      await put(
        'sessions',
        step.map((session) => ({ ...session, wordsAdded: storableChange(session.wordsAdded) })),
      );
      onProgress((written += step.length) / all);
    }
  }
}

/** Stores all of it or none. It is planned anew, since a sync may have come after the preview. */
export async function runImport(
  store: Store,
  { fileName, content, destination, rules }: ImportRequest,
  pause: Pause,
  onProgress: (share: number) => void = () => {},
): Promise<ImportReceipt | null> {
  const writtenAt = await unusedTime(store);
  return changeRecords({ ...store, now: () => writtenAt }, async (writer) => {
    const { transaction } = writer;
    await requireWholeAccount(transaction);
    const account = await readAccount(transaction, rules);
    const plan = await planImport(content, account, destination, { ...rules, now: store.now() }, pause);
    const projects = plan.projects.filter(changesProject).map(({ project, before, fixedStarts }) => ({
      id: project.id,
      startCountBefore: before?.startCount ?? null,
      startCount: project.startCount,
      fixedStarts,
    }));
    if (projects.length === 0) return null;

    await withLargeCache(transaction, () => writePlan(writer, plan, onProgress));
    const receipt = { fileName, writtenAt, sessions: sessionCount(plan), projects };
    await writeSetting(transaction, LAST_IMPORT, receipt);
    await transaction.invalidate(LAST_IMPORT);
    return receipt;
  });
}
