import { aProject, aSession, aTask } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import {
  button,
  field,
  byTestId,
  expectAccessible,
  fill,
  heading,
  openProject,
  openTab,
  press,
  text,
  waitForSync,
} from './support/steps';

const novel = aProject({ dailyGoalWords: 500 });
const essay = aProject({ title: 'Essay', createdAt: NOW });
const tasks = [
  aTask(novel, { title: 'Tighten chapter 11', phase: 'editing', dueDate: '2027-01-05', targetMinutes: 45 }),
  aTask(essay, { title: 'Read the tide tables', phase: 'research' }),
  aTask(novel, { title: 'Draft the ending', dueDate: '2027-01-07', targetWords: 800 }),
];
const sessions = [aSession(novel, { wordsCut: 100 }), aSession(novel, { startAt: NOW - 24 * 3600_000 })];

test.beforeEach(({ openApp }) => openApp({ projects: [novel, essay], tasks, sessions }));

const box = (page, name: string) => page.getByRole('checkbox', { name });

test('due tasks are listed, overdue in red, and later ones wait on their project until midnight', async ({
  page,
}) => {
  await expect(byTestId(page, 'task-row')).toHaveText([
    /Tighten chapter 11.*Editing.*Due yesterday · 45\smin/,
    /Read the tide/,
  ]);
  await expect(text(page, 'Tighten chapter 11')).toHaveCSS('color', 'rgb(220, 38, 38)');
  await expect(byTestId(page, 'today-words')).toHaveText('600');
  await expect(byTestId(page, 'today-project')).toHaveText([/Novel.*2 days600 of 500 words/, 'Essay']);
  await press(page, '1 task due later');
  await expect(byTestId(page, 'task-row')).toHaveText([/Draft the ending/]);
  await press(page, 'Back');
  await openProject(page, 'Novel');
  await expect(byTestId(page, 'task-row')).toHaveText([/Draft the ending.*Due tomorrow · 800 words/]);

  await press(page, 'Back');
  await openTab(page, 'Today');
  await page.clock.setFixedTime(Date.parse('2027-01-07T00:00:01Z'));
  await page.clock.fastForward('01:00');
  await expect(byTestId(page, 'today-tasks')).toHaveText('0 of 3');
  await expect(byTestId(page, 'today-words')).toHaveText('0');
});

test('a control dims while it is pressed, and works by the space bar', async ({ page }) => {
  const tideTables = box(page, 'Read the tide tables');
  await tideTables.hover();
  await page.mouse.down();
  await expect(tideTables).not.toHaveCSS('opacity', '1');
  await page.mouse.up();
  await expect(byTestId(page, 'today-tasks')).toHaveText('1 of 2');

  await box(page, 'Tighten chapter 11').press('Space');
  await expect(byTestId(page, 'today-tasks')).toHaveText('2 of 2');
});

