import { isLost, type AccountState } from '@/domain/account/credentials';

import type { Context } from '../context';
import { Rejection, signedOut } from '../http/errors';
import { logFailure } from '../log';
import { countAttempt, forgetAttempts } from './attempts';
import { matchesSecret, sha256, TRY_PREVIOUS_PASSWORD } from './secrets';
import { findUser, withUserLocked } from './users';

/** Put in `deletedAccounts` by the upgrade, for the accounts that were deleted before it. */
const DELETED_BY_FORMAT_1 = 'format-1';

export async function deleteAccount(context: Context, userId: string, password: string): Promise<void> {
  const { db, mailer } = context;
  const user = await findUser(db, 'id', userId);
  if (!user) throw signedOut();
  await countAttempt(context, 'deletion', { email: user.email, knownDevice: true });
  // Not 401, which would sign the writer out over a typing mistake.
  if (!(await matchesSecret(user.passwordHash, password))) {
    throw new Rejection(403, `The password is wrong. ${TRY_PREVIOUS_PASSWORD}`);
  }

  // First, as nothing could find this mail once the address is gone; and last, for any written in between.
  const removeMail = () => mailer.removeCopies((email) => email === user.email);
  await removeMail();
  await withUserLocked(db, userId, async (transaction) => {
    const former = await transaction
      .selectFrom('formerAccounts')
      .select('hash')
      .where('userId', '=', userId)
      .execute();
    await transaction
      .insertInto('deletedAccounts')
      .values([
        { hash: sha256(userId), erased: 0, wasLost: 0 },
        ...former.map(({ hash }) => ({ hash, erased: 0, wasLost: 1 }) as const),
      ])
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // Every other table cascades from this row.
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await forgetAttempts(transaction, user.email);
  });
  await removeMail();
  await finishErasing(context).catch((error) => logFailure('Erasing a deleted account', error));
}

/** Maintenance calls it too, so an erasure outlasts a crash, a full disk or a backup under way. */
export async function finishErasing({ db, storage, mailer }: Context): Promise<void> {
  const owed = await db.selectFrom('deletedAccounts').select('hash').where('erased', '=', 0).execute();
  const hashes = owed.map(({ hash }) => hash);
  if (hashes.length === 0) return;
  if (hashes.includes(DELETED_BY_FORMAT_1)) {
    await mailer.removeCopies(async (email) => !(await findUser(db, 'email', email)));
  }
  await storage.eraseDeletedRows();
  await db.updateTable('deletedAccounts').set({ erased: 1 }).where('hash', 'in', hashes).execute();
}

export async function accountState({ db }: Context, userId: string): Promise<{ state: AccountState }> {
  // In this order, a deletion between the two reads is never taken for a loss.
  if (await findUser(db, 'id', userId)) return { state: 'exists' };
  const deleted = await db
    .selectFrom('deletedAccounts')
    .select('wasLost')
    .where('hash', '=', sha256(userId))
    .executeTakeFirst();
  if (!deleted) return { state: 'unknown' };
  return { state: deleted.wasLost ? 'successorDeleted' : 'deleted' };
}

/**
 * Makes a lost account part of this one, so that a deletion also reaches the devices that still hold the
 * history under its old id. Does nothing unless it is lost.
 */
export async function claimLostAccount(context: Context, userId: string, lostId: string) {
  const answer = await accountState(context, lostId);
  if (isLost(answer.state)) {
    await withUserLocked(context.db, userId, (transaction) =>
      transaction
        .insertInto('formerAccounts')
        .values({ userId, hash: sha256(lostId) })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }
  return answer;
}
