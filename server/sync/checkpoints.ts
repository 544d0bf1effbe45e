import { randomUUID } from 'node:crypto';

import type { RecordStore } from './record-store';

// Each write to an account leaves a checkpoint with a random id, and a device shows the newest that it has
// heard of. A database that was restored lacks the later ones for good, whatever its stamps do afterwards.

/** A device that is further behind than this starts over, which costs it time and nothing else. */
const KEPT_CHECKPOINTS = 5000;

const checkpointsOf = ({ db, userId }: RecordStore) =>
  db.selectFrom('checkpoints').where('userId', '=', userId);

export async function hasCheckpoint(store: RecordStore, id: string): Promise<boolean> {
  return (await checkpointsOf(store).select('id').where('id', '=', id).execute()).length > 0;
}

/** The id of the checkpoint that covers everything written so far, made now if there is none. */
export async function newestCheckpoint(store: RecordStore): Promise<string> {
  const { db, userId, now } = store;
  const stamp = store.user.lastStamp;
  const newest = await checkpointsOf(store).selectAll().orderBy('number', 'desc').limit(1).executeTakeFirst();
  if (newest?.stamp === stamp) return newest.id;

  const made = { userId, id: randomUUID(), number: (newest?.number ?? 0) + 1, stamp, createdAt: now };
  await db.insertInto('checkpoints').values(made).execute();
  if (made.number > KEPT_CHECKPOINTS) {
    await db
      .deleteFrom('checkpoints')
      .where('userId', '=', userId)
      .where('number', '=', made.number - KEPT_CHECKPOINTS)
      .execute();
  }
  return made.id;
}

/** The newest stamp that is known to have been given out before `time`. */
export async function stampGivenBefore(store: RecordStore, time: number): Promise<number> {
  const { stamp } = await checkpointsOf(store)
    .select(({ fn }) => fn.max<number | null>('stamp').as('stamp'))
    .where('createdAt', '<', time)
    .executeTakeFirstOrThrow();
  return stamp ?? 0;
}
