import { sampleHistory } from '@/scripts/sample-data';
import { WRITE_INTERVAL_MS } from '@/services/throttle';
import { aProject, aSession, aTask } from '@/testing/records';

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
  signIn,
  text,
  waitForSync,
} from './support/steps';

const novel = aProject({ createdAt: Date.parse('2026-12-01') });

/** It syncs on coming back to the foreground. */
const returnToApp = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('back-filling last Tuesday with its closing count adds words, and records no cut', async ({
  page,
  openApp,
}) => {
  const since = aSession(novel, { wordsAdded: 5000, placeName: 'Library' });
  await openApp({ projects: [novel], sessions: [since] });
  await press(page, 'Log a session');
  await expect(field(page, 'Words at start')).toHaveAttribute('placeholder', '6,000');
  await fill(page, { 'Words at end': '1,400', Minutes: '30' });
  await choose(page, 'Start and end');
  await fill(page, { Day: '2026-12-29', Start: '19:00', End: '19:30' });
  await expect(field(page, 'Words at start')).toHaveAttribute('placeholder', '1,000');
  await expect(byTestId(page, 'preview-total')).toHaveText('6,000 → 6,400');
  await press(page, 'Library');
  await press(page, 'Save session');

  await openProject(page, 'Novel', 'Sessions');
  await expect(byTestId(page, 'session-row').filter({ hasText: '+400 words' })).toContainText(
    '19:00 · 30m · 800 words an hour · Library',
  );
});

test('two sessions logged one after the other end on the count last typed', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await openProject(page, 'Novel', 'Sessions');
  for (const count of ['1600', '1900']) {
    await press(page, 'Log a session');
    await fill(page, { 'Words at end': count });
    await press(page, 'Save session');
  }
  await openTab(page, 'Overview');
  await expect(byTestId(page, 'project-total')).toHaveText('1,900');
});

test('words at start follow the project until they are typed in', async ({ page, openApp }) => {
  const essay = aProject({ title: 'Essay', startCount: 50 });
  await openApp({ projects: [novel, essay] });
  await press(page, 'Log a session');
  await field(page, 'Project').selectOption(essay.id);
  await expect(field(page, 'Words at start')).toHaveAttribute('placeholder', '50');
  await fill(page, { 'Words at start': '75' });
  await field(page, 'Project').selectOption(novel.id);
  await expect(field(page, 'Words at start')).toHaveValue('75');
  await fill(page, { 'Words at end': '1,075' });
  await expect(byTestId(page, 'preview-total')).toHaveText('1,000 → 2,000');
  await press(page, 'Clear words at start');
  await expect(byTestId(page, 'preview-total')).toHaveText('1,000 → 1,075');
});

test('bad input gets a message beside its field, and nothing typed is lost', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await press(page, 'Log a session');
  await page.setViewportSize({ width: 320, height: 568 });
  await press(page, 'Save session');
  await expect(text(page, 'Give the words, the time or a note.')).toBeInViewport();
  await fill(page, { 'Words at end': '12k', Minutes: '1.5', Notes: 'Keep me', 'Place name': 'Desk' });
  await expect(field(page, 'Minutes')).not.toBeInViewport();
  await press(page, 'Save session');
  await expect(field(page, 'Minutes')).toBeInViewport();
  for (const [label, typed] of [
    ['Words at end', '12k'],
    ['Minutes', '1.5'],
  ]) {
    await expect(field(page, label).locator('..').getByRole('alert')).toContainText('whole number');
    await expect(field(page, label)).toHaveValue(typed);
  }
  await fill(page, { 'Words at end': '1,200' });
  await expect(field(page, 'Words at end').locator('..').getByRole('alert')).toBeHidden();
  await press(page, 'Close');
  await answer(page, 'Keep editing');
  await expect(field(page, 'Notes')).toHaveValue('Keep me');
  await press(page, 'Close');
  await answer(page, 'Discard');
  await expect(byTestId(page, 'today-minutes')).toHaveText('0');
  await expect(text(page, 'Not saved yet')).toBeHidden();
});

