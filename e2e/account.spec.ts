import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { seedAccount } from '@/scripts/seed-account';
import { aProject, aSession, aTask } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import {
  answer,
  button,
  field,
  byTestId,
  fill,
  heading,
  openTab,
  press,
  signIn,
  text,
  waitForSync,
  WRITER,
} from './support/steps';

const novel = aProject();

async function logWords(page, wordsAtEnd: string) {
  await press(page, 'Log a session');
  await fill(page, { 'Words at end': wordsAtEnd, Minutes: '30' });
  await press(page, 'Save session');
  await expect(heading(page, 'Today')).toBeVisible();
}

test('sign-in names what is wrong, and a forgotten password is reset by mail', async ({ page, server }) => {
  await seedAccount(server.url, { ...WRITER, entitlement: {} });
  await page.goto('/nowhere');
  await press(page, 'Go back');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.goto('/timer');
  await fill(page, { 'E-mail': 'writer@', Password: '1234567' });
  await press(page, 'Sign in');
  await expect(text(page, 'Enter an e-mail address')).toBeVisible();
  await expect(text(page, 'at least 8 characters')).toBeVisible();
  await fill(page, { 'E-mail': ' Writer@Example.com ', Password: '12345678' });
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText(/password/);

  await press(page, 'Forgot password?');
  await press(page, 'Send the code');
  await expect.poll(() => server.mail.length).toBe(1);
  await fill(page, {
    Code: server.mail[0].text.match(/\d{4} ?\d{4}/)[0],
    'New password': 'a newer password',
  });
  await press(page, 'Set password and sign in');
  await expect(heading(page, 'Today')).toBeVisible();
});

test('a code can be entered after a restart, and a reset that cannot sign in says that it worked', async ({
  page,
  server,
}) => {
  await seedAccount(server.url, { ...WRITER, entitlement: {} });
  await page.goto('/forgot-password');
  await fill(page, { 'E-mail': WRITER.email });
  await press(page, 'Send the code');
  await expect(heading(page, 'Check your e-mail')).toBeVisible();

  await press(page, 'Back to sign-in');
  await expect(button(page, 'Sign in')).toBeVisible();

  await page.goto('/');
  await press(page, 'Forgot password?');
  await fill(page, { 'E-mail': WRITER.email });
  await press(page, 'I already have a code');
  await fill(page, { Code: server.mail[0].text.match(/\d{8}/)[0], 'New password': 'a newer password' });
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await press(page, 'Set password and sign in');
  await expect(text(page, 'Your password has been changed')).toBeVisible();
  await signIn(page, { ...WRITER, password: 'a newer password' });
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, 'Your password has been changed')).toBeHidden();
});

