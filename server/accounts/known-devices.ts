import type { FromDevice } from '@/domain/account/credentials';

import type { Database } from '../database/tables';
import { sha256 } from './secrets';

/** Who is trying: the address that they gave, and whether their device has signed in to it before. */
export interface Caller {
  email: string;
  knownDevice: boolean;
}

// With the address in it, the hash does not show that two accounts share a device.
const hashOf = (email: string, deviceKey: string) => sha256(`${email} ${deviceKey}`);

export async function callerOf(
  db: Database,
  { email, deviceKey }: FromDevice<{ email: string }>,
): Promise<Caller> {
  if (!deviceKey) return { email, knownDevice: false };
  const known = await db
    .selectFrom('knownDevices')
    .select('userId')
    .where('userId', 'in', db.selectFrom('users').select('id').where('email', '=', email))
    .where('hash', '=', hashOf(email, deviceKey))
    .executeTakeFirst();
  return { email, knownDevice: known !== undefined };
}

/** For a device that has just shown the account's password, a reset code or a token. */
export async function rememberDevice(
  db: Database,
  user: { id: string; email: string },
  { deviceKey }: FromDevice,
) {
  if (!deviceKey) return;
  await db
    .insertInto('knownDevices')
    .values({ userId: user.id, hash: hashOf(user.email, deviceKey) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
