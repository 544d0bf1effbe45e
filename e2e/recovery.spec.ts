import { seedAccount } from '@/scripts/seed-account';
import { aProject, aSession } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import {
  button,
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
import { isStored } from './support/storage';

const novel = aProject();
const session = aSession(novel, { startAt: NOW - 3_600_000, notes: 'A secret note' });

async function signUpAgain(page) {
  await press(page, 'Create an account');
  await fill(page, { 'E-mail': WRITER.email, Password: WRITER.password });
  await press(page, 'Create account');
  await expect(button(page, 'Start free trial')).toBeVisible();
}

test('after the server loses its database, signing up again brings the history along', async ({
  page,
  server,
  openApp,
  secondDevice,
}) => {
  await openApp({ projects: [novel], sessions: [session] });
  await server.db.deleteFrom('users').execute();
  await page.reload();
  await expect(text(page, 'The server has lost your account')).toBeVisible();
  await signUpAgain(page);
  await expect(text(page, 'still has 1 project and your subscription')).toBeVisible();
  await press(page, 'Bring it along');
  await expect(byTestId(page, 'today-words')).toHaveText('600');
  await expect(button(page, 'Bring it along')).toBeHidden();
  await waitForSync(page);
  await expect(byTestId(await secondDevice(), 'today-words')).toHaveText('600');
});

test('a lost account is named only to its own writer, and its history goes with the next account', async ({
  page,
  server,
  openApp,
}) => {
  const notice = text(page, `The server has lost your account for ${WRITER.email}`);
  await openApp({ projects: [novel], sessions: [session] });
  await server.db.deleteFrom('users').execute();
  const other = { ...WRITER, email: 'other@example.com' };
  await seedAccount(server.url, { ...other, entitlement: {} });
  await page.reload();
  await expect(notice).toBeVisible();
  await signIn(page, other);
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await fill(page, { 'E-mail': WRITER.email });
  await expect(notice).toBeVisible();
  await fill(page, { 'E-mail': '' });
  await expect(text(page, 'has lost')).toBeHidden();

  await signUpAgain(page);
  await page.goto('/delete-account');
  await expect(text(page, 'That is removed too')).toBeVisible();
  await fill(page, { Password: WRITER.password });
  await press(page, 'Delete my account');
  await expect(text(page, 'The account has been deleted')).toBeVisible();
  for (const trace of [session.notes, WRITER.email]) expect(await isStored(page, trace)).toBe(false);
});

test('an account deleted on another device leaves no byte in this browser, and is not offered', async ({
  page,
  openApp,
  secondDevice,
}) => {
  await openApp({ projects: [novel], sessions: [session] });
  expect(await isStored(page, session.notes)).toBe(true);
  const second = await secondDevice();
  await openTab(second, 'Settings');
  await press(second, 'Delete account');
  await fill(second, { Password: WRITER.password });
  await press(second, 'Delete my account');
  await expect(text(second, 'The account has been deleted')).toBeVisible();

  await page.reload();
  await expect(text(page, 'The account has been deleted')).toBeVisible();
  for (const device of [page, second]) {
    for (const trace of [session.notes, WRITER.email]) expect(await isStored(device, trace)).toBe(false);
  }
  await signUpAgain(page);
  await expect(button(page, 'Bring it along')).toBeHidden();
});

test('until the first download has ended, no screen says that there are no projects', async ({
  page,
  server,
}) => {
  await seedAccount(server.url, { ...WRITER, entitlement: {}, records: { projects: [novel] } });
  await page.route('**/sync', (route) => route.abort());
  await page.goto('/');
  await signIn(page);
  await page.reload();
  await expect(text(page, 'Your work has not all arrived')).toBeVisible();
  await expect(text(page, 'first project')).toBeHidden();
  for (const tab of ['Projects', 'Timer', 'Statistics']) {
    await openTab(page, tab);
    await expect(heading(page, 'Fetching your work…')).toBeVisible();
  }
});

test('a first start that was interrupted while making its files recovers', async ({ browser, server }) => {
  // Not the watched profile: expo-sqlite logs a warning as it takes the unfinished files into use.
  const page = await browser.newPage();
  await page.goto(`${server.url}/health`);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('only', { create: true });
  });
  await page.goto(server.url);
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.close();
});

test('a full quota is named in plain words, and the save works once there is room', async ({
  page,
  context,
  server,
  openApp,
}) => {
  await openApp({ projects: [novel] });
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1000 });
  await page.goto('/project-form');
  await fill(page, { Title: 'Sequel' });
  await press(page, 'Save project');
  await expect(page.getByRole('main').getByRole('alert')).toContainText('The storage on this device is full');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await press(page, 'Save project');
  await openTab(page, 'Projects');
  await expect(button(page, /^Sequel/)).toBeVisible();
});
