import { sql } from 'kysely';

import type { DayRules } from '@/domain/calendar';
import type { Pause } from '@/domain/import/pause';
import { agreedOf, type Choices, type ProjectPlan } from '@/domain/import/plan';
import { planImport } from '@/domain/import/plan-import';
import type { Content } from '@/domain/import/read-file';
import { CHILD_KINDS } from '@/domain/records';
import { storable } from '@/domain/sessions/storable-change';

import { writeSetting } from '../database/settings';
import { inTransaction, type Store } from '../database/store';
import { changeRecords } from '../database/write';
import { requireWholeAccount } from '../export/whole-account';
import { readAccount } from './read-account';
import { countHeld, LAST_IMPORT, LAST_UNDO, type ImportReceipt } from './undo-import';
import { putImported, putPreferences, queueImported, type ImportWriter } from './write-imported';

export interface ImportRequest {
  fileName: string;
  content: Content;
  choices: Choices;
  rules: DayRules;
}

export const UNANSWERED = 'Answer the questions above first.';

/** Progress is told after this many sessions. */
const STEP_ROWS = 1000;

/** What the import would do now. It stores nothing. */
export async function previewImport(store: Store, { content, choices, rules }: ImportRequest, pause: Pause) {
  const account = await inTransaction(store, (transaction) => readAccount(transaction, rules.timeZone));
  return planImport(content, account, choices, { ...rules, now: store.now() }, pause);
}

/** Ids come in no order, so in SQLite's usual 2 MB their indexes would be read and written again for each row. */
async function withLargeCache({ db }: Store, work: () => Promise<void>) {
  const { rows } = await sql<{ cache_size: number }>`pragma cache_size`.execute(db);
  await sql`pragma cache_size = -48000`.execute(db);
  await work().finally(() => sql`pragma cache_size = ${sql.lit(rows[0]!.cache_size)}`.execute(db));
}

async function writeProject(writer: ImportWriter, plan: ProjectPlan, onWritten: (sessions: number) => void) {
  const { amend } = writer;
  const { drafts: _drafts, ...project } = plan.project;
  const { id, startCount, startCountAt } = project;
  if (!plan.before) await putImported(writer, 'projects', [project]);
  else if (plan.before.startCount !== startCount || plan.before.startCountAt !== startCountAt) {
    await amend('projects', id, { startCount, startCountAt });
  }
  for (const mark of plan.marks) await amend('sessions', mark.id, mark);
  for (const kind of CHILD_KINDS) {
    for (let start = 0; start < plan[kind].length; start += STEP_ROWS) {
      const step = plan[kind]
        .slice(start, start + STEP_ROWS)
        .map((each) => ('wordsAdded' in each ? storable(each) : each));
      await putImported(writer, kind, step);
      if (kind === 'sessions') onWritten(step.length);
    }
  }
}

/** Stores all of it or none. It is planned anew, since a sync may have come after the preview. */
export function runImport(
  store: Store,
  { fileName, content, choices, rules }: ImportRequest,
  pause: Pause,
  onProgress: (share: number) => void = () => {},
): Promise<ImportReceipt | null> {
  return changeRecords(store, async (writer) => {
    const { transaction } = writer;
    await requireWholeAccount(transaction);
    const account = await readAccount(transaction, rules.timeZone);
    const plan = await planImport(content, account, choices, { ...rules, now: store.now() }, pause);
    const { projects, sessions, isEmpty, isUnanswered } = agreedOf(plan, choices);
    if (isUnanswered) throw new Error(UNANSWERED);
    if (isEmpty) return null;

    const importer = { ...writer, writtenAt: store.now(), isLog: 'histories' in content };
    await transaction.db.deleteFrom('importedRecords').where('userId', '=', store.userId).execute();
    await writeSetting(transaction, LAST_UNDO, null);
    await withLargeCache(transaction, async () => {
      let written = 0;
      for (const each of projects)
        await writeProject(importer, each, (count) => onProgress((written += count) / sessions));
      await queueImported(transaction);
    });
    const receipt = {
      fileName,
      writtenAt: importer.writtenAt,
      sessions,
      preferencesBefore: await putPreferences(transaction, plan.preferences),
      projects: projects.map(({ project, before, marks, knockOns }) => ({
        id: project.id,
        startCountBefore: before?.startCount ?? null,
        startCount: project.startCount,
        startCountAtBefore: before?.startCountAt ?? null,
        startCountAt: project.startCountAt,
        held: countHeld(account.sessions.get(project.id) ?? [], before?.startCountAt, project.startCountAt),
        fixedStarts: marks,
        moved: knockOns.map(({ session }) => session.id),
      })),
    };
    await writeSetting(transaction, LAST_IMPORT, receipt);
    await transaction.invalidate(LAST_IMPORT);
    return receipt;
  });
}
