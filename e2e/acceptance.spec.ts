import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { seedAccount } from '@/scripts/seed-account';
import { aProject, aSession } from '@/testing/records';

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
  signIn,
  text,
  waitForSync,
  WRITER,
} from './support/steps';

const MINUTE = 60_000;
const novel = aProject();

async function createAccount(page) {
  await page.goto('/');
  await press(page, 'Create an account');
  await fill(page, { 'E-mail': WRITER.email, Password: WRITER.password });
  await press(page, 'Create account');
}

/** Ten minutes of writing, two of pause, and twenty more. */
async function timeThirtyMinutes(page) {
  await openTab(page, 'Timer');
  await expect(field(page, 'Project')).toHaveValue(novel.id);
  await expect(field(page, 'Phase')).toHaveValue('writing');
  for (const [control, minute] of [
    ['Start', 0],
    ['Pause', 10],
    ['Resume', 12],
    ['Finish', 32],
  ]) {
    await page.clock.setFixedTime(NOW + minute * MINUTE);
    await press(page, control);
  }
}

test('check 1: a new account meets the Paywall, with both plans and a one-week trial', async ({ page }) => {
  await createAccount(page);
  await expect(
    page.getByRole('radio', { name: /^Monthly One week free, then \$3.99 a month/ }),
  ).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Yearly One week free, then \$29.99 a year/ })).toBeVisible();
  await expect(text(page, 'no money moves')).toBeVisible();
});

test('check 2: after the trial starts, Today offers to create a first project', async ({ page }) => {
  await createAccount(page);
  await press(page, 'Start free trial');
  await answer(page, 'Confirm');
  await expect(heading(page, 'No tasks for today')).toBeVisible();
  await press(page, 'Create a first project');
  await expect(heading(page, 'New project')).toBeVisible();
});

test('check 3: a new project is listed with its progress', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Projects');
  await press(page, 'New project');
  await fill(page, { Title: 'Novel', 'Target word count': '80,000', 'Start count': '1,000' });
  await press(page, 'Save project');
  await expect(button(page, /^Novel/)).toContainText('1,000of 80,000 words1.25%');
});

test('check 4: 32 minutes with a 2-minute pause make a 30-minute session', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await timeThirtyMinutes(page);
  await expect(byTestId(page, 'session-times')).toContainText('· 30m');
  await byTestId(page, 'session-times').click();
  await expect(field(page, 'Paused minutes')).toHaveValue('2');
});

test('check 5: words 1,000 to 1,600 give 1,200 an hour and a total of 1,600', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await timeThirtyMinutes(page);
  await expect(field(page, 'Words at start')).toHaveAttribute('placeholder', '1,000');
  await expect(field(page, 'Words at end')).toBeFocused();
  await page.keyboard.type('1,600');
  await expect(byTestId(page, 'preview-pace')).toHaveText('1,200');
  await expect(byTestId(page, 'preview-total')).toHaveText('1,000 → 1,600');
  await press(page, 'Save session');

  await openProject(page, 'Novel');
  await expect(byTestId(page, 'project-total')).toHaveText('1,600');
  await openTab(page, 'Sessions');
  await byTestId(page, 'session-row').click();
  await expect(byTestId(page, 'session-speed')).toHaveText('1,200');
  await expect(byTestId(page, 'session-words')).toHaveText('+600');
});

test('check 6: cutting 200 words drops the total, and shows under Editing', async ({ page, openApp }) => {
  await openApp({ projects: [novel], sessions: [aSession(novel)] });
  await press(page, 'Log a session');
  await field(page, 'Phase').selectOption('editing');
  await press(page, 'Give added and cut instead');
  await fill(page, { Cut: '200' });
  await press(page, 'Save session');

  await openProject(page, 'Novel');
  await expect(byTestId(page, 'project-total')).toHaveText('1,400');
  await choose(page, 'Editing');
  await expect(byTestId(page, 'stat-totalWords')).toContainText('−200');
});

