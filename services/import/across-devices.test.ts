import { DAY_MS } from '@/domain/time-units';
import { importCsv, longLog } from '@/testing/import/import-csv';
import { serverForSuite } from '@/testing/server/test-server';
import { openDevices } from '@/testing/device/synced-device';

import { readExport } from '../export/read-export';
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

  await importCsv(phone.store, csv);
  await settle(phone, tablet);
  expect(await liveOn(tablet, 'sessions')).toHaveLength(30);
});
