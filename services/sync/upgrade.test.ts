import { sqliteDialect } from '@/server/database/sqlite';
import { NOON, openTestDatabase, updateRecord } from '@/testing/device/store';
import { temporaryFolders } from '@/testing/files/folders';
import { FORMAT_1, sqliteFileFrom } from '@/testing/files/released-formats';
import { aSession } from '@/testing/records';
import { startTestServer } from '@/testing/server/test-server';
import { inTurn, openDevice } from '@/testing/device/synced-device';

import { readSignIn } from '../account/sign-in';
import { readSetting } from '../database/settings';
import { retryFailedChanges } from './failed-changes';
import { FIRST_DOWNLOAD_ENDED } from './first-download';

const newFolder = temporaryFolders();
const EMAIL = 'writer@example.com';
const NEW = { timing: 'length', countedAt: NOON, wordsCut: 250, wordsRevised: 900 };
const timed = FORMAT_1.onDevice.sessions.find(({ source }) => source === 'timer');
const refused = FORMAT_1.onDevice.sessions.find(({ notes }) => notes === 'Refused');
let server;

async function startServer(changes = '') {
  const dialect = sqliteDialect(sqliteFileFrom(FORMAT_1.serverSql + changes, newFolder()));
  server = await startTestServer('SQLite', { dialect });
  server.clock.now = NOON + 1000;
  return (await openDevice(server)).signIn(EMAIL);
}
afterEach(() => server.close());

/** `changes` is SQL for what the device did under format 1. */
async function upgradeDevice(changes = '') {
  const db = await openTestDatabase(sqliteFileFrom(FORMAT_1.deviceSql + changes, newFolder()));
  return (await openDevice(server, { db })).adopt(await readSignIn(db));
}

/** As format 1 saved an edit: queued, with a copy of what it replaced. */
const editedEarlier = (fields, copy = timed) => `
  update sessions set ${fields}, updatedAt = ${NOON + 5000} where id = '${timed.id}';
  insert into pendingChanges select userId, 'sessions', id, null, '${JSON.stringify(copy).replaceAll("'", "''")}'
    from sessions where id = '${timed.id}';`;
const lost = (id) => `delete from records where id = '${id}' or "projectId" = '${id}';`;

describe('the fields that a newer device has set survive', () => {
  let newer;
  beforeEach(async () => {
    newer = await startServer();
    await newer.sync();
    await updateRecord(newer.store, 'sessions', timed.id, NEW);
    await newer.sync();
    server.clock.now += 9000;
  });

  async function expectEverywhere(upgraded, fields) {
    await inTurn(upgraded, newer);
    for (const device of [upgraded, newer])
      expect(await device.find('sessions', timed)).toMatchObject(fields);
  }

  test('an edit that was queued under format 1', async () => {
    const upgraded = await upgradeDevice(editedEarlier("notes = 'Old app'"));
    await expectEverywhere(upgraded, { ...NEW, notes: 'Old app' });
  });

  test('such an edit to the times, which makes them clock times', async () => {
    const upgraded = await upgradeDevice(editedEarlier('pausedSeconds = 60'));
    await expectEverywhere(upgraded, { ...NEW, timing: 'clock', countedAt: null, pausedSeconds: 60 });
  });

  test('such an edit to the notes of a session that follows, whose count format 1 dropped', async () => {
    const follows = { wordsStart: null, wordsEnd: 11_700 };
    await updateRecord({ ...newer.store, now: () => NOON }, 'sessions', timed.id, follows);
    await newer.sync();
    const { updatedAt } = await newer.find('sessions', timed);
    const edit = editedEarlier("notes = 'Old app', wordsStart = null, wordsEnd = null", {
      ...timed,
      ...follows,
      updatedAt,
    });
    await expectEverywhere(await upgradeDevice(edit), { ...follows, notes: 'Old app' });
  });

  test('an edit made after upgrading and before the first sync, except those that it sets', async () => {
    const upgraded = await upgradeDevice();
    await updateRecord(upgraded.store, 'sessions', timed.id, { wordsCut: 5 });
    await expectEverywhere(upgraded, { ...NEW, wordsCut: 5 });
  });

  test('but can be cleared once they have arrived', async () => {
    const upgraded = await upgradeDevice();
    await upgraded.sync();
    await updateRecord(upgraded.store, 'sessions', timed.id, { wordsCut: null });
    await expectEverywhere(upgraded, { ...NEW, wordsCut: null });
  });

  test('a restore after which the copy without them reaches the server first', async () => {
    const { updatedAt } = await newer.find('sessions', timed);
    const upgraded = await upgradeDevice(
      `update sessions set updatedAt = ${updatedAt} where id = '${timed.id}';`,
    );
    await server.db.deleteFrom('records').where('id', '=', timed.id).execute();
    await server.db.deleteFrom('checkpoints').execute();
    await inTurn(upgraded, newer);
    await expectEverywhere(upgraded, NEW);
  });
});

test('they also survive a change that had failed under format 1', async () => {
  const newer = await startServer(
    `update records set fields = json_set(fields, '$.wordsRevised', 900) where id = '${refused.id}';`,
  );
  const upgraded = await upgradeDevice();
  await upgraded.sync();
  await retryFailedChanges(upgraded.store);
  await inTurn(upgraded, newer);
  expect(await newer.find('sessions', refused)).toMatchObject({ notes: 'Refused', wordsRevised: 900 });
});

test('an upgraded device has all its work while it pulls again, and sends back what the server has lost', async () => {
  const newer = await startServer(lost(timed.projectId));
  const upgraded = await upgradeDevice();
  expect(await readSetting(upgraded.store, FIRST_DOWNLOAD_ENDED)).toBe(true);
  await inTurn(upgraded, newer);
  expect((await newer.records()).sessions).toMatchObject(FORMAT_1.onDevice.sessions);
  expect(await upgraded.queue()).toEqual({ waiting: 0, failed: 0 });
});

test.each([
  ['from the start', false],
  ['after answering with this one', true],
])('a server that is of an older format %s is sent no more, and the queue is kept', async (_, synced) => {
  const newer = await startServer();
  const upgraded = await upgradeDevice();
  if (synced) await upgraded.sync();
  const session = aSession({ id: timed.projectId }, NEW);
  await upgraded.save('sessions', session);
  const queue = await upgraded.queue();
  const sent = [];
  upgraded.aroundSync = async (_, { changes, user }) => {
    sent.push(changes.sessions.length > 0 || user !== undefined);
    return { hasMore: false };
  };
  for (let tries = 0; tries < 2; tries++)
    await expect(upgraded.sync()).rejects.toThrow('server must be updated');
  expect([sent, await upgraded.queue()]).toEqual([[synced, false], queue]);

  upgraded.aroundSync = (send) => send();
  await inTurn(upgraded, newer);
  expect(await newer.find('sessions', session)).toMatchObject(NEW);
});

test('an account whose stamps a clock had put in 2200 works again after the upgrade', async () => {
  const stamp = Date.parse('2200-06-01');
  const newer = await startServer(
    `update records set stamp = ${stamp} where id = '${timed.id}'; update users set "lastStamp" = ${stamp};`,
  );
  await inTurn(await upgradeDevice(), newer);
  expect((await newer.records()).sessions).toHaveLength(FORMAT_1.onDevice.sessions.length);
});
