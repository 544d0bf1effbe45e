import { defineSetting, deviceScope, readSetting, writeSetting } from '../database/settings';
import { inTransaction, type Scope } from '../database/store';
import type { Database } from '../database/tables';

export interface SignIn {
  userId: string;
  token: string;
}

const SIGN_IN = defineSetting<SignIn | null>('signIn', null);

export const readSignIn = (db: Database) => readSetting(deviceScope(db), SIGN_IN);
export const writeSignIn = (db: Database, signIn: SignIn | null) =>
  writeSetting(deviceScope(db), SIGN_IN, signIn);

/** The token for this account's calls, or null unless it is the one signed in. */
export async function tokenOf({ db, userId }: Scope): Promise<string | null> {
  const signIn = await readSignIn(db);
  return signIn?.userId === userId ? signIn.token : null;
}

/** Stores what a call brought back, in one transaction, unless the sign-in that made the call has ended. */
export function whileSignedIn<S extends Scope, T>(
  scope: S,
  token: string,
  work: (transaction: S) => Promise<T>,
): Promise<T | undefined> {
  return inTransaction(scope, async (transaction) =>
    (await tokenOf(transaction)) === token ? work(transaction) : undefined,
  );
}

/** Keeps the account's records and unsent changes for its next sign-in. False if it had already ended. */
export async function endSignIn(scope: Scope, token: string): Promise<boolean> {
  const ended = await whileSignedIn(scope, token, ({ db }) => writeSignIn(db, null).then(() => true));
  return ended ?? false;
}
