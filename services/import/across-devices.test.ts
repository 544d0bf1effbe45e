import { DAY_MS } from '@/domain/time-units';
import { importCsv, longLog, manuscriptsOf, openDownloadedStore } from '@/testing/import/import-csv';
import { aDraft, aProject, aSession } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';
import { inTurn, openDevices } from '@/testing/device/synced-device';

import { moveAccountRows } from '../database/account-rows';
import { inTransaction } from '../database/store';
import { readExport } from '../export/read-export';
import { adoptRecords } from '../sync/adopt';
import { readFailedChanges } from '../sync/failed-changes';
import { purgeOldTombstones } from '../sync/purge';
import { undoImport } from './undo-import';

const server = serverForSuite();
const LOG = longLog(30);

async function settle(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
  for (const device of devices) expect(await device.queue()).toMatchObject({ waiting: 0, failed: 0 });
}
const liveOn = async (device, kind) =>
  (await device.records())[kind].filter(({ deletedAt }) => deletedAt === null);

test('two devices that import one file offline end with it once', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  await tablet.sync();
  await importCsv(phone.store, LOG);
  server.clock.now += 1000;
  await importCsv(tablet.store, LOG);
  await settle(phone, tablet);
  expect(await phone.records()).toEqual(await tablet.records());
  expect(
    [await liveOn(phone, 'projects'), await liveOn(phone, 'sessions')].map(({ length }) => length),
  ).toEqual([1, 30]);
});

test('Undo after a sync spares what another device has edited', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  const receipt = await importCsv(phone.store, LOG);
  await settle(phone, tablet);
  const [edited] = await liveOn(tablet, 'sessions');
  await tablet.save('sessions', { ...edited, notes: 'Mine' });
  await settle(tablet, phone);
  expect(await undoImport(phone.store, receipt)).toBe(29);
  await settle(phone, tablet);
  expect(await liveOn(tablet, 'sessions')).toMatchObject([{ notes: 'Mine' }]);
});

test('an export restores a project whose deletion has been purged everywhere', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  await importCsv(phone.store, LOG);
  await settle(phone);
  const csv = await readExport(phone.store, 'UTC');
  await phone.remove('projects', (await liveOn(phone, 'projects'))[0]);
  await settle(phone);
  server.clock.now += 40 * DAY_MS;
  await server.runMaintenance();
  await purgeOldTombstones(phone.store);
  expect((await phone.records()).sessions).toEqual([]);

  await importCsv(phone.store, csv, { bringBack: true });
  await settle(phone, tablet);
  expect(await liveOn(tablet, 'sessions')).toHaveLength(30);
});

test.each([
  ['first', (phone, tablet) => [phone, tablet]],
  ['last', (phone, tablet) => [tablet, phone]],
])(
  'edits and deletions stand against a later import of the file, when they sync %s',
  async (_name, inOrder) => {
    const [phone, tablet] = await openDevices(server, 2);
    await tablet.sync();
    const receipt = await importCsv(phone.store, LOG);
    const [edited, deleted] = await liveOn(phone, 'sessions');
    await phone.save('sessions', { ...edited, notes: 'Mine' });
    await phone.remove('sessions', deleted);
    server.clock.now += 60_000;
    await importCsv(tablet.store, LOG);
    await settle(...inOrder(phone, tablet));
    const live = await liveOn(tablet, 'sessions');
    expect([live.length, live.find(({ id }) => id === edited.id).notes]).toEqual([29, 'Mine']);

    await undoImport(phone.store, receipt);
    await settle(phone, tablet);
    expect(await liveOn(tablet, 'sessions')).toMatchObject([{ notes: 'Mine' }]);
    await importCsv(tablet.store, LOG, { byProject: { [edited.projectId]: { rightTotal: 'file' } } });
    await settle(tablet, phone);
    expect(await liveOn(phone, 'sessions')).toHaveLength(29);
  },
);

