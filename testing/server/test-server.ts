import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { postgresDialect } from '@/server/database/postgres';
import { startStandIn, type StandInOptions } from '@/server/stand-in';

import { NOON } from '../device/store';

export const PASSWORD = 'correct horse';
export const newEmail = () => `${randomUUID()}@example.com`;
export const iso = (time: number) => new Date(time).toISOString();

/** Apart from the product's codecs, so that the tests check them. */
const toWireJson = (body: unknown) =>
  JSON.stringify(body, (name, value) =>
    typeof value === 'number' && /At$|^purgedThrough$/.test(name) ? iso(value) : value,
  );

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
/** For `describe.each`: PostgreSQL joins in when there is one to use. */
export const ENGINES = TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export async function runOnPostgres(statement: string, url = TEST_DATABASE_URL) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => runOnPostgres(`drop database ${name} with (force)`) };
}

/** Speaks the wire format with no help from the app's client. */
export function callerOf(url: string) {
  async function call(route: string, body?: unknown, token?: string, headers = {}) {
    const [method, path] = route.split(' ');
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: typeof body === 'string' ? body : toWireJson(body),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }

  function accountOf(email: string, { token, user }) {
    const sync = (changes = {}, rest = {}) =>
      call('POST /sync', { format: 3, lastPulledAt: null, changes, ...rest }, token);
    async function everything() {
      const all = { projects: [], drafts: [], tasks: [], sessions: [] };
      for (let page = { lastPulledAt: null, hasMore: true, purgedThrough: null }; page.hasMore;) {
        const { lastPulledAt, purgedThrough } = page;
        page = (await sync({}, { lastPulledAt, purgedThrough })).body;
        for (const kind in all) all[kind].push(...page.changes[kind]);
      }
      return all;
    }
    return { email, token, user, sync, everything };
  }

  const enter = async (route: string, email: string) =>
    accountOf(email, (await call(route, { email, password: PASSWORD })).body);
  return {
    call,
    signUp: (email = newEmail()) => enter('POST /auth/signup', email),
    signIn: (email: string) => enter('POST /auth/login', email),
  };
}

export const onWire = (value: unknown) => JSON.parse(toWireJson(value));

export async function startTestServer(engine = 'SQLite', options: StandInOptions = {}) {
  const database = engine === 'PostgreSQL' ? await createPostgresDatabase() : undefined;
  const clock = { now: NOON };
  const standIn = await startStandIn({
    now: () => clock.now,
    dialect: database && postgresDialect(database.url),
    ...options,
  });
  return {
    ...standIn,
    ...callerOf(standIn.url),
    clock,
    databaseUrl: database?.url,
    async close() {
      await standIn.close();
      await database?.drop();
    },
  };
}

/** One server for the enclosing `describe`, with its clock and switch set back after each test. */
export function serverForSuite(engine?: string, options?: StandInOptions) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => Object.assign(server, await startTestServer(engine, options)));
  afterEach(() => {
    server.setFault();
    server.clock.now = NOON;
  });
  afterAll(() => server.close());
  return server;
}

export const aSupportRequest = (fields = {}) => ({
  id: randomUUID(),
  category: 'problem',
  body: 'The timer stopped overnight.',
  includeDiagnostics: false,
  ...fields,
});
