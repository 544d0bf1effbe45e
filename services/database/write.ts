import { firstMessage } from '@/domain/field-rules';
import {
  idsOf,
  RECORD_NOUNS,
  RECORD_SCHEMAS,
  type Kind,
  type RecordInput,
  type Records,
} from '@/domain/records';
import { nextUpdatedAt, nextVersion, type Version } from '@/domain/versions';

import { requireSubscription } from '../account/access';
import { tombstoneUnsettledChildren } from '../sync/project-deletions';
import { queueOf } from '../sync/queue';
import { findRecord, findVersions, putRecords } from './rows';
import { inTransaction, type Store, type Topic } from './store';

export class RecordDeleted extends Error {
  constructor(kind: Kind) {
    super(`This ${RECORD_NOUNS[kind]} has been deleted, here or on another device.`);
  }
}

type Changes<K extends Kind> = Partial<RecordInput<Records[K]>>;

/** Changes records inside one transaction. Each change is validated, dated, stored and queued. */
export interface RecordWriter {
  /** For reads and for settings. Its `invalidate` waits for the commit. */
  transaction: Store;
  /** Creates or restores whole records, however many. */
  put<K extends Kind>(kind: K, inputs: readonly RecordInput<Records[K]>[]): Promise<void>;
  /** Writes only these fields, onto the record as it is now. Throws `RecordDeleted` if it is gone. */
  update<K extends Kind>(kind: K, id: string, changes: Changes<K>): Promise<void>;
  /** As `update`, for what the app changes by itself: it yields to any edit or deletion on another device. */
  amend: RecordWriter['update'];
  remove(kind: Kind, ids: readonly string[]): Promise<void>;
}

/** The one write path: checks access, and keeps all that `work` does or none of it. */
export async function changeRecords<T>(store: Store, work: (writer: RecordWriter) => Promise<T>): Promise<T> {
  const topics = new Set<Topic>(['records']);
  const invalidate = async (...changed: Topic[]) => changed.forEach((topic) => topics.add(topic));
  const result = await inTransaction<Store, T>({ ...store, invalidate }, async (transaction) => {
    await requireSubscription(transaction);
    return work({
      transaction,
      put: (kind, inputs) => put(transaction, kind, inputs),
      update: (kind, id, changes) => update(transaction, kind, id, changes),
      amend: (kind, id, changes) => update({ ...transaction, now: () => 0 }, kind, id, changes),
      remove: (kind, ids) => remove(transaction, kind, ids),
    });
  });
  await store.invalidate(...topics);
  return result;
}

export const writeRecord = <K extends Kind>(store: Store, kind: K, input: RecordInput<Records[K]>) =>
  changeRecords(store, (writer) => writer.put(kind, [input]));

export const deleteRecord = (store: Store, kind: Kind, id: string) =>
  changeRecords(store, (writer) => writer.remove(kind, [id]));

/** Keeps a statement within SQLite's limit on parameters. */
const BATCH_ROWS = 500;

function* batchesOf<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_ROWS) yield items.slice(start, start + BATCH_ROWS);
}

async function put<K extends Kind>(store: Store, kind: K, inputs: readonly RecordInput<Records[K]>[]) {
  for (const batch of batchesOf(inputs)) {
    const stored = await findVersions(store, kind, idsOf(batch));
    const records = batch.map((input) => {
      const updatedAt = nextUpdatedAt(store.now(), stored.get(input.id)?.updatedAt);
      const checked = RECORD_SCHEMAS[kind].safeParse({ ...input, updatedAt, deletedAt: null });
      if (!checked.success) throw new Error(firstMessage(checked.error));
      return checked.data;
    });
    await requireLiveProjects(store, records);
    await putAndQueue(store, kind, records, stored);
  }
}

async function requireLiveProjects(store: Store, records: Records[Kind][]) {
  const ids = new Set(records.flatMap((record) => ('projectId' in record ? record.projectId : [])));
  const projects = await findVersions(store, 'projects', [...ids]);
  const live = [...projects.values()].filter(({ deletedAt }) => deletedAt === null);
  if (live.length < ids.size) throw new Error('That project has been deleted. Choose another.');
}

async function update<K extends Kind>(store: Store, kind: K, id: string, changes: Changes<K>) {
  const stored = await findRecord(store, kind, id);
  if (stored?.deletedAt !== null) throw new RecordDeleted(kind);
  // Saving a failed change as it is makes a new version too, which outranks a deletion that it had lost to.
  if (Object.keys(changes).length > 0 || (await hasFailed(store, kind, id)))
    await put(store, kind, [{ ...stored, ...changes }]);
}

async function hasFailed(store: Store, kind: Kind, id: string): Promise<boolean> {
  const entry = queueOf(store).select('failure').where('kind', '=', kind).where('id', '=', id);
  return Boolean((await entry.executeTakeFirst())?.failure);
}

async function remove(store: Store, kind: Kind, ids: readonly string[]) {
  for (const batch of batchesOf(ids)) {
    const stored = await findVersions(store, kind, batch);
    const tombstones = [...stored.values()]
      .filter(({ deletedAt }) => deletedAt === null)
      .map((record) => {
        const updatedAt = nextUpdatedAt(store.now(), record.updatedAt);
        return { ...record, updatedAt, deletedAt: updatedAt };
      });
    await putAndQueue(store, kind, tombstones, stored);
    if (kind === 'projects')
      for (const project of tombstones) await tombstoneUnsettledChildren(store, project);
  }
}

async function putAndQueue<K extends Kind>(
  store: Store,
  kind: K,
  records: Records[K][],
  stored: Map<string, Version<K>>,
) {
  if (records.length === 0) return;
  await putRecords(
    store,
    kind,
    records.map((record) => nextVersion(kind, record, stored.get(record.id))),
  );
  // A record that was not in the queue was the server's version.
  const serverCopy = (id: string) => (stored.has(id) ? JSON.stringify(stored.get(id)) : null);
  await store.db
    .insertInto('pendingChanges')
    .values(
      records.map(({ id }) => ({
        userId: store.userId,
        kind,
        id,
        failure: null,
        serverCopy: serverCopy(id),
      })),
    )
    .onConflict((conflict) => conflict.doUpdateSet({ failure: null, resent: 0 }))
    .execute();
}
