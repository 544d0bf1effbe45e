import type { ExpressionBuilder } from 'kysely';

import { TOMBSTONE_MS } from '@/domain/versions';

import { withUserLocked } from '../accounts/users';
import type { Context } from '../context';
import type { Tables } from '../database/tables';

/** Keeps only the id of each old tombstone, which stops a long-absent device from bringing the record back. */
export async function purgeTombstones({ db, now }: Context): Promise<void> {
  const cutoff = now() - TOMBSTONE_MS;
  const isOld = (row: ExpressionBuilder<Tables, 'records'>) =>
    row('deletedAt', 'is not', null).and('stamp', '<', cutoff);

  const owners = await db.selectFrom('records').select('userId').distinct().where(isOld).execute();
  for (const { userId } of owners) {
    await withUserLocked(db, userId, async (transaction) => {
      const old = transaction.selectFrom('records').where('userId', '=', userId).where(isOld);
      const newest = await old.select('stamp').orderBy('stamp', 'desc').limit(1).executeTakeFirst();
      // Another instance got here first.
      if (!newest) return;
      await transaction
        .insertInto('purgedIds')
        .columns(['userId', 'id'])
        .expression(old.select(['userId', 'id']))
        .execute();
      await transaction.deleteFrom('records').where('userId', '=', userId).where(isOld).execute();
      await transaction
        .updateTable('users')
        .set({ purgedThrough: newest.stamp })
        .where('id', '=', userId)
        .execute();
    });
  }
}
