import { randomInt } from 'node:crypto';

import { RESET_CODE_DIGITS, RESET_CODE_MINUTES, type PasswordReset } from '@/domain/account/credentials';
import { MINUTE_MS } from '@/domain/time-units';

import type { Context } from '../context';
import { Rejection } from '../http/errors';
import { logFailure } from '../log';
import { hashSecret, matchesSecret } from './secrets';
import { findUser, withUserLocked } from './users';

const MOST_TRIES = 5;
const wrongCode = () => new Rejection(400, 'This code is wrong or has expired. Ask for a new one.');

export async function mailResetCode({ db, now, sendMail }: Context, email: string): Promise<void> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const fresh = { hash: await hashSecret(code), expiresAt: now() + RESET_CODE_MINUTES * MINUTE_MS, tries: 0 };
  const user = await findUser(db, 'email', email);
  if (!user) return;
  await db
    .insertInto('resetCodes')
    .values({ userId: user.id, ...fresh })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fresh))
    .execute();
  // Not awaited: the answer must be the same whether or not there was anyone to write to.
  sendMail({
    to: email,
    subject: 'Your password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in the app within ${RESET_CODE_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this message. Your password has not changed.',
    ].join('\n\n'),
  }).catch((error) => logFailure('Mailing a reset code', error));
}

export async function resetPassword({ db, now }: Context, { email, code, password }: PasswordReset) {
  // The try is counted before the code is checked, so that guesses sent together all count.
  const open = await db
    .updateTable('resetCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('userId', 'in', db.selectFrom('users').select('id').where('email', '=', email))
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', now())
    .returning(['userId', 'hash'])
    .executeTakeFirst();
  if (!(await matchesSecret(open?.hash, code)) || !open) throw wrongCode();

  const passwordHash = await hashSecret(password);
  await withUserLocked(db, open.userId, async (transaction, { id }) => {
    await transaction
      .deleteFrom('resetCodes')
      .where('userId', '=', id)
      .where('hash', '=', open.hash)
      .returning('userId')
      .executeTakeFirstOrThrow(wrongCode);
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await transaction.deleteFrom('tokens').where('userId', '=', id).execute();
  });
}
