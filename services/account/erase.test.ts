import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { sql } from 'kysely';

import { openTestDatabase } from '@/testing/device/store';
import { temporaryFolders } from '@/testing/files/folders';
import { aProject, aSession, aTask } from '@/testing/records';
import { tracesIn } from '@/testing/files/search-files';
import { aSupportRequest, PASSWORD, serverForSuite } from '@/testing/server/test-server';
import { openDevice } from '@/testing/device/synced-device';

import { writeTyping } from '../unsaved/unsaved-forms';
import { queueSupportMessage } from '../support/messages';
import { accountActions } from './account';
import { readSignIn } from './sign-in';

const server = serverForSuite();
const newFolder = temporaryFolders();
let folder, phone, account, removeSharedFiles, traces;

const left = () => tracesIn(folder, traces);
const deleteElsewhere = async () =>
  server.call('DELETE /auth/account', { password: PASSWORD }, (await server.signIn(phone.email)).token);

beforeEach(async () => {
  folder = newFolder();
  phone = await openDevice(server, { db: await openTestDatabase(join(folder, 'writing.db')) });
  removeSharedFiles = jest.fn(async () => {});
  account = accountActions(phone.db, phone.backend, { newId: randomUUID, removeSharedFiles });
  await (await phone.signUp()).subscribe();

  const project = aProject({ title: 'Secret title' });
  await phone.save('projects', project);
  await phone.save('tasks', aTask(project, { title: 'Secret task' }));
  await phone.save('sessions', aSession(project, { notes: 'Secret note', placeName: 'Secret place' }));
  await queueSupportMessage(phone.store, aSupportRequest({ body: 'Secret message' }), undefined);
  await writeTyping(phone.store, { form: 'projects', id: 'new' }, { title: 'Secret typing' });
  // Format 1 left the text of what it deleted in the file.
  await sql`pragma secure_delete = off`.execute(phone.db);
  await writeTyping(phone.store, { form: 'tasks', id: 'new' }, { title: 'Secret of old '.repeat(3000) });
  await phone.db.deleteFrom('unsavedForms').where('form', '=', 'tasks').execute();
  await sql`pragma secure_delete = on`.execute(phone.db);

  const secrets = ['title', 'task', 'note', 'place', 'message', 'typing', 'of old'].map(
    (word) => `Secret ${word}`,
  );
  traces = [phone.email, phone.store.userId, project.id, ...secrets];
  expect(left()).toEqual(traces);
});

async function expectErased() {
  expect([left(), await readSignIn(phone.db)]).toEqual([[], null]);
  expect(removeSharedFiles).toHaveBeenCalled();
}

test('every table has the column by which an account’s rows are found', async () => {
  const tables = await phone.db.introspection.getTables();
  expect(tables.filter(({ columns }) => !columns.some(({ name }) => name === 'userId'))).toEqual([]);
});

test('the deleting device keeps no byte of the account', async () => {
  await account.deleteAccount(PASSWORD);
  await expectErased();
});

test('nor does it when the answer is lost', async () => {
  const { deleteAccount } = phone.backend;
  jest.spyOn(phone.backend, 'deleteAccount').mockImplementation((...call) => {
    server.setFault({ loseAnswer: true });
    return deleteAccount(...call).finally(() => server.setFault());
  });
  await account.deleteAccount(PASSWORD);
  await expectErased();
});

test('nor when the connection stays down, and the writer tries again later', async () => {
  server.setFault({ loseAnswer: true });
  await expect(account.deleteAccount(PASSWORD)).rejects.toThrow(/cannot be reached.*If it has deleted/);
  expect(left()).toEqual(traces);
  server.setFault();
  await account.deleteAccount(PASSWORD);
  await expectErased();
});

test.each([
  ['signed in', async () => expect(await phone.sync()).toBe('signed-out')],
  ['signed out', () => account.signOut()],
])('another device, %s at the time, learns of it and clears itself', async (_, leave) => {
  await deleteElsewhere();
  await leave();
  expect(await account.settle()).toMatchObject({ accounts: [{ state: 'deleted' }], finished: true });
  await expectErased();
});

test('a plain 401 clears nothing, whether the account is there, lost, or cannot be asked about', async () => {
  server.setFault({ fail: 401 });
  expect(await phone.sync()).toBe('signed-out');
  expect(await account.settle()).toEqual({ accounts: [], finished: false });
  server.setFault();
  expect((await account.settle()).accounts).toMatchObject([{ state: 'exists' }]);
  await server.db.deleteFrom('users').where('email', '=', phone.email).execute();
  expect((await account.settle()).accounts).toMatchObject([{ state: 'unknown' }]);
  expect(left()).toEqual(traces);
});

test('an erasure that was cut short is finished later, as is an unsaved form that was written after it', async () => {
  removeSharedFiles.mockRejectedValueOnce(new Error('Busy'));
  await account.deleteAccount(PASSWORD);
  await account.settle();
  expect(removeSharedFiles).toHaveBeenCalledTimes(2);
  await writeTyping(phone.store, { form: 'projects', id: 'new' }, { title: 'Secret typing' });
  await account.settle();
  await expectErased();
});
