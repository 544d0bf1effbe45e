import { resolve } from 'node:path';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { seedAccount, type Seed } from '@/scripts/seed-account';
import { startStandIn, type StandIn } from '@/server/stand-in';

import { signIn, waitForSync, WRITER } from './steps';

export const NOW = Date.parse('2027-01-06T12:00:00Z');

export interface Opening extends Partial<NonNullable<Seed['records']>> {
  /** The browser's clock stands still at this instant. Move it with `page.clock.setFixedTime`. */
  now?: number;
  /** A purchase that never ends, unless changed here. */
  entitlement?: Seed['entitlement'];
  /** Where to go once signed in and synced. */
  path?: string;
}

interface Fixtures {
  /** The real server on an in-memory database, serving the web build. */
  server: StandIn;
  /** Seeds an account through `/sync`, signs in on `page`, and waits until everything has arrived. */
  openApp(opening?: Opening): Promise<void>;
  /** Fails the test if a page of this profile logs anything, throws, or calls another host. */
  watch(context: BrowserContext): void;
  /** A second browser profile, signed in to the same account. */
  secondDevice(): Promise<Page>;
}

// Chromium itself logs each failed request, and many tests make requests fail.
const FAILED_REQUEST = /^Failed to load resource: (net::ERR_|.* (401|403|409|422|5\d\d) )/;

export const test = base.extend<Fixtures>({
  server: async ({}, use) => {
    const server = await startStandIn({ webRoot: resolve('dist/web') });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  watch: async ({ server }, use) => {
    const complaints: string[] = [];
    await use((context) => {
      void context.addInitScript(() =>
        addEventListener('securitypolicyviolation', ({ blockedURI }) =>
          console.error(`Blocked: ${blockedURI}`),
        ),
      );
      context.on('weberror', (error) => complaints.push(error.error().message));
      context.on('console', (message) => {
        if (['warning', 'error', 'log'].includes(message.type()) && !FAILED_REQUEST.test(message.text())) {
          complaints.push(message.text());
        }
      });
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(server.url))
          complaints.push(request.url());
      });
    });
    expect(complaints).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  openApp: async ({ page, server }, use) => {
    await use(async ({ now = NOW, entitlement = {}, path, ...records } = {}) => {
      await seedAccount(server.url, { ...WRITER, records, entitlement });
      await page.clock.setFixedTime(now);
      await page.goto('/');
      await signIn(page);
      await waitForSync(page);
      if (path) await page.goto(path);
    });
  },

  secondDevice: async ({ browser, server, watch }, use) => {
    const context = await browser.newContext();
    watch(context);
    await use(async () => {
      const page = await context.newPage();
      await page.clock.setFixedTime(NOW);
      await page.goto(server.url);
      await signIn(page);
      await waitForSync(page);
      return page;
    });
    await context.close();
  },
});

export { expect };
