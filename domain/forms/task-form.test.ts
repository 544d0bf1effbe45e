import { mistakesIn } from '@/testing/forms/read-form';
import { aProject, aTask } from '@/testing/records';

import { taskForm, taskFormValues } from './task-form';

const values = taskFormValues(aTask(aProject()));

test.each([
  ['title', 'a'.repeat(200), 'a'.repeat(201)],
  ['title', 'a', ' '],
  ['projectId', values.projectId, ''],
  ['dueDate', '2020-01-01', ''],
  ['targetWords', '100,000', '100,001'],
  ['targetMinutes', '1', '0'],
  ['targetMinutes', '1440', '1441'],
])('%s takes %j but not %j', (field, inside, outside) => {
  expect(mistakesIn(taskForm, { ...values, [field]: inside })).toEqual({});
  expect(Object.keys(mistakesIn(taskForm, { ...values, [field]: outside }))).toEqual([field]);
});
