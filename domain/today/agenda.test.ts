import { aCalendar } from '@/testing/calendar';
import { aProject, aTask } from '@/testing/records';

import { agendaOf, describeTask } from './agenda';

const calendar = aCalendar(Date.parse('2027-01-06T17:00Z'), { timeZone: 'America/New_York' });
const [novel, essay, deleted] = [aProject(), aProject(), aProject()];
const overdue = aTask(novel, { dueDate: '2027-01-05', targetMinutes: 45 });
const due = aTask(novel);
const later = aTask(novel, { dueDate: '2027-01-07' });
const doneAt = (time) => aTask(essay, { dueDate: '2027-01-05', done: true, doneAt: Date.parse(time) });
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

test('a task that is ticked early stays with those due later, and is done on its day', () => {
  const early = { ...doneAt('2027-01-04T12:00Z'), dueDate: '2027-01-07' };
  const on = (days) => agendaOf([essay], [early], { ...calendar, today: calendar.today + days });
  expect(on(0)).toMatchObject({ later: [early], done: [], total: 0 });
  expect(on(1)).toMatchObject({ later: [], done: [early], doneCount: 1, total: 1 });
  expect(on(2)).toMatchObject({ later: [], done: [], due: [] });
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