test.each([
  ['first', (phone, tablet) => [phone, tablet]],
  ['last', (phone, tablet) => [tablet, phone]],
])('a project’s deletion stands against a later import, when it syncs %s', async (_name, inOrder) => {
  const [phone, tablet] = await openDevices(server, 2);
  await tablet.sync();
  await importCsv(phone.store, LOG);
  await phone.remove('projects', (await liveOn(phone, 'projects'))[0]);
  server.clock.now += 60_000;
  await importCsv(tablet.store, LOG);
  await settle(...inOrder(phone, tablet));
  expect(await liveOn(tablet, 'projects')).toEqual([]);
});

test('an Undo that has not pulled spares what another device has edited', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  const receipt = await importCsv(phone.store, LOG);
  await settle(phone, tablet);
  await tablet.save('sessions', { ...(await liveOn(tablet, 'sessions'))[0], notes: 'Mine' });
  await tablet.sync();
  server.clock.now += 60_000;
  await undoImport(phone.store, receipt);
  await settle(phone, tablet);
  expect([await liveOn(phone, 'projects'), await liveOn(phone, 'sessions')]).toMatchObject([
    [{}],
    [{ notes: 'Mine' }],
  ]);
});

describe.each(['before the Undo', 'just after it', 'once the Undo has synced'])(
  'work from another device that arrives %s',
  (when) => {
    const TOTALS = 'Date,Total\n2026-03-01,20000\n2026-03-02,20700\n2026-03-03,21000\n2026-03-04,21050';
    const WORDS = 'Date,Net\n2026-03-01,500\n2026-03-02,300';

    /** `work` gets the imported sessions, and gives one to save. With no start count, the import makes the project. */
    async function undoBeside(work, csv: string, startCount: number | null) {
      const [phone, tablet] = await openDevices(server, 2);
      const project = aProject({ title: 'Log', startCount });
      if (startCount !== null) await phone.save('projects', project);
      const receipt = await importCsv(phone.store, csv, {
        byProject: { [project.id]: { inStartCount: true } },
      });
      await settle(phone, tablet);
      const [{ id, sessions }] = await manuscriptsOf(tablet.store);
      const rows = await Promise.all(sessions.map((session) => tablet.find('sessions', session)));
      await tablet.save('sessions', work(rows, { id }));

      if (when !== 'once the Undo has synced') await tablet.sync();
      if (when === 'before the Undo') await phone.sync();
      await undoImport(phone.store, receipt);
      await inTurn(phone, tablet);
      const [failed] = await readFailedChanges(tablet.store);
      if (failed) await tablet.save('projects', failed.project);
      await inTurn(tablet, phone, tablet);
      expect(await manuscriptsOf(tablet.store)).toEqual(await manuscriptsOf(phone.store));
      return manuscriptsOf(phone.store);
    }

    describe.each([null, 0])('in a project whose start count was %s', (startCount) => {
      test.each([
        ['a note on the first count', (rows) => ({ ...rows[0], notes: 'Mine' }), 20_700, 700],
        ['a note on a later count', (rows) => ({ ...rows[1], notes: 'Mine' }), 21_000, 300],
        ['a corrected count', (rows) => ({ ...rows[1], wordsEnd: 21_010, wordsAdded: 310 }), 21_010, 310],
        [
          'a new count',
          (_, project) => aSession(project, { wordsEnd: 21_450, wordsAdded: 400 }),
          21_450,
          400,
        ],
      ])('keeps its change: %s', async (_name, work, total, change) => {
        expect(await undoBeside(work, TOTALS, startCount)).toMatchObject([{ total, changes: [change] }]);
      });
    });

    test.each([
      ['an edited row', (rows) => ({ ...rows[0], notes: 'Mine' })],
      [
        'a back-fill',
        (_, project) => aSession(project, { startAt: Date.parse('2026-03-05'), wordsAdded: 500 }),
      ],
    ])('stays inside the start count: %s', async (_name, work) => {
      expect(await undoBeside(work, WORDS, 20_000)).toMatchObject([{ total: 20_000, changes: [500] }]);
    });
  },
);