test('check 7: under Research, only Research sessions count', async ({ page, openApp }) => {
  const reading = aSession(novel, {
    phase: 'research',
    wordsAdded: 0,
    startAt: NOW - 90 * MINUTE,
    endAt: NOW - 45 * MINUTE,
  });
  await openApp({ projects: [novel], sessions: [aSession(novel), reading] });
  await openProject(page, 'Novel');
  await expect(byTestId(page, 'stat-totalSeconds')).toContainText('1h 15m');
  await choose(page, 'Research');
  await expect(byTestId(page, 'stat-totalSeconds')).toContainText('45m');
  await expect(byTestId(page, 'stat-sessionCount').getByText('1', { exact: true })).toBeVisible();
  await press(page, /^Words and speed/);
  await expect(byTestId(page, 'stat-totalWords').getByText('0', { exact: true })).toBeVisible();
  await openTab(page, 'Sessions');
  await expect(byTestId(page, 'session-row')).toHaveText([/Research/]);
});

test('check 8: the timer is still running five minutes after the browser was closed', async ({
  server,
  watch,
  launchOptions,
}) => {
  await seedAccount(server.url, { ...WRITER, records: { projects: [novel] }, entitlement: {} });
  const profile = mkdtempSync(join(tmpdir(), 'profile-'));
  const launchAt = async (now: number) => {
    const context = await chromium.launchPersistentContext(profile, launchOptions);
    watch(context);
    const page = await context.newPage();
    await page.clock.setFixedTime(now);
    await page.goto(server.url);
    return page;
  };

  const before = await launchAt(NOW);
  await signIn(before);
  await openTab(before, 'Timer');
  await press(before, 'Start');
  await expect(button(before, 'Pause')).toBeVisible();
  await before.context().close();

  const after = await launchAt(NOW + 5 * MINUTE);
  await expect(after.getByRole('tab', { name: 'Timer, running, 05:00' })).toBeVisible();
  await openTab(after, 'Timer');
  await expect(after.getByRole('timer')).toHaveText('05:00');
  await after.clock.setFixedTime(NOW + 5 * MINUTE + 7000);
  await expect(after.getByRole('timer')).toHaveText('05:07');
  await after.context().close();
  rmSync(profile, { recursive: true });
});

test('check 9: with location denied the timer starts, and asks for a place name', async ({
  page,
  context,
  openApp,
}) => {
  await context.grantPermissions([]);
  await openApp({ projects: [novel] });
  await openTab(page, 'Timer');
  await press(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();
  await fill(page, { 'Place name': 'Kitchen table' });

  await page.clock.setFixedTime(NOW + 20 * MINUTE);
  await press(page, 'Finish');
  await expect(heading(page, 'Save your session')).toBeVisible();
  await expect(field(page, 'Place name')).toHaveValue('Kitchen table');
  await expect(page.getByRole('switch', { name: 'Use current location' })).toBeHidden();
});

test('check 10: a task made offline reaches a second device after reconnecting', async ({
  page,
  context,
  openApp,
  secondDevice,
}) => {
  await openApp({ projects: [novel] });
  await context.setOffline(true);
  await press(page, 'New task');
  await fill(page, { Title: 'Draft the harbour scene' });
  await press(page, 'Save task');
  await openTab(page, 'Settings');
  await expect(button(page, /^1 change waiting to sync The server cannot be reached/)).toBeVisible();

  await context.setOffline(false);
  await waitForSync(page);
  await expect(byTestId(await secondDevice(), 'task-row')).toContainText('Draft the harbour scene');
});

test('check 11: after a lapse New project opens the Paywall, and sessions can still be read', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel], sessions: [aSession(novel)], entitlement: { expiresAt: NOW + MINUTE } });
  await page.clock.setFixedTime(NOW + MINUTE);
  await openTab(page, 'Projects');
  await press(page, 'New project');
  await expect(heading(page, 'Subscribe to keep writing')).toBeVisible();

  await press(page, 'Continue read-only');
  await openProject(page, 'Novel', 'Sessions');
  await byTestId(page, 'session-row').click();
  await expect(byTestId(page, 'session-words')).toHaveText('+600');
});

test('check 12: an offline support message is queued, then sent with a ticket number', async ({
  page,
  context,
  openApp,
  server,
}) => {
  await openApp();
  await context.setOffline(true);
  await openTab(page, 'Settings');
  await press(page, 'Contact support');
  await fill(page, { Message: 'My streak looks wrong.' });
  await press(page, 'Send');
  await expect(text(page, 'will send when online')).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, /^Sent. Your ticket number is \S*\d/)).toBeVisible();
  await expect
    .poll(() => server.mail)
    .toMatchObject([{ text: expect.stringContaining('My streak looks wrong.') }]);
});
