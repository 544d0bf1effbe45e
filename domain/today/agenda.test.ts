import { aCalendar } from '@/testing/calendar';
import { aProject, aTask } from '@/testing/records';

import { agendaOf, describeTask } from './agenda';

const calendar = aCalendar(Date.parse('2027-01-06T17:00Z'), { timeZone: 'America/New_York' });
const [novel, essay, deleted] = [aProject(), aProject(), aProject()];
const overdue = aTask(novel, { dueDate: '2027-01-05', targetMinutes: 45 });
const due = aTask(novel);
const later = aTask(novel, { dueDate: '2027-01-07' });
const doneAt = (time) => aTask(essay, { done: true, doneAt: Date.parse(time) });
const doneToday = doneAt('2027-01-07T04:59Z');

test('tasks are due, later, or done on the writer’s day', () => {
  const tasks = [overdue, due, later, aTask(deleted), doneAt('2027-01-06T04:59Z'), doneToday];
  expect(agendaOf([novel, essay], tasks, calendar)).toEqual({
    due: [overdue, due],
    later: [later],
    done: [doneToday],
    doneCount: 1,
    total: 3,
  });
});

test('a task that is held stays in its list, and is counted as it now is', () => {
  const held = new Map([
    [doneToday.id, false],
    [due.id, true],
  ]);
  expect(agendaOf([novel, essay], [doneToday, due], calendar, held)).toMatchObject({
    due: [doneToday],
    done: [due],
    doneCount: 1,
  });
});

test('an overdue task says so in words, not only in red', () => {
  expect(describeTask(overdue, calendar.today)).toBe('Due yesterday · 45\u00A0min');
});
