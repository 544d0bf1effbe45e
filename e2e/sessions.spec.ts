import { sampleHistory } from '@/scripts/sample-data';
import { aProject, aSession, aTask } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import {
  answer,
  button,
  choose,
  field,
  byTestId,
  fill,
  heading,
  openProject,
  openTab,
  press,
  text,
} from './support/steps';

const novel = aProject();

test('back-filling last Tuesday with its closing count adds words, and records no cut', async ({
  page,
  openApp,
}) => {
  const since = aSession(novel, { wordsAdded: 5000, placeName: 'Library' });
  await openApp({ projects: [novel], sessions: [since] });
  await press(page, 'Log a session');
  await expect(field(page, 'Words at start')).toHaveValue('6,000');
  await fill(page, { 'Words at end': '1,400', Start: '2026-12-29T19:00' });
  await expect(field(page, 'Words at start')).toHaveValue('1,000');
  await expect(field(page, 'End')).toHaveValue('2026-12-29T19:30');
  await expect(byTestId(page, 'preview-total')).toHaveText('6,000 → 6,400');
  await press(page, 'Library');
  await press(page, 'Save session');

  await openProject(page, 'Novel', 'Sessions');
  await expect(byTestId(page, 'session-row').filter({ hasText: '+400 words' })).toContainText(
    '19:00 · 30m · 800 words/h · Library',
  );
});

test('two sessions logged one after the other end on the count last typed', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await openProject(page, 'Novel', 'Sessions');
  for (const count of ['1600', '1900']) {
    await press(page, 'Log a session');
    await fill(page, { 'Words at end': count });
    await press(page, 'Save session');
  }
  await openTab(page, 'Overview');
  await expect(byTestId(page, 'project-total')).toHaveText('1,900');
});

test('words at start follow the project until they are typed in', async ({ page, openApp }) => {
  const essay = aProject({ title: 'Essay', startCount: 50 });
  await openApp({ projects: [novel, essay] });
  await press(page, 'Log a session');
  await field(page, 'Project').selectOption(essay.id);
  await expect(field(page, 'Words at start')).toHaveValue('50');
  await fill(page, { 'Words at start': '75' });
  await field(page, 'Project').selectOption(novel.id);
  await expect(byTestId(page, 'preview-total')).toHaveText('1,000 → 1,000');
  await expect(field(page, 'Words at start')).toHaveValue('75');
});

test('bad input gets a message beside its field, and nothing typed is lost', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await press(page, 'Log a session');
  await fill(page, { Notes: 'Keep me', 'Words at end': '12k', 'Paused minutes': '1.5' });
  await press(page, 'Save session');
  for (const [label, typed] of [
    ['Words at end', '12k'],
    ['Paused minutes', '1.5'],
  ]) {
    await expect(field(page, label).locator('..').getByRole('alert')).toContainText('whole number');
    await expect(field(page, label)).toHaveValue(typed);
  }
  await press(page, 'Close');
  await answer(page, 'Keep editing');
  await expect(field(page, 'Notes')).toHaveValue('Keep me');
  await press(page, 'Close');
  await answer(page, 'Discard');
  await expect(byTestId(page, 'today-minutes')).toHaveText('0');
});

test('a session is edited and deleted from its detail', async ({ page, openApp }) => {
  const session = aSession(novel, { notes: '<b>Chapter</b> 3', timeZone: 'Asia/Tokyo' });
  await openApp({ projects: [novel], sessions: [session] });
  await openProject(page, 'Novel', 'Sessions');
  await byTestId(page, 'session-row').click();
  await expect(text(page, 'Asia/Tokyo')).toBeVisible();
  await expect(text(page, '<b>Chapter</b> 3')).toBeVisible();

  await press(page, 'Edit session');
  await choose(page, 'Cut');
  await expect(byTestId(page, 'preview-total')).toHaveText('1,600 → 400');
  await press(page, 'Save session');
  await expect(byTestId(page, 'session-words')).toHaveText('−600');
  await press(page, 'Delete session');
  await answer(page, 'Delete');
  await expect(heading(page, 'No sessions yet')).toBeVisible();
  await press(page, 'Back');
  await expect(byTestId(page, 'project-total')).toHaveText('1,000');
});

test('10,000 sessions scroll to the oldest, with only the visible rows mounted', async ({
  page,
  openApp,
}) => {
  const history = sampleHistory(10_000, NOW);
  history.sessions.reduce((a, b) => (a.startAt <= b.startAt ? a : b)).notes = 'The very first session';
  await openApp({ ...history, path: `/project/${history.projects[0].id}/sessions` });
  await byTestId(page, 'session-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000_000);
    expect(await page.getByTestId('session-row').count()).toBeLessThan(40);
    await expect(text(page, 'The very first session')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 60_000 });
});

test('an archived project sits behind a toggle, and is left out of pickers', async ({ page, openApp }) => {
  const essay = aProject({ title: 'Essay' });
  await openApp({ projects: [novel, essay], tasks: [aTask(essay, { title: 'Send it off' })] });
  await openProject(page, 'Essay');
  await press(page, 'Edit project');
  await field(page, 'Status').selectOption('archived');
  await press(page, 'Save project');
  await press(page, 'Back');
  await expect(button(page, /^Essay/)).toBeHidden();
  await page.getByRole('switch', { name: 'Show archived (1)' }).check();
  await expect(button(page, /^Essay Archived/)).toBeVisible();
  await openTab(page, 'Timer');
  await expect(field(page, 'Project').locator('option')).toHaveText(['Novel']);
  await openTab(page, 'Today');
  await press(page, 'Start Send it off');
  await expect(field(page, 'Project')).toHaveValue(essay.id);
});

test('deleting a project takes its sessions and tasks, and old links get a way back', async ({
  page,
  openApp,
}) => {
  const session = aSession(novel);
  await openApp({ projects: [novel], sessions: [session], tasks: [aTask(novel)] });
  await openProject(page, 'Novel');
  await press(page, 'Edit project');
  await press(page, 'Delete project');
  await answer(page, 'Delete');
  await expect(heading(page, 'No projects yet')).toBeVisible();

  for (const path of [`/project/${novel.id}`, `/session/${session.id}`, '/no/such/page']) {
    await page.goto(path);
    await press(page, 'Go back');
    await expect(heading(page, 'No tasks for today')).toBeVisible();
  }
  await expect(byTestId(page, 'today-words')).toHaveText('0');
});

test('a half-typed deadline is an error, not "no deadline"', async ({ page, openApp }) => {
  await openApp({ path: '/project-form' });
  await fill(page, { Title: 'Novel' });
  await press(page, 'Add a deadline');
  await field(page, 'Deadline').press('Backspace');
  await press(page, 'Save project');
  await expect(text(page, 'Deadline must be a date.')).toBeVisible();
  await press(page, 'Remove the deadline');
  await press(page, 'Save project');
  await expect(button(page, 'Add a task')).toBeVisible();
});
