import { aProject, aSession } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';
import { expectAllToHold, inTurn, openDevices } from '@/testing/device/synced-device';

import { inTransaction } from '../database/store';
import { adoptRecords } from './adopt';

const server = serverForSuite();
let devices, phone, tablet, project, session, formerId;

const later = () => (server.clock.now += 1000);
const adopt = (device) => inTransaction(device.store, (transaction) => adoptRecords(transaction, formerId));

beforeEach(async () => {
  [phone, tablet] = devices = await openDevices(server, 2);
  formerId = phone.store.userId;
  project = aProject();
  session = aSession(project, { notes: 'first' });
  await phone.save('projects', project);
  await phone.save('sessions', session);
  await inTurn(phone, tablet);
  later();
});

/** The server loses the account, and the phone brings its history into a new one, which the tablet then pulls. */
async function startAnew() {
  await server.db.deleteFrom('users').where('id', '=', formerId).execute();
  await phone.signUp(phone.email);
  await adopt(phone);
  await phone.sync();
  await tablet.signIn(phone.email);
  await tablet.sync();
  await adopt(tablet);
  await inTurn(tablet, phone);
}

test.each(['phone', 'tablet'])('two histories merge, and the %s’s later version stays', async (name) => {
  const [earlier, latest] = name === 'phone' ? [tablet, phone] : devices;
  await earlier.save('sessions', { ...session, notes: 'earlier' });
  await earlier.save('sessions', aSession(project, { notes: 'only here' }));
  later();
  await latest.save('sessions', { ...session, notes: 'later' });
  await startAnew();
  await expectAllToHold(server, devices, ['later', 'only here']);
});

test('nothing of sync is left under the former account', async () => {
  await startAnew();
  for (const table of ['projects', 'sessions', 'pendingChanges', 'unconfirmedRecords']) {
    expect(await tablet.db.selectFrom(table).selectAll().where('userId', '=', formerId).execute()).toEqual(
      [],
    );
  }
  const settings = await tablet.db
    .selectFrom('settings')
    .select('key')
    .where('userId', '=', formerId)
    .execute();
  expect(settings).not.toContainEqual({ key: 'syncCursor' });
});

test.each(['phone', 'tablet'])(
  'a deletion that the %s had not sent stands, and fails nothing',
  async (name) => {
    await { phone, tablet }[name].remove('projects', project);
    await startAnew();
    await expectAllToHold(server, devices, []);
  },
);

test('such a deletion spares work that the other history brought', async () => {
  await phone.save('sessions', aSession(project, { notes: 'unseen' }));
  later();
  await tablet.remove('projects', project);
  await startAnew();
  await expectAllToHold(server, devices, ['first', 'unseen']);
});
