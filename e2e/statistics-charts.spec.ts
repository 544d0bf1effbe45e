import { NOVEL_CASE, NOW, novelRecords, opening, recordsOf, session } from '@/testing/hard-histories';

import { expect, test } from './support/fixtures';
import { button, choose, field, byTestId, heading, openTab, press, text } from './support/steps';

test.use({ timezoneId: NOVEL_CASE.timeZone, hasTouch: true });

const chartIn = (page, card) => byTestId(page, `card-${card}`).getByRole('slider').first();
const readoutIn = (page, card) => byTestId(page, `card-${card}`).getByTestId('readout').first();
const headline = (page) => byTestId(page, 'card-headline').getByTestId('value');

/** A real finger, which the page may take for scrolling. */
async function swipe(page, locator, from, to) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 12; step++) {
    const [across, down] = from.map((start, axis) => start + ((to[axis] - start) * step) / 12);
    const touchPoints = [{ x: x + across * width, y: y + down * height }];
    await touch.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('the novel', () => {
  test.beforeEach(({ openApp }) => openApp(opening(novelRecords(), '/statistics')));

  test('opens on 30 days against the 30 before, and steps through periods', async ({ page }) => {
    await expect(headline(page)).toHaveText(['16,801', '459', '36h 34m', '40']);
    await expect(byTestId(page, 'stat-periodWords')).toContainText('20,342 added · 3,541 cut');
    await expect(byTestId(page, 'stat-periodSeconds')).toContainText('+4h 57m on prior 30 days');
    await expect(text(page, /most words on a Tuesday, and when you start around 9:00/)).toBeVisible();
    await expect(text(page, 'Finishes 28 Jan if you write daily, 31 days early')).toBeVisible();
    await expect(button(page, 'Later period')).toBeDisabled();

    await press(page, 'Earlier period');
    await expect(byTestId(page, 'period-range')).toHaveText('8 Nov – 7 Dec 2026');
    await expect(headline(page).first()).toHaveText('16,903');
    await choose(page, 'All time');
    await expect(headline(page)).toHaveText(['80,297', '467', '171h 49m', '191']);
    await expect(heading(page, 'Words per week')).toBeVisible();
    await expect(button(page, 'Earlier period')).toBeDisabled();
  });

  test('the legend and the ring filter, and research opens on minutes', async ({ page }) => {
    await press(page, /^Research, 1h 49m, 5%/);
    await expect(heading(page, 'Minutes per day')).toBeVisible();
    await expect(headline(page)).toHaveText(['1h 49m', '2', '0', '—']);

    const ring = byTestId(page, 'card-time-share').getByRole('img');
    await ring.tap({ position: { x: 12, y: 45 } });
    await expect(page.getByRole('radio', { name: 'Editing' })).toBeChecked();
    await expect(heading(page, 'Words per day')).toBeVisible();
    await press(page, /^Editing, /);
    await expect(headline(page).first()).toHaveText('16,801');
  });

  test('a bar is picked by tap, drag or key, and leads to its sessions and back', async ({ page }) => {
    const bars = chartIn(page, 'daily');
    await bars.tap({ position: { x: 5, y: 80 } });
    await expect(readoutIn(page, 'daily')).toContainText('8 Dec 2026');
    await swipe(page, bars, [0.3, 0.5], [1, 0.5]);
    await expect(readoutIn(page, 'daily')).toContainText('Wed 6 Jan');
    for (let step = 0; step < 4; step++) await bars.press('ArrowLeft');
    await expect(bars).toHaveAttribute('aria-valuetext', 'Sat 2 Jan: 705 words · 1h 12m');
    await choose(page, 'Speed');
    await expect(readoutIn(page, 'daily')).toContainText('588 words an hour');

    await choose(page, '7 days');
    await page.getByRole('link', { name: '1 session' }).click();
    await expect(byTestId(page, 'session-row')).toHaveText([/705/]);
    await press(page, 'Back');
    await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  });

  test('an upward swipe over a chart scrolls the page and picks nothing', async ({ page }) => {
    const bars = chartIn(page, 'daily');
    await bars.scrollIntoViewIfNeeded();
    const { y } = await bars.boundingBox();
    await swipe(page, bars, [0.4, 0.9], [0.41, 0.1]);
    await expect.poll(async () => (await bars.boundingBox()).y).toBeLessThan(y - 50);
    await expect(bars).toHaveAttribute('aria-valuenow', '29');
  });

  test('the calendar reads out a day and follows the keys back a year', async ({ page }) => {
    const days = chartIn(page, 'calendar');
    const { width } = await days.boundingBox();
    await days.tap({ position: { x: width - 36, y: 150 } });
    await expect(readoutIn(page, 'calendar')).toHaveText(/Sat 2 Jan\s*705 words · 1h 12m · 1 session/);
    await days.press('Home');
    await expect(readoutIn(page, 'calendar')).toHaveText(/5 Jan 2026\s*No sessions/);
    await expect.poll(async () => (await days.boundingBox()).x).toBeGreaterThan(0);
  });
});

test('with nothing in the last 30 days it opens on all time', async ({ page, openApp }) => {
  await openApp(opening(recordsOf({}, [session('writing', 400, 500)]), '/statistics'));
  await expect(heading(page, 'Words per month')).toBeVisible();
  await choose(page, '7 days');
  await press(page, /No sessions in this period/);
  await expect(headline(page).first()).toHaveText('500');
});

test('the bottom bar’s tab shows the latest project, or all of them with no goal or progress chart', async ({
  page,
  openApp,
}) => {
  const novel = recordsOf({ targetWords: 9000, dailyGoalWords: 750 }, [session('writing', 1, 500)]);
  const essay = recordsOf({ title: 'Essay' }, [session('editing', 1.1, -120), session('writing', 3, 300)]);
  await openApp({
    now: NOW,
    projects: [...essay.projects, ...novel.projects],
    sessions: [...essay.sessions, ...novel.sessions],
  });
  await openTab(page, 'Statistics');
  await expect(heading(page, 'Road to 9,000')).toBeVisible();
  await expect(text(page, /Daily goal: 750/)).toBeVisible();

  await field(page, 'Project').selectOption({ label: 'All projects' });
  await expect(headline(page).first()).toHaveText('680');
  await expect(byTestId(page, 'card-progress')).toBeHidden();
  await expect(text(page, /Daily goal/)).toBeHidden();
  await choose(page, 'Editing');
  await page.getByRole('link', { name: /Essay/ }).click();
  await expect(byTestId(page, 'session-row')).toHaveText([/−120/]);
});
