import type { Credentials, PasswordReset } from '@/domain/account/credentials';
import { KINDS } from '@/domain/records';
import type { SignInResponse } from '@/domain/wire/user';

import type { Backend } from '../backend/backend';
import { inTransaction } from '../database/store';
import type { Database } from '../database/tables';
import { applyServerProfile } from './profile';
import { endSignIn, readSignIn, writeSignIn, type SignIn } from './sign-in';

const ACCOUNT_TABLES = [...KINDS, 'pendingChanges', 'unconfirmedRecords', 'settings'] as const;

export type AccountActions = ReturnType<typeof accountActions>;

/** What a writer can do with an account. A failure rejects with a message that is fit to show. */
export function accountActions(db: Database, backend: Backend) {
  async function enter({ token, user }: SignInResponse): Promise<SignIn> {
    const signIn = { userId: user.id, token };
    await inTransaction({ db, userId: user.id }, async (transaction) => {
      await applyServerProfile(transaction, user);
      await writeSignIn(transaction.db, signIn);
    });
    return signIn;
  }
  const signIn = (credentials: Credentials) => backend.signIn(credentials).then(enter);

  return {
    signUp: (credentials: Credentials) => backend.signUp(credentials).then(enter),
    signIn,
    forgotPassword: backend.forgotPassword,

    /** Sets the new password and signs in with it. */
    async resetPassword(reset: PasswordReset): Promise<SignIn> {
      await backend.resetPassword(reset);
      return signIn({ email: reset.email, password: reset.password });
    },

    /** Works offline. Unsent changes wait on the device for this account's next sign-in. */
    async signOut(): Promise<void> {
      const current = await readSignIn(db);
      if (!current) return;
      await endSignIn({ db, userId: current.userId }, current.token);
      // Offline, the server never hears of it; the device has forgotten the token all the same.
      backend.signOut(current.token).catch(() => {});
    },

    /** Deletes the account on the server, then all that it has on this device, and signs out. */
    async deleteAccount(password: string): Promise<void> {
      const current = await readSignIn(db);
      if (!current) throw new Error('Sign in to delete your account.');
      await backend.deleteAccount(current.token, password);
      await db.transaction().execute(async (transaction) => {
        const { userId } = current;
        for (const table of ACCOUNT_TABLES)
          await transaction.deleteFrom(table).where('userId', '=', userId).execute();
        if ((await readSignIn(transaction))?.userId === userId) await writeSignIn(transaction, null);
      });
    },
  };
}
