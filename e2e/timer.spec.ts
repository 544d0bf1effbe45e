import { aProject, aSession, aTask } from '@/testing/records';

import { expect, NOW, test } from './support/fixtures';
import { isStored } from './support/storage';
import {
  answer,
  button,
  expectAccessible,
  field,
  byTestId,
  fill,
  heading,
  openProject,
  openTab,
  press,
  signIn,
  text,
} from './support/steps';

const MINUTE = 60_000;
const novel = aProject();

async function runFor(page, minutes: number) {
  await openTab(page, 'Timer');
  await press(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.setFixedTime(NOW + minutes * MINUTE);
}

test('an unsaved form and its typing survive going back and a reload, until saved', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel] });
  await runFor(page, 25);
  await press(page, 'Finish');
  await fill(page, { 'Words at end': '1,250', Notes: 'The storm arrives' });
  await press(page, 'Close');
  await openTab(page, 'Today');
  await expect(button(page, /^Not saved yet: 25m of writing in “Novel”/)).toBeVisible();

  await press(page, /^Not saved yet/);
  await expect(field(page, 'Notes')).toHaveValue('The storm arrives');
  await page.goto('/');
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
  await expect(text(page, 'at most 24 hours')).toBeVisible();
  await fill(page, { End: '17:00' });
  await expect(text(page, 'at most 24 hours')).toBeHidden();
  await expect(byTestId(page, 'session-times')).toContainText(/12:00 to 17:00 · 5h\s00m/);
  await fill(page, { 'Words at end': '3,000' });
  await press(page, 'Save session');
  await expect(text(page, 'Session saved')).toBeVisible();
});

const clock = (page) => page.getByRole('timer');
const setMinute = (page, minute: number) => page.clock.setFixedTime(NOW + minute * MINUTE);

test('outlining for 30 minutes and then writing for 45 makes two sessions', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await runFor(page, 0);
  await field(page, 'Phase').selectOption('outlining');
  await fill(page, { Notes: 'Act two' });
  await setMinute(page, 30);
  await field(page, 'Phase').selectOption('writing');
  await expect(text(page, 'The 30 minutes so far stay as Outlining')).toBeVisible();
  await button(page, 'Switch from now').dblclick();
  await expect(clock(page)).toHaveText('00:00');
  await setMinute(page, 75);
  await button(page, 'Finish').dblclick();

  await expect(text(page, 'Part 1 of 2')).toBeVisible();
  await expect(field(page, 'Notes')).toHaveValue('Act two');
  await press(page, /^Save/);
  await expect(field(page, 'Words at end')).toBeFocused();
  await fill(page, { 'Words at end': '2,000' });
  await press(page, /^Save/);
  await openTab(page, 'Today');
  await expect(byTestId(page, 'today-session')).toHaveText([
    /Outlining.*12:00.*30m/,
    /Writing.*12:30 · 45m.*\+1,000/,
  ]);
});

test('a double tap acts once, and a clock set back loses nothing', async ({ page, openApp }) => {
  await openApp({ projects: [novel] });
  await openTab(page, 'Timer');
  await button(page, 'Start').dblclick({ position: { x: 60, y: 24 }, delay: 60 });
  await setMinute(page, 20);
  await expect(clock(page)).toHaveText('20:00');

  await setMinute(page, -40);
  await expect(button(page, /^Started 11:00/)).toBeVisible();
  await expect(clock(page)).toHaveText('20:00');
  await setMinute(page, -39);
  await expect(clock(page)).toHaveText('21:00');
  await button(page, 'Pause').dblclick({ delay: 60 });
  await setMinute(page, -30);
  await page.reload();
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(clock(page)).toHaveText('21:00');
});

test('the start is moved, and a Finish made by mistake is continued', async ({ page, openApp }) => {
  await openApp({ projects: [novel], sessions: [aSession(novel, { notes: 'Stopped on the quay.' })] });
  await runFor(page, 5);
  await expect(button(page, /^Last time Stopped on the quay/i)).toBeVisible();
  await press(page, /^Started 12:00/);
  await fill(page, { 'Started at': '2027-01-06T12:30' });
  await expect(text(page, 'cannot be in the future')).toBeVisible();
  await fill(page, { 'Started at': '2027-01-06T11:45' });
  await press(page, 'Finish');
  await expect(byTestId(page, 'session-times')).toContainText('Today, 11:45 to 12:05 · 20m');
  await byTestId(page, 'session-times').click();
  await fill(page, { Start: '11:40', Notes: 'Not done yet' });
  await expectAccessible(page);
  await press(page, 'Continue timing');
  await expect(button(page, 'Pause')).toBeVisible();
  await setMinute(page, 6);
  await expect(clock(page)).toHaveText('26:00');
  await expect(field(page, 'Notes')).toHaveValue('Not done yet');
  await expect(button(page, /^Not saved yet/)).toBeHidden();
});

