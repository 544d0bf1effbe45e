import type { Kind, Project, Records } from '@/domain/records';

import { findRecord, putRecords } from '../database/rows';
import { inTransaction, type Scope, type Store } from '../database/store';
import { dequeue, forgetRecords, queueOf, requeueChildren } from './queue';

/** A change that the server refused. Saving the record again, in another project if need be, queues it anew. */
export type FailedChange = { [K in Kind]: { kind: K; record: Records[K]; reason: string } }[Kind] & {
  /** Of a child, if the device has it. It may be deleted. */
  project?: Project;
};

/** A full account can refuse a whole import. */
export const MOST_FAILED_SHOWN = 50;

const failedOf = (scope: Scope) => queueOf(scope).where('failure', 'is not', null);

export function readFailedChanges(scope: Scope): Promise<FailedChange[]> {
  return inTransaction(scope, async (transaction) => {
    const changes: FailedChange[] = [];
    const entries = failedOf(transaction)
      .select(['kind', 'id', 'failure'])
      // A project may be the cause of the rest.
      .orderBy((entry) => entry('kind', '!=', 'projects'))
      .orderBy('resent')
      .limit(MOST_FAILED_SHOWN);
    for (const { kind, id, failure } of await entries.execute()) {
      const record = (await findRecord(transaction, kind, id))!;
      const project =
        'projectId' in record ? await findRecord(transaction, 'projects', record.projectId) : undefined;
      changes.push({ kind, record, reason: failure, project } as FailedChange);
    }
    return changes;
  });
}

/** Goes back to the server's version of the record, or removes a record that the server does not have. */
export async function discardFailedChange(store: Store, kind: Kind, id: string): Promise<void> {
  await inTransaction(store, async (transaction) => {
    const change = await failedOf(transaction)
      .select('serverCopy')
      .where('kind', '=', kind)
      .where('id', '=', id)
      .executeTakeFirst();
    if (!change) return;
    if (kind === 'projects') await requeueChildren(transaction, [id]);
    if (!change.serverCopy) return forgetRecords(transaction, kind, [id]);
    await putRecords(transaction, kind, [JSON.parse(change.serverCopy)]);
    await dequeue(transaction, kind, [id]);
  });
  await store.invalidate('records');
}

/** Queues every failed change again as it is, for when the fault was the server's. */
export async function retryFailedChanges(store: Store): Promise<void> {
  await store.db
    .updateTable('pendingChanges')
    .set({ failure: null })
    .where('userId', '=', store.userId)
    .execute();
  await store.invalidate('records');
}
