import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'libsql';

import { PAGE_ROWS, SYNC_BODY_BYTES } from '@/domain/wire/pages';
import { encodeSync } from '@/domain/wire/sync';
import { readFailedChanges, retryFailedChanges } from '@/services/sync/failed-changes';
import { NOON } from '@/testing/device/store';
import { aProject, aSession } from '@/testing/records';
import { ENGINES, iso, onWire, runOnPostgres } from '@/testing/server/test-server';
import { builtServerForSuite } from '@/testing/server/build';
import { expectAllToHold, inTurn, openDevices, saveSessions } from '@/testing/device/synced-device';

const built = builtServerForSuite();
const start = async (settings = {}) => ({
  ...(await built.start(settings, ['--max-old-space-size=256'])),
  clock: { now: Date.now() },
});

describe('under a 256 MB heap', () => {
  const around = (rows) => `{"format":3,"lastPulledAt":null,"changes":{"sessions":${rows}}}`;
  const times = `"id":"${aProject().id}","updatedAt":"${iso(NOON)}","deletedAt":null`;
  /** Each makes a body of just under `bytes`. */
  const BODIES = [
    (bytes) => around(`[${'{},'.repeat((bytes - 100) / 3)}{}]`),
    (bytes) => around('['.repeat((bytes - 100) / 2) + ']'.repeat((bytes - 100) / 2)),
    (bytes) => '['.repeat(bytes),
    (bytes) =>
      around(
        `[{${Array.from({ length: (bytes - 300) / 13 }, (_, key) => `"${key + 1e7}":0,`).join('')}${times}}]`,
      ),
  ];

  test('the costliest bodies within the limit are refused, twenty at once, and larger ones are not read', async () => {
    const server = await start();
    const { token, sync } = await server.signUp();
    const statusOf = async (body) => (await server.call('POST /sync', body, token)).status;
    const bodies = BODIES.map((make) => make(SYNC_BODY_BYTES));
    for (let round = 0; round < 2; round++) {
      const statuses = await Promise.all(Array(5).fill(bodies).flat().map(statusOf));
      expect(statuses).toEqual(Array(5).fill([400, 400, 400, 422]).flat());
    }
    // The server may hang up on the rest of such a body before its answer is read.
    for (const make of BODIES) expect(await statusOf(make(2 ** 24)).catch(() => 413)).toBe(413);
    expect((await sync()).status).toBe(200);
  });

  // SQLite finishes each call before the next is read, so only on PostgreSQL do calls wait.
  (ENGINES.includes('PostgreSQL') ? test : test.skip)(
    'calls that wait for their turn keep no unknown or invalid field',
    async () => {
      const storage = await built.storageOn('PostgreSQL');
      const server = await start(storage);
      const { token, sync } = await server.signUp();
      const large = Array(100_000).fill({});
      const bodies = [{ unknown: large }, { title: large }].map((field) =>
        JSON.stringify({
          format: 3,
          lastPulledAt: null,
          changes: { projects: [{ ...onWire(aProject()), ...field }] },
        }),
      );
      const holding = runOnPostgres(
        'begin; select from users for update; select pg_sleep(3); commit',
        storage.DATABASE_URL,
      );
      const answers = await Promise.all(
        Array(40)
          .fill(bodies)
          .flat()
          .map((body) => server.call('POST /sync', body, token)),
      );
      await holding;
      expect(answers.map(({ status }) => status)).toEqual(Array(40).fill([200, 422]).flat());
      expect((await sync()).body.changes.projects).toEqual([expect.not.objectContaining({ unknown: large })]);
    },
  );

  test('the largest pages that a device can make fit', async () => {
    const server = await start();
    const [phone] = await openDevices(server, 1);
    const sizes = [];
    phone.aroundSync = (send, request) =>
      sizes.push(Buffer.byteLength(JSON.stringify(encodeSync(request)))) && send();
    const escaped = (length) => '\u0001'.repeat(length);
    const [longest, fullest] = [aProject({ title: escaped(80) }), aProject()];
    for (const project of [longest, fullest]) await phone.save('projects', project);
    await saveSessions(phone, longest, 20, {
      notes: escaped(5000),
      placeName: escaped(120),
      timeZone: escaped(64),
    });
    await phone.sync();
    // Each row of a deleted project is also named in a list.
    await saveSessions(phone, fullest, PAGE_ROWS);
    await phone.remove('projects', fullest);
    await phone.sync();

    expect(await phone.queue()).toEqual({ waiting: 0, failed: 0 });
    expect(Math.max(...sizes) / SYNC_BODY_BYTES).toBeGreaterThan(0.8);
  });
});

describe.each(ENGINES)('a full account, on %s', (engine) => {
  const notes = 'x'.repeat(5000);
  const startSmall = async () => start({ ...(await built.storageOn(engine)), ACCOUNT_STORAGE_MB: '1' });

  test('is refused clearly, keeps its work, and can still pull and delete', async () => {
    const server = await startSmall();
    const [phone, tablet] = await openDevices(server, 2);
    const [old, current] = [aProject(), aProject()];
    for (const project of [old, current]) await phone.save('projects', project);
    await saveSessions(phone, old, 170, { notes });
    await phone.sync();
    await saveSessions(phone, current, 20, { notes });
    await inTurn(phone, tablet);

    const failed = await readFailedChanges(phone.store);
    expect(new Set(failed.map(({ reason }) => reason))).toEqual(
      new Set([
        'This account has used its 1 MB on the server. Export and delete what you no longer need, then try again.',
      ]),
    );
    expect((await tablet.records()).sessions).toHaveLength(190 - failed.length);
    expect(
      (await (await server.signUp()).sync({ projects: [old], sessions: [aSession(old, { notes })] })).status,
    ).toBe(200);

    await tablet.remove('projects', old);
    await tablet.sync();
    await retryFailedChanges(phone.store);
    await inTurn(phone, tablet);
    await expectAllToHold(server, [phone, tablet], Array(20).fill(notes));
  });

  test('cannot grow through tombstones either', async () => {
    const account = await (await startSmall()).signUp();
    const tombstone = () => aSession(aProject(), { notes, updatedAt: NOON, deletedAt: NOON });
    for (let page = 0; page < 10; page++) {
      expect((await account.sync({ sessions: Array.from({ length: 50 }, tombstone) })).status).toBe(200);
    }
    expect(JSON.stringify(await account.everything()).length).toBeLessThan(2 * 2 ** 20);
  });
});

test('a backup of the SQLite file, put back as the manual says, is healed by the devices', async () => {
  const settings = await built.storageOn('SQLite');
  const [file, backup] = ['server.sqlite', 'backup.sqlite'].map((name) => join(settings.DATA_DIR, name));
  const server = await start(settings);
  const [phone, tablet] = await openDevices(server, 2);
  const project = aProject();
  const running = new Sqlite(file);
  running.exec(`vacuum into '${backup}'`);
  running.close();
  await phone.save('projects', project);
  await saveSessions(phone, project, 1, { notes: 'lost' });
  await inTurn(phone, tablet);

  await server.kill('SIGTERM');
  for (const name of readdirSync(settings.DATA_DIR))
    if (name.startsWith('server.sqlite')) rmSync(join(settings.DATA_DIR, name));
  copyFileSync(backup, file);
  await start({ ...settings, PORT: new URL(server.url).port });

  await saveSessions(tablet, project, 1, { notes: 'since' });
  await inTurn(tablet, phone);
  await expectAllToHold(server, [phone, tablet], ['lost', 'since']);
});
