import { sampleNovel } from '@/scripts/sample-data';
import {
  NOVEL_CASE,
  NOW,
  novelRecords,
  opening,
  recordsOf,
  session,
} from '@/testing/statistics/hard-histories';

import { scrollToCharts } from './support/charts';
import { expect, test } from './support/fixtures';
import { button, byTestId, choose, field, fill, heading, openTab, press, text } from './support/steps';

test.use({ timezoneId: NOVEL_CASE.timeZone, hasTouch: true });

const number = (value) => Math.round(value).toLocaleString('en');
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
    await expect(headline(page)).toHaveText(['16,801', /^\d{3}$/, '36h 34m', '40']);
    await expect(byTestId(page, 'stat-periodWords')).toContainText('20,342 added · 3,541 cut');
    await expect(byTestId(page, 'stat-periodSeconds')).toContainText(/4h 57m more than the 30\sdays before/);
    await scrollToCharts(page);
    await expect(text(page, /most words on Tuesdays, and in the hour from/)).toBeVisible();
    await expect(byTestId(page, 'verdict')).toContainText('On track: 21 Jan');
    await expect(byTestId(page, 'card-progress')).toContainText(
      /Likely finish: 21 Jan.*Best to worst week.*Deadline: 28 Feb/,
    );
    await expect(button(page, 'Later period')).toBeDisabled();

    await press(page, 'Earlier period');
    await expect(byTestId(page, 'period-range')).toHaveText('8 Nov – 7 Dec 2026');
    await expect(headline(page).first()).toHaveText('16,903');
    await choose(page, 'All time');
    await expect(headline(page)).toHaveText([
      '80,297',
      number(NOVEL_CASE.expected.writing.pace),
      '171h 49m',
      '191',
    ]);
    await expect(heading(page, 'Words per week')).toBeVisible();
    await expect(button(page, 'Earlier period')).toBeDisabled();
  });

  test('the dates choose a calendar month or any range, and the arrows step by the same', async ({
    page,
  }) => {
    const dates = byTestId(page, 'period-range');
    await dates.click();
    await page.getByRole('radio', { name: /January 2027/ }).click();
    await expect(headline(page).first()).toHaveText(
      NOVEL_CASE.expected.all.wordsThisMonth.toLocaleString('en'),
    );
    await expect(byTestId(page, 'stat-periodWords')).toContainText('than by this point last month');
    await press(page, 'Earlier period');
    await expect(dates).toHaveText('December 2026');

    await dates.click();
    await fill(page, { 'First day': '2026-12-20', 'Last day': '' });
    await press(page, 'Show these days');
    await expect(text(page, 'The last day must be a date.')).toBeVisible();
    await fill(page, { 'Last day': '2026-12-11' });
    await press(page, 'Show these days');
    await press(page, 'Earlier period');
    await expect(dates).toHaveText('1 Dec – 10 Dec 2026');
    await page.reload();
    await expect(dates).toHaveText('1 Dec – 10 Dec 2026');
  });

  test('the legend and the ring filter, and research opens on minutes', async ({ page }) => {
    await press(page, /^Research, 1h 49m · 5%/);
    await expect(heading(page, 'Minutes per day')).toBeVisible();
    await expect(headline(page)).toHaveText(['1h 49m', '2', '55m', '2']);

    const ring = byTestId(page, 'card-time-share').getByRole('img');
    await ring.tap({ position: { x: 45, y: 14 } });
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
    await expect(bars).toHaveAttribute('aria-valuetext', /^Sat 2 Jan: 705 words · 1h 12m$/);
    await expect(byTestId(page, 'card-daily')).not.toContainText(/Goal (met|missed)/);
    await choose(page, 'Speed');
    await expect(readoutIn(page, 'daily')).toContainText('588 words an hour');

    await choose(page, '7 days');
    const link = readoutIn(page, 'daily').getByRole('link', { name: '1 session' });
    // A scroll view throttles its events by the clock, which therefore has to run.
    await page.clock.setSystemTime(await page.evaluate(() => Date.now()));
    await link.scrollIntoViewIfNeeded();
    const { y } = await link.boundingBox();
    for (const goBack of [() => press(page, 'Back'), () => openTab(page, 'Statistics')]) {
      await link.click();
      await expect(byTestId(page, 'session-row')).toHaveText([/705/]);
      await goBack();
      for (const name of ['7 days', 'Speed']) await expect(page.getByRole('radio', { name })).toBeChecked();
      await expect(readoutIn(page, 'daily')).toContainText('Sat 2 Jan');
      expect((await link.boundingBox()).y).toBeCloseTo(y, -1);
    }
  });

  test('an upward swipe over a chart scrolls the page and picks nothing', async ({ page }) => {
    const bars = chartIn(page, 'daily');
    await bars.scrollIntoViewIfNeeded();
    const { y } = await bars.boundingBox();
    await swipe(page, bars, [0.4, 0.9], [0.41, 0.1]);
    await expect.poll(async () => (await bars.boundingBox()).y).toBeLessThan(y - 50);
    await expect(bars).toHaveAttribute('aria-valuenow', '29');
  });

  test('the calendar leads to a day’s sessions, and follows the keys back a year', async ({ page }) => {
    await scrollToCharts(page);
    const days = chartIn(page, 'calendar');
    const { width } = await days.boundingBox();
    await days.tap({ position: { x: width - 36, y: 150 } });
    await expect(readoutIn(page, 'calendar')).toHaveText(/Sat 2 Jan\s*705 words · 1h 12m\s*1 session/);
    await readoutIn(page, 'calendar').getByRole('link').click();
    await expect(byTestId(page, 'session-row')).toHaveText([/705/]);
    await press(page, 'Back');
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

test('the calendar and the progress chart reach every day of a long project', async ({ page, openApp }) => {
  await openApp(
    opening(recordsOf({}, [session('writing', 800, 500), session('writing', 799, 70)]), '/statistics'),
  );
  await scrollToCharts(page);
  for (let step = 0; step < 2; step++) await press(page, 'Earlier year');
  await expect(button(page, 'Earlier year')).toBeDisabled();
  await chartIn(page, 'calendar').press('Home');
  await expect(readoutIn(page, 'calendar')).toContainText(/28 Oct 2024\s*500 words/);
  await chartIn(page, 'progress').press('Home');
  await press(page, 'Later day');
  await expect(readoutIn(page, 'progress')).toHaveText(/29 Oct 2024\s*570 words in all/);
});

test('a finding leads from Overview to the paces that it rests on, and each draft is a period', async ({
  page,
  openApp,
}) => {
  await openApp(opening(sampleNovel(NOW), '?phase=editing'));
  await expect(byTestId(page, 'card-phases-over-time')).toContainText(/Draft 2.*Draft 1/);
  await byTestId(page, 'finding').click();
  await expect(byTestId(page, 'pace-row').filter({ hasText: 'City library' })).toBeInViewport();
  await expect(byTestId(page, 'card-pace')).toContainText('Editing · all time');

  await choose(page, 'All');
  await choose(page, '7 days');
  await byTestId(page, 'finding').filter({ hasText: 'You write' }).click();
  await expect(byTestId(page, 'card-pace')).toContainText('Writing · all time');
  await expect(byTestId(page, 'card-pace')).toBeInViewport();
  await choose(page, 'Length');
  await expect(byTestId(page, 'pace-row').first()).toContainText('Under 30m');

  await choose(page, 'All');
  await byTestId(page, 'period-range').click();
  await choose(page, 'Draft 1');
  await expect(byTestId(page, 'phase-row-writing')).toContainText(/[5-7]\d%/);
  await press(page, 'Later draft');
  await expect(byTestId(page, 'period-range')).toHaveText(/^Draft 2 · [67] Dec 2026 – 6 Jan 2027$/);
  await expect(heading(page, 'Words revised per day')).toBeVisible();
  await expect(byTestId(page, 'phase-row-outlining')).toContainText('No sessions');
  const revised = await headline(page).first().textContent();
  await expect(readoutIn(page, 'progress')).toContainText(`${revised} words revised`);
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
  await scrollToCharts(page);
  await expect(heading(page, 'Road to 9,000')).toBeVisible();
  await expect(text(page, /Daily goal now: 750/)).toBeVisible();

  await field(page, 'Project').selectOption({ label: 'All projects' });
  await expect(byTestId(page, 'project-share')).toHaveText([
    /Essay\s*67%\s*180 net words · 1h 20m/,
    /Novel\s*33%\s*500 words · 40m/,
  ]);
  await expect(headline(page).first()).toHaveText('680');
  await scrollToCharts(page);
  await expect(byTestId(page, 'card-progress')).toBeHidden();
  await expect(text(page, /Daily goal/)).toBeHidden();
  await choose(page, 'Editing');
  await readoutIn(page, 'daily').getByRole('link', { name: /Essay/ }).click();
  await expect(byTestId(page, 'session-row')).toHaveText([/−120/]);
});

test('another project does not inherit a period in which it is empty', async ({ page, openApp }) => {
  const novel = recordsOf({}, [session('writing', 0, 500), session('writing', 40, 200)]);
  const essay = recordsOf({ title: 'Essay' }, [session('writing', 3, 300)]);
  await openApp({
    now: NOW,
    projects: [...novel.projects, ...essay.projects],
    sessions: [...novel.sessions, ...essay.sessions],
  });
  await openTab(page, 'Statistics');
  await press(page, 'Earlier period');
  await expect(headline(page).first()).toHaveText('200');
  await field(page, 'Project').selectOption({ label: 'Essay' });
  await expect(headline(page).first()).toHaveText('300');
  await expect(button(page, 'Later period')).toBeDisabled();
});
