import { z } from 'zod';

import type { Credentials, PasswordReset } from '@/domain/account/credentials';
import type { SupportRequest } from '@/domain/support';
import { encodeSync, syncResponseSchema, type SyncRequest } from '@/domain/wire/sync';
import { signInResponseSchema } from '@/domain/wire/user';

import { createClient } from './client';

// Strict, so that some network's "200 OK" page is never taken for a deleted account or a changed password.
const emptyResponse = z.literal('').transform((): void => undefined);
const ticketResponse = z.object({ ticketId: z.string() });

export type Backend = ReturnType<typeof connectBackend>;

/** Every call of the backend. Each rejects with a `BackendError`. */
export function connectBackend(address: string) {
  const call = createClient(address);
  return {
    signUp: (body: Credentials) => call('POST /auth/signup', { body, responseSchema: signInResponseSchema }),
    signIn: (body: Credentials) => call('POST /auth/login', { body, responseSchema: signInResponseSchema }),
    forgotPassword: (email: string) =>
      call('POST /auth/forgot', { body: { email }, responseSchema: emptyResponse }),
    resetPassword: (body: PasswordReset) => call('POST /auth/reset', { body, responseSchema: emptyResponse }),
    signOut: (token: string) => call('POST /auth/logout', { token, responseSchema: emptyResponse }),
    deleteAccount: (token: string, password: string) =>
      call('DELETE /auth/account', { token, body: { password }, responseSchema: emptyResponse }),
    sync: (token: string, request: SyncRequest) =>
      call('POST /sync', {
        token,
        body: encodeSync(request),
        responseSchema: syncResponseSchema,
      }),
    contactSupport: (token: string, body: SupportRequest) =>
      call('POST /support', { token, body, responseSchema: ticketResponse }),
  };
}
