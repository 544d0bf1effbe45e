import type { Kind, Records, Session } from '@/domain/records';
import { outranks, withNewerFields } from '@/domain/versions';

import { findRecordsById, putRecords } from '../database/rows';
import type { Scope } from '../database/store';
import { noteReturned, noteUnseenWork } from './project-deletions';
import { dequeue, idsOf, isSameRecord, queueOf } from './queue';
import { confirmRecords } from './start-over';

type AnyRecord = Records[Kind];

/** The project of a live task or session that the device lacks in this version or any later one. */
function projectGaining(pulled: AnyRecord, own: AnyRecord | undefined): string[] {
  if (!('projectId' in pulled) || pulled.deletedAt !== null) return [];
  const known =
    own && (own.updatedAt > pulled.updatedAt || isSameRecord<AnyRecord>(pulled, { ...own, deletedAt: null }));
  return known ? [] : [pulled.projectId];
}

/** Notes the server's copy of records that stay as they are here. One that was not queued is sent again. */
async function keepOwn({ db, userId }: Scope, kind: Kind, pulled: AnyRecord[]): Promise<void> {
  if (pulled.length === 0) return;
  await db
    .insertInto('pendingChanges')
    .values(
      pulled.map((record) => ({
        userId,
        kind,
        id: record.id,
        serverCopy: JSON.stringify(record),
        resent: 1,
      })),
    )
    .onConflict((conflict) => conflict.doUpdateSet(({ ref }) => ({ serverCopy: ref('excluded.serverCopy') })))
    .execute();
}

/**
 * Stores pulled rows. An unsent change stays, and so does a later version that the server has lost; otherwise
 * no times are compared.
 */
export async function takeRecords(transaction: Scope, kind: Kind, records: AnyRecord[]) {
  if (records.length === 0) return { changed: false, returned: false };
  const ids = idsOf(records);
  const stored = await findRecordsById(transaction, kind, ids);
  const confirmed = new Map((await confirmRecords(transaction, kind, ids)).map((row) => [row.id, row]));
  const entries = queueOf(transaction)
    .select(['id', 'resent'])
    .where('kind', '=', kind)
    .where('id', 'in', ids);
  const queued = new Map((await entries.execute()).map((entry) => [entry.id, entry]));

  const toStore: AnyRecord[] = [];
  const passedOver: AnyRecord[] = [];
  const settled: string[] = [];
  const gaining: string[] = [];
  const returned: string[] = [];
  for (const pulled of records) {
    const { id } = pulled;
    const before = stored.get(id);
    const lacksFields = before && kind === 'sessions' && confirmed.get(id)?.fromOlderApp;
    const own = lacksFields ? withNewerFields(before as Session, pulled as Session) : before;
    const isUnsent = queued.get(id)?.resent === 0;
    const keeps = own && (isUnsent || ((confirmed.has(id) || queued.has(id)) && outranks(own, pulled)));
    const next = keeps ? own : pulled;

    if (keeps) passedOver.push(pulled);
    else if (queued.has(id)) settled.push(id);
    if (!isSameRecord(next, before)) toStore.push(next);
    gaining.push(...projectGaining(pulled, own));
    if (kind === 'projects' && before && before.deletedAt !== null && next.deletedAt === null)
      returned.push(id);
  }

  await putRecords(transaction, kind, toStore);
  await keepOwn(transaction, kind, passedOver);
  await dequeue(transaction, kind, settled);
  await noteUnseenWork(transaction, gaining);
  if (returned.length > 0) await noteReturned(transaction, returned);
  return { changed: toStore.length + settled.length > 0, returned: returned.length > 0 };
}
