import { sql } from 'kysely';

import { KINDS, type Kind } from '@/domain/records';

import type { Scope } from '../database/store';
import { queueOf, updateQueue } from './queue';

// A device that missed purged tombstones learns what is gone by pulling everything. The rows that it has
// not yet seen again are listed in a table, so that being killed half-way loses no progress.

const forget = ({ db, userId }: Scope) => db.deleteFrom('unconfirmedRecords').where('userId', '=', userId);

export async function markAllUnconfirmed({ db, userId }: Scope): Promise<void> {
  for (const kind of KINDS) {
    await db
      .replaceInto('unconfirmedRecords')
      .columns(['userId', 'kind', 'id'])
      .expression(
        db
          .selectFrom(kind)
          .select(['userId', sql.val(kind).as('kind'), 'id'])
          .where('userId', '=', userId),
      )
      .execute();
  }
}

export async function confirmRecords(transaction: Scope, kind: Kind, ids: string[]): Promise<void> {
  await forget(transaction).where('kind', '=', kind).where('id', 'in', ids).execute();
}

/** After the last page: drops what the server no longer has, but no unsent work. True if there was any. */
export async function dropUnconfirmed(transaction: Scope): Promise<boolean> {
  const { db, userId } = transaction;
  const unconfirmed = db.selectFrom('unconfirmedRecords').select('id').where('userId', '=', userId);
  if (!(await unconfirmed.limit(1).executeTakeFirst())) return false;
  for (const kind of KINDS) {
    const gone = unconfirmed.where('kind', '=', kind);
    await updateQueue(transaction, kind).set({ serverCopy: null }).where('id', 'in', gone).execute();
    await db
      .deleteFrom(kind)
      .where('userId', '=', userId)
      .where('id', 'in', gone)
      .where('id', 'not in', queueOf(transaction).select('id').where('kind', '=', kind))
      .execute();
  }
  await forget(transaction).execute();
  return true;
}
