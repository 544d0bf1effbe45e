import { aCalendar } from '@/testing/calendar';
import { mistakesIn } from '@/testing/forms/read-form';
import { aDraft, aProject } from '@/testing/records';

import { draftForm, draftFormValues } from './draft-form';

const NOW = Date.parse('2027-01-06T12:00Z');
const calendar = aCalendar(NOW, { timeZone: 'Europe/Berlin', dayEndHour: 3 });
const contextOf = (fields = {}, drafts = [], saved = undefined) => ({
  project: { ...aProject(fields), drafts },
  total: 92_000,
  sessions: [],
  saved,
  calendar,
  now: () => NOW,
});
const read = (context, typed = {}) => draftForm(context).parse({ ...draftFormValues(context), ...typed });
const mistakes = (context, typed) =>
  mistakesIn(draftForm(context), { ...draftFormValues(context), ...typed });

test('untouched, it starts a revision of the whole manuscript now', () => {
  expect(read(contextOf({ dailyGoalWords: 500, deadline: '2027-01-06' }))).toEqual({
    goal: 'revise',
    startedAt: NOW,
    startCount: 0,
    targetWords: 92_000,
    dailyGoalWords: null,
    deadline: null,
  });
});

test('a project that began over its target opens on cutting down to it, by the same deadline', () => {
  const context = contextOf({ startCount: 92_000, targetWords: 84_000, deadline: '2027-01-29' });
  expect(read(context)).toMatchObject({ goal: 'cut', targetWords: 84_000, deadline: '2027-01-29' });
});

test('a rewrite aims at the book’s length, and not at what a revision had to get through', () => {
  const context = contextOf({}, [aDraft({ id: '' }, { goal: 'revise', targetWords: 30_000 })]);
  expect(draftFormValues(context, 'write').targetWords).toBe('80,000');
});

test('a day starts when the writer’s does', () => {
  expect(read(contextOf(), { startedAt: '2027-01-04' }).startedAt).toBe(Date.parse('2027-01-04T02:00Z'));
});

test('“now” follows a draft that a fast clock started', () => {
  const ahead = aDraft({ id: '' }, { startedAt: NOW + 60_000 });
  expect(read(contextOf({}, [ahead])).startedAt).toBeGreaterThan(ahead.startedAt);
});

test('“now” follows the session that was just logged, but not one from a clock that is hours out', () => {
  const sessions = [{ countedAt: NOW + 1000 }, { countedAt: null, endAt: NOW + 7_200_000 }];
  expect(read({ ...contextOf(), sessions }).startedAt).toBe(NOW + 1001);
});

test('an edit keeps the moment, and a deadline that has passed', () => {
  const { goal, startedAt, startCount, targetWords, dailyGoalWords, deadline } = aDraft(
    { id: '' },
    { startCount: 3000, deadline: '2026-12-01', dailyGoalWords: 400 },
  );
  const saved = { goal, startedAt, startCount, targetWords, dailyGoalWords, deadline };
  expect(read(contextOf({}, [saved], saved))).toEqual(saved);
  expect(read(contextOf({}, [saved], saved), { goal: 'revise' }).startCount).toBe(0);
});

test.each([
  [{ targetWords: '' }, { targetWords: 'Say how many words there are to revise.' }],
  [{ goal: 'cut', targetWords: '' }, { targetWords: 'Say what length to cut it down to.' }],
  [{ goal: 'write', targetWords: '' }, {}],
  [{ goal: 'cut' }, { targetWords: 'The manuscript has 92,000 words. Choose a shorter length.' }],
  [{ goal: 'cut', startedAt: '2027-01-05' }, {}],
  [{ startedAt: '2027-01-07' }, { startedAt: 'Choose today or an earlier day.' }],
  [{ startedAt: 'half-typed' }, { startedAt: 'This must be a date.' }],
  [{ startedAt: '2027-01-04' }, { startedAt: 'Draft 2 starts then. Choose another day.' }],
])('%j gives %j', (typed, expected) => {
  const monday = aDraft({ id: '' }, { startedAt: Date.parse('2027-01-04T02:00Z') });
  expect(mistakes(contextOf({}, [monday]), typed)).toEqual(expected);
});
