import { sql } from 'kysely';

import { DAY_MS, MINUTE_MS } from '@/domain/time-units';
import { NOON } from '@/testing/device/store';
import { aProject, aTask } from '@/testing/records';
import {
  aSupportRequest,
  ENGINES,
  iso,
  newEmail,
  PASSWORD,
  serverForSuite,
} from '@/testing/server/test-server';

describe.each(ENGINES)('accounts on %s', (engine) => {
  const server = serverForSuite(engine);
  const statusOf = async (...call) => (await server.call(...call)).status;
  const logIn = (email, password) => server.call('POST /auth/login', { email, password });
  let account, email;
  beforeEach(async () => {
    account = await server.signUp();
    email = account.email;
  });

  async function everyStoredValue() {
    const tables = await server.db.introspection.getTables();
    const dumps = tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(server.db));
    return JSON.stringify((await Promise.all(dumps)).map(({ rows }) => rows));
  }

  async function askForCode() {
    expect(await statusOf('POST /auth/forgot', { email })).toBe(202);
    return server.mail.findLast(({ to }) => to === email).text.match(/\d{8}/)[0];
  }
  const reset = (code) => statusOf('POST /auth/reset', { email, code, password: 'a new password' });
  const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');

  test('sign-up answers with a token and a user who has no subscription', async () => {
    const email = newEmail();
    const { status, body } = await server.call('POST /auth/signup', {
      email: ` ${email.toUpperCase()} `,
      password: PASSWORD,
    });
    expect(status).toBe(201);
    expect(body.user).toMatchObject({
      email,
      createdAt: iso(NOON),
      weekStart: 'mon',
      entitlementActive: false,
      entitlementExpiresAt: null,
      trialUsed: false,
    });
    expect(await statusOf('POST /sync', { format: 3, lastPulledAt: null, changes: {} }, body.token)).toBe(
      200,
    );
  });

  test('an address is given to one of several sign-ups at once', async () => {
    const credentials = { email: newEmail(), password: PASSWORD };
    const statuses = await Promise.all([1, 2, 3].map(() => statusOf('POST /auth/signup', credentials)));
    expect(statuses.sort()).toEqual([201, 409, 409]);
  });

  test.each([
    [{ email: 'writer' }, 'Enter an e-mail address such as name@example.com.'],
    [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'Enter an e-mail address such as name@example.com.'],
    [{ email: 'a@example.com,b@example.com' }, 'Enter an e-mail address such as name@example.com.'],
    [{ password: '1234567' }, 'A password needs at least 8 characters.'],
    [{ password: 'x'.repeat(257) }, 'A password can have at most 256 characters.'],
  ])('sign-up refuses bad credentials, case %#', async (fields, message) => {
    const answer = await server.call('POST /auth/signup', {
      email: newEmail(),
      password: PASSWORD,
      ...fields,
    });
    expect(answer).toMatchObject({ status: 400, body: { error: 'Bad Request', message } });
  });

  test('a wrong address and a wrong password get the same 401', async () => {
    const wrongPassword = await logIn(email, 'not the password');
    expect(wrongPassword.status).toBe(401);
    expect(await logIn(newEmail(), PASSWORD)).toEqual(wrongPassword);
  });

  test('a password matches however the keyboard composed its accents', async () => {
    const email = newEmail();
    await server.call('POST /auth/signup', { email, password: 'café au lait'.normalize('NFC') });
    expect((await logIn(email, 'café au lait'.normalize('NFD'))).status).toBe(200);
  });

  test('signing out ends that sign-in and no other', async () => {
    const second = await server.signIn(email);
    expect(await statusOf('POST /auth/logout', undefined, account.token)).toBe(204);
    expect([(await account.sync()).status, (await second.sync()).status]).toEqual([401, 200]);
  });

  test.each([
    'POST /sync',
    'POST /support',
    'POST /auth/user',
    'POST /auth/claim',
    'POST /auth/logout',
    'DELETE /auth/account',
  ])('%s needs a token', async (route) => {
    expect([await statusOf(route, {}), await statusOf(route, {}, 'made-up')]).toEqual([401, 401]);
  });

  test('no password, token or code is stored as it is', async () => {
    const code = await askForCode();
    const stored = await everyStoredValue();
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, account.token, `"${code}"`]) expect(stored).not.toContain(secret);
  });

  test.each([
    ['half an hour later', NOON, NOON + 30 * MINUTE_MS],
    ['once a clock that ran far ahead is put right', NOON + 1000 * DAY_MS, NOON],
  ])('an allowance that was used up is back %s', async (_, usedAt, later) => {
    server.clock.now = usedAt;
    await Promise.all(Array.from({ length: 10 }, () => logIn(email, 'not the password')));
    expect(await logIn(email, PASSWORD)).toMatchObject({
      status: 429,
      body: { message: 'Too many wrong passwords. Reset your password, or try again in 30 minutes.' },
    });
    server.clock.now = later;
    expect((await logIn(email, PASSWORD)).status).toBe(200);
  });

  test('the right password neither uses up the allowance nor gives a guesser a new one', async () => {
    const statuses = [];
    for (let round = 0; round < 10; round++) {
      statuses.push((await logIn(email, PASSWORD)).status, (await logIn(email, 'not the password')).status);
    }
    expect(new Set(statuses)).toEqual(new Set([200, 401]));
    expect((await logIn(email, 'not the password')).status).toBe(429);
  });

  test('every table that names an account loses its rows with it', async () => {
    const named = (await server.db.introspection.getTables()).filter(({ columns }) =>
      columns.some(({ name }) => name === 'userId'),
    );
    const cascading =
      engine === 'SQLite'
        ? sql`select name from sqlite_master, pragma_foreign_key_list(name) where on_delete = 'CASCADE'`
        : sql`select relname as name from pg_constraint join pg_class on pg_class.oid = conrelid where confdeltype = 'c'`;
    const namesOf = (tables) => new Set(tables.map(({ name }) => name));
    expect(namesOf((await cascading.execute(server.db)).rows)).toEqual(namesOf(named));
  });

  describe('a forgotten password', () => {
    test('is answered alike for an unknown address, which gets no mail', async () => {
      const stranger = newEmail();
      expect(await statusOf('POST /auth/forgot', { email: stranger })).toBe(202);
      expect(server.mail.filter(({ to }) => to === stranger)).toEqual([]);
    });

    test('is replaced with a code that works once and ends every sign-in', async () => {
      const code = await askForCode();
      expect((await Promise.all([reset(code), reset(code)])).sort()).toEqual([204, 400]);
      const answers = [
        await account.sync(),
        await logIn(email, PASSWORD),
        await logIn(email, 'a new password'),
      ];
      expect(answers.map(({ status }) => status)).toEqual([401, 401, 200]);
    });

    test.each([
      [30 * MINUTE_MS - 1, 204],
      [30 * MINUTE_MS, 400],
    ])('after %i ms the code gets %i', async (wait, status) => {
      const code = await askForCode();
      server.clock.now += wait;
      expect(await reset(code)).toBe(status);
    });

    test.each([
      [4, 204],
      [5, 400],
    ])('after %i wrong tries at once the right code gets %i', async (tries, status) => {
      const code = await askForCode();
      await Promise.all(Array.from({ length: tries }, () => reset(otherThan(code))));
      expect(await reset(code)).toBe(status);
    });
  });

  test('deletion needs the password, then removes every row of that account and no other', async () => {
    const project = aProject();
    await account.sync({ projects: [project], tasks: [aTask(project, { deletedAt: NOON })] });
    server.clock.now += 31 * DAY_MS;
    await server.runMaintenance();
    await server.call('POST /support', aSupportRequest(), account.token);
    await askForCode();
    const other = await server.signUp();

    expect(await statusOf('DELETE /auth/account', { password: 'not the password' }, account.token)).toBe(403);
    expect(await statusOf('DELETE /auth/account', { password: PASSWORD }, account.token)).toBe(204);
    const stored = await everyStoredValue();
    for (const trace of [account.user.id, email, project.id]) expect(stored).not.toContain(trace);
    expect([(await account.sync()).status, (await other.sync()).status]).toEqual([401, 200]);
  });
});
