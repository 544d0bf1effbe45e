import { dateOfWallTime, isoOfDay } from '@/domain/calendar';
import { byDraftOrder, type DraftedProject } from '@/domain/drafts/drafts';
import type { Kind, Records, Task } from '@/domain/records';

import { findRecord, recordOfRow } from './rows';
import type { Scope } from './store';

export async function readProjects({ db, userId }: Scope): Promise<DraftedProject[]> {
  const live = { userId, deletedAt: null };
  const [projects, drafts] = await Promise.all([
    db
      .selectFrom('projects')
      .selectAll()
      .where((where) => where.and(live))
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('drafts')
      .selectAll()
      .where((where) => where.and(live))
      .execute(),
  ]);
  const inOrder = drafts.map(recordOfRow<'drafts'>).sort(byDraftOrder);
  return projects.map((row) => ({
    ...recordOfRow<'projects'>(row),
    drafts: inOrder.filter(({ projectId }) => projectId === row.id),
  }));
}

/** The open tasks, and those ticked or due since `since`. Soonest due first, and then as they were added. */
export async function readCurrentTasks({ db, userId }: Scope, since: number): Promise<Task[]> {
  const live = db.selectFrom('tasks').selectAll().where('userId', '=', userId).where('deletedAt', 'is', null);
  const rows = await live
    .where('doneAt', 'is', null)
    .union(live.where('doneAt', '>=', since))
    .union(live.where('dueDate', '>=', isoOfDay(dateOfWallTime(since))))
    .orderBy('dueDate')
    .orderBy('createdAt')
    .orderBy('title')
    .execute();
  return rows.map(recordOfRow<'tasks'>);
}

export async function readLiveRecord<K extends Kind>(
  scope: Scope,
  kind: K,
  id: string,
): Promise<Records[K] | null> {
  const record = await findRecord(scope, kind, id);
  return record?.deletedAt === null ? record : null;
}
