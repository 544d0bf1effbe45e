import { randomInt } from 'node:crypto';

import {
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  type FromDevice,
  type PasswordReset,
} from '@/domain/account/credentials';
import { MINUTE_MS } from '@/domain/time-units';

import type { Context } from '../context';
import { Rejection } from '../http/errors';
import { logFailure } from '../log';
import { countAttempt, forgetAttempts, uncountAttempt } from './attempts';
import { callerOf, rememberDevice } from './known-devices';
import { hashResetCode, hashSecret } from './secrets';
import { findUser, withUserLocked } from './users';

const MOST_TRIES = 5;
const CODE_MS = RESET_CODE_MINUTES * MINUTE_MS;
const wrongCode = () => new Rejection(400, 'This code is wrong or has expired. Ask for a new one.');

/** Earlier codes stay good, or a stranger could cancel each one that the owner asked for. */
export async function mailResetCode(context: Context, request: FromDevice<{ email: string }>): Promise<void> {
  const { db, now, mailer } = context;
  const { email } = request;
  const caller = await callerOf(db, request);
  await countAttempt(context, 'resetMail', caller);
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const hash = await hashResetCode(email, code);
  const user = await findUser(db, 'email', email);
  if (!user) return;
  await db
    .insertInto('resetCodes')
    .values({ userId: user.id, hash, expiresAt: now() + CODE_MS, tries: 0, knownDeviceTries: 0 })
    .execute();
  // Not awaited: the answer must be the same whether or not there was anyone to write to.
  mailer
    .send({
      to: email,
      subject: 'Your password reset code',
      text: [
        `Your code is ${code}`,
        `Enter it in the app within ${RESET_CODE_MINUTES} minutes to choose a new password.`,
        'If you did not ask for it, ignore this message. Your password has not changed.',
      ].join('\n\n'),
    })
    .catch(async (error) => {
      logFailure('Mailing a reset code', error);
      // A code that has been guessed at stays counted, or failing mail would allow endless guesses.
      const untried = { userId: user.id, hash, tries: 0, knownDeviceTries: 0 };
      const withdrawn = await db
        .deleteFrom('resetCodes')
        .where((row) => row.and(untried))
        .executeTakeFirst();
      if (withdrawn.numDeletedRows > 0) await uncountAttempt(db, 'resetMail', caller);
    })
    .catch((error) => logFailure('Withdrawing a reset code', error));
}

export async function resetPassword({ db, now }: Context, request: FromDevice<PasswordReset>): Promise<void> {
  const { email, code, password } = request;
  // Known devices have tries of their own, which a stranger's guesses do not use up.
  const tries = (await callerOf(db, request)).knownDevice ? 'knownDeviceTries' : 'tries';
  // The try is counted before the code is checked, so that guesses sent together all count.
  const open = await db
    .updateTable('resetCodes')
    .set(tries, (row) => row(tries, '+', 1))
    .where('userId', 'in', db.selectFrom('users').select('id').where('email', '=', email))
    .where(tries, '<', MOST_TRIES)
    .where('expiresAt', '>', now())
    .returning(['userId', 'hash'])
    .execute();
  const guess = await hashResetCode(email, code);
  const match = open.find(({ hash }) => hash === guess);
  if (!match) throw wrongCode();

  const passwordHash = await hashSecret(password);
  await withUserLocked(db, match.userId, async (transaction, user) => {
    const used = await transaction
      .deleteFrom('resetCodes')
      .where('userId', '=', user.id)
      .returning('hash')
      .execute();
    if (!used.some(({ hash }) => hash === guess)) throw wrongCode();
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await transaction.deleteFrom('tokens').where('userId', '=', user.id).execute();
    // So that the owner can sign in at once, however many guesses have been made.
    await forgetAttempts(transaction, email);
    await rememberDevice(transaction, user, request);
  });
}
