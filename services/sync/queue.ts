import { KINDS, type Kind, type Records } from '@/domain/records';
import { firstPage, PAGE_ROWS } from '@/domain/wire/pages';
import { changeJson, groupChanges, type Change, type Refusal } from '@/domain/wire/sync';

import { findRecords } from '../database/rows';
import type { Scope } from '../database/store';

export const queueOf = ({ db, userId }: Scope) =>
  db.selectFrom('pendingChanges').where('userId', '=', userId);

export const updateQueue = ({ db, userId }: Scope, kind: Kind) =>
  db.updateTable('pendingChanges').where('userId', '=', userId).where('kind', '=', kind);

export async function dequeue({ db, userId }: Scope, kind: Kind, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const ofKind = db.deleteFrom('pendingChanges').where('userId', '=', userId).where('kind', '=', kind);
  await ofKind.where('id', 'in', ids).execute();
}

export async function countQueue(scope: Scope): Promise<{ waiting: number; failed: number }> {
  const { all, failed } = await queueOf(scope)
    .select(({ fn }) => [fn.countAll<number>().as('all'), fn.count<number>('failure').as('failed')])
    .executeTakeFirstOrThrow();
  return { waiting: all - failed, failed };
}

/** The next page to push: parents first, and without the changes that have failed. */
export async function nextPage(transaction: Scope): Promise<Change[]> {
  const waiting: Change[] = [];
  for (const kind of KINDS) {
    const queued = await queueOf(transaction)
      .select('id')
      .where('kind', '=', kind)
      .where('failure', 'is', null)
      .limit(PAGE_ROWS - waiting.length)
      .execute();
    const records = await findRecords(transaction, kind, idsOf(queued));
    waiting.push(...records.map((record) => ({ kind, record })));
  }
  return firstPage(waiting, changeJson);
}

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

/** Splits `records` by whether the device holds exactly that version. */
export async function compareWithStored<K extends Kind>(scope: Scope, kind: K, records: Records[K][]) {
  const stored = new Map(
    (await findRecords(scope, kind, idsOf(records))).map((record) => [record.id, record]),
  );
  const isStored = (record: Records[K]) =>
    (Object.keys(record) as (keyof Records[K])[]).every(
      (field) => record[field] === stored.get(record.id)?.[field],
    );
  const same: Records[K][] = [];
  const different: Records[K][] = [];
  for (const record of records) (isStored(record) ? same : different).push(record);
  return { same, different };
}

/** A row that was edited while the call was under way stays queued, here and in `markRefused`. */
export async function markAccepted(transaction: Scope, sent: Change[]): Promise<void> {
  const changes = groupChanges(sent);
  for (const kind of KINDS) {
    const { same } = await compareWithStored(transaction, kind, changes[kind]);
    await dequeue(transaction, kind, idsOf(same));
  }
}

export async function markRefused(transaction: Scope, sent: Change[], refusals: Refusal[]): Promise<void> {
  const reasons = new Map(refusals.map(({ id, reason }) => [id, reason]));
  const changes = groupChanges(sent.filter(({ record }) => reasons.has(record.id)));
  for (const kind of KINDS) {
    const { same } = await compareWithStored(transaction, kind, changes[kind]);
    for (const { id } of same) {
      await updateQueue(transaction, kind)
        .set({ failure: reasons.get(id) })
        .where('id', '=', id)
        .execute();
    }
  }
}
