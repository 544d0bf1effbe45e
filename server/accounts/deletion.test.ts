import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'libsql';

import { FORMAT_1, sqliteFileFrom } from '@/testing/files/released-formats';
import { aProject, aSession } from '@/testing/records';
import { tracesIn } from '@/testing/files/search-files';
import { aSupportRequest, PASSWORD } from '@/testing/server/test-server';
import { builtServerForSuite, eventually } from '@/testing/server/build';

const { start, storageOn } = builtServerForSuite();
let storage;
beforeEach(async () => (storage = await storageOn('SQLite')));

const found = (traces) => tracesIn(storage.DATA_DIR, traces);
const remove = async (server, { token }) =>
  (await server.call('DELETE /auth/account', { password: PASSWORD }, token)).status;

test('by the time a deletion is answered, no file in the data folder holds anything of the account', async () => {
  const server = await start(storage);
  const writers = [
    { account: await server.signUp(), word: 'leaving' },
    { account: await server.signUp(), word: 'staying' },
  ];
  for (const { account, word } of writers) {
    const project = aProject({ title: `${word} title` });
    const sessions = Array.from({ length: 100 }, (_, place) =>
      aSession(project, { notes: `${word} note `.repeat(place) }),
    );
    await account.sync({ projects: [project], sessions });
    await server.call('POST /support', aSupportRequest({ body: `${word} ticket` }), account.token);
    await server.call('POST /auth/forgot', { email: account.email });
  }
  const [leaving, staying] = writers.map(({ account, word }) => [
    ...[account.email, `To: ${account.email}\nSubject`, `Reply-To: ${account.email}`, account.user.id],
    ...[`${word} title`, `${word} note`, `${word} ticket`],
  ]);
  expect(found(leaving)).toEqual(leaving);

  expect(await remove(server, writers[0].account)).toBe(204);
  expect(found([...leaving, ...staying])).toEqual(staying);
  expect((await writers[1].account.everything()).sessions).toHaveLength(100);
});

test('an erasure that a reader held up is finished at the next start', async () => {
  const server = await start(storage);
  const account = await server.signUp();
  const backup = new Sqlite(join(storage.DATA_DIR, 'server.sqlite'));
  backup.exec('begin; select * from users');
  expect(await remove(server, account)).toBe(204);
  await server.kill();
  backup.exec('rollback');
  expect(found([account.email])).toEqual([account.email]);

  await start(storage);
  await eventually(() => found([account.email]).length === 0);
  backup.close();
});

test('what format 1 left of a deleted account goes at the upgrade, and the rest when its account goes', async () => {
  const gone = `insert into users values ('${randomUUID()}', 'gone@example.com', '', 0, '{}', 0, null);
    pragma secure_delete = off; delete from users where email = 'gone@example.com';`;
  const old = sqliteFileFrom(FORMAT_1.serverSql + gone, storage.DATA_DIR);
  renameSync(old, join(storage.DATA_DIR, 'server.sqlite'));
  mkdirSync(join(storage.DATA_DIR, 'mail'));
  const mail = {
    'a.txt':
      'To: support@localhost\nReply-To: gone@example.com\nSubject: Ticket WS-1000: other\n\nOld words\n',
    'b.txt':
      'To: support@localhost\nReply-To: writer@example.com\nSubject: Ticket WS-1001: other\n\nKept words\n',
    'c.txt': 'The operator’s own file',
  };
  for (const name in mail) writeFileSync(join(storage.DATA_DIR, 'mail', name), mail[name]);

  const server = await start(storage);
  await eventually(() => found(['gone@example.com', 'Old words']).length === 0);
  const writers = ['writer@example.com', 'Kept words', 'The timer stopped overnight.'];
  expect(found(writers)).toEqual(writers);
  await remove(server, await server.signIn('writer@example.com'));
  expect(found([...writers, mail['c.txt']])).toEqual([mail['c.txt']]);
});

test('a new database leaves the mail of the accounts that were lost with the old one', async () => {
  mkdirSync(join(storage.DATA_DIR, 'mail'));
  const ticket =
    'To: support@localhost\nReply-To: lost@example.com\nSubject: Ticket WS-1001: other\n\nHelp\n';
  writeFileSync(join(storage.DATA_DIR, 'mail', 'a.txt'), ticket);
  const server = await start(storage);
  await remove(server, await server.signUp());
  expect(found([ticket])).toEqual([ticket]);
});
