import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { aProject, aSession } from '@/testing/records';

import { expect, test } from './support/fixtures';
import {
  answer,
  button,
  byTestId,
  choose,
  expectAccessible,
  field,
  openProject,
  openTab,
  press,
  text,
  waitForSync,
} from './support/steps';

async function chooseFile(page: Page, name: string, buffer = readFileSync(`fixtures/import/${name}`)) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

async function openImport(page: Page) {
  await openTab(page, 'Settings');
  await press(page, /^Import from CSV/);
}

async function agree(page: Page, sessions: number, total: string) {
  await expect(byTestId(page, 'import-total').first()).toHaveText(total);
  await press(page, `Import ${sessions} sessions`);
  await expect(text(page, `${sessions} sessions imported`)).toBeVisible();
  await expect(button(page, 'Choose another file')).toBeHidden();
}

test('a spreadsheet comes into an empty project, and Undo takes it out', async ({ page, openApp }) => {
  await openApp({ projects: [aProject({ startCount: 0 })] });
  await openProject(page, 'Novel', 'Sessions');
  await press(page, 'Import earlier sessions');
  await chooseFile(page, 'spreadsheet.csv');
  await expect(text(page, 'Row 7: “soon” is not a date')).toBeVisible();
  await expect(byTestId(page, 'import-session').first()).toContainText('1h 00m');
  await expectAccessible(page);

  await field(page, 'Minutes').selectOption('Not used');
  await expect(byTestId(page, 'import-session').first()).toContainText('No time');
  await agree(page, 3, '1,350');
  await expect(byTestId(page, 'session-row')).toHaveCount(3);
  await press(page, 'Undo');
  await expect(button(page, 'Import earlier sessions')).toBeVisible();
});

test('other apps’ logs become projects, which reach a second device and add nothing there', async ({
  page,
  openApp,
  secondDevice,
}) => {
  await openApp();
  await openImport(page);
  await chooseFile(page, 'novelwriter.csv');
  await expect(text(page, 'The start count becomes 12,000.')).toBeVisible();
  await agree(page, 3, '14,715');
  await openImport(page);
  await chooseFile(page, 'trackbear.csv');
  await agree(page, 2, '680');
  await waitForSync(page);

  const other = await secondDevice();
  await openTab(other, 'Projects');
  await expect(button(other, /^novelwriter/)).toContainText('14,715');
  await expect(button(other, /^Harbour/)).toContainText('680');
  await openImport(other);
  await chooseFile(other, 'novelwriter.csv');
  await expect(
    text(other, 'There is nothing new to import. You already have 3 rows of this file.'),
  ).toBeVisible();
});

test('what a file leaves open is asked, and what cannot be read is explained', async ({ page, openApp }) => {
  const project = aProject({ startCount: 0 });
  await openApp({
    projects: [project],
    sessions: [aSession(project, { startAt: Date.parse('2026-04-04T12:00Z') })],
  });
  await openImport(page);
  await chooseFile(page, 'excel.txt', Buffer.from('\uFEFFDate\tWords', 'utf16le'));
  await expect(text(page, 'save it as “CSV UTF-8”')).toBeVisible();

  await chooseFile(page, 'day-or-month.csv');
  await press(page, 'Import');
  await expect(text(page, 'Answer the questions')).toBeVisible();
  await expectAccessible(page);
  await choose(page, '3 Apr 2026');
  await expect(text(page, '1 day already logged')).toBeVisible();
  await expect(button(page, 'Import 1 session')).toBeVisible();
  await page.getByRole('switch', { name: 'Import these days too' }).click();
  await agree(page, 2, '1,700');

  await page.goto('/import');
  await press(page, 'Undo this import');
  await answer(page, 'Undo import');
  await expect(text(page, '2 sessions removed.')).toBeVisible();
  await chooseFile(page, 'script-log.csv');
  await choose(page, 'Running total');
  await field(page, 'Project').selectOption('New project: script-log');
  await agree(page, 2, '5,040');
});

test('beside a project’s own words, it asks about the start count and the total, and points to Undo after a typo', async ({
  page,
  openApp,
}) => {
  const project = aProject({ startCount: 43_000 });
  const own = aSession(project, { startAt: Date.parse('2026-12-04T12:00Z'), wordsAdded: 3500 });
  await openApp({ projects: [project], sessions: [own] });
  const sheet = (typed: string) =>
    Buffer.from(`Date,Project,Minutes,Total
      2026-12-01,Novel,,42000
      2026-12-02,Novel,${typed},42600
      2026-12-03,Novel,60,43210
      2026-12-03,Rowing,45,
      2026-12-04,Novel,240,46710`);
  await openImport(page);
  await chooseFile(page, 'tracker.csv', sheet('4'));
  await expect(text(page, 'Row 3: 600 words in 4m is very fast.')).toBeVisible();
  await page.getByRole('switch', { name: 'Import Rowing' }).click();
  await choose(page, 'Yes, they are');
  await choose(page, '46,710, by the file');
  await expectAccessible(page);
  await agree(page, 3, '46,710');

  await openImport(page);
  await chooseFile(page, 'tracker.csv', sheet('40'));
  await press(page, 'Undo the import of tracker.csv');
  await answer(page, 'Undo import');
  await choose(page, 'Yes, they are');
  await choose(page, '46,500, by the project');
  await agree(page, 3, '46,500');
});

test('an export restores an account, and importing its own export changes nothing', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openImport(page);
  await chooseFile(page, 'export-1.0.0.csv');
  await agree(page, 5, '12,350');

  const download = page.waitForEvent('download');
  await press(page, /^Export as CSV/);
  const csv = readFileSync(await (await download).path());
  await openImport(page);
  await chooseFile(page, 'writing.csv', csv);
  await expect(text(page, 'You already have 9 rows of this file.')).toBeVisible();
  await press(page, 'Done');
  await expect(button(page, /^Export as CSV/)).toBeVisible();
});
