import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';

import Sqlite from 'libsql';
import pg from 'pg';

import { AFTER_EVERYTHING } from '@/domain/wire/sync';
import { aProject, aSession } from '@/testing/records';
import { aSupportRequest, ENGINES, PASSWORD, runOnPostgres } from '@/testing/server/test-server';
import { builtServerForSuite, eventually } from '@/testing/server/build';
import { syncSideBySide } from '@/testing/statistics/side-by-side';
import { startSmtpListener } from '@/testing/server/smtp-listener';

import { dependencies } from '../package.json';

const { bundle, start, storageOn, afterTest } = builtServerForSuite();

test('the shipped server has no fault switch, and imports exactly the package’s dependencies', () => {
  expect(Object.keys(bundle.metafile.inputs)).not.toContain('server/stand-in.ts');
  const imported = Object.values(bundle.metafile.outputs)[0].imports.map(({ path }) => path);
  expect(new Set(imported.filter((name) => !name.startsWith('node:')))).toEqual(
    new Set(Object.keys(dependencies)),
  );
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ DATABASE_URL: 'mysql://me:secret@localhost' }, 'DATABASE_URL must start with postgres://.'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be IP addresses or CIDR ranges, separated by commas.'],
  [{ ACCOUNT_STORAGE_MB: '0' }, 'ACCOUNT_STORAGE_MB must be a whole number, 1 or more.'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'SUPPORT_EMAIL must be set together with SMTP_URL.'],
])('a bad setting stops it with one line: %j', async (settings, line) => {
  await expect(start(settings)).rejects.toThrow(new Error(`Exit 1: The server did not start: ${line}\n`));
});

test('a port that is in use is named', async () => {
  const { port } = new URL((await start()).url);
  await expect(start({ PORT: port })).rejects.toThrow(`Port ${port} is in use.`);
});

test('without SMTP, mail goes to the folder that it names, and nothing personal is logged', async () => {
  const server = await start();
  const { email, token } = await server.signUp();
  await server.call('POST /auth/forgot', { email });
  const folder = server.output().match(/Mail is written to (.+)/)[1];
  const [code] = await eventually(() =>
    readFileSync(join(folder, readdirSync(folder)[0]), 'utf8').match(/(?<=code is )\d{8}/),
  );
  expect((await server.call('POST /auth/reset', { email, code, password: PASSWORD })).status).toBe(204);
  for (const secret of [email, token, code, PASSWORD]) expect(server.output()).not.toContain(secret);
});

test('with SMTP, codes and tickets are sent, and a message cannot add headers or recipients', async () => {
  const smtp = await startSmtpListener();
  afterTest(smtp.close);
  const server = await start({ SMTP_URL: smtp.url, SUPPORT_EMAIL: 'help@example.com' });
  const { email, token } = await server.signUp();

  const [reset] = await Promise.all([smtp.nextMail(), server.call('POST /auth/forgot', { email })]);
  expect(reset).toMatchObject({ recipients: [`<${email}>`], body: expect.stringMatching(/code is \d{8}/) });

  const request = aSupportRequest({
    body: 'Bcc: other@example.com\r\n.\r\nRCPT TO:<other@example.com>\r\nThe end',
  });
  const [ticket] = await Promise.all([smtp.nextMail(), server.call('POST /support', request, token)]);
  expect(ticket).toMatchObject({
    recipients: ['<help@example.com>'],
    body: expect.stringContaining('The end'),
  });
  expect(ticket.headers).toEqual(
    expect.arrayContaining([
      `Reply-To: ${email}`,
      expect.stringMatching(/^Subject: Ticket WS-\d+: problem$/),
      'From: Writing Statistics Tracker <help@example.com>',
    ]),
  );
  expect(ticket.headers.join()).not.toContain('other@');
});

