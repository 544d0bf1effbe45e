import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './testing/setup/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 800 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
