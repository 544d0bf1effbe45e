import { z } from 'zod';

import type { Credentials, PasswordReset } from '@/domain/account';
import type { SupportRequest } from '@/domain/support';
import { syncAnswerSchema, type SyncRequest } from '@/domain/wire/sync';
import { flattenUser, signInAnswerSchema } from '@/domain/wire/user';

import { createClient } from './client';

// Strict, so that some network's "200 OK" page is never taken for a deleted account or a changed password.
const emptyAnswer = z.literal('').transform((): void => undefined);
const ticketAnswer = z.object({ ticketId: z.string() });

export type Backend = ReturnType<typeof connectBackend>;

/** Every call of the backend. Each rejects with a `BackendError`. */
export function connectBackend(address: string) {
  const call = createClient(address);
  return {
    signUp: (body: Credentials) => call('POST /auth/signup', { body, answer: signInAnswerSchema }),
    signIn: (body: Credentials) => call('POST /auth/login', { body, answer: signInAnswerSchema }),
    forgotPassword: (email: string) => call('POST /auth/forgot', { body: { email }, answer: emptyAnswer }),
    resetPassword: (body: PasswordReset) => call('POST /auth/reset', { body, answer: emptyAnswer }),
    signOut: (token: string) => call('POST /auth/logout', { token, answer: emptyAnswer }),
    deleteAccount: (token: string, password: string) =>
      call('DELETE /auth/account', { token, body: { password }, answer: emptyAnswer }),
    sync: (token: string, { user, ...rest }: SyncRequest) =>
      call('POST /sync', {
        token,
        body: { ...rest, user: user && flattenUser(user) },
        answer: syncAnswerSchema,
      }),
    contactSupport: (token: string, body: SupportRequest) =>
      call('POST /support', { token, body, answer: ticketAnswer }),
  };
}
