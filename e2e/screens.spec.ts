import { sampleNovel } from '@/scripts/sample-data';
import { aProject } from '@/testing/records';

import { expectToFit, overflowsOf } from './support/fit';
import { expect, NOW, test } from './support/fixtures';
import {
  answer,
  button,
  byTestId,
  expectAccessible,
  field,
  fill,
  openTab,
  press,
  text,
} from './support/steps';

const sample = sampleNovel(NOW);
const title = 'An Uncommonly Long Account of the Lighthouse Keeper’s Daughter and Her Sea';
sample.projects.push(aProject({ title, status: 'paused', targetWords: 10_000_000, startCount: 9_876_543 }));

for (const width of [320, 390, 768]) {
  test(`every screen is accessible and fits ${width} px`, async ({ page, openApp, server }, testInfo) => {
    test.slow();
    await page.setViewportSize({ width, height: 780 });
    const inspect = async (name: string) => {
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expectAccessible(page);
      await expectToFit(page, name);
      await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
    };

    for (const name of ['privacy', 'forgot-password', 'welcome']) {
      await page.goto(`/${name}`);
      await inspect(name);
    }
    await openApp(sample);
    for (const tab of ['Today', 'Projects', 'Statistics', 'Settings', 'Timer']) {
      await openTab(page, tab);
      await inspect(tab);
    }

    await press(page, 'Start');
    await expect(button(page, 'Pause')).toBeVisible();
    await page.clock.setFixedTime(NOW + 18 * 60_000);
    await expect(page.getByRole('timer')).toHaveText('18:00');
    await press(page, /^Started/);
    await inspect('started-at');
    await page.reload();
    await field(page, 'Phase').selectOption({ label: 'Outlining' });
    await inspect('switch-phase');
    await answer(page, 'Cancel');
    await page.clock.setFixedTime(NOW + 11 * 3_600_000);
    await expect(page.getByRole('timer')).toHaveText('11:00:00');
    await expect(text(page, 'Still at it?')).toBeVisible();
    await inspect('running');
    await press(page, 'Discard');
    await inspect('dialog');
    await answer(page, 'Keep it');
    await press(page, 'Finish');
    await fill(page, { 'Words at end': '12k' });
    await press(page, 'Save session');
    await inspect('session-form');
    await fill(page, { 'Words at end': '' });
    server.setFault({ refuse: 'The server refused this.' });
    await press(page, 'Save session');
    await openTab(page, 'Today');
    await press(page, '1 change failed to sync');
    await expect(text(page, 'Session saved')).toBeHidden();
    await inspect('unsynced');

    await page.goto(`/project/${sample.projects[0].id}/sessions`);
    await inspect('sessions');
    await fill(page, { 'Search notes and places': 'library' });
    await inspect('search');
    await byTestId(page, 'session-row').nth(1).click();
    await inspect('session');
    await page.goto(`/project/${sample.projects.at(-1).id}`);
    await inspect('overview');
    await press(page, 'Edit project');
    await inspect('project-form');
    for (const name of ['task-form', 'later-tasks', 'support', 'delete-account', 'nowhere']) {
      await page.goto(`/${name}`);
      await inspect(name);
    }

    await page.goto(`/session-form?projectId=${sample.projects[0].id}`);
    await fill(page, { 'Words at end': '500' });
    await inspect('log-a-session');

    await page.goto(`/draft-form?projectId=${sample.projects[0].id}`);
    await inspect('draft-form');

    await page.goto('/import');
    await inspect('import');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose a file');
    await (await chooser).setFiles('fixtures/import/spreadsheet.csv');
    await expect(button(page, /^Import \d+ sessions/)).toBeVisible();
    await inspect('import-preview');

    await page.goto('/statistics');
    await field(page, 'Project').selectOption({ label: 'All projects' });
    await byTestId(page, 'period-range').click();
    await inspect('all-projects');

    await page.goto('/settings');
    await press(page, /^Expire now/);
    await answer(page, 'Expire');
    await press(page, /^Ended/);
    await inspect('paywall');
  });
}

test('a heading too wide for the screen is noticed inside a scroll view', async ({ page, openApp }) => {
  await openApp({ ...sample, path: `/project/${sample.projects[0].id}` });
  await expectToFit(page, 'Overview');
  const inner = page.getByRole('heading', { level: 2, name: 'Net words' });
  await inner.evaluate(({ style }) => (style.minWidth = '2000px'));
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  expect(await overflowsOf(page)).toContain('Net words');
});
