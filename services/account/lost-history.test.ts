import { DAY_MS } from '@/domain/time-units';
import { aProject, aSession, aTask } from '@/testing/records';
import { aSupportRequest, PASSWORD, serverForSuite } from '@/testing/server/test-server';
import { openDevices } from '@/testing/device/synced-device';

import { readUserIds } from '../database/account-rows';
import { readSetting } from '../database/settings';
import { readUnsavedForms, writeTyping } from '../unsaved/unsaved-forms';
import { queueSupportMessage } from '../support/messages';
import { chooseSubject, startTimer, TIMER } from '../timer/timer';
import { bringHistoryAlong, findLostHistories } from './lost-history';
import { readProfile, setPreference } from './profile';

const server = serverForSuite();
let phone, tablet, email, lostId, project, session;

const offerOn = async (device) =>
  (await findLostHistories(device.store, (await device.account.settle()).accounts))[0] ?? null;
const bring = (device) => bringHistoryAlong(device.store, device.backend, lostId);
const loseDatabase = () => server.db.deleteFrom('users').execute();

beforeEach(async () => {
  [phone, tablet] = await openDevices(server, 2);
  ({ email } = phone);
  lostId = phone.store.userId;
  project = aProject();
  session = aSession(project, { notes: 'First' });
  await phone.save('projects', project);
  await phone.save('tasks', aTask(project));
  await phone.save('sessions', session);
  await setPreference(phone.store, 'dayEndHour', 3);
  for (const device of [phone, tablet]) await device.sync();
});

test('signing up again brings back the records, unsaved parts, messages, settings and subscription', async () => {
  await loseDatabase();
  await writeTyping(phone.store, { form: 'projects', id: 'new' }, { title: 'Sequel' });
  await queueSupportMessage(phone.store, aSupportRequest(), undefined);
  const before = { records: await phone.records(), entitlement: await phone.billing.getEntitlement() };
  expect(await phone.sync()).toBe('signed-out');

  await phone.signUp(email);
  expect(await offerOn(phone)).toEqual({ userId: lostId, projects: 1, subscribed: true });
  await bring(phone);
  await phone.sync();
  expect({ records: await phone.records(), entitlement: await phone.billing.getEntitlement() }).toEqual(
    before,
  );
  expect(await readUnsavedForms(phone.store)).toMatchObject([{ typed: { title: 'Sequel' } }]);
  expect(server.mail.at(-1).replyTo).toBe(email);
  expect([await offerOn(phone), await readUserIds(phone.db)]).toEqual([null, [phone.store.userId]]);

  const onServer = await server.signIn(email);
  expect(onServer.user).toMatchObject({ dayEndHour: 3, entitlementActive: true });
  expect((await onServer.everything()).sessions).toMatchObject([{ id: session.id }]);
});

test('a second device adds what only it had, and nothing comes twice', async () => {
  await loseDatabase();
  server.clock.now += 1000;
  await tablet.save('sessions', { ...session, notes: 'Edited' });
  await tablet.save('sessions', aSession(project, { notes: 'Second' }));
  await bring(await phone.signUp(email));
  await phone.sync();
  await (await tablet.signIn(email)).sync();
  expect(await offerOn(tablet)).toMatchObject({ userId: lostId });
  await bring(tablet);
  for (const device of [tablet, phone]) await device.sync();

  expect(await phone.records()).toEqual(await tablet.records());
  expect((await phone.records()).sessions.map(({ notes }) => notes).sort()).toEqual(['Edited', 'Second']);
});

test('a subscription that had ended does not end the new trial', async () => {
  await phone.billing.expireNow();
  await loseDatabase();
  server.clock.now += DAY_MS;
  await (await phone.signUp(email)).billing.purchase('monthly');
  await bring(phone);
  expect((await readProfile(phone.store)).entitlement).toMatchObject({ active: true, source: 'trial' });
});

describe('a timer that was running', () => {
  let timedId;
  beforeEach(async () => {
    timedId = phone.store.newId();
    await startTimer({ ...phone.store, newId: () => timedId }, project.id, () => undefined);
    await loseDatabase();
    server.clock.now += 600_000;
    await phone.signUp(email);
  });

  test('runs on, though the new account’s has been touched', async () => {
    await chooseSubject(phone.store, { phase: 'editing' });
    await bring(phone);
    expect(await readSetting(phone.store, TIMER)).toMatchObject({ status: 'running', sessionId: timedId });
  });

  test('waits to be saved if the new account’s is running', async () => {
    const sessionId = phone.store.newId();
    await startTimer({ ...phone.store, newId: () => sessionId }, project.id, () => undefined);
    await bring(phone);
    expect(await readSetting(phone.store, TIMER)).toMatchObject({ sessionId });
    const unsavedParts = (await readUnsavedForms(phone.store)).map(({ session }) => session);
    expect(unsavedParts.map(({ id, startAt, endAt }) => [id, endAt - startAt])).toEqual([[timedId, 600_000]]);
  });
});

describe('nothing is offered', () => {
  test('to another address', async () => {
    await loseDatabase();
    expect(await offerOn(await phone.signUp())).toBeNull();
    expect(await offerOn(await phone.signUp(email))).not.toBeNull();
  });

  test('until the server has been asked', async () => {
    await loseDatabase();
    await phone.signUp(email);
    server.setFault({ fail: 503 });
    expect(await offerOn(phone)).toBeNull();
  });

  test('of a deleted account, to a device that had not heard of the deletion', async () => {
    await tablet.account.deleteAccount(PASSWORD);
    await phone.signUp(email);
    await expect(bring(phone)).rejects.toThrow('no longer lost');
    expect([await offerOn(phone), await readUserIds(phone.db)]).toEqual([null, [phone.store.userId]]);
  });

  test('of a history that was brought along on another device, and then deleted', async () => {
    await loseDatabase();
    await bring(await tablet.signUp(email));
    await tablet.account.deleteAccount(PASSWORD);
    await phone.signUp(email);
    expect([await offerOn(phone), await readUserIds(phone.db)]).toEqual([null, [phone.store.userId]]);
  });
});

describe('deleting the account that was made after the loss', () => {
  beforeEach(loseDatabase);

  test('takes the history that is still on offer with it, and no other writer’s', async () => {
    const other = (await phone.signUp()).store.userId;
    await loseDatabase();
    await phone.signUp(email);
    await phone.account.deleteAccount(PASSWORD, [(await offerOn(phone)).userId]);
    expect(await readUserIds(phone.db)).toEqual([other]);
  });

  test.each([
    ['a session that was not sent', () => tablet.save('sessions', aSession(project))],
    [
      'a form that was not saved',
      () => writeTyping(tablet.store, { form: 'projects', id: 'new' }, { title: 'Sequel' }),
    ],
    ['a running timer', () => startTimer(tablet.store, project.id, () => undefined)],
  ])('leaves the history on another device that has %s', async (_, work) => {
    await work();
    const before = await tablet.records();
    await bring(await phone.signUp(email));
    await phone.account.deleteAccount(PASSWORD);
    expect(await tablet.sync()).toBe('signed-out');
    expect((await tablet.account.settle()).accounts).toEqual([{ userId: lostId, email, state: 'unknown' }]);

    await bring(await tablet.signUp(email));
    expect(await tablet.records()).toEqual(before);
  });
});

test('an account that exists cannot be claimed, and so cannot be made to look deleted', async () => {
  await tablet.signUp();
  await expect(bring(tablet)).rejects.toThrow('no longer lost');
  await tablet.account.deleteAccount(PASSWORD);
  await loseDatabase();
  expect(await phone.backend.accountState(lostId)).toBe('unknown');
});
