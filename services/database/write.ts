import { firstMessage } from '@/domain/field-rules';
import { CHILD_KINDS, RECORD_SCHEMAS, type Kind, type Records, type RecordInput } from '@/domain/records';
import { nextUpdatedAt } from '@/domain/versions';

import { requireSubscription } from '../account/access';
import { findRecord, putRecords, recordOfRow } from './rows';
import { inTransaction, type Store } from './store';

/** Creates, edits or restores a record. `alongside` joins the transaction, and may change settings. */
export function writeRecord<K extends Kind>(
  store: Store,
  kind: K,
  input: RecordInput<Records[K]>,
  alongside?: (store: Store) => Promise<void>,
): Promise<void> {
  return changeRecord(store, kind, input.id, async (transaction, updatedAt) => {
    const checked = RECORD_SCHEMAS[kind].safeParse({ ...input, updatedAt, deletedAt: null });
    if (!checked.success) throw new Error(firstMessage(checked.error));
    if ('projectId' in checked.data) {
      const project = await findRecord(transaction, 'projects', checked.data.projectId);
      if (project?.deletedAt !== null) throw new Error('That project has been deleted. Choose another.');
    }
    await alongside?.(transaction);
    return checked.data;
  });
}

export function deleteRecord(store: Store, kind: Kind, id: string): Promise<void> {
  return changeRecord(store, kind, id, async (transaction, earliest, stored) => {
    if (stored?.deletedAt !== null) return undefined;
    const updatedAt = kind === 'projects' ? await tombstoneChildren(transaction, id, earliest) : earliest;
    return { ...stored, updatedAt, deletedAt: updatedAt };
  });
}

/** The one write path: checks access, then dates, stores and queues the change, in one transaction. */
async function changeRecord<K extends Kind>(
  store: Store,
  kind: K,
  id: string,
  change: (store: Store, updatedAt: number, stored?: Records[K]) => Promise<Records[K] | undefined>,
): Promise<void> {
  await inTransaction(store, async (transaction) => {
    await requireSubscription(transaction);
    const stored = await findRecord(transaction, kind, id);
    const record = await change(transaction, nextUpdatedAt(store.now(), stored?.updatedAt), stored);
    if (record) await putAndQueue(transaction, kind, record, stored);
  });
  await store.invalidate('records', 'settings');
}

async function putAndQueue<K extends Kind>(store: Store, kind: K, record: Records[K], stored?: Records[K]) {
  await putRecords(store, kind, [record]);
  // A record that was not in the queue was the server's version.
  const serverCopy = stored ? JSON.stringify(stored) : null;
  await store.db
    .insertInto('pendingChanges')
    .values({ userId: store.userId, kind, id: record.id, failure: null, serverCopy })
    .onConflict((conflict) => conflict.doUpdateSet({ failure: null }))
    .execute();
}

/**
 * Tombstones the project's unsent tasks and sessions; the server sees to the rest, which are hidden with
 * their project. Returns a time later than every child's, so that none of them outranks the deletion.
 */
async function tombstoneChildren(store: Store, projectId: string, earliest: number): Promise<number> {
  const { db, userId } = store;
  const childrenOf = (kind: (typeof CHILD_KINDS)[number]) =>
    db.selectFrom(kind).where('userId', '=', userId).where('projectId', '=', projectId);

  let updatedAt = earliest;
  for (const kind of CHILD_KINDS) {
    const { latest } = await childrenOf(kind)
      .select(({ fn }) => fn.max<number | null>('updatedAt').as('latest'))
      .executeTakeFirstOrThrow();
    updatedAt = nextUpdatedAt(updatedAt, latest ?? undefined);
  }
  for (const kind of CHILD_KINDS) {
    const queued = db
      .selectFrom('pendingChanges')
      .select('id')
      .where('userId', '=', userId)
      .where('kind', '=', kind);
    const unsent = await childrenOf(kind)
      .selectAll()
      .where('deletedAt', 'is', null)
      .where('id', 'in', queued)
      .execute();
    for (const row of unsent) {
      await putAndQueue(store, kind, {
        ...recordOfRow<typeof kind>(row),
        updatedAt: updatedAt,
        deletedAt: updatedAt,
      });
    }
  }
  return updatedAt;
}
