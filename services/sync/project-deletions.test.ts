import { DAY_MS } from '@/domain/time-units';
import { aProject, aSession } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';
import {
  expectAllToHold,
  inTurn,
  killAfterCalls,
  openDevices,
  saveSessions,
} from '@/testing/device/synced-device';

import { readSetting } from '../database/settings';
import { readFailedChanges } from './failed-changes';
import { dismissReturned, RETURNED_PROJECTS } from './project-deletions';

const server = serverForSuite();
let devices, phone, tablet, project, session;

const later = (ms = 1000) => (server.clock.now += ms);
const noticesOn = (device) => readSetting(device.store, RETURNED_PROJECTS);
const log = (device, notes) => device.save('sessions', aSession(project, { notes }));

beforeEach(async () => {
  [phone, tablet] = devices = await openDevices(server, 2);
  project = aProject();
  session = aSession(project, { notes: 'seen' });
  await phone.save('projects', project);
  await phone.save('sessions', session);
  await inTurn(phone, tablet);
  later();
});

async function expectItBackWith(notes) {
  await inTurn(phone, tablet);
  await expectAllToHold(server, devices, notes);
  expect([await noticesOn(phone), await noticesOn(tablet)]).toEqual([[project.id], []]);
}

async function expectItGone() {
  await inTurn(phone, tablet);
  await expectAllToHold(server, devices, []);
  expect((await tablet.find('projects', project)).deletedAt).not.toBeNull();
}

describe('rule 5: deleting a project takes no work that the device had not seen', () => {
  test.each([0, 360, -360])(
    'with the deleting clock %i days off, it comes back and says so',
    async (days) => {
      await saveSessions(tablet, project, 3, { notes: 'unseen' });
      await tablet.sync();
      later();
      phone.skew = days * DAY_MS - 1;
      await phone.remove('projects', project);
      await expectItBackWith(['seen', 'unseen', 'unseen', 'unseen']);
      expect(phone.invalidated).toContain(RETURNED_PROJECTS);
    },
  );

  test('an edit dated a year ahead lends the deletion no time', async () => {
    phone.skew = 360 * DAY_MS;
    await phone.save('sessions', session);
    phone.skew = 0;
    await phone.sync();
    await phone.remove('projects', project);
    later(10 * DAY_MS);
    await tablet.save('projects', { ...project, title: 'Renamed' });
    await tablet.sync();
    await expectItBackWith(['seen']);
  });

  test('an unseen edit counts, and the deleter’s own unsent work comes back too', async () => {
    await tablet.save('sessions', { ...session, notes: 'edited' });
    await tablet.sync();
    await log(phone, 'unsent');
    await phone.remove('projects', project);
    await expectItBackWith(['edited', 'unsent']);
  });

  test('so does work that arrives between the device’s pull and its push', async () => {
    await log(tablet, 'just in time');
    await phone.remove('projects', project);
    phone.duringNextSync(tablet.sync);
    await expectItBackWith(['just in time', 'seen']);
  });

  test('and work that was pulled before the app was killed', async () => {
    await log(tablet, 'unseen');
    await tablet.sync();
    await phone.remove('projects', project);
    await killAfterCalls(phone, 1);
    await expectItBackWith(['seen', 'unseen']);
  });

  test('the notice can be dismissed, and a second deletion stands', async () => {
    await log(tablet, 'unseen');
    await tablet.sync();
    await phone.remove('projects', project);
    await phone.sync();
    await dismissReturned(phone.store, project.id);
    await phone.remove('projects', project);
    await expectItGone();
    expect(await noticesOn(phone)).toEqual([]);
  });

  test('the device’s own work is seen, even if it never heard that the server took it', async () => {
    await log(phone, 'own');
    server.setFault({ loseAnswer: true });
    await expect(phone.sync()).rejects.toThrow('cannot be reached');
    server.setFault();
    await phone.remove('projects', project);
    await expectItGone();
  });

  test('work in another project, or a deletion in this one, does not bring it back', async () => {
    await tablet.remove('sessions', session);
    await tablet.save('projects', aProject());
    await tablet.sync();
    await phone.remove('projects', project);
    await expectItGone();
  });

  test('a project that never reached the server leaves no failed change', async () => {
    project = aProject();
    await phone.save('projects', project);
    await log(phone, 'never sent');
    await phone.remove('projects', project);
    await inTurn(phone, tablet);
    await expectAllToHold(server, devices, ['seen']);
  });

  test('more than a page of sessions go with it, and come back with it', async () => {
    await saveSessions(phone, project, 1100, { notes: 'many' });
    await phone.remove('projects', project);
    await expectItGone();
    await tablet.save('projects', project);
    await tablet.sync();
    await expectItBackWith([...Array(1100).fill('many'), 'seen']);
  });

  describe('a session that arrives after the deletion stays on its device', () => {
    let failed;
    beforeEach(async () => {
      await log(tablet, 'offline');
      await phone.remove('projects', project);
      await inTurn(phone, tablet);
      [failed] = await readFailedChanges(tablet.store);
      later();
    });

    test('with the reason and its project, and can be moved', async () => {
      expect(failed).toMatchObject({
        reason: expect.stringContaining('project has been deleted'),
        project: { title: 'Novel' },
      });
      const other = aProject();
      await tablet.save('projects', other);
      await tablet.save('sessions', { ...failed.record, projectId: other.id });
      await inTurn(tablet, phone);
      await expectAllToHold(server, devices, ['offline']);
    });

    test('and is sent again when the project is brought back', async () => {
      await tablet.save('projects', failed.project);
      await tablet.sync();
      await expectItBackWith(['offline', 'seen']);
    });
  });
});
