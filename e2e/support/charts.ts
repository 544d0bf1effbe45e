import { expect, type Page } from '@playwright/test';

import { byTestId } from './steps';

/** The last three cards of Statistics are mounted once the page scrolls. */
export async function scrollToCharts(page: Page) {
  await byTestId(page, 'card-time-share').scrollIntoViewIfNeeded();
  await expect(byTestId(page, 'card-calendar')).toBeVisible();
}
