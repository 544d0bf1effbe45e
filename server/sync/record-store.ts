import { withUserLocked } from '../accounts/users';
import type { Context } from '../context';
import type { Database, PurgedRow, RecordRow, UserRow } from '../database/tables';
import { meterStorage } from './storage';

export type UnstampedRow = Omit<RecordRow, 'userId' | 'stamp'>;
export type RecordStore = ReturnType<typeof openRecordStore>;

/** Stamps never go back, and the wire carries no time after 2199. A clock past this is therefore not followed. */
export const LATEST_STAMP_CLOCK = Date.parse('2190-01-01');

/** Runs `work` under the user's lock, then saves what it changed in `store.user`. */
export function withRecordStore<Result>(
  { db, now, storageLimitBytes }: Context,
  userId: string,
  work: (store: RecordStore) => Promise<Result>,
): Promise<Result> {
  return withUserLocked(db, userId, async (transaction, before) => {
    const store = openRecordStore(transaction, { ...before }, now(), storageLimitBytes);
    const result = await work(store);
    const changed = Object.entries(store.user).filter(
      ([name, value]) => before[name as keyof UserRow] !== value,
    );
    if (changed.length > 0) {
      await transaction
        .updateTable('users')
        .set(Object.fromEntries(changed))
        .where('id', '=', userId)
        .execute();
    }
    return result;
  });
}

/** One user's records, inside the transaction that holds that user's lock. */
function openRecordStore(db: Database, user: UserRow, now: number, storageLimitBytes: number) {
  const userId = user.id;
  const records = db.selectFrom('records').where('userId', '=', userId);

  /** Reserves `count` stamps in a row, and returns the first. */
  function takeStamps(count: number): number {
    const first = Math.max(now < LATEST_STAMP_CLOCK ? now : 0, user.lastStamp + 1);
    user.lastStamp = first + count - 1;
    return first;
  }

  return {
    db,
    userId,
    user,
    now,
    records,
    takeStamps,
    storage: meterStorage(user, storageLimitBytes),

    async find(ids: string[]): Promise<RecordRow[]> {
      return ids.length === 0 ? [] : records.selectAll().where('id', 'in', ids).execute();
    },

    async purgedAmong(ids: string[]): Promise<Map<string, PurgedRow>> {
      if (ids.length === 0) return new Map();
      const purged = db
        .selectFrom('purgedIds')
        .selectAll()
        .where('userId', '=', userId)
        .where('id', 'in', ids);
      return new Map((await purged.execute()).map((row) => [row.id, row]));
    },

    async write(rows: UnstampedRow[]): Promise<void> {
      if (rows.length === 0) return;
      const first = takeStamps(rows.length);
      await db
        .insertInto('records')
        .values(rows.map((row, place) => ({ ...row, userId, stamp: first + place })))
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

    /** Names every column of the index by project, so that no query walks a whole project. */
    liveChildrenOf: (projectId: string) =>
      records
        .where('projectId', '=', projectId)
        .where('deletedWithProject', '=', 0)
        .where('deletedAt', 'is', null),
  };
}
