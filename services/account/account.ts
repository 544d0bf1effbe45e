import type { Credentials, PasswordReset } from '@/domain/account/credentials';
import type { SignInResponse } from '@/domain/wire/user';

import type { Backend } from '../backend/backend';
import { failureOf } from '../backend/failure';
import { amendSetting, deviceScope, writeSetting } from '../database/settings';
import { inTransaction } from '../database/store';
import type { Database } from '../database/tables';
import { FIRST_DOWNLOAD_ENDED } from '../sync/first-download';
import { BILLING_ANSWER } from './access';
import { withDeviceKey, type Device } from './device';
import { eraseAccount } from './erase';
import { ENDED_TOKENS, settleAccounts } from './kept-accounts';
import { applyServerProfile } from './profile';
import { readSignIn, writeSignIn, type SignIn } from './sign-in';

export type AccountActions = ReturnType<typeof accountActions>;

const MAY_BE_DELETED = 'If it has deleted the account, this device will be cleared as soon as it hears.';

const wasRefused = (error: unknown) => failureOf(error)?.kind === 'refused';

/** What a writer can do with an account. A failure rejects with a message that is fit to show. */
export function accountActions(db: Database, backend: Backend, device: Device) {
  const keyed = <Body extends object>(body: Body) => withDeviceKey(db, device, body);

  async function enter({ token, user }: SignInResponse, { isNew = false } = {}): Promise<SignIn> {
    const signIn = { userId: user.id, token };
    await inTransaction({ db, userId: user.id }, async (transaction) => {
      await applyServerProfile(transaction, user);
      await writeSetting(transaction, BILLING_ANSWER, null);
      if (isNew) await writeSetting(transaction, FIRST_DOWNLOAD_ENDED, true);
      await writeSignIn(transaction.db, signIn);
    });
    return signIn;
  }
  const signIn = (credentials: Credentials) => keyed(credentials).then(backend.signIn).then(enter);

  /** A reset that got no answer, and so may have used its code up. */
  let unanswered: PasswordReset | undefined;

  return {
    signUp: async (credentials: Credentials) =>
      enter(await backend.signUp(await keyed(credentials)), { isNew: true }),
    signIn,
    forgotPassword: (email: string) => keyed({ email }).then(backend.forgotPassword),

    /** Sets the new password and signs in with it. Null means that it is set, but signing in failed. */
    async resetPassword(reset: PasswordReset): Promise<SignIn | null> {
      const { email, password } = reset;
      try {
        await backend.resetPassword(await keyed(reset));
      } catch (error) {
        if (!wasRefused(error)) unanswered = reset;
        if (!wasRefused(error) || unanswered?.code !== reset.code) throw error;
        return signIn({ email, password }).catch((cause: unknown) => {
          throw failureOf(cause)?.kind === 'unauthorised' ? error : cause;
        });
      }
      unanswered = undefined;
      return signIn({ email, password }).catch(() => null);
    },

    /** Works offline: `settle` tells the server. Unsent changes wait here for this account's next sign-in. */
    signOut: () =>
      inTransaction(deviceScope(db), async (transaction) => {
        const current = await readSignIn(transaction.db);
        if (!current) return;
        await writeSignIn(transaction.db, null);
        await amendSetting(transaction, ENDED_TOKENS, (tokens) => [...tokens, current.token]);
      }),

    /** Deletes the account on the server, then all that it and these lost accounts have here, and signs out. */
    async deleteAccount(password: string, lostIds: string[] = []): Promise<void> {
      const current = await readSignIn(db);
      if (!current) throw new Error('Sign in to delete your account.');
      const { userId, token } = current;
      await backend.deleteAccount(token, password).catch(async (error: Error) => {
        if (wasRefused(error)) throw error;
        // Only the answer may have been lost, to this call or to an earlier one.
        const state = await backend.accountState(userId).catch(() => undefined);
        if (state === 'deleted') return;
        const unsure = state === undefined || failureOf(error)?.kind === 'timeout';
        throw unsure ? new Error(`${error.message} ${MAY_BE_DELETED}`) : error;
      });
      for (const id of [...lostIds, userId]) await eraseAccount({ db, userId: id }, device);
    },

    /** For a history that the writer has chosen not to bring along. */
    discardHistory: (userId: string) => eraseAccount({ db, userId }, device),

    settle: () => settleAccounts(db, backend, device),
  };
}
