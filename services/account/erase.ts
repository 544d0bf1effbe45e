import { sql } from 'kysely';

import { deleteAccountRows } from '../database/account-rows';
import { defineSetting, deviceScope, readSetting, writeSetting } from '../database/settings';
import { inTransaction, type Scope } from '../database/store';
import type { Database } from '../database/tables';
import type { Device } from './device';
import { tokenOf, writeSignIn } from './sign-in';

const ERASING = defineSetting('erasing', false);

/** Removes all that the device holds of an account, and ends its sign-in. */
export async function eraseAccount(scope: Scope, device: Device): Promise<void> {
  await inTransaction(scope, async (transaction) => {
    if (await tokenOf(transaction)) await writeSignIn(transaction.db, null);
    await deleteAccountRows(transaction);
    await writeSetting(deviceScope(transaction.db), ERASING, true);
  });
  // The account is gone from the app either way, and `settleAccounts` tries the rest again.
  await finishErasing(scope.db, device).catch(() => {});
}

export async function finishErasing(db: Database, device: Device): Promise<void> {
  if (!(await readSetting(deviceScope(db), ERASING))) return;
  // Only rewriting the file is sure to drop the old copies of a row.
  await sql`vacuum`.execute(db);
  await device.removeSharedFiles();
  await writeSetting(deviceScope(db), ERASING, false);
}
