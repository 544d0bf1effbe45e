import { CHILD_KINDS, idsOf, KINDS, type Kind } from '@/domain/records';
import { isSameVersion } from '@/domain/versions';
import { firstPage, PAGE_ROWS } from '@/domain/wire/pages';
import { bytesOfChange, groupChanges, type Change, type Refusal } from '@/domain/wire/sync';

import { findVersions } from '../database/rows';
import type { Scope } from '../database/store';

export const queueOf = ({ db, userId }: Scope) =>
  db.selectFrom('pendingChanges').where('userId', '=', userId);

export const queuedIds = (scope: Scope, kind: Kind) => queueOf(scope).select('id').where('kind', '=', kind);
const failedIds = (scope: Scope, kind: Kind) => queuedIds(scope, kind).where('failure', 'is not', null);

export const unconfirmedOf = ({ db, userId }: Scope) =>
  db.selectFrom('unconfirmedRecords').where('userId', '=', userId);

export const updateQueue = ({ db, userId }: Scope, kind: Kind) =>
  db.updateTable('pendingChanges').where('userId', '=', userId).where('kind', '=', kind);

export async function dequeue({ db, userId }: Scope, kind: Kind, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const ofKind = db.deleteFrom('pendingChanges').where('userId', '=', userId).where('kind', '=', kind);
  await ofKind.where('id', 'in', ids).execute();
}

/** Removes records and their queue entries from this device alone. */
export async function forgetRecords(transaction: Scope, kind: Kind, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await dequeue(transaction, kind, ids);
  await transaction.db
    .deleteFrom(kind)
    .where('userId', '=', transaction.userId)
    .where('id', 'in', ids)
    .execute();
}

export async function countQueue(scope: Scope): Promise<{ waiting: number; failed: number }> {
  const { all, failed } = await queueOf(scope)
    .select(({ fn }) => [fn.countAll<number>().as('all'), fn.count<number>('failure').as('failed')])
    .executeTakeFirstOrThrow();
  return { waiting: all - failed, failed };
}

export async function hasWaitingChanges(scope: Scope): Promise<boolean> {
  return (await queueOf(scope).select('id').where('failure', 'is', null).limit(1).execute()).length > 0;
}

async function waitingChanges(transaction: Scope, kind: Kind, most: number, projects: 'live' | 'deleted') {
  const { db, userId } = transaction;
  const chosen = db
    .selectFrom('projects')
    .select('id')
    .where('userId', '=', userId)
    .where('deletedAt', projects === 'live' ? 'is' : 'is not', null);
  const queued = await queuedIds(transaction, kind)
    .where('failure', 'is', null)
    .$if(kind === 'projects', (query) => query.where('id', 'in', chosen))
    .limit(most)
    .execute();
  return [...(await findVersions(transaction, kind, idsOf(queued))).values()].map((record) => ({
    kind,
    record,
  }));
}

/**
 * The next page to push: parents first, and without the changes that have failed. Projects' deletions go last,
 * and only from a device that has just pulled everything, and so knows what they would take.
 */
export async function nextPage(transaction: Scope, pulledAll: boolean): Promise<Change[]> {
  const waiting: Change[] = [];
  for (const kind of KINDS)
    waiting.push(...(await waitingChanges(transaction, kind, PAGE_ROWS - waiting.length, 'live')));
  if (waiting.length === 0 && pulledAll)
    waiting.push(...(await waitingChanges(transaction, 'projects', PAGE_ROWS, 'deleted')));
  return firstPage(waiting, bytesOfChange);
}

/** A row that was edited while the call was under way is left out, and so stays queued. */
async function unchangedAmong(transaction: Scope, kind: Kind, sent: Change[]): Promise<string[]> {
  const records = groupChanges(sent)[kind];
  const stored = await findVersions(transaction, kind, idsOf(records));
  return idsOf(records.filter((record) => isSameVersion(record, stored.get(record.id))));
}

export async function markAccepted(transaction: Scope, sent: Change[]): Promise<void> {
  for (const kind of KINDS) await dequeue(transaction, kind, await unchangedAmong(transaction, kind, sent));
}

export async function markRefused(transaction: Scope, sent: Change[], refusals: Refusal[]): Promise<void> {
  const refusalOf = new Map(refusals.map((refusal) => [refusal.id, refusal]));
  const refused = sent.filter(({ record }) => refusalOf.has(record.id));
  for (const kind of KINDS) {
    const ids = await unchangedAmong(transaction, kind, refused);
    for (const reason of new Set(ids.map((id) => refusalOf.get(id)!.reason))) {
      const withReason = ids.filter((id) => refusalOf.get(id)!.reason === reason);
      await updateQueue(transaction, kind).set({ failure: reason }).where('id', 'in', withReason).execute();
    }
    const purged = ids.filter((id) => refusalOf.get(id)!.purged);
    if (purged.length > 0) await forgetPurged(transaction, kind, purged);
  }
}

const queuedRows = (scope: Scope, kind: Kind, resent: 0 | 1) =>
  scope.db
    .selectFrom(kind as 'tasks')
    .where('userId', '=', scope.userId)
    .where('id', 'in', queuedIds(scope, kind).where('resent', '=', resent));

/**
 * A record that was only sent again, and turns out to have been deleted long ago, is no failure: it goes. But a
 * project in which the writer has unsent work stays whole, as failed changes, so that it can be brought back.
 */
async function forgetPurged(transaction: Scope, kind: Kind, ids: string[]): Promise<void> {
  let unwanted = queuedRows(transaction, kind, 1).select('id').where('id', 'in', ids);
  if (kind === 'projects') {
    for (const childKind of CHILD_KINDS) {
      const work = queuedRows(transaction, childKind, 0).select('projectId').where('deletedAt', 'is', null);
      unwanted = unwanted.where('id', 'not in', work);
    }
  } else {
    unwanted = unwanted.where('projectId', 'not in', failedIds(transaction, 'projects'));
  }
  await forgetRecords(transaction, kind, idsOf(await unwanted.execute()));
}

/** Gives the failed changes in these projects another try. False if there were none. */
export async function requeueChildren(transaction: Scope, projectIds: string[]): Promise<boolean> {
  if (projectIds.length === 0) return false;
  let requeued = 0;
  for (const kind of CHILD_KINDS) {
    const child = transaction.db.selectFrom(kind).select('id').where('userId', '=', transaction.userId);
    const failed = failedIds(transaction, kind);
    const rows = await updateQueue(transaction, kind)
      .set({ failure: null })
      .where('id', 'in', child.where('id', 'in', failed).where('projectId', 'in', projectIds))
      .returning('id')
      .execute();
    requeued += rows.length;
  }
  return requeued > 0;
}
