import { aDraft, aProject, aSession } from '@/testing/records';

import { expectToFit } from './support/fit';
import { expect, NOW, test } from './support/fixtures';
import {
  answer,
  button,
  byTestId,
  choose,
  expectAccessible,
  field,
  fill,
  heading,
  openProject,
  openTab,
  press,
  text,
} from './support/steps';

const DAY = 24 * 3600_000;

test('an editor brings a manuscript that is too long, and is offered a cut', async ({ page, openApp }) => {
  await openApp();
  await press(page, 'Create a first project');
  await fill(page, { Title: 'The Salt Road', 'Start count': '92000', 'Target word count': '84000' });
  await expect(text(page, 'The manuscript is 8,000 words over this target.')).toBeVisible();
  await press(page, 'Cut it down');
  await expect(field(page, 'Cut down to')).toHaveValue('84,000');
  await press(page, 'Close');

  await openProject(page, 'The Salt Road');
  await expect(text(page, 'Target reached')).toBeHidden();
  await press(page, 'Cut it down');
  await choose(page, 'Revise it');
  await expect(field(page, 'Words to revise')).toHaveValue('92,000');
  await choose(page, 'Cut it down');
  await fill(page, { 'Cut down to': '95000' });
  await press(page, 'Start draft 2');
  await expect(text(page, 'The manuscript has 92,000 words. Choose a shorter length.')).toBeVisible();
  await fill(page, { 'Cut down to': '85000', 'Daily goal': '300' });
  await page.setViewportSize({ width: 320, height: 568 });
  await expectToFit(page, 'The draft sheet');
  await expectAccessible(page);

  await page.goto('/');
  await press(page, /^Not saved yet/);
  await expect(text(page, '7,000 words to cut')).toBeVisible();
  await press(page, 'Start draft 2');
  await expect(byTestId(page, 'today-headline')).toHaveText('0 of 300 cut');
  await openTab(page, 'Projects');
  await expect(button(page, /^The Salt Road/)).toContainText(/Draft 2 · 92,000 words.*0of 7,000 cut/);
});

test('Edit project changes the current draft, moves and removes one, and dates the start count', async ({
  page,
  openApp,
}) => {
  const novel = aProject({ startCount: 20_000 });
  const rewrite = aDraft(novel, { startedAt: NOW - 2 * DAY + 3600_000, targetWords: 70_000 });
  const sessions = [
    aSession(novel, { startAt: NOW - 9 * DAY, wordsAdded: 500 }),
    aSession(novel, { startAt: NOW - 2 * DAY, wordsEnd: 1200 }),
    aSession(novel, { startAt: NOW - DAY, wordsEnd: 2500 }),
  ];
  await openApp({ projects: [novel], drafts: [rewrite], sessions });
  await openProject(page, 'Novel');
  await press(page, 'Edit project');
  await expect(field(page, 'Target word count')).toHaveValue('70,000');
  await fill(page, { 'Target word count': '50000' });

  await press(page, /^Draft 2 Rewrite, from 4 Jan/);
  await expect(field(page, 'Target word count')).toHaveValue('50,000');
  await press(page, /^Starts: /);
  await expect(byTestId(page, 'knock-ons')).toContainText(
    '1 session will belong to draft 2. Monday’s session becomes +1,200 instead of −19,300.',
  );
  await press(page, 'Save draft');
  await expect(byTestId(page, 'draft-progress')).toHaveText('2,500of 50,000 words5%');

  await press(page, 'Edit project');
  await press(page, /^Draft 2 /);
  await press(page, 'Remove draft');
  await expect(text(page, /^No session is deleted\. 2 sessions will belong to draft 1/)).toBeVisible();
  await answer(page, 'Remove');
  await expect(byTestId(page, 'draft-progress')).toContainText('2,500of 80,000 words');

  await press(page, 'Edit project');
  await press(page, 'It was my count: Before any session');
  await expect(byTestId(page, 'preview-total')).toHaveText('2,500 → 20,000');
  await press(page, 'Save project');
  await expect(heading(page, 'Edit project')).toBeHidden();
  await expect(byTestId(page, 'project-total')).toHaveText('20,000');
  await press(page, 'Edit project');
  await expect(field(page, 'It was my count')).toHaveValue('2027-01-06');
});
