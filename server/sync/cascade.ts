import { sql } from 'kysely';

import { idsOf } from '@/domain/records';
import { PAGE_ROWS } from '@/domain/wire/pages';

import type { RecordStore } from './record-store';
import { BYTES_OF_ROW, totalBytes } from './storage';

// A project's children are deleted and brought back with it a page at a time, over the calls that
// pull them, so that a large project holds up no other account.

export async function queueCascades({ db, userId }: RecordStore, projectIds: string[]): Promise<void> {
  if (projectIds.length === 0) return;
  await db
    .insertInto('cascades')
    .values(projectIds.map((projectId) => ({ userId, projectId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns how many children it changed, which is less than `most` only if no more are left. */
async function cascadeTo(store: RecordStore, projectId: string, most: number): Promise<number> {
  const { db, userId, user, records } = store;
  const { deletedAt } = await records
    .select('deletedAt')
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();
  const children =
    deletedAt === null
      ? records.where('projectId', '=', projectId).where('deletedWithProject', '=', 1)
      : store.liveChildrenOf(projectId);
  const page = await children
    .select(['id', BYTES_OF_ROW.as('bytes')])
    .limit(most)
    .execute();
  if (page.length === 0) return 0;

  const ranked = records
    .select(['id as childId', sql<number>`row_number() over (order by id) - 1`.as('place')])
    .where('id', 'in', idsOf(page));
  await db
    .updateTable('records')
    .from(ranked.as('ranked'))
    .set({
      stamp: sql`ranked.place + ${store.takeStamps(page.length)}`,
      deletedWithProject: deletedAt === null ? 0 : 1,
      // Never the child's own time: see `wentWithProject`.
      deletedAt:
        deletedAt === null ? null : sql`coalesce(nullif(${deletedAt}, "updatedAt"), ${deletedAt + 1})`,
    })
    .where('userId', '=', userId)
    .whereRef('id', '=', 'ranked.childId')
    .execute();
  const freed = deletedAt === null ? -totalBytes(page) : totalBytes(page);
  user.liveBytes -= freed;
  user.deletedBytes += freed;
  return page.length;
}

/** Does up to a page of the work that is waiting. True if that was all of it. */
export async function continueCascades(store: RecordStore): Promise<boolean> {
  const { db, userId } = store;
  const waiting = db.selectFrom('cascades').select('projectId').where('userId', '=', userId);
  let room = PAGE_ROWS;
  for (const { projectId } of await waiting.limit(PAGE_ROWS).execute()) {
    // An empty project costs a row's work too.
    room -= Math.max(1, await cascadeTo(store, projectId, room));
    if (room === 0) return false;
    await db.deleteFrom('cascades').where('userId', '=', userId).where('projectId', '=', projectId).execute();
  }
  return true;
}