test('a session is edited and deleted from its detail', async ({ page, openApp }) => {
  const session = aSession(novel, { notes: '<b>Chapter</b> 3', timeZone: 'Asia/Tokyo' });
  await openApp({ projects: [novel], sessions: [session] });
  await openProject(page, 'Novel', 'Sessions');
  await byTestId(page, 'session-row').click();
  await expect(text(page, 'Asia/Tokyo')).toBeVisible();
  await expect(text(page, '<b>Chapter</b> 3')).toBeVisible();

  await press(page, 'Edit session');
  await fill(page, { Added: '', Cut: '600' });
  await expect(byTestId(page, 'preview-total')).toHaveText('1,600 → 400');
  await press(page, 'Save session');
  await expect(byTestId(page, 'session-words')).toHaveText('−600');
  await press(page, 'Delete session');
  await answer(page, 'Delete');
  await expect(heading(page, 'No sessions yet')).toBeVisible();
  await press(page, 'Back');
  await expect(byTestId(page, 'project-total')).toHaveText('1,000');
});

test('the foot says what else moves, and offers the likely fix for a slip', async ({ page, openApp }) => {
  const today = aSession(novel, { wordsEnd: 12_300 });
  await openApp({ projects: [{ ...novel, startCount: 11_500 }], sessions: [today], path: '/session-form' });
  await fill(page, { 'Words at end': '12,000' });
  await expect(page.getByRole('radio', { name: 'Before' })).toBeChecked();
  await expect(text(page, 'Today’s session becomes +300 instead of +800.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Words at end': '500' });
  await press(page, 'I added 500 words');
  await expect(field(page, 'Added')).toHaveValue('500');
  await press(page, 'Give the count instead');
  await expect(field(page, 'Words at end')).toHaveValue('12,800');
  await press(page, 'Save session');
  await expect(byTestId(page, 'today-words')).toHaveText('1,300');
});

test('Save asks once about the start count, and a slip is reached from the next count', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [aProject({ startCount: 22_100 })] });
  await page.setViewportSize({ width: 320, height: 568 });
  await press(page, 'Log a session');
  await fill(page, { Day: '2027-01-04', Minutes: '60', 'Words at end': '21,000' });
  await press(page, 'Save session');
  await expect(heading(page, 'Are these words already in your start count of 22,100?')).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'It was my count on…');
  await fill(page, { 'It was my count at the end of': '2027-01-04' });
  await answer(page, 'Save session');

  await press(page, 'Log a session');
  await fill(page, { Day: '2027-01-05', 'Words at end': '52,600' });
  await press(page, 'Save session');
  await press(page, 'Log a session');
  await fill(page, { 'Words at end': '23,000' });
  await expect(button(page, 'Open that session')).toBeVisible();
  const [title, foot] = await Promise.all(
    [text(page, 'By hand'), byTestId(page, 'preview-total')].map((each) => each.boundingBox()),
  );
  expect(foot.y - title.y - title.height).toBeGreaterThan(568 / 2);
  await expect(field(page, 'Words at end')).toBeInViewport({ ratio: 0.9 });
  await press(page, 'Open that session');
  await expect(field(page, 'Words at end')).toHaveValue('52,600');
  await fill(page, { 'Words at end': '22,600' });
  await press(page, 'Save session');
  await expect(byTestId(page, 'preview-total')).toHaveText('22,600 → 23,000');
  await press(page, 'Save session');

  await openProject(page, 'Novel', 'Sessions');
  await byTestId(page, 'session-row').last().click();
  await expect(byTestId(page, 'session-words')).toHaveText('21,000');
  await expect(byTestId(page, 'session-speed')).toHaveText('—');
});

test('"No, add them" shows the caution that it leads to, before anything is saved', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [aProject({ startCount: 22_100 })], path: '/session-form' });
  await fill(page, { 'Words at end': '500' });
  await press(page, 'Save session');
  await answer(page, 'No, add them');
  await press(page, 'I added 500 words');
  await expect(byTestId(page, 'preview-total')).toHaveText('22,100 → 22,600');
  await press(page, 'Save session');
  await expect(byTestId(page, 'today-words')).toHaveText('500');
});

