import { readFileSync } from 'node:fs';

import { SESSION_DEFAULTS } from '@/domain/records';
import { DAY_MS, HOUR_MS } from '@/domain/time-units';
import { elapsedSeconds } from '@/domain/timer/state';
import { sqliteDialect } from '@/server/database/sqlite';
import { NOON, openTestDatabase } from '@/testing/device/store';
import { temporaryFolders } from '@/testing/files/folders';
import { FORMAT_1, FORMAT_2, FORMAT_3, sqliteFileFrom } from '@/testing/files/released-formats';
import { aSession } from '@/testing/records';
import { startTestServer } from '@/testing/server/test-server';
import { inTurn, openDevice } from '@/testing/device/synced-device';

import { readProfile } from '../account/profile';
import { readSignIn } from '../account/sign-in';
import { readUnsavedForms } from '../unsaved/unsaved-forms';
import { SUPPORT_MESSAGES } from '../support/messages';
import { readFailedChanges } from '../sync/failed-changes';
import { TIMER } from '../timer/timer';
import { readProjects } from './reads';
import { manuscriptOf, readSessionLog, sessionsOfProject } from './session-log';
import { readSetting } from './settings';

const newFolder = temporaryFolders();

async function countsOf(store) {
  const log = await readSessionLog(store, 'UTC');
  return (await readProjects(store)).map((project) => {
    const { total, sessions } = manuscriptOf(log, project);
    return { title: project.title, total, changes: sessions.map(({ wordsAdded }) => wordsAdded) };
  });
}

const TIMER_START = NOON + 25 * 60_000;
const PART = { startAt: NOON, endAt: TIMER_START };
const TYPED_IN_FORMAT_2 = [
  { session: PART, typed: { wordsEnd: '2,750' } },
  { form: 'projects', typed: { title: 'The Salt Roads' } },
];

test.each([
  {
    name: 'format 1',
    format: FORMAT_1,
    profile: { email: 'writer@example.com', weekStart: 'sun', entitlement: { active: true } },
    notes: '',
    unsaved: [{ session: PART }],
    failed: [{ record: { notes: 'Refused' }, reason: 'Not today.' }],
  },
  {
    name: 'format 2',
    format: FORMAT_2,
    profile: { weekStart: 'sun', dayEndHour: 3 },
    notes: 'Jotted while timing',
    unsaved: TYPED_IN_FORMAT_2,
    failed: [],
  },
  {
    name: 'format 3',
    format: FORMAT_3,
    profile: { weekStart: 'sun', dayEndHour: 3, daysOff: [0, 6], weeklyGoalHours: 8 },
    notes: 'Jotted while timing',
    unsaved: [...TYPED_IN_FORMAT_2, { form: 'drafts', typed: { dailyGoalWords: '250' } }],
    failed: [],
  },
])('$name opens whole, still signed in, and sends what it was holding', async ({ format, ...held }) => {
  const server = await startTestServer('SQLite', {
    dialect: sqliteDialect(sqliteFileFrom(format.serverSql, newFolder())),
  });
  try {
    const db = await openTestDatabase(sqliteFileFrom(format.deviceSql, newFolder()));
    const device = (await openDevice(server, { db })).adopt(await readSignIn(db));
    const { store } = device;

    expect(await device.records()).toMatchObject(format.onDevice);
    expect(await countsOf(store)).toEqual(format.counts);
    expect(await readProfile(store)).toMatchObject(held.profile);
    const timer = await readSetting(store, TIMER);
    expect(timer).toMatchObject({ status: 'running', notes: held.notes });
    expect(elapsedSeconds(timer, TIMER_START + HOUR_MS)).toBe(3600);
    expect(await readUnsavedForms(store)).toMatchObject(held.unsaved);
    expect(await readFailedChanges(store)).toMatchObject(held.failed);
    expect((await device.queue()).waiting).toBeGreaterThan(0);

    const newcomer = await (await openDevice(server)).signIn('writer@example.com');
    await inTurn(device, newcomer);
    for (const each of [device, newcomer]) expect(await countsOf(each.store)).toEqual(format.counts);
    const live = (records) =>
      Object.values(records)
        .flat()
        .filter(({ deletedAt }) => deletedAt === null);
    expect(live(await newcomer.records())).toMatchObject(live(format.onDevice));
    expect((await readSetting(store, SUPPORT_MESSAGES)).at(-1)).toMatchObject({ status: 'sent' });
  } finally {
    await server.close();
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
    return Object.fromEntries(Object.entries(all).filter(([name]) => !(name in SESSION_DEFAULTS)));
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