test('a late edit keeps its change where the Undo took the draft that it began', async () => {
  const [other] = await openDevices(server, 1);
  const project = aProject({ startCount: 60_000 });
  const session = aSession(project, { wordsEnd: 1200, wordsAdded: 1200 });
  await other.save('projects', project);
  await other.save('drafts', aDraft(project, { goal: 'write', startCount: 0, startedAt: session.startAt }));
  await other.save('sessions', session);

  const [phone, tablet] = await openDevices(server, 2);
  const receipt = await importCsv(phone.store, await readExport(other.store, 'UTC'));
  await settle(phone, tablet);
  await tablet.save('sessions', { ...session, notes: 'Mine' });
  await undoImport(phone.store, receipt);
  await settle(tablet, phone);
  expect(await manuscriptsOf(tablet.store)).toMatchObject([{ total: 1200, changes: [1200] }]);
});

test('without a subscription, sync goes on, and the rest of an Undo waits for one', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  const receipt = await importCsv(phone.store, longLog(2));
  await settle(phone, tablet);
  const [{ sessions }] = await manuscriptsOf(tablet.store);
  await tablet.save('sessions', { ...(await tablet.find('sessions', sessions[1])), notes: 'Mine' });
  await undoImport(phone.store, receipt);
  await phone.billing.expireNow();
  await settle(tablet, phone);
  await phone.billing.purchase('yearly');
  await settle(phone, tablet);
  expect(await manuscriptsOf(tablet.store)).toMatchObject([{ changes: [sessions[1].wordsAdded] }]);
});

test('a count that was logged in view of an Undo goes on following', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  const project = aProject({ title: 'Log', startCount: 0 });
  await phone.save('projects', project);
  await undoImport(phone.store, await importCsv(phone.store, LOG));
  await settle(phone, tablet);
  await tablet.save('sessions', aSession(project, { wordsEnd: 9000, wordsAdded: 9000 }));
  await settle(tablet, phone);
  expect(await liveOn(phone, 'sessions')).toMatchObject([{ wordsStart: null, countJumped: false }]);
});

test('a new device imports a log again, long after its Undo', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  await undoImport(phone.store, await importCsv(phone.store, LOG));
  await settle(phone);
  server.clock.now += 40 * DAY_MS;
  await server.runMaintenance();
  await tablet.sync();
  await importCsv(tablet.store, LOG);
  await settle(tablet, phone);
  expect(await liveOn(phone, 'sessions')).toHaveLength(30);
});

test.each(['before', 'after'])(
  'a phone’s own history outranks its export, and an Undo %s it is brought along',
  async (when) => {
    const [lost] = await openDevices(server, 1);
    const project = aProject();
    const [edited, untouched] = [aSession(project), aSession(project)];
    await lost.save('projects', project);
    for (const session of [edited, untouched]) await lost.save('sessions', session);
    await lost.sync();
    await importCsv(lost.store, longLog(2));
    const csv = await readExport(lost.store, 'UTC');
    server.clock.now += 1000;
    await lost.save('sessions', { ...edited, notes: 'Later' });

    server.clock.now += 1000;
    const store = await openDownloadedStore({ ...lost.store, userId: 'new' });
    const receipt = await importCsv(store, csv);
    if (when === 'before') await undoImport(store, receipt);
    await inTransaction(store, async (transaction) => {
      await adoptRecords(transaction, lost.store.userId);
      await moveAccountRows(lost.store.userId, transaction);
    });
    if (when === 'after') await undoImport(store, receipt);
    const sessions = (await manuscriptsOf(store)).flatMap((each) => each.sessions);
    expect(sessions.map(({ noteStart }) => noteStart).sort()).toEqual([
      '',
      'Later',
      'Scene 0, again',
      'Scene 1, again',
    ]);
  },
);

test('a device that never knew a purged project is told of its deletion, and can bring it back', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  await importCsv(phone.store, LOG);
  const csv = await readExport(phone.store, 'UTC');
  await settle(phone);
  await phone.remove('projects', (await liveOn(phone, 'projects'))[0]);
  await settle(phone);
  server.clock.now += 40 * DAY_MS;
  await server.runMaintenance();

  await tablet.sync();
  await importCsv(tablet.store, csv);
  await tablet.sync();
  expect(await tablet.queue()).toMatchObject({ waiting: 0, failed: 31 });
  await tablet.save('projects', (await liveOn(tablet, 'projects'))[0]);
  await settle(tablet, phone);
  expect(await liveOn(phone, 'sessions')).toHaveLength(30);
});
