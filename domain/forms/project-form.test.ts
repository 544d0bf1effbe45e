import { mistakesIn } from '@/testing/forms/read-form';
import { aProject } from '@/testing/records';

import { dayOfIso } from '../calendar';
import { projectForm, projectFormValues } from './project-form';

const today = dayOfIso('2027-01-06');
const blank = { ...projectFormValues(), title: 'Novel' };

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
  expect(mistakesIn(projectForm(today), { ...blank, [field]: inside })).toEqual({});
  expect(mistakesIn(projectForm(today), { ...blank, [field]: outside })).toEqual({ [field]: message });
});

test('only the title is needed', () => {
  expect(projectForm(today).parse(blank)).toEqual({
    title: 'Novel',
    targetWords: null,
    startCount: 0,
    dailyGoalWords: null,
    deadline: null,
    status: 'active',
  });
});

test('a deadline that has since passed blocks an edit only if it is changed', () => {
  const saved = aProject({ deadline: '2026-12-01' });
  const values = projectFormValues(saved);
  expect(mistakesIn(projectForm(today, saved), values)).toEqual({});
  expect(mistakesIn(projectForm(today, saved), { ...values, deadline: '2026-12-02' })).toHaveProperty(
    'deadline',
  );
});