test('a ticked task holds its place, then waits under Done today, and a swipe can be undone', async ({
  page,
}) => {
  const { x, y: boxY } = await box(page, 'Tighten chapter 11').boundingBox();
  await page.mouse.click(x + 22, boxY + 22);
  await expect(text(page, 'Task done: Tighten chapter 11')).toBeVisible();
  await page.mouse.click(x + 22, boxY + 22);
  await expect(byTestId(page, 'today-tasks')).toHaveText('0 of 2');
  await expect(text(page, 'Undo')).toBeHidden();

  await box(page, 'Tighten chapter 11').click();
  await press(page, 'Done today (1)');
  await box(page, 'Tighten chapter 11').click();
  await expect(byTestId(page, 'today-tasks')).toHaveText('0 of 2');
  await expect(button(page, /^Done today/)).toBeHidden();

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

test('Start presets the timer, another task asks first, and saving offers to tick the task', async ({
  page,
}) => {
  await press(page, 'Start Read the tide tables');
  await expect(field(page, 'Project')).toHaveValue(essay.id);
  await expect(field(page, 'Phase')).toHaveValue('research');
  await press(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();

  await page.clock.setFixedTime(NOW + 20 * 60_000);
  await openTab(page, 'Today');
  await press(page, 'Start Tighten chapter 11');
  await expect(text(page, 'The 20 minutes so far stay as “Read the tide tables”')).toBeVisible();
  await press(page, 'Cancel');
  await expect(field(page, 'Phase')).toHaveValue('research');

  await press(page, 'Finish');
  await press(page, 'Save session');
  await press(page, 'Tick the task');
  await openTab(page, 'Today');
  await expect(byTestId(page, 'today-tasks')).toHaveText('1 of 2');
  await expect(byTestId(page, 'today-minutes')).toHaveText('50');
});

test('the idle timer follows its task when that is moved, and lets go when it is ticked', async ({
  page,
}) => {
  await press(page, 'Start Read the tide tables');
  await expect(field(page, 'Phase')).toHaveValue('research');
  await openTab(page, 'Today');
  await press(page, /^Read the tide tables/);
  await field(page, 'Project').selectOption(novel.id);
  await field(page, 'Phase').selectOption('outlining');
  await press(page, 'Save task');
  await openTab(page, 'Timer');
  await expect(field(page, 'Project')).toHaveValue(novel.id);
  await expect(field(page, 'Phase')).toHaveValue('outlining');

  await openTab(page, 'Today');
  await box(page, 'Read the tide tables').click();
  await openTab(page, 'Timer');
  await expect(heading(page, 'Timer')).toBeVisible();
  await expect(button(page, 'Time without this task')).toBeHidden();
});

test('a due date stays as it was opened at midnight, and a task for next week says where it went', async ({
  page,
}) => {
  await press(page, 'New task');
  await fill(page, { Title: 'Send the synopsis' });
  await page.clock.setFixedTime(Date.parse('2027-01-07T00:00:01Z'));
  await page.clock.fastForward('01:00');
  await page.getByText('Thursday 7 January').waitFor({ state: 'attached' });
  await expect(field(page, 'Due date')).toHaveValue('2027-01-06');
  await fill(page, { 'Due date': '2027-01-14' });
  await press(page, 'Save task');
  await expect(text(page, 'Due 14 Jan: Send the synopsis')).toBeVisible();
  await press(page, 'Show them');
  await expect(byTestId(page, 'task-row')).toHaveText([/Send the synopsis/]);
});

test('saving the task form keeps a tick made on another device', async ({ page, secondDevice }) => {
  const other = await secondDevice();
  await press(page, /^Read the tide tables/);
  await fill(page, { Title: 'Read the almanac' });
  await box(other, 'Read the tide tables').click();
  await expect(byTestId(other, 'today-tasks')).toHaveText('1 of 2');
  await waitForSync(other);
  await page.evaluate(`document.dispatchEvent(new Event('visibilitychange'))`);
  await expect(page.getByTestId('today-tasks')).toHaveText('1 of 2');

  await press(page, 'Save task');
  await press(page, 'Done today (1)');
  await expect(box(page, 'Read the almanac')).toBeChecked();
});

test('a timer that runs past midnight holds the streak, and so does its unsaved form', async ({ page }) => {
  await page.clock.setFixedTime(Date.parse('2027-01-07T23:51Z'));
  await openTab(page, 'Timer');
  await press(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.setFixedTime(Date.parse('2027-01-08T00:21Z'));
  await page.goto('/');
  const streak = page.getByRole('img', { name: 'Streak of 2 days' });
  await expect(streak).toBeVisible();

  await openTab(page, 'Timer');
  await press(page, 'Finish');
  await press(page, 'Close');
  await openTab(page, 'Today');
  await expect(streak).toBeVisible();
});

test('the week counts towards its goal, a day off asks nothing, and Start opens the project’s timer', async ({
  page,
}) => {
  await openTab(page, 'Settings');
  await field(page, 'Weekly goal').selectOption('4');
  for (const day of ['Monday', 'Tuesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'])
    await box(page, day).click();
  await expect(box(page, 'Wednesday')).toBeDisabled();
  await box(page, 'Friday').click();
  await openTab(page, 'Today');
  await expect(byTestId(page, 'today-week-time')).toHaveText('1h 00m of 4h');
  await expect(page.getByRole('img', { name: 'Tuesday: 30m of writing' })).toBeVisible();
  await expectAccessible(page);

  await page.clock.setFixedTime(Date.parse('2027-01-07T09:00Z'));
  await page.clock.fastForward('01:00');
  await expect(byTestId(page, 'today-headline')).toHaveText('Day off');
  await page.clock.setFixedTime(Date.parse('2027-01-08T09:00Z'));
  await page.clock.fastForward('01:00');
  await expect(byTestId(page, 'today-project').first()).toHaveText(/2 days0 of 500 words/);
  await press(page, 'Start Novel');
  await expect(field(page, 'Project')).toHaveValue(novel.id);
});
