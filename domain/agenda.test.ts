import { aCalendar } from '@/testing/calendar';
import { aProject, aTask } from '@/testing/records';

import { agendaOf, describeTask, laterTasks } from './agenda';
import { dayOfIso } from './calendar';

const today = dayOfIso('2027-01-06');
const [novel, essay, deleted] = [aProject(), aProject(), aProject()];
const overdue = aTask(novel, { dueDate: '2027-01-05', targetMinutes: 45 });
const due = aTask(novel);
const later = aTask(novel, { dueDate: '2027-01-07' });
const doneAt = (time) => aTask(essay, { done: true, doneAt: Date.parse(time) });

test('Today holds the open tasks that are due, and counts those done on the local day', () => {
  setTimeZone('America/New_York');
  const tasks = [
    overdue,
    due,
    later,
    aTask(deleted),
    doneAt('2027-01-06T04:59Z'),
    doneAt('2027-01-07T04:59Z'),
  ];
  expect(agendaOf([novel, essay], tasks, { ...aCalendar(0), today })).toEqual({
    groups: [{ project: novel, tasks: [overdue, due] }],
    doneToday: 1,
    total: 3,
  });
  expect(laterTasks(novel.id, tasks, today)).toEqual([later]);
});

test('an overdue task says so in words, not only in red', () => {
  expect(describeTask(overdue, today)).toBe('Due yesterday · 45\u00A0min');
});
