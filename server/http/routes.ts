import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';

import {
  accountDeletionSchema,
  credentialsSchema,
  forgotPasswordSchema,
  passwordResetSchema,
} from '@/domain/account/credentials';
import { supportRequestSchema } from '@/domain/support';
import { encodeSync, syncRequestSchema } from '@/domain/wire/sync';

import { deleteAccount, signIn, signUp } from '../accounts/accounts';
import { mailResetCode, resetPassword } from '../accounts/password-reset';
import { revokeToken, userIdOfToken } from '../accounts/tokens';
import type { Context } from '../context';
import { openTicket } from '../support/tickets';
import { sync } from '../sync/sync';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

/** Holds a full page of the longest notes. */
const SYNC_BODY_BYTES = 16 * 1024 * 1024;

const bearerToken = (request: FastifyRequest) =>
  request.headers.authorization?.replace(/^Bearer /i, '') ?? '';

export function addRoutes(instance: FastifyInstance, context: Context): void {
  const app = instance.withTypeProvider<ZodTypeProvider>();
  const limited = { config: { rateLimit: {} } };
  // These calls send mail, so they get the same allowance over a longer time.
  const mailing = { config: { rateLimit: { timeWindow: '1 hour' } } };
  // Runs before the body is read, so that only a signed-in device can make the server read a large one.
  const signedIn = {
    async onRequest(request: FastifyRequest) {
      request.userId = await userIdOfToken(context.db, bearerToken(request));
    },
  };
  app.decorateRequest('userId', '');

  app.get('/health', async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' };
  });

  app.post('/auth/signup', { ...limited, schema: { body: credentialsSchema } }, async ({ body }, reply) =>
    reply.code(201).send(await signUp(context, body)),
  );
  app.post('/auth/login', { ...limited, schema: { body: credentialsSchema } }, ({ body }) =>
    signIn(context, body),
  );
  app.post(
    '/auth/forgot',
    { ...mailing, schema: { body: forgotPasswordSchema } },
    async ({ body }, reply) => {
      await mailResetCode(context, body.email);
      return reply.code(202).send();
    },
  );
  app.post('/auth/reset', { ...limited, schema: { body: passwordResetSchema } }, async ({ body }, reply) => {
    await resetPassword(context, body);
    return reply.code(204).send();
  });
  app.post('/auth/logout', { ...limited, ...signedIn }, async (request, reply) => {
    await revokeToken(context.db, bearerToken(request));
    return reply.code(204).send();
  });
  app.delete(
    '/auth/account',
    { ...limited, ...signedIn, schema: { body: accountDeletionSchema } },
    async ({ userId, body }, reply) => {
      await deleteAccount(context, userId, body.password);
      return reply.code(204).send();
    },
  );

  app.post(
    '/sync',
    { ...signedIn, bodyLimit: SYNC_BODY_BYTES, schema: { body: syncRequestSchema } },
    ({ userId, body }) => sync(context, userId, body).then(encodeSync),
  );
  app.post(
    '/support',
    { ...mailing, ...signedIn, schema: { body: supportRequestSchema } },
    ({ userId, body }) => openTicket(context, userId, body),
  );
}
