import { sql } from 'kysely';

import { aProject, aSession } from '@/testing/records';
import { backUp } from '@/testing/server/backups';
import { aSupportRequest, PASSWORD, serverForSuite } from '@/testing/server/test-server';
import { openDevice, openDevices } from '@/testing/device/synced-device';

import { readProjects } from '../database/reads';
import { queueSupportMessage } from '../support/messages';
import { readProfile, setPreference } from './profile';
import { readSignIn } from './sign-in';
import { listUnsent } from './unsent';

const server = serverForSuite();
let phone, tablet, email, project;

beforeEach(async () => {
  [phone, tablet] = await openDevices(server, 2);
  email = phone.email;
  project = aProject();
});

test('a wrong password is explained and changes nothing', async () => {
  const before = await readSignIn(phone.db);
  await expect(phone.account.signIn({ email, password: 'not the password' })).rejects.toThrow(
    'password is wrong',
  );
  await expect(phone.account.deleteAccount('not the password')).rejects.toThrow('The password is wrong.');
  expect(await readSignIn(phone.db)).toEqual(before);
});

test('once a restore has brought the previous password back, the refusal suggests it', async () => {
  const restore = await backUp(server, phone.store.userId);
  await phone.account.forgotPassword(email);
  const reset = { email, code: server.mail.at(-1).text.match(/\d{8}/)[0], password: 'a new password' };
  await phone.account.resetPassword(reset);
  await restore();
  await expect(phone.account.signIn(reset)).rejects.toThrow('try the previous one');
  await expect(tablet.account.deleteAccount(reset.password)).rejects.toThrow('try the previous one');
  expect(await (await phone.signIn(email)).sync()).toBe('done');
});

test('a device that has signed in before still can while a stranger guesses', async () => {
  await phone.account.signOut();
  const guess = () => server.call('POST /auth/login', { email, password: 'a wrong guess' });
  await Promise.all(Array.from({ length: 10 }, guess));
  await expect((await openDevice(server)).signIn(email)).rejects.toThrow('Too many wrong passwords');
  expect(await (await phone.signIn(email)).sync()).toBe('done');
});

describe('a reset', () => {
  let reset;
  beforeEach(async () => {
    await phone.account.forgotPassword(email);
    reset = { email, code: server.mail.at(-1).text.match(/\d{8}/)[0], password: 'a new password' };
  });

  test('signs this device in and the others out', async () => {
    await phone.account.resetPassword(reset);
    expect([await phone.sync(), await tablet.sync()]).toEqual(['done', 'signed-out']);
  });

  test('that could not sign in afterwards is not called a failure', async () => {
    jest.spyOn(phone.backend, 'signIn').mockRejectedValueOnce(new Error('The connection dropped.'));
    expect(await phone.account.resetPassword(reset)).toBeNull();
    await expect(phone.account.signIn(reset)).resolves.toMatchObject({ userId: phone.store.userId });
  });

  test('whose answer was lost signs in at the second try, though its code is used up', async () => {
    server.setFault({ loseAnswer: true });
    await expect(phone.account.resetPassword(reset)).rejects.toThrow('cannot be reached');
    server.setFault();
    await phone.account.resetPassword(reset);
    expect(await phone.sync()).toBe('done');
  });

  test('with a wrong code says so, even if the password given is the old one', async () => {
    const code = reset.code === '00000000' ? '11111111' : '00000000';
    await expect(phone.account.resetPassword({ email, code, password: PASSWORD })).rejects.toThrow(
      'code is wrong',
    );
  });
});

describe('signing out', () => {
  test('offline ends the sign-in on the server as soon as it can, whoever is signed in by then', async () => {
    const { token } = await readSignIn(phone.db);
    const status = async () => (await server.call('POST /auth/user', {}, token)).status;
    server.setFault({ fail: 503 });
    await phone.account.signOut();
    expect((await phone.account.settle()).finished).toBe(false);
    server.setFault();
    expect(await status()).toBe(200);

    await phone.signUp();
    expect((await phone.account.settle()).finished).toBe(true);
    expect([await status(), await phone.sync()]).toEqual([401, 'done']);
  });

  test('can name everything that the server has yet to get', async () => {
    await phone.signUp();
    expect(await listUnsent(phone.store)).toEqual([]);
    await phone.billing.purchase('monthly');
    await phone.save('projects', project);
    await setPreference(phone.store, 'dayEndHour', 3);
    await queueSupportMessage(phone.store, aSupportRequest(), undefined);
    expect(await listUnsent(phone.store)).toEqual([
      '1 change',
      '1 support message',
      'your free trial',
      'your settings',
    ]);
    await phone.sync();
    expect(await listUnsent(phone.store)).toEqual([]);
  });
});

describe('rule 8: accounts stay apart on a device', () => {
  test('unsent changes wait for their own account, and another neither sees nor sends them', async () => {
    await phone.save('projects', project);
    const first = phone.store;
    await phone.account.signOut();

    await phone.signUp();
    await phone.sync();
    expect(await readProjects(phone.store)).toEqual([]);
    phone.store = first;
    expect(await phone.sync()).toBe('skipped');
    expect(await server.db.selectFrom('records').selectAll().where('id', '=', project.id).execute()).toEqual(
      [],
    );

    await phone.signIn(email);
    await phone.sync();
    await tablet.sync();
    expect(await readProjects(tablet.store)).toMatchObject([{ id: project.id }]);
  });

  test('a late answer from an earlier sign-in is dropped', async () => {
    await tablet.save('projects', project);
    await tablet.sync();
    phone.duringNextSync(() => phone.signIn(email));
    await phone.sync();
    expect(await readProjects(phone.store)).toEqual([]);
  });

  test('a late 401 does not end the next sign-in', async () => {
    server.setFault({ fail: 401 });
    phone.duringNextSync(() => {
      server.setFault();
      return phone.signIn(email);
    });
    expect([await phone.sync(), await phone.sync()]).toEqual(['skipped', 'done']);
  });

  test('deleting the account clears it from the device, even during a sync, and spares the other', async () => {
    await phone.save('projects', project);
    const other = phone.store;
    await (await phone.signUp()).subscribe();
    await phone.save('projects', project);
    await phone.save('sessions', aSession(project));
    phone.duringNextSync(() => phone.account.deleteAccount(PASSWORD));
    await phone.sync();

    for (const { name } of await phone.db.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(phone.db);
      expect(JSON.stringify(rows)).not.toContain(phone.store.userId);
    }
    expect(await readProjects(other)).toHaveLength(1);
  });
});

test('a preference is stored as its rule tidies it, and one that breaks the rule changes nothing', async () => {
  await setPreference(phone.store, 'daysOff', [6, 0, 6]);
  await expect(setPreference(phone.store, 'daysOff', [0, 1, 2, 3, 4, 5, 6])).rejects.toThrow(
    'Leave at least one working day.',
  );
  expect((await readProfile(phone.store)).daysOff).toEqual([0, 6]);
});

test('rule 9: the later week start wins, and one set during a sync survives it', async () => {
  const weekStarts = async () => {
    for (const device of [tablet, phone, tablet]) await device.sync();
    return [(await readProfile(phone.store)).weekStart, (await readProfile(tablet.store)).weekStart];
  };
  await setPreference(phone.store, 'weekStart', 'mon');
  server.clock.now += 1000;
  await setPreference(tablet.store, 'weekStart', 'sun');
  expect(await weekStarts()).toEqual(['sun', 'sun']);
  phone.duringNextSync(() => setPreference(phone.store, 'weekStart', 'mon'));
  await phone.sync();
  expect(await weekStarts()).toEqual(['mon', 'mon']);
});
