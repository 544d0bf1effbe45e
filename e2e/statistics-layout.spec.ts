import { HARD_RECORDS, NOVEL_CASE, novelRecords, opening } from '@/testing/hard-histories';

import { expect, test } from './support/fixtures';
import { choose, expectAccessible, byTestId, openTab } from './support/steps';

// American dates and hours make the widest labels.
test.use({ timezoneId: NOVEL_CASE.timeZone, locale: 'en-US' });

/** Runs in the page: every text that leaves its card or chart, lies on another, or is not a real value. */
function layoutFaults() {
  const faults = [];
  for (const card of document.querySelectorAll('[data-testid^=card-], [data-testid^=stat-]')) {
    const walker = document.createTreeWalker(card, NodeFilter.SHOW_TEXT);
    const seen = [];
    while (walker.nextNode()) {
      const { data, parentElement } = walker.currentNode as Text;
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const box = range.getBoundingClientRect();
      const frame = (parentElement.closest('svg') ?? card).getBoundingClientRect();
      if (/NaN|Infinity|undefined|[-−]0\b(?!\.)/.test(data)) faults.push(`"${data}" is no value`);
      if (box.left < frame.left - 1 || box.right > frame.right + 1 || box.bottom > frame.bottom + 1)
        faults.push(`"${data}" is cut off`);
      const under = seen.find(
        ({ box: other }) =>
          Math.min(box.right, other.right) - Math.max(box.left, other.left) > 1 &&
          Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > 2,
      );
      if (under) faults.push(`"${data}" lies on "${under.data}"`);
      seen.push({ box, data });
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
  'Research',
  'Editing',
  'All',
];

for (const [name, records] of Object.entries({ ...HARD_RECORDS, 'the novel': novelRecords })) {
  test(`${name}: nothing is clipped or overlaps, and axe finds no fault`, async ({ page, openApp }) => {
    await openApp(opening(records()));
    await expect(byTestId(page, /^stat-/)).toHaveCount(35);
    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height: 800 });
      await expectTidy(page, `Overview at ${width} px`);
    }
    await byTestId(page, 'stat-totalWords').click();
    await expectAccessible(page);

    await openTab(page, 'Statistics');
    await expect(byTestId(page, /^card-/)).toHaveCount(7);
    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height: 800 });
      for (const view of VIEWS) {
        await choose(page, view);
        await expectTidy(page, `${view} at ${width} px`);
      }
    }
    await expectAccessible(page);
  });
}

test('each phase’s colours pass axe', async ({ page, openApp }) => {
  await openApp(opening(novelRecords(), '/statistics?period=90'));
  await byTestId(page, 'stat-periodSeconds').click();
  for (const phase of ['Research', 'Outlining', 'Writing', 'Editing']) {
    await choose(page, phase);
    await expectAccessible(page);
  }
});
