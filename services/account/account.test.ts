import { sql } from 'kysely';

import { aProject, aSession } from '@/testing/records';
import { PASSWORD, serverForSuite } from '@/testing/server';
import { openDevices } from '@/testing/synced-device';

import { readProjects } from '../database/reads';
import { readProfile, setPreference } from './profile';
import { readSignIn } from './sign-in';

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

test('a reset signs this device in and the others out', async () => {
  await phone.account.forgotPassword(email);
  const [code] = server.mail.at(-1).text.match(/\d{8}/);
  await phone.account.resetPassword({ email, code, password: 'a new password' });
  expect([await phone.sync(), await tablet.sync()]).toEqual(['done', 'signed-out']);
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
