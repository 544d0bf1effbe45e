import { aProject, aSession } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import { button, byTestId, choose, field, heading, openProject, press } from './support/steps';

const DAY = 24 * 3600_000;
const novel = aProject();
const essay = aProject({ title: 'Essay' });
const sessions = [
  aSession(novel, { notes: `${'The storm goes on. '.repeat(200)}Inês finds the letter.` }),
  aSession(novel, { startAt: NOW - DAY, phase: 'editing', wordsAdded: -200, placeName: 'Café Ines' }),
  aSession(novel, { startAt: NOW - 2 * DAY, endAt: NOW - 2 * DAY + 1000, timing: 'none', wordsAdded: 50 }),
];

test('whole notes and places are searched, within the phase and the days chosen', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel, essay], sessions });
  await openProject(page, 'Novel', 'Sessions');
  const rows = byTestId(page, 'session-row');
  await expect(rows.last()).toHaveText(/Writing\+50 words$/);
  await expect(rows.first()).toHaveText(/goes on\. The s…$/);

  await field(page, 'Search notes and places').pressSequentially('INES');
  await expect(byTestId(page, 'search-count')).toHaveText('2 sessions found');
  await expect(rows).toHaveText([/….{0,30}Inês finds the letter/, /Café Ines/]);
  await choose(page, 'Editing');
  await expect(rows).toHaveText([/Café Ines/]);
  await choose(page, 'Research');
  await expect(heading(page, 'No Research notes or places match')).toBeVisible();

  await page.goto(`/project/${novel.id}/sessions?from=2027-01-04&to=2027-01-05`);
  await expect(rows).toHaveCount(2);
  await field(page, 'Search notes and places').fill('ines');
  await expect(rows).toHaveText([/Café Ines/]);
  await press(page, /Show all$/);
  await expect(rows).toHaveCount(2);

  await page.goto(`/project/${essay.id}/sessions`);
  await expect(button(page, 'Import earlier sessions')).toBeVisible();
});
