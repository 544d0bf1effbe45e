import { z } from 'zod';

import { taskSchema, type Task } from '../records';
import { countText, textOfCount } from './count-text';

const rules = taskSchema.shape;

export const taskForm = z.object({
  title: rules.title,
  projectId: rules.projectId,
  phase: rules.phase,
  dueDate: rules.dueDate,
  targetWords: countText.pipe(rules.targetWords),
  targetMinutes: countText.pipe(rules.targetMinutes),
});

export function taskFormValues(task: z.output<typeof taskForm> | Task): z.input<typeof taskForm> {
  const { title, projectId, phase, dueDate } = task;
  return {
    title,
    projectId,
    phase,
    dueDate,
    targetWords: textOfCount(task.targetWords),
    targetMinutes: textOfCount(task.targetMinutes),
  };
}
