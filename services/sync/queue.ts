import type { Expression } from 'kysely';

import { KINDS, type Kind, type Records } from '@/domain/records';
import { firstPage, PAGE_ROWS } from '@/domain/wire/pages';
import { bytesOfChange, groupChanges, type Change, type Refusal } from '@/domain/wire/sync';

import { findRecords, findRecordsById } from '../database/rows';
import type { Scope } from '../database/store';

export const queueOf = ({ db, userId }: Scope) =>
  db.selectFrom('pendingChanges').where('userId', '=', userId);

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
export async function forgetRecords(
  { db, userId }: Scope,
  kind: Kind,
  ids: string[] | Expression<{ id: string }>,
) {
  const entries = db.deleteFrom('pendingChanges').where('userId', '=', userId).where('kind', '=', kind);
  await entries.where('id', 'in', ids as string[]).execute();
  await db
    .deleteFrom(kind)
    .where('userId', '=', userId)
    .where('id', 'in', ids as string[])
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
  const queued = await queueOf(transaction)
    .select('id')
    .where('kind', '=', kind)
    .where('failure', 'is', null)
    .$if(kind === 'projects', (query) => query.where('id', 'in', chosen))
    .limit(most)
    .execute();
  return (await findRecords(transaction, kind, idsOf(queued))).map((record) => ({ kind, record }));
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

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

export function isSameRecord<R extends Records[Kind]>(record: R, other: R | undefined): boolean {
  return (Object.keys(record) as (keyof R)[]).every((field) => record[field] === other?.[field]);
}

/** A row that was edited while the call was under way is left out, and so stays queued. */
async function unchangedAmong(transaction: Scope, kind: Kind, sent: Change[]): Promise<string[]> {
  const records = groupChanges(sent)[kind];
  const stored = await findRecordsById(transaction, kind, idsOf(records));
  return idsOf(records.filter((record) => isSameRecord(record, stored.get(record.id))));
}

export async function markAccepted(transaction: Scope, sent: Change[]): Promise<void> {
  for (const kind of KINDS) await dequeue(transaction, kind, await unchangedAmong(transaction, kind, sent));
}

/** A record that was only sent again, and turns out to have been deleted long ago, is no failure: it goes. */
export async function markRefused(transaction: Scope, sent: Change[], refusals: Refusal[]): Promise<void> {
  const refusalOf = new Map(refusals.map((refusal) => [refusal.id, refusal]));
  const refused = sent.filter(({ record }) => refusalOf.has(record.id));
  for (const kind of KINDS) {
    const ids = await unchangedAmong(transaction, kind, refused);
    const purged = [];
    for (const reason of new Set(ids.map((id) => refusalOf.get(id)!.reason))) {
      const entries = await updateQueue(transaction, kind)
        .set({ failure: reason })
        .where(
          'id',
          'in',
          ids.filter((id) => refusalOf.get(id)!.reason === reason),
        )
        .returning(['id', 'resent'])
        .execute();
      purged.push(...entries.filter(({ id, resent }) => resent && refusalOf.get(id)!.purged));
    }
    if (purged.length > 0) await forgetRecords(transaction, kind, idsOf(purged));
  }
}
