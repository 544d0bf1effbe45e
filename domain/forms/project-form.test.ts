import { aCalendar } from '@/testing/calendar';
import { mistakesIn } from '@/testing/forms/read-form';
import { aDraft, aProject } from '@/testing/records';

import { projectForm, projectFormValues } from './project-form';

const NOW = Date.parse('2027-01-06T12:00Z');
const fresh = { calendar: aCalendar(NOW, { timeZone: 'UTC' }), now: () => NOW };
const editing = (fields, drafts = []) => ({ ...fresh, saved: { ...aProject(fields), drafts } });
const blank = { ...projectFormValues(fresh), title: 'Novel' };

test.each([
  ['title', 'a', '', 'Title is required.'],
  ['title', ' a ', '   ', 'Title is required.'],
  ['title', 'a'.repeat(80), 'a'.repeat(81), 'Title can have at most 80 characters.'],
  ['title', '📚'.repeat(80), '📚'.repeat(81), 'Title can have at most 80 characters.'],
  ['targetWords', '1', '0', 'Target word count must be between 1 and 10,000,000.'],
  ['targetWords', '10,000,000', '10,000,001', 'Target word count must be between 1 and 10,000,000.'],
  ['startCount', '0', '-1', 'Start count must be between 0 and 1,000,000,000.'],
  ['dailyGoalWords', '1', '0', 'Daily word goal must be between 1 and 100,000.'],
  ['dailyGoalWords', '100000', '100001', 'Daily word goal must be between 1 and 100,000.'],
  ['deadline', '2027-01-06', '2027-01-05', 'The deadline must be today or later.'],
  ['deadline', '2027-02-28', '2027-02-29', 'Deadline must be a date.'],
])('%s takes %j but not %j', (field, inside, outside, message) => {
  expect(mistakesIn(projectForm(fresh), { ...blank, [field]: inside })).toEqual({});
  expect(mistakesIn(projectForm(fresh), { ...blank, [field]: outside })).toEqual({ [field]: message });
});

test('only the title is needed', () => {
  expect(projectForm(fresh).parse(blank)).toEqual({
    title: 'Novel',
    targetWords: null,
    startCount: 0,
    startCountAt: null,
    dailyGoalWords: null,
    deadline: null,
    status: 'active',
  });
});

test('a deadline that has since passed blocks an edit only if it is changed', () => {
  const context = editing({ deadline: '2026-12-01' });
  const values = projectFormValues(context);
  expect(mistakesIn(projectForm(context), values)).toEqual({});
  expect(mistakesIn(projectForm(context), { ...values, deadline: '2026-12-02' })).toHaveProperty('deadline');
});

test('it shows the current draft’s targets, and a revision cannot lose its target', () => {
  const revision = aDraft({ id: '' }, { goal: 'revise', targetWords: 92_000, deadline: '2027-01-29' });
  const context = editing({ dailyGoalWords: 500 }, [revision]);
  const values = projectFormValues(context);
  expect(values).toMatchObject({ targetWords: '92,000', dailyGoalWords: '', deadline: '2027-01-29' });
  expect(mistakesIn(projectForm(context), { ...values, targetWords: '' })).toEqual({
    targetWords: 'Say how many words there are to revise.',
  });
});

const MONDAY_MORNING = Date.parse('2027-01-04T09:30Z');
test.each([
  ['stays unasked', null, null, null],
  ['stays answered', 0, null, 0],
  ['keeps its moment while its day is untouched', MONDAY_MORNING, '2027-01-04', MONDAY_MORNING],
  ['goes before everything when cleared, and is not asked again', MONDAY_MORNING, null, 0],
  ['goes to the end of an earlier day', null, '2027-01-03', Date.parse('2027-01-04T00:00Z') - 1],
  ['is never later than now', 0, '2027-01-06', NOW],
])('the start count’s answer %s', (_, before, typed, after) => {
  const context = editing({ startCountAt: before });
  const values = { ...projectFormValues(context), startCountAt: typed };
  expect(projectForm(context).parse(values).startCountAt).toBe(after);
});
