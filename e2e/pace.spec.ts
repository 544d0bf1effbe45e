import { DAY_MS, HOUR_MS } from '@/domain/time-units';
import { NOW, opening, recordsOf } from '@/testing/statistics/hard-histories';

import { scrollToCharts } from './support/charts';
import { expect, test } from './support/fixtures';
import { byTestId, choose, expectAccessible, press } from './support/steps';

test.use({ timezoneId: 'UTC', viewport: { width: 320, height: 568 } });

const MIDNIGHT = Math.floor(NOW / DAY_MS) * DAY_MS;
/** An hour on each of `days` days, the latest of them `daysAgo`. */
const habit = (days, daysAgo, hour, fields) =>
  Array.from({ length: days }, (_, back) => {
    const startAt = MIDNIGHT - (daysAgo + back) * DAY_MS + hour * HOUR_MS;
    return { phase: 'writing', startAt, endAt: startAt + HOUR_MS, ...fields };
  });

test('a finding leads to its bar, and each card says truly what it lacks', async ({ page, openApp }) => {
  const usualPlaces = ['Home', 'Office', 'Train', 'Park', 'Library', 'Studio'];
  const sessions = [
    ...usualPlaces.flatMap((placeName, index) =>
      habit(12, 1 + index * 12, 8, { placeName, wordsAdded: 500 }),
    ),
    ...habit(9, 80, 8, { placeName: 'Cabin', wordsAdded: 1500 }),
    ...habit(20, 1, 19, { wordsAdded: -60 }),
    ...habit(5, 1, 12, { phase: 'research', timing: 'length', wordsAdded: 0 }),
    ...habit(61, 1, 14, { phase: 'editing', wordsAdded: 1, wordsRevised: 2000 }),
  ];
  await openApp(opening(recordsOf({}, sessions), '/statistics?phase=writing'));
  const rows = byTestId(page, 'pace-row');

  await press(page, /faster at “Cabin”/);
  await expect(byTestId(page, 'card-pace')).toContainText('Writing · all time');
  await expect(rows.filter({ hasText: 'Cabin' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await press(page, /You cut more than you add in the evening/);
  await expect(rows).toHaveText([
    /^Morning611/,
    'AfternoonNo sessions',
    /^Evening60 cut an hour/,
    'NightNo sessions',
  ]);

  await choose(page, 'Editing');
  await expect(byTestId(page, 'card-pace')).toContainText('Revised an hour');
  await scrollToCharts(page);
  await expect(byTestId(page, 'card-work-times')).toContainText('You put in the most time on');
  await expect(byTestId(page, 'card-work-times')).not.toContainText('word');

  await choose(page, 'Research');
  await expect(byTestId(page, 'card-findings')).toContainText('5 of 16 timed sessions');
  await expect(byTestId(page, 'card-work-times')).toContainText('a start and an end to see your top hour');
});
