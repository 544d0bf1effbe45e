import { idsOf, type Kind } from '@/domain/records';
import { addsTo, apartFromProject, isSameVersion, mergeVersions, type Version } from '@/domain/versions';

import { findVersions, putRecords } from '../database/rows';
import type { Scope } from '../database/store';
import { noteReturned, noteUnseenWork, projectGaining } from './project-deletions';
import { dequeue, queuedIds } from './queue';
import { confirmRecords } from './start-over';

/** Undefined if `own` adds nothing. Live work stays live, to be refused aloud if its project has been deleted. */
export function mergeOwn(kind: Kind, theirs: Version, own: Version): Version | undefined {
  if (!addsTo(kind, own, theirs)) return undefined;
  return mergeVersions(kind, own.deletedAt === null ? apartFromProject(theirs) : theirs, own);
}

/** Notes the server's copy of each record to which this device has more to add, and has the record sent. */
async function queueOver({ db, userId }: Scope, kind: Kind, pulled: Version[]): Promise<void> {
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
    .onConflict((conflict) =>
      conflict.doUpdateSet(({ ref }) => ({ serverCopy: ref('excluded.serverCopy'), failure: null })),
    )
    .execute();
}

/** Stores pulled rows, merged with what is unsent or what the server may have lost. No others are compared. */
export async function takeRecords(transaction: Scope, kind: Kind, records: Version[]) {
  if (records.length === 0) return { stored: [], changed: false, returned: false };
  const ids = idsOf(records);
  const stored = await findVersions(transaction, kind, ids);
  const confirmed = new Set(idsOf(await confirmRecords(transaction, kind, ids)));
  const queued = new Set(idsOf(await queuedIds(transaction, kind).where('id', 'in', ids).execute()));

  const toStore: Version[] = [];
  const addedTo: Version[] = [];
  const settled: string[] = [];
  const gaining: string[] = [];
  const returned: string[] = [];
  for (const pulled of records) {
    const { id } = pulled;
    const own = stored.get(id);
    const merged = own && (queued.has(id) || confirmed.has(id)) ? mergeOwn(kind, pulled, own) : undefined;
    const next = merged ?? pulled;

    if (merged) addedTo.push(pulled);
    else if (queued.has(id)) settled.push(id);
    if (!isSameVersion(next, own)) toStore.push(next);
    gaining.push(...projectGaining(kind, pulled, own));
    if (kind === 'projects' && own && own.deletedAt !== null && next.deletedAt === null) returned.push(id);
  }

  await putRecords(transaction, kind, toStore);
  await queueOver(transaction, kind, addedTo);
  await dequeue(transaction, kind, settled);
  await noteUnseenWork(transaction, gaining);
  if (returned.length > 0) await noteReturned(transaction, returned);
  return {
    stored: toStore,
    changed: toStore.length + addedTo.length + settled.length > 0,
    returned: returned.length > 0,
  };
}