test('signing out offline names what waits, takes the toasts with it, and reaches the server later', async ({
  page,
  context,
  server,
  openApp,
}) => {
  await openApp({ projects: [novel], tasks: [aTask(novel, { title: 'A private task' })] });
  const tokens = async () => (await server.db.selectFrom('tokens').selectAll().execute()).length;
  const before = await tokens();
  await context.setOffline(true);
  await page.getByRole('checkbox').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await expect(text(page, '1 change will wait on this device')).toBeVisible();
  await answer(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  // Sooner than the toast would go by itself.
  await expect(page.getByText('A private task')).toHaveCount(0, { timeout: 3000 });

  await context.setOffline(false);
  await page.reload();
  await expect.poll(tokens).toBe(before - 1);
});

test('a cancelled purchase stays on the Paywall with no error, and a restore says what it found', async ({
  page,
  server,
}) => {
  await seedAccount(server.url, WRITER);
  await page.goto('/');
  await signIn(page);
  await press(page, 'Start free trial');
  await answer(page, 'Cancel');
  await expect(button(page, 'Start free trial')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  await press(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toContainText('no active subscription');
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a purchase that waits for the server ends with its sign-in, and a double tap buys one trial', async ({
  page,
  server,
}) => {
  await seedAccount(server.url, WRITER);
  await page.clock.setFixedTime('2027-01-06T12:00:00Z');
  await page.goto('/');
  await signIn(page);
  let hanging;
  await page.route('**/auth/user', (route) => (hanging = route), { times: 1 });
  await press(page, 'Start free trial');
  await press(page, 'Sign out');

  await press(page, 'Create an account');
  await fill(page, { 'E-mail': 'other@example.com', Password: WRITER.password });
  await press(page, 'Privacy');
  await expect(text(page, `syncs with ${new URL(server.url).host}`)).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Create account');
  await expect(button(page, 'Start free trial')).toBeVisible();
  await hanging.abort();
  // An open question would be in the way of these.
  await press(page, 'Privacy');
  await press(page, 'Close');
  await button(page, 'Start free trial').dblclick();
  await answer(page, 'Confirm');
  await openTab(page, 'Settings');
  await expect(text(page, 'Until 13 Jan 2027')).toBeVisible();

  await waitForSync(page);
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await signIn(page);
  await expect(button(page, 'Start free trial')).toBeVisible();
});

test('deleting a project after a lapse leads to the Paywall, and a purchase leads back', async ({
  page,
  openApp,
}) => {
  await openApp({
    projects: [novel],
    entitlement: { expiresAt: NOW + 60_000 },
    path: `/project-form?id=${novel.id}`,
  });
  await expect(button(page, 'Delete project')).toBeVisible();
  await page.clock.setFixedTime(NOW + 60_000);
  await press(page, 'Delete project');
  await press(page, 'Subscribe');
  await answer(page, 'Confirm');
  await press(page, 'Delete project');
  await answer(page, 'Delete');
  await expect(button(page, 'Create a first project')).toBeVisible();
});

test('a trial and a session logged offline reach a second device, which buys nothing', async ({
  page,
  context,
  server,
  secondDevice,
}) => {
  await seedAccount(server.url, { ...WRITER, records: { projects: [novel] } });
  await page.clock.setFixedTime('2027-01-06T12:00:00Z');
  await page.goto('/');
  await signIn(page);
  await press(page, 'Start free trial');
  await answer(page, 'Confirm');
  await waitForSync(page);
  await context.setOffline(true);
  await logWords(page, '1600');
  await context.setOffline(false);
  await waitForSync(page);

  const second = await secondDevice();
  await expect(byTestId(second, 'today-words')).toHaveText('600');
  await openTab(second, 'Settings');
  await expect(text(second, 'Until 13 Jan 2027')).toBeVisible();
});

test('a refused change is listed with its reason, to fix or discard', async ({ page, server, openApp }) => {
  await openApp({ projects: [novel] });
  server.setFault({ refuse: 'The server does not like it.' });
  await logWords(page, '1600');
  await logWords(page, '1100');
  await press(page, '2 changes failed to sync');
  await expect(text(page, 'The server does not like it.')).toBeVisible();

  server.setFault();
  await button(page, 'Discard').first().click();
  await answer(page, 'Discard');
  await expect(button(page, 'Fix')).toHaveCount(1);
  await press(page, 'Fix');
  await press(page, 'Save session');
  await expect(heading(page, 'No failed changes')).toBeVisible();
  await press(page, 'Back');
  await waitForSync(page);
  await expect(byTestId(page, 'today-minutes')).toHaveText('30');
});

test('a 401 leads to Sign-in, and unsent work waits for its own account', async ({
  page,
  server,
  openApp,
}) => {
  const other = { ...WRITER, email: 'other@example.com' };
  await seedAccount(server.url, { ...other, entitlement: {} });
  await openApp({ projects: [novel] });
  server.setFault({ fail: 401 });
  await press(page, 'Log a session');
  await fill(page, { 'Words at end': '1600' });
  await press(page, 'Save session');
  await expect(text(page, 'You were signed out')).toBeVisible();

  server.setFault();
  await signIn(page, other);
  await expect(byTestId(page, 'today-words')).toHaveText('0');
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await signIn(page);
  await waitForSync(page);
  await expect(byTestId(page, 'today-words')).toHaveText('600');
});

test('deleting the account needs the password, and leaves nothing to sign in to', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel], path: '/settings' });
  await press(page, 'Delete account');
  await fill(page, { Password: 'not the password' });
  await press(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText(/password/);
  await fill(page, { Password: WRITER.password });
  await press(page, 'Delete my account');
  await fill(page, { 'E-mail': WRITER.email, Password: WRITER.password });
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText(/password/);
});

test('the week start is kept and moves the weekly figures', async ({ page, server, openApp }) => {
  const sunday = aSession(novel, { startAt: Date.parse('2027-01-03T10:00Z') });
  await openApp({ projects: [novel], sessions: [sunday], path: '/settings' });
  await field(page, 'Week starts on').selectOption('sun');
  const stored = server.db.selectFrom('users').select('preferences');
  await expect.poll(async () => (await stored.executeTakeFirst()).preferences).toContain('"sun"');
  await page.goto(`/project/${novel.id}`);
  await expect(byTestId(page, 'stat-wordsThisWeek')).toContainText('600');
});

test('after a lapse the export still downloads, and reads back as it was written', async ({
  page,
  openApp,
}) => {
  const notes = ['Commas, "quotes",\nnew lines and 📚', '=1+1'];
  const sessions = notes.map((text, day) =>
    aSession(novel, { notes: text, wordsAdded: -200, startAt: Date.parse(`2026-07-0${day + 1}T09:00Z`) }),
  );
  await openApp({ projects: [novel], sessions, path: '/settings' });
  await press(page, /^Expire now/);
  await answer(page, 'Expire');
  await expect(text(page, 'Ended 6 Jan 2027')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await press(page, /^Export as CSV/);
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('writing-2027-01-06.csv');
  expect(Papa.parse(readFileSync(await download.path(), 'utf8'), { header: true }).data).toMatchObject([
    { type: 'project', title: 'Novel', startCount: '1000' },
    { id: sessions[0].id, notes: notes[0], wordsAdded: '-200', startAt: '2026-07-01T10:00:00+01:00' },
    { id: sessions[1].id, notes: "'=1+1", projectTitle: 'Novel', durationSeconds: '1800' },
    { type: 'settings', dayEndHour: '0' },
  ]);
});
