import { randomUUID } from 'node:crypto';

import { type Credentials } from '@/domain/account/credentials';
import { FIRST_PREFERENCES } from '@/domain/account/preferences';
import { encodeUser } from '@/domain/wire/user';

import type { Context } from '../context';
import { Rejection } from '../http/errors';
import { hashSecret, matchesSecret } from './secrets';
import { issueToken } from './tokens';
import { findUser, profileOf, withUserLocked } from './users';

const taken = () => new Rejection(409, 'This e-mail address already has an account. Sign in instead.');
const wrongCredentials = () => new Rejection(401, 'The e-mail address or the password is wrong.');

export async function signUp({ db, now }: Context, { email, password }: Credentials) {
  const passwordHash = await hashSecret(password);
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({
        id: randomUUID(),
        email,
        passwordHash,
        createdAt: now(),
        preferences: JSON.stringify(FIRST_PREFERENCES),
        lastStamp: 0,
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(taken);
    return { token: await issueToken(transaction, user.id, now()), user: encodeUser(profileOf(user)) };
  });
}

export async function signIn({ db, now }: Context, { email, password }: Credentials) {
  const found = await findUser(db, 'email', email);
  if (!(await matchesSecret(found?.passwordHash, password)) || !found) throw wrongCredentials();
  return withUserLocked(db, found.id, async (transaction, user) => {
    // A reset that landed while the password was being checked must end this sign-in too.
    if (user.passwordHash !== found.passwordHash) throw wrongCredentials();
    return { token: await issueToken(transaction, user.id, now()), user: encodeUser(profileOf(user)) };
  });
}

export async function deleteAccount({ db }: Context, userId: string, password: string): Promise<void> {
  const user = await findUser(db, 'id', userId);
  // Not 401, which would sign the writer out over a typing mistake.
  if (!(await matchesSecret(user?.passwordHash, password)))
    throw new Rejection(403, 'The password is wrong.');
  // Every other table cascades from this row.
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
