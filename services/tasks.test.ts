import { NOON, openTestStore, updateRecord } from '@/testing/device/store';
import { aProject, aTask } from '@/testing/records';

import { readCurrentTasks, readLiveRecord } from './database/reads';
import { writeRecord } from './database/write';
import { deleteTask, restoreTask, setTaskDone } from './tasks';

const project = aProject();
const task = aTask(project);

async function openWithTask() {
  const store = await openTestStore();
  await writeRecord(store, 'projects', project);
  await writeRecord(store, 'tasks', task);
  return { store, stored: () => readLiveRecord(store, 'tasks', task.id) };
}

test('two taps on the box cancel out, however quick', async () => {
  const { store, stored } = await openWithTask();
  await Promise.all([setTaskDone(store, task.id), setTaskDone(store, task.id)]);
  expect(await stored()).toMatchObject({ done: false, doneAt: null });
});

test('tasks are read as they were added, and one ticked long ago until it is due', async () => {
  const { store } = await openWithTask();
  const longAgo = { done: true, doneAt: NOON - 9 * 86_400_000 };
  for (const fields of [
    { title: 'Third', createdAt: 3 },
    { title: 'Second', createdAt: 2 },
    { title: 'Zero', createdAt: null },
    { title: 'Early', dueDate: '2027-02-01', ...longAgo },
    { title: 'Over', dueDate: '2027-01-01', ...longAgo },
  ])
    await writeRecord(store, 'tasks', aTask(project, fields));
  await deleteTask(store, task.id);
  const tasks = await readCurrentTasks(store, NOON - 86_400_000);
  expect(tasks.map(({ title }) => title)).toEqual(['Zero', 'Second', 'Third', 'Early']);
});

test('a tick and its Undo keep the edits made in between', async () => {
  const { store, stored } = await openWithTask();
  await updateRecord(store, 'tasks', task.id, { title: 'Renamed' });
  await setTaskDone(store, task.id, true);
  expect(await stored()).toMatchObject({ title: 'Renamed', done: true, doneAt: NOON });
  await updateRecord(store, 'tasks', task.id, { targetWords: 800 });
  await setTaskDone(store, task.id, false);
  expect(await stored()).toMatchObject({ title: 'Renamed', targetWords: 800, done: false });
});

test('a tick says that the task is deleted, and does not bring it back', async () => {
  const { store, stored } = await openWithTask();
  await deleteTask(store, task.id);
  await expect(setTaskDone(store, task.id, true)).rejects.toThrow('has been deleted');
  expect(await stored()).toBeNull();
});

test('Undo restores a deleted task, but not over a newer version', async () => {
  const { store, stored } = await openWithTask();
  const deleted = await deleteTask(store, task.id);
  await restoreTask(store, deleted);
  await updateRecord(store, 'tasks', task.id, { title: 'Newer' });
  await restoreTask(store, deleted);
  expect(await stored()).toMatchObject({ title: 'Newer' });
});
