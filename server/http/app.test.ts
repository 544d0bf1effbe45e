import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { temporaryFolders } from '@/testing/files/folders';
import { aSupportRequest, newEmail, PASSWORD, serverForSuite } from '@/testing/server/test-server';

const newFolder = temporaryFolders();

describe('the web app', () => {
  const HASHED = 'entry-a02c0c4961951af05518dee8459cd486.js';
  const outside = newFolder();
  const webRoot = join(outside, 'web');
  mkdirSync(webRoot);
  writeFileSync(join(webRoot, 'index.html'), 'the page');
  writeFileSync(join(webRoot, HASHED), 'the script');
  writeFileSync(join(webRoot, `${HASHED}.gz`), gzipSync('the script'));
  writeFileSync(join(outside, 'private.txt'), 'private');
  const server = serverForSuite('SQLite', { webRoot });
  const get = (path, accept = '*/*') => fetch(server.url + path, { headers: { accept } });

  test.each(['/', '/project/12/sessions', '/support'])(
    '%s opens the page, which is never kept stale',
    async (path) => {
      const response = await get(path, 'text/html');
      expect([response.status, await response.text(), response.headers.get('cache-control')]).toEqual([
        200,
        'the page',
        'no-cache',
      ]);
    },
  );

  test('a file with a hash in its name is sent compressed, and cached for a year', async () => {
    const response = await get(`/${HASHED}`);
    expect(await response.text()).toBe('the script');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': 'gzip',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test.each(['/missing.js', '/..%2fprivate.txt', '/%00', '/%zz', `/${'x'.repeat(300)}`])(
    'what is not one of its files gets a 4xx, case %#',
    async (path) => {
      const response = await get(path);
      expect([Math.floor(response.status / 100), (await response.json()).message]).toEqual([
        4,
        expect.any(String),
      ]);
    },
  );

  test('its policy allows WebAssembly and plain http, and no other host', async () => {
    const policy = (await get('/')).headers.get('content-security-policy');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(policy).not.toMatch(/upgrade-insecure-requests|https:/);
  });

  test('from another origin, as in development, it may delete an account', async () => {
    const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'DELETE' };
    const response = await fetch(`${server.url}/auth/account`, { method: 'OPTIONS', headers });
    expect(response.headers.get('access-control-allow-methods')).toContain('DELETE');
  });
});

describe('rate limits', () => {
  const server = serverForSuite('SQLite', { callAllowance: 2 });
  let token;
  beforeAll(async () => ({ token } = await server.signUp()));
  const guess = { email: newEmail(), password: PASSWORD, code: '12345678' };

  async function thirdResponse(route, body) {
    await server.call(route, body, token);
    await server.call(route, body, token);
    return server.call(route, body, token);
  }

  test.each([
    ['POST /auth/signup', guess],
    ['POST /auth/login', guess],
    ['POST /auth/forgot', guess],
    ['POST /auth/reset', guess],
    ['DELETE /auth/account', { password: 'not the password' }],
    ['POST /support', aSupportRequest()],
  ])('stop %s and say when to try again', async (route, body) => {
    expect(await thirdResponse(route, body)).toMatchObject({
      status: 429,
      body: { message: expect.stringMatching(/^Too many tries. Try again in \d/) },
    });
  });

  test('leave sync alone', async () => {
    expect((await thirdResponse('POST /sync', { format: 3, lastPulledAt: null, changes: {} })).status).toBe(
      200,
    );
  });
});

describe.each([
  [undefined, 429],
  ['127.0.0.1', 400],
])('with TRUST_PROXY=%s', (trustProxy, second) => {
  const server = serverForSuite('SQLite', { callAllowance: 1, trustProxy });

  test(`a call forwarded for a second client gets ${second}`, async () => {
    const callFor = (client) =>
      fetch(`${server.url}/auth/login`, { method: 'POST', headers: { 'x-forwarded-for': client } });
    expect([(await callFor('127.0.0.2')).status, (await callFor('127.0.0.3')).status]).toEqual([400, second]);
  });
});
