import type { Kind, Records } from '@/domain/records';

import { findRecord, putRecords } from '../database/rows';
import { inTransaction, type Scope, type Store } from '../database/store';
import { dequeue, queueOf } from './queue';

/** A change that the server refused. Saving the record again, in another project if need be, queues it anew. */
export type FailedChange = { [K in Kind]: { kind: K; record: Records[K]; reason: string } }[Kind];

const failedOf = (scope: Scope) => queueOf(scope).where('failure', 'is not', null);

export function readFailedChanges(scope: Scope): Promise<FailedChange[]> {
  return inTransaction(scope, async (transaction) => {
    const changes: FailedChange[] = [];
    for (const { kind, id, failure } of await failedOf(transaction)
      .select(['kind', 'id', 'failure'])
      .execute()) {
      changes.push({
        kind,
        record: await findRecord(transaction, kind, id),
        reason: failure,
      } as FailedChange);
    }
    return changes;
  });
}

/** Goes back to the server's version of the record, or removes a record that the server does not have. */
export async function discardFailedChange(store: Store, kind: Kind, id: string): Promise<void> {
  await inTransaction(store, async (transaction) => {
    const { db, userId } = transaction;
    const change = await failedOf(transaction)
      .select('serverCopy')
      .where('kind', '=', kind)
      .where('id', '=', id)
      .executeTakeFirst();
    if (!change) return;
    if (change.serverCopy) await putRecords(transaction, kind, [JSON.parse(change.serverCopy)]);
    else await db.deleteFrom(kind).where('userId', '=', userId).where('id', '=', id).execute();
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
