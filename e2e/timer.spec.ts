import { aProject } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import { answer, button, field, byTestId, fill, heading, openTab, press, text } from './support/steps';

const MINUTE = 60_000;
const novel = aProject();

async function runFor(page, minutes: number) {
  await openTab(page, 'Timer');
  await press(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.setFixedTime(NOW + minutes * MINUTE);
}

test('a draft and its typing survive going back and a reload, until saved', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await runFor(page, 25);
  await press(page, 'Finish');
  await fill(page, { 'Words at end': '1,250', Notes: 'The storm arrives' });
  await press(page, 'Close');
  await openTab(page, 'Today');
  await expect(button(page, /^Not saved yet: 25m of writing/)).toBeVisible();

  await page.reload();
  await press(page, /^Not saved yet/);
  await expect(field(page, 'Words at end')).toHaveValue('1,250');
  await expect(field(page, 'Notes')).toHaveValue('The storm arrives');
  await button(page, 'Save session').dblclick();
  await expect(byTestId(page, 'today-words')).toHaveText('250');
  await expect(byTestId(page, 'today-minutes')).toHaveText('25');
  await expect(button(page, /^Not saved yet/)).toBeHidden();
});

test('a timer left on for over a day names the cause, and saves once the end is fixed', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel] });
  await runFor(page, 26 * 60);
  await press(page, 'Finish');
  await expect(page.getByRole('alert').filter({ hasText: 'at most 24 hours' })).toBeVisible();
  await fill(page, { End: '2027-01-06T17:00' });
  await expect(text(page, 'at most 24 hours')).toBeHidden();
  await expect(text(page, 'Over four hours')).toBeVisible();
  await press(page, 'Save session');
  await expect(text(page, 'Session saved')).toBeVisible();
});

test('discarding a timer or a draft asks first', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await runFor(page, 5);
  await press(page, 'Discard');
  await answer(page, 'Keep it');
  await press(page, 'Finish');
  await press(page, 'Discard session');
  await answer(page, 'Discard');
  await expect(button(page, /^Not saved yet/)).toBeHidden();

  await runFor(page, 10);
  await press(page, 'Discard');
  await answer(page, 'Discard');
  await expect(page.getByRole('timer')).toHaveText('00:00');
});

test('a timer that outlasts the subscription is finished, and saved after subscribing', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel], entitlement: { expiresAt: NOW + MINUTE } });
  await runFor(page, 30);
  await press(page, 'Finish');
  await fill(page, { 'Words at end': '1600' });
  await press(page, 'Save session');
  await press(page, 'Subscribe');
  await answer(page, 'Confirm');
  await expect(heading(page, 'Save your session')).toBeVisible();
  await press(page, 'Save session');
  await expect(text(page, '30m at 1,200 words per hour')).toBeVisible();
});

test('the fix taken at Start is saved, though the writer has moved since', async ({
  page,
  context,
  openApp,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.52991, longitude: -0.12772 });
  await openApp({ projects: [novel] });
  await runFor(page, 30);
  await expect(page.getByRole('timer')).toHaveText('30:00');
  await expect(field(page, 'Place name')).toBeHidden();
  await context.setGeolocation({ latitude: 48.8, longitude: 2.3 });
  await press(page, 'Finish');

  const toggle = page.getByRole('switch', { name: 'Use current location' });
  await expect(text(page, '51.530, -0.128')).toBeVisible();
  await toggle.uncheck();
  await expect(text(page, '51.530, -0.128')).toBeHidden();
  await toggle.check();
  await expect(text(page, '48.800, 2.300')).toBeVisible();
});

test('a second tab waits for the first to close', async ({ page, context, openApp }) => {
  await openApp({ projects: [novel] });
  const second = await context.newPage();
  await second.goto('/projects');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, /^Novel/)).toBeVisible();
});
