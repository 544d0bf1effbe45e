import { setImmediate as nextTurn } from 'node:timers/promises';

import { idsOf } from '@/domain/records';
import { TOMBSTONE_MS } from '@/domain/versions';
import { PAGE_ROWS } from '@/domain/wire/pages';

import type { Context } from '../context';
import { continueCascades } from './cascade';
import { stampGivenBefore } from './checkpoints';
import { LATEST_STAMP_CLOCK, withRecordStore, type RecordStore } from './record-store';
import { BYTES_OF_ROW, PURGED_ID_BYTES, totalBytes } from './storage';

/** A stamp tells its own age, unless a clock that ran fast has left the account's stamps in the future. */
async function newestOldStamp(store: RecordStore): Promise<number> {
  const cutoff = store.now - TOMBSTONE_MS;
  const given = store.user.lastStamp > store.now ? await stampGivenBefore(store, cutoff) : 0;
  return given > store.now ? given : cutoff - 1;
}

/** True if no more is left to do. */
async function purgePage(store: RecordStore): Promise<boolean> {
  // No child may be purged while it is waiting to come back, and no project while its children are live.
  if (!(await continueCascades(store))) return false;
  const { db, userId, user } = store;
  const old = await store.records
    .select(['id', 'stamp', 'updatedAt', 'projectId', 'deletedWithProject', BYTES_OF_ROW.as('bytes')])
    .where('deletedAt', 'is not', null)
    .where('stamp', '<=', await newestOldStamp(store))
    .orderBy('stamp')
    .limit(PAGE_ROWS)
    .execute();
  const newest = old.at(-1);
  if (!newest) return true;

  await db
    .insertInto('purgedIds')
    .values(
      old.map(({ id, updatedAt, projectId, deletedWithProject }) => ({
        userId,
        id,
        updatedAt,
        withProjectId: deletedWithProject ? projectId : null,
      })),
    )
    .execute();
  await db.deleteFrom('records').where('userId', '=', userId).where('id', 'in', idsOf(old)).execute();
  user.purgedThrough = newest.stamp;
  user.deletedBytes -= totalBytes(old) - old.length * PURGED_ID_BYTES;
  return old.length < PAGE_ROWS;
}

/** Keeps only what `PurgedRow` holds of each old tombstone, which stops a long-absent device from bringing it back. */
export async function purgeTombstones(context: Context): Promise<void> {
  const now = context.now();
  if (now >= LATEST_STAMP_CLOCK) return;
  const tombstoneOwners = context.db
    .selectFrom('records')
    .select('userId')
    .where('deletedAt', 'is not', null);
  const owners = await tombstoneOwners
    .where('stamp', '<', now - TOMBSTONE_MS)
    .union(tombstoneOwners.where('stamp', '>', now))
    .union(context.db.selectFrom('cascades').select('userId'))
    .execute();
  for (const { userId } of owners) {
    // SQLite works on this thread, so other calls need a turn between pages.
    do await nextTurn();
    while (!(await withRecordStore(context, userId, purgePage)));
  }
}

/** For records that were written again after their deletion. */
export async function forgetPurged({ db, userId, user }: RecordStore, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.deleteFrom('purgedIds').where('userId', '=', userId).where('id', 'in', ids).execute();
  user.deletedBytes -= ids.length * PURGED_ID_BYTES;
}
