import { sql } from 'kysely';

import type { RecordRow } from '../database/sync-tables';
import type { Database, UserRow } from '../database/tables';

export type UnstampedRow = Omit<RecordRow, 'userId' | 'stamp'>;
export type RecordStore = ReturnType<typeof openRecordStore>;

/** One user's records, inside the transaction that holds that user's lock. No query here can reach another's. */
export function openRecordStore(db: Database, user: UserRow, now: number) {
  const userId = user.id;
  const records = db.selectFrom('records').where('userId', '=', userId);
  let { lastStamp } = user;
  const stampBase = () => Math.max(now - 1, lastStamp);

  /** Gives each child that `children` selects its own new stamp, in one statement however many there are. */
  async function restamp(
    children: typeof records,
    change: Pick<RecordRow, 'deletedAt' | 'deletedWithProject'>,
  ) {
    const base = stampBase();
    const ranked = children.select([
      'id as childId',
      sql<number>`row_number() over (order by id)`.as('place'),
    ]);
    const { numUpdatedRows } = await db
      .updateTable('records')
      .from(ranked.as('ranked'))
      .set({ ...change, stamp: sql`ranked.place + ${base}` })
      .where('userId', '=', userId)
      .whereRef('id', '=', 'ranked.childId')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) lastStamp = base + Number(numUpdatedRows);
  }

  const childrenOf = (projectId: string) => records.where('projectId', '=', projectId);
  const liveChildrenOf = (projectId: string) => childrenOf(projectId).where('deletedAt', 'is', null);

  return {
    lastStamp: () => lastStamp,

    async find(ids: string[]): Promise<RecordRow[]> {
      return ids.length === 0 ? [] : records.selectAll().where('id', 'in', ids).execute();
    },

    async purgedAmong(ids: string[]): Promise<Set<string>> {
      const purged = db.selectFrom('purgedIds').select('id').where('userId', '=', userId);
      return new Set((await purged.where('id', 'in', ids).execute()).map(({ id }) => id));
    },

    after(stamp: number, limit: number): Promise<RecordRow[]> {
      return records.selectAll().where('stamp', '>', stamp).orderBy('stamp').limit(limit).execute();
    },

    async write(rows: UnstampedRow[]): Promise<void> {
      if (rows.length === 0) return;
      await db
        .insertInto('records')
        .values(rows.map((row) => ({ ...row, userId, stamp: (lastStamp = stampBase() + 1) })))
        .onConflict((conflict) =>
          conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
            projectId: ref('excluded.projectId'),
            stamp: ref('excluded.stamp'),
            updatedAt: ref('excluded.updatedAt'),
            deletedAt: ref('excluded.deletedAt'),
            deletedWithProject: ref('excluded.deletedWithProject'),
            fields: ref('excluded.fields'),
          })),
        )
        .execute();
    },

    async hasLiveChildAfter(projectId: string, updatedAt: number): Promise<boolean> {
      const later = liveChildrenOf(projectId).select('id').where('updatedAt', '>', updatedAt).limit(1);
      return (await later.execute()).length > 0;
    },

    deleteChildren: (projectId: string, deletedAt: number) =>
      restamp(liveChildrenOf(projectId), { deletedAt, deletedWithProject: 1 }),

    reviveChildren: (projectId: string) =>
      restamp(childrenOf(projectId).where('deletedWithProject', '=', 1), {
        deletedAt: null,
        deletedWithProject: 0,
      }),
  };
}
