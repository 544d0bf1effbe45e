import { HOUR_MS } from '@/domain/time-units';
import { AFTER_EVERYTHING } from '@/domain/wire/sync';
import { seedAccount } from '@/scripts/seed-account';
import { aProject, aSession } from '@/testing/records';
import { callerOf } from '@/testing/server/test-server';

import { expect, NOW, test } from './support/fixtures';
import {
  answer,
  button,
  expectAccessible,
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

const novel = aProject();
test.use({ viewport: { width: 320, height: 640 } });

/** Another device of the same writer, which has seen everything. */
async function pushFromElsewhere(server, changes) {
  const { call } = callerOf(server.url);
  const { token } = (await call('POST /auth/login', WRITER)).body;
  expect((await call('POST /sync', { format: 3, ...AFTER_EVERYTHING, changes }, token)).status).toBe(200);
}

test('a deleted project comes back with work from another device, and says why', async ({
  page,
  server,
  openApp,
}, testInfo) => {
  await openApp({ projects: [novel] });
  await openProject(page, 'Novel');
  await press(page, 'Edit project');
  await page.route('**/sync', (route) => route.abort());
  await pushFromElsewhere(server, { sessions: [aSession(novel), aSession(novel), aSession(novel)] });
  await press(page, 'Delete project');
  await answer(page, 'Delete');
  await expect(heading(page, 'No projects yet')).toBeVisible();
  await page.unroute('**/sync');

  const notice = text(page, '“Novel” is back');
  await expect(notice).toBeVisible();
  await expect(button(page, /^Novel.*2,800/)).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({ path: testInfo.outputPath('returned.png') });
  await page.goto('/');
  await press(page, 'Got it');
  await expect(notice).toBeHidden();
});

test('totals are not called final while the first download is cut off', async ({
  page,
  server,
}, testInfo) => {
  const sessions = Array.from({ length: 640 }, (_, back) =>
    aSession(novel, { startAt: NOW - (back + 1) * HOUR_MS, wordsAdded: 50 }),
  );
  await seedAccount(server.url, { ...WRITER, records: { projects: [novel], sessions }, entitlement: {} });
  await page.route('**/sync', (route) =>
    route.request().postDataJSON().lastPulledAt ? route.abort() : route.continue(),
  );
  await page.clock.setFixedTime(NOW);
  await page.goto('/');
  await signIn(page);

  const notice = text(page, /not all arrived, so totals are not final/);
  const steps = {
    projects: () => openTab(page, 'Projects'),
    overview: () => press(page, /^Novel/),
    sessions: () => openTab(page, 'Sessions'),
    statistics: () => openTab(page, 'Statistics'),
  };
  for (const [name, open] of Object.entries(steps)) {
    await open();
    await expect(notice).toBeInViewport();
    await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  }
  await page.unroute('**/sync');
  await page.goto('/projects');
  await expect(button(page, /^Novel.*33,000/)).toBeVisible();
  await expect(notice).toBeHidden();
});

test('a session whose project was deleted elsewhere names it, waits out a server that is down, and brings it back', async ({
  page,
  server,
  openApp,
}, testInfo) => {
  const session = aSession(novel, { timing: 'length', notes: 'First' });
  await openApp({ projects: [novel], sessions: [session], path: `/session-form?id=${session.id}` });
  await page.route('**/sync', (route) => route.abort());
  await fill(page, { Notes: 'Second' });
  await pushFromElsewhere(server, { projects: [{ ...novel, updatedAt: NOW, deletedAt: NOW }] });
  await press(page, 'Save session');
  await expect(heading(page, 'Today')).toBeVisible();
  await page.unroute('**/sync');
  await page.reload();

  await press(page, '1 change failed to sync');
  await expect(text(page, /^6 Jan 2027 · \+600 words$/)).toBeVisible();
  await expect(text(page, 'In “Novel”')).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({ path: testInfo.outputPath('failed.png') });

  server.setFault({ fail: 503 });
  await press(page, 'Try them all again');
  await expect(heading(page, '1 change waiting to sync')).toBeVisible();
  await expect(text(page, 'The stand-in server is set to fail.')).toBeVisible();
  await page.screenshot({ path: testInfo.outputPath('waiting.png') });
  server.setFault();
  await expect(button(page, 'Bring the project back')).toBeVisible();

  server.setFault({ fail: 503 });
  await press(page, 'Bring the project back');
  await press(page, 'Back');
  await openTab(page, 'Settings');
  await expect(button(page, /^1 change failed to sync See why/)).toBeVisible();
  await expect(button(page, /^1 change waiting to sync/)).toBeVisible();
  await page.screenshot({ path: testInfo.outputPath('settings.png') });
  server.setFault();
  await waitForSync(page);
  await expect(text(page, '600')).toBeVisible();
});