test('a mail server that never answers does not hold up SIGTERM, and the ticket stays to be mailed', async () => {
  const silent = createServer((socket) => socket.on('error', () => {}));
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => silent.close());
  const storage = await storageOn('SQLite');
  const server = await start({
    ...storage,
    SMTP_URL: `smtp://127.0.0.1:${silent.address().port}`,
    SUPPORT_EMAIL: 'help@example.com',
  });
  const { token } = await server.signUp();
  await Promise.all([once(silent, 'connection'), server.call('POST /support', aSupportRequest(), token)]);

  await server.kill('SIGTERM');
  // Had it waited for the mail to time out, it would have logged that.
  expect(server.output()).not.toContain('failed');
  const file = new Sqlite(join(storage.DATA_DIR, 'server.sqlite'));
  expect(file.prepare('select mailedAt from tickets').all()).toEqual([{ mailedAt: null }]);
  file.close();
});

describe.each(ENGINES)('on %s', (engine) => {
  test('after kill -9 in the middle of syncing, every acknowledged row is there, and no half page', async () => {
    const storage = await storageOn(engine);
    const project = aProject();
    const acknowledged = [];
    let server = await start(storage);
    let account = await server.signUp();
    await account.sync({ projects: [project] });

    async function pushUntilKilled() {
      for (let pushes = 0; pushes < 500; pushes++) {
        const sessions = Array.from({ length: 20 }, () => aSession(project));
        const answer = await account.sync({ sessions }, AFTER_EVERYTHING).catch(() => undefined);
        if (answer?.status !== 200) return;
        acknowledged.push(...sessions.map(({ id }) => id));
      }
    }

    for (const atLeast of [100, 400, 900]) {
      const pushers = [pushUntilKilled(), pushUntilKilled(), pushUntilKilled()];
      await eventually(() => acknowledged.length >= atLeast);
      await server.kill('SIGKILL');
      await Promise.all(pushers);
      server = await start(storage);
      account = await server.signIn(account.email);
      const stored = new Set((await account.everything()).sessions.map(({ id }) => id));
      expect([acknowledged.filter((id) => !stored.has(id)), stored.size % 20]).toEqual([[], 0]);
    }
  });
});

(ENGINES.includes('PostgreSQL') ? describe : describe.skip)('sharing one PostgreSQL', () => {
  test('two instances start together and serve one account without missing a row', async () => {
    const storage = await storageOn('PostgreSQL');
    const servers = await Promise.all([start(storage), start(storage)]);
    const first = await servers[0].signUp();
    const project = aProject();
    await first.sync({ projects: [project] });
    expect(await syncSideBySide([first, await servers[1].signIn(first.email)], project)).toEqual([200, 200]);
  });

  test('an instance that freezes holding one account’s lock costs no call its answer', async () => {
    const storage = await storageOn('PostgreSQL');
    const [frozen, working] = await Promise.all([start(storage), start(storage)]);
    const onFrozen = await frozen.signUp();
    const [sameAccount, otherAccount] = [await working.signIn(onFrozen.email), await working.signUp()];

    // The instance queues for a lock that the test holds, and is given it after it has been stopped.
    const holder = new pg.Client(storage.DATABASE_URL);
    await holder.connect();
    await holder.query('begin; select 1 from users for update');
    const interrupted = onFrozen.sync();
    const waiting =
      'select 1 from pg_stat_activity where datname = current_database() and wait_event_type = $$Lock$$';
    await eventually(async () => (await runOnPostgres(waiting, storage.DATABASE_URL)).rowCount);
    process.kill(frozen.pid, 'SIGSTOP');
    await holder.end();

    const answered = [];
    const blocked = Array.from({ length: 30 }, () =>
      sameAccount.sync().then(({ status }) => answered.push(status)),
    );
    await eventually(async () => (await runOnPostgres(waiting, storage.DATABASE_URL)).rowCount);
    expect([(await otherAccount.sync()).status, answered]).toEqual([200, []]);
    await Promise.all(blocked);
    expect(answered).toEqual(Array(30).fill(200));

    process.kill(frozen.pid, 'SIGCONT');
    await interrupted;
    expect((await onFrozen.sync()).status).toBe(200);
  });

  test('the server outlives the loss of its connections', async () => {
    const storage = await storageOn('PostgreSQL');
    const account = await (await start(storage)).signUp();
    await runOnPostgres(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      storage.DATABASE_URL,
    );
    expect(await eventually(async () => (await account.sync()).status === 200)).toBe(true);
  });
});
