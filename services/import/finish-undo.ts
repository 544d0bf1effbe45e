import { byDraftOrder, type DraftedProject } from '@/domain/drafts/drafts';
import { jumpOf, knockOnsBetween } from '@/domain/import/jumps';
import { isImported } from '@/domain/imported-versions';
import { idsOf, type Kind, type LoggedSession } from '@/domain/records';
import { workOutManuscript } from '@/domain/sessions/manuscript';
import type { Version } from '@/domain/versions';

import { SubscriptionNeeded } from '../account/access';
import { recordOfRow } from '../database/rows';
import { readSetting, writeSetting } from '../database/settings';
import type { Scope, Store } from '../database/store';
import type { Tables } from '../database/tables';
import { changeRecords, type RecordWriter } from '../database/write';
import { countHeld, LAST_UNDO, readImportedProjects, type ImportedProject } from './undo-import';

// An Undo cannot see what other devices have built on the import. It keeps the figures of that work as it arrives.

export async function noteArrivals(transaction: Scope, pulled: Version[]): Promise<void> {
  const work = pulled
    .filter((record) => 'wordsEnd' in record)
    .filter(({ updatedAt }) => !isImported(updatedAt));
  const undo = work.length > 0 && (await readSetting(transaction, LAST_UNDO));
  if (!undo) return;
  const late = work.filter(({ projectId }) => undo.receipt.projects.some(({ id }) => id === projectId));
  await writeSetting(transaction, LAST_UNDO, { ...undo, arrived: [...undo.arrived, ...idsOf(late)] });
}

async function readRemoved<K extends Kind>({ db, userId }: Scope, kind: K) {
  const rows = await db
    .selectFrom(kind as Kind)
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', db.selectFrom('importedRecords').select('id').where('userId', '=', userId))
    .where('deletedAt', 'is not', null)
    .execute();
  return (rows as Tables[K][]).map(recordOfRow<K>);
}

/** With the start count that the import gave it, unless the writer has changed that. */
function asImported(project: DraftedProject, imported: ImportedProject): DraftedProject {
  const { startCount, startCountAt = null, startCountBefore, startCountAtBefore = null } = imported;
  if (project.startCount !== startCountBefore) return project;
  return { ...project, startCount, ...(project.startCountAt === startCountAtBefore && { startCountAt }) };
}

async function keepFigures({ transaction, amend }: RecordWriter): Promise<void> {
  const undo = await readSetting(transaction, LAST_UNDO);
  if (!undo) return;
  const arrived = new Set(undo.arrived);
  const removed = await readRemoved(transaction, 'sessions');
  const removedDrafts = await readRemoved(transaction, 'drafts');

  for (const { imported, project, sessions } of await readImportedProjects(transaction, undo.receipt)) {
    const late = sessions.filter(({ id }) => arrived.has(id));
    const before = asImported(project, imported);
    const held = (among: LoggedSession[]) => countHeld(among, project.startCountAt, before.startCountAt);
    const holdsMore = held(late) > 0 && held(sessions) > (imported.held ?? 0);
    const { startCountAt } = holdsMore ? before : project;
    if (holdsMore) await amend('projects', project.id, { startCountAt });

    const isOwn = ({ projectId }: { projectId: string }) => projectId === project.id;
    const drafts = [...project.drafts, ...removedDrafts.filter(isOwn)].sort(byDraftOrder);
    const withImport = workOutManuscript({ ...before, drafts }, [...sessions, ...removed.filter(isOwn)]);
    const knockOns = knockOnsBetween(
      withImport.sessions.slice(0, sessions.length),
      workOutManuscript({ ...project, startCountAt }, sessions).sessions,
    );
    for (const { session, change } of knockOns) {
      // A count is stored with the change that its writer saw, which tells whether the import was there for them.
      const seen = late.find(({ id }) => id === session.id)?.wordsAdded;
      if (seen !== undefined && Math.abs(seen - session.wordsAdded) < Math.abs(seen - (change ?? 0)))
        await amend('sessions', session.id, jumpOf(session));
    }
  }
  await writeSetting(transaction, LAST_UNDO, removed.length > 0 ? { ...undo, arrived: [] } : null);
}

/** For after a whole pull. True if it may have left changes to send. Without a subscription, it waits for one. */
export async function finishUndo(store: Store): Promise<boolean> {
  if (!(await readSetting(store, LAST_UNDO))?.arrived.length) return false;
  return changeRecords(store, keepFigures).then(
    () => true,
    (error: unknown) => (error instanceof SubscriptionNeeded ? false : Promise.reject(error)),
  );
}
