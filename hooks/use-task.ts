import type { Task } from '@/domain/records';

import { useTasks } from './records';

/** An open task, or one ticked lately. */
export function useTask(id: string | null | undefined): Task | undefined {
  return useTasks().find((task) => task.id === id);
}
