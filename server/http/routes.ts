import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import {
  accountDeletionSchema,
  accountStateRequestSchema,
  credentialsSchema,
  deviceKeySchema,
  forgotPasswordSchema,
  passwordResetSchema,
} from '@/domain/account/credentials';
import { supportRequestSchema } from '@/domain/support';
import { SYNC_BODY_BYTES } from '@/domain/wire/pages';
import { encodeSync, syncRequestSchema } from '@/domain/wire/sync';

import { readUser, signIn, signOut, signUp } from '../accounts/accounts';
import { accountState, claimLostAccount, deleteAccount } from '../accounts/deletion';
import { mailResetCode, resetPassword } from '../accounts/password-reset';
import { userIdOfToken } from '../accounts/tokens';
import type { Context } from '../context';
import { openTicket } from '../support/tickets';
import { sync } from '../sync/sync';
import { addHealthRoute } from './health';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

const bearerToken = (request: FastifyRequest) =>
  request.headers.authorization?.replace(/^Bearer /i, '') ?? '';

const fromDevice = <Shape extends z.ZodRawShape>(body: z.ZodObject<Shape>) => ({
  schema: { body: body.extend(deviceKeySchema.shape) },
});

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
  const accountCall = <Body>(body: Body) => ({ ...limited, ...signedIn, schema: { body } });
  app.decorateRequest('userId', '');

  addHealthRoute(app, context);

  app.post('/auth/signup', { ...limited, ...fromDevice(credentialsSchema) }, async ({ body }, reply) =>
    reply.code(201).send(await signUp(context, body)),
  );
  app.post('/auth/login', { ...limited, ...fromDevice(credentialsSchema) }, ({ body }) =>
    signIn(context, body),
  );
  app.post('/auth/forgot', { ...mailing, ...fromDevice(forgotPasswordSchema) }, async ({ body }, reply) =>
    reply.code(202).send(await mailResetCode(context, body)),
  );
  app.post('/auth/reset', { ...limited, ...fromDevice(passwordResetSchema) }, async ({ body }, reply) =>
    reply.code(204).send(await resetPassword(context, body)),
  );
  app.post('/auth/logout', accountCall(deviceKeySchema.nullish()), async (request, reply) => {
    await signOut(context, request.userId, { ...request.body, token: bearerToken(request) });
    return reply.code(204).send();
  });
  app.post('/auth/user', { ...limited, ...signedIn }, ({ userId }) => readUser(context, userId));
  // Needs no token, which a deleted account cannot have. Only the account's own devices know its id.
  app.post('/auth/state', { schema: { body: accountStateRequestSchema } }, ({ body }) =>
    accountState(context, body.userId),
  );
  app.post('/auth/claim', accountCall(accountStateRequestSchema), ({ userId, body }) =>
    claimLostAccount(context, userId, body.userId),
  );
  app.delete('/auth/account', accountCall(accountDeletionSchema), async ({ userId, body }, reply) =>
    reply.code(204).send(await deleteAccount(context, userId, body.password)),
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
