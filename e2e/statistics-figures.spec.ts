import { NOVEL_CASE, novelRecords, opening, recordsOf, session } from '@/testing/statistics/hard-histories';

import { scrollToCharts } from './support/charts';
import { expect, test } from './support/fixtures';
import { answer, button, byTestId, choose, field, fill, openTab, press, text } from './support/steps';

test.use({ timezoneId: NOVEL_CASE.timeZone });

const valueOf = (page, key) => byTestId(page, `stat-${key}`).getByTestId('value');

async function expectValues(page, values) {
  for (const [key, value] of Object.entries(values)) await expect(valueOf(page, key), key).toHaveText(value);
}

// Written apart from the app's own formatting, so that a fault there cannot hide itself.
const number = (value) => Math.round(value).toLocaleString('en-GB').replace('-', '−');
const date = (iso) =>
  new Date(iso).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });
const days = (count) => `${count} ${count === 1 ? 'day' : 'days'}`;
function duration(seconds) {
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? `${minutes}m`
    : `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, '0')}m`;
}

function shownValues({ days: _, findings: __, ...all }) {
  const {
    measure,
    pace,
    usualWeekSeconds,
    activeWeeks,
    lastActiveDay,
    wordsRevised,
    revisedPerHour,
    ...expected
  } = all;
  const plain = Object.entries(expected).map(([key, value]) => [
    key,
    value === null ? '—' : /seconds/i.test(key) ? duration(value) : number(value),
  ]);
  const wordless = expected.wordsGained + expected.wordsCut === 0;
  const dashes = Object.keys(expected).filter((key) => wordless && /WordsPer|ByWords/.test(key));
  return {
    ...Object.fromEntries(plain),
    ...(measure && { pace: measure === 'time' ? duration(pace * 60) : number(pace) }),
    currentStreak: days(expected.currentStreak),
    longestStreak: days(expected.longestStreak),
    bestDayByWords: number(expected.bestDayByWords.words),
    bestDayByTime: duration(expected.bestDayByTime.seconds),
    mostProductiveWeekday: new RegExp(`^${expected.mostProductiveWeekday.value}[a-z]*day$`, 'i'),
    mostProductiveHour: `${expected.mostProductiveHour.value}:00`,
    mostFrequentPlace: expected.mostFrequentPlace.place,
    ...Object.fromEntries(dashes.map((key) => [key, '—'])),
  };
}

const WHOLE_NOVEL = {
  progressPercent: '90.33%',
  wordsRemaining: '8,703',
  daysToDeadline: '54',
  requiredPerDay: '162',
  todayTarget: number(NOVEL_CASE.expected.project.todayTarget),
  projectedFinish: date(NOVEL_CASE.expected.project.projectedFinish),
  likelyFinish: date(NOVEL_CASE.expected.project.likelyFinish),
  'timeShare-research': '20%',
  'timeShare-outlining': '8%',
  'timeShare-writing': '63%',
  'timeShare-editing': '9%',
};

test('every figure of the novel is right under every filter', async ({ page, openApp }) => {
  await openApp(opening(novelRecords()));
  const leads = {
    All: /81,297\s*of 90,000 words.*On track: 21 Jan\s*16 Jan at your best recent week, 21 Jan or later at your worst/,
    Research: /^34h 43m\s*of research.*Start research.*Draft 1: 90% written\s*On track/,
    Outlining: /^2,085\s*words of outlining/,
    Writing: /words of writing/,
    Editing: /^5,504\s*words added or cut.*28m\s*this week,\s*usually 0m\s*Today\s*last worked/s,
  };
  for (const [filter, lead] of Object.entries(leads)) {
    await choose(page, filter);
    await expect(byTestId(page, /^card-/).first()).toContainText(new RegExp(lead, 's'));
    if (filter === 'Research') {
      await expect(byTestId(page, 'stat-totalWords')).toBeHidden();
      await press(page, /^Words and speed/);
    }
    const expected = NOVEL_CASE.expected[filter.toLowerCase()];
    await expectValues(page, { ...shownValues(expected), ...WHOLE_NOVEL });
    await expect(byTestId(page, 'stat-mostProductiveHour')).toContainText(
      `By ${expected.mostProductiveHour.by}`,
    );
  }
  await byTestId(page, 'draft-line').click();
  await expect(byTestId(page, 'verdict')).toBeVisible();
});

test('a figure explains itself on a tap, and the filter comes from a link and lasts across tabs', async ({
  page,
  openApp,
}) => {
  await openApp(opening(novelRecords(), '?phase=editing'));
  await byTestId(page, 'stat-medianSessionSeconds').click();
  await expect(text(page, /Half of your sessions are shorter/)).toBeVisible();
  await byTestId(page, 'stat-medianSessionSeconds').click();
  await expect(text(page, /Half of your sessions are shorter/)).toBeHidden();

  await openTab(page, 'Statistics');
  await expect(byTestId(page, 'stat-periodAmount')).toContainText('−3,091 net words');
});

