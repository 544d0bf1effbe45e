import { NOON, openTestStore, updateRecord } from '@/testing/device/store';
import { aProject, aSession, aTask } from '@/testing/records';

import { readCurrentTasks, readLiveRecord, readProjects } from './reads';
import { findRecord, putRecords } from './rows';
import { changeRecords, deleteRecord, RecordDeleted, writeRecord } from './write';

const queue = (store) => store.db.selectFrom('pendingChanges').selectAll().execute();

async function storeWithProject() {
  const store = await openTestStore();
  const project = aProject();
  await writeRecord(store, 'projects', project);
  return { store, project };
}

test('a write is dated, stored and queued', async () => {
  const { store, project } = await storeWithProject();
  expect(await readProjects(store)).toEqual([{ ...project, drafts: [], updatedAt: NOON }]);
  expect(await queue(store)).toMatchObject([{ kind: 'projects', id: project.id, serverCopy: null }]);
});

test('each edit is dated later than the last, even when the clock has gone back', async () => {
  const { store, project } = await storeWithProject();
  await writeRecord({ ...store, now: () => NOON - 5000 }, 'projects', { ...project, title: 'Saga' });
  expect(await findRecord(store, 'projects', project.id)).toMatchObject({
    title: 'Saga',
    updatedAt: NOON + 1,
  });
});

test('a failure anywhere in the write stores and queues nothing', async () => {
  const store = await openTestStore();
  await expect(writeRecord(store, 'projects', aProject({ title: ' ' }))).rejects.toThrow(
    'Title is required.',
  );
  const thenFullDisk = ({ put }) =>
    put('projects', [aProject()]).then(() => Promise.reject(new Error('disk full')));
  await expect(changeRecords(store, thenFullDisk)).rejects.toThrow('disk full');
  expect(await readProjects(store)).toEqual([]);
  expect(await queue(store)).toEqual([]);
});

test('an update keeps what changed meanwhile, and does not bring back a deleted record', async () => {
  const store = await openTestStore();
  const project = aProject({ targetWords: null });
  await writeRecord(store, 'projects', project);
  await updateRecord(store, 'projects', project.id, { targetWords: 500 });
  await updateRecord(store, 'projects', project.id, { title: 'Essay' });
  expect(await readProjects(store)).toMatchObject([{ title: 'Essay', targetWords: 500 }]);

  await deleteRecord(store, 'projects', project.id);
  await expect(updateRecord(store, 'projects', project.id, { title: 'Back' })).rejects.toThrow(RecordDeleted);
  expect(await readProjects(store)).toEqual([]);
});

test('an update with nothing in it makes no new version', async () => {
  const { store, project } = await storeWithProject();
  await updateRecord(store, 'projects', project.id, {});
  expect((await findRecord(store, 'projects', project.id)).updatedAt).toBe(NOON);
});

test('overlapping writes keep their transactions apart', async () => {
  const store = await openTestStore();
  const titles = Array.from({ length: 20 }, (_, index) => (index % 2 ? '' : `Book ${index}`));
  await Promise.allSettled(titles.map((title) => writeRecord(store, 'projects', aProject({ title }))));
  expect(await readProjects(store)).toHaveLength(10);
});

test('text stays text', async () => {
  const { store, project } = await storeWithProject();
  const session = aSession(project, { notes: `'); drop table sessions; -- "é" 📚\0\nend` });
  await writeRecord(store, 'sessions', session);
  expect((await readLiveRecord(store, 'sessions', session.id)).notes).toBe(
    `'); drop table sessions; -- "é" 📚\nend`,
  );
});

test('accounts on one device do not see each other', async () => {
  const { store, project } = await storeWithProject();
  await writeRecord(store, 'tasks', aTask(project));
  const other = await openTestStore({ db: store.db, userId: 'other' });
  await deleteRecord(other, 'projects', project.id);
  expect(await readProjects(other)).toEqual([]);
  expect(await readCurrentTasks(other, 0)).toEqual([]);
  expect(await readProjects(store)).toHaveLength(1);
});

test('deleting a project takes no date from its children, and tombstones only the unsent ones', async () => {
  const { store, project } = await storeWithProject();
  const synced = aSession(project, { updatedAt: NOON + 9000 });
  const unsent = aSession(project);
  await putRecords(store, 'sessions', [synced]);
  await writeRecord(store, 'sessions', unsent);
  await deleteRecord(store, 'projects', project.id);

  expect((await findRecord(store, 'projects', project.id)).deletedAt).toBe(NOON + 1);
  expect(await findRecord(store, 'sessions', unsent.id)).toMatchObject({
    updatedAt: NOON,
    deletedAt: NOON + 1,
  });
  expect(await findRecord(store, 'sessions', synced.id)).toEqual(synced);
  await expect(writeRecord(store, 'sessions', aSession(project))).rejects.toThrow('project has been deleted');
});
