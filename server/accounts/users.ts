import { parsePreferences, type Preferences, type Profile } from '@/domain/account/preferences';

import type { Database, UserRow } from '../database/tables';
import { signedOut } from '../http/errors';

/** Runs `work` in one transaction, after every other one for this user, on whichever instance, has ended. */
export function withUserLocked<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    // An update that changes nothing is a lock that SQLite and PostgreSQL both understand.
    const user = await transaction
      .updateTable('users')
      .set((row) => ({ lastStamp: row.ref('lastStamp') }))
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow(signedOut);
    return work(transaction, user);
  });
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
