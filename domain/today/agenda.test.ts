import { aCalendar, logged } from '@/testing/calendar';
import { aProject, aSession, aTask } from '@/testing/records';

import { workOutManuscript } from '../sessions/manuscript';
import { recentWorkOf } from '../statistics/recent-work';
import { todayStatisticsOf } from '../statistics/today-statistics';
import { agendaOf, describeTask } from './agenda';
import { dayProgressOf } from './progress';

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

const DUE_TOMORROW = { targetWords: 2000, deadline: '2027-01-07' };

test.each([
  [{}, null, null],
  [{ dailyGoalWords: 500, status: 'paused' }, null, null],
  [{ dailyGoalWords: 500 }, null, { words: '0 of 500 today', percent: 0 }],
  [
    { dailyGoalWords: 500, ...DUE_TOMORROW },
    { wordsAdded: 200, wordsCut: 500 },
    { words: '200 of 500 today', addedAndCut: '700 added · 500 cut', percent: 40 },
  ],
  [DUE_TOMORROW, { wordsAdded: 400 }, { words: '400 of 500 today', addedAndCut: null }],
  [DUE_TOMORROW, { wordsAdded: 1200 }, { words: '1,200 words today', percent: null }],
  [{ dailyGoalWords: 500 }, { wordsAdded: -300 }, { words: '−300 of 500 today', percent: 0 }],
  [{}, { wordsAdded: 0 }, { words: '30m today', percent: null }],
])('a project with %j and a session of %j shows %j', (goals, fields, expected) => {
  const project = aProject(goals);
  const work = recentWorkOf(
    workOutManuscript({ ...project, drafts: [] }, logged(fields ? [aSession(project, fields)] : [], 'UTC')),
    calendar,
  );
  const progress = dayProgressOf(project, todayStatisticsOf(work, project, calendar));
  expect(progress).toEqual(expected && expect.objectContaining(expected));
});
