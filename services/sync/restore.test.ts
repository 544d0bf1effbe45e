import { DAY_MS } from '@/domain/time-units';
import { backUp } from '@/testing/server/backups';
import { aProject, aSession, aTask } from '@/testing/records';
import { ENGINES, serverForSuite } from '@/testing/server/test-server';
import {
  expectAllToHold,
  inTurn,
  killAfterCalls,
  openDevices,
  saveSessions,
} from '@/testing/device/synced-device';

import { readFailedChanges } from './failed-changes';
import { purgeOldTombstones } from './purge';

const ORDERS = ['012', '021', '102', '120', '201', '210'];

describe.each(ENGINES)('rule 11: a restored server heals, on %s', (engine) => {
  const server = serverForSuite(engine);
  let devices, phone, tablet, laptop, novel, kept, dropped, restore;
  const later = (ms = 1000) => (server.clock.now += ms);
  const backUpNow = () => backUp(server, phone.store.userId);
  const log = (device, project, notes) => device.save('sessions', aSession(project, { notes }));

  beforeEach(async () => {
    [phone, tablet, laptop] = devices = await openDevices(server, 3);
    novel = aProject();
    [kept, dropped] = [aSession(novel, { notes: 'kept' }), aSession(novel, { notes: 'dropped' })];
    await phone.save('projects', novel);
    for (const session of [kept, dropped]) await phone.save('sessions', session);
    await inTurn(...devices);
    restore = await backUpNow();
    later(DAY_MS);
  });

  /** Leaves the three devices with three histories, and the laptop with the backup's. */
  async function workAfterTheBackup() {
    const essays = aProject({ title: 'Essays' });
    await phone.save('projects', essays);
    await log(phone, essays, 'lost');
    await phone.save('sessions', { ...kept, notes: 'edited' });
    await inTurn(phone, tablet);
    await tablet.remove('sessions', dropped);
    await tablet.sync();
    later();
    return essays;
  }

  test.each(ORDERS)('with new work on each device, when they return in the order %s', async (order) => {
    const essays = await workAfterTheBackup();
    await restore();
    await log(phone, essays, 'phone');
    await log(tablet, essays, 'tablet');
    await log(laptop, novel, 'laptop');
    await inTurn(...[...order, ...order].map((place) => devices[place]));
    await expectAllToHold(server, devices, ['edited', 'laptop', 'lost', 'phone', 'tablet']);
  });

  test('when its clock had run fast, and again when it is restored a second time', async () => {
    later(400 * DAY_MS);
    for (const device of devices) device.skew = -400 * DAY_MS;
    await workAfterTheBackup();
    later(-400 * DAY_MS);
    for (const device of devices) device.skew = 0;
    for (const notes of ['first', 'second']) {
      await restore();
      await log(laptop, novel, notes);
      await inTurn(laptop, phone, tablet, laptop, phone);
    }
    await expectAllToHold(server, devices, ['edited', 'first', 'lost', 'second']);
  });

  test('when a later backup then takes the place of the first', async () => {
    await workAfterTheBackup();
    const restoreLater = await backUpNow();
    await restore();
    await log(laptop, novel, 'between');
    await laptop.sync();
    await restoreLater();
    await inTurn(laptop, phone, tablet);
    await expectAllToHold(server, devices, ['between', 'edited', 'lost']);
  });

  test.each([1, 2, 3, 4])('when the only device that has the work is killed after call %i', async (calls) => {
    const notes = '📚'.repeat(5000);
    await saveSessions(phone, novel, 14, { notes });
    await phone.sync();
    restore = await backUpNow();
    await saveSessions(phone, novel, 26, { notes });
    await phone.sync();
    await restore();
    await killAfterCalls(phone, calls);
    await inTurn(...devices);
    await expectAllToHold(server, devices, ['dropped', 'kept', ...Array(40).fill(notes)]);
  });

  test('when the answer that announces it is lost', async () => {
    await workAfterTheBackup();
    await restore();
    server.setFault({ loseAnswer: true });
    await expect(tablet.sync()).rejects.toThrow('cannot be reached');
    server.setFault();
    await inTurn(tablet, phone, laptop);
    await expectAllToHold(server, devices, ['edited', 'lost']);
  });

  test('when the sign-in is newer than the backup', async () => {
    await phone.signIn(phone.email);
    await log(phone, novel, 'lost');
    await phone.sync();
    await restore();
    expect(await phone.sync()).toBe('signed-out');
    await phone.signIn(phone.email);
    await inTurn(...devices);
    await expectAllToHold(server, devices, ['dropped', 'kept', 'lost']);
  });

  test('a device that stays away for a month brings its work back, but nothing that has been purged', async () => {
    await log(phone, novel, 'lost');
    await phone.sync();
    await restore();
    await laptop.remove('sessions', dropped);
    await laptop.sync();
    later(31 * DAY_MS);
    await server.runMaintenance();
    await purgeOldTombstones(laptop.store);
    await inTurn(...devices);
    await expectAllToHold(server, devices, ['kept', 'lost']);
  });

  describe('a project’s deletion', () => {
    test.each(ORDERS)('is made again, with the work that it had seen, in the order %s', async (order) => {
      await log(tablet, novel, 'seen');
      await inTurn(tablet, phone);
      await phone.remove('projects', novel);
      await phone.sync();
      await restore();
      await inTurn(...[...order, ...order].map((place) => devices[place]));
      await expectAllToHold(server, devices, []);
    });

    test('is not made again over work done since the restore', async () => {
      await log(phone, novel, 'went with it');
      await phone.remove('projects', novel);
      await phone.sync();
      await restore();
      await log(laptop, novel, 'since');
      await inTurn(laptop, phone, tablet, laptop);
      await expectAllToHold(server, devices, ['dropped', 'kept', 'since', 'went with it']);
    });

    test('that was still unsent fails nothing, though the server has lost the project', async () => {
      const essays = await workAfterTheBackup();
      await phone.remove('projects', essays);
      await restore();
      await inTurn(...devices, phone);
      await expectAllToHold(server, devices, ['edited']);
    });

    test('made since the restore leaves the work that it had not seen in front of its writer', async () => {
      const task = aTask(novel);
      await phone.save('tasks', task);
      await phone.sync();
      await restore();
      await laptop.remove('projects', novel);
      await inTurn(laptop, phone);
      expect(await readFailedChanges(phone.store)).toMatchObject([
        { record: { id: task.id }, project: { id: novel.id } },
      ]);
    });
  });
});
