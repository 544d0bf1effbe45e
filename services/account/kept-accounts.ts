import type { AccountState } from '@/domain/account/credentials';

import type { Backend } from '../backend/backend';
import { failureOf } from '../backend/failure';
import { readUserIds } from '../database/account-rows';
import { amendSetting, defineSetting, deviceScope, readSetting } from '../database/settings';
import { inTransaction } from '../database/store';
import type { Database } from '../database/tables';
import { withDeviceKey, type Device } from './device';
import { eraseAccount, finishErasing } from './erase';
import { readProfile } from './profile';
import { tokenOf } from './sign-in';
import { holdsUnsentWork } from './unsent';

/** An account that is not signed in here, and what the server says of it. */
export interface KeptAccount {
  userId: string;
  email: string;
  state: Exclude<AccountState, 'successorDeleted'>;
}

/** Sign-ins that have ended on the device, and that the server has yet to hear of. */
export const ENDED_TOKENS = defineSetting<string[]>('endedTokens', []);

async function revokeEndedTokens(db: Database, backend: Backend, device: Device): Promise<void> {
  for (const token of await readSetting(deviceScope(db), ENDED_TOKENS)) {
    await backend.signOut(token, await withDeviceKey(db, device, {})).catch((error: unknown) => {
      if (failureOf(error)?.kind !== 'unauthorised') throw error;
    });
    await inTransaction(deviceScope(db), (transaction) =>
      amendSetting(transaction, ENDED_TOKENS, (tokens) => tokens.filter((each) => each !== token)),
    );
  }
}

async function checkAccount(
  db: Database,
  backend: Backend,
  device: Device,
  userId: string,
): Promise<KeptAccount[]> {
  const scope = { db, userId };
  if (await tokenOf(scope)) return [];
  const { email } = await readProfile(scope);
  let state = await backend.accountState(userId);
  // The deleted account never had the work that is unsent here, so its writer has not asked to delete that.
  if (state === 'successorDeleted') state = (await holdsUnsentWork(scope)) ? 'unknown' : 'deleted';
  // On this answer alone. A 401 also follows a password reset, and a server's loss of its database.
  if (state === 'deleted') await eraseAccount(scope, device);
  return [{ userId, email, state }];
}

/**
 * Does what is owed for the accounts that are not signed in: ends their sign-ins on the server, and erases
 * those that have been deleted. Unless `finished`, call it again later.
 */
export async function settleAccounts(db: Database, backend: Backend, device: Device) {
  const chores = Promise.allSettled([revokeEndedTokens(db, backend, device), finishErasing(db, device)]);
  const checks = await Promise.allSettled(
    (await readUserIds(db)).map((userId) => checkAccount(db, backend, device, userId)),
  );
  const accounts = checks.flatMap((check) => (check.status === 'fulfilled' ? check.value : []));
  return { accounts, finished: [...checks, ...(await chores)].every(({ status }) => status === 'fulfilled') };
}
