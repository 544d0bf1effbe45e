import type { Task } from '@/domain/records';

import { readLiveRecord } from './database/reads';
import type { Store } from './database/store';
import { changeRecords, RecordDeleted } from './database/write';

/**
 * Writes only the tick, onto the task as it is now, and gives that task. With no `done` it flips the tick, so two
 * quick taps cancel out however far the screen has got.
 */
export function setTaskDone(store: Store, id: string, done?: boolean): Promise<Task> {
  return changeRecords(store, async ({ update, transaction }) => {
    const task = await readLiveRecord(transaction, 'tasks', id);
    if (!task) throw new RecordDeleted('tasks');
    const ticked = done ?? !task.done;
    if (ticked !== task.done)
      await update('tasks', id, { done: ticked, doneAt: ticked ? store.now() : null });
    return { ...task, done: ticked };
  });
}

/** Gives the task as it was when deleted, or null if it was gone already. */
export function deleteTask(store: Store, id: string): Promise<Task | null> {
  return changeRecords(store, async ({ remove, transaction }) => {
    const task = await readLiveRecord(transaction, 'tasks', id);
    await remove('tasks', [id]);
    return task;
  });
}

/** If a later edit from another device has brought it back already, that version stays. */
export function restoreTask(store: Store, task: Task): Promise<void> {
  return changeRecords(store, async ({ put, transaction }) => {
    if (!(await readLiveRecord(transaction, 'tasks', task.id))) await put('tasks', [task]);
  });
}
