import { readFileSync } from 'node:fs';

import { sqliteDialect } from '@/server/database/sqlite';
import { NOON, openTestDatabase } from '@/testing/device';
import { temporaryFolders } from '@/testing/folders';
import { FORMAT_1, sqliteFileFrom } from '@/testing/format-1';
import { startTestServer } from '@/testing/server';
import { openDevice } from '@/testing/synced-device';

import { readProfile } from '../account/profile';
import { readSignIn } from '../account/sign-in';
import { DRAFTS } from '../drafts';
import { SUPPORT_MESSAGES } from '../support/messages';
import { readFailedChanges } from '../sync/failed-changes';
import { TIMER } from '../timer';
import { readSetting } from './settings';

const newFolder = temporaryFolders();
let server;

beforeAll(async () => {
  server = await startTestServer('SQLite', {
    dialect: sqliteDialect(sqliteFileFrom(FORMAT_1.serverSql, newFolder())),
  });
});
afterAll(() => server.close());

test('a database of format 1 opens whole, still signed in, and sends what it was holding', async () => {
  const db = await openTestDatabase(sqliteFileFrom(FORMAT_1.deviceSql, newFolder()));
  const device = (await openDevice(server, { db })).adopt(await readSignIn(db));
  const { store } = device;

  expect(await device.records()).toMatchObject(FORMAT_1.onDevice);
  expect(await readProfile(store)).toMatchObject({
    email: 'writer@example.com',
    weekStart: 'sun',
    entitlement: { active: true },
  });
  expect(await readSetting(store, TIMER)).toMatchObject({ status: 'running', startedAt: NOON + 25 * 60_000 });
  expect(await readSetting(store, DRAFTS)).toMatchObject([
    { session: { startAt: NOON, endAt: NOON + 25 * 60_000 } },
  ]);
  expect(await readFailedChanges(store)).toMatchObject([
    { record: { notes: 'Refused' }, reason: 'Not today.' },
  ]);

  await device.sync();
  const { sessions } = await (await server.signIn('writer@example.com')).everything();
  expect(sessions.map(({ notes }) => notes)).toContain('Not sent yet');
  expect(await readSetting(store, SUPPORT_MESSAGES)).toMatchObject([
    { ticketId: 'WS-1001' },
    { ticketId: 'WS-1002' },
  ]);
});

test('a database from a newer version is refused, and not touched', async () => {
  const path = sqliteFileFrom(`${FORMAT_1.deviceSql} pragma user_version = 9999;`, newFolder());
  const before = readFileSync(path);
  await expect(openTestDatabase(path)).rejects.toThrow('newer version');
  expect(readFileSync(path).equals(before)).toBe(true);
});
