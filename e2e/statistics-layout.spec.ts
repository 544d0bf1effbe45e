import { sampleNovel } from '@/scripts/sample-data';
import { HARD_RECORDS, NOVEL_CASE, NOW, opening } from '@/testing/statistics/hard-histories';
import { SAMPLE_WRITERS } from '@/testing/statistics/sample-writers';

import { scrollToCharts } from './support/charts';
import { expectToFit } from './support/fit';
import { expect, test } from './support/fixtures';
import { choose, expectAccessible, byTestId, openTab, text } from './support/steps';

// American dates and hours make the widest labels.
test.use({ timezoneId: NOVEL_CASE.timeZone, locale: 'en-US' });

/** Runs in the page: every text that leaves its card or chart, lies on or against another, or is not a real value. */
function layoutFaults() {
  const CELLS = '[role=cell], [data-testid^=stat-]';
  const faults = [];
  for (const card of document.querySelectorAll('[data-testid^=card-], [data-testid^=stat-]')) {
    const walker = document.createTreeWalker(card, NodeFilter.SHOW_TEXT);
    const seen = [];
    while (walker.nextNode()) {
      const { data, parentElement } = walker.currentNode as Text;
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      if (data.trim() === '') continue;
      // The last line's box, as a text that wraps may begin beside another.
      const box = data.startsWith('\n') ? [...range.getClientRects()].at(-1) : range.getBoundingClientRect();
      const frame = (parentElement.closest('svg, [data-testid^=card-]') ?? card).getBoundingClientRect();
      if (/NaN|Infinity|undefined|[-−]0\b(?!\.)/.test(data)) faults.push(`"${data}" is no value`);
      if (box.left < frame.left - 1 || box.right > frame.right + 1 || box.bottom > frame.bottom + 1)
        faults.push(`"${data}" is cut off`);
      const under = seen.find(
        ({ box: other }) =>
          Math.min(box.right, other.right) - Math.max(box.left, other.left) > 1 &&
          Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > 2,
      );
      const touched = seen.find(
        ({ box: other, cell }) =>
          cell &&
          cell !== parentElement.closest(CELLS) &&
          Math.abs(box.top - other.top) < 2 &&
          Math.abs(box.left - other.right) < 4,
      );
      if (touched) faults.push(`"${data}" runs on from "${touched.data}"`);
      if (under) faults.push(`"${data}" lies on "${under.data}"`);
      seen.push({ box, data, cell: parentElement.closest(CELLS) });
    }
    if (card.getBoundingClientRect().right > innerWidth) faults.push(`${card.textContent} is too wide`);
  }
  return faults;
}

const expectTidy = (page, what) =>
  expect.poll(() => page.evaluate(layoutFaults), { message: what }).toEqual([]);

const WIDTHS = [768, 390, 320];
const VIEWS = [
  '7 days',
  '90 days',
  'Speed',
  'Year',
  'Minutes',
  'All time',
  'Words',
  'Place',
  'Research',
  'Editing',
  'All',
];
const { revising, cutting } = SAMPLE_WRITERS;

for (const [name, records] of Object.entries({ ...HARD_RECORDS, revising, cutting })) {
  test(`${name}: nothing is clipped or overlaps, and axe finds no fault`, async ({ page, openApp }) => {
    await openApp(opening(records(NOW)));
    await expect(byTestId(page, 'card-finish')).toBeVisible();
    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height: 800 });
      await expectTidy(page, `Overview at ${width} px`);
    }
    await choose(page, 'Editing');
    for (const fold of await page
      .getByRole('button', { name: /^(All figures|Words and|Time and|Finish)/ })
      .all())
      await fold.click();
    await byTestId(page, 'stat-sessionCount').click();
    await expectTidy(page, 'Overview under Editing');
    await expectAccessible(page);

    await choose(page, 'All');
    await openTab(page, 'Statistics');
    if (name === 'no data') return expect(text(page, /^No sessions yet/)).toBeVisible();
    await scrollToCharts(page);
    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height: 800 });
      await expectTidy(page, `Statistics at ${width} px`);
    }
    for (const view of VIEWS) {
      // A view that would be empty is not offered.
      if (!(await page.getByRole('radio', { name: view, exact: true }).isVisible())) continue;
      await choose(page, view);
      await expectTidy(page, view);
    }
    await byTestId(page, 'period-range').click();
    await expectToFit(page, 'The period picker');
    await expectAccessible(page);
  });
}

test('each phase’s colours pass axe', async ({ page, openApp }) => {
  await openApp(opening(sampleNovel(NOW), '/statistics?period=90'));
  await byTestId(page, 'stat-periodSeconds').click();
  for (const phase of ['Research', 'Outlining', 'Writing', 'Editing']) {
    await choose(page, phase);
    await expectAccessible(page);
  }
});

test('on a small phone, the verdict and today’s target are in view, and each phase has its own top card', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(opening(sampleNovel(NOW)));
  for (const id of ['stat-progressPercent', 'verdict', 'stat-todayTarget'])
    await expect(byTestId(page, id)).toBeInViewport({ ratio: 1 });
  for (const phase of ['Research', 'Outlining', 'Writing', 'Editing']) {
    await choose(page, phase);
    await expect(byTestId(page, 'stat-pace')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  }
});
