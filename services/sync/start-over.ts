import { sql } from 'kysely';

import { KINDS, type Kind } from '@/domain/records';

import type { Scope } from '../database/store';
import { settleDeletedProjects } from './project-deletions';
import { unconfirmedOf, updateQueue } from './queue';

// A device that may differ from the server in ways that its cursor cannot show pulls everything and compares.
// The records that it has yet to see again are listed in a table, so that being killed half-way loses nothing.

const forget = ({ db, userId }: Scope) => db.deleteFrom('unconfirmedRecords').where('userId', '=', userId);

const keysOf = ({ db, userId }: Scope, kind: Kind) =>
  db
    .selectFrom(kind)
    .select(['userId', sql.val(kind).as('kind'), 'id'])
    .where('userId', '=', userId);

export async function isStartingOver(scope: Scope): Promise<boolean> {
  return (await unconfirmedOf(scope).select('id').limit(1).execute()).length > 0;
}

export async function markAllUnconfirmed(transaction: Scope): Promise<void> {
  await settleDeletedProjects(transaction);
  for (const kind of KINDS) {
    await transaction.db
      .insertInto('unconfirmedRecords')
      .orIgnore()
      .columns(['userId', 'kind', 'id'])
      .expression(keysOf(transaction, kind))
      .execute();
  }
}

/** Returns those of `ids` that were unconfirmed. */
export function confirmRecords(transaction: Scope, kind: Kind, ids: string[]) {
  const confirmed = forget(transaction).where('kind', '=', kind).where('id', 'in', ids);
  return confirmed.returning('id').execute();
}

/** After the last page. The server may have lost these or purged them, and only it can say which. */
export async function resendUnconfirmed(transaction: Scope): Promise<void> {
  if (!(await isStartingOver(transaction))) return;
  for (const kind of KINDS) {
    const missing = unconfirmedOf(transaction).select('id').where('kind', '=', kind);
    await updateQueue(transaction, kind).set({ serverCopy: null }).where('id', 'in', missing).execute();
    await transaction.db
      .insertInto('pendingChanges')
      .orIgnore()
      .columns(['userId', 'kind', 'id', 'resent'])
      .expression(keysOf(transaction, kind).select(sql.lit(1).as('resent')).where('id', 'in', missing))
      .execute();
  }
  await forget(transaction).execute();
}
