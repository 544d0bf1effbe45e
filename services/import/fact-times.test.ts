import { parse, unparse } from 'papaparse';

import { expectAllToHold, inTurn, openDevices } from '@/testing/device/synced-device';
import { importCsv, previewCsv } from '@/testing/import/import-csv';
import { aDraft, aProject, aSession, aTask } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';

import { inTransaction } from '../database/store';
import { changeRecords } from '../database/write';
import { readExport } from '../export/read-export';
import { adoptRecords } from '../sync/adopt';
import { undoImport } from './undo-import';

const server = serverForSuite();

/** For a record of each kind: an edit that the export lacks, and a later one of another fact that it has. */
const EDITS = {
  projects: [{ title: 'Unseen' }, { dailyGoalWords: 321 }],
  drafts: [{ deadline: '2027-09-09' }, { dailyGoalWords: 321 }],
  tasks: [{ title: 'Unseen' }, { targetMinutes: 21 }],
  sessions: [{ placeName: 'Unseen' }, { notes: 'Exported' }],
};

async function exportBesideUnseenEdits() {
  const [phone, tablet] = await openDevices(server, 2);
  const project = aProject();
  const records = {
    projects: project,
    drafts: aDraft(project),
    tasks: aTask(project),
    sessions: aSession(project),
  };
  for (const [kind, record] of Object.entries(records)) await phone.save(kind, record);
  await inTurn(phone, tablet);
  for (const [turn, device] of [tablet, phone].entries()) {
    server.clock.now += 60_000;
    for (const [kind, { id }] of Object.entries(records))
      await changeRecords(device.store, ({ update }) => update(kind, id, EDITS[kind][turn]));
  }
  return { phone, tablet, records, csv: await readExport(phone.store, 'UTC') };
}

/** As after the loss of the server. */
async function bringHistoryAlong(device, { email }) {
  const former = device.store.userId;
  await device.signIn(email);
  await inTransaction(device.store, (transaction) => adoptRecords(transaction, former));
}

const inSpreadsheet = (csv: string, change) =>
  unparse(parse(csv, { header: true }).data.map(change), { delimiter: ';' });
const withCell = (factTimes: string) => (row) => ({ ...row, factTimes });
const withoutColumn = ({ factTimes: _removed, ...row }) => row;
const asExported = (row) => row;
const retyped = (row) => ({ ...row, notes: 'Retyped', placeName: 'Retyped' });

describe.each(['before', 'after'])('in another account, with a history that syncs %s the import', (when) => {
  async function mergedWith(change) {
    const { tablet, csv } = await exportBesideUnseenEdits();
    const [importer] = await openDevices(server, 1);
    const file = inSpreadsheet(csv, change);
    expect(await previewCsv(importer.store, file)).toMatchObject({ skipped: [] });
    await importCsv(importer.store, file);
    expect((await importer.records()).sessions).toMatchObject([{ notes: 'Exported' }]);
    await bringHistoryAlong(tablet, importer);
    if (when === 'before') await tablet.sync();
    await inTurn(importer, tablet, importer);
    await expectAllToHold(server, [importer, tablet], ['Exported']);
    return importer.records();
  }

  test('an export’s edits stand beside those that it had not seen', async () => {
    const merged = await mergedWith(asExported);
    for (const [kind, [unseen, exported]] of Object.entries(EDITS))
      expect(merged[kind]).toMatchObject([{ ...unseen, ...exported }]);
  });

  test.each([
    ['missing', withoutColumn],
    ['cut short', withCell('{"others":17')],
    ['of no fact', withCell('{"colour":17}')],
    ['out of range', withCell('{"others":1e30}')],
  ])('a row whose times are %s comes in, and outranks its earlier versions', async (_name, change) => {
    const merged = await mergedWith(change);
    for (const [kind, [, exported]] of Object.entries(EDITS)) expect(merged[kind]).toMatchObject([exported]);
  });
});

describe.each([
  ['with', asExported],
  ['without', withoutColumn],
])('cells retyped in an export %s the times of its facts', (_name, change) => {
  test.each(['in another account', 'of a deleted project'])(
    'stand after an Undo of the first import %s',
    async (where) => {
      const { phone, records, csv } = await exportBesideUnseenEdits();
      await phone.remove('projects', records.projects);
      await phone.sync();
      const [importer] = where === 'in another account' ? await openDevices(server, 1) : [phone];
      const file = inSpreadsheet(csv, change);
      const receipt = await importCsv(importer.store, file, { bringBack: true });
      await importer.sync();
      await expectAllToHold(server, [importer], ['Exported']);
      await undoImport(importer.store, receipt);
      await importer.sync();
      await expectAllToHold(server, [importer], []);

      await importCsv(importer.store, inSpreadsheet(file, retyped), { bringBack: true });
      await importer.sync();
      await expectAllToHold(server, [importer], ['Retyped']);
      const { sessions } = await importer.records();
      expect(sessions.find(({ deletedAt }) => deletedAt === null)).toMatchObject({ placeName: 'Retyped' });
    },
  );

  test('end the same everywhere when another device imports the original', async () => {
    const file = inSpreadsheet((await exportBesideUnseenEdits()).csv, change);
    const [first, second] = await openDevices(server, 2);
    await second.sync();
    await importCsv(first.store, inSpreadsheet(file, retyped));
    await importCsv(second.store, file);
    await inTurn(first, second, first);
    await expectAllToHold(server, [first, second], ['Retyped']);
  });
});

test('cells retyped in an export yield to the record itself', async () => {
  const { phone, csv } = await exportBesideUnseenEdits();
  const own = await phone.records();
  const [importer] = await openDevices(server, 1);
  await importCsv(importer.store, inSpreadsheet(csv, retyped));
  await bringHistoryAlong(phone, importer);
  await inTurn(importer, phone, importer);
  expect([await importer.records(), await phone.records()]).toEqual([own, own]);
});
