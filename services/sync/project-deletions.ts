import { sql, type Expression, type SqlBool } from 'kysely';

import { changedFacts } from '@/domain/facts';
import { FIRST_REAL_VERSION, isImported } from '@/domain/imported-versions';
import { CHILD_KINDS, idsOf, type Kind, type Project } from '@/domain/records';
import { apartFromProject, mergeVersions, type Version } from '@/domain/versions';

import { amendSetting, defineSetting, readSetting, type Setting } from '../database/settings';
import { inTransaction, type Scope, type Store } from '../database/store';
import { queuedIds, requeueChildren, unconfirmedOf } from './queue';

type ChildKind = (typeof CHILD_KINDS)[number];
type Deletion = Pick<Project, 'id' | 'deletedAt'>;

/** Projects that are deleted here, and hold work that their deletion did not know of. The server keeps those. */
export const WITH_UNSEEN_WORK = defineSetting<string[]>('deletedWithUnseenWork', []);

/** Projects that were deleted here and have come back, until the writer dismisses the notice. */
export const RETURNED_PROJECTS = defineSetting<string[]>('returnedProjects', []);

const addIds = (scope: Scope, list: Setting<string[]>, ids: string[]) =>
  amendSetting(scope, list, (listed) => [...new Set([...listed, ...ids])]);
const removeIds = (scope: Scope, list: Setting<string[]>, ids: string[]) =>
  amendSetting(scope, list, (listed) => listed.filter((id) => !ids.includes(id)));

const deletedProjectsOf = ({ db, userId }: Scope) =>
  db.selectFrom('projects').where('userId', '=', userId).where('deletedAt', 'is not', null);

/** The project of a live child, if that holds work of the writer's which `own` has neither seen nor outranked. */
export function projectGaining(kind: Kind, child: Version, own: Version | undefined): string[] {
  if (!('projectId' in child) || child.deletedAt !== null || isImported(child.updatedAt)) return [];
  if (!own) return [child.projectId];
  const merged = mergeVersions<Version>(kind, child, apartFromProject(own));
  const isNew = merged.updatedAt > own.updatedAt || changedFacts(kind, own, merged).length > 0;
  const survives = merged.deletedAt === null && (isNew || apartFromProject(own).deletedAt !== null);
  return survives && 'projectId' in merged ? [merged.projectId] : [];
}

/** Notes that these projects have gained work, for those of them that are deleted here. */
export async function noteUnseenWork(transaction: Scope, projectIds: string[]): Promise<void> {
  if (projectIds.length === 0) return;
  const deleted = deletedProjectsOf(transaction).select('id');
  const ids = idsOf(await deleted.where('id', 'in', [...new Set(projectIds)]).execute());
  if (ids.length > 0) await addIds(transaction, WITH_UNSEEN_WORK, ids);
}

export async function noteReturned(transaction: Scope, projectIds: string[]): Promise<void> {
  await removeIds(transaction, WITH_UNSEEN_WORK, projectIds);
  await addIds(transaction, RETURNED_PROJECTS, projectIds);
}

export async function dismissReturned(store: Store, projectId: string): Promise<void> {
  await inTransaction(store, (transaction) => removeIds(transaction, RETURNED_PROJECTS, [projectId]));
  await store.invalidate(RETURNED_PROJECTS);
}

/** Of a child: the server is not known to have this version. */
function isUnsettled(scope: Scope, kind: ChildKind) {
  const queued = queuedIds(scope, kind);
  return sql<SqlBool>`id in ${queued.union(unconfirmedOf(scope).select('id').where('kind', '=', kind))}`;
}

async function tombstoneChildren(
  { db, userId }: Scope,
  kind: ChildKind,
  { id, deletedAt }: Deletion,
  only: Expression<SqlBool> = sql`true`,
): Promise<void> {
  await db
    .updateTable(kind)
    // Never the child's own time: see `wentWithProject`.
    .set({ deletedAt: sql`${deletedAt} + (updatedAt = ${deletedAt})` })
    .where('userId', '=', userId)
    .where('deletedAt', 'is', null)
    .where('projectId', '=', id)
    .where(only)
    .execute();
}

/**
 * For a project that the writer has just deleted. The server sees to the children that it has, which are hidden
 * until then. The others are still sent, so that they come back if the project does.
 */
export async function tombstoneUnsettledChildren(transaction: Scope, project: Deletion): Promise<void> {
  await removeIds(transaction, WITH_UNSEEN_WORK, [project.id]);
  for (const kind of CHILD_KINDS)
    await tombstoneChildren(transaction, kind, project, isUnsettled(transaction, kind));
  await requeueChildren(transaction, [project.id]);
}

/**
 * For starting over, after which any deletion may be sent again. A deleted project's live children either were
 * on the server when it took the deletion, and go with it, or were not, and are work that it did not know of.
 */
export async function settleDeletedProjects(transaction: Scope): Promise<void> {
  const { db, userId } = transaction;
  const deleted = await deletedProjectsOf(transaction).select(['id', 'deletedAt']).execute();
  if (deleted.length === 0) return;
  for (const kind of CHILD_KINDS) {
    const live = db.selectFrom(kind).where('userId', '=', userId).where('deletedAt', 'is', null);
    const unseen = await live
      .select('projectId as id')
      .distinct()
      .where(isUnsettled(transaction, kind))
      .where('updatedAt', '>=', FIRST_REAL_VERSION)
      .execute();
    await noteUnseenWork(transaction, idsOf(unseen));
  }
  const spared = await readSetting(transaction, WITH_UNSEEN_WORK);
  for (const project of deleted.filter(({ id }) => !spared.includes(id))) {
    for (const kind of CHILD_KINDS) await tombstoneChildren(transaction, kind, project);
  }
}
