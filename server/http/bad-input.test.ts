import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import fc from 'fast-check';

import { FIRST_PREFERENCES } from '@/domain/account/preferences';
import { encodeUser } from '@/domain/wire/user';
import { aProject, aSession, aTask } from '@/testing/records';
import {
  aSupportRequest,
  ENGINES,
  newEmail,
  onWire,
  PASSWORD,
  serverForSuite,
} from '@/testing/server/test-server';

const AWKWARD = [
  ...[undefined, null, true, '', -1, 0.5, 2 ** 31, 1e308, [], {}, [null], 'a\0b', '\uD800', 'x'.repeat(6000)],
  ...["'; drop table users; --", '2027-02-30', '0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'],
];

/** Every copy of `value` with exactly one part, at any depth, replaced by `replacement`. */
function withOnePartReplaced(value, replacement) {
  if (typeof value !== 'object' || value === null) return [replacement];
  const inner = Object.keys(value).flatMap((key) =>
    withOnePartReplaced(value[key], replacement).map((part) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part }),
    ),
  );
  return [replacement, ...inner];
}

function aSyncBody() {
  const project = aProject();
  const changes = { projects: [project], tasks: [aTask(project)], sessions: [aSession(project)] };
  return onWire({
    format: 3,
    lastPulledAt: 0,
    purgedThrough: 0,
    changes,
    user: encodeUser(FIRST_PREFERENCES),
  });
}

const BODIES = {
  'POST /auth/signup': () => ({ email: newEmail(), password: PASSWORD }),
  'POST /auth/login': () => ({ email: newEmail(), password: PASSWORD, deviceKey: randomUUID() }),
  'POST /auth/forgot': () => ({ email: newEmail() }),
  'POST /auth/reset': () => ({ email: newEmail(), code: '12345678', password: PASSWORD }),
  'POST /auth/state': () => ({ userId: randomUUID() }),
  'POST /auth/claim': () => ({ userId: randomUUID() }),
  'DELETE /auth/account': () => ({ password: 'not the password' }),
  'POST /support': () =>
    aSupportRequest({ includeDiagnostics: true, diagnostics: { device: 'a', appVersion: '1' } }),
  'POST /sync': aSyncBody,
};

describe.each(ENGINES)('bad input on %s', (engine) => {
  const server = serverForSuite(engine);
  let token;
  beforeAll(async () => ({ token } = await server.signUp()));

  async function expectNoServerError(route, body) {
    const { status, body: answer } = await server.call(route, JSON.stringify(body), token);
    const explained = status < 300 || (status < 500 && answer.error && answer.message);
    if (!explained) throw new Error(`${status} for ${JSON.stringify(body)?.slice(0, 2000)}`);
  }

  test.each(Object.keys(BODIES))(
    '%s explains a bad value in any field, and never answers 500',
    async (route) => {
      for (const value of AWKWARD) {
        const places = withOnePartReplaced(BODIES[route](), value).length;
        // Fresh ids for each, or the server would settle it as a replay without reading it.
        for (let place = 0; place < places; place++) {
          await expectNoServerError(route, withOnePartReplaced(BODIES[route](), value)[place]);
        }
      }
      await fc.assert(
        fc.asyncProperty(fc.jsonValue(), (body) => expectNoServerError(route, body)),
        { numRuns: 30 },
      );
    },
  );

  test.each(['', '{', '{"__proto__":{"a":1}}', '['.repeat(20_000) + ']'.repeat(20_000)])(
    'text that is not a usable JSON object gets 400, case %#',
    async (text) => expect((await server.call('POST /sync', text, token)).status).toBe(400),
  );

  test('a time must be ISO 8601, and the answer names the field', async () => {
    const { status, body } = await server.call(
      'POST /sync',
      '{"format":3,"lastPulledAt":5,"changes":{}}',
      token,
    );
    expect([status, body.message, body.field]).toEqual([
      400,
      'lastPulledAt must be a date and time.',
      '/lastPulledAt',
    ]);
  });

  test.each([
    ['POST /support', 64 * 1024],
    ['POST /sync', 320 * 1024],
  ])('%s reads %i bytes and no more', async (route, limit) => {
    expect((await server.call(route, '{}'.padEnd(limit), token)).status).toBe(400);
    const [method, path] = route.split(' ');
    // Only the length is sent: the refusal comes before the body, and would cut a real upload short.
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': limit + 1,
    };
    const [response] = await once(request(server.url + path, { method, headers }).end(), 'response');
    expect([response.statusCode, (await json(response)).message]).toEqual([
      413,
      expect.stringContaining(`${limit} bytes`),
    ]);
  });
});
