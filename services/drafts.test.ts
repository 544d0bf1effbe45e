import { newDraft } from '@/domain/drafts/new-draft';
import { DAY_MS } from '@/domain/time-units';
import { updateRecord } from '@/testing/device/store';
import { expectAllToHold, inTurn, openDevices } from '@/testing/device/synced-device';
import { aProject, aSession } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';

import { readProjects } from './database/reads';
import { changeRecords } from './database/write';
import { updateProject } from './projects';
import { purgeOldTombstones } from './sync/purge';

const server = serverForSuite();
let devices, phone, tablet, project;

const projectOn = async (device) => (await readProjects(device.store))[0];
const goalsOn = async (device) => (await projectOn(device)).drafts.map(({ goal }) => goal);

async function start(device, goal, startedAt = (server.clock.now += 1000)) {
  const targets = { startCount: 0, targetWords: 500, deadline: null, dailyGoalWords: null };
  const draft = newDraft(await projectOn(device), { ...targets, goal, startedAt });
  await device.save('drafts', draft);
  return draft;
}

async function expectBothToHave(goals, notes = []) {
  await inTurn(phone, tablet, phone);
  await expectAllToHold(server, devices, notes);
  expect(await goalsOn(phone)).toEqual(goals);
}

beforeEach(async () => {
  [phone, tablet] = devices = await openDevices(server, 2);
  project = aProject();
  await phone.save('projects', project);
  await inTurn(phone, tablet);
});

describe('two offline devices that both start the next draft make one', () => {
  async function bothStart(before) {
    await start(phone, 'revise');
    await start(tablet, 'cut');
    await expectBothToHave([...before, 'cut']);
  }

  test('as draft 2', () => bothStart([]));

  test.each([0, 1])('from the earlier start, when device %i syncs first', async (first) => {
    const { startedAt } = await start(phone, 'write');
    await start(tablet, 'write');
    await inTurn(devices[first], devices[1 - first], devices[first]);
    for (const device of devices) expect((await projectOn(device)).drafts).toMatchObject([{ startedAt }]);
  });

  test('whose start can then be moved later', async () => {
    const { id, startedAt } = await start(phone, 'write');
    await start(tablet, 'write');
    await inTurn(phone, tablet, phone);
    await updateRecord(tablet.store, 'drafts', id, { startedAt: startedAt + 500 });
    await inTurn(tablet, phone);
    expect((await projectOn(phone)).drafts).toMatchObject([{ startedAt: startedAt + 500 }]);
  });

  test('after a draft was removed', async () => {
    await phone.remove('drafts', await start(phone, 'write'));
    await inTurn(phone, tablet);
    await bothStart([]);
  });

  test('when only one of them knows that a middle draft was removed', async () => {
    const middle = await start(phone, 'revise');
    await start(phone, 'write');
    await inTurn(phone, tablet);
    await phone.remove('drafts', middle);
    await bothStart(['write']);
  });

  test('when the server and one of them have purged a removed draft', async () => {
    const removed = await start(phone, 'write');
    await phone.remove('drafts', removed);
    await inTurn(phone, tablet);
    server.clock.now += 31 * DAY_MS;
    await server.runMaintenance();
    await purgeOldTombstones(phone.store);
    expect([await phone.find('drafts', removed), await tablet.find('drafts', removed)]).toEqual([
      undefined,
      expect.anything(),
    ]);
    await bothStart([]);
  });
});

test('a forgotten draft put before another is not taken for the next one', async () => {
  const { startedAt } = await start(phone, 'write');
  await inTurn(phone, tablet);
  await start(phone, 'revise', startedAt - DAY_MS);
  await start(tablet, 'cut');
  await expectBothToHave(['revise', 'write', 'cut']);
});

test('drafts go with their project, and come back with it, but not one that was removed', async () => {
  const kept = await start(phone, 'write');
  await phone.remove('drafts', await start(phone, 'revise'));
  await inTurn(phone, tablet);
  server.clock.now += 1000;
  await phone.remove('projects', project);
  await inTurn(phone, tablet);
  await expectAllToHold(server, devices, []);
  expect((await tablet.find('drafts', kept)).deletedAt).not.toBeNull();

  server.clock.now += 1000;
  await tablet.save('projects', project);
  await tablet.sync();
  await expectBothToHave(['write']);
});

test('a project deleted elsewhere comes back with the draft that its deletion had not seen', async () => {
  await start(tablet, 'revise');
  await tablet.save('sessions', aSession(project, { notes: 'unseen' }));
  await tablet.sync();
  await phone.remove('projects', project);
  await expectBothToHave(['revise'], ['unseen']);
});

test('the project’s form changes the current draft’s targets, and leaves draft 1’s', async () => {
  await start(phone, 'revise');
  const saved = await projectOn(phone);
  const { startCount, startCountAt, status } = saved;
  const targets = { targetWords: 900, dailyGoalWords: 50, deadline: '2027-03-01' };
  const fields = { title: 'Saga', startCount, startCountAt, status, ...targets };
  await changeRecords(phone.store, (writer) => updateProject(writer, saved, fields));
  expect(await projectOn(phone)).toMatchObject({
    title: 'Saga',
    targetWords: 80_000,
    deadline: null,
    drafts: [targets],
  });
});
