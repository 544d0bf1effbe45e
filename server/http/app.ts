import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { Context } from '../context';
import { sendError, Rejection } from './errors';
import { addRoutes } from './routes';
import { serveWebApp } from './web-app';

export interface AppOptions {
  webRoot?: string;
  /** How often one address may make each account or support call in that call's time window. */
  callAllowance?: number;
  /** The addresses of reverse proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
}

const CONTENT_POLICY = {
  // The web app's SQLite is WebAssembly in a worker, and react-native-web writes inline styles.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  // The app also runs over plain http on localhost.
  upgradeInsecureRequests: null,
};

export async function buildApp(
  context: Context,
  { webRoot, callAllowance = 20, trustProxy }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: 64 * 1024,
    requestTimeout: 60_000,
    trustProxy,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  // Whoever ends TLS decides on HSTS, which binds a whole domain.
  await app.register(helmet, { contentSecurityPolicy: { directives: CONTENT_POLICY }, hsts: false });
  // Any origin may call: a sign-in is a bearer token, which a browser never adds by itself.
  await app.register(cors, { methods: ['GET', 'POST', 'DELETE'], maxAge: 7200 });
  await app.register(rateLimit, {
    global: false,
    max: callAllowance,
    timeWindow: '1 minute',
    errorResponseBuilder: (_, { after }) => new Rejection(429, `Too many tries. Try again in ${after}.`),
  });
  addRoutes(app, context);
  serveWebApp(app, webRoot);
  return app;
}

/** Returns the port, which the system chooses when `port` is 0. */
export async function listen(app: FastifyInstance, host: string, port: number): Promise<number> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Set PORT to a free one.`) : error;
  });
  return (app.server.address() as AddressInfo).port;
}
