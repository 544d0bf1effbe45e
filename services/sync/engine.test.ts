import { DAY_MS, HOUR_MS } from '@/domain/time-units';
import { NOON } from '@/testing/device/store';
import { aProject, aSession, aTask } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';
import {
  inTurn,
  killAfterCalls,
  openDevice,
  openDevices,
  saveSessions,
} from '@/testing/device/synced-device';

import { readSetting } from '../database/settings';
import { CURSOR } from './apply-response';
import { discardFailedChange, readFailedChanges, retryFailedChanges } from './failed-changes';
import { FIRST_DOWNLOAD_ENDED } from './first-download';
import { purgeOldTombstones } from './purge';

const server = serverForSuite();
const EMPTY = { waiting: 0, failed: 0 };
let phone, tablet, project, session;

const later = (ms = 1000) => (server.clock.now += ms);
const notesOn = async (device) => (await device.find('sessions', session)).notes;
const reasonsOn = async (device) => (await readFailedChanges(device.store)).map(({ reason }) => reason);

const saveMany = (device, count, fields?) => saveSessions(device, project, count, fields);

beforeEach(async () => {
  [phone, tablet] = await openDevices(server, 2);
  project = aProject();
  session = aSession(project);
  await phone.save('projects', project);
  await phone.save('sessions', session);
  await inTurn(phone, tablet);
  later();
});

test('the screens hear of a sync only when it changed something', async () => {
  await phone.save('tasks', aTask(project, { done: true, doneAt: NOON }));
  phone.invalidated = [];
  tablet.invalidated = [];
  await inTurn(phone, tablet, tablet);
  expect([phone.invalidated, tablet.invalidated]).toEqual([[], ['records']]);
  expect(await tablet.records()).toEqual(await phone.records());
});

test('a new device knows when its first download has ended', async () => {
  await saveMany(phone, 510);
  await phone.sync();
  const laptop = await (await openDevice(server)).signIn(phone.email);
  await killAfterCalls(laptop, 1);
  expect(await readSetting(laptop.store, FIRST_DOWNLOAD_ENDED)).toBe(false);
  await laptop.sync();
  expect(await readSetting(laptop.store, FIRST_DOWNLOAD_ENDED)).toBe(true);
  expect(laptop.invalidated).toContain(FIRST_DOWNLOAD_ENDED);
});

describe('rule 1: the cursor is the server’s', () => {
  test('work from a device whose clock is years behind still arrives', async () => {
    phone.skew = -3000 * DAY_MS;
    await saveMany(phone, 1);
    await inTurn(phone, tablet);
    expect((await tablet.records()).sessions).toHaveLength(2);
  });

  test('the cursor is stored together with its rows, or not at all', async () => {
    await saveMany(phone, 1);
    await phone.sync();
    const before = [await readSetting(tablet.store, CURSOR), await tablet.records()];
    tablet.aroundSync = async (send) => ({ ...(await send()), user: undefined });
    await expect(tablet.sync()).rejects.toThrow();
    expect([await readSetting(tablet.store, CURSOR), await tablet.records()]).toEqual(before);
  });
});

describe('rule 2: last write wins', () => {
  test('the later edit wins even when it syncs first', async () => {
    await tablet.save('sessions', { ...session, notes: 'earlier' });
    later();
    await phone.save('sessions', { ...session, notes: 'later' });
    await inTurn(phone, tablet);
    expect([await notesOn(tablet), await tablet.queue()]).toEqual(['later', EMPTY]);
  });

  test('an edit on a slow clock beats the version it was made to', async () => {
    tablet.skew = -HOUR_MS;
    await tablet.save('sessions', { ...session, notes: 'slow clock' });
    await inTurn(tablet, phone);
    expect(await notesOn(phone)).toBe('slow clock');
  });

  test('a push whose answer was lost is replayed without harm', async () => {
    await phone.save('sessions', { ...session, notes: 'once' });
    server.setFault({ loseAnswer: true });
    await expect(phone.sync()).rejects.toThrow('cannot be reached');
    server.setFault();
    later();
    await tablet.sync();
    await tablet.remove('projects', project);
    await inTurn(tablet, phone);
    expect([await phone.records(), await phone.queue()]).toEqual([await tablet.records(), EMPTY]);
  });
});

describe('rule 3: an edit made during a sync survives it', () => {
  test.each([
    ['accepted', {}],
    ['refused', { refuse: 'No.' }],
  ])('when the version before it was %s', async (_, fault) => {
    await phone.save('sessions', { ...session, notes: 'sent' });
    server.setFault(fault);
    phone.duringNextSync(() => {
      server.setFault();
      return phone.save('sessions', { ...session, notes: 'typed meanwhile' });
    });
    await inTurn(phone, tablet);
    expect([await notesOn(phone), await notesOn(tablet)]).toEqual(['typed meanwhile', 'typed meanwhile']);
  });

  test('one sync runs at a time', async () => {
    const events = [];
    phone.aroundSync = (send) => events.push('send') && send().finally(() => events.push('answer'));
    await Promise.all([phone.sync(), phone.sync()]);
    expect(events).toEqual(['send', 'answer', 'send', 'answer']);
  });
});

