import { aProject } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import { button, byTestId, field, fill, openTab, press, text } from './support/steps';

const [novel, essay] = [aProject(), aProject({ title: 'Essay' })];

test('tasks are added in order, timed in one run and ticked together, or early', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel, essay] });
  await press(page, 'New task');
  await field(page, 'Project').selectOption(essay.id);
  await fill(page, { Title: 'Zeno’s paradox' });
  await press(page, 'Save task');
  await press(page, 'New task');
  await expect(field(page, 'Project')).toHaveValue(essay.id);
  await fill(page, { Title: 'Abstract' });
  await press(page, 'Save task');
  await expect(byTestId(page, 'task-row')).toHaveText([/Zeno/, /Abstract/]);

  await press(page, 'Start Zeno’s paradox');
  await press(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.setFixedTime(NOW + 20 * 60_000);
  await openTab(page, 'Today');
  await press(page, 'Start Abstract');
  await press(page, 'Switch from now');
  await expect(page.getByRole('timer')).toHaveText('00:00');
  await page.clock.setFixedTime(NOW + 50 * 60_000);
  await press(page, 'Finish');
  await fill(page, { 'Words at 12:20, when you switched': '1,200' });
  await press(page, /^Save/);
  await fill(page, { 'Words at end': '1,500' });
  await press(page, /^Save/);
  await press(page, 'Tick both');
  await expect(text(page, '2 tasks done')).toBeVisible();
  await openTab(page, 'Today');
  await expect(byTestId(page, 'today-tasks')).toHaveText('2 of 2');

  await page.goto('/later-tasks');
  await press(page, 'New task');
  await expect(field(page, 'Due date')).toHaveValue('2027-01-07');
  await fill(page, { Title: 'Index', 'Due date': '2027-01-20' });
  await press(page, 'Save task');
  await page.getByRole('checkbox', { name: 'Index' }).click();
  await expect(text(page, 'Task done: Index')).toBeVisible();
  await page.clock.setFixedTime(NOW + 5 * 86_400_000);
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Index' })).toBeChecked();
});