test('left open over midnight, figures and charts move on to the new day', async ({ page, openApp }) => {
  const records = recordsOf({ targetWords: 5000, deadline: '2027-01-07' }, [session('writing', 0, 600)]);
  await openApp(opening(records));
  await page.clock.setSystemTime(Date.parse('2027-01-06T23:59:00-05:00'));
  await page.reload();
  await expectValues(page, {
    wordsToday: '600',
    daysToDeadline: '2',
    requiredPerDay: '2,200',
    currentStreak: '1 day',
  });
  await page.clock.fastForward('02:00');
  await expectValues(page, {
    wordsToday: '0',
    daysToDeadline: '1',
    requiredPerDay: '4,400',
    currentStreak: '1 day',
  });

  await openTab(page, 'Statistics');
  await expect(byTestId(page, 'period-range')).toHaveText('9 Dec 2026 – 7 Jan 2027');
  await page.clock.fastForward('24:00:00');
  await expect(byTestId(page, 'period-range')).toHaveText('10 Dec 2026 – 8 Jan 2027');
  await scrollToCharts(page);
  await expect(byTestId(page, 'card-calendar')).toContainText('Streak 0 days');
});

test('editing and deleting a session update figures and charts', async ({ page, openApp }) => {
  const records = recordsOf({ targetWords: 2000 }, [
    session('writing', 1, 400, 30),
    session('writing', 0, 600, 60),
  ]);
  await openApp(opening(records));
  await expectValues(page, { totalWords: '1,000', bestWordsPerHour: '800', progressPercent: '50%' });

  await openTab(page, 'Sessions');
  await byTestId(page, 'session-row').first().click();
  await press(page, 'Edit session');
  await fill(page, { Added: '900' });
  await press(page, 'Save session');
  await expect(byTestId(page, 'session-words')).toHaveText('+900');
  await press(page, 'Back');
  await openTab(page, 'Overview');
  await expectValues(page, {
    totalWords: '1,300',
    bestWordsPerHour: '900',
    progressPercent: '65%',
    currentStreak: '2 days',
  });

  await openTab(page, 'Sessions');
  await byTestId(page, 'session-row').first().click();
  await press(page, 'Delete session');
  await answer(page, 'Delete');
  await openTab(page, 'Overview');
  await expectValues(page, {
    totalWords: '400',
    wordsToday: '0',
    totalSeconds: '30m',
    currentStreak: '1 day',
  });
  await openTab(page, 'Statistics');
  await expectValues(page, { periodWords: '400', periodSessions: '1' });
  await scrollToCharts(page);
  await expect(byTestId(page, 'card-progress')).toContainText('400 words in all');
});

test('a timer that runs past midnight holds the streak', async ({ page, openApp }) => {
  const records = recordsOf(
    {},
    [1, 2, 3].map((ago) => session('writing', ago, 300)),
  );
  await openApp({ ...opening(records), now: Date.parse('2027-01-06T23:51:00-05:00') });
  await press(page, 'Start a session');
  await press(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.setFixedTime(Date.parse('2027-01-07T00:21:00-05:00'));
  await page.goto(opening(records).path);
  await expectValues(page, { currentStreak: '3 days' });
  await openTab(page, 'Statistics');
  await scrollToCharts(page);
  await expect(byTestId(page, 'card-calendar')).toContainText('Streak 3 days');
});

test('a total under zero leads to the start count', async ({ page, openApp }) => {
  await openApp(opening(recordsOf({}, [session('editing', 1, -300)])));
  await press(page, /^The total is below zero/);
  await expect(field(page, 'Start count')).toBeVisible();
});

for (const locale of ['fa-IR', 'de-DE']) {
  test.describe(locale, () => {
    test.use({ locale });
    test('names are English, months Gregorian and digits of one kind', async ({ page, openApp }) => {
      await openApp(
        opening(recordsOf({}, [session('writing', 9, 700, 120), session('writing', 2, 300, 60)])),
      );
      await expect(byTestId(page, 'stat-wordsThisMonth')).toHaveText(/300\s*this month/);
      await expect(byTestId(page, 'stat-bestDayByWords')).toContainText(/Dec.*2026/);
      await expectValues(page, { longestSessionSeconds: '2h 00m', mostProductiveWeekday: 'Monday' });
      await openTab(page, 'Statistics');
      await scrollToCharts(page);
      await expect(
        text(page, /^You add the most words on Mondays, and in the hour from \d+:00\.$/),
      ).toBeVisible();
      await expect(page.getByRole('main')).not.toContainText(/[\u0600-\u06ff]/);
    });
  });
}
