import { randomBytes } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { logFailure } from '../log';
import { paced } from '../paced';
import { Rejection } from './errors';

const SMALL_WRITE_BYTES = 16;
/** More than a page of a sync takes up. */
const LARGE_WRITE_BYTES = 1024 * 1024;

/** Healthy means that work can be stored, so the check writes. */
export function addHealthRoute(app: FastifyInstance, { db, storage }: Context): void {
  // A small write can still fit where a sync has just failed to.
  let callHasFailed = false;
  app.addHook('onResponse', async (_, { statusCode }) => {
    if (statusCode === 500) callHasFailed = true;
  });

  const check = paced(async () => {
    if (!(await storage.hasRoom())) throw Object.assign(new Error('The disk is full.'), { code: 'ENOSPC' });
    const filler = randomBytes((callHasFailed ? LARGE_WRITE_BYTES : SMALL_WRITE_BYTES) / 2).toString('hex');
    await db.updateTable('healthCheck').set({ filler }).execute();
    callHasFailed = false;
  });

  app.get('/health', async () => {
    await check().catch((error: unknown) => {
      logFailure('The health check', error);
      throw new Rejection(503, 'The database cannot be written to.');
    });
    return { status: 'ok' };
  });
}
