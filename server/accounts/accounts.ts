import { randomUUID } from 'node:crypto';

import type { Credentials, FromDevice } from '@/domain/account/credentials';
import { FIRST_PREFERENCES } from '@/domain/account/preferences';
import { LATEST_DATE } from '@/domain/calendar';
import { encodeUser } from '@/domain/wire/user';

import type { Context } from '../context';
import { NEW_USER_SYNC_COLUMNS, type Database, type UserRow } from '../database/tables';
import { Rejection, signedOut } from '../http/errors';
import { countAttempt, uncountAttempt } from './attempts';
import { callerOf, rememberDevice } from './known-devices';
import { hashSecret, matchesSecret, TRY_PREVIOUS_PASSWORD } from './secrets';
import { issueToken, revokeToken } from './tokens';
import { findUser, profileOf, withUserLocked } from './users';

const taken = () => new Rejection(409, 'This e-mail address already has an account. Sign in instead.');
const wrongCredentials = () =>
  new Rejection(401, `The e-mail address or the password is wrong. ${TRY_PREVIOUS_PASSWORD}`);

async function admit(transaction: Database, user: UserRow, device: FromDevice, now: number) {
  await rememberDevice(transaction, user, device);
  return { token: await issueToken(transaction, user.id, now), user: encodeUser(profileOf(user)) };
}

export async function signUp({ db, now }: Context, request: FromDevice<Credentials>) {
  const passwordHash = await hashSecret(request.password);
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({
        id: randomUUID(),
        email: request.email,
        passwordHash,
        // No app could read a later time, and the account would outlast the wrong clock.
        createdAt: Math.min(now(), Date.parse(LATEST_DATE)),
        preferences: JSON.stringify(FIRST_PREFERENCES),
        ...NEW_USER_SYNC_COLUMNS,
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(taken);
    return admit(transaction, user, request, now());
  });
}

export async function signIn(context: Context, request: FromDevice<Credentials>) {
  const { db, now } = context;
  const caller = await callerOf(db, request);
  await countAttempt(context, 'password', caller);
  const found = await findUser(db, 'email', request.email);
  if (!(await matchesSecret(found?.passwordHash, request.password)) || !found) throw wrongCredentials();
  await uncountAttempt(db, 'password', caller);
  return withUserLocked(db, found.id, async (transaction, user) => {
    // A reset that landed while the password was being checked must end this sign-in too.
    if (user.passwordHash !== found.passwordHash) throw wrongCredentials();
    return admit(transaction, user, request, now());
  });
}

export function signOut({ db }: Context, userId: string, request: FromDevice<{ token: string }>) {
  return withUserLocked(db, userId, async (transaction, user) => {
    // It may have signed in before devices had keys.
    await rememberDevice(transaction, user, request);
    await revokeToken(transaction, request.token);
  });
}

export async function readUser({ db }: Context, userId: string) {
  const user = await findUser(db, 'id', userId);
  if (!user) throw signedOut();
  return { user: encodeUser(profileOf(user)) };
}
