import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { logFailure } from '../log';

/** An answer other than success, with a message that is fit to show. */
export class Rejection extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

export const signedOut = () => new Rejection(401, 'You have been signed out. Sign in again.');

/** PostgreSQL's `lock_not_available`. */
const LOCK_TIMED_OUT = '55P03';

function rejectionOf(error: FastifyError, request: FastifyRequest): Rejection {
  if (error instanceof Rejection) return error;
  const [invalid] = error.validation ?? [];
  if (invalid) return new Rejection(400, `${invalid.message}`, { field: invalid.instancePath });
  if (error.statusCode === 413) {
    return new Rejection(413, `The request is over the limit of ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (error.statusCode && error.statusCode < 500) return new Rejection(error.statusCode, error.message);
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  if (error.code === LOCK_TIMED_OUT) return new Rejection(503, 'The server is busy. Try again in a moment.');
  return new Rejection(500, 'The server had a problem. Try again in a moment.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, message, details } = rejectionOf(error, request);
  reply.code(statusCode).send({ error: STATUS_CODES[statusCode], message, ...details });
}
