import { parsePreferences, type Preferences, type Profile } from '@/domain/account/preferences';

import type { Database, UserRow } from '../database/tables';
import { signedOut } from '../http/errors';

/** Each user's latest turn in this process, by database. */
const lastTurns = new WeakMap<Database, Map<string, Promise<unknown>>>();

/** One at a time for each user, so that waiting for one account's lock never takes up every connection. */
function inTurn<Result>(db: Database, userId: string, work: () => Promise<Result>): Promise<Result> {
  const turns = lastTurns.get(db) ?? new Map<string, Promise<unknown>>();
  lastTurns.set(db, turns);
  const result = Promise.resolve(turns.get(userId)).then(work);
  const turn: Promise<unknown> = Promise.allSettled([result]).then(
    () => turns.get(userId) === turn && turns.delete(userId),
  );
  turns.set(userId, turn);
  return result;
}

/** Runs `work` in one transaction, after every other one for this user, on whichever instance, has ended. */
export function withUserLocked<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return inTurn(db, userId, () =>
    db.transaction().execute(async (transaction) => {
      // An update that changes nothing is a lock that SQLite and PostgreSQL both understand.
      const user = await transaction
        .updateTable('users')
        .set((row) => ({ lastStamp: row.ref('lastStamp') }))
        .where('id', '=', userId)
        .returningAll()
        .executeTakeFirstOrThrow(signedOut);
      return work(transaction, user);
    }),
  );
}

export function findUser(db: Database, by: 'id' | 'email', value: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

export function preferencesOf(user: UserRow): Preferences {
  return parsePreferences(JSON.parse(user.preferences));
}

export function profileOf(user: UserRow): Profile {
  return { id: user.id, email: user.email, createdAt: user.createdAt, ...preferencesOf(user) };
}