test('deleting a session can leave its words on their day', async ({ page, openApp }) => {
  const first = aSession(novel, { startAt: NOW - 86_400_000, wordsEnd: 1600 });
  const second = aSession(novel, { wordsEnd: 1800, wordsAdded: 800 });
  await openApp({ projects: [novel], sessions: [first, second], path: `/session/${second.id}` });
  await expect(byTestId(page, 'session-words')).toHaveText('+200');
  await page.goto(`/session/${first.id}`);
  await press(page, 'Delete session');
  await expect(text(page, 'becomes +800 instead of +200')).toBeVisible();
  await answer(page, 'Delete, but keep its words');
  await openProject(page, 'Novel', 'Sessions');
  await byTestId(page, 'session-row').filter({ hasText: '+600' }).click();
  await expect(byTestId(page, 'session-words')).toHaveText('+600');
  await expect(byTestId(page, 'session-speed')).toBeHidden();
});

test('notes typed for a session that another device deletes can still be read', async ({
  page,
  openApp,
  secondDevice,
}) => {
  const session = aSession(novel);
  await openApp({ projects: [novel], sessions: [session], path: `/session-form?id=${session.id}` });
  await fill(page, { Notes: 'The ending, at last' });
  const tablet = await secondDevice();
  await byTestId(tablet, 'today-session').click();
  await press(tablet, 'Delete session');
  await answer(tablet, 'Delete');
  await waitForSync(tablet);

  await page.goto('/');
  await expect(byTestId(page, 'today-words')).toHaveText('0');
  await press(page, /^Not saved yet/);
  await expect(text(page, 'The ending, at last')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Discard what I typed');
  await expect(button(page, 'Log a session')).toBeVisible();
  await expect(text(page, 'Not saved yet')).toBeHidden();
});

test('typing survives a reload, with no false error, and a forced sign-out', async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ projects: [novel] });
  await press(page, 'Log a session');
  await fill(page, { 'Words at end': '1,500' });
  await expect(byTestId(page, 'preview-total')).toHaveText('1,000 → 1,500');
  await page.waitForTimeout(WRITE_INTERVAL_MS);
  await page.reload();
  await expect(field(page, 'Words at end')).toHaveValue('1,500');
  await expect(page.getByRole('alert')).toBeHidden();

  await fill(page, { Notes: 'The last line' });
  server.setFault({ fail: 401 });
  await returnToApp(page);
  await expect(button(page, 'Forgot password?')).toBeVisible();
  server.setFault();
  await signIn(page);
  await press(page, /Not saved yet: a new session/);
  await expect(field(page, 'Notes')).toHaveValue('The last line');
  await press(page, 'Save session');
  await expect(byTestId(page, 'today-words')).toHaveText('500');
  await expect(text(page, 'Not saved yet')).toBeHidden();
});

test('location turned off and on is the session’s own again', async ({ page, context, openApp }) => {
  const session = aSession(novel, { latitude: 51.5, longitude: -0.12 });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.85, longitude: 2.35 });
  await openApp({ projects: [novel], sessions: [session], path: `/session-form?id=${session.id}` });
  const toggle = page.getByRole('switch', { name: 'Use current location' });
  await toggle.uncheck();
  await toggle.check();
  await expect(text(page, '51.500, -0.120')).toBeVisible();
});