describe('rule 4: one bad row blocks nothing', () => {
  async function refuseEverything() {
    server.setFault({ refuse: 'Not today.' });
    await phone.sync();
    server.setFault();
  }

  test('it is listed with its reason, the rest go at once, and saving it again sends it', async () => {
    const task = aTask(project);
    await phone.save('tasks', task);
    await phone.db.updateTable('tasks').set({ title: '' }).execute();
    await saveMany(phone, 2);
    await inTurn(phone, tablet);
    expect(await readFailedChanges(phone.store)).toMatchObject([
      { kind: 'tasks', record: { id: task.id }, reason: 'Title is required.' },
    ]);
    expect((await tablet.records()).sessions).toHaveLength(3);

    await phone.save('tasks', task);
    await inTurn(phone, tablet);
    expect([(await tablet.find('tasks', task)).title, await phone.queue()]).toEqual([task.title, EMPTY]);
  });

  test('discarding restores the server’s newest copy, or removes a row that has none', async () => {
    const fresh = aSession(project);
    await phone.save('sessions', fresh);
    await phone.save('sessions', { ...session, notes: 'refused' });
    await refuseEverything();
    await tablet.save('sessions', { ...session, wordsAdded: 700 });
    await tablet.sync();
    await refuseEverything();
    expect(await phone.find('sessions', session)).toMatchObject({ notes: 'refused', wordsAdded: 700 });

    for (const { id } of [fresh, session]) await discardFailedChange(phone.store, 'sessions', id);
    expect([await phone.records(), await phone.queue()]).toEqual([await tablet.records(), EMPTY]);
  });

  test('a change that has not failed cannot be discarded, and one that has can be tried again', async () => {
    await phone.save('sessions', { ...session, notes: 'kept' });
    await discardFailedChange(phone.store, 'sessions', session.id);
    await refuseEverything();
    await retryFailedChanges(phone.store);
    await inTurn(phone, tablet);
    expect(await notesOn(tablet)).toBe('kept');
  });
});

describe('rule 6: both directions are paged', () => {
  function watchPushes(device) {
    const pushes = [];
    device.aroundSync = (send, { changes }) => pushes.push(changes) && send();
    return pushes;
  }

  test('up to 500 rows at a time, parents first', async () => {
    project = aProject();
    await phone.save('projects', project);
    await saveMany(phone, 600);
    await phone.save('projects', project);
    const pushes = watchPushes(phone);
    await phone.sync();
    expect(pushes.map(({ projects }) => projects.length)).toEqual([1, 0]);
    expect(pushes[0].sessions.length).toBeGreaterThan(450);
    expect(pushes.flatMap(({ sessions }) => sessions)).toHaveLength(600);
  });

  test('fewer when the notes are long', async () => {
    await saveMany(phone, 30, { notes: '📚'.repeat(5000) });
    const pushes = watchPushes(phone);
    await inTurn(phone, tablet);
    expect(pushes.map(({ sessions }) => sessions.length)).toEqual([12, 12, 6]);
    expect((await tablet.records()).sessions).toHaveLength(31);
  });

  test('the winners of a whole page of losers come down a page at a time', async () => {
    await saveMany(phone, 30);
    await inTurn(phone, tablet);
    const { sessions } = await tablet.records();
    for (const each of sessions) await tablet.save('sessions', { ...each, notes: 'earlier' });
    later();
    for (const each of sessions) await phone.save('sessions', { ...each, notes: '📚'.repeat(5000) });
    await phone.sync();

    const sizes = [];
    tablet.aroundSync = (send) =>
      send().then((answer) => sizes.push(answer.changes.sessions.length) && answer);
    await tablet.sync();
    expect(Math.max(...sizes)).toBeLessThanOrEqual(24);
    expect(await tablet.records()).toEqual(await phone.records());
  });

  test('a device killed between pages, holding sessions without their project, catches up', async () => {
    project = aProject();
    await phone.save('projects', project);
    await saveMany(phone, 510);
    await phone.sync();
    await phone.save('projects', { ...project, title: 'Renamed' });
    await phone.sync();
    await killAfterCalls(tablet, 1);
    expect([await tablet.find('projects', project), (await tablet.records()).sessions.length]).toEqual([
      undefined,
      501,
    ]);
    await tablet.sync();
    expect(await tablet.records()).toEqual(await phone.records());
  });
});

describe('rule 7: tombstones are purged after 30 days', () => {
  async function purgeSession() {
    await phone.remove('sessions', session);
    await phone.sync();
    later(31 * DAY_MS);
    await server.runMaintenance();
    await purgeOldTombstones(phone.store);
  }

  test('a device that was away starts over, survives a kill, and keeps its unsent work', async () => {
    await saveMany(phone, 510);
    await inTurn(phone, tablet);
    await purgeSession();
    await saveMany(tablet, 1);
    await killAfterCalls(tablet, 1);
    expect((await tablet.records()).sessions).toHaveLength(512);
    await inTurn(tablet, phone);
    expect(await tablet.find('sessions', session)).toBeUndefined();
    expect((await tablet.records()).sessions).toHaveLength(511);
    expect(await tablet.records()).toEqual(await phone.records());
  });

  test('an edit made after the deletion brings the row back, as it would have before the purge', async () => {
    await purgeSession();
    await tablet.save('sessions', { ...session, notes: 'later' });
    await inTurn(tablet, phone);
    expect([await notesOn(phone), await tablet.queue()]).toEqual(['later', EMPTY]);
  });

  test('an edit made before it is kept until discarded, and then leaves nothing', async () => {
    await tablet.save('sessions', { ...session, notes: 'too late' });
    later();
    await purgeSession();
    await tablet.sync();
    expect([await notesOn(tablet), await reasonsOn(tablet)]).toEqual([
      'too late',
      [expect.stringContaining('30 days')],
    ]);
    await discardFailedChange(tablet.store, 'sessions', session.id);
    expect(await tablet.find('sessions', session)).toBeUndefined();
  });

  test('a device never purges an unsent tombstone', async () => {
    await phone.remove('sessions', session);
    later(40 * DAY_MS);
    await purgeOldTombstones(phone.store);
    await inTurn(phone, tablet);
    expect((await tablet.find('sessions', session)).deletedAt).toBe(NOON + 1000);
  });
});