test('a timer forgotten overnight asks, and takes the time that the writer stopped', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel] });
  await runFor(page, 20 * 60);
  await page.goto('/');
  await press(page, /^The timer is still on/);
  await press(page, 'I stopped earlier');
  await fill(page, { 'Stopped at': '2027-01-06T13:15' });
  await press(page, 'Finish');
  await fill(page, { 'Words at end': '1,500' });
  await press(page, 'Save session');
  await expect(text(page, 'Session saved')).toBeVisible();
  await openProject(page, 'Novel', 'Sessions');
  await expect(byTestId(page, 'session-row')).toHaveText([/1h 15m/]);
});

test('after a night’s pause each day has its own session, and signing out pauses the timer', async ({
  page,
  openApp,
}) => {
  await openApp({ projects: [novel] });
  await runFor(page, 20);
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await expect(text(page, 'The timer is running, and will be paused. 1 unsaved session')).toBeVisible();
  await answer(page, 'Sign out');
  await expect(button(page, 'Forgot password?')).toBeVisible();
  await setMinute(page, 20 * 60);
  await signIn(page);
  await openTab(page, 'Timer');
  await press(page, 'Resume');
  await expect(clock(page)).toHaveText('00:00');
  await setMinute(page, 21 * 60);
  await press(page, 'Finish');
  await fill(page, { 'Words at 12:20, when you paused': '1,200' });
  await press(page, /^Save/);
  await fill(page, { 'Words at end': '2,000' });
  await press(page, /^Save/);
  await expect(text(page, '+200 words, then +800 words')).toBeVisible();
  await openTab(page, 'Today');
  await expect(byTestId(page, 'today-minutes')).toHaveText('60');
  await expect(byTestId(page, 'today-words')).toHaveText('800');

  await byTestId(page, 'today-session').click();
  await expect(text(page, '2 sessions saved')).toBeHidden({ timeout: 2000 });
});

test('each project keeps its own unsaved form, and the Timer its own last phase', async ({
  page,
  openApp,
}) => {
  const essay = aProject({ title: 'Essay' });
  await openApp({
    projects: [novel, essay],
    sessions: [aSession(essay, { phase: 'research' }), aSession(novel, { phase: 'editing' })],
  });
  for (const { id, title } of [novel, essay]) {
    await page.goto(`/session-form?projectId=${id}`);
    await expect(field(page, 'Notes')).toHaveValue('');
    await fill(page, { Notes: `About ${title}` });
    await expect.poll(() => isStored(page, `About ${title}`)).toBe(true);
  }
  await page.goto('/timer');
  for (const [{ id }, phase] of [
    [essay, 'research'],
    [novel, 'editing'],
  ]) {
    await field(page, 'Project').selectOption(id);
    await expect(field(page, 'Phase')).toHaveValue(phase);
  }
  await press(page, /^Not saved yet: a new session in “Essay”/);
  await expect(field(page, 'Notes')).toHaveValue('About Essay');
});

test('a task’s target gives one cue and keeps counting, and its link wraps at 320 px', async ({
  page,
  openApp,
}) => {
  const title = `Read https://example.com/${'tidetables'.repeat(6)}`;
  await page.addInitScript('window.cues = 0; navigator.vibrate = () => ++window.cues > 0');
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp({ projects: [novel], tasks: [aTask(novel, { title, targetMinutes: 25, targetWords: 800 })] });
  await press(page, `Start ${title}`);
  await runFor(page, 18);
  await expect(text(page, 'of 25 minutes')).toBeVisible();
  await expect(text(page, 'Target: 800 words')).toBeVisible();
  const { x, width } = await page.getByText(title).last().boundingBox();
  expect([x >= 16, x + width <= 304]).toEqual([true, true]);

  await page.evaluate('cues = 0');
  await setMinute(page, 26);
  await expect(text(page, '25 minutes reached')).toBeVisible();
  await setMinute(page, 27);
  await expect(clock(page)).toHaveText('27:00');
  expect(await page.evaluate('cues')).toBe(1);
});

test('discarding a timer or an unsaved form asks first', async ({ page, openApp }) => {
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
  await expect(text(page, '+600 words · 1,200 words an hour')).toBeVisible();
});

test('the fix taken at Start is saved, with the name last given to that spot', async ({
  page,
  context,
  openApp,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.52991, longitude: -0.12772 });
  const named = (placeName, latitude) => aSession(novel, { placeName, latitude, longitude: -0.1275 });
  await openApp({ projects: [novel], sessions: [named('Library', 51.5303), named('Station', 51.532)] });
  await runFor(page, 30);
  await expect(page.getByRole('timer')).toHaveText('30:00');
  await expect(field(page, 'Place name')).toBeHidden();
  await context.setGeolocation({ latitude: 48.8, longitude: 2.3 });
  await press(page, 'Finish');

  const toggle = page.getByRole('switch', { name: 'Use current location' });
  await expect(text(page, '51.530, -0.128')).toBeVisible();
  await expect(field(page, 'Place name')).toHaveValue('Library');
  await toggle.uncheck();
  await expect(text(page, '51.530, -0.128')).toBeHidden();
  await toggle.check();
  await expect(text(page, '51.530, -0.128')).toBeVisible();
});

test('a second tab waits for the first to close', async ({ page, context, openApp }) => {
  await openApp({ projects: [novel] });
  const second = await context.newPage();
  await second.goto('/projects');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, /^Novel/)).toBeVisible();
});
