import { create, isAxiosError } from 'axios';
import type { z } from 'zod';

import { BackendError } from './failure';
import { errorResponse } from './responses';

const CALL_LIMIT_MS = 15_000;

const REFUSING_STATUSES = [400, 403, 409, 413, 422];

const unavailable = (message = 'The server is not available. Try again in a moment.') =>
  new BackendError({ kind: 'unavailable' }, message);

function explain(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.code === 'ERR_CANCELED') {
    return new BackendError({ kind: 'timeout' }, 'The server took too long to answer.');
  }
  if (!error.response) {
    return new BackendError({ kind: 'unreachable' }, 'The server cannot be reached. Check your connection.');
  }
  const { status, data } = error.response;
  const body = errorResponse.safeParse(data).data;
  if (!body) return unavailable();
  if (status === 401) return new BackendError({ kind: 'unauthorised' }, body.message);
  if (!REFUSING_STATUSES.includes(status)) return unavailable(body.message);
  return new BackendError({ kind: 'refused', status, rows: body.refused }, body.message);
}

interface Call<Body> {
  token?: string;
  body?: object;
  responseSchema: z.ZodType<Body>;
  limitMs?: number;
}

export function createClient(baseURL: string) {
  return async function call<Body>(
    route: `${'POST' | 'DELETE'} /${string}`,
    { token, body = {}, responseSchema, limitMs = CALL_LIMIT_MS }: Call<Body>,
  ): Promise<Body> {
    const [method, url] = route.split(' ');
    const headers = { 'Content-Type': 'application/json', Authorization: token && `Bearer ${token}` };
    // Android reports the end of a request's own time limit as a plain network error.
    const controller = new AbortController();
    const limit = setTimeout(() => controller.abort(), limitMs);
    // `proxy` is only read under Node, where the tests' server must not be sought through one.
    const response = await create({ baseURL, proxy: false })
      .request({ method, url, headers, data: body, signal: controller.signal })
      .catch((error: unknown) => {
        throw explain(error);
      })
      .finally(() => clearTimeout(limit));
    const read = responseSchema.safeParse(response.data);
    if (!read.success) throw unavailable('The server’s answer could not be read.');
    return read.data;
  };
}
