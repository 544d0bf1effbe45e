import type { Credentials, FromDevice, PasswordReset } from '@/domain/account/credentials';
import type { SupportRequest } from '@/domain/support';
import { MINUTE_MS } from '@/domain/time-units';
import { encodeSync, olderResponseSchema, syncResponseSchema, type SyncRequest } from '@/domain/wire/sync';
import { signInResponseSchema } from '@/domain/wire/user';

import { createClient } from './client';
import { emptyResponse, stateResponse, ticketResponse, userResponse } from './responses';

/** The server rewrites its whole database before it answers. */
const DELETION_LIMIT_MS = 2 * MINUTE_MS;

export type Backend = ReturnType<typeof connectBackend>;

/** Every call of the backend. Each rejects with a `BackendError`. */
export function connectBackend(address: string) {
  const call = createClient(address);
  return {
    signUp: (body: FromDevice<Credentials>) =>
      call('POST /auth/signup', { body, responseSchema: signInResponseSchema }),
    signIn: (body: FromDevice<Credentials>) =>
      call('POST /auth/login', { body, responseSchema: signInResponseSchema }),
    forgotPassword: (body: FromDevice<{ email: string }>) =>
      call('POST /auth/forgot', { body, responseSchema: emptyResponse }),
    resetPassword: (body: FromDevice<PasswordReset>) =>
      call('POST /auth/reset', { body, responseSchema: emptyResponse }),
    signOut: (token: string, body: FromDevice) =>
      call('POST /auth/logout', { token, body, responseSchema: emptyResponse }),
    readUser: (token: string) => call('POST /auth/user', { token, responseSchema: userResponse }),
    accountState: (userId: string) =>
      call('POST /auth/state', { body: { userId }, responseSchema: stateResponse }),
    claimLostAccount: (token: string, userId: string) =>
      call('POST /auth/claim', { token, body: { userId }, responseSchema: stateResponse }),
    deleteAccount: (token: string, password: string) =>
      call('DELETE /auth/account', {
        token,
        body: { password },
        responseSchema: emptyResponse,
        limitMs: DELETION_LIMIT_MS,
      }),
    sync: (token: string, request: SyncRequest) =>
      call('POST /sync', {
        token,
        body: encodeSync(request),
        responseSchema: syncResponseSchema.or(olderResponseSchema),
      }),
    contactSupport: (token: string, body: SupportRequest) =>
      call('POST /support', { token, body, responseSchema: ticketResponse }),
  };
}
