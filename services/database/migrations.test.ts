import { readFileSync } from 'node:fs';

import { NEWER_SESSION_DEFAULTS } from '@/domain/records';
import { DAY_MS, HOUR_MS } from '@/domain/time-units';
import { sqliteDialect } from '@/server/database/sqlite';
import { NOON, openTestDatabase } from '@/testing/device/store';
import { temporaryFolders } from '@/testing/files/folders';
import { FORMAT_1, FORMAT_2, sqliteFileFrom } from '@/testing/files/released-formats';
import { aSession } from '@/testing/records';
import { startTestServer } from '@/testing/server/test-server';
import { openDevice } from '@/testing/device/synced-device';

import { readProfile } from '../account/profile';
import { readSignIn } from '../account/sign-in';
import { readUnsavedForms } from '../unsaved/unsaved-forms';
import { SUPPORT_MESSAGES } from '../support/messages';
import { readFailedChanges } from '../sync/failed-changes';
import { TIMER } from '../timer/timer';
import { readProjects } from './reads';
import { readSessionLog, sessionsOfProject } from './session-log';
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
  expect((await readUnsavedForms(store)).map(({ session }) => session)).toMatchObject([
    { startAt: NOON, endAt: NOON + 25 * 60_000 },
  ]);
  expect(await readFailedChanges(store)).toMatchObject([
    { record: { notes: 'Refused' }, reason: 'Not today.' },
  ]);

  await device.sync();
  const { sessions } = await (await server.signIn('writer@example.com')).everything();
  expect(sessions.map(({ notes }) => notes)).toContain('Not sent yet');
  expect(await readSetting(store, SUPPORT_MESSAGES)).toMatchObject([
    { ticketId: 'WS-1001' },
    { status: 'sent' },
  ]);
});

test('a database of format 2 opens whole, and sends what it was holding', async () => {
  const own = await startTestServer('SQLite', {
    dialect: sqliteDialect(sqliteFileFrom(FORMAT_2.serverSql, newFolder())),
  });
  try {
    const db = await openTestDatabase(sqliteFileFrom(FORMAT_2.deviceSql, newFolder()));
    const device = (await openDevice(own, { db })).adopt(await readSignIn(db));
    const { store } = device;

    expect(await device.records()).toMatchObject(FORMAT_2.onDevice);
    expect(await readProfile(store)).toMatchObject({ weekStart: 'sun', dayEndHour: 3 });
    expect(await readSetting(store, TIMER)).toMatchObject({
      status: 'running',
      notes: 'Jotted while timing',
    });
    expect(await readUnsavedForms(store)).toMatchObject([
      { session: { startAt: NOON }, typed: { wordsEnd: '2,750' } },
      { form: 'projects', typed: { title: 'The Salt Roads' } },
    ]);
    const [project] = await readProjects(store);
    expect(sessionsOfProject(await readSessionLog(store, 'UTC'), project).slice(0, 2)).toMatchObject([
      { timing: 'none', wordsEnd: 900, wordsAdded: -100 },
      { timing: 'length', wordsCut: 300, wordsRevised: 2500 },
    ]);

    await device.sync();
    const { sessions } = await (await own.signIn('writer@example.com')).everything();
    expect(sessions.map(({ notes }) => notes)).toContain('Still to send');
    expect((await readSetting(store, SUPPORT_MESSAGES)).at(-1)).toMatchObject({ status: 'sent' });
  } finally {
    await own.close();
  }
});

describe('no total or change moves on upgrade', () => {
  const [{ id: projectId }] = FORMAT_1.onDevice.projects.filter(({ deletedAt }) => deletedAt === null);
  const userId = /VALUES \('([-\w]{36})'/.exec(FORMAT_1.deviceSql)[1];
  // Counts that do not join up, as back-filling left them, and closing counts with no start.
  const sessions = [
    { wordsStart: 10_000, wordsEnd: 11_700, wordsAdded: 1700 },
    { wordsStart: 10_000, wordsEnd: 10_800, wordsAdded: 800 },
    { wordsStart: null, wordsEnd: 12_000, wordsAdded: 50 },
    { wordsStart: null, wordsEnd: 10, wordsAdded: 70 },
  ].map((words, day) => {
    const all = aSession(
      { id: projectId },
      { ...words, startAt: NOON - (9 - day) * DAY_MS, timeZone: 'America/New_York' },
    );
    return Object.fromEntries(Object.entries(all).filter(([name]) => !(name in NEWER_SESSION_DEFAULTS)));
  });
  const insert = (table, row) =>
    `insert into ${table} (${Object.keys(row).map((name) => `"${name}"`)})
      values (${Object.values(row).map((value) => (typeof value === 'string' ? `'${value}'` : String(value)))});`;

  async function expectUnchanged(store) {
    const [project] = await readProjects(store);
    const log = sessionsOfProject(await readSessionLog(store, 'UTC'), project);
    expect(log.slice(0, 4)).toMatchObject(
      sessions.map(({ wordsAdded, startAt }) => ({ wordsAdded, wallStart: startAt - 5 * HOUR_MS })),
    );
    return log.slice(4).map(({ wordsAdded }) => wordsAdded);
  }

  test('on the device', async () => {
    const rows = sessions.map((session) => insert('sessions', { userId, ...session }));
    const db = await openTestDatabase(sqliteFileFrom(FORMAT_1.deviceSql + rows.join(''), newFolder()));
    expect(await expectUnchanged({ db, userId })).toEqual([-200, 600, 600]);
  });

  test('on the server', async () => {
    const rows = sessions.map(({ updatedAt, deletedAt, ...fields }, index) =>
      insert('records', {
        userId,
        id: fields.id,
        kind: 'sessions',
        projectId,
        stamp: NOON - 9 + index,
        updatedAt,
        deletedAt,
        deletedWithProject: 0,
        fields: JSON.stringify(fields),
      }),
    );
    const dialect = sqliteDialect(sqliteFileFrom(FORMAT_1.serverSql + rows.join(''), newFolder()));
    const upgraded = await startTestServer('SQLite', { dialect });
    try {
      const device = await (await openDevice(upgraded)).signIn('writer@example.com');
      await device.sync();
      expect(await expectUnchanged(device.store)).toEqual([-200, 600]);
    } finally {
      await upgraded.close();
    }
  });
});

test('a database from a newer version is refused, and not touched', async () => {
  const path = sqliteFileFrom(`${FORMAT_1.deviceSql} pragma user_version = 9999;`, newFolder());
  const before = readFileSync(path);
  await expect(openTestDatabase(path)).rejects.toThrow('newer version');
  expect(readFileSync(path).equals(before)).toBe(true);
});
