import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { Rejection } from './errors';

const CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.gz)?$/;

/** Serves the web build, if there is one, and answers every address that no call has. */
export function serveWebApp(app: FastifyInstance, webRoot: string | undefined): void {
  if (webRoot) {
    app.register(fastifyStatic, {
      root: resolve(webRoot),
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const policy = CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', policy);
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    // The app is one page that does its own routing. A missing script or font is still a 404.
    const opensPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webRoot && opensPage) return reply.sendFile('index.html');
    throw new Rejection(404, 'There is nothing at this address.');
  });
}