test('Edit project keeps another device’s change, and does not revive a deleted project', async ({
  page,
  openApp,
  secondDevice,
}) => {
  await openApp({ projects: [novel], sessions: [aSession(novel, { wordsEnd: 1600 })] });
  const tablet = await secondDevice();
  const edit = async (device) => {
    await device.goto(`/project/${novel.id}`);
    await press(device, 'Edit project');
  };
  const arrives = async (change) => {
    const pushed = tablet.waitForResponse((response) =>
      Boolean(response.request().postData()?.includes(novel.id)),
    );
    await change();
    await pushed;
    const pulled = page.waitForResponse('**/sync');
    await returnToApp(page);
    await pulled;
  };

  for (const device of [page, tablet]) await edit(device);
  await fill(tablet, { 'Target word count': '90,000' });
  await arrives(() => press(tablet, 'Save project'));
  await fill(page, { Title: 'The Salt Road', 'Start count': '1,100' });
  await expect(text(page, 'becomes +500 instead of +600')).toBeVisible();
  await press(page, 'Save project');
  await expect(heading(page, 'The Salt Road')).toBeVisible();
  await press(page, 'Edit project');
  await expect(field(page, 'Target word count')).toHaveValue('90,000');

  await tablet.clock.setFixedTime(NOW + 60_000);
  await press(tablet, 'Edit project');
  await press(tablet, 'Delete project');
  await arrives(() => answer(tablet, 'Delete'));
  await fill(page, { Title: 'Back again' });
  await expect(byTestId(page, 'project-total')).toBeHidden();
  await press(page, 'Save project');
  await expect(text(page, 'This project has been deleted')).toBeVisible();
});

test('10,000 sessions scroll to the oldest, with only the visible rows mounted', async ({
  page,
  openApp,
}) => {
  const history = sampleHistory(10_000, NOW);
  history.sessions.reduce((a, b) => (a.startAt <= b.startAt ? a : b)).notes = 'The very first session';
  await openApp({ ...history, path: `/project/${history.projects[0].id}/sessions` });
  await byTestId(page, 'session-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000_000);
    expect(await page.getByTestId('session-row').count()).toBeLessThan(40);
    await expect(text(page, 'The very first session')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 60_000 });
});

test('an archived project sits behind a toggle, and is left out of pickers', async ({ page, openApp }) => {
  const essay = aProject({ title: 'Essay' });
  await openApp({ projects: [novel, essay], tasks: [aTask(essay, { title: 'Send it off' })] });
  await openProject(page, 'Essay');
  await press(page, 'Edit project');
  await field(page, 'Status').selectOption('archived');
  await press(page, 'Save project');
  await press(page, 'Back');
  await expect(button(page, /^Essay/)).toBeHidden();
  await page.getByRole('switch', { name: 'Show archived (1)' }).check();
  await expect(button(page, /^Essay Archived/)).toBeVisible();
  await openTab(page, 'Timer');
  await expect(field(page, 'Project').locator('option')).toHaveText(['Novel']);
  await openTab(page, 'Today');
  await press(page, 'Start Send it off');
  await expect(field(page, 'Project')).toHaveValue(essay.id);
});

test('deleting a project takes its sessions and tasks, and old links get a way back', async ({
  page,
  openApp,
}) => {
  const session = aSession(novel);
  await openApp({ projects: [novel], sessions: [session], tasks: [aTask(novel)] });
  await openProject(page, 'Novel');
  await press(page, 'Edit project');
  await press(page, 'Delete project');
  await answer(page, 'Delete');
  await expect(heading(page, 'No projects yet')).toBeVisible();

  for (const path of [`/project/${novel.id}`, `/session/${session.id}`, '/no/such/page']) {
    await page.goto(path);
    await press(page, 'Go back');
    await expect(heading(page, 'No tasks for today')).toBeVisible();
  }
  await expect(byTestId(page, 'today-words')).toHaveText('0');
});

test('a half-typed deadline is an error, not "no deadline"', async ({ page, openApp }) => {
  await openApp({ path: '/project-form' });
  await fill(page, { Title: 'Novel' });
  await press(page, 'Add a deadline');
  await field(page, 'Deadline').press('Backspace');
  await press(page, 'Save project');
  await expect(text(page, 'Deadline must be a date.')).toBeVisible();
  await press(page, 'Remove the deadline');
  await press(page, 'Save project');
  await expect(button(page, 'Add a task')).toBeVisible();
});
