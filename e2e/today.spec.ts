import { aProject, aSession, aTask } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import { button, field, byTestId, fill, heading, openProject, openTab, press, text } from './support/steps';

const novel = aProject();
const essay = aProject({ title: 'Essay', createdAt: NOW });
const tasks = [
  aTask(novel, { title: 'Tighten chapter 11', phase: 'editing', dueDate: '2027-01-05', targetMinutes: 45 }),
  aTask(essay, { title: 'Read the tide tables', phase: 'research' }),
  aTask(novel, { title: 'Draft the ending', dueDate: '2027-01-07', targetWords: 800 }),
];

test.beforeEach(({ openApp }) => openApp({ projects: [novel, essay], tasks, sessions: [aSession(novel)] }));

test('due tasks are listed, overdue in red, and later ones wait on their project until midnight', async ({
  page,
}) => {
  await expect(byTestId(page, 'task-row')).toHaveText([
    /Tighten chapter 11.*Editing.*Due yesterday · 45\smin/,
    /Read the tide/,
  ]);
  await expect(text(page, 'Tighten chapter 11')).toHaveCSS('color', 'rgb(220, 38, 38)');
  await expect(byTestId(page, 'today-words')).toHaveText('600');
  await openProject(page, 'Novel');
  await expect(byTestId(page, 'task-row')).toHaveText([/Draft the ending.*Due tomorrow · 800 words/]);

  await press(page, 'Back');
  await openTab(page, 'Today');
  await page.clock.setFixedTime(Date.parse('2027-01-07T00:00:01Z'));
  await page.clock.fastForward('01:00');
  await expect(byTestId(page, 'today-tasks')).toHaveText('0 of 3');
  await expect(byTestId(page, 'today-words')).toHaveText('0');
});

test('a tick and a swipe can each be undone', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Tighten chapter 11' }).click();
  await expect(byTestId(page, 'today-tasks')).toHaveText('1 of 2');
  await expect(byTestId(page, 'task-row')).toHaveCount(1);
  await press(page, 'Undo');
  await expect(byTestId(page, 'today-tasks')).toHaveText('0 of 2');
  await expect(text(page, 'Undo')).toBeHidden();

  const { y, height } = await byTestId(page, 'task-row').last().boundingBox();
  await page.mouse.move(270, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(70, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(byTestId(page, 'today-tasks')).toHaveText('0 of 1');
  await press(page, 'Undo');
  await expect(byTestId(page, 'today-tasks')).toHaveText('0 of 2');
});

test('a task is edited, and deleted without a swipe', async ({ page }) => {
  await press(page, /^Read the tide tables/);
  await fill(page, { 'Target minutes': '30' });
  await press(page, 'Save task');
  await press(page, /^Read the tide tables Research 30\smin/);
  await press(page, 'Delete task');
  await expect(byTestId(page, 'today-tasks')).toHaveText('0 of 1');
});

test('Start presets the timer, and saving offers to tick the task', async ({ page }) => {
  await press(page, 'Start Read the tide tables');
  await expect(field(page, 'Project')).toHaveValue(essay.id);
  await expect(field(page, 'Phase')).toHaveValue('research');
  await press(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();

  await openTab(page, 'Today');
  await press(page, 'Start Tighten chapter 11');
  await expect(heading(page, 'Timer')).toBeVisible();
  await expect(field(page, 'Phase')).toHaveValue('research');

  await page.clock.setFixedTime(NOW + 20 * 60_000);
  await press(page, 'Finish');
  await press(page, 'Save session');
  await press(page, 'Tick the task');
  await openTab(page, 'Today');
  await expect(byTestId(page, 'today-tasks')).toHaveText('1 of 2');
  await expect(byTestId(page, 'today-minutes')).toHaveText('50');
});
